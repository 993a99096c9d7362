import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const FIRST_SCHEMA = readFileSync('__tests__/fixtures/database-v1.sql', 'utf8');
/** Makes the app migrate again, which fails on a full disk, and otherwise on the tables that exist. */
const FORGET_MIGRATIONS = 'delete from __drizzle_migrations';

/** Restarts the app on a database of the first schema, to which `faultStatement` was applied. */
async function restartWithDatabase(app: AppDriver, faultStatement: string) {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.exec(FIRST_SCHEMA + faultStatement);
  // Metro's status page has the app's origin. The running app would save its own database over this one.
  await app.page.goto('/status');
  await app.page.evaluate(
    ({ accountId, bytes }) =>
      new Promise((resolve) => {
        const request = indexedDB.open('siteslip-databases');
        request.onsuccess = () => {
          const transaction = request.result.transaction('records', 'readwrite');
          transaction.objectStore('records').put(new Uint8Array(bytes), accountId);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { accountId: app.credentials!.session.accountId, bytes: [...sqlite.export()] },
  );
  await app.navigateTo('/');
}

for (const [fault, faultStatement] of [
  ['diskFull', FORGET_MIGRATIONS],
  ['unknown', FORGET_MIGRATIONS],
  ['newerDatabase', 'update __drizzle_migrations set created_at = 9999999999999'],
] as const) {
  test(`opening fails as ${fault}`, async ({ app, page, t }) => {
    await app.open({ simulation: { isDiskFull: fault === 'diskFull' } });
    await restartWithDatabase(app, faultStatement);
    await expect(page.getByText(t(`storage.openError.${fault}.title`))).toBeVisible();
    await app.captureScreen(`storage-${fault}`);
    await app.captureLargeText(`storage-${fault}`);
  });
}

test.describe(() => {
  // React also warns about the components whose first render the error discarded.
  test.use({ expectedErrors: /XXQ|hasn't mounted yet/ });

  test('render error', async ({ app, page, t }) => {
    await app.open();
    await restartWithDatabase(app, "update jobs set currency = 'XXQ'; update documents set asked_at = null");
    await expect(page.getByText(t('storage.renderError.title'))).toBeVisible();
    await app.captureScreen('storage-render-error');
  });
});
