import { COUNTRY_CODES, getCountryDefaults, needsStatutoryInvoiceNotice } from '@/domain/countries';
import { isCurrencyCode } from '@/domain/currency';
import { createDefaultProfile } from '@/domain/forms/profile';

test("every country's default currency is in ISO 4217", () => {
  expect(COUNTRY_CODES.filter((country) => !isCurrencyCode(getCountryDefaults(country).currency))).toEqual([]);
});

test.each([
  ['JP', { currency: 'JPY', taxLabel: '消費税', defaultFormat: 'jp_simple' }],
  ['FR', { currency: 'EUR', taxLabel: 'TVA', defaultFormat: 'intl_classic' }],
  ['419', { country: 'US', currency: 'USD' }],
])('a phone in the region %s that reports no currency starts with %j', (country, expected) => {
  expect(createDefaultProfile({ country, currency: null })).toMatchObject(expected);
});

test('the statutory invoice notice shows in Italy and not in the United States', () => {
  expect(['IT', 'US'].map(needsStatutoryInvoiceNotice)).toEqual([true, false]);
});
