import { fillPlaceholders } from '@/locales/placeholders';

import type { Field } from '../content';
import { EMPTY_LAYOUT, formatStyle, hasContent, type Layout } from '../layout/block';
import { type BoxStyle, createOutline, createRow, createStack } from '../layout/boxes';
import { renderHtml } from '../layout/html';
import { createText, type TextStyle } from '../layout/text';
import { estimateTextWidth } from '../layout/textMetrics';
import { COLORS, type RenderContext } from '../theme';

/** The share of a field list's width beyond which its labels wrap. */
const MAX_LABEL_RATIO = 0.55;

interface FieldListStyle {
  label: TextStyle;
  value: TextStyle;
  rowBox?: BoxStyle;
}

export function formatField({ labels }: RenderContext, { label, value }: Field): string {
  return value && fillPlaceholders(labels.field, { label, value });
}

/** Lists the `fields` that have a value, in a column of labels and a column of values. */
export function createFieldList(fields: Field[], style: FieldListStyle): Layout {
  const printedFields = fields.filter((field) => field.value !== '');
  const widestLabel = Math.max(0, ...printedFields.map((field) => estimateTextWidth(field.label, style.label)));
  return (width) => {
    const rows = printedFields.map(({ label, value, isEmphasized }) =>
      createRow(
        [
          { content: createText(label, style.label), width: Math.min(widestLabel + 1, width * MAX_LABEL_RATIO) },
          { content: createText(value, { ...style.value, isBold: isEmphasized }) },
        ],
        { gap: 8, ...style.rowBox },
      ),
    );
    return createStack(rows)(width);
  };
}

/** Scripts without capitals get a larger, unspaced caption in place of small capitals. */
export function createCaption({ theme, language }: RenderContext, caption: string, align?: TextStyle['align']): Layout {
  const isLatinScript = !/^(ja|ko|zh|th)/.test(language);
  const style = isLatinScript ? theme.caption : { ...theme.caption, size: theme.body.size - 0.5, letterSpacing: 0 };
  return createStack([createText(caption, { ...style, align })], { padding: [0, 0, 2] });
}

/** Prints `caption` above `content`, or nothing if `content` is empty. */
export function createCaptionedBlock(caption: Layout, content: Layout): Layout {
  return (width) => (hasContent(content(width)) ? createStack([caption, content]) : EMPTY_LAYOUT)(width);
}

/** An outlined "Void" or "Paid" label, or nothing for a document in neither state. */
export function createStatusBadge({ isVoid, paidDate, labels }: RenderContext, side: 'start' | 'end'): Layout {
  if (!isVoid && !paidDate) return EMPTY_LAYOUT;
  const color = isVoid ? COLORS.red : COLORS.green;
  const label = createText(isVoid ? labels.void : labels.paid, { size: 10, isBold: true, isUppercase: true, color });
  const badge = createStack([label], {
    padding: [1.5, 9],
    borders: createOutline({ width: 1.6, color }),
    radius: 4,
    tint: COLORS.white,
  });
  return (width) => {
    const { html, height } = badge(width);
    return {
      html: renderHtml`<div style="${formatStyle({ display: 'flex', 'justify-content': side })}">${html}</div>`,
      height,
    };
  };
}

/** The document's dates and references under a "Details" caption. */
export function createDetailsBlock(context: RenderContext, fields: Field[]): Layout {
  const { body } = context.theme;
  const list = createFieldList(fields, { label: { ...body, color: COLORS.muted }, value: { ...body, align: 'right' } });
  return createStack([createCaption(context, context.labels.details), list]);
}
