import Big from 'big.js';

import type { DecimalString } from './primitives';

export const PRODUCT_IDS = { monthly: 'siteslip.pro.monthly', yearly: 'siteslip.pro.yearly' } as const;

export type BillingPeriod = keyof typeof PRODUCT_IDS;

/** In the order that the paywall offers them. */
export const BILLING_PERIODS: readonly BillingPeriod[] = ['yearly', 'monthly'];

export function getBillingPeriod(productId: string | null): BillingPeriod | null {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

/** Returns the percentage that `yearlyPrice` saves on twelve `monthlyPrice`, rounded down, or null below 1. */
export function calculateYearlySaving(monthlyPrice: DecimalString, yearlyPrice: DecimalString): DecimalString | null {
  const annualCost = new Big(monthlyPrice).times(12);
  if (annualCost.lte(yearlyPrice)) return null;
  const percentage = annualCost.minus(yearlyPrice).times(100).div(annualCost).round(0, Big.roundDown);
  return percentage.eq(0) ? null : percentage.toFixed();
}
