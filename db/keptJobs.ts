import { and, eq, inArray } from 'drizzle-orm';
import uuid from 'react-native-uuid';

import type { Backup, BackupDocument, BackupJob } from '@/domain/backup/schema';
import { splitIntoBatches } from '@/domain/batches';
import { getDocumentIdentity, getInvoiceIdentity, type RegisterEntry } from '@/domain/invoiceRegister';

import { readBackupJobs } from './backup';
import { getClient } from './clients';
import type { Database } from './database';
import { documents } from './schema';

/** Oldest first, void ones included. */
function listInvoices(job: BackupJob): BackupDocument[] {
  return job.documents
    .filter(({ kind }) => kind === 'invoice')
    .sort((first, second) => first.revision - second.revision);
}

export function listInvoiceIdentities(job: BackupJob): string[] {
  return listInvoices(job).map(getDocumentIdentity);
}

/** Returns this phone's jobs whose latest invoice is one of `entries`. */
export function findInvoicedJobs(database: Database, entries: RegisterEntry[]): BackupJob[] {
  const identities = new Set(entries.map(getInvoiceIdentity));
  const jobIds = splitIntoBatches(entries.map(({ invoiceNumber }) => invoiceNumber)).flatMap((invoiceNumbers) =>
    database
      .select({ jobId: documents.jobId })
      .from(documents)
      .where(and(eq(documents.kind, 'invoice'), inArray(documents.documentNumber, invoiceNumbers)))
      .all()
      .map(({ jobId }) => jobId),
  );
  return splitIntoBatches([...new Set(jobIds)])
    .flatMap((batch) => readBackupJobs(database, batch))
    .filter((job) => identities.has(listInvoiceIdentities(job).at(-1) ?? ''));
}

/** False when the two phones went separate ways: `restoredJob` was paid, or has an invoice that `keptJob` lacks. */
function isEarlierVersion(restoredJob: BackupJob, keptJob: BackupJob): boolean {
  const keptIdentities = listInvoiceIdentities(keptJob);
  return (
    restoredJob.status !== 'paid' &&
    listInvoiceIdentities(restoredJob).every((identity) => keptIdentities.includes(identity))
  );
}

function removeInvoices(job: BackupJob, identities: Set<string>): BackupJob {
  const isRemoved = (document: BackupDocument): boolean =>
    document.kind === 'invoice' && identities.has(getDocumentIdentity(document));
  return { ...job, documents: job.documents.filter((document) => !isRemoved(document)) };
}

function assignNewIds(job: BackupJob): BackupJob {
  return { ...job, id: uuid.v4(), documents: job.documents.map((document) => ({ ...document, id: uuid.v4() })) };
}

/**
 * A kept job replaces its own earlier version. Beside any other version it becomes a second job. Each invoice belongs to
 * one job: the kept job holds its latest one, and the restored job any earlier one that they share.
 */
function mergeJobs(backupJobs: BackupJob[], keptJobs: BackupJob[]): BackupJob[] {
  const keptJobsById = new Map(keptJobs.map((job) => [job.id, job]));
  const latestKeptIdentities = new Set(keptJobs.flatMap((job) => listInvoiceIdentities(job).slice(-1)));
  const restoredJobs = backupJobs
    .filter((job) => {
      const keptJob = keptJobsById.get(job.id);
      return !keptJob || !isEarlierVersion(job, keptJob);
    })
    .map((job) => removeInvoices(job, latestKeptIdentities));
  const restoredJobIds = new Set(restoredJobs.map(({ id }) => id));
  const restoredIdentities = new Set(restoredJobs.flatMap(listInvoiceIdentities));
  const addedJobs = keptJobs
    .map((job) => removeInvoices(job, restoredIdentities))
    .map((job) => (restoredJobIds.has(job.id) ? assignNewIds(job) : job));
  return [...restoredJobs, ...addedJobs];
}

/** Returns `backup` with `keptJobs` and their saved clients added. */
export function addKeptJobs(database: Database, backup: Backup, keptJobs: BackupJob[]): Backup {
  if (keptJobs.length === 0) return backup;
  const missingClientIds = new Set(keptJobs.flatMap(({ clientId }) => clientId ?? []));
  for (const { id } of backup.clients) missingClientIds.delete(id);
  const addedClients = [...missingClientIds].flatMap((clientId) => getClient(database, clientId) ?? []);
  return { ...backup, jobs: mergeJobs(backup.jobs, keptJobs), clients: [...backup.clients, ...addedClients] };
}
