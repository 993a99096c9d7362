import type { Backup, BackupDocument, BackupJob } from '@/domain/backup/schema';
import { splitIntoBatches } from '@/domain/batches';
import type { Branding } from '@/domain/branding';
import {
  getDocumentIdentity,
  getInvoiceIdentity,
  mergeRegisters,
  type RegisterEntry,
  type RegisterMerge,
} from '@/domain/invoiceRegister';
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
import { findCurrentInvoice, getJobRetention, type RestoreSource } from './keptJobs';
import { getNumbering, saveNumbering } from './numbering';
import { getProfile, writeProfile } from './profile';
import { clients, documents, estimateRegister, invoiceRegister, jobs, lineItems } from './schema';

export interface RestoreSummary {
  restoredCounts: RecordCounts;
  /** Null on first run, when there is nothing to replace. */
  replacedCounts: RecordCounts | null;
  /** This phone's jobs that stay, because the backup lacks their latest invoice. */
  keptJobCount: number;
  /** This phone's invoices that are not void, and lose their job. Only a replaced copy has any. */
  orphanedInvoiceCount: number;
  sharedNumberCount: number;
  updatedInvoiceCount: number;
  /** The next numbers to propose. */
  numbering: Numbering;
}

export interface RestorePlan {
  /** The backup with the kept jobs added, from `addKeptJobs`. */
  mergedBackup: Backup;
  /** From `prepareJobInserts`, for all of its jobs. */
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

/** Returns the ids of this phone's jobs that restoring `backup` keeps. */
export function listKeptJobIds(database: Database, backup: Backup, source: RestoreSource): string[] {
  const merge = mergeRegisters(listRegisterEntries(database), backup.invoiceRegister);
  return getJobRetention(database, backup, source, merge).keptJobIds;
}

/** Returns what restoring `backup` would bring, replace and keep. It writes nothing. */
export function summarizeRestore(database: Database, backup: Backup, source: RestoreSource): RestoreSummary {
  const merge = mergeRegisters(listRegisterEntries(database), backup.invoiceRegister);
  const { keptJobIds, orphanedInvoiceCount } = getJobRetention(database, backup, source, merge);
  return {
    restoredCounts: {
      jobCount: backup.jobs.length,
      invoiceCount: backup.invoiceRegister.length,
      clientCount: backup.clients.length,
    },
    replacedCounts: getProfile(database) && countRecords(database),
    keptJobCount: keptJobIds.length,
    orphanedInvoiceCount,
    sharedNumberCount: merge.sharedNumberCount,
    updatedInvoiceCount: merge.updatedEntries.length,
    numbering: mergeNumbering(getNumbering(database), backup.numbering),
  };
}

function writeMergedRegisters(transaction: Database, backup: Backup): RegisterMerge {
  for (const batch of splitIntoBatches(backup.estimateNumbers)) {
    const rows = batch.map((estimateNumber) => ({ estimateNumber }));
    transaction.insert(estimateRegister).values(rows).onConflictDoNothing().run();
  }
  const merge = mergeRegisters(listRegisterEntries(transaction), backup.invoiceRegister);
  transaction.delete(invoiceRegister).run();
  insertRows(transaction, invoiceRegister, merge.entries);
  return merge;
}

function isUnchangedInvoice({ snapshot }: BackupDocument, entry: RegisterEntry): boolean {
  const dateFields = ['issueDate', 'supplyDate', 'dueDate'] as const;
  return (
    entry.status === 'issued' &&
    snapshot.kind === 'invoice' &&
    dateFields.every((field) => snapshot[field] === entry[field])
  );
}

/** Updates each of `insertedJobs` whose unpaid invoice was paid, voided or redated on the other side of the merge. */
function applyMergedEntries(
  transaction: Database,
  insertedJobs: BackupJob[],
  entries: RegisterEntry[],
  now: Date,
): void {
  const entriesByIdentity = new Map(entries.map((entry) => [getInvoiceIdentity(entry), entry]));
  for (const job of insertedJobs.filter(({ status }) => status === 'completed')) {
    const invoice = findCurrentInvoice(job);
    const entry = invoice && entriesByIdentity.get(getDocumentIdentity(invoice));
    if (entry && !isUnchangedInvoice(invoice, entry)) applyRegisterEntry(transaction, job.id, entry, now);
  }
}

function recordRestoredBackup(transaction: Database, backup: Backup, now: Date): void {
  const isLatest = backup.createdAt > (getBackupStatus(transaction, now).lastBackupAt ?? '');
  if (isLatest) recordBackup(transaction, new Date(Math.min(Date.parse(backup.createdAt), now.getTime())));
}

/** Replaces the account's records in one transaction. The caller deletes the replaced files. */
export function commitRestore(database: Database, plan: RestorePlan, now: Date): void {
  const { mergedBackup: backup } = plan;
  runTransaction(database, (transaction) => {
    transaction.delete(jobs).run();
    transaction.delete(clients).run();
    writeProfile(transaction, backup.profile, now);
    updateBranding(transaction, { ...backup.brandingToggles, ...plan.imagePaths });
    insertRows(transaction, clients, backup.clients.map(toClientRow));
    for (const insert of plan.jobInserts) insert.run();
    const { entries, localOnlyEntries } = writeMergedRegisters(transaction, backup);
    applyMergedEntries(transaction, backup.jobs, entries, now);
    saveNumbering(transaction, plan.numbering);
    if (plan.source === 'file' && localOnlyEntries.length === 0) recordRestoredBackup(transaction, backup, now);
  });
}
