import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('dashboard', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/dashboard' });
    await expect(page.getByText(t('dashboard.revenueInvoiced'))).toBeVisible();
    await app.captureScreen('dashboard-month');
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

  test('no invoices', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/dashboard' });
    await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
    await app.captureScreen('dashboard-empty');
  });
});
