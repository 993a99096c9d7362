import type { Browser } from '@playwright/test';

import { type PdfPage, readPdfPages } from '@/__tests__/support/pdfText';
import { buildDocument, type DocumentOverrides } from '@/__tests__/support/printableDocuments';
import { printHtmlToPdf } from '@/dev/printing/chromium';
import { getPaperSize } from '@/domain/paper';
import { renderDocument } from '@/templates/renderDocument';

/** Chromium lays a page out at 4/3 px to the point, and iOS at 1.25 px: 794 px against 744 px for A4. */
export const PRINT_SCALES = { Chromium: 1, iOS: 4 / 3 / 1.25 };

interface PrintedDocument {
  pdf: Buffer;
  pages: PdfPage[];
  text: string;
  /** The number of pages that the HTML lays out, which the printer must not exceed. */
  plannedPageCount: number;
}

export async function printDocument(
  browser: Browser,
  overrides: DocumentOverrides,
  scale = 1,
): Promise<PrintedDocument> {
  const document = buildDocument(overrides);
  const html = renderDocument(document);
  const pdf = await printHtmlToPdf(browser, html, getPaperSize(document.snapshot.issuer.country), scale);
  const pages = await readPdfPages(pdf);
  return {
    pdf,
    pages,
    text: pages.map((page) => page.text).join(''),
    plannedPageCount: html.split('class="sheet"').length - 1,
  };
}
