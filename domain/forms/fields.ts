import Big from 'big.js';
import { z } from 'zod';

import { isCalendarDate } from '../calendarDate';
import { isCurrencyCode } from '../currency';
import { type DecimalSeparator, formatDecimalInput, type NumberUnit, parseDecimalInput } from '../decimalInput';
import { MAX_DIGIT_COUNT } from '../money';
import type { DecimalString } from '../primitives';
import { RuleError } from '../ruleError';
import { createIssueMessage } from '../validationIssue';

/** Text limits are in characters. */
export const LIMITS = {
  title: 80,
  name: 120,
  description: 200,
  unit: 20,
  taxNumber: 40,
  taxLabel: 40,
  prefix: 20,
  phone: 40,
  email: 254,
  sealText: 40,
  address: 300,
  longText: 2000,
  lineItemCount: 100,
  paymentTermsDays: 90,
  estimateValidityDays: 365,
  nextNumber: 999_999_999,
} as const;

export type TextField<Output> = z.ZodType<Output, string>;

// Control characters other than tab and line feed. SQLite's text functions stop at a NUL.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const EMAIL_ADDRESS = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Records an issue from inside a transform, which must return the result. */
export function rejectValue(context: z.RefinementCtx, message: string, path: PropertyKey[] = []): never {
  context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

/** Parses the input of a database write, and throws `invalidInput` when a form would have refused it. */
export function parseInput<Output, Input>(schema: z.ZodType<Output, Input>, input: Input): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new RuleError('invalidInput', { fields }, { cause: result.error });
}

export function createTextField(max: number): TextField<string> {
  return z.string().transform((rawText, context) => {
    const text = rawText.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').trim();
    return [...text].length > max ? rejectValue(context, createIssueMessage('tooLong', { count: max })) : text;
  });
}

export function createRequiredTextField(max: number): TextField<string> {
  return createTextField(max).refine((text) => text !== '', 'required');
}

export function createOptionalTextField(max: number): TextField<string | null> {
  return createTextField(max).transform((text) => text || null);
}

export const optionalEmailField: TextField<string | null> = createTextField(LIMITS.email)
  .transform((text) => text.normalize('NFKC') || null)
  .refine((text) => text === null || EMAIL_ADDRESS.test(text), 'invalidEmail');

export const currencyField = z.string().refine(isCurrencyCode, 'invalidCurrency');

export const calendarDateField = z.string().refine(isCalendarDate, 'invalidDate');

export function createIntegerField(min: number, max: number): TextField<number> {
  return z.string().transform((text, context) => {
    const digits = text.normalize('NFKC').trim();
    const isValid = /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max;
    return isValid ? Number(digits) : rejectValue(context, createIssueMessage('integerRange', { min, max }));
  });
}

export function createOptionalIntegerField(min: number, max: number): TextField<number | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createIntegerField(min, max).nullable());
}

export function countDecimals(value: DecimalString): number {
  return value.split('.')[1]?.length ?? 0;
}

export function createDecimalsMessage(maxDecimals: number): string {
  return maxDecimals === 0 ? 'noDecimals' : createIssueMessage('tooManyDecimals', { count: maxDecimals });
}

interface DecimalRules {
  maxDecimals: number;
  /** Text that names the other unit is refused, so that a deposit of `30%` is not read as 30 euros. */
  unit?: NumberUnit;
  /** The value of an empty field. Without it, the field is required. */
  emptyValue?: DecimalString;
}

function findDecimalIssue(value: DecimalString, unit: NumberUnit | undefined, rules: DecimalRules): string | null {
  if (rules.unit === 'amount' && unit === 'percent') return 'notAnAmount';
  if (rules.unit === 'percent' && unit === 'amount') return 'notAPercentage';
  if (countDecimals(value) > rules.maxDecimals) return createDecimalsMessage(rules.maxDecimals);
  const digitCount = value.replace('.', '').length;
  return digitCount > MAX_DIGIT_COUNT ? createIssueMessage('tooManyDigits', { count: MAX_DIGIT_COUNT }) : null;
}

export function createDecimalField(separator: DecimalSeparator, rules: DecimalRules): TextField<DecimalString> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, separator);
    if (result.ok) {
      const message = findDecimalIssue(result.value, result.unit, rules);
      return message ? rejectValue(context, message) : result.value;
    }
    switch (result.reason) {
      case 'empty':
        return rules.emptyValue ?? rejectValue(context, 'required');
      case 'negative':
        return rejectValue(context, 'negativeNumber');
      case 'invalid':
        return rejectValue(context, 'invalidNumber');
      case 'ambiguous': {
        const readings = { integer: result.asInteger, fraction: formatDecimalInput(result.asFraction, separator) };
        return rejectValue(context, createIssueMessage('ambiguousNumber', readings));
      }
    }
  });
}

/** An empty field is 0. */
export function createPercentField(separator: DecimalSeparator): TextField<DecimalString> {
  return createDecimalField(separator, { maxDecimals: 4, unit: 'percent', emptyValue: '0' }).transform(
    (percent, context) => (new Big(percent).gt(100) ? rejectValue(context, 'percentRange') : percent),
  );
}

/** An empty field is 0. */
export function createOptionalAmountField(separator: DecimalSeparator): TextField<DecimalString> {
  return createDecimalField(separator, { maxDecimals: 4, unit: 'amount', emptyValue: '0' });
}
