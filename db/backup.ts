import { count, getTableColumns, inArray } from 'drizzle-orm';

import type { BackupJob, BackupRecords } from '@/domain/backup/schema';

import { getBranding } from './branding';
import { listAllClients } from './clients';
import type { Database } from './database';
import { countRegisterEntries, listRegisterEntries } from './invoiceRegister';
import { countJobs } from './jobList';
import { listJobsById } from './jobRecords';
import { getNumbering } from './numbering';
import { requireProfile } from './profile';
import { clients, documents, estimateRegister, jobs } from './schema';

export interface RecordCounts {
  jobCount: number;
  invoiceCount: number;
  clientCount: number;
}

const { jobId: _jobIdColumn, pdfPath: _pdfPathColumn, ...documentColumns } = getTableColumns(documents);

export function countRecords(database: Database): RecordCounts {
  const clientCount = database.select({ rowCount: count() }).from(clients).get()?.rowCount ?? 0;
  return { jobCount: countJobs(database), invoiceCount: countRegisterEntries(database), clientCount };
}

export function readBackupRecords(database: Database): BackupRecords {
  const { signOnEstimate, signOnInvoice, sealOnEstimate, sealOnInvoice } = getBranding(database);
  const estimateRows = database.select().from(estimateRegister).all();
  return {
    profile: requireProfile(database),
    brandingToggles: { signOnEstimate, signOnInvoice, sealOnEstimate, sealOnInvoice },
    numbering: getNumbering(database),
    estimateNumbers: estimateRows.map(({ estimateNumber }) => estimateNumber),
    invoiceRegister: listRegisterEntries(database),
    clients: listAllClients(database),
  };
}

/** Least recently changed first. A restore inserts in this order, which keeps the latest prices first in suggestions. */
export function listJobIds(database: Database): string[] {
  const rows = database.select({ id: jobs.id }).from(jobs).orderBy(jobs.updatedAt).all();
  return rows.map(({ id }) => id);
}

/** Returns the jobs with their lines and documents, in the order of `jobIds`. */
export function readBackupJobs(database: Database, jobIds: string[]): BackupJob[] {
  const backupJobs = listJobsById(database, jobIds).map((job): BackupJob => ({ ...job, documents: [] }));
  const jobsById = new Map(backupJobs.map((job) => [job.id, job]));
  const documentRows = database
    .select({ jobId: documents.jobId, ...documentColumns })
    .from(documents)
    .where(inArray(documents.jobId, jobIds))
    .all();
  for (const { jobId, ...document } of documentRows) jobsById.get(jobId)?.documents.push(document);
  return backupJobs;
}
