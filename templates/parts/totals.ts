import { fillPlaceholders } from '@/locales/placeholders';

import type { Field } from '../content';
import type { Layout } from '../layout/block';
import { type BoxStyle, createRow, createStack } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { createFittedText, createText, type TextStyle } from '../layout/text';
import { estimateTextWidth } from '../layout/textMetrics';
import type { RenderContext } from '../theme';
import { createReducedRateNote, formatReduction, formatTableAmount } from './lineItems';
import { CELL_SIDE_PADDING, createTable, getCellInset, type Table } from './table';

/** With more rates, the tax per rate moves from the totals to a table that can continue over pages. */
export const MAX_INLINE_RATE_COUNT = 4;
const MIN_TOTALS_WIDTH = 210;
const MAX_TOTALS_WIDTH = 380;
const MIN_VALUE_WIDTH = 84;
const MAX_VALUE_RATIO = 0.55;
const TIGHT_PADDING_RATIO = 0.61;

export interface TotalsRowStyle {
  text: TextStyle;
  /** The vertical padding of both cells. */
  padding: number;
  box?: BoxStyle;
  labelText?: Partial<TextStyle>;
  labelBox?: BoxStyle;
}

export interface TotalsStyle {
  row: TotalsRowStyle;
  /** The style of the total and of the balance. */
  emphasizedRow: TotalsRowStyle;
  spaceBefore: number;
}

function getTaxFields(context: RenderContext, isTaxItemized: boolean): Field[] {
  const { snapshot, labels, formatter, taxLabel } = context;
  const { taxGroups, tax } = snapshot.totals;
  if (!isTaxItemized) return [{ label: taxLabel, value: formatTableAmount(context, tax) }];
  return taxGroups.map((group) => {
    const rate = formatter.formatPercent(group.taxRate);
    const net = formatTableAmount(context, group.net);
    return {
      // The net of a single rate is the subtotal, which is printed on the line above.
      label:
        taxGroups.length === 1
          ? `${taxLabel} ${rate}`
          : fillPlaceholders(labels.taxOnNet, { tax: taxLabel, rate, net }),
      value: formatTableAmount(context, group.tax),
    };
  });
}

function getDepositFields(context: RenderContext): Field[] {
  const { snapshot, labels, paidDate, formatMoney } = context;
  if (snapshot.kind !== 'invoice' || !snapshot.deposit) return [];
  const { amount, balanceDue } = snapshot.deposit;
  return [
    { label: labels.deposit, value: formatReduction(context, formatTableAmount(context, amount)) },
    { label: paidDate ? labels.balancePaid : labels.balanceDue, value: formatMoney(balanceDue), isEmphasized: true },
  ];
}

/** Returns the subtotal, tax, total, deposit and balance as one block, and the width at which no label wraps. */
export function createTotals(
  context: RenderContext,
  style: TotalsStyle,
  isTaxItemized: boolean,
): { content: Layout; width: number } {
  const { snapshot, labels, formatMoney } = context;
  const rows = [
    { label: labels.subtotal, value: formatTableAmount(context, snapshot.totals.subtotal) },
    ...getTaxFields(context, isTaxItemized),
    { label: labels.total, value: formatMoney(snapshot.totals.total), isEmphasized: true },
    ...getDepositFields(context),
  ].map((field) => ({ ...field, ...(field.isEmphasized ? style.emphasizedRow : style.row) }));
  const labelWidth =
    Math.max(...rows.map((row) => estimateTextWidth(row.label, { ...row.text, ...row.labelText }))) + getCellInset();
  const valueWidth = Math.max(
    MIN_VALUE_WIDTH,
    ...rows.map((row) => estimateTextWidth(row.value, row.text) + getCellInset()),
  );

  function createTotalsRow(row: Field & TotalsRowStyle, width: number): Layout {
    const paddingRatio = context.density === 'tight' ? TIGHT_PADDING_RATIO : 1;
    const padding: BoxStyle['padding'] = [row.padding * paddingRatio, CELL_SIDE_PADDING];
    const label = createStack([createText(row.label, { ...row.text, ...row.labelText })], { ...row.labelBox, padding });
    const value = createStack([createFittedText(row.value, { ...row.text, align: 'right' })], { padding });
    return createRow(
      [{ content: label }, { content: value, width: Math.min(valueWidth, width * MAX_VALUE_RATIO) }],
      row.box,
    );
  }

  return {
    content: (width) => createStack(rows.map((row) => createTotalsRow(row, width)))(width),
    width: Math.min(Math.max(labelWidth + valueWidth, MIN_TOTALS_WIDTH), MAX_TOTALS_WIDTH),
  };
}

/** The net and the tax of each rate. */
export function createTaxTable(context: RenderContext, width?: number): Table {
  const { snapshot, labels, formatter, taxLabel } = context;
  const { taxGroups } = snapshot.totals;
  const rates = taxGroups.map((group) =>
    fillPlaceholders(labels.rateGroup, { rate: formatter.formatPercent(group.taxRate) }),
  );
  const columns = [
    { heading: labels.taxRate, cells: rates },
    { heading: labels.net, cells: taxGroups.map((group) => formatTableAmount(context, group.net)) },
    { heading: taxLabel, cells: taxGroups.map((group) => formatTableAmount(context, group.tax)) },
  ];
  return createTable(context, columns, width);
}

/** The totals at the right of the page, after the tax table if there are too many rates to list among them. */
export function createTotalsSections(
  context: RenderContext,
  style: TotalsStyle,
  isTaxItemized = context.snapshot.totals.taxGroups.length <= MAX_INLINE_RATE_COUNT,
): Section[] {
  const note = createStack([createReducedRateNote(context)], { padding: [5, 0, 0] });
  const row = createRow([{ content: note }, createTotals(context, style, isTaxItemized)], { gap: 12 });
  const totals = { items: [row], spaceBefore: style.spaceBefore, keepWithPrevious: true };
  return isTaxItemized ? [totals] : [createTaxTable(context), totals];
}
