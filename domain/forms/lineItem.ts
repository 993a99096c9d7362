import { z } from 'zod';

import { type DecimalSeparator, formatDecimalInput } from '../decimalInput';
import type { DocumentLine } from '../document';
import type { DecimalString } from '../primitives';
import type { PricedLine } from '../totals';
import {
  createDecimalField,
  createOptionalAmountField,
  createPercentField,
  createRequiredTextField,
  createTextField,
  LIMITS,
} from './fields';

export type LineItemInput = DocumentLine;

/** The line item sheet's fields as typed. An empty or zero `discountValue` means no discount, whatever the type. */
export type LineItemFormValues = DocumentLine;

/** Checks only the numbers, so that the sheet can show a live net before the description is typed. */
export function createPricedLineSchema(separator: DecimalSeparator): z.ZodType<PricedLine, PricedLine> {
  const priceSchema = z.object({
    quantity: createDecimalField(separator, { maxDecimals: 3 }).refine((value) => value !== '0', 'notPositive'),
    unitPrice: createDecimalField(separator, { maxDecimals: 4, unit: 'amount' }),
    taxRate: createPercentField(separator),
  });
  return z
    .discriminatedUnion('discountType', [
      priceSchema.extend({ discountType: z.literal('percent'), discountValue: createPercentField(separator) }),
      priceSchema.extend({
        discountType: z.enum(['amount', 'none']),
        discountValue: createOptionalAmountField(separator),
      }),
    ])
    .transform((line): PricedLine =>
      line.discountType === 'none' || line.discountValue === '0'
        ? { ...line, discountType: 'none', discountValue: '0' }
        : line,
    );
}

/** With the separator `.`, the schema also accepts its own output unchanged. */
export function createLineItemSchema(separator: DecimalSeparator): z.ZodType<LineItemInput, LineItemFormValues> {
  return z
    .object({ description: createRequiredTextField(LIMITS.description), unit: createTextField(LIMITS.unit) })
    .and(createPricedLineSchema(separator));
}

/** A line without a discount opens with an empty percent discount. */
export function toLineItemFormValues(line: LineItemInput, separator: DecimalSeparator): LineItemFormValues {
  const hasDiscount = line.discountType !== 'none';
  return {
    description: line.description,
    quantity: formatDecimalInput(line.quantity, separator),
    unit: line.unit,
    unitPrice: formatDecimalInput(line.unitPrice, separator),
    discountType: hasDiscount ? line.discountType : 'percent',
    discountValue: hasDiscount ? formatDecimalInput(line.discountValue, separator) : '',
    taxRate: formatDecimalInput(line.taxRate, separator),
  };
}

export function createEmptyLineItemFormValues(taxRate: DecimalString, separator: DecimalSeparator): LineItemFormValues {
  return toLineItemFormValues(
    { description: '', quantity: '1', unit: '', unitPrice: '', discountType: 'none', discountValue: '0', taxRate },
    separator,
  );
}
