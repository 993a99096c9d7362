/** A run of text and its box, in points from the page's bottom left corner. */
export interface PdfTextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** The page's text, as `normalizePdfText` leaves it. */
  text: string;
  runs: PdfTextRun[];
}

/**
 * Removes white space and folds compatibility characters. A PDF stores glyph positions, so the spaces and code points
 * that are read back vary with the fonts. Apply it to the expected text too.
 */
export function normalizePdfText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

// pdfjs-dist is an ES module, which CommonJS tests can only import dynamically.
function importPdfJs() {
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

async function openPdf(pdf: Uint8Array) {
  const { getDocument, VerbosityLevel } = await importPdfJs();
  return getDocument({ data: new Uint8Array(pdf), verbosity: VerbosityLevel.ERRORS }).promise;
}

export async function readPdfPages(pdf: Uint8Array): Promise<PdfPage[]> {
  const document = await openPdf(pdf);
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const runs = items
      .filter((item) => 'str' in item)
      .filter((item) => item.str.trim() !== '')
      .map(({ str, width, transform: [, , , , left, baseline] }) => ({
        text: str,
        left,
        right: left + width,
        baseline,
      }));
    const { width, height } = page.getViewport({ scale: 1 });
    pages.push({ width, height, runs, text: normalizePdfText(runs.map((run) => run.text).join('')) });
  }
  await document.destroy();
  return pages;
}

/** Returns the text of all pages, as `normalizePdfText` leaves it. */
export async function readPdfText(pdf: Uint8Array): Promise<string> {
  return (await readPdfPages(pdf)).map((page) => page.text).join('');
}

/** Returns the size in pixels of each image that the pages paint. */
export async function readPdfImageSizes(pdf: Uint8Array) {
  const { OPS } = await importPdfJs();
  const document = await openPdf(pdf);
  const sizes: { width: number; height: number }[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const { fnArray, argsArray } = await (await document.getPage(pageNumber)).getOperatorList();
    const imageArguments = argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject);
    sizes.push(...imageArguments.map(([, width, height]) => ({ width, height })));
  }
  await document.destroy();
  return sizes;
}
