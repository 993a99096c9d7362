import Big from 'big.js';

import { isCurrencyCode } from './currency';
import type { DecimalString } from './primitives';

export type DecimalSeparator = '.' | ',';

/** What a number measures, when a `%` or a currency is typed beside it. */
export type NumberUnit = 'percent' | 'amount';

type DecimalInputResult =
  | { ok: true; value: DecimalString; unit?: NumberUnit }
  | { ok: false; reason: 'empty' | 'negative' | 'invalid' }
  | { ok: false; reason: 'ambiguous'; asInteger: DecimalString; asFraction: DecimalString };

const MAX_TEXT_LENGTH = 64;
const THAI_ZERO = 0x0e50;
const THAI_DIGIT = /[\u0e50-\u0e59]/g;
const IGNORED_CHARACTERS = /[\s'’‘\u200b-\u200f\u202a-\u202e]/g;
// Dropping the space in `12 50`, or normalizing `10²`, would join digits that are not one number.
const MISPLACED_SPACE = /\d[\s'’‘]+(?!\d{3}(?!\d))\d/;
const SUPERSCRIPT_OR_SUBSCRIPT = /[²³¹\u2070-\u2089]/;
const MINUS_SIGN = /^[^\d]*[-−–—▲△]/;
// A currency sign may carry a country's letters, as in `R$` and `NT$`.
const UNIT_SYMBOL = /^([a-z]{0,2}[$¢£¥฿\u20a0-\u20c0]|[%円元圓원đ]|zł|rp\.?|kr\.?|kč|ft|tl|rm|บาท)?$/i;
const NUMBER_WITH_AFFIXES = /^((?:rp\.|kr\.)|[^\d.,]*)([\d.,]*\d[.,]?)(\D*)$/i;
// A first group of 1 to 3 digits, then groups of 3; the groups of 2 are India's lakh and crore.
const GROUPED_INTEGER = /^[1-9]\d{0,2}((\|\d{3})+|(\|\d{2})+\|\d{3})$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Folds full-width and Thai digits, and the `、` and `。` that a Japanese or Chinese keyboard has for `,` and `.`. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(THAI_DIGIT, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replaceAll('、', ',')
    .replaceAll('。', '.');
}

function isUnitSymbol(affix: string): boolean {
  return UNIT_SYMBOL.test(affix) || isCurrencyCode(affix.toUpperCase());
}

/** Returns the digits of an integer that is plain or correctly grouped by one separator, or null. */
function removeGrouping(integerText: string): string | null {
  const separator = integerText.match(/[.,]/)?.[0];
  if (!separator) return integerText;
  const groups = integerText.split(separator);
  return GROUPED_INTEGER.test(groups.join('|')) ? groups.join('') : null;
}

function createResult(integerText: string, fractionDigits = ''): DecimalInputResult {
  const integerDigits = removeGrouping(integerText);
  if (integerDigits === null) return { ok: false, reason: 'invalid' };
  return { ok: true, value: new Big(`0${integerDigits}.${fractionDigits}0`).toFixed() };
}

function parseDigitsAndSeparators(text: string, decimalSeparator: DecimalSeparator): DecimalInputResult {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(separatorIndex);
  const isRepeated = text.indexOf(separator) !== separatorIndex;
  if (separatorIndex === -1 || isRepeated) return createResult(text);

  const integerText = text.slice(0, separatorIndex);
  const fractionDigits = text.slice(separatorIndex + 1);
  if (separator === decimalSeparator || !SINGLE_GROUP.test(text)) return createResult(integerText, fractionDigits);
  if (decimalSeparator === '.') return createResult(text);
  // Many keypads in decimal-comma regions offer a point, so `1.250` can mean either value.
  return {
    ok: false,
    reason: 'ambiguous',
    asInteger: integerText + fractionDigits,
    asFraction: new Big(text).toFixed(),
  };
}

/** Reads a non-negative number as typed or pasted in a region that writes `decimalSeparator`. */
export function parseDecimalInput(text: string, decimalSeparator: DecimalSeparator): DecimalInputResult {
  if (text.length > MAX_TEXT_LENGTH || SUPERSCRIPT_OR_SUBSCRIPT.test(text)) return { ok: false, reason: 'invalid' };
  const normalizedText = normalizeCharacters(text);
  if (MISPLACED_SPACE.test(normalizedText)) return { ok: false, reason: 'invalid' };
  const compactText = normalizedText.replace(IGNORED_CHARACTERS, '');
  if (compactText === '') return { ok: false, reason: 'empty' };
  if (MINUS_SIGN.test(compactText)) return { ok: false, reason: 'negative' };

  const [, prefix = '', numberText, suffix = ''] = NUMBER_WITH_AFFIXES.exec(compactText) ?? [];
  if (!numberText || !isUnitSymbol(prefix) || !isUnitSymbol(suffix)) return { ok: false, reason: 'invalid' };
  const result = parseDigitsAndSeparators(numberText, decimalSeparator);
  const symbols = prefix + suffix;
  return result.ok && symbols ? { ...result, unit: symbols.includes('%') ? 'percent' : 'amount' } : result;
}

/** Returns field text that `parseDecimalInput` reads back as `value`. It has no grouping, which could be misread. */
export function formatDecimalInput(value: DecimalString, decimalSeparator: DecimalSeparator): string {
  return value.replace('.', decimalSeparator);
}
