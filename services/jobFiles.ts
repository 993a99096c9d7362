import uuid from 'react-native-uuid';

import { deleteJob } from '@/db/jobs';

import type { Account } from './account';

function getPdfDirectory(account: Account): string {
  return `${account.generatedDirectory}/jobs`;
}

function getJobDirectory(account: Account, jobId: string): string {
  return `${getPdfDirectory(account)}/${jobId}`;
}

/** A file is shared under its name on disk, so each PDF gets a directory of its own and can keep a readable name. */
export function createPdfPath(account: Account, jobId: string, fileName: string): string {
  return `${getJobDirectory(account, jobId)}/${uuid.v4()}/${fileName}`;
}

// A leftover file is not worth reporting a finished action as failed. It goes with the account's directory.
function deleteUnusedDirectory(account: Account, path: string): Promise<void> {
  return account.adapters.files.deleteDirectory(path).catch(() => undefined);
}

/** Deletes the PDF at a path from `createPdfPath`. Never rejects. */
export function deletePdf(account: Account, pdfPath: string): Promise<void> {
  return deleteUnusedDirectory(account, pdfPath.slice(0, pdfPath.lastIndexOf('/')));
}

/** Never rejects. */
export function deleteAllPdfs(account: Account): Promise<void> {
  return deleteUnusedDirectory(account, getPdfDirectory(account));
}

export async function deleteJobWithFiles(account: Account, jobId: string, now: Date): Promise<void> {
  deleteJob(account.database, jobId, now);
  await deleteUnusedDirectory(account, getJobDirectory(account, jobId));
}
