import { formatStyle, type Layout } from './block';
import type { Border } from './boxes';
import { renderHtml } from './html';
import { getLineHeight, getTextDeclarations, splitLines, type TextStyle } from './text';
import { estimateLineCount } from './textMetrics';

export type CellRole = 'columnheader' | 'cell';
export type CellFactory = (value: string) => Layout;

interface CellStyle {
  text: TextStyle;
  /** The `fontSize` of the row that holds the cell. */
  rowFontSize: number;
  verticalPadding: number;
  sidePadding: number;
  leftBorder?: Border;
}

function formatEm(length: number, fontSize: number): string {
  return `${Math.round((length / fontSize) * 10_000) / 10_000}em`;
}

/**
 * Returns a function that makes the cells of one column. An empty cell is one line high.
 * Printing styles and lays out every element several times. So a cell is one element, and its lengths are in `em`,
 * which Chromium resolves once for a column where it would resolve `cqw` for each cell.
 */
export function createCellFactory(role: CellRole, style: CellStyle): CellFactory {
  const { text: textStyle, rowFontSize, verticalPadding, sidePadding, leftBorder } = style;
  const { size } = textStyle;
  const lineHeight = getLineHeight(textStyle);
  const horizontalInset = 2 * sidePadding + (leftBorder?.width ?? 0);
  const css = formatStyle({
    ...getTextDeclarations(textStyle),
    'font-size': formatEm(size, rowFontSize),
    'line-height': formatEm(lineHeight, size),
    'min-height': formatEm(lineHeight + 2 * verticalPadding, size),
    padding: `${formatEm(verticalPadding, size)} ${formatEm(sidePadding, size)}`,
    'border-left': leftBorder && `${formatEm(leftBorder.width, size)} solid ${leftBorder.color}`,
  });
  return (value) => {
    const text = splitLines(value).join('\n');
    return (width) => ({
      html: renderHtml`<p role="${role}" style="${css}">${text}</p>`,
      height: estimateLineCount(text, textStyle, width - horizontalInset) * lineHeight + 2 * verticalPadding,
    });
  };
}
