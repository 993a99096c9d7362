import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { normalizePdfText } from '@/__tests__/support/pdfText';
import { buildDocument, buildLargestOverrides, buildLines } from '@/__tests__/support/printableDocuments';
import { SAMPLE_IMAGES } from '@/__tests__/support/sampleDocuments';
import { DOCUMENT_KINDS } from '@/domain/document';
import { FORMAT_IDS } from '@/domain/formats';
import { LANGUAGES } from '@/domain/languages';
import { getPaperSize, PAPER_DIMENSIONS } from '@/domain/paper';
import { renderDocument } from '@/templates/renderDocument';

import { PRINT_SCALES, printDocument } from './printDocument';

const IOS_PIXELS_PER_POINT = 1.25;
const MIN_SIDE_MARGIN = 30;

const FILLER_TEXTS = [
  'Remove the old fittings and make good the wall. ',
  'W',
  'Wärmedämmverbundsystem-Unterkonstruktion ',
  'a\n',
  '既存の床材を撤去し、下地を補修する。',
  '배관 교체 및 누수 점검 ',
  'ติดตั้งเครื่องปรับอากาศพร้อมขาแขวน',
  'ШИРОКИЙ шкаф 🔧 ',
];

function countOccurrences(text: string, searchText: string) {
  return text.split(normalizePdfText(searchText)).length - 1;
}

for (const formatId of FORMAT_IDS) {
  for (const [country, engine] of [
    ['US', 'Chromium'],
    ['US', 'iOS'],
    ['GB', 'iOS'],
  ] as const) {
    test(`${formatId} breaks 100 lines between whole rows on ${getPaperSize(country)} at the ${engine} width`, async ({
      browser,
    }) => {
      const lineItems = buildLines(100);

      const { pages, text, plannedPageCount } = await printDocument(
        browser,
        { formatId, lineItems, issuer: { country } },
        PRINT_SCALES[engine],
      );

      expect(pages).toHaveLength(plannedPageCount);
      expect(pages.length).toBeLessThanOrEqual(formatId === 'intl_compact' ? 3 : 5);
      for (const [index, page] of pages.entries()) {
        expect(page.text).toContain(normalizePdfText(`INV-0031 · Page ${index + 1} of ${pages.length}`));
        expect(countOccurrences(page.text, 'Description Qty Unit price Amount')).toBe(1);
      }
      const wholeRows = pages.flatMap((page) => page.text.match(/Item\d{3}(?=1(US)?\$?19\.99(US)?\$?19\.99)/g));
      expect(wholeRows).toEqual(lineItems.map((line) => normalizePdfText(line.description)));
      expect(countOccurrences(text, 'Subtotal')).toBe(1);
      for (const amount of ['1,999.00', '144.93', '2,143.93']) expect(pages.at(-1)!.text).toContain(amount);
    });
  }

  test(`${formatId} prints the longest texts, largest amounts and 100 tax rates in full`, async ({ browser }) => {
    const overrides = { ...buildLargestOverrides('Abcdefghi Z ', 100), formatId, images: SAMPLE_IMAGES };
    const { snapshot } = buildDocument(overrides);

    const { pages, text, plannedPageCount } = await printDocument(browser, overrides, PRINT_SCALES.iOS);

    expect(pages).toHaveLength(plannedPageCount);
    expect(countOccurrences(text, snapshot.notes!)).toBe(4);
    expect(countOccurrences(text, snapshot.lineItems[0].description)).toBeGreaterThanOrEqual(100);
    for (const { taxRate } of snapshot.lineItems)
      expect(countOccurrences(text, `${taxRate}%`)).toBeGreaterThanOrEqual(2);
    const runs = pages.flatMap((page) => page.runs);
    expect(runs.some((run) => run.text.includes('9,900,000,000,000.00'))).toBe(true);
    expect(runs.filter((run) => run.left < MIN_SIDE_MARGIN || run.right > pages[0].width - MIN_SIDE_MARGIN)).toEqual(
      [],
    );
  });

  test(`${formatId} fits headings of the widest text on their pages`, async ({ browser }) => {
    const { pages, plannedPageCount } = await printDocument(browser, {
      ...buildLargestOverrides('W', 1),
      formatId,
      images: SAMPLE_IMAGES,
    });

    expect(pages).toHaveLength(plannedPageCount);
  });

  test(`${formatId} never lays out a page taller than the paper`, async ({ page }) => {
    const documents = fc.record({
      text: fc.constantFrom(...FILLER_TEXTS),
      lineCount: fc.integer({ min: 1, max: 30 }),
      textLength: fc.integer({ min: 1, max: 200 }),
      isLargest: fc.boolean(),
      kind: fc.constantFrom(...DOCUMENT_KINDS),
      language: fc.constantFrom(...LANGUAGES),
      country: fc.constantFrom('US', 'JP'),
    });
    await page.emulateMedia({ media: 'print' });

    await fc.assert(
      fc.asyncProperty(documents, async ({ text, lineCount, textLength, isLargest, kind, language, country }) => {
        const description = [...text.repeat(textLength)].slice(0, textLength).join('');
        const content = isLargest
          ? buildLargestOverrides(text, lineCount)
          : { lineItems: buildLines(lineCount, () => ({ description })), notes: description.repeat(10) };
        const issuer = { ...content.issuer, country };
        const paper = PAPER_DIMENSIONS[getPaperSize(country)];
        const height = Math.floor(paper.height * IOS_PIXELS_PER_POINT);
        await page.setViewportSize({ width: Math.round(paper.width * IOS_PIXELS_PER_POINT), height });

        await page.setContent(
          renderDocument(buildDocument({ ...content, issuer, formatId, kind, language, images: SAMPLE_IMAGES })),
        );

        const pageHeights = await page
          .locator('.sheet')
          .evaluateAll((sheets) => sheets.map((sheet) => sheet.scrollHeight));
        expect(Math.max(...pageHeights)).toBeLessThan(height);
      }),
      { seed: FORMAT_IDS.indexOf(formatId), numRuns: 10, endOnFailure: true },
    );
  });
}
