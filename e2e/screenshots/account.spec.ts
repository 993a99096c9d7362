import { createUniqueEmail } from '../support/accounts';
import { API_URL } from '../support/environment';
import { describeInLanguages, expect, test } from '../support/fixtures';
import { saveSeal } from '../support/signature';
import { sendAsAccount, submitEmail } from '../support/signIn';

describeInLanguages(() => {
  test('sign-in', async ({ app, page, t }) => {
    await app.open({ data: 'signedOut' });
    await expect(page.getByText(t('auth.welcome.worksOffline'))).toBeVisible();
    await app.captureScreen('sign-in');
    await app.captureLargeText('sign-in');
    await submitEmail(app, createUniqueEmail());
    await page.getByLabel(t('auth.code.label')).fill('482');
    await app.captureScreen('sign-in-code');
    await app.captureLargeText('sign-in-code');
    await page.getByRole('button', { name: t('common.back') }).tap();
    await app.captureScreen('sign-in-email');
  });

  test('delete account', async ({ app, page, t }) => {
    await app.open({ path: '/settings/delete-account' });
    await expect(page.getByText(t('sync.delete.erasedHeading'))).toBeVisible();
    await app.captureScreen('delete-account');
    await app.captureLargeText('delete-account');
    await page.getByRole('button', { name: t('sync.delete.title') }).tap();
    await app.captureScreen('delete-account-confirm');
    await app.captureLargeText('delete-account-confirm');
  });

  test('account deleted on another phone', async ({ app, page, t }) => {
    await app.open();
    await sendAsAccount(app, 'DELETE', '/account');
    await expect(page.getByText(t('sync.deleted.title'))).toBeVisible();
    await app.captureScreen('account-deleted');
    await page.getByRole('button', { name: t('sync.deleted.erase') }).tap();
    await app.captureScreen('account-deleted-confirm');
  });
});

test('sign-in failures', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ data: 'signedOut', simulation: { isConnected: false } });
  await expect(page.getByText(t('auth.offline'))).toBeVisible();
  await app.captureScreen('sign-in-offline');
  await submitEmail(app, createUniqueEmail());
  await app.captureScreen('sign-in-email-offline');
  await app.simulate({ isConnected: true });
  await page.getByRole('button', { name: t('auth.sendCode') }).tap();
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByText(t('auth.failure.wrongCode'))).toBeVisible();
  await app.captureScreen('sign-in-wrong-code');
});

test('sign-in with a malformed address, then rate limited', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ data: 'signedOut' });
  await submitEmail(app, 'owner@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('sign-in-malformed-email');
  await page.route('**/auth/code', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'rate_limited' } }),
  );
  await page.getByLabel(t('auth.email.label')).fill(createUniqueEmail());
  await page.getByRole('button', { name: t('auth.sendCode') }).tap();
  await expect(page.getByText(/^Too many requests/)).toBeVisible();
  await app.captureScreen('sign-in-rate-limited');
});

test('sign in again', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', tier: 'pro', path: '/settings/signature' });
  await sendAsAccount(app, 'DELETE', '/auth/session');
  await saveSeal(app);
  await app.navigateTo('/');
  await expect(page.getByText(t('sync.signInRequired'))).toBeVisible();
  await app.captureScreen('sign-in-again-banner');
  await page.getByRole('button', { name: t('auth.again.title') }).tap();
  await app.captureScreen('sign-in-again');
  await app.captureLargeText('sign-in-again', page.getByText(t('auth.again.body')));
});

test('delete account offline', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ path: '/settings/delete-account', simulation: { isConnected: false } });
  await expect(page.getByText(t('sync.delete.offline'))).toBeVisible();
  await app.captureScreen('delete-account-offline');
});

test('delete account, unconfirmed', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ path: '/settings/delete-account' });
  await page.route(`${API_URL}/account`, (route) => route.abort());
  await page.getByRole('button', { name: t('sync.delete.title') }).tap();
  await page.getByRole('button', { name: t('sync.delete.confirm') }).tap();
  await expect(page.getByText(t('sync.delete.unconfirmed'))).toBeVisible();
  await app.captureScreen('delete-account-unconfirmed');
  await app.captureLargeText('delete-account-unconfirmed');
});

test('sign out', { tag: '@en' }, async ({ app, page, t }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('button', { name: t('settings.signOut') }).tap();
  await app.captureScreen('sign-out');
  await app.captureLargeText('sign-out');
});
