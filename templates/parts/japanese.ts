import type { Field } from '../content';
import { EMPTY_LAYOUT, type Layout } from '../layout/block';
import { type Border, type BoxStyle, createOutline, createRow, createStack } from '../layout/boxes';
import { createFittedText, createText, joinText, type TextStyle } from '../layout/text';
import type { RenderContext, TableStyle } from '../theme';
import { createStatusBadge, formatField } from './fields';
import { createImage, renderSealOverlay, SEAL_SIZE } from './images';
import { formatAddress, formatAddressee, formatClientDetails, formatIssuerAddress, formatTaxNumber } from './parties';

const ISSUER_WIDTH = 208;

interface Grid {
  table: Pick<TableStyle, 'rowBox' | 'cellPadding' | 'columnBorder'>;
  panelBox: BoxStyle;
}

/** The styles of a form whose cells and panels are all ruled with `border`. */
export function createGrid(border: Border): Grid {
  return {
    table: {
      rowBox: { borders: { left: border, right: border, bottom: border } },
      cellPadding: { roomy: 4.5, tight: 2.75 },
      columnBorder: border,
    },
    panelBox: { padding: [7, 10, 9], borders: createOutline(border) },
  };
}

/** A title of a few Chinese, Japanese or Korean characters is spaced widely, as on printed forms. */
export function createSpacedTitle({ language }: RenderContext, title: string, style: TextStyle): Layout {
  const letterSpacing = /^(ja|ko|zh)/.test(language) ? 0.5 : 0;
  const text = createFittedText(title, { ...style, letterSpacing });
  // Spacing follows each character, so a centred title needs the same space before its first.
  return createStack([text], { padding: [0, 0, 0, style.align === 'center' ? letterSpacing * style.size : 0] });
}

export function createNumberAndDate(context: RenderContext): Layout {
  const lines = [context.number, context.issueDate].map((field) => formatField(context, field));
  const text = createText(lines.join('\n'), { ...context.theme.body, align: 'right' });
  return createStack([text, createStatusBadge(context, 'end')], { gap: 4 });
}

export function createLogo({ images }: RenderContext): Layout {
  return createImage(images.logo, { width: 150, height: 36, align: 'left' });
}

/** The logo at the left of the number and date. */
export function createTopLine(context: RenderContext): Layout {
  return createRow([{ content: createLogo(context) }, { content: createNumberAndDate(context) }], { gap: 16 });
}

/** The client's name with its honorific, underlined by `border`, above the client's details. */
export function createAddressee(context: RenderContext, border: Border): Layout {
  const name = createText(formatAddressee(context), { size: 13, isBold: true });
  return createStack(
    [
      createStack([name], { padding: [0, 0, 2], borders: { bottom: border } }),
      createText(formatClientDetails(context), { size: context.theme.body.size - 0.5 }),
    ],
    { gap: 4 },
  );
}

/** The issuer's details, with the seal over the end of its name and the signature below. */
function createIssuer(context: RenderContext): Layout {
  const { snapshot, images, labels, theme } = context;
  const { name, phone, email, taxNumber } = snapshot.issuer;
  const sealedName = createText(name, { size: 11.5, isBold: true }, images.seal ? renderSealOverlay(images.seal) : '');
  const details = [
    formatIssuerAddress(context),
    phone && `${labels.phone} ${phone}`,
    email,
    formatTaxNumber(context, taxNumber),
  ];
  return createStack(
    [
      createStack([sealedName], { padding: images.seal ? [14, SEAL_SIZE - 4, 0, 0] : [2, 0, 0] }),
      createText(joinText(details, '\n'), { size: theme.body.size - 0.5 }),
      createImage(images.signature, { width: 130, height: 36, align: 'left' }),
    ],
    { gap: 4 },
  );
}

/** The client's side of the heading at the left, and the issuer at the right. */
export function createPartiesRow(context: RenderContext, clientSide: Layout[]): Layout {
  const cells = [
    { content: createStack(clientSide, { gap: 9 }) },
    { content: createIssuer(context), width: ISSUER_WIDTH },
  ];
  return createRow(cells, { gap: 32 });
}

/** A voided or paid invoice asks for nothing, so it has no greeting. */
export function createGreeting({ snapshot, labels, theme, isVoid, paidDate }: RenderContext): Layout {
  if (isVoid || paidDate) return EMPTY_LAYOUT;
  return createText(snapshot.kind === 'estimate' ? labels.estimateGreeting : labels.invoiceGreeting, theme.body);
}

export function getSubjectFields({ snapshot, labels }: RenderContext): Field[] {
  return [
    { label: labels.job, value: snapshot.title },
    { label: labels.site, value: formatAddress(snapshot.siteAddress) },
  ];
}

export function getTermFields({ references, deadline }: RenderContext): Field[] {
  return [...references, deadline].filter((field) => field.value !== '');
}
