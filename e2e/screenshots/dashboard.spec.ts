import type { AppDriver } from '../support/AppDriver';
import { describeInLanguages, expect, test } from '../support/fixtures';
import { chooseAction, getField, tapButton } from '../support/jobs';

async function invoiceHugeJob(app: AppDriver) {
  const { page, t } = app;
  await getField(page, t('editor.title')).fill('Substation');
  await page.getByRole('button', { name: t('editor.items.add') }).tap();
  await expect(getField(page, t('editor.item.description'))).toBeFocused();
  await getField(page, t('editor.item.description')).fill('Switchgear');
  await getField(page, t('editor.item.quantity')).fill('900');
  await getField(page, t('editor.item.unitPrice')).fill('9999999999');
  await tapButton(page, t('common.done'));
  await tapButton(page, t('common.save'));
  await chooseAction(app, t('job.actions.complete'));
  await tapButton(page, t('job.complete.confirm'));
  await expect(page.getByRole('button', { name: t('preview.share.invoice') })).toBeVisible();
}

describeInLanguages(() => {
  test('dashboard', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/dashboard' });
    await expect(page.getByText(t('dashboard.revenueInvoiced'))).toBeVisible();
    await app.captureScreen('dashboard-month');
    await app.captureLargeText('dashboard-month');
    await page.getByRole('radio', { name: t('dashboard.units.year') }).tap();
    await page.getByRole('button', { name: t('dashboard.previous.year') }).tap();
    await app.captureScreen('dashboard-year');
  });

  test('dashboard teaser', async ({ app, page, t }) => {
    await app.open({ path: '/dashboard' });
    await expect(page.getByText(t('dashboard.teaser.title'))).toBeVisible();
    await app.captureScreen('dashboard-teaser');
  });
});

test.describe('states', { tag: '@en' }, () => {
  test('a selected bar, and the values as text', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/dashboard' });
    await page.getByRole('radio', { name: t('dashboard.units.quarter') }).tap();
    await page.getByRole('button', { name: /^February 2027/ }).tap();
    await app.captureScreen('dashboard-selected-bar');
    await page.getByRole('button', { name: t('dashboard.monthByMonth') }).tap();
    await page.getByText('October 2026').scrollIntoViewIfNeeded();
    await app.captureScreen('dashboard-month-list');
  });

  test('a huge amount', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/jobs/new' });
    await invoiceHugeJob(app);
    await app.navigateTo('/dashboard');
    await expect(page.getByText(t('dashboard.revenueInvoiced'))).toBeVisible();
    await app.captureScreen('dashboard-huge-amount');
    await app.captureLargeText('dashboard-huge-amount');
  });

  test('jobs in another currency', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/settings/profile' });
    await tapButton(page, /^Currency/);
    await page.getByRole('searchbox').fill('EUR');
    await page.getByRole('radio', { name: /EUR/ }).first().tap();
    await tapButton(page, t('common.save'));
    await expect(page.getByText(t('profile.saved'))).toBeVisible();
    await app.navigateTo('/dashboard');
    await expect(page.getByText(/^Amounts are in EUR/)).toBeInViewport();
    await app.captureScreen('dashboard-other-currency');
  });

  test('no invoices', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/dashboard' });
    await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
    await app.captureScreen('dashboard-empty');
  });
});
