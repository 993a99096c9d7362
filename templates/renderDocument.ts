import type { PrintableDocument } from '@/domain/document';
import { getPaperSize, PAPER_DIMENSIONS } from '@/domain/paper';

import { createContent, type DocumentContent } from './content';
import { FORMATS } from './formats';
import { PAGE_WIDTH } from './layout/block';
import { type Html, renderHtml } from './layout/html';
import { renderPages } from './parts/pages';
import { PRINTED_HEIGHT_RATIO, renderStylesheet } from './stylesheet';
import type { Density, RenderContext } from './theme';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
/** Wide enough that no text falls below a WebView's minimum font size of 8 px. */
const PREVIEW_VIEWPORT = 'width=900, maximum-scale=4';

function createContext(content: DocumentContent, density: Density): RenderContext {
  const { theme } = FORMATS[content.formatId];
  return { ...content, theme, density, width: PAGE_WIDTH - 2 * theme.margin, gap: theme.sectionGap[density] };
}

function renderFewestPages(content: DocumentContent, pageHeight: number): Html[] {
  function renderAtDensity(density: Density): Html[] {
    const context = createContext(content, density);
    return renderPages(context, FORMATS[content.formatId].createSections(context), pageHeight);
  }

  const roomyPages = renderAtDensity('roomy');
  if (roomyPages.length === 1) return roomyPages;
  const tightPages = renderAtDensity('tight');
  return tightPages.length < roomyPages.length ? tightPages : roomyPages;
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
