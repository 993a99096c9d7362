import type { PickedFile } from '@/adapters/pickers';
import { readBackupJobs } from '@/db/backup';
import { getBranding } from '@/db/branding';
import type { PreparedInsert } from '@/db/bulkInserts';
import { addKeptJobs } from '@/db/keptJobs';
import { getProfile } from '@/db/profile';
import { commitRestore, listKeptJobIds, prepareJobInserts, type RestorePlan } from '@/db/restore';
import { ASSET_KINDS } from '@/domain/assets';
import { assertBackupSize, BackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/file';
import type { Backup, BackupJob } from '@/domain/backup/schema';
import { type ProgressListener, runInBatches, scaleProgress, yieldToEventLoop } from '@/domain/batches';

import type { Account } from './account';
import { queueAssets, writeAssetFile } from './assets';
import { deleteAllPdfs } from './jobFiles';
import { deleteOldestCopies, type ReplacedCopy, writeReplacedCopy } from './replacedCopies';

type RestoreRequest = Pick<RestorePlan, 'numbering' | 'source'> & { backup: Backup };

async function loadBackup(reading: Promise<string>, onProgress?: ProgressListener): Promise<Backup> {
  const text = await reading.catch((cause: unknown) => Promise.reject(new BackupError('unreadable', '', { cause })));
  await yieldToEventLoop();
  return parseBackup(text, onProgress);
}

/** Rejects with `BackupError`. An oversized file is not read. */
export async function readBackupFile(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  assertBackupSize(file.byteCount);
  return loadBackup(file.readText(), onProgress);
}

/** Rejects with `BackupError`. */
export function readReplacedCopy(account: Account, copy: ReplacedCopy, onProgress?: ProgressListener): Promise<Backup> {
  return loadBackup(account.adapters.files.readText(copy.path), onProgress);
}

async function includeKeptJobs({ database }: Account, { backup, source }: RestoreRequest): Promise<Backup> {
  const keptJobs: BackupJob[] = [];
  await runInBatches(listKeptJobIds(database, backup, source), (jobIds) =>
    keptJobs.push(...readBackupJobs(database, jobIds)),
  );
  return addKeptJobs(database, backup, keptJobs);
}

/** A leftover file only takes space, so a failure is ignored. */
async function deleteFiles({ adapters: { files } }: Account, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
}

/**
 * Replaces the account's data with `request.backup`, except for the jobs whose invoice it lacks. Everything before
 * the one transaction only adds files, so a failure or a crash at any point leaves either the old data or the new, whole.
 */
export async function restoreBackup(
  account: Account,
  request: RestoreRequest,
  now: Date,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database } = account;
  const { images } = request.backup;
  const isFirstRun = getProfile(database) === null;
  // First run keeps no copy, so it removes no image: one that the backup lacks may exist only on the server.
  const replacedKinds = ASSET_KINDS.filter((kind) => images[kind] || !isFirstRun);
  const writtenPaths: string[] = [];
  let replacedPaths: string[];

  try {
    if (!isFirstRun) writtenPaths.push(await writeReplacedCopy(account, now, scaleProgress(onProgress, 0, 0.4)));
    const imagePaths: RestorePlan['imagePaths'] = {};
    for (const kind of replacedKinds) {
      const path = images[kind] ? await writeAssetFile(account, kind, images[kind]) : null;
      if (path) writtenPaths.push(path);
      imagePaths[`${kind}Path`] = path;
    }
    const mergedBackup = await includeKeptJobs(account, request);
    const jobInserts: PreparedInsert[] = [];
    const onPrepareProgress = scaleProgress(onProgress, isFirstRun ? 0 : 0.4, 0.8);
    await runInBatches(
      mergedBackup.jobs,
      (batch) => jobInserts.push(...prepareJobInserts(database, batch)),
      onPrepareProgress,
    );
    await yieldToEventLoop();
    replacedPaths = replacedKinds.flatMap((kind) => getBranding(database)[`${kind}Path`] ?? []);
    commitRestore(database, { ...request, mergedBackup, jobInserts, imagePaths }, now);
  } catch (error) {
    await deleteFiles(account, writtenPaths);
    throw error;
  }

  onProgress?.(1);
  // The data is restored, so none of these may report the restore as failed.
  await Promise.allSettled([
    queueAssets(account, replacedKinds),
    deleteFiles(account, replacedPaths),
    deleteAllPdfs(account),
    deleteOldestCopies(account),
  ]);
}
