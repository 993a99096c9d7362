import { type Layout, sumLengths } from '../layout/block';
import { type BoxStyle, createRow } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { type CellFactory, type CellRole, createCellFactory } from '../layout/tableCell';
import { getLineHeight, type TextStyle } from '../layout/text';
import { estimateTextWidth } from '../layout/textMetrics';
import type { RenderContext } from '../theme';

export const CELL_SIDE_PADDING = 7;
const NARROW_SIDE_PADDING = 3;
/** The share of the width that the first column always keeps. */
const MIN_FIRST_COLUMN_RATIO = 0.25;
/** The share of the width that the other columns spread over when their text is short. */
const PREFERRED_FIGURES_RATIO = 0.54;
const MAX_COLUMN_SLACK = 20;

export interface Table extends Section {
  header: Layout;
}

export interface TableColumn {
  heading: string;
  cells: string[];
  align?: TextStyle['align'];
  /** The text width beyond which cells wrap. Without it, the column is as wide as its widest cell. */
  maxTextWidth?: number;
}

interface ColumnSizes {
  widths: number[];
  sidePadding: number;
  textScale: number;
}

/** Returns the padding, border and rounding allowance that a cell adds to the width of its text. */
export function getCellInset(sidePadding = CELL_SIDE_PADDING): number {
  return 2 * sidePadding + 2;
}

function measureColumn({ heading, cells, maxTextWidth = Infinity }: TableColumn, font: TextStyle): number {
  const widestCell = Math.max(0, ...cells.map((cell) => estimateTextWidth(cell, font)));
  return Math.max(
    estimateTextWidth(heading, { ...font, size: font.size - 0.5, isBold: true }),
    Math.min(widestCell, maxTextWidth),
  );
}

/** Sizes `columns`, which follow the first column. Where they are too wide, their padding and then their text shrink. */
function fitColumns(columns: TableColumn[], font: TextStyle, width: number): ColumnSizes {
  const textWidths = columns.map((column) => measureColumn(column, font));
  const textWidth = sumLengths(textWidths);
  const maxWidth = width * (1 - MIN_FIRST_COLUMN_RATIO);
  const sidePadding = textWidth + columns.length * getCellInset() <= maxWidth ? CELL_SIDE_PADDING : NARROW_SIDE_PADDING;
  const insets = columns.length * getCellInset(sidePadding);
  const textScale = Math.min(1, (maxWidth - insets) / textWidth);
  const unusedWidth = Math.max(0, width * PREFERRED_FIGURES_RATIO - textWidth - insets);
  const slack = Math.min(unusedWidth / columns.length, MAX_COLUMN_SLACK);
  const widths = textWidths.map((columnWidth) => columnWidth * textScale + getCellInset(sidePadding) + slack);
  return { widths, sidePadding, textScale };
}

/** A table whose first column takes the width that the others leave. Its header repeats on every page. */
export function createTable(context: RenderContext, columns: TableColumn[], width = context.width): Table {
  const { body, table } = context.theme;
  const verticalPadding = table.cellPadding[context.density];
  const { widths, sidePadding, textScale } = fitColumns(columns.slice(1), body, width);

  function createCellFactories(role: CellRole, text: TextStyle): CellFactory[] {
    return columns.map((column, index) => {
      const style: TextStyle =
        index === 0 ? text : { align: column.align ?? 'right', ...text, size: text.size * textScale };
      return createCellFactory(role, {
        text: { ...style, lineHeight: getLineHeight(body) / style.size },
        rowFontSize: body.size,
        verticalPadding,
        sidePadding: index === 0 ? CELL_SIDE_PADDING : sidePadding,
        leftBorder: index === 0 ? undefined : table.columnBorder,
      });
    });
  }

  function createTableRow(texts: string[], cellFactories: CellFactory[], rowBox: BoxStyle): Layout {
    const cells = cellFactories.map((createCell, index) => ({
      content: createCell(texts[index] ?? ''),
      width: widths[index - 1],
    }));
    return createRow(cells, { ...rowBox, fontSize: body.size, role: 'row' });
  }

  const headings = columns.map((column) => column.heading);
  const headerText = { size: body.size - 0.5, isBold: true, ...table.headerText };
  const bodyCellFactories = createCellFactories('cell', body);
  const rowCount = Math.max(...columns.map((column) => column.cells.length));
  return {
    frame: { role: 'table' },
    spaceBefore: context.gap,
    header: createTableRow(headings, createCellFactories('columnheader', headerText), table.headerBox),
    items: Array.from({ length: rowCount }, (_, rowIndex) => {
      const texts = columns.map((column) => column.cells[rowIndex] ?? '');
      const tint = rowIndex % 2 === 1 ? table.stripeTint : undefined;
      return createTableRow(texts, bodyCellFactories, { ...table.rowBox, tint });
    }),
  };
}
