import { LANGUAGES } from '@/domain/languages';
import { createFormatter } from '@/locales/formatting';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en', 'US', '1269.54', 'USD', '$1,269.54'],
  ['fr', 'FR', '1269.5', 'EUR', '1 269,50 €'],
  ['de', 'DE', '0.4375', 'EUR', '0,4375 €'],
  ['en', 'US', '13970', 'JPY', '¥13,970'],
  ['en', 'US', '9999999999999.99', 'USD', '$9,999,999,999,999.99'],
])('formats money in %s-%s: %s %s', (language, country, amount, currency, expected) => {
  expect(normalizeSpaces(createFormatter(language, country).formatMoney(amount, currency))).toBe(expected);
});

test('a tax rate prints all its decimals', () => {
  expect(createFormatter('en', 'US').formatPercent('8.875')).toBe('8.875%');
});

test.each([
  ['en', 'US', 'Mar 2, 2027'],
  ['en', 'GB', '2 Mar 2027'],
  ['ja', 'JP', '2027年3月2日'],
  ['de', 'DE', '2. März 2027'],
])('formats a date in %s-%s', (language, country, expected) => {
  expect(createFormatter(language, country).formatDate('2027-03-02')).toBe(expected);
});

test.each([
  ['2027-05-01', '1er mai 2027'],
  ['2027-05-11', '11 mai 2027'],
])('French writes %s as %s', (date, expected) => {
  expect(createFormatter('fr', 'FR').formatDate(date)).toBe(expected);
});

test.each([
  ['2027-03-02', 'Mar 2'],
  ['2026-03-02', 'Mar 2, 2026'],
])('a short date shows its year only outside the current one: %s', (date, expected) => {
  expect(createFormatter('en', 'US').formatShortDate(date, '2027-06-01')).toBe(expected);
});

test.each(LANGUAGES)('a narrow month in %s has at most two characters', (language) => {
  expect(createFormatter(language, null).formatMonth('2027-11-01', 'narrow').length).toBeLessThanOrEqual(2);
});
