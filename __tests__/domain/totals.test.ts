import { calculateBalanceDue, fromMinorUnits, isDiscountLargerThanLine, toMinorUnits } from '@/domain/money';
import { calculateTotals } from '@/domain/totals';

import { buildLine } from '../support/factories';
import vectors from './vectors/edge-totals.json';

test.each(vectors)('totals: $id', ({ lineItems, currency, expected }) => {
  expect(calculateTotals(lineItems, currency)).toEqual(expected);
});

test.each([
  ['amount', '100.01', true],
  ['amount', '100', false],
  ['percent', '100', false],
])('a %s discount of %s on a line of 100 is larger than the line: %s', (discountType, discountValue, expected) => {
  expect(isDiscountLargerThanLine(buildLine({ discountType, discountValue }))).toBe(expected);
});

test('the balance due is the total less the deposit', () => {
  expect(calculateBalanceDue('1269.54', '300', 'USD')).toBe('969.54');
});

test.each([
  ['9999999999999.99', 'USD'],
  ['930', 'JPY'],
  ['1.005', 'KWD'],
])('%s %s survives conversion to minor units', (amount, currency) => {
  expect(fromMinorUnits(toMinorUnits(amount, currency), currency)).toBe(amount);
});
