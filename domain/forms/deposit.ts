import Big from 'big.js';
import { z } from 'zod';

import { getMinorUnitDigits } from '../currency';
import type { DecimalSeparator } from '../decimalInput';
import type { CurrencyCode, DecimalString } from '../primitives';
import { countDecimals, createDecimalsMessage, createOptionalAmountField, rejectValue, type TextField } from './fields';

/** An empty or zero deposit is null. */
export function createDepositField(separator: DecimalSeparator): TextField<DecimalString | null> {
  return createOptionalAmountField(separator).transform((amount) => (amount === '0' ? null : amount));
}

/** Returns the issue message for a deposit that does not fit the job, or null. */
export function findDepositIssue(
  depositAmount: DecimalString | null,
  total: DecimalString,
  currency: CurrencyCode,
): string | null {
  if (depositAmount === null) return null;
  const maxDecimals = getMinorUnitDigits(currency);
  if (countDecimals(depositAmount) > maxDecimals) return createDecimalsMessage(maxDecimals);
  return new Big(depositAmount).gt(total) ? 'depositTooLarge' : null;
}

export function createDepositSchema(
  separator: DecimalSeparator,
  total: DecimalString,
  currency: CurrencyCode,
): z.ZodType<{ depositAmount: DecimalString | null }, { depositAmount: string }> {
  return z.object({
    depositAmount: createDepositField(separator).transform((amount, context) => {
      const message = findDepositIssue(amount, total, currency);
      return message ? rejectValue(context, message) : amount;
    }),
  });
}
