import uuid from 'react-native-uuid';

import type { Backup, BackupDocument, BackupJob } from '@/domain/backup/schema';
import {
  getDocumentIdentity,
  getInvoiceIdentity,
  type RegisterEntry,
  type RegisterMerge,
} from '@/domain/invoiceRegister';

import { getClient } from './clients';
import type { Database } from './database';
import { listLatestInvoices, type StoredDocument } from './documentRecords';

/** A file that the user holds outside the app, or the app's own copy of the data that an earlier restore replaced. */
export type RestoreSource = 'file' | 'replacedCopy';

interface JobRetention {
  /** This phone's jobs that stay, so that their invoice can still be paid or voided. */
  keptJobIds: string[];
  /** The invoices, void ones aside, whose job is replaced although the backup has no job for them. */
  orphanedInvoiceCount: number;
}

/** Oldest first, void ones included. */
function listInvoiceIdentities(job: BackupJob): string[] {
  const invoices = job.documents.filter(({ kind }) => kind === 'invoice');
  return invoices.sort((first, second) => first.revision - second.revision).map(getDocumentIdentity);
}

/** Returns the job's invoice that is not void. */
export function findCurrentInvoice(job: BackupJob): BackupDocument | undefined {
  return job.documents.find(({ kind, voidedAt }) => kind === 'invoice' && voidedAt === null);
}

/** The invoices that `backup` lacks, and those that are unpaid or paid after the merge but belong to none of its jobs. */
function listUnrestoredEntries(backup: Backup, merge: RegisterMerge): RegisterEntry[] {
  const heldIdentities = new Set(backup.jobs.flatMap((job) => findCurrentInvoice(job) ?? []).map(getDocumentIdentity));
  return [
    ...merge.localOnlyEntries.filter(({ status }) => status === 'void'),
    ...merge.entries.filter((entry) => entry.status !== 'void' && !heldIdentities.has(getInvoiceIdentity(entry))),
  ];
}

/**
 * A job outlasts a restore when the backup does not bring its latest invoice. A replaced copy undoes a restore, so it
 * keeps only the jobs that were invoiced since, and not those that the restore brought.
 */
export function getJobRetention(
  database: Database,
  backup: Backup,
  source: RestoreSource,
  merge: RegisterMerge,
): JobRetention {
  const entries = listUnrestoredEntries(backup, merge);
  const identities = new Set(entries.map(getInvoiceIdentity));
  const invoiceNumbers = entries.map(({ invoiceNumber }) => invoiceNumber);
  const invoices = listLatestInvoices(database, invoiceNumbers).filter((invoice) =>
    identities.has(getDocumentIdentity(invoice)),
  );
  const isKept = ({ createdAt }: StoredDocument): boolean => source === 'file' || createdAt > backup.createdAt;
  return {
    keptJobIds: invoices.filter(isKept).map(({ jobId }) => jobId),
    orphanedInvoiceCount: invoices.filter((invoice) => !isKept(invoice) && invoice.voidedAt === null).length,
  };
}

/** False when the two versions have diverged: `restoredJob` was paid, or has a document that `keptJob` lacks. */
function isEarlierVersion(restoredJob: BackupJob, keptJob: BackupJob): boolean {
  const keptDocumentIds = keptJob.documents.map(({ id }) => id);
  return restoredJob.status !== 'paid' && restoredJob.documents.every(({ id }) => keptDocumentIds.includes(id));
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
