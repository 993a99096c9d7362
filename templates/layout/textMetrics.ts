/** Upper estimates of glyph advances in em, for Inter and the phones' fonts. The first matching pattern applies. */
const ADVANCES: [pattern: RegExp, advance: number][] = [
  [/[\u0300-\u036f\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/, 0], // Combining accents and Thai marks
  [/[ \u00a0\u202fijlıł.,:;'’!·]/, 0.31],
  [/[Iftr()[\]/]/, 0.43],
  [/[mwMW@%æœÆŒ]/, 1.02],
  [/[A-Z&ĐŁØ]/, 0.76],
  [/[a-zßđø]/, 0.6],
  [/[!-~\u00a1-\u00bb€]/, 0.66],
  [/[\u0e00-\u0e7f]/, 0.68], // Thai
  [/[\u0370-\u052f]/, 0.85], // Greek and Cyrillic
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef※▲]/, 1], // Chinese, Japanese and Korean
];
const UNKNOWN_ADVANCE = 1.35;
const BOLD_FACTOR = 1.05;
/** The width, in em, that may stay unused at the end of a line that breaks inside a run without spaces. */
const BREAK_ALLOWANCE = 1.5;

const advanceCache = new Map<string, number>();

export interface FontMetrics {
  size: number;
  isBold?: boolean;
  isUppercase?: boolean;
  /** In em. */
  letterSpacing?: number;
}

function getAdvance(character: string): number {
  let advance = advanceCache.get(character);
  if (advance === undefined) {
    const baseCharacter = character.normalize('NFD').charAt(0);
    const isHangul = /[\uac00-\ud7af]/.test(character);
    advance = ADVANCES.find(([pattern]) => pattern.test(isHangul ? character : baseCharacter))?.[1] ?? UNKNOWN_ADVANCE;
    advanceCache.set(character, advance);
  }
  return advance;
}

/** Returns an upper estimate of the width of `text` on one line. */
export function estimateTextWidth(text: string, font: FontMetrics): number {
  let width = 0;
  for (const character of font.isUppercase ? text.toUpperCase() : text) {
    width += getAdvance(character) * (font.isBold ? BOLD_FACTOR : 1) + (font.letterSpacing ?? 0);
  }
  return width * font.size;
}

function estimateParagraphLineCount(paragraph: string, font: FontMetrics, width: number): number {
  const spaceWidth = estimateTextWidth(' ', font);
  const brokenLineWidth = Math.max(width - BREAK_ALLOWANCE * font.size, font.size);
  let lineCount = 1;
  let offset = 0;
  for (const word of paragraph.split(/[ \t]+/)) {
    let wordWidth = estimateTextWidth(word, font);
    if (offset > 0 && offset + wordWidth > width) {
      lineCount += 1;
      offset = 0;
    }
    while (wordWidth > Math.max(width, font.size)) {
      lineCount += 1;
      wordWidth -= brokenLineWidth;
    }
    offset += wordWidth + spaceWidth;
  }
  return lineCount;
}

/** Returns an upper estimate of the number of lines that `text` wraps to within `width`. */
export function estimateLineCount(text: string, font: FontMetrics, width: number): number {
  return text.split('\n').reduce((count, paragraph) => count + estimateParagraphLineCount(paragraph, font, width), 0);
}
