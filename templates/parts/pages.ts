import { fillPlaceholders } from '@/locales/placeholders';

import { EMPTY_LAYOUT, type Layout } from '../layout/block';
import { createRow, createSpacer, createStack } from '../layout/boxes';
import { type Html, renderHtml } from '../layout/html';
import { paginateSections, type Section } from '../layout/pagination';
import { createText, joinText, splitLines, type TextStyle } from '../layout/text';
import { COLORS, LIGHT_BORDER, type RenderContext } from '../theme';
import { createParagraphs } from './closing';
import { formatTaxNumber } from './parties';

/** Height that is left free on every page, in case a phone's fonts wrap to more lines than estimated. */
const SPARE_HEIGHT = 20;
const PAGE_NUMBER_WIDTH = 150;
const WIDEST_PAGE_NUMBER = 888;
/** A taller legal footer is printed once, at the end, and not on every page. */
const MAX_REPEATED_FOOTER_HEIGHT = 44;
const SMALL_PRINT: TextStyle = { size: 7.25, color: COLORS.muted };

function createRunningHeader({ title, number, snapshot, theme }: RenderContext): Layout {
  return createRow(
    [
      { content: createText(`${title} ${number.value}`, { ...theme.body, isBold: true }) },
      { content: createText(snapshot.issuer.name, { ...theme.body, color: COLORS.muted, align: 'right' }) },
    ],
    { gap: 16, padding: [theme.margin, 0, 12] },
  );
}

function createFooter(context: RenderContext, legalFooter: Layout, page: number, pageCount: number): Layout {
  const { snapshot, labels, number, theme } = context;
  // Japanese formats print the tax number under the issuer's name.
  const taxNumber = theme.convention === 'japanese' ? null : formatTaxNumber(context, snapshot.issuer.taxNumber);
  const issuer = createText(joinText([snapshot.issuer.name, taxNumber], ' · '), SMALL_PRINT);
  const pageNumber = `${number.value} · ${fillPlaceholders(labels.page, { page, pageCount })}`;
  const identification = createRow(
    [
      { content: issuer },
      { content: createText(pageNumber, { ...SMALL_PRINT, align: 'right' }), width: PAGE_NUMBER_WIDTH },
    ],
    { gap: 12 },
  );
  return createStack([identification, legalFooter], { padding: [7, 0, 4], borders: { top: LIGHT_BORDER } });
}

/** Paginates `sections` into pages of `pageHeight`, each with the document's number and its own. */
export function renderPages(context: RenderContext, sections: Section[], pageHeight: number): Html[] {
  const { snapshot, labels, theme, width, gap } = context;
  const legalText = snapshot.issuer.legalFooter;
  const legalFooter = createText(legalText, SMALL_PRINT);
  const isFooterRepeated = legalFooter(width).height <= MAX_REPEATED_FOOTER_HEIGHT;
  const repeatedFooter = isFooterRepeated ? legalFooter : EMPTY_LAYOUT;
  const finalFooter = isFooterRepeated ? [] : createParagraphs(splitLines(legalText), SMALL_PRINT);

  const firstPageHeader = createSpacer(theme.firstPageTopMargin ?? theme.margin)(width);
  const runningHeader = createRunningHeader(context)(width);
  const footerHeight = createFooter(context, repeatedFooter, WIDEST_PAGE_NUMBER, WIDEST_PAGE_NUMBER)(width).height;
  const usableHeight = pageHeight - footerHeight - SPARE_HEIGHT;
  const bodies = paginateSections([...sections, { items: finalFooter, spaceBefore: gap }], {
    width,
    firstPageHeight: usableHeight - firstPageHeader.height,
    laterPageHeight: usableHeight - runningHeader.height,
  });

  const watermark = context.isVoid ? renderHtml`<p class="watermark" aria-hidden="true">${labels.void}</p>` : '';
  return bodies.map((body, index) => {
    const header = index === 0 ? firstPageHeader : runningHeader;
    const footer = createFooter(context, repeatedFooter, index + 1, bodies.length)(width).html;
    return renderHtml`<section class="sheet"><div class="page"><div>${header.html}${body.html}</div>${footer}${watermark}</div></section>`;
  });
}
