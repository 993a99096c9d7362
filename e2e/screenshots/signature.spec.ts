import { mkdir, writeFile } from 'node:fs/promises';

import { SEAL_SHAPES } from '@/domain/forms/seal';

import { describeInLanguages, expect, test } from '../support/fixtures';
import { drawSignature, openPaidInvoice, saveSeal, saveSignature, shareInvoice } from '../support/signature';

const path = '/settings/signature';
const SEAL_TEXTS = [
  '株式会社青葉工務店',
  '山田',
  '青葉建設株式会社',
  'スーパーホームサービス合同会社',
  'Brightline Electric',
  'JM',
  'Müller & Söhne Elektrotechnik GmbH',
  '푸른건설 주식회사',
  'บริษัท สยามการช่าง จำกัด',
];

describeInLanguages((language) => {
  const region = language === 'ja' ? 'JP' : 'US';

  test('signature and stamp', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', region, path });
    await drawSignature(app);
    await app.captureScreen('signature-drawing');
    await app.captureLargeText('signature-drawing');
    const sealHeading = page.getByRole('heading', { name: t('signature.seal.heading'), exact: true });
    await app.captureScreen('signature-seal-editor', sealHeading);
    await app.captureLargeText('signature-seal-editor', sealHeading);
  });

  test('signature and stamp, locked', async ({ app, page, t }) => {
    await app.open({ region, path });
    await expect(page.getByText(t('signature.locked.title'))).toBeVisible();
    await app.captureScreen('signature-locked');
  });
});

test('signature and stamp, from empty to lapsed', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ tier: 'pro', region: 'JP', language: 'en', path });
  await expect(page.getByText(t('signature.pad.prompt'))).toBeVisible();
  await app.captureScreen('signature-empty');
  await app.captureLargeText('signature-empty');
  await saveSignature(app);
  await saveSeal(app);
  await expect(page.getByText(t('signature.seal.saved'))).toBeHidden();
  await app.captureScreen('signature-saved');
  await app.captureLargeText('signature-saved', page.getByRole('button', { name: t('signature.pad.redraw') }));
  await app.captureLargeText('signature-placement', page.getByText(t('signature.placement.heading')));
  await page.getByRole('button', { name: t('signature.remove.sealLabel') }).tap();
  await app.captureScreen('signature-remove');
  await app.setTier('expired');
  await expect(page.getByText(t('signature.locked.kept'))).toBeVisible();
  await app.captureScreen('signature-lapsed');
});

test('leaving with an unsaved signature', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ tier: 'pro', path });
  await drawSignature(app);
  await page.getByRole('button', { name: t('common.back') }).tap();
  await expect(page.getByText(t('signature.pad.unsaved'))).toBeVisible();
  await app.captureScreen('signature-discard');
});

test('generated seals', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ tier: 'pro', path });
  for (const shape of SEAL_SHAPES) {
    await page.getByRole('radio', { name: t(`signature.seal.${shape}`) }).tap();
    for (const [index, text] of SEAL_TEXTS.entries()) {
      await page.getByLabel(t('signature.seal.text')).fill(text);
      const preview = page.getByRole('img', { name: t('signature.seal.preview') });
      await preview.screenshot({ path: `output/screenshots/seals/${shape}-${index}.png` });
    }
  }
});

for (const region of ['US', 'JP'] as const) {
  test(`a signed and sealed invoice from ${region}`, { tag: '@en' }, async ({ app }) => {
    await app.open({ data: 'sampleData', tier: 'pro', region, language: 'en', path });
    await saveSignature(app);
    await saveSeal(app);
    await openPaidInvoice(app);
    await mkdir('output/screenshots/seals', { recursive: true });
    await writeFile(`output/screenshots/seals/signed-invoice-${region}.pdf`, await shareInvoice(app));
  });
}
