import { createCredentials, createUniqueEmail } from '../support/accounts';
import { describeInLanguages, expect, test } from '../support/fixtures';
import { tapButton } from '../support/jobs';

describeInLanguages(() => {
  test('first run', async ({ app, page, t }) => {
    await app.open({ data: 'noProfile' });
    await page.getByLabel(t('profile.fields.name')).waitFor();
    await app.captureScreen('setup');
    await app.captureLargeText('setup');
  });

  test('settings', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/settings' });
    await page.getByText(t('settings.signature')).waitFor();
    await app.captureScreen('settings');
    await app.captureLargeText('settings');
    const accountHeading = page.getByRole('heading', { name: t('settings.sections.account'), exact: true });
    await app.captureScreen('settings-account', accountHeading);
    await app.captureLargeText('settings-account', accountHeading);
  });
});

test('first run states', async ({ app, page }) => {
  await app.open({ data: 'noProfile', region: 'FR', language: 'en' });
  await page.getByRole('button', { name: 'Save' }).tap();
  await app.captureScreen('setup-error');
  await page.getByRole('button', { name: /^Country/ }).tap();
  await app.captureScreen('setup-country');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /^Currency/ }).tap();
  await app.captureScreen('setup-currency');
  await page.getByRole('searchbox').fill('zzz');
  await app.captureScreen('setup-currency-no-match');
});

test('first run of an existing account', async ({ app, page }) => {
  const email = createUniqueEmail();
  await createCredentials(email);
  await app.open({ data: 'noProfile', email });
  await page.getByText('Welcome back').waitFor();
  await app.captureScreen('setup-returning');
  await app.captureLargeText('setup-returning');
});

test('settings sheets', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('button', { name: /Default format/ }).waitFor();
  await app.captureScreen('settings-free');
  for (const [rowName, screenName] of [
    ['Default format', 'settings-format'],
    ['Language', 'settings-language'],
    ['Appearance', 'settings-appearance'],
  ]) {
    await page.getByRole('button', { name: rowName }).tap();
    await app.captureScreen(screenName);
    await page.keyboard.press('Escape');
  }
  await page.getByRole('button', { name: 'Numbering' }).tap();
  await app.captureScreen('settings-numbering');
  await app.captureLargeText('settings-numbering');
  await page.getByLabel('Next estimate number').fill('0');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('settings-numbering-error');
});

test('business profile', async ({ app, page }) => {
  await app.open({ path: '/settings/profile' });
  await page.getByLabel('Business name').waitFor();
  await app.captureScreen('profile');
  await app.captureLargeText('profile');
  await page.getByLabel('How to pay').fill('Bank transfer to Example Bank\nRouting 000000000\nAccount 0000000');
  await app.captureScreen('profile-tax', page.getByRole('button', { name: 'Tax details' }));
  await app.captureScreen('profile-payment', page.getByRole('button', { name: 'Payment and terms' }));
  await page.getByRole('button', { name: 'Back' }).tap();
  await app.captureScreen('profile-discard');
});

test('language override question', async ({ app, page, t }) => {
  await app.open({ path: '/settings/profile' });
  await tapButton(page, /^Document language/);
  await page.getByRole('radio', { name: /Français/ }).tap();
  await tapButton(page, t('common.save'));
  await expect(page.getByText(t('profile.saved'))).toBeVisible();
  await app.navigateTo('/settings');
  await tapButton(page, /Language/);
  await page
    .getByRole('radio', { name: /English/ })
    .last()
    .tap();
  await expect(page.getByText(t('settings.language.overrideTitle'))).toBeVisible();
  await app.captureScreen('settings-language-override');
});
