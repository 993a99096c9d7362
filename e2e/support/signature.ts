import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const POINT_COUNT = 60;
const REST_BEFORE_LIFT_MS = 200;

/** Draws a looped scrawl on the pad with one finger. */
export async function drawSignature({ page, t }: AppDriver) {
  const pad = page.getByRole('img', { name: t('signature.pad.label') });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= POINT_COUNT; index++) {
    const progress = index / POINT_COUNT;
    const angle = progress * 10 * Math.PI;
    const touchPoint = {
      x: x + width * (0.15 + 0.65 * progress + 0.05 * Math.sin(angle)),
      y: y + height * (0.55 + 0.3 * (1 - progress) ** 2 * Math.cos(angle) + 0.05 * Math.cos(angle)),
    };
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [touchPoint],
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium ignores the tap that stops one.
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function getSavedImage({ page, t }: AppDriver, kind: 'signature' | 'seal') {
  return page.getByAltText(t(`signature.savedImage.${kind}`), { exact: true });
}

export async function saveSignature(app: AppDriver) {
  await drawSignature(app);
  await app.page.getByRole('button', { name: app.t('signature.pad.save') }).tap();
  await expect(getSavedImage(app, 'signature')).toBeAttached();
}

export async function saveSeal(app: AppDriver) {
  await app.page.getByRole('button', { name: app.t('signature.seal.save') }).tap();
  await expect(getSavedImage(app, 'seal')).toBeAttached();
}

/** Opens the preview of the newest paid invoice of the sample data. */
export async function openPaidInvoice(app: AppDriver) {
  const { page, t } = app;
  await app.navigateTo('/?status=paid');
  await page
    .getByRole('button', { name: /[$¥￥]\d/ })
    .first()
    .tap();
  await page
    .getByRole('button', { name: t('job.documents.invoice', { number: 'INV-' }) })
    .last()
    .tap();
}

export async function shareInvoice(app: AppDriver) {
  await app.page.getByRole('button', { name: app.t('preview.share.invoice') }).tap();
  return (await app.readSharedFile()).bytes;
}
