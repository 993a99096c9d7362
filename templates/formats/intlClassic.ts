import type { Layout } from '../layout/block';
import { createColumns, createRow, createStack } from '../layout/boxes';
import { createFittedText } from '../layout/text';
import { createSignedClosing } from '../parts/closing';
import { createFieldList, createStatusBadge } from '../parts/fields';
import { createImage } from '../parts/images';
import { createLineItemTable } from '../parts/lineItems';
import { createClientBlock, createIssuerBlock, createJobBlock } from '../parts/parties';
import { createTotalsSections, type TotalsStyle } from '../parts/totals';
import {
  BODY_TEXT,
  COLORS,
  type DocumentFormat,
  HEAVY_BORDER,
  LIGHT_BORDER,
  type RenderContext,
  UPPERCASE_CAPTION,
} from '../theme';

const MUTED_TEXT = { ...BODY_TEXT, color: COLORS.muted };

const TOTALS: TotalsStyle = {
  spaceBefore: 8,
  row: { text: BODY_TEXT, padding: 4.5 },
  emphasizedRow: { text: { size: 12, isBold: true }, padding: 6, box: { borders: { top: HEAVY_BORDER } } },
};

function createLetterhead(context: RenderContext): Layout {
  const { images, labels, title, number, issueDate, references, deadline } = context;
  const logo = createImage(images.logo, { width: 170, height: 44, align: 'left' });
  const issuer = createIssuerBlock(context, { size: 12, isBold: true }, MUTED_TEXT);
  const heading = createFittedText(title, { size: 25, lineHeight: 1.3, isBold: true, align: 'right' });
  const fields = createFieldList([{ ...number, label: labels.number }, issueDate, ...references, deadline], {
    label: MUTED_TEXT,
    value: { ...BODY_TEXT, align: 'right' },
    rowBox: { padding: [1.25, 0] },
  });
  return createRow(
    [
      { content: createStack([logo, issuer], { gap: 6 }) },
      { content: createStack([heading, createStatusBadge(context, 'end'), fields], { gap: 5 }), width: 190 },
    ],
    { gap: 32 },
  );
}

/** A black-on-white letterhead above a ruled table. */
export const INTL_CLASSIC: DocumentFormat = {
  theme: {
    typeface: 'sans',
    convention: 'international',
    margin: 45,
    sectionGap: { roomy: 26, tight: 16 },
    body: BODY_TEXT,
    caption: UPPERCASE_CAPTION,
    table: {
      headerText: {},
      headerBox: { borders: { bottom: HEAVY_BORDER } },
      rowBox: { borders: { bottom: LIGHT_BORDER } },
      cellPadding: { roomy: 7.5, tight: 3.5 },
    },
    notesBox: {},
    paymentBox: {},
  },
  createSections: (context) => [
    { items: [createLetterhead(context)] },
    { items: [createColumns([createClientBlock(context), createJobBlock(context)], 24)], spaceBefore: context.gap },
    createLineItemTable(context),
    ...createTotalsSections(context, TOTALS),
    ...createSignedClosing(context),
  ],
};
