import { eq } from 'drizzle-orm';
import uuid from 'react-native-uuid';

import { toCalendarDate, toTimestamp } from '@/domain/calendarDate';
import { canAddJob, FREE_ACTIVE_JOB_LIMIT } from '@/domain/entitlement';
import { createDepositSchema } from '@/domain/forms/deposit';
import { parseInput } from '@/domain/forms/fields';
import { createJobSchema, type JobInput, toJobFormValues } from '@/domain/forms/job';
import { createDraftJob, type Job } from '@/domain/job';
import type { DecimalString } from '@/domain/primitives';
import { RuleError } from '@/domain/ruleError';
import { calculateTotals } from '@/domain/totals';

import { getClient } from './clients';
import { type Database, runTransaction } from './database';
import { requireCurrentInvoice } from './documentRecords';
import { assertNoEditorDraft, deleteEditorDraft } from './editorDrafts';
import { getStoredAllowance } from './entitlement';
import { updateRegisterEntry } from './invoiceRegister';
import { countActiveJobs } from './jobList';
import { insertJob, requireJob, updateJob } from './jobRecords';
import { requireProfile } from './profile';
import { jobs } from './schema';

const jobSchema = createJobSchema('.');

/** A client who was deleted while the editor was open stays on the job as typed details. */
function validateJob(database: Database, input: JobInput): JobInput {
  const job = parseInput(jobSchema, toJobFormValues(input, '.'));
  return job.clientId !== null && !getClient(database, job.clientId) ? { ...job, clientId: null } : job;
}

export function canCreateJob(database: Database, now: Date): boolean {
  return canAddJob(getStoredAllowance(database, now), countActiveJobs(database));
}

function addDraftJob(
  transaction: Database,
  input: JobInput,
  style: Pick<Job, 'formatId' | 'language'>,
  now: Date,
): string {
  if (!canCreateJob(transaction, now)) throw new RuleError('jobLimitReached', { count: FREE_ACTIVE_JOB_LIMIT });
  const id = uuid.v4();
  insertJob(transaction, createDraftJob({ ...validateJob(transaction, input), ...style, id }, now));
  return id;
}

/** Creates a draft when `jobId` is null, otherwise edits that job. Deletes the editor's draft and returns the job's id. */
export function saveJob(database: Database, jobId: string | null, input: JobInput, now: Date): string {
  return runTransaction(database, (transaction) => {
    deleteEditorDraft(transaction, jobId);
    if (jobId === null) {
      const formatId = requireProfile(transaction).defaultFormat;
      return addDraftJob(transaction, input, { formatId, language: null }, now);
    }
    updateJob(transaction, requireJob(transaction, jobId, 'edit'), validateJob(transaction, input), now);
    return jobId;
  });
}

/** Returns the id of a new draft with the same content, and no numbers, dates, deposit or documents. */
export function duplicateJob(database: Database, jobId: string, now: Date): string {
  return runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'duplicate');
    const { formatId, language } = job;
    return addDraftJob(transaction, { ...job, depositAmount: null }, { formatId, language }, now);
  });
}

export function setJobDeposit(database: Database, jobId: string, amount: DecimalString | null, now: Date): void {
  runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'edit');
    assertNoEditorDraft(transaction, jobId);
    const schema = createDepositSchema('.', calculateTotals(job.lineItems, job.currency).total, job.currency);
    updateJob(transaction, job, parseInput(schema, { depositAmount: amount ?? '' }), now);
  });
}

export function startJob(database: Database, jobId: string, now: Date): void {
  runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'start');
    updateJob(
      transaction,
      job,
      { status: 'in_progress', statusDate: toCalendarDate(now), startedAt: toTimestamp(now) },
      now,
    );
  });
}

export function cancelJob(database: Database, jobId: string, now: Date): void {
  runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'cancel');
    updateJob(
      transaction,
      job,
      { status: 'cancelled', statusDate: toCalendarDate(now), cancelledAt: toTimestamp(now) },
      now,
    );
  });
}

/** Voids the job's invoice in the register. The caller deletes its files. */
export function deleteJob(database: Database, jobId: string, now: Date): void {
  runTransaction(database, (transaction) => {
    const { invoiceNumber } = requireJob(transaction, jobId, 'delete');
    if (invoiceNumber !== null) {
      updateRegisterEntry(transaction, requireCurrentInvoice(transaction, jobId), { status: 'void' }, now);
    }
    transaction.delete(jobs).where(eq(jobs.id, jobId)).run();
  });
}
