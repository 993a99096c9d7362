import Big from 'big.js';
import fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from '@/domain/decimalInput';

import vectors from './vectors/decimal-input.json';

function readValue(text, decimalSeparator) {
  const result = parseDecimalInput(text, decimalSeparator);
  return result.ok ? result.value : null;
}

test.each(vectors)('"$text" with the separator "$decimalSeparator" is $expected', (vector) => {
  expect(readValue(vector.text, vector.decimalSeparator)).toBe(vector.expected);
});

test.each([
  ['1\u202f234,56\u00a0€', ',', '1234.56'],
  ['R$ 1.234,50', ',', '1234.5'],
  ['USD 45.10', '.', '45.1'],
  ['45 eur', ',', '45'],
  ['￥１２，０００', '.', '12000'],
  ['２５、０００', '.', '25000'],
  ['２。５', '.', '2.5'],
  ['5000円', '.', '5000'],
  ['12,50 zł', ',', '12.5'],
  ['kr. 99,50', ',', '99.5'],
  ['8.875%', '.', '8.875'],
  ['%18', ',', '18'],
  ['₹12,34,567.50', '.', '1234567.5'],
  ['๑๒๕', '.', '125'],
  ['0,125', '.', '0.125'],
  ['007', '.', '7'],
])('pasted "%s" with the separator "%s" is %s', (text, decimalSeparator, expected) => {
  expect(readValue(text, decimalSeparator)).toBe(expected);
});

test.each([
  '.',
  '$',
  '1.2.3',
  '12,34.5',
  '1.234,567.8',
  '1/2',
  '1½',
  '10²',
  '2 3',
  '(20)',
  '20-',
  '5k',
  '0x10',
  '9'.repeat(100_000),
])('text that is not one plain number is refused (%#)', (text) => {
  expect(parseDecimalInput(text, '.')).toEqual({ ok: false, reason: 'invalid' });
});

test.each(['-20', '−20', '$-20', '▲500'])('"%s" is reported as negative', (text) => {
  expect(parseDecimalInput(text, '.')).toEqual({ ok: false, reason: 'negative' });
});

test('an ambiguous number gives both readings', () => {
  expect(parseDecimalInput('1.250', ',')).toEqual({
    ok: false,
    reason: 'ambiguous',
    asInteger: '1250',
    asFraction: '1.25',
  });
});

test.each(['.', ','])('a stored decimal reads back unchanged with the separator "%s"', (separator) => {
  const decimals = fc
    .tuple(fc.nat(), fc.nat(4))
    .map(([digits, scale]) => new Big(digits % 10 ** (3 + (digits % 8))).div(10 ** scale).toFixed());
  fc.assert(
    fc.property(decimals, (value) => {
      expect(readValue(formatDecimalInput(value, separator), separator)).toBe(value);
    }),
    { seed: 1, numRuns: 500, examples: [['1.125'], ['1250']] },
  );
});
