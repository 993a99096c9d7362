import type { Layout } from '../layout/block';
import { type Border, createColumns, createRow, createStack } from '../layout/boxes';
import { createText, joinText, type TextStyle } from '../layout/text';
import { createSignedClosing } from '../parts/closing';
import { createCaption, createCaptionedBlock, createDetailsBlock, createStatusBadge } from '../parts/fields';
import { createImage } from '../parts/images';
import { createLineItemTable } from '../parts/lineItems';
import { createClientBlock, createJobBlock, formatIssuerAddress } from '../parts/parties';
import { createTotalsSections, type TotalsStyle } from '../parts/totals';
import { COLORS, type DocumentFormat, type RenderContext, UPPERCASE_CAPTION } from '../theme';

const BODY_TEXT: TextStyle = { size: 8, lineHeight: 1.45 };
const BORDER: Border = { width: 0.75, color: COLORS.text };

const TOTALS: TotalsStyle = {
  spaceBefore: 5,
  row: { text: BODY_TEXT, padding: 3 },
  emphasizedRow: { text: { size: 11, isBold: true }, padding: 4, box: { borders: { top: BORDER } } },
};

function createTitleLine(context: RenderContext): Layout {
  const { snapshot, images, title, number } = context;
  const heading = createText(`${title} ${number.value}`, { size: 15, lineHeight: 1.3, isBold: true });
  const logo = createImage(images.logo, { width: 130, height: 28, align: 'right' });
  const issuerName = createText(snapshot.issuer.name, { size: 10, isBold: true, align: 'right' });
  return createRow(
    [
      { content: createStack([createStatusBadge(context, 'start'), heading], { gap: 4 }), width: 300 },
      { content: createStack([logo, issuerName], { gap: 3 }) },
    ],
    { gap: 16, align: 'end' },
  );
}

function createParties(context: RenderContext): Layout {
  const { snapshot, labels, issueDate, references, deadline } = context;
  const issuerDetails = joinText([formatIssuerAddress(context), snapshot.issuer.phone, snapshot.issuer.email], '\n');
  const issuer = createCaptionedBlock(
    createCaption(context, labels.issuer, 'right'),
    createText(issuerDetails, { ...BODY_TEXT, align: 'right' }),
  );
  return createRow(
    [
      { content: createColumns([createClientBlock(context), createJobBlock(context)], 12) },
      { content: createDetailsBlock(context, [issueDate, ...references, deadline]), width: 140 },
      { content: issuer, width: 128 },
    ],
    { gap: 12 },
  );
}

/** Small type, narrow margins and striped rows, for long lists. */
export const INTL_COMPACT: DocumentFormat = {
  theme: {
    typeface: 'sans',
    convention: 'international',
    margin: 32,
    sectionGap: { roomy: 13, tight: 10 },
    body: BODY_TEXT,
    caption: { ...UPPERCASE_CAPTION, size: 6.75 },
    table: {
      headerText: {},
      headerBox: { borders: { top: BORDER, bottom: BORDER } },
      rowBox: {},
      cellPadding: { roomy: 3.25, tight: 1.75 },
      stripeTint: COLORS.grey,
    },
    notesBox: {},
    paymentBox: {},
  },
  createSections: (context) => [
    { items: [createTitleLine(context)] },
    { items: [createParties(context)], spaceBefore: 10 },
    createLineItemTable(context),
    ...createTotalsSections(context, TOTALS),
    ...createSignedClosing(context),
  ],
};
