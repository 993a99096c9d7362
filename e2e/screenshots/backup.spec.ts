import { readFileSync } from 'node:fs';

import type { AppDriver } from '../support/AppDriver';
import { describeInLanguages, expect, test } from '../support/fixtures';

const BACKUP_TEXT = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');

function pickBackup(app: AppDriver, text: string) {
  return app.pickFile(() => app.page.getByRole('button', { name: app.t('backup.restore.action') }).tap(), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function captureSheet(app: AppDriver, title: string, name: string) {
  await expect(app.page.getByRole('dialog', { name: title })).toBeVisible();
  await app.captureScreen(name);
}

describeInLanguages(() => {
  test('backup and export', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', path: '/settings/backup' });
    await expect(page.getByText(t('backup.status.never'))).toBeVisible();
    await app.captureScreen('backup-overdue');
    await app.captureLargeText('backup-overdue');
    await page.getByRole('button', { name: t('backup.create.action') }).tap();
    await captureSheet(app, t('backup.create.questionTitle'), 'backup-question');
    await page.getByRole('button', { name: t('backup.create.saved') }).tap();
    await expect(page.getByText(t('backup.status.never'))).toBeHidden();
    await app.navigateTo('/settings/backup');
    const exportHeading = page.getByRole('heading', { name: t('backup.csv.section') });
    await app.captureScreen('backup-export', exportHeading);
    await app.captureLargeText('backup-export', exportHeading);
  });
});

test('restore over existing data', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', path: '/settings/backup' });
  // Without the unanswered "Did you send it?", which would cover the screen afterwards.
  await pickBackup(app, BACKUP_TEXT.replace(/"askedAt":"[^"]+"/, '"askedAt":null'));
  await captureSheet(app, t('backup.restore.reviewTitle'), 'restore-review');
  await app.captureLargeText('restore-review');
  await page.getByRole('button', { name: t('backup.restore.continue') }).tap();
  await captureSheet(app, t('backup.restore.numbersTitle'), 'restore-numbers');
  await app.captureLargeText('restore-numbers');
  await page.getByRole('button', { name: t('backup.restore.confirm'), exact: true }).tap();
  await expect(page.getByText(t('backup.copies.jobs', { count: 44 }))).toBeVisible();
  await app.captureScreen('restore-done');
});

test('restore on first run', async ({ app, page, t }) => {
  await app.open({ data: 'noProfile' });
  await app.captureScreen('restore-first-run', page.getByRole('button', { name: t('backup.restore.action') }));
  await pickBackup(app, BACKUP_TEXT.slice(0, 5000));
  await captureSheet(app, t('backup.refusals.title'), 'restore-refused');
});

test('progress', async ({ app, page, t }) => {
  await app.open({ path: '/settings/backup' });
  // A read that never ends keeps the sheet open.
  await page.evaluate(() => void (File.prototype.text = () => new Promise(() => {})));
  await pickBackup(app, BACKUP_TEXT);
  await captureSheet(app, t('backup.restore.checking'), 'restore-progress');
});

test('reminder', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await expect(page.getByText(t('backup.reminder'))).toBeVisible();
  await app.captureScreen('backup-reminder');
});
