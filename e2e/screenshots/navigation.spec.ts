import { SMALL_PHONE } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { emulatePhone } from '../support/screens';

for (const language of ['de', 'nl', 'it', 'pl', 'vi', 'id'] as const) {
  test(`the tab bar fits a small phone in ${language}`, async ({ app, page, t }) => {
    await app.open({ language, tier: 'pro', path: '/settings' });
    await page.getByText(t('settings.sections.documents')).waitFor();
    await app.captureScreen('tab-bar');
    await emulatePhone(page, SMALL_PHONE);
    const overflow = await page.getByRole('tablist').evaluate((bar) => bar.scrollWidth - bar.clientWidth);
    expect(overflow).toBe(0);
  });
}

test('a link to an unknown route', async ({ app, page, t }) => {
  await app.open({ path: '/unknown' });
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await app.captureScreen('not-found');
  await app.captureLargeText('not-found');
});
