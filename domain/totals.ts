import Big from 'big.js';

import { getMinorUnitDigits } from './currency';
import type { CurrencyCode, DecimalString } from './primitives';

export const DISCOUNT_TYPES = ['none', 'amount', 'percent'] as const;

export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface PricedLine {
  quantity: DecimalString;
  unitPrice: DecimalString;
  discountType: DiscountType;
  discountValue: DecimalString;
  /** A percentage, 0 to 100. */
  taxRate: DecimalString;
}

export interface TaxGroup {
  taxRate: DecimalString;
  net: DecimalString;
  tax: DecimalString;
}

export interface Totals {
  lineNets: DecimalString[];
  subtotal: DecimalString;
  /** One group per tax rate, highest rate first. */
  taxGroups: TaxGroup[];
  tax: DecimalString;
  total: DecimalString;
}

const ONE_PERCENT = new Big('0.01');

function sumDecimals(values: DecimalString[]): Big {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

function calculateDiscount(line: PricedLine, gross: Big): Big {
  switch (line.discountType) {
    case 'none':
      return new Big(0);
    case 'amount':
      return new Big(line.discountValue);
    case 'percent':
      return gross.times(line.discountValue).times(ONE_PERCENT);
  }
}

function roundAmount(amount: Big, currency: CurrencyCode): DecimalString {
  return amount.toFixed(getMinorUnitDigits(currency), Big.roundHalfUp);
}

/** Computes the net exactly, floors it at 0, then rounds half-up once. */
export function calculateLineNet(line: PricedLine, currency: CurrencyCode): DecimalString {
  const gross = new Big(line.quantity).times(line.unitPrice);
  const net = gross.minus(calculateDiscount(line, gross));
  return roundAmount(net.gt(0) ? net : new Big(0), currency);
}

/** Tax is rounded once per rate, on the sum of the rounded nets, so the printed figures add up. */
export function calculateTotals(lineItems: readonly PricedLine[], currency: CurrencyCode): Totals {
  const lineNets: DecimalString[] = [];
  const netsByRate = new Map<DecimalString, Big>();
  for (const line of lineItems) {
    const net = calculateLineNet(line, currency);
    const taxRate = new Big(line.taxRate).toFixed();
    lineNets.push(net);
    netsByRate.set(taxRate, new Big(net).plus(netsByRate.get(taxRate) ?? 0));
  }
  const taxGroups = [...netsByRate]
    .sort(([firstRate], [secondRate]) => new Big(secondRate).cmp(firstRate))
    .map(([taxRate, net]) => ({
      taxRate,
      net: roundAmount(net, currency),
      tax: roundAmount(net.times(taxRate).times(ONE_PERCENT), currency),
    }));
  const subtotal = sumDecimals(lineNets);
  const tax = sumDecimals(taxGroups.map((group) => group.tax));
  return {
    lineNets,
    subtotal: roundAmount(subtotal, currency),
    taxGroups,
    tax: roundAmount(tax, currency),
    total: roundAmount(subtotal.plus(tax), currency),
  };
}

/** True when the lines carry more than one tax rate, so that each has to show its own. */
export function hasSeveralTaxRates(lines: readonly PricedLine[]): boolean {
  return new Set(lines.map((line) => new Big(line.taxRate).toFixed())).size > 1;
}
