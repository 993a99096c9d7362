import { describeInLanguages, expect, test } from '../support/fixtures';

const VERIFY_URL = '**/entitlements/verify';
const PAYWALL_PATH = '/paywall?reason=format';

function findSubscribeButton(page) {
  return page.getByRole('button', { name: /59[.,]99/ });
}

describeInLanguages(() => {
  test('paywall', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', path: '/paywall?reason=jobLimit' });
    await expect(findSubscribeButton(page)).toBeVisible();
    await app.captureScreen('paywall');
    await app.captureLargeText('paywall');
    await app.captureLargeText('paywall-plans', page.getByRole('radiogroup', { name: t('pro.plan') }));
    await app.captureLargeText('paywall-benefits', page.getByText(t('pro.benefits.jobLimit'), { exact: true }));
  });

  test('subscription', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/settings/subscription' });
    await expect(page.getByText(t('pro.subscription.active.body'))).toBeVisible();
    await app.captureScreen('subscription');
    await app.captureLargeText('subscription');
  });
});

test.describe('states', { tag: '@en' }, () => {
  for (const purchaseOutcome of ['pending', 'cancelled', 'failed'] as const) {
    test(`paywall, purchase ${purchaseOutcome}`, async ({ app, page, t }) => {
      await app.open({ path: PAYWALL_PATH, simulation: { purchaseOutcome } });
      await findSubscribeButton(page).tap();
      await expect(page.getByText(t(`pro.outcomes.${purchaseOutcome}`))).toBeVisible();
      await app.captureScreen(`paywall-${purchaseOutcome}`);
    });
  }

  for (const [name, status, code, messageKey] of [
    ['another-account', 409, 'purchase_owned_by_another_account', 'pro.outcomes.ownedByAnotherAccount'],
    ['sign-in-again', 401, 'unauthorized', 'pro.unconfirmedPurchase.signInRequired'],
  ] as const) {
    test(`paywall, ${name}`, async ({ app, page, t }) => {
      await app.open({ path: '/paywall?reason=signature' });
      await page.route(VERIFY_URL, (route) => route.fulfill({ status, json: { code, message: code } }));
      await findSubscribeButton(page).tap();
      await expect(page.getByText(t(messageKey)).filter({ visible: true })).toBeVisible();
      await app.captureScreen(`paywall-${name}`);
      await app.captureLargeText(`paywall-${name}`);
    });
  }

  for (const [name, simulation, messageKey] of [
    ['offline', { isConnected: false }, 'pro.planProblems.offline.title'],
    ['loading-prices', { purchaseOutcome: 'hung' }, 'pro.loadingPrices'],
    ['store-unavailable', { purchaseOutcome: 'unavailable' }, 'pro.planProblems.storeUnavailable.title'],
  ] as const) {
    test(`paywall, ${name}`, async ({ app, page, t }) => {
      await app.open({ path: '/paywall?reason=dashboard', simulation });
      await expect(page.getByText(t(messageKey))).toBeVisible();
      await app.captureScreen(`paywall-${name}`);
    });
  }

  test('paywall, verifying', async ({ app, page }) => {
    await app.open({ path: PAYWALL_PATH });
    await page.route(VERIFY_URL, () => {});
    await findSubscribeButton(page).tap();
    await expect(findSubscribeButton(page)).toBeDisabled();
    await app.captureScreen('paywall-verifying');
  });

  test('paywall, nothing to restore', async ({ app, page, t }) => {
    await app.open({ path: '/paywall?reason=settings' });
    await page.getByRole('button', { name: t('pro.restore') }).tap();
    await expect(page.getByText(t('pro.outcomes.nothingToRestore'))).toBeVisible();
    await app.captureScreen('paywall-nothing-to-restore');
  });

  test('paywall, already Pro', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: PAYWALL_PATH });
    await expect(page.getByText(t('pro.alreadyPro.title'))).toBeVisible();
    await app.captureScreen('paywall-already-pro');
  });

  for (const tier of ['free', 'expired'] as const) {
    test(`subscription, ${tier}`, async ({ app, page, t }) => {
      await app.open({ tier, path: '/settings/subscription' });
      await expect(page.getByText(t(`pro.subscription.${tier}.badge`), { exact: true })).toBeVisible();
      await app.captureScreen(`subscription-${tier}`);
    });
  }

  test('subscription, renewal unconfirmed', async ({ app, page, t }) => {
    await app.open({ tier: 'pro', path: '/settings/subscription' });
    await app.simulate({ now: '2040-01-01T00:00:00.000Z', isConnected: false });
    await expect(page.getByText(t('pro.unconfirmedRenewal.offline')).filter({ visible: true })).toBeVisible();
    await app.captureScreen('subscription-unconfirmed');
  });
});
