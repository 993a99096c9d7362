import { createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/jobs';
import { getSavedImage, saveSeal, saveSignature } from '../support/signature';
import { enterMailedCode, sendAsAccount, submitEmail } from '../support/signIn';

const SIGNATURE_SCREEN = { tier: 'pro', path: '/settings/signature' } as const;

async function waitForUpload(app, kind) {
  await expect(() => sendAsAccount(app, 'GET', `/assets/${kind}`)).toPass();
}

async function signIn(app, email) {
  await submitEmail(app, email);
  await enterMailedCode(app, email);
}

async function signOut({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: t('auth.welcome.signIn') })).toBeVisible();
}

/** Returns the address of the account, which has sample jobs and a seal that was saved offline. */
async function signOutWithQueuedSeal(app) {
  const email = createUniqueEmail();
  await app.open({ ...SIGNATURE_SCREEN, data: 'sampleData', email, simulation: { isConnected: false } });
  await saveSeal(app);
  await app.navigateTo('/');
  await signOut(app);
  await app.simulate({ isConnected: true });
  return email;
}

async function expectSameImage(app, secondApp, kind) {
  const source = await getSavedImage(app, kind).getAttribute('src');
  await expect(getSavedImage(secondApp, kind)).toHaveAttribute('src', source!);
}

/** Reads the IndexedDB stores that stand in for the storage of the phone. */
async function expectNoData({ page }) {
  const countRecords = (name) =>
    page.evaluate(
      (databaseName) =>
        new Promise((resolve) => {
          const opening = indexedDB.open(databaseName);
          opening.onsuccess = () => {
            const counting = opening.result.transaction('records').objectStore('records').count();
            counting.onsuccess = () => resolve(counting.result);
          };
        }),
      `siteslip-${name}`,
    );
  await expect.poll(() => Promise.all(['databases', 'files', 'token'].map(countRecords))).toEqual([0, 0, 0]);
}

test('a new phone gets the images of the account', async ({ app, secondApp }) => {
  const email = createUniqueEmail();
  await app.open({ ...SIGNATURE_SCREEN, email });
  await saveSignature(app);
  await saveSeal(app);
  await waitForUpload(app, 'seal');

  await secondApp.open({ ...SIGNATURE_SCREEN, email });
  await expectSameImage(app, secondApp, 'signature');
  await expectSameImage(app, secondApp, 'seal');
});

test('a seal that is saved and removed on one phone follows live on another', async ({ app, secondApp, page, t }) => {
  const email = createUniqueEmail();
  await app.open({ ...SIGNATURE_SCREEN, email });
  await secondApp.open({ ...SIGNATURE_SCREEN, email });
  await expect(secondApp.page.getByLabel(t('signature.seal.text'))).toBeVisible();

  await saveSeal(app);
  await expectSameImage(app, secondApp, 'seal');

  await page.getByRole('button', { name: t('signature.remove.sealLabel') }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('signature.remove.confirm') })
    .tap();
  await expect(getSavedImage(secondApp, 'seal')).not.toBeAttached();
});

test('an upload waits for a new sign-in after the session is revoked', async ({ app, page, t }) => {
  const email = createUniqueEmail();
  await app.open({ ...SIGNATURE_SCREEN, email });
  await sendAsAccount(app, 'DELETE', '/auth/session');
  await saveSeal(app);
  await tapButton(page, t('common.back'));

  await page.getByRole('button', { name: t('auth.again.title') }).tap();
  await page.getByRole('button', { name: t('auth.sendCode') }).tap();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await enterMailedCode(app, email);
  expect((await upload).status()).toBe(200);
  await expect(page.getByText(t('jobs.empty.title'))).toBeVisible();
  await expect(page.getByText(t('sync.signInRequired'))).toBeHidden();
});

test('signing out revokes the session', async ({ app }) => {
  await app.open();
  await signOut(app);
  await expect(() =>
    expect(sendAsAccount(app, 'GET', '/entitlements/current')).rejects.toThrow('unauthorized'),
  ).toPass();
});

test("a second account on the phone gets none of the first one's jobs or uploads", async ({ app, page }) => {
  await signOutWithQueuedSeal(app);
  const sealRequest = page.waitForResponse('**/assets/seal');
  await signIn(app, createUniqueEmail());
  expect((await sealRequest).status()).toBe(404);
  await expect(page.getByLabel('Business name')).toHaveValue('');
  await expect(sendAsAccount(app, 'GET', '/assets/seal')).rejects.toThrow('asset_not_found');
});

test('signing back in finds the jobs and sends the waiting upload', async ({ app, page }) => {
  const email = await signOutWithQueuedSeal(app);
  await signIn(app, email);
  await expect(page.getByRole('button', { name: /Kitchen rewire.*In progress/ })).toBeVisible();
  await waitForUpload(app, 'seal');
});

test('deleting the account erases this phone, and another one after it offers a backup', async ({
  app,
  secondApp,
  page,
  t,
}) => {
  const email = createUniqueEmail();
  await secondApp.open({ ...SIGNATURE_SCREEN, data: 'sampleData', email });
  await saveSeal(secondApp);
  await app.open({ data: 'sampleData', email, path: '/settings/delete-account' });

  await page.getByRole('button', { name: t('sync.delete.title') }).tap();
  await page.getByRole('button', { name: t('sync.delete.confirm') }).tap();
  await expect(page.getByRole('button', { name: t('auth.welcome.signIn') })).toBeVisible();
  await expectNoData(app);

  await secondApp.page.getByRole('button', { name: t('sync.backup.title') }).tap();
  await expect(secondApp.page).toHaveURL('/settings/backup');
  await secondApp.page.getByRole('button', { name: t('common.back'), exact: true }).tap();
  await secondApp.page.getByRole('button', { name: t('sync.deleted.erase') }).tap();
  await secondApp.page.getByRole('button', { name: t('sync.deleted.confirm') }).tap();
  await expect(secondApp.page.getByRole('button', { name: t('auth.welcome.signIn') })).toBeVisible();
  await expectNoData(secondApp);
});
