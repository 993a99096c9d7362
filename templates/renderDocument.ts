import type { PrintableDocument } from '@/domain/document';
import { getPaperSize, PAPER_DIMENSIONS } from '@/domain/paper';

import { createContent, type DocumentContent } from './content';
import { FORMATS } from './formats';
import { PAGE_WIDTH } from './layout/block';
import { type Html, renderHtml } from './layout/html';
import { renderPages } from './parts/pages';
import { PRINTED_HEIGHT_RATIO, renderStylesheet } from './stylesheet';
import type { RenderContext, Spacing } from './theme';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
/** Wide enough that no text falls below a WebView's minimum font size of 8 px. */
const PREVIEW_VIEWPORT = 'width=900, maximum-scale=4';
const MAX_ROOMY_LINE_COUNT = 30;
const TIGHTEST_SPACING: Spacing = { density: 'tight', hasBlankRows: false };
/** In order of preference. */
const LOOSER_SPACINGS: Spacing[] = [
  { density: 'roomy', hasBlankRows: true },
  { density: 'tight', hasBlankRows: true },
];

function renderWithSpacing(content: DocumentContent, spacing: Spacing, pageHeight: number): Html[] {
  const { theme, createSections } = FORMATS[content.formatId];
  const width = PAGE_WIDTH - 2 * theme.margin;
  const context: RenderContext = { ...content, ...spacing, theme, width, gap: theme.sectionGap[spacing.density] };
  return renderPages(context, createSections(context), pageHeight);
}

/** Uses the loosest spacing that takes no more pages than the tightest. A long document is always tight. */
function renderFewestPages(content: DocumentContent, pageHeight: number): Html[] {
  const tightestPages = renderWithSpacing(content, TIGHTEST_SPACING, pageHeight);
  if (content.snapshot.lineItems.length > MAX_ROOMY_LINE_COUNT) return tightestPages;
  for (const spacing of LOOSER_SPACINGS) {
    const pages = renderWithSpacing(content, spacing, pageHeight);
    if (pages.length <= tightestPages.length) return pages;
  }
  return tightestPages;
}

/** Returns self-contained HTML that is both the preview and the source of the PDF. Print it with no margins. */
export function renderDocument(document: PrintableDocument): string {
  const content = createContent(document);
  const paper = PAPER_DIMENSIONS[getPaperSize(document.snapshot.issuer.country)];
  const paperHeight = (paper.height / paper.width) * PAGE_WIDTH;
  return renderHtml`<!DOCTYPE html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="${PREVIEW_VIEWPORT}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${content.title} ${content.number.value}</title>
${renderStylesheet(document, FORMATS[document.formatId].theme, paperHeight)}
</head>
<body>${renderFewestPages(content, paperHeight * PRINTED_HEIGHT_RATIO)}</body>
</html>`.markup;
}
