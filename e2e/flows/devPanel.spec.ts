import { OSAKA_CARPENTER } from '@/dev/sampleData/osakaCarpenter';

import { expect, test } from '../support/fixtures';

test('the dev panel loads sample data into the app beside it', async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.evaluate(() => window.siteslipControls!.waitForDatabaseSaves());
  await page.reload();

  await page.getByRole('group', { name: 'Load sample data' }).getByRole('button', { name: 'JP' }).click();

  await expect(page.frameLocator('iframe').getByText(OSAKA_CARPENTER.jobs[0].title).first()).toBeVisible({
    timeout: 60_000,
  });
});

test('a phone-sized window has no dev panel', async ({ app, page, t }) => {
  await app.open();
  await expect(page.getByRole('tab', { name: t('common.tabs.jobs') })).toBeVisible();
  await expect(page.getByText('Dev panel')).toBeHidden();
});
