import { data as currencyRecords } from 'currency-codes';

import type { CurrencyCode } from './primitives';

const MINOR_UNIT_DIGITS = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return MINOR_UNIT_DIGITS.has(code);
}

/** Returns the ISO 4217 number of decimals. `Intl` is not used, because its data differs between phones. */
export function getMinorUnitDigits(currency: CurrencyCode): number {
  const digitCount = MINOR_UNIT_DIGITS.get(currency);
  if (digitCount === undefined) throw new Error(`currency "${currency}" is not an ISO 4217 code`);
  return digitCount;
}
