import type { Layout } from '../layout/block';
import { type Border, createOutline, createRow, createStack } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { createFittedText, createText } from '../layout/text';
import { createTextSections } from '../parts/closing';
import { formatField } from '../parts/fields';
import {
  createAddressee,
  createGreeting,
  createGrid,
  createPartiesRow,
  createSpacedTitle,
  createTopLine,
  getSubjectFields,
  getTermFields,
} from '../parts/japanese';
import { createLineItemTable, createReducedRateNote } from '../parts/lineItems';
import {
  createTaxTable,
  createTotals,
  createTotalsSections,
  MAX_INLINE_RATE_COUNT,
  type TotalsRowStyle,
  type TotalsStyle,
} from '../parts/totals';
import { BODY_TEXT, COLORS, type DocumentFormat, type RenderContext } from '../theme';

const MIN_ROW_COUNT = 6;
const PALE_BLUE = '#edf2f8';
const BORDER: Border = { width: 0.75, color: '#8499b0' };
const NAVY_BORDER: Border = { width: 1.6, color: COLORS.navy };
const GRID = createGrid(BORDER);
const SUMMARY_GAP = 20;
/** Wider totals leave too little room for the tax table beside them. */
const MAX_ADJACENT_TOTALS_WIDTH = 240;

const TOTALS_ROW: TotalsRowStyle = {
  text: BODY_TEXT,
  padding: 4.5,
  box: GRID.table.rowBox,
  labelText: { align: 'center', color: COLORS.white, isBold: true },
  labelBox: { fill: COLORS.navy },
};

const TOTALS: TotalsStyle = {
  spaceBefore: 0,
  row: TOTALS_ROW,
  emphasizedRow: {
    ...TOTALS_ROW,
    text: { ...BODY_TEXT, isBold: true },
    box: { ...GRID.table.rowBox, tint: PALE_BLUE },
  },
};

function createTitleBar(context: RenderContext): Layout {
  const title = createSpacedTitle(context, context.title, {
    size: 18,
    isBold: true,
    align: 'center',
    color: COLORS.white,
  });
  return createStack([title], { padding: [3, 12, 4], fill: COLORS.navy });
}

function createAmountBox({ headline }: RenderContext): Layout {
  const label = createText(headline.label, { ...BODY_TEXT, isBold: true, color: COLORS.navy });
  const amount = createFittedText(headline.value, { size: 18, isBold: true, align: 'right', color: COLORS.navy });
  return createRow([{ content: label, width: 100 }, { content: amount }], {
    align: 'center',
    padding: [4, 10],
    tint: PALE_BLUE,
    borders: createOutline(NAVY_BORDER),
  });
}

function createHeading(context: RenderContext): Layout {
  const subject = getSubjectFields(context).map((field) => createText(formatField(context, field), BODY_TEXT));
  return createPartiesRow(context, [
    createAddressee(context, NAVY_BORDER),
    createStack([...subject, createGreeting(context)], { gap: 1.5 }),
    createAmountBox(context),
  ]);
}

/** The transaction date and the other terms, side by side in ruled cells. */
function createTermsStrip(context: RenderContext): Layout {
  const fields = context.snapshot.kind === 'estimate' ? [context.issueDate, context.deadline] : getTermFields(context);
  const cells = fields.map(({ label, value, isEmphasized }, index) => ({
    content: createStack(
      [
        createStack([createText(label, { size: 8, isBold: true, align: 'center', color: COLORS.navy })], {
          padding: [2.5, 6],
          tint: PALE_BLUE,
        }),
        createStack([createText(value, { ...BODY_TEXT, isBold: isEmphasized, align: 'center' })], {
          padding: [3.5, 6],
        }),
      ],
      { borders: { left: index === 0 ? undefined : BORDER } },
    ),
  }));
  return createRow(cells, { borders: createOutline(BORDER) });
}

/** The net and tax of each rate, beside the totals if both fit, and otherwise above them. */
function createSummarySections(context: RenderContext): Section[] {
  const totals = createTotals(context, TOTALS, false);
  const isAdjacent =
    context.snapshot.totals.taxGroups.length <= MAX_INLINE_RATE_COUNT && totals.width <= MAX_ADJACENT_TOTALS_WIDTH;
  if (!isAdjacent) return createTotalsSections(context, TOTALS, false);
  const { header, items, frame } = createTaxTable(context, context.width - totals.width - SUMMARY_GAP);
  const taxTable = createStack([createStack([header, ...items], frame), createReducedRateNote(context)], { gap: 4 });
  const ruledTotals = createStack([totals.content], { borders: { top: BORDER } });
  const row = createRow([{ content: taxTable }, { content: ruledTotals, width: totals.width }], {
    gap: SUMMARY_GAP,
    align: 'start',
  });
  return [{ items: [row], spaceBefore: context.gap, keepWithPrevious: true }];
}

/** The entries of a qualified invoice (適格請求書), with a table of the net and tax of each rate. */
export const JP_QUALIFIED_INVOICE: DocumentFormat = {
  theme: {
    typeface: 'sans',
    convention: 'japanese',
    margin: 42,
    sectionGap: { roomy: 14, tight: 10 },
    body: BODY_TEXT,
    caption: { ...BODY_TEXT, isBold: true, color: COLORS.navy },
    table: {
      headerText: { align: 'center', color: COLORS.white },
      headerBox: { fill: COLORS.navy, borders: createOutline({ ...BORDER, color: COLORS.navy }) },
      ...GRID.table,
    },
    notesBox: GRID.panelBox,
    paymentBox: GRID.panelBox,
  },
  createSections: (context) => [
    { items: [createStack([createTopLine(context), createTitleBar(context)], { gap: 8 })] },
    { items: [createHeading(context)], spaceBefore: 16 },
    { items: [createTermsStrip(context)], spaceBefore: context.gap },
    createLineItemTable(context, MIN_ROW_COUNT),
    ...createSummarySections(context),
    ...createTextSections(context),
  ],
};
