import { readPdfImageSizes } from '@/__tests__/support/pdfText';

import { expect, test } from '../support/fixtures';
import { drawSignature, getSavedImage, openPaidInvoice, saveSignature, shareInvoice } from '../support/signature';

const path = '/settings/signature';

/** Decodes the saved signature, and returns its size and the pixels that it has most of. */
function inspectSignature(app) {
  return getSavedImage(app, 'signature').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const countsByColor = new Map<string, number>();
    for (let offset = 0; offset < data.length; offset += 4) {
      const color = data.slice(offset, offset + 4).join();
      countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1);
    }
    const [background, ink] = [...countsByColor].sort((a, b) => b[1] - a[1]).map(([color]) => color);
    return { width, height, background, ink };
  });
}

test('acceptance check 8: the signature is on the invoice PDF until the subscription expires', async ({
  app,
  page,
  t,
}) => {
  await app.open({ data: 'sampleData', tier: 'pro', path });
  await saveSignature(app);
  await expect(page.getByRole('switch', { name: t('signature.placement.signOnInvoice') })).toBeChecked();
  const { width, height } = await inspectSignature(app);

  await openPaidInvoice(app);
  expect(await readPdfImageSizes(await shareInvoice(app))).toEqual([{ width, height }]);

  await app.setTier('expired');
  await expect(page.frameLocator('iframe').locator('img')).toHaveCount(0);
  expect(await readPdfImageSizes(await shareInvoice(app))).toEqual([]);
});

test('the signature is dark ink on a transparent image in the dark appearance', async ({ app }) => {
  await app.open({ tier: 'pro', appearance: 'dark', path });
  await saveSignature(app);
  expect(await inspectSignature(app)).toMatchObject({ background: '0,0,0,0', ink: '16,58,99,255' });
});

test('leaving with an unsaved signature asks first', async ({ app, page, t }) => {
  await app.open({ tier: 'pro', path });
  await drawSignature(app);
  await page.getByRole('button', { name: t('common.back') }).tap();
  await page.getByRole('button', { name: t('common.keepEditing') }).tap();
  await expect(page.getByRole('button', { name: t('signature.pad.save') })).toBeEnabled();
});
