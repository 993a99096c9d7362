import { expect, type Page, test } from '@playwright/test';

import { buildDocument, buildLines } from '@/__tests__/support/printableDocuments';
import { SAMPLE_IMAGES, SAMPLE_JOBS } from '@/__tests__/support/sampleDocuments';
import { FORMAT_IDS } from '@/domain/formats';
import { renderDocument } from '@/templates/renderDocument';

import { printDocument } from './printDocument';

const LOGOS = [
  { width: 4000, height: 3000, mimeType: 'image/jpeg' },
  { width: 1200, height: 100, mimeType: 'image/png' },
  { width: 300, height: 300, mimeType: 'image/png' },
];

function drawImage(page: Page, image: (typeof LOGOS)[number]) {
  return page.evaluate(({ width, height, mimeType }) => {
    return Object.assign(document.createElement('canvas'), { width, height }).toDataURL(mimeType);
  }, image);
}

// At this width, one pixel of a printed page is one point.
test.use({ viewport: { width: 595, height: 842 } });

for (const formatId of FORMAT_IDS) {
  test(`${formatId} fits logos of any shape in a bounded box`, async ({ page }) => {
    await page.emulateMedia({ media: 'print' });
    for (const logo of LOGOS) {
      await page.setContent(renderDocument(buildDocument({ formatId, images: { logo: await drawImage(page, logo) } })));

      const image = page.locator('img');
      const { width, height } = (await image.boundingBox())!;
      await expect(image).toHaveJSProperty('naturalWidth', logo.width);
      await expect(image).toHaveCSS('object-fit', 'contain');
      expect(width).toBeLessThan(175);
      expect(height).toBeLessThan(50);
      expect(Math.min(width, height)).toBeGreaterThan(25);
    }
  });
}

for (const formatId of ['intl_modern', 'jp_qualified_invoice'] as const) {
  test(`${formatId} draws an image behind all white text, in case backgrounds are dropped`, async ({ page }) => {
    await page.setContent(renderDocument(buildDocument({ formatId })));

    const whiteText = 'p[style*="color:#ffffff"]';

    expect(await page.locator(whiteText).count()).toBeGreaterThan(0);
    await expect(page.locator(`${whiteText}:not(div:has(> svg) p)`)).toHaveCount(0);
  });
}

test('the seal covers about half of the last character of the issuer’s name', async ({ page }) => {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(
    renderDocument(buildDocument({ ...SAMPLE_JOBS.ja, formatId: 'jp_simple', images: { seal: SAMPLE_IMAGES.seal } })),
  );

  const overlapInEm = await page.locator('p:has(img)').evaluate((name) => {
    const range = document.createRange();
    range.selectNode(name.firstChild!);
    const overlap = range.getBoundingClientRect().right - name.querySelector('img')!.getBoundingClientRect().left;
    return overlap / parseFloat(getComputedStyle(name).fontSize);
  });

  expect(overlapInEm).toBeCloseTo(0.5, 1);
});

test('the preview shows the PDF’s pages whole, within 16 px margins', async ({ browser, page }) => {
  const overrides = { lineItems: buildLines(60), issuer: { country: 'GB' } };
  const { pages } = await printDocument(browser, overrides);
  await page.setViewportSize({ width: 390, height: 600 });

  await page.setContent(renderDocument(buildDocument(overrides)));

  const sheets = await page.locator('.sheet').all();
  expect(sheets).toHaveLength(pages.length);
  for (const [index, sheet] of sheets.entries()) {
    const { x, width, height } = (await sheet.boundingBox())!;
    expect(x).toBeCloseTo(16);
    expect(width).toBeCloseTo(358);
    expect(height / width).toBeCloseTo(842 / 595, 2);
    expect((await sheet.innerText()).match(/(?<=Item )\d{3}/g)).toEqual(pages[index].text.match(/(?<=Item)\d{3}/g));
  }
});

test.describe('in a phone’s WebView', () => {
  test.use({ viewport: { width: 390, height: 600 }, isMobile: true });

  test('the preview is scaled to the view’s width, within 16 px margins', async ({ page }) => {
    await page.setContent(renderDocument(buildDocument()));

    const { left, right } = await page.locator('.sheet').evaluate((sheet) => {
      const box = sheet.getBoundingClientRect();
      return { left: box.left * visualViewport!.scale, right: box.right * visualViewport!.scale };
    });

    expect(left).toBeCloseTo(16, 0);
    expect(right).toBeCloseTo(374, 0);
  });
});

test('a document loads no image from an address', async ({ page }) => {
  const requestedUrls: string[] = [];
  await page.route('**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await page.setContent(renderDocument(buildDocument({ images: { logo: 'https://logo.example/logo.png' } })));

  expect(requestedUrls).toEqual([]);
});
