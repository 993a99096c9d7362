import { LIMITS } from '@/domain/forms/fields';

import { expect, test } from '../support/fixtures';
import { chooseAction, getField, openJob, quoteJob, tapButton } from '../support/jobs';
import { openPaidInvoice, saveSignature } from '../support/signature';

test('a job without items', async ({ app, page, t }) => {
  await app.open({ path: '/jobs/new' });
  await getField(page, t('editor.title')).fill('Site visit');
  await tapButton(page, t('editor.preview'));
  await expect(page.getByText(t('preview.notices.noItems'))).toBeVisible();
  await app.captureScreen('estimate-preview-no-items');
  await tapButton(page, t('common.back'));
  await chooseAction(app, t('job.actions.complete'));
  await app.captureScreen('job-needs-item-sheet');
});

test('long names and a huge amount', async ({ app, page, t }) => {
  await app.open({ path: '/jobs/new' });
  await getField(page, t('editor.title')).fill('Complete rewiring of the north and south production halls, phase two');
  await getField(page, t('editor.client.name')).fill('Wohnungsbaugenossenschaft Niederschönhausen-Wilhelmsruh eG');
  await page.getByRole('button', { name: t('editor.items.add') }).tap();
  await expect(getField(page, t('editor.item.description'))).toBeFocused();
  await getField(page, t('editor.item.description')).fill('Medium-voltage switchgear, delivered and commissioned');
  await getField(page, t('editor.item.quantity')).fill('900');
  await getField(page, t('editor.item.unitPrice')).fill('9999999999');
  await tapButton(page, t('common.done'));
  await tapButton(page, t('common.save'));
  await page.getByRole('button', { name: t('common.moreActions') }).waitFor();
  await app.captureScreen('job-long-text');
  await app.captureScreen('job-long-text-totals', page.getByRole('heading', { name: t('job.items.title') }));
  await tapButton(page, t('common.back'));
  await app.captureScreen('jobs-long-text');
});

test('a job with the most lines allowed', async ({ app, page, t }) => {
  test.slow();
  await app.open({ path: '/jobs/new' });
  await getField(page, t('editor.title')).fill('Office fit-out');
  await tapButton(page, t('editor.items.add'));
  for (let number = 1; number <= LIMITS.lineItemCount; number++) {
    await page.getByRole('heading', { name: t('editor.item.title', { number }), exact: true }).waitFor();
    await getField(page, t('editor.item.description')).fill(`Floor box, desk ${number}`);
    await getField(page, t('editor.item.unitPrice')).fill('64');
    if (number < LIMITS.lineItemCount) await page.getByRole('button', { name: t('editor.item.addAnother') }).tap();
  }
  await app.captureScreen('editor-last-line-sheet');
  await tapButton(page, t('common.done'));
  const limitNotice = page.getByText(t('validation.tooManyLineItems', { count: LIMITS.lineItemCount }));
  await app.captureScreen('editor-line-limit', limitNotice);
});

test('the free plan with all its active jobs', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'Ceiling fans');
  await chooseAction(app, t('job.actions.duplicate'));
  await expect(page.getByText(t('job.duplicated'))).toBeVisible();
  await app.navigateTo('/');
  await expect(page.getByText(t('jobs.activeCount', { count: 5, limit: 5 }))).toBeVisible();
  await app.captureScreen('jobs-at-limit');
});

test('changes to a sent estimate', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'EV charger');
  await tapButton(page, t('common.edit'));
  await getField(page, t('editor.title')).fill('EV charger, two bays');
  await tapButton(page, t('common.save'));
  await expect(page.getByText(t('job.unsentChanges'))).toBeVisible();
  await app.captureScreen('job-changes-not-sent');
  await tapButton(page, /Revision 1/);
  await app.captureScreen('estimate-preview-earlier-revision');
});

test('the fallback format after a lapse', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', tier: 'pro' });
  await openJob(page, 'Ceiling fans');
  await tapButton(page, t('job.actions.previewEstimate'));
  await page.getByRole('radio', { name: t('common.formats.jp_qualified_invoice') }).tap();
  await expect(page.getByRole('button', { name: t('preview.notices.checkTaxNumber') })).toBeVisible();
  await app.captureScreen('preview-malformed-tax-number');
  await app.setTier('expired');
  await expect(page.getByRole('button', { name: t('preview.notices.seePro') })).toBeVisible();
  await app.captureScreen('preview-format-fallback');
});

test('the first invoice of a new business', async ({ app, page, t }) => {
  await app.open({ data: 'noProfile', tier: 'pro' });
  await getField(page, t('profile.fields.name')).fill('Brightline Electric');
  await tapButton(page, t('common.save'));
  await quoteJob(app);
  await page.getByRole('button', { name: t('preview.share.estimate') }).waitFor();
  await page.getByRole('radio', { name: t('common.formats.jp_qualified_invoice') }).tap();
  await app.captureScreen('preview-tax-number-required');
  await tapButton(page, t('common.back'));
  await chooseAction(app, t('job.actions.complete'));
  await tapButton(page, t('job.complete.confirm'));
  await expect(page.getByText(t('preview.notices.noPaymentInstructions'))).toBeVisible();
  await app.captureScreen('invoice-preview-payment-hint');
  await app.captureLargeText('invoice-preview-payment-hint');
  await tapButton(page, t('common.back'));
  await app.captureScreen('job-invoice-not-sent');
});

test('a preview that cannot be shown', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'Ceiling fans');
  await tapButton(page, t('job.actions.previewEstimate'));
  await page.getByTitle(t('preview.documentLabel.estimate')).dispatchEvent('error');
  await expect(page.getByText(t('preview.renderError.title'))).toBeVisible();
  await app.captureScreen('preview-render-error');
});

test('a signature whose file is lost', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', tier: 'pro', path: '/settings/signature', simulation: { isConnected: false } });
  await saveSignature(app);
  // The deletion waits for this page's connection, which the restart closes.
  await page.evaluate(() => void indexedDB.deleteDatabase('siteslip-files'));
  await openPaidInvoice(app);
  await expect(page.getByText(t('preview.notices.missingImage.signature'))).toBeVisible();
  await app.captureScreen('preview-missing-image');
});

test('a preview whose signature is being read', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', tier: 'pro', path: '/settings/signature' });
  await saveSignature(app);
  await app.navigateTo('/');
  await openJob(page, 'Ceiling fans');
  await chooseAction(app, t('job.actions.complete'));
  // A write transaction that never ends keeps every later read of a file waiting.
  await page.evaluate(() => {
    const request = indexedDB.open('siteslip-files');
    request.onsuccess = () => {
      const store = request.result.transaction('records', 'readwrite').objectStore('records');
      const countRecords = () => (store.count().onsuccess = countRecords);
      countRecords();
    };
  });
  await tapButton(page, t('job.complete.confirm'));
  await page.getByRole('button', { name: t('preview.share.invoice') }).waitFor();
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await app.captureScreen('preview-loading');
});
