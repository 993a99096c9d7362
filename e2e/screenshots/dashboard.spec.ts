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

async function openOutstandingSheet({ page, t }: AppDriver) {
  await page.getByRole('button', { name: t('dashboard.outstanding') }).tap();
  await expect(page.getByRole('dialog', { name: t('dashboard.outstanding') })).toBeVisible();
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
    await app.captureLargeText('dashboard-year');
  });

  test('outstanding invoices', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/dashboard' });
    await page.getByRole('radio', { name: t('dashboard.units.quarter') }).tap();
    await openOutstandingSheet(app);
    await app.captureScreen('dashboard-outstanding');
    await app.captureLargeText('dashboard-outstanding');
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
    const chart = page.getByRole('slider', { name: t('dashboard.chart') });
    const { width, height } = (await chart.boundingBox())!;
    // February is the fifth of six columns.
    await chart.tap({ position: { x: (width * 4.5) / 6, y: height / 2 } });
    await expect(page.getByText('February 2027')).toBeVisible();
    await app.captureScreen('dashboard-selected-bar');
    await app.captureLargeText('dashboard-selected-bar', chart);
    await page.getByRole('button', { name: t('dashboard.monthByMonth') }).tap();
    await app.captureScreen('dashboard-month-list', page.getByRole('button', { name: t('dashboard.monthByMonth') }));
  });

  test('nothing outstanding', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/dashboard' });
    await page.getByRole('button', { name: t('dashboard.next.month') }).tap();
    await openOutstandingSheet(app);
    await expect(page.getByText(t('dashboard.unpaid.none'))).toBeVisible();
    await app.captureScreen('dashboard-outstanding-none');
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
