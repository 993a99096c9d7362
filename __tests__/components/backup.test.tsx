import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { countRecords } from '@/db/backup';
import { getBackupStatus } from '@/db/backupState';
import { getNextDocumentNumber } from '@/db/numbering';

import { addCompletedJob, createInstant, NOW } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const BACKUP_TEXT = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');

const openBackupScreen = () => renderApp({ path: '/settings/backup', seed: (database) => addCompletedJob(database) });

test('a backup counts only once the user confirms saving it', async () => {
  const app = await openBackupScreen();
  await pressButton('Back up now');
  await pressButton('Not saved');
  expect(await app.query((database) => getBackupStatus(database, NOW).lastBackupAt)).toBeNull();

  await pressButton('Back up now');
  await pressButton('Yes, I saved it');
  expect(await screen.findByText('Mar 15, 2027')).toBeOnTheScreen();
});

test('a backup on a full disk names the cause and shares nothing', async () => {
  const app = await openBackupScreen();
  await app.simulate({ isDiskFull: true });
  await pressButton('Back up now');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(app.adapters.recorded.shares).toEqual([]);
});

test('a truncated file is refused with its cause', async () => {
  const app = await openBackupScreen();
  app.adapters.picks.fileText = BACKUP_TEXT.slice(0, 5000);
  await pressButton(/Restore from backup/);
  expect(await screen.findByText(/cut short/)).toBeOnTheScreen();
  expect((await app.query(countRecords)).jobCount).toBe(1);
});

test('the review says that a job whose invoice the backup lacks is kept', async () => {
  const app = await openBackupScreen();
  app.adapters.picks.fileText = BACKUP_TEXT;
  await pressButton(/Restore from backup/);
  expect(await screen.findByText(/1 job on this phone has an invoice that is not in the backup/)).toBeOnTheScreen();
});

test('first run restores a backup with the confirmed numbers, and opens Jobs', async () => {
  const app = await renderApp({ data: 'noProfile' });
  app.adapters.picks.fileText = BACKUP_TEXT;
  await pressButton(/Restore from backup/);
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByDisplayValue('45'), '60');
  await pressButton('Restore');
  expect(await screen.findByText(/Two revisions/)).toBeOnTheScreen();
  expect(await app.query((database) => getNextDocumentNumber(database, 'invoice'))).toBe('F2027-0060');
});

test('the Jobs list reminds of an invoice that has had no backup for 30 days, until dismissed', async () => {
  await renderApp({ seed: (database) => addCompletedJob(database, {}, createInstant('2027-02-01T12:00:00Z')) });
  expect(await screen.findByText(/no backup for 30 days/)).toBeOnTheScreen();
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText(/no backup for 30 days/)).toBeNull());
});
