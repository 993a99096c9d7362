import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { getBranding } from '@/db/branding';
import { generateBulkData } from '@/dev/sampleData/bulkData';
import { parseBackup } from '@/domain/backup/file';
import { saveAsset } from '@/services/assets';
import { createBackupText } from '@/services/backup';
import { readBackupFile } from '@/services/restore';

import { backUpPhone, createPngBase64, openPhone } from '../support/backups';
import { addJob, NOW } from '../support/factories';

const TEXT = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');

function editBackup(applyEdit) {
  const backup = JSON.parse(TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

const findPaidJob = ({ jobs }) => jobs.find(({ status }) => status === 'paid');

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['classic Mac line ends', TEXT.replaceAll('\n', '\r')],
  ['indentation and unescaped letters', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['its keys reordered', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(TEXT)).reverse()))],
  ['an offset in its timestamps', TEXT.replaceAll(/T12(:\d\d:00)\.000Z/g, 'T14$1+02:00')],
  ['a legacy code page', Buffer.from(TEXT, 'latin1').toString('utf8')],
])('a file saved with %s reads the same', async (_name, text) => {
  expect(await parseBackup(text)).toEqual(JSON.parse(TEXT));
});

test.each([
  ['empty', ' \n'],
  ['foreign', '%PDF-1.7'],
  ['foreign', '{"name":"another app"}'],
  ['foreign', 'null'],
  ['foreign', Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString('utf8')],
  ['truncated', TEXT.slice(0, 40)],
  ['truncated', TEXT.slice(0, -3)],
  ['newerVersion', '{"format":"siteslip-backup","version":3}'],
])('file %# is refused as %s', async (code, text) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ code });
});

test.each([
  [/^jobs\.0\.currency$/, ({ jobs }) => (jobs[0].currency = 'XXQ')],
  [/^jobs\.0\.id$/, ({ jobs }) => (jobs[0].id = '../other-account')],
  [/^jobs\.1\.id$/, ({ jobs }) => (jobs[1].id = jobs[0].id)],
  [/^jobs\.0\.clientId$/, ({ jobs }) => (jobs[0].clientId = 'unknown')],
  [/^jobs\.0\.title$/, ({ jobs }) => (jobs[0].title = 'x'.repeat(10_001))],
  [/lineItems\.0\.unitPrice$/, (backup) => (findPaidJob(backup).lineItems[0].unitPrice = '1e999')],
  [/lineItems$/, (backup) => (findPaidJob(backup).lineItems[0].unitPrice = '9'.repeat(18))],
  [/invoiceNumber$/, (backup) => (findPaidJob(backup).documents = [])],
  [/documents$/, (backup) => (backup.invoiceRegister = [])],
  [/^profile\.name$/, ({ profile }) => (profile.name = 'Cut\0short')],
  [/^images\.logo$/, ({ images }) => (images.logo = Buffer.from('<svg/>').toString('base64'))],
  [/^numbering$/, (backup) => delete backup.numbering],
])('damage is located at %s', async (location, applyEdit) => {
  const expectedError = { code: 'damaged', location: expect.stringMatching(location) };
  await expect(parseBackup(editBackup(applyEdit))).rejects.toMatchObject(expectedError);
});

test('a file path inside the backup is ignored', async () => {
  const text = editBackup((backup) => {
    backup.brandingToggles.logoPath = '../other-account/logo.png';
    findPaidJob(backup).documents[0].pdfPath = '../other-account/invoice.pdf';
  });
  expect(await parseBackup(text)).toEqual(JSON.parse(TEXT));
});

test('a file over 100 MiB is refused without being read', async () => {
  const readText = jest.fn();
  await expect(readBackupFile({ byteCount: 100 * 2 ** 20 + 1, readText })).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('a file that the phone cannot decode is refused as unreadable', async () => {
  const file = { byteCount: 10, readText: () => Promise.reject(new Error('unknown text encoding')) };
  await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a backup that could not be restored is not made', async () => {
  const account = await openPhone();
  addJob(account.database);
  account.database.run(sql`update jobs set status = 'paid'`);
  await expect(backUpPhone(account)).rejects.toMatchObject({ code: 'damaged' });
});

test('an image whose file is missing does not stop a backup', async () => {
  const account = await openPhone();
  await saveAsset(account, 'logo', createPngBase64('logo'));
  await account.adapters.files.deleteFile(getBranding(account.database).logoPath);
  expect(JSON.parse(await backUpPhone(account)).images).toEqual({});
});

test('a long backup lets timers run, and reports rising progress', async () => {
  const account = await openPhone();
  generateBulkData(account.database, { jobCount: 450, now: NOW });
  const fractions = [];
  let fractionAtTimer;
  setTimeout(() => (fractionAtTimer = fractions.at(-1) ?? 0));
  await createBackupText(account, NOW, (fraction) => fractions.push(fraction));
  expect(fractionAtTimer).toBeLessThan(0.5);
  expect([...new Set(fractions)].map((fraction) => Math.round(fraction * 6))).toEqual([0, 1, 2, 3, 4, 5, 6]);
});
