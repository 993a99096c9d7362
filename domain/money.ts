import Big from 'big.js';

import { getMinorUnitDigits } from './currency';
import type { CurrencyCode, DecimalString } from './primitives';
import type { PricedLine } from './totals';

/** A decimal of at most this many significant digits converts to `number` and back without loss. */
export const MAX_DIGIT_COUNT = 15;

export interface Money {
  amount: DecimalString;
  currency: CurrencyCode;
}

function scaleToMinorUnits(amount: DecimalString, currency: CurrencyCode): Big {
  return new Big(amount).times(10 ** getMinorUnitDigits(currency));
}

export function isTotalTooLarge(total: DecimalString, currency: CurrencyCode): boolean {
  return scaleToMinorUnits(total, currency).gte(10 ** MAX_DIGIT_COUNT);
}

/** `amount` must be rounded to the currency and not too large. */
export function toMinorUnits(amount: DecimalString, currency: CurrencyCode): number {
  return scaleToMinorUnits(amount, currency).toNumber();
}

export function fromMinorUnits(minorUnits: number | string | bigint, currency: CurrencyCode): DecimalString {
  const digitCount = getMinorUnitDigits(currency);
  return new Big(String(minorUnits)).div(10 ** digitCount).toFixed(digitCount);
}

export function calculateBalanceDue(
  total: DecimalString,
  depositAmount: DecimalString | null,
  currency: CurrencyCode,
): DecimalString {
  return new Big(total).minus(depositAmount ?? 0).toFixed(getMinorUnitDigits(currency));
}

/** True when part of an amount discount has no effect, because the line's net is floored at 0. */
export function isDiscountLargerThanLine(line: PricedLine): boolean {
  return line.discountType === 'amount' && new Big(line.quantity).times(line.unitPrice).lt(line.discountValue);
}
