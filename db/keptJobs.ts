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

/** Returns `job` under new ids, without the void invoices that a restored job already holds. */
function copyAsSeparateJob(job: BackupJob, restoredIdentities: Set<string>): BackupJob {
  const estimates = job.documents.filter(({ kind }) => kind === 'estimate');
  const invoices = listInvoices(job)
    .filter((invoice) => !restoredIdentities.has(getDocumentIdentity(invoice)))
    .map((invoice, index) => ({ ...invoice, revision: index + 1 }));
  const copiedDocuments = [...estimates, ...invoices].map((document) => ({ ...document, id: uuid.v4() }));
  return { ...job, id: uuid.v4(), documents: copiedDocuments };
}

/** Returns `backup` with `keptJobs` and their clients added. A kept job replaces its own earlier version. */
export function addKeptJobs(database: Database, backup: Backup, keptJobs: BackupJob[]): Backup {
  if (keptJobs.length === 0) return backup;
  const keptJobsById = new Map(keptJobs.map((job) => [job.id, job]));
  const restoredJobs = backup.jobs.filter((job) => {
    const keptJob = keptJobsById.get(job.id);
    return !keptJob || !isEarlierVersion(job, keptJob);
  });
  const restoredJobIds = new Set(restoredJobs.map(({ id }) => id));
  const restoredIdentities = new Set(restoredJobs.flatMap(listInvoiceIdentities));
  const hasConflict = (job: BackupJob): boolean =>
    restoredJobIds.has(job.id) || listInvoiceIdentities(job).some((identity) => restoredIdentities.has(identity));
  const addedJobs = keptJobs.map((job) => (hasConflict(job) ? copyAsSeparateJob(job, restoredIdentities) : job));

  const missingClientIds = new Set(keptJobs.flatMap(({ clientId }) => clientId ?? []));
  for (const { id } of backup.clients) missingClientIds.delete(id);
  const addedClients = [...missingClientIds].flatMap((clientId) => getClient(database, clientId) ?? []);
  return { ...backup, jobs: [...restoredJobs, ...addedJobs], clients: [...backup.clients, ...addedClients] };
}
