import type { DocumentLine } from '@/domain/document';
import type { DecimalString } from '@/domain/primitives';
import { fillPlaceholders } from '@/locales/placeholders';

import { EMPTY_LAYOUT, type Layout } from '../layout/block';
import type { Section } from '../layout/pagination';
import { createText, joinText, splitLines } from '../layout/text';
import type { RenderContext } from '../theme';
import { createTable, type TableColumn } from './table';

const JAPANESE_REDUCED_RATE = '8';
const REDUCED_RATE_MARK = '※';
/** A description with more line breaks continues in further rows, because one row must fit on a page. */
const MAX_LINES_PER_ROW = 20;

const COLUMN_NAMES = ['description', 'quantity', 'unit', 'unitPrice', 'discount', 'taxRate', 'amount'] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];
type LineRow = Partial<Record<ColumnName, string>>;

const COLUMN_OPTIONS: Partial<Record<ColumnName, Partial<TableColumn>>> = {
  quantity: { maxTextWidth: 92 },
  unit: { maxTextWidth: 48, align: 'center' },
};

/** Formats an amount inside a table, where Japanese formats leave out the currency symbol. */
export function formatTableAmount(context: RenderContext, amount: DecimalString): string {
  const { theme, formatter, snapshot } = context;
  return theme.convention === 'japanese'
    ? formatter.formatAmount(amount, snapshot.currency)
    : context.formatMoney(amount);
}

function hasReducedRate({ snapshot }: RenderContext, line: DocumentLine): boolean {
  const isJapaneseTax = snapshot.issuer.country === 'JP' || snapshot.currency === 'JPY';
  return isJapaneseTax && Number(line.taxRate) === Number(JAPANESE_REDUCED_RATE);
}

function formatDiscount(context: RenderContext, { discountType, discountValue }: DocumentLine): string {
  if (discountType === 'none' || Number(discountValue) === 0) return '';
  if (discountType === 'percent') return context.formatter.formatPercent(discountValue);
  return formatReduction(context, formatTableAmount(context, discountValue));
}

export function formatReduction({ language }: RenderContext, formattedAmount: string): string {
  return `${language === 'ja' ? '▲' : '−'}${formattedAmount}`;
}

function createLineRows(context: RenderContext, line: DocumentLine, net: DecimalString): LineRow[] {
  const { formatter, snapshot, theme } = context;
  const quantity = formatter.formatDecimal(line.quantity);
  const mark = hasReducedRate(context, line) ? REDUCED_RATE_MARK : null;
  const descriptionLines = splitLines(joinText([line.description.trim(), mark], ' '));
  const figures: LineRow = {
    ...(theme.convention === 'japanese'
      ? { quantity, unit: line.unit }
      : { quantity: joinText([quantity, line.unit], ' ') }),
    unitPrice: formatTableAmount(context, line.unitPrice),
    discount: formatDiscount(context, line),
    taxRate: snapshot.totals.taxGroups.length > 1 ? formatter.formatPercent(line.taxRate) : '',
    amount: formatTableAmount(context, net),
  };
  const rowCount = Math.max(1, Math.ceil(descriptionLines.length / MAX_LINES_PER_ROW));
  return Array.from({ length: rowCount }, (_, index) => ({
    ...(index === 0 && figures),
    description: descriptionLines.slice(index * MAX_LINES_PER_ROW, (index + 1) * MAX_LINES_PER_ROW).join('\n'),
  }));
}

/** The table of line items, without its empty columns. While there is room, blank rows fill it to `minRowCount`. */
export function createLineItemTable(context: RenderContext, minRowCount = 0): Section {
  const { snapshot, labels, hasBlankRows } = context;
  const lineRows = snapshot.lineItems.flatMap((line, index) =>
    createLineRows(context, line, snapshot.totals.lineNets[index] ?? '0'),
  );
  const blankRowCount = hasBlankRows ? Math.max(0, minRowCount - lineRows.length) : 0;
  const rows = [...lineRows, ...Array<LineRow>(blankRowCount).fill({})];
  const columns = COLUMN_NAMES.filter(
    (name) => name === 'description' || name === 'amount' || rows.some((row) => row[name]),
  ).map((name) => ({ heading: labels[name], cells: rows.map((row) => row[name] ?? ''), ...COLUMN_OPTIONS[name] }));
  return createTable(context, columns);
}

/** The legend of the reduced-rate mark, or nothing if no line has the mark. */
export function createReducedRateNote(context: RenderContext): Layout {
  const { snapshot, labels, formatter, theme } = context;
  if (!snapshot.lineItems.some((line) => hasReducedRate(context, line))) return EMPTY_LAYOUT;
  const rate = formatter.formatPercent(JAPANESE_REDUCED_RATE);
  return createText(fillPlaceholders(labels.reducedRateNote, { rate }), { size: theme.body.size - 1 });
}
