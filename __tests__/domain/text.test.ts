import { createFileName } from '@/domain/fileName';
import { normalizeSearchText } from '@/domain/search';
import { getQualifiedTaxNumberProblem } from '@/domain/taxNumber';

describe('search normalization', () => {
  test.each([
    ['Électricité', 'electricite'],
    ['Straße', 'STRASSE'],
    ['Søren', 'soren'],
    ['Łódź', 'lodz'],
    ['Đường', 'duong'],
    ['IŞIK İnşaat', 'ışık insaat'],
    ['Main-d’œuvre', "main-d'oeuvre"],
    ['ＩＮＶ－００３１', 'inv-0031'],
    ['ｶﾞｽ', 'ガス'],
  ])('"%s" equals "%s"', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });

  test.each([
    ['ガス', 'カ'],
    ['パン', 'バン'],
    ['กิน', 'กน'],
    ['강', '가'],
  ])('"%s" does not contain "%s"', (text, query) => {
    expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(query));
  });
});

describe('file names', () => {
  test.each([
    [['Invoice', 'INV-0031', 'Harlow Bakery'], 'Invoice INV-0031 Harlow Bakery.pdf'],
    [['請求書', '2027/0001', null], '請求書 2027 0001.pdf'],
    [['../../notes', 'a\\b:c\n50%#?'], 'notes a b c 50.pdf'],
    [['Acme Inc.'], 'Acme Inc.pdf'],
    [['Invoice', 'Acme [North]'], 'Invoice Acme North.pdf'],
    [['///'], 'Siteslip.pdf'],
  ])('%j becomes %s', (parts, expected) => {
    expect(createFileName(parts, 'pdf')).toBe(expected);
  });

  test('a long name fits in 255 bytes with whole characters', () => {
    const fileName = createFileName(['𠮷'.repeat(120)], 'pdf');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(/^(𠮷)+\.pdf$/u);
  });
});

test.each([
  [null, 'missing'],
  ['1234567890123', 'malformed'],
  ['Ｔ1234-5678-90123', null],
])('the qualified tax number %s has the problem %s', (taxNumber, expected) => {
  expect(getQualifiedTaxNumberProblem(taxNumber)).toBe(expected);
});
