import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/jobs';

/** Draws dark lettering, which leaves a PNG transparent around it. A JPEG gets a background. */
async function createLogo({ page }: AppDriver, width: number, height: number, mimeType: string) {
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      context.fillStyle = mimeType === 'image/jpeg' ? '#f4c95d' : 'transparent';
      context.fillRect(0, 0, width, height);
      Object.assign(context, { fillStyle: '#102a43', font: `bold ${width / 12}px sans-serif`, textAlign: 'center' });
      context.fillText('BRIGHTLINE ELECTRIC', width / 2, height / 2 + width / 36, width);
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType },
  );
  return { name: 'logo', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

function pickLogo(app: AppDriver, file) {
  return app.pickFile(() => app.page.getByRole('button', { name: app.t('profile.logo.add') }).tap(), file);
}

test('a 4000 × 3000 photo, and the logo sheet', async ({ app, page }) => {
  await app.open({ path: '/settings/profile' });
  await pickLogo(app, await createLogo(app, 4000, 3000, 'image/jpeg'));
  await page.getByRole('button', { name: /Change logo/ }).scrollIntoViewIfNeeded();
  await app.captureScreen('logo-photo');
  await tapButton(page, /Change logo/);
  await app.captureScreen('logo-sheet');
  await tapButton(page, /Remove logo/);
  await app.captureScreen('logo-remove');
});

test('a 1200 × 100 transparent image', async ({ app, page, t }) => {
  await app.open({ path: '/settings/profile' });
  await pickLogo(app, await createLogo(app, 1200, 100, 'image/png'));
  await page.getByRole('button', { name: /Change logo/ }).scrollIntoViewIfNeeded();
  await app.captureScreen('logo-wide');
  await app.navigateTo('/settings');
  await page.getByText(t('settings.sections.documents')).waitFor();
  await app.captureScreen('logo-wide-settings');
});

test('a file that is not an image', async ({ app, page, t }) => {
  await app.open({ path: '/settings/profile' });
  await pickLogo(app, { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('plain text') });
  await expect(page.getByText(t('common.unreadableImage'))).toBeVisible();
  await app.captureScreen('logo-unreadable');
});
