import type { ShareRequest } from '@/adapters/documents';
import { listJobIds, readBackupJobs, readBackupRecords } from '@/db/backup';
import { getBranding } from '@/db/branding';
import { ASSET_KINDS, getImageMimeType } from '@/domain/assets';
import { assertBackupSize } from '@/domain/backup/backupError';
import { parseBackup, serializeBackup, serializeJob } from '@/domain/backup/file';
import type { Backup } from '@/domain/backup/schema';
import { type ProgressListener, runInBatches, scaleProgress } from '@/domain/batches';
import { toCalendarDate, toTimestamp } from '@/domain/calendarDate';
import { createFileName } from '@/domain/fileName';
import type { Translate } from '@/locales/translator';

import type { Account } from './account';
import { writeExportedFile } from './exportedFiles';

/** An image whose file is missing or is not an image is left out. */
async function readImages({ database, adapters: { files } }: Account): Promise<Backup['images']> {
  const images: Backup['images'] = {};
  for (const kind of ASSET_KINDS) {
    const path = getBranding(database)[`${kind}Path`];
    const base64 = path && (await files.hasFile(path)) ? await files.readBase64(path) : '';
    if (getImageMimeType(base64)) images[kind] = base64;
  }
  return images;
}

/** Returns the text of a backup file. Rejects with `BackupError` when a restore would refuse that text. */
export async function createBackupText(account: Account, now: Date, onProgress?: ProgressListener): Promise<string> {
  const { database } = account;
  const content = { createdAt: toTimestamp(now), images: await readImages(account), ...readBackupRecords(database) };
  const serializedJobs: string[] = [];
  await runInBatches(
    listJobIds(database),
    (jobIds) => serializedJobs.push(...readBackupJobs(database, jobIds).map(serializeJob)),
    scaleProgress(onProgress, 0, 0.5),
  );
  const text = serializeBackup(content, serializedJobs);
  assertBackupSize(text.length);
  await parseBackup(text, scaleProgress(onProgress, 0.5, 1));
  return text;
}

/** Writes a backup file, and returns the request that shares it. */
export async function writeBackupFile(
  account: Account,
  t: Translate,
  now: Date,
  onProgress?: ProgressListener,
): Promise<ShareRequest> {
  const mimeType = 'application/json';
  const dialogTitle = t('backup.create.fileName', { date: toCalendarDate(now) });
  const text = await createBackupText(account, now, onProgress);
  const path = await writeExportedFile(account, mimeType, createFileName([dialogTitle], 'json'), text);
  return { path, mimeType, dialogTitle };
}
