import type { Layout } from '../layout/block';
import { type Border, createOutline, createRow, createStack } from '../layout/boxes';
import { createFittedText, createText } from '../layout/text';
import { createTextSections } from '../parts/closing';
import { createFieldList } from '../parts/fields';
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
import { createLineItemTable } from '../parts/lineItems';
import { createTotalsSections, type TotalsRowStyle } from '../parts/totals';
import { BODY_TEXT, COLORS, type DocumentFormat, GRID_BORDER, LIGHT_BORDER, type RenderContext } from '../theme';

const MIN_ROW_COUNT = 8;
const DOUBLE_BORDER: Border = { width: 2.5, color: COLORS.text, isDouble: true };
const GRID = createGrid(GRID_BORDER);

const TOTALS_ROW: TotalsRowStyle = {
  text: BODY_TEXT,
  padding: 4.5,
  box: GRID.table.rowBox,
  labelText: { align: 'center' },
  labelBox: { tint: COLORS.grey, borders: { right: GRID_BORDER } },
};

function createAmountLine(context: RenderContext): Layout {
  const { headline, snapshot, language } = context;
  // A dash after a yen amount keeps digits from being added to it.
  const amount = language === 'ja' && snapshot.currency === 'JPY' ? `${headline.value}-` : headline.value;
  const label = createStack([createText(headline.label, { ...BODY_TEXT, isBold: true })], { padding: [0, 0, 3] });
  return createRow(
    [{ content: label, width: 105 }, { content: createFittedText(amount, { size: 19, isBold: true, align: 'right' }) }],
    { align: 'end', borders: { bottom: DOUBLE_BORDER } },
  );
}

function createHeading(context: RenderContext): Layout {
  const terms = createFieldList([...getSubjectFields(context), ...getTermFields(context)], {
    label: BODY_TEXT,
    value: BODY_TEXT,
    rowBox: { padding: [1.75, 0], gap: 14, borders: { bottom: LIGHT_BORDER } },
  });
  return createPartiesRow(context, [
    createAddressee(context, GRID_BORDER),
    createGreeting(context),
    createAmountLine(context),
    terms,
  ]);
}

/** The traditional printed form: Mincho type, a centred formal title and a ruled grid with blank rows. */
export const JP_MITSUMORI_SEIKYU: DocumentFormat = {
  theme: {
    typeface: 'serif',
    convention: 'japanese',
    margin: 45,
    sectionGap: { roomy: 16, tight: 11 },
    body: BODY_TEXT,
    caption: { ...BODY_TEXT, isBold: true },
    table: {
      headerText: { align: 'center' },
      headerBox: { tint: COLORS.grey, borders: createOutline(GRID_BORDER) },
      ...GRID.table,
    },
    notesBox: GRID.panelBox,
    paymentBox: GRID.panelBox,
  },
  createSections: (context) => [
    {
      items: [
        createTopLine(context),
        createSpacedTitle(context, context.formalTitle, { size: 22, isBold: true, align: 'center' }),
      ],
    },
    { items: [createHeading(context)], spaceBefore: 16 },
    createLineItemTable(context, MIN_ROW_COUNT),
    ...createTotalsSections(context, {
      spaceBefore: 0,
      row: TOTALS_ROW,
      emphasizedRow: { ...TOTALS_ROW, text: { size: 10, isBold: true } },
    }),
    ...createTextSections(context),
  ],
};
