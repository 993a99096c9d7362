import { describeInLanguages, expect, test } from '../support/fixtures';

const SAMPLE_CLIENT = /Linden Court/;

describeInLanguages(() => {
  test('client list, detail and form', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/clients' });
    await expect(page.getByRole('button', { name: SAMPLE_CLIENT })).toBeVisible();
    await app.captureScreen('clients');
    await app.captureLargeText('clients');
    await page.getByRole('button', { name: SAMPLE_CLIENT }).tap();
    await app.captureScreen('client-detail');
    await app.captureLargeText('client-detail');
    await app.captureLargeText('client-detail-email', page.getByRole('button', { name: t('clients.sendEmail') }));
    await page.getByRole('button', { name: t('common.edit'), exact: true }).tap();
    await app.captureScreen('client-edit');
  });

  test('clients teaser', async ({ app, page, t }) => {
    await app.open({ path: '/clients' });
    await expect(page.getByText(t('clients.teaser.title'))).toBeVisible();
    await app.captureScreen('clients-teaser');
    await app.captureLargeText('clients-teaser');
  });
});

test.describe('states', { tag: '@en' }, () => {
  test('no clients, contacts denied, and a long name', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/clients', simulation: { contactOutcome: 'denied' } });
    await expect(page.getByText(t('clients.empty.title'))).toBeVisible();
    await app.captureScreen('clients-empty');

    await page.getByRole('button', { name: t('clients.fromContacts') }).tap();
    await page.getByRole('button', { name: t('clients.save') }).tap();
    await expect(page.getByText(t('validation.required'))).toBeVisible();
    await app.captureScreen('client-new-contacts-denied');

    const name = 'Wohnungseigentümergemeinschaft Am Alten Stadtpark 12 bis 18';
    await page.getByLabel(t('clients.fields.name'), { exact: true }).fill(name);
    await page.getByRole('button', { name: t('common.close') }).tap();
    await app.captureScreen('client-discard');
    await page.getByRole('button', { name: t('common.keepEditing') }).tap();
    await app.captureLargeText('client-new', page.getByRole('button', { name: t('clients.import.action') }));
    await page.getByRole('button', { name: t('clients.save') }).tap();
    await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(page.getByText(t('clients.saved'))).toBeHidden();
    await page.getByRole('button', { name }).tap();
    await app.captureScreen('client-detail-no-jobs');
  });

  test('after Pro has ended', async ({ app, page, t }) => {
    await app.open({ tier: 'expired', path: '/clients' });
    await expect(page.getByText(t('clients.teaser.expiredBody'))).toBeVisible();
    await app.captureScreen('clients-expired');
  });

  test('no results, and deleting a client', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/clients' });
    await page.getByRole('searchbox').fill('zzz');
    await app.captureScreen('clients-no-results');
    await page.getByRole('button', { name: t('clients.noResults.action') }).tap();
    await page.getByRole('button', { name: SAMPLE_CLIENT }).tap();
    await page.getByRole('button', { name: t('common.moreActions') }).tap();
    await app.captureScreen('client-actions');
    await page.getByRole('button', { name: t('clients.delete.action') }).tap();
    await app.captureScreen('client-delete');
  });
});
