import { LIMITS } from '@/domain/forms/fields';
import type { SealShape } from '@/domain/forms/seal';

import { estimateTextWidth } from './layout/textMetrics';

// All lengths are in a 100 × 100 box whose origin is the seal's centre.
const SQUARE_TEXT_SIDE = 80;
const ROUND_LINES_RADIUS = 41;
/** Larger, because a seal with columns has no inner border. */
const ROUND_COLUMNS_RADIUS = 45;
/** The width of all columns together in a round seal. */
const ROUND_COLUMNS_WIDTH = 66;
const MAX_GLYPH_STRETCH = 1.6;
const MAX_LINE_FONT_SIZE = 34;
const LINE_HEIGHT = 1.2;
const MAX_WORD_LENGTH = 14;
const ORNAMENT_GAP = 9;
const MAX_ORNAMENT_OFFSET = 32;

const VERTICAL_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;
/** Marks that lie on their side in vertical text. */
const ROTATED_GLYPH = /[ー\-‐–—〜~…()「」『』【】]/;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;
/** By custom, these fill one or two empty cells. */
const FILLERS = [[], ['印'], ['之', '印']];

/** A character, stretched to fill the cell that is centred on `x` and `y`. */
export interface SealGlyph {
  character: string;
  x: number;
  y: number;
  width: number;
  height: number;
  isRotated: boolean;
}

export type SealLayout =
  | { direction: 'vertical'; glyphs: SealGlyph[] }
  | { direction: 'horizontal'; fontSize: number; lines: { text: string; y: number }[]; ornamentYs: number[] };

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_WITH_MARKS) ?? [];
}

/** Splits `items` into `groupCount` runs whose lengths differ by at most one. */
function splitEvenly<Item>(items: Item[], groupCount: number): Item[][] {
  const getStart = (groupIndex: number): number => Math.ceil((groupIndex * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) => items.slice(getStart(index), getStart(index + 1)));
}

function splitColumns(text: string): string[][] {
  const characters = splitCharacters(text.replace(/\s/g, ''));
  const columnCount = Math.round(Math.sqrt(characters.length));
  const emptyCellCount = columnCount * Math.ceil(characters.length / columnCount) - characters.length;
  const filler = text.endsWith('印') ? [] : (FILLERS[emptyCellCount] ?? []);
  return splitEvenly([...characters, ...filler], columnCount);
}

function layOutColumns(text: string, shape: SealShape): SealLayout {
  const columns = splitColumns(text);
  const columnWidth = (shape === 'square' ? SQUARE_TEXT_SIDE : ROUND_COLUMNS_WIDTH) / columns.length;
  const glyphs = columns.flatMap((column, columnIndex) => {
    const x = ((columns.length - 1) / 2 - columnIndex) * columnWidth;
    const outerEdge = Math.abs(x) + columnWidth / 2;
    const columnHeight =
      shape === 'square' ? SQUARE_TEXT_SIDE : 2 * Math.sqrt(ROUND_COLUMNS_RADIUS ** 2 - outerEdge ** 2);
    const cellHeight = columnHeight / column.length;
    return column.map((character, rowIndex) => ({
      character,
      x,
      y: (rowIndex - (column.length - 1) / 2) * cellHeight,
      width: Math.min(columnWidth, cellHeight * MAX_GLYPH_STRETCH),
      height: Math.min(cellHeight, columnWidth * MAX_GLYPH_STRETCH),
      isRotated: ROTATED_GLYPH.test(character),
    }));
  });
  return { direction: 'vertical', glyphs };
}

function measureLine(text: string): number {
  return estimateTextWidth(text, { size: 1, isBold: true });
}

/** A word too long for one line, or a script without spaces, is cut into even parts. */
function splitWords(text: string): string[] {
  return text.split(/\s+/).flatMap((word) => {
    const characters = splitCharacters(word);
    return splitEvenly(characters, Math.ceil(characters.length / MAX_WORD_LENGTH)).map((part) => part.join(''));
  });
}

function wrapWords(words: string[], maxLength: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= maxLength) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}

/** The distance of a line's middle from the centre, in em. */
function getLineOffset(lineIndex: number, lineCount: number): number {
  return (lineIndex - (lineCount - 1) / 2) * LINE_HEIGHT;
}

/** Returns the largest font size at which every corner of `lines` stays inside `shape`. */
function fitFontSize(lines: string[], shape: SealShape): number {
  const sizes = lines.map((line, index) => {
    const cornerX = measureLine(line) / 2;
    const cornerY = Math.abs(getLineOffset(index, lines.length)) + 0.5;
    return shape === 'square'
      ? SQUARE_TEXT_SIDE / 2 / Math.max(cornerX, cornerY)
      : ROUND_LINES_RADIUS / Math.hypot(cornerX, cornerY);
  });
  return Math.min(MAX_LINE_FONT_SIZE, ...sizes);
}

function layOutLines(text: string, shape: SealShape): SealLayout {
  const words = splitWords(text);
  let lines = words;
  for (let maxLength = 1; maxLength <= text.length; maxLength++) {
    const candidate = wrapWords(words, maxLength);
    if (fitFontSize(candidate, shape) >= fitFontSize(lines, shape)) lines = candidate;
  }
  const fontSize = fitFontSize(lines, shape);
  const ornamentOffset = (lines.length * LINE_HEIGHT * fontSize) / 2 + ORNAMENT_GAP;
  return {
    direction: 'horizontal',
    fontSize,
    ornamentYs: ornamentOffset <= MAX_ORNAMENT_OFFSET ? [-ornamentOffset, ornamentOffset] : [],
    lines: lines.map((line, index) => ({ text: line, y: getLineOffset(index, lines.length) * fontSize })),
  };
}

/** Japanese and Chinese run in columns from right to left. Other text runs in centred lines of capitals. */
export function layOutSeal(rawText: string, shape: SealShape, language: string): SealLayout {
  const text = [...rawText.trim()].slice(0, LIMITS.sealText).join('').trim();
  // NFKC widens half-width katakana and joins their voicing marks. It would split the Thai vowel ำ from its consonant.
  const normalized = text.normalize('NFKC');
  return VERTICAL_SCRIPT.test(normalized)
    ? layOutColumns(normalized, shape)
    : layOutLines(text.toLocaleUpperCase(language), shape);
}

/** A company seal on Japanese invoices is square; elsewhere a stamp is usually round. */
export function getDefaultSealShape(text: string): SealShape {
  return VERTICAL_SCRIPT.test(text) ? 'square' : 'round';
}
