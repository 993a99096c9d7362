import { dismissBackupReminder, getBackupStatus, recordBackup } from '@/db/backupState';
import { getBranding, setAssetPath, setBrandingToggle } from '@/db/branding';
import { deletePendingReceipt, listPendingReceipts, savePendingReceipt } from '@/db/entitlement';
import { getProfile, saveProfile, updateProfile } from '@/db/profile';

import {
  addCompletedJob,
  buildProfile,
  createInstant,
  getRefusalCode,
  grantPro,
  NOW,
  openAccount,
} from '../support/factories';
import { openTestDatabase } from '../support/testDatabase';

let database, restart;
beforeEach(async () => {
  ({ database, restart } = await openAccount());
});

test('the profile survives a restart', async () => {
  expect(getProfile(await restart())).toEqual(buildProfile());
});

test.each([
  [{ name: '' }, 'invalidInput'],
  [{ paymentTermsDays: 91 }, 'invalidInput'],
  [{ defaultFormat: 'intl_modern' }, 'formatLocked'],
])('a profile with %j is refused as %s', (overrides, code) => {
  expect(getRefusalCode(() => saveProfile(database, buildProfile(overrides), NOW))).toBe(code);
});

test('after a lapse the profile can be saved with its paid default format', () => {
  grantPro(database, '2027-03-06T00:00:00.000Z');
  updateProfile(database, { defaultFormat: 'intl_modern' }, NOW);
  updateProfile(database, { phone: '555-0100' }, createInstant('2027-04-01T00:00:00Z'));
  expect(getProfile(database)).toMatchObject({ defaultFormat: 'intl_modern', phone: '555-0100' });
});

test('images and toggles can be stored before there is a profile', async () => {
  const { database: emptyDatabase } = await openTestDatabase();
  setAssetPath(emptyDatabase, 'logo', 'logo.png');
  setBrandingToggle(emptyDatabase, 'signOnInvoice', false);
  expect(getBranding(emptyDatabase)).toMatchObject({ logoPath: 'logo.png', signOnInvoice: false });
});

test('setting an image returns only a path that is no longer used', () => {
  const unusedPaths = ['a.png', 'a.png', 'b.png', null].map((path) => setAssetPath(database, 'seal', path));
  expect(unusedPaths).toEqual([null, null, 'a.png', 'b.png']);
});

test('a pending receipt is kept once, until it is deleted', () => {
  const receipt = { store: 'app_store', receipt: 'signed-transaction' };
  savePendingReceipt(database, receipt);
  savePendingReceipt(database, receipt);
  expect(listPendingReceipts(database)).toEqual([receipt]);
  deletePendingReceipt(database, receipt);
  expect(listPendingReceipts(database)).toEqual([]);
});

describe('backup reminder', () => {
  const isDueOn = (date) => getBackupStatus(database, createInstant(`${date}T15:00:00Z`)).isReminderDue;
  beforeEach(() => void addCompletedJob(database));

  test('it is due 30 days after an invoice that is in no backup', () => {
    expect(['2027-04-03', '2027-04-04'].map(isDueOn)).toEqual([false, true]);
  });

  test('it is not due when every invoice is in a backup', () => {
    recordBackup(database, createInstant('2027-03-06T15:00:00Z'));
    expect(isDueOn('2028-01-01')).toBe(false);
  });

  test('dismissing hides it for 30 days', () => {
    dismissBackupReminder(database, createInstant('2027-05-01T15:00:00Z'));
    expect(['2027-05-30', '2027-05-31'].map(isDueOn)).toEqual([false, true]);
  });
});
