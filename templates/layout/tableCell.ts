import { formatStyle, type Layout } from './block';
import { type BoxStyle, getBoxDeclarations, getInsets } from './boxes';
import { renderHtml } from './html';
import { getLineHeight, getTextDeclarations, splitLines, type TextStyle } from './text';
import { estimateLineCount } from './textMetrics';

export type CellRole = 'columnheader' | 'cell';
export type CellFactory = (value: string) => Layout;

/**
 * Returns a function that makes the cells of one column. An empty cell is one line high.
 * Printing lays out every element several times, so a cell's text and box are one element.
 */
export function createCellFactory(
  role: CellRole,
  textStyle: TextStyle,
  boxStyle: Pick<BoxStyle, 'padding' | 'borders'>,
): CellFactory {
  const insets = getInsets(boxStyle);
  const lineHeight = getLineHeight(textStyle);
  const boxDeclarations = getBoxDeclarations(boxStyle);
  const emptyCss = formatStyle({ ...boxDeclarations, 'min-height': lineHeight + insets.vertical });
  const textCss = formatStyle({ ...boxDeclarations, ...getTextDeclarations(textStyle) });
  return (value) => {
    const text = splitLines(value).join('\n');
    return (width) => ({
      html: renderHtml`<p role="${role}" style="${text === '' ? emptyCss : textCss}">${text}</p>`,
      height: estimateLineCount(text, textStyle, width - insets.horizontal) * lineHeight + insets.vertical,
    });
  };
}
