import type { Layout } from '../layout/block';
import { type BoxStyle, createRow, createStack } from '../layout/boxes';
import { createFittedText, createText } from '../layout/text';
import { createTextSections } from '../parts/closing';
import { createFieldList } from '../parts/fields';
import {
  createAddressee,
  createLogo,
  createNumberAndDate,
  createPartiesRow,
  createSpacedTitle,
  getSubjectFields,
  getTermFields,
} from '../parts/japanese';
import { createLineItemTable } from '../parts/lineItems';
import { createTotalsSections, type TotalsStyle } from '../parts/totals';
import {
  BODY_TEXT,
  COLORS,
  type DocumentFormat,
  GRID_BORDER,
  HEAVY_BORDER,
  LIGHT_BORDER,
  type RenderContext,
} from '../theme';

const PANEL: BoxStyle = { padding: [8, 0, 0], borders: { top: LIGHT_BORDER } };

const TOTALS: TotalsStyle = {
  spaceBefore: 6,
  row: { text: BODY_TEXT, padding: 4 },
  emphasizedRow: { text: { size: 11, isBold: true }, padding: 5, box: { borders: { top: GRID_BORDER } } },
};

function createTitleLine(context: RenderContext): Layout {
  const title = createSpacedTitle(context, context.title, { size: 24, lineHeight: 1.3, isBold: true });
  return createRow(
    [{ content: createStack([createLogo(context), title], { gap: 8 }) }, { content: createNumberAndDate(context) }],
    { gap: 16, align: 'end' },
  );
}

/** The amount and the terms, side by side on one tinted card. */
function createSummaryCard(context: RenderContext): Layout {
  const { headline } = context;
  const amount = createStack([
    createText(headline.label, { ...BODY_TEXT, isBold: true }),
    createFittedText(headline.value, { size: 24, lineHeight: 1.3, isBold: true }),
  ]);
  const terms = createFieldList([...getSubjectFields(context), ...getTermFields(context)], {
    label: { ...BODY_TEXT, color: COLORS.muted },
    value: BODY_TEXT,
    rowBox: { padding: [0.75, 0], gap: 12 },
  });
  return createRow([{ content: amount, width: 190 }, { content: terms }], {
    gap: 20,
    align: 'center',
    padding: [12, 16],
    radius: 5,
    tint: COLORS.grey,
  });
}

/** A plain layout with the title at the left, one summary card and no grid. */
export const JP_SIMPLE: DocumentFormat = {
  theme: {
    typeface: 'sans',
    convention: 'japanese',
    margin: 45,
    sectionGap: { roomy: 20, tight: 13 },
    body: BODY_TEXT,
    caption: { ...BODY_TEXT, isBold: true },
    table: {
      headerText: {},
      headerBox: { borders: { bottom: HEAVY_BORDER } },
      rowBox: { borders: { bottom: LIGHT_BORDER } },
      cellPadding: { roomy: 7, tight: 3 },
    },
    notesBox: PANEL,
    paymentBox: PANEL,
  },
  createSections: (context) => [
    { items: [createTitleLine(context)] },
    { items: [createPartiesRow(context, [createAddressee(context, GRID_BORDER)])], spaceBefore: 22 },
    { items: [createSummaryCard(context)], spaceBefore: context.gap },
    createLineItemTable(context),
    ...createTotalsSections(context, TOTALS),
    ...createTextSections(context),
  ],
};
