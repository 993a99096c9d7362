import type { Backup, BackupJob } from '@/domain/backup/schema';
import { splitIntoBatches } from '@/domain/batches';
import type { Branding } from '@/domain/branding';
import { getInvoiceIdentity, mergeRegisters, type RegisterEntry, type RegisterMerge } from '@/domain/invoiceRegister';
import { mergeNumbering, type Numbering } from '@/domain/numbering';

import { countRecords, type RecordCounts } from './backup';
import { getBackupStatus, recordBackup } from './backupState';
import { updateBranding } from './branding';
import { insertRows, type PreparedInsert, prepareInserts } from './bulkInserts';
import { toClientRow } from './clients';
import { type Database, runTransaction } from './database';
import { listRegisterEntries } from './invoiceRegister';
import { applyRegisterEntry } from './invoices';
import { toJobRow, toLineItemRows } from './jobRecords';
import { addKeptJobs, findInvoicedJobs, listInvoiceIdentities } from './keptJobs';
import { getNumbering, saveNumbering } from './numbering';
import { getProfile, writeProfile } from './profile';
import { clients, documents, estimateRegister, invoiceRegister, jobs, lineItems } from './schema';

/** A file that the user holds outside the app, or the app's own copy of the data that an earlier restore replaced. */
export type RestoreSource = 'file' | 'replacedCopy';

export interface RestoreSummary {
  restoredCounts: RecordCounts;
  /** Null on first run, when there is nothing to replace. */
  replacedCounts: RecordCounts | null;
  /** This phone's jobs that stay, because the backup lacks their latest invoice. */
  keptJobCount: number;
  /** This phone's invoices that are not void, and stay in the register without a job. */
  orphanedInvoiceCount: number;
  sharedNumberCount: number;
  updatedInvoiceCount: number;
  /** The next numbers to propose. */
  numbering: Numbering;
}

export interface RestorePlan {
  /** From `includeKeptJobs`. */
  backup: Backup;
  /** From `prepareJobInserts`, for all of the backup's jobs. */
  jobInserts: PreparedInsert[];
  /** The images to replace or remove. Their files are already written. */
  imagePaths: Partial<Branding>;
  /** The next numbers that the user confirmed. */
  numbering: Numbering;
  source: RestoreSource;
}

export function prepareJobInserts(database: Database, backupJobs: BackupJob[]): PreparedInsert[] {
  const jobRows = backupJobs.map(({ documents: jobDocuments, ...job }) => {
    const documentNumbers = jobDocuments.map(({ documentNumber }) => documentNumber);
    return toJobRow(job, documentNumbers);
  });
  const documentRows = backupJobs.flatMap((job) => job.documents.map((document) => ({ ...document, jobId: job.id })));
  return [
    ...prepareInserts(database, jobs, jobRows),
    ...prepareInserts(database, lineItems, backupJobs.flatMap(toLineItemRows)),
    ...prepareInserts(database, documents, documentRows),
  ];
}

/** The invoices that no job of the backup holds: it lacks them, or has voided one that this phone was paid for. */
function listUnrestoredEntries(merge: RegisterMerge): RegisterEntry[] {
  return [...merge.localOnlyEntries, ...merge.reinstatedEntries];
}

/**
 * A job outlasts a restore when the backup lacks its latest invoice, so that the invoice can still be paid or voided.
 * A replaced copy undoes a restore, so it keeps only the jobs invoiced since, and not those that the restore brought.
 */
function findKeptJobs(database: Database, backup: Backup, source: RestoreSource, merge: RegisterMerge): BackupJob[] {
  const entries = listUnrestoredEntries(merge).filter(
    ({ createdAt }) => source === 'file' || createdAt > backup.createdAt,
  );
  return findInvoicedJobs(database, entries);
}

/** Returns the data that restoring `backup` writes: its own, and the jobs that this phone keeps. */
export function includeKeptJobs(database: Database, backup: Backup, source: RestoreSource): Backup {
  const merge = mergeRegisters(listRegisterEntries(database), backup.invoiceRegister);
  return addKeptJobs(database, backup, findKeptJobs(database, backup, source, merge));
}

/** Returns what restoring `backup` would bring, replace and keep. It writes nothing. */
export function summarizeRestore(database: Database, backup: Backup, source: RestoreSource): RestoreSummary {
  const merge = mergeRegisters(listRegisterEntries(database), backup.invoiceRegister);
  const keptJobs = findKeptJobs(database, backup, source, merge);
  const keptIdentities = new Set(keptJobs.flatMap(listInvoiceIdentities));
  const orphanedEntries = listUnrestoredEntries(merge).filter(
    (entry) => entry.status !== 'void' && !keptIdentities.has(getInvoiceIdentity(entry)),
  );
  return {
    restoredCounts: {
      jobCount: backup.jobs.length,
      invoiceCount: backup.invoiceRegister.length,
      clientCount: backup.clients.length,
    },
    replacedCounts: getProfile(database) && countRecords(database),
    keptJobCount: keptJobs.length,
    orphanedInvoiceCount: orphanedEntries.length,
    sharedNumberCount: merge.sharedNumberCount,
    updatedInvoiceCount: merge.updatedEntries.length,
    numbering: mergeNumbering(getNumbering(database), backup.numbering),
  };
}

/** Call this after the backup's jobs are inserted, because it updates those whose invoice has changed since. */
function writeMergedRegisters(transaction: Database, backup: Backup, now: Date): RegisterMerge {
  for (const batch of splitIntoBatches(backup.estimateNumbers)) {
    const rows = batch.map((estimateNumber) => ({ estimateNumber }));
    transaction.insert(estimateRegister).values(rows).onConflictDoNothing().run();
  }
  const merge = mergeRegisters(listRegisterEntries(transaction), backup.invoiceRegister);
  transaction.delete(invoiceRegister).run();
  insertRows(transaction, invoiceRegister, merge.entries);

  const unpaidJobs = backup.jobs.filter(({ status }) => status === 'completed');
  const jobIdsByInvoice = new Map(unpaidJobs.map((job) => [listInvoiceIdentities(job).at(-1), job.id]));
  for (const entry of merge.updatedEntries) {
    const jobId = jobIdsByInvoice.get(getInvoiceIdentity(entry));
    if (jobId) applyRegisterEntry(transaction, jobId, entry, now);
  }
  return merge;
}

function recordRestoredBackup(transaction: Database, backup: Backup, now: Date): void {
  const isLatest = backup.createdAt > (getBackupStatus(transaction, now).lastBackupAt ?? '');
  if (isLatest) recordBackup(transaction, new Date(Math.min(Date.parse(backup.createdAt), now.getTime())));
}

/** Replaces the account's records in one transaction. The caller deletes the replaced files. */
export function commitRestore(database: Database, plan: RestorePlan, now: Date): void {
  const { backup } = plan;
  runTransaction(database, (transaction) => {
    transaction.delete(jobs).run();
    transaction.delete(clients).run();
    writeProfile(transaction, backup.profile, now);
    updateBranding(transaction, { ...backup.brandingToggles, ...plan.imagePaths });
    insertRows(transaction, clients, backup.clients.map(toClientRow));
    for (const insert of plan.jobInserts) insert.run();
    const { localOnlyEntries } = writeMergedRegisters(transaction, backup, now);
    saveNumbering(transaction, plan.numbering);
    if (plan.source === 'file' && localOnlyEntries.length === 0) recordRestoredBackup(transaction, backup, now);
  });
}
