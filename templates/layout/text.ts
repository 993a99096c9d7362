import { type Declarations, EMPTY_LAYOUT, formatStyle, type Layout } from './block';
import { type Html, renderHtml } from './html';
import { estimateLineCount, estimateTextWidth, type FontMetrics } from './textMetrics';

const DEFAULT_LINE_HEIGHT = 1.5;

export interface TextStyle extends FontMetrics {
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** A multiple of `size`. */
  lineHeight?: number;
}

/** Splits `text` at its line breaks. A run of blank lines becomes one, and those at either end are dropped. */
export function splitLines(text: string | null): string[] {
  const lines = (text ?? '')
    .trim()
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.trim());
  return lines.filter((line, index) => line !== '' || (index > 0 && lines[index - 1] !== ''));
}

/** Joins the values that are neither null nor empty. */
export function joinText(values: (string | null)[], separator: string): string {
  return values.filter(Boolean).join(separator);
}

export function getLineHeight(style: TextStyle): number {
  return style.size * (style.lineHeight ?? DEFAULT_LINE_HEIGHT);
}

export function getTextDeclarations(style: TextStyle): Declarations {
  return {
    'font-size': style.size,
    'line-height': getLineHeight(style),
    'font-weight': style.isBold ? 'bold' : undefined,
    'letter-spacing': style.letterSpacing && `${style.letterSpacing}em`,
    'text-transform': style.isUppercase ? 'uppercase' : undefined,
    'text-align': style.align,
    color: style.color,
  };
}

/** Wrapping text that keeps its line breaks. `overlay` is placed at the end of the text and must take no space. */
export function createText(value: string | null, style: TextStyle, overlay: Html | '' = ''): Layout {
  const text = splitLines(value).join('\n');
  if (text === '') return EMPTY_LAYOUT;
  const css = formatStyle(getTextDeclarations(style));
  return (width) => ({
    html: renderHtml`<p style="${css}">${text}${overlay}</p>`,
    height: estimateLineCount(text, style, width) * getLineHeight(style),
  });
}

/** One line of text, such as an amount, whose size shrinks until it fits. */
export function createFittedText(value: string, style: TextStyle): Layout {
  return (width) => {
    const fittingSize = Math.floor((style.size * width * 10) / estimateTextWidth(value, style) - 1) / 10;
    return createText(value, { ...style, size: Math.min(style.size, fittingSize) })(width);
  };
}
