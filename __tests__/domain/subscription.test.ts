import { calculateYearlySaving, PRODUCT_IDS } from '@/domain/products';
import { getNextCheckDelayMs, getSubscriptionStatus, isRenewalDue } from '@/domain/subscription';

const NOW = new Date('2027-03-15T12:00:00Z');

function buildEntitlement(expiresAt, active = true) {
  return { productId: PRODUCT_IDS.yearly, active, expiresAt, lastCheckedAt: '2027-03-01T00:00:00Z' };
}

test.each([
  ['free', null],
  ['free', { ...buildEntitlement(null, false), productId: null }],
  ['active', buildEntitlement('2027-03-15T12:00:01Z')],
  ['expired', buildEntitlement('2027-03-15T12:00:00Z')],
  ['expired', buildEntitlement('2028-01-01T00:00:00Z', false)],
])('the status is %s for %j', (expected, entitlement) => {
  expect(getSubscriptionStatus(entitlement, NOW)).toBe(expected);
});

test.each([
  [false, buildEntitlement('2027-03-16T12:00:01Z')],
  [true, buildEntitlement('2027-03-16T12:00:00Z')],
  [true, buildEntitlement('2027-03-01T00:00:00Z')],
  [false, buildEntitlement('2027-03-01T00:00:00Z', false)],
])('isRenewalDue is %s for %j', (expected, entitlement) => {
  expect(isRenewalDue(entitlement, NOW)).toBe(expected);
});

describe('getNextCheckDelayMs', () => {
  test('ends at an expiry that comes before the next periodic check', () => {
    expect(getNextCheckDelayMs(buildEntitlement('2027-03-15T12:00:05Z'), NOW, false)).toBe(5000);
  });

  test('fits a 32-bit timer when the expiry is a year away', () => {
    expect(getNextCheckDelayMs(buildEntitlement('2028-03-15T12:00:00Z'), NOW, false)).toBeLessThan(2 ** 31);
  });

  test('waits a minute between retries after the expiry', () => {
    expect(getNextCheckDelayMs(buildEntitlement('2027-03-01T00:00:00Z'), NOW, true)).toBe(60_000);
  });
});

test.each([
  ['7.99', '59.99', '37'],
  ['600', '3600', '50'],
  ['5', '59.99', null],
  ['5', '70', null],
  ['0', '0', null],
])('the yearly saving on %s a month at %s a year is %s', (monthlyPrice, yearlyPrice, expected) => {
  expect(calculateYearlySaving(monthlyPrice, yearlyPrice)).toBe(expected);
});
