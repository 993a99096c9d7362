import { countRecords } from '@/db/backup';
import type { ProgressListener } from '@/domain/batches';
import { toTimestamp } from '@/domain/calendarDate';
import type { Timestamp } from '@/domain/primitives';

import type { Account } from './account';
import { createBackupText } from './backup';

/** More than one is kept, so that restoring two wrong files in a row does not lose the original data. */
export const MAX_REPLACED_COPY_COUNT = 5;

/** `<sequence number>-<Unix milliseconds>-<job count>.json` */
const COPY_NAME = /^(\d+)-(\d+)-(\d+)\.json$/;

/** A backup file, kept on the phone, of the data that a restore replaced. */
export interface ReplacedCopy {
  path: string;
  sequenceNumber: number;
  replacedAt: Timestamp;
  jobCount: number;
}

function getCopyDirectory({ generatedDirectory }: Account): string {
  return `${generatedDirectory}/replaced`;
}

/** Latest first. */
export async function listReplacedCopies(account: Account): Promise<ReplacedCopy[]> {
  const directory = getCopyDirectory(account);
  const names = await account.adapters.files.listDirectory(directory);
  return names
    .map((name) => COPY_NAME.exec(name))
    .filter((match) => match !== null)
    .map(([name, sequenceNumber, milliseconds, jobCount]) => ({
      path: `${directory}/${name}`,
      sequenceNumber: Number(sequenceNumber),
      replacedAt: toTimestamp(new Date(Number(milliseconds))),
      jobCount: Number(jobCount),
    }))
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Copies the account's present data, and returns the copy's path. */
export async function writeReplacedCopy(account: Account, now: Date, onProgress?: ProgressListener): Promise<string> {
  const text = await createBackupText(account, now, onProgress);
  const sequenceNumber = ((await listReplacedCopies(account))[0]?.sequenceNumber ?? 0) + 1;
  const name = `${sequenceNumber}-${now.getTime()}-${countRecords(account.database).jobCount}.json`;
  const path = `${getCopyDirectory(account)}/${name}`;
  await account.adapters.files.writeText(path, text);
  return path;
}

export async function deleteOldestCopies(account: Account): Promise<void> {
  const copies = await listReplacedCopies(account);
  for (const { path } of copies.slice(MAX_REPLACED_COPY_COUNT)) await account.adapters.files.deleteFile(path);
}
