import type { Layout } from '../layout/block';
import { createBleed, createColumns, createRow, createStack } from '../layout/boxes';
import { createFittedText, createText, type TextStyle } from '../layout/text';
import { createSignedClosing } from '../parts/closing';
import { createDetailsBlock, createStatusBadge, formatField } from '../parts/fields';
import { createPlatedImage } from '../parts/images';
import { createLineItemTable } from '../parts/lineItems';
import { createClientBlock, createIssuerBlock, createJobBlock } from '../parts/parties';
import { createTotalsSections, type TotalsStyle } from '../parts/totals';
import { BODY_TEXT, COLORS, type DocumentFormat, LIGHT_BORDER, type RenderContext, UPPERCASE_CAPTION } from '../theme';

const MARGIN = 45;
const BANNER_TEXT: TextStyle = { ...BODY_TEXT, color: COLORS.white };

const TOTALS: TotalsStyle = {
  spaceBefore: 8,
  row: { text: BODY_TEXT, padding: 4.5 },
  emphasizedRow: {
    text: { size: 12, isBold: true, color: COLORS.navy },
    padding: 6.5,
    box: { tint: COLORS.cream, radius: 3 },
  },
};

function createBanner(context: RenderContext): Layout {
  const { images, title, number, headline, deadline, paidDate } = context;
  const logo = createPlatedImage(images.logo, { width: 170, height: 46 });
  const issuer = createIssuerBlock(context, { ...BANNER_TEXT, size: 12.5, isBold: true }, BANNER_TEXT);
  const summaryText: TextStyle = { ...BANNER_TEXT, align: 'right' };
  const summary = [
    createText(`${title} ${number.value}`, { ...summaryText, size: 11.5, isBold: true, color: COLORS.gold }),
    createFittedText(headline.value, { ...summaryText, size: 30, lineHeight: 1.25, isBold: true }),
    createText(headline.isBalance ? headline.label : null, { ...summaryText, isBold: true }),
    createText(paidDate ? null : formatField(context, deadline), summaryText),
    createStatusBadge(context, 'end'),
  ];
  const banner = createRow(
    [{ content: createStack([logo, issuer], { gap: 7 }) }, { content: createStack(summary, { gap: 2 }), width: 215 }],
    { gap: 20, padding: [38, MARGIN, 28], fill: COLORS.navy },
  );
  return createBleed(banner, MARGIN);
}

function createParties(context: RenderContext): Layout {
  const { issueDate, references, deadline, paidDate } = context;
  const details = createDetailsBlock(context, [issueDate, ...references, ...(paidDate ? [deadline] : [])]);
  const parties = createColumns([createClientBlock(context), createJobBlock(context)], 18);
  return createRow([{ content: parties }, { content: details, width: 165 }], { gap: 18 });
}

/** A navy banner that leads with the amount, and cream and gold accents. */
export const INTL_MODERN: DocumentFormat = {
  theme: {
    typeface: 'sans',
    convention: 'international',
    margin: MARGIN,
    firstPageTopMargin: 0,
    sectionGap: { roomy: 26, tight: 16 },
    body: BODY_TEXT,
    caption: UPPERCASE_CAPTION,
    table: {
      headerText: { color: COLORS.navy },
      headerBox: { tint: COLORS.cream, radius: 3 },
      rowBox: { borders: { bottom: { ...LIGHT_BORDER, color: '#e9e2d4' } } },
      cellPadding: { roomy: 7.5, tight: 3.5 },
    },
    notesBox: {},
    paymentBox: { padding: [0, 0, 0, 10], borders: { left: { width: 3, color: COLORS.gold } } },
  },
  createSections: (context) => [
    { items: [createBanner(context)] },
    { items: [createParties(context)], spaceBefore: context.gap },
    createLineItemTable(context),
    ...createTotalsSections(context, TOTALS),
    ...createSignedClosing(context),
  ],
};
