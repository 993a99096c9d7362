import { fillPlaceholders } from '@/locales/placeholders';

import { EMPTY_LAYOUT, type Layout } from '../layout/block';
import { type BoxStyle, type Cell, createRow, createSpacer, createStack } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { createText, getLineHeight, splitLines, type TextStyle } from '../layout/text';
import { COLORS, GRID_BORDER, type RenderContext } from '../theme';
import { createCaption, createCaptionedBlock } from './fields';
import { createImage, SEAL_SIZE } from './images';

/** A panel up to this height is never divided between pages. */
const MAX_UNBROKEN_HEIGHT = 130;
const SIGNATURE_WIDTH = 150;
const SIGNATURE_HEIGHT = 44;
const COLUMN_GAP = 22;

interface Panel {
  caption: string;
  text: string | null;
  box: BoxStyle;
}

/** One layout for each line of `lines`, so that a page can break between any two. */
export function createParagraphs(lines: string[], style: TextStyle): Layout[] {
  return lines.map((line) => (line ? createText(line, style) : createSpacer(getLineHeight(style) / 2)));
}

function createUnbrokenPanel(context: RenderContext, { caption, text, box }: Panel): Layout {
  const paragraphs = createStack(createParagraphs(splitLines(text), context.theme.body));
  return createStack([createCaptionedBlock(createCaption(context, caption), paragraphs)], box);
}

function createPanelSection(context: RenderContext, panel: Panel): Section {
  const { theme, width, gap } = context;
  const unbrokenPanel = createUnbrokenPanel(context, panel);
  if (unbrokenPanel(width).height <= MAX_UNBROKEN_HEIGHT) return { items: [unbrokenPanel], spaceBefore: gap };
  const items = createParagraphs(splitLines(panel.text), theme.body);
  return { header: createCaption(context, panel.caption), items, frame: panel.box, spaceBefore: gap };
}

function getPaymentPanel({ snapshot, labels, formatter, paidDate, theme }: RenderContext): Panel {
  const box = theme.paymentBox;
  if (paidDate) {
    return {
      caption: labels.payment,
      text: fillPlaceholders(labels.paidOn, { date: formatter.formatDate(paidDate) }),
      box,
    };
  }
  const text = snapshot.kind === 'invoice' ? snapshot.issuer.paymentInstructions : null;
  return { caption: labels.paymentInstructions, text, box };
}

function createNoteSections(context: RenderContext): Section[] {
  const { snapshot, labels, theme, gap } = context;
  return [
    { items: createParagraphs(splitLines(snapshot.taxNote), theme.body), spaceBefore: gap / 2 },
    createPanelSection(context, { caption: labels.notes, text: snapshot.notes, box: theme.notesBox }),
  ];
}

/** The tax note, the notes and the payment instructions. */
export function createTextSections(context: RenderContext): Section[] {
  return [...createNoteSections(context), createPanelSection(context, getPaymentPanel(context))];
}

function createSigningLine({ theme }: RenderContext, label: string, mark: Layout, height: number): Layout {
  const labelText = createText(label, { ...theme.body, color: COLORS.muted });
  return createStack([
    createStack([mark], { minHeight: height }),
    createStack([labelText], { padding: [4, 0, 0], borders: { top: GRID_BORDER } }),
  ]);
}

/** Returns the height above the signing lines, which the seal sets when there is one. */
function getSigningHeight({ images }: RenderContext): number {
  return (images.seal ? SEAL_SIZE : SIGNATURE_HEIGHT) + 4;
}

function createIssuerSignature(context: RenderContext): Cell[] {
  const { images, snapshot } = context;
  if (!images.signature && !images.seal) return [];
  const signature = createImage(images.signature, { width: SIGNATURE_WIDTH, height: SIGNATURE_HEIGHT, align: 'left' });
  const seal = createImage(images.seal, { width: SEAL_SIZE, height: SEAL_SIZE, align: 'right' });
  const sealCells = images.seal ? [{ content: seal, width: SEAL_SIZE }] : [];
  const marks = createRow([{ content: signature }, ...sealCells], { align: 'end' });
  const width = SIGNATURE_WIDTH + (images.signature && images.seal ? SEAL_SIZE / 2 : 0);
  return [{ content: createSigningLine(context, snapshot.issuer.name, marks, getSigningHeight(context)), width }];
}

/** The text sections, then an estimate's acceptance lines and the issuer's signature and seal. */
export function createSignedClosing(context: RenderContext): Section[] {
  const { snapshot, labels, width, gap } = context;
  const signature = createIssuerSignature(context);

  function createSigningSection(cells: Cell[], align: 'start' | 'end'): Section {
    return {
      items: [createRow([...cells, ...signature], { gap: COLUMN_GAP, align })],
      spaceBefore: gap,
      keepWithPrevious: true,
    };
  }

  if (snapshot.kind === 'estimate') {
    const height = getSigningHeight(context);
    const acceptance = [
      { content: createSigningLine(context, labels.acceptedBy, EMPTY_LAYOUT, height) },
      {
        content: createSigningLine(context, labels.acceptanceDate, EMPTY_LAYOUT, height),
        width: signature.length > 0 ? 84 : SIGNATURE_WIDTH,
      },
    ];
    return [...createNoteSections(context), createSigningSection(acceptance, 'start')];
  }
  const payment = createUnbrokenPanel(context, getPaymentPanel(context));
  const isPaymentBesideSignature = payment(width - SIGNATURE_WIDTH - SEAL_SIZE).height <= MAX_UNBROKEN_HEIGHT;
  return isPaymentBesideSignature
    ? [...createNoteSections(context), createSigningSection([{ content: payment }], 'end')]
    : [...createTextSections(context), createSigningSection([{ content: EMPTY_LAYOUT }], 'end')];
}
