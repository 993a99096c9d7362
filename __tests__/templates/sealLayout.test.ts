import fc from 'fast-check';

import { estimateTextWidth } from '@/templates/layout/textMetrics';
import { layOutSeal } from '@/templates/sealLayout';

/** Returns the text of each column, from right to left. */
function readColumns(text, shape = 'square') {
  const { glyphs } = layOutSeal(text, shape, 'ja');
  const columnXs = [...new Set(glyphs.map(({ x }) => x))].sort((a, b) => b - a);
  return columnXs.map((columnX) =>
    glyphs
      .filter(({ x }) => x === columnX)
      .sort((a, b) => a.y - b.y)
      .map(({ character }) => character)
      .join(''),
  );
}

function readLines(text, language = 'en') {
  return layOutSeal(text, 'round', language).lines.map((line) => line.text);
}

/** Returns the outer corner of each glyph or line. */
function listCorners(layout) {
  if (layout.direction === 'vertical') {
    return layout.glyphs.map(({ x, y, width, height }) => [Math.abs(x) + width / 2, Math.abs(y) + height / 2]);
  }
  const size = layout.fontSize;
  return layout.lines.map(({ text, y }) => [
    estimateTextWidth(text, { size, isBold: true }) / 2,
    Math.abs(y) + size / 2,
  ]);
}

test.each(['square', 'round'])('Japanese runs down columns from right to left in a %s seal', (shape) => {
  expect(readColumns('株式会社 青葉工務店', shape)).toEqual(['株式会', '社青葉', '工務店']);
});

test.each([
  ['山田', ['山田']],
  ['青葉建設株式会社', ['青葉建', '設株式', '会社印']],
  ['株式会社山田組', ['株式会', '社山田', '組之印']],
  ['山田印', ['山田', '印']],
])('balances the columns of %s', (text, columns) => {
  expect(readColumns(text)).toEqual(columns);
});

test('joins half-width katakana with their voicing marks', () => {
  expect(readColumns('ｶﾞｽ')).toEqual(['ガス']);
});

test('turns the long vowel mark on its side', () => {
  const rotated = layOutSeal('ホーム', 'square', 'ja').glyphs.filter((glyph) => glyph.isRotated);
  expect(rotated.map((glyph) => glyph.character)).toEqual(['ー']);
});

test('wraps Latin text between words, in capitals', () => {
  expect(readLines(' Brightline  Electric ')).toEqual(['BRIGHTLINE', 'ELECTRIC']);
});

test("capitalizes by the language's rules", () => {
  expect(readLines('işçi', 'tr')).toEqual(['İŞÇİ']);
});

test('never starts a line with a Thai mark', () => {
  expect(readLines('บริษัทสยามการช่างที่ดีที่สุดจำกัด').filter((line) => /^\p{M}/u.test(line))).toEqual([]);
});

test('gives no lines for blank text', () => {
  expect(readLines('  ')).toEqual([]);
});

test('any text stays inside the border', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'Wi &é 株ーกี한😀'), maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(texts, (text) => {
      for (const [x, y] of listCorners(layOutSeal(text, 'round', 'en'))) expect(Math.hypot(x, y)).toBeLessThan(45.5);
      for (const [x, y] of listCorners(layOutSeal(text, 'square', 'en'))) expect(Math.max(x, y)).toBeLessThan(42);
    }),
  );
});
