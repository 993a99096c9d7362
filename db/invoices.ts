import uuid from 'react-native-uuid';

import { addCalendarDays, toCalendarDate, toTimestamp } from '@/domain/calendarDate';
import type { InvoiceSnapshot } from '@/domain/document';
import { parseInput } from '@/domain/forms/fields';
import {
  createPaidDateSchema,
  getInvoiceDates,
  type InvoiceDates,
  invoiceDatesSchema,
  toInvoiceDatesFormValues,
} from '@/domain/forms/invoice';
import type { RegisterEntry } from '@/domain/invoiceRegister';
import { type Job, NO_INVOICE } from '@/domain/job';
import { type Language, resolveDocumentLanguage } from '@/domain/languages';
import type { CalendarDate } from '@/domain/primitives';
import { RuleError } from '@/domain/ruleError';
import { createInvoiceSnapshot } from '@/domain/snapshots';

import { type Database, runTransaction } from './database';
import { listDocuments, requireCurrentInvoice, type StoredDocument, updateDocument } from './documentRecords';
import { assertNoEditorDraft } from './editorDrafts';
import { toRegisterEntry, updateRegisterEntry } from './invoiceRegister';
import { requireJob, updateJob } from './jobRecords';
import { allocateDocumentNumber, getNextDocumentNumber } from './numbering';
import { requireProfile } from './profile';
import { documents, invoiceRegister } from './schema';

/** An unanswered "Did you send it?" counts, because the client may hold the document. */
function mayHaveReachedClient(document: StoredDocument): boolean {
  return document.sentAt !== null || document.askedAt !== null;
}

function buildInvoice(database: Database, job: Job, documentNumber: string, now: Date): InvoiceSnapshot {
  assertNoEditorDraft(database, job.id);
  if (job.lineItems.length === 0) throw new RuleError('lineItemRequired');
  return createInvoiceSnapshot(job, requireProfile(database), {
    documentNumber,
    issueDate: toCalendarDate(now),
    estimateNumber: job.estimateNumber,
    replacedNumber: listDocuments(database, job.id, 'invoice').find(mayHaveReachedClient)?.documentNumber ?? null,
  });
}

function getJobInvoiceDates({ issueDate, dueDate }: InvoiceSnapshot): Partial<Job> {
  return { statusDate: issueDate, invoiceIssueDate: issueDate, dueDate };
}

/** Returns the invoice that `completeJob` would issue now, for the confirmation. It refuses what `completeJob` refuses. */
export function getNextInvoice(database: Database, jobId: string, now: Date): InvoiceSnapshot {
  return buildInvoice(
    database,
    requireJob(database, jobId, 'complete'),
    getNextDocumentNumber(database, 'invoice'),
    now,
  );
}

/** Issues the job's invoice. Its language is fixed here, from the job, the profile or `appLanguage`. */
export function completeJob(
  database: Database,
  jobId: string,
  appLanguage: Language,
  now: Date,
): { documentId: string; invoiceNumber: string } {
  return runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'complete');
    const invoiceNumber = allocateDocumentNumber(transaction, 'invoice');
    const snapshot = buildInvoice(transaction, job, invoiceNumber, now);
    const documentId = uuid.v4();
    transaction.insert(invoiceRegister).values(toRegisterEntry(snapshot, now)).run();
    transaction
      .insert(documents)
      .values({
        id: documentId,
        jobId,
        kind: 'invoice',
        documentNumber: invoiceNumber,
        revision: (listDocuments(transaction, jobId, 'invoice')[0]?.revision ?? 0) + 1,
        formatId: job.formatId,
        language: resolveDocumentLanguage(job.language, requireProfile(transaction).language, appLanguage),
        snapshot,
        createdAt: toTimestamp(now),
      })
      .run();
    const completion = { status: 'completed', completionDate: toCalendarDate(now), invoiceNumber } as const;
    updateJob(transaction, job, { ...completion, ...getJobInvoiceDates(snapshot) }, now);
    return { documentId, invoiceNumber };
  });
}

function writeInvoiceDates(
  transaction: Database,
  jobId: string,
  dates: Pick<InvoiceSnapshot, 'issueDate' | 'supplyDate' | 'dueDate'>,
  now: Date,
): void {
  const job = requireJob(transaction, jobId, 'editInvoice');
  const invoice = requireCurrentInvoice(transaction, jobId);
  const snapshot = { ...invoice.snapshot, ...dates };
  updateDocument(transaction, invoice.id, { snapshot });
  updateRegisterEntry(transaction, invoice, dates, now);
  updateJob(transaction, job, getJobInvoiceDates(snapshot), now);
}

/** Sets the dates and terms of an unpaid invoice. The due date follows the issue date and the terms. */
export function updateInvoiceDates(database: Database, jobId: string, input: InvoiceDates, now: Date): void {
  const { issueDate, supplyDate, paymentTermsDays } = parseInput(invoiceDatesSchema, toInvoiceDatesFormValues(input));
  const dates = { issueDate, supplyDate, dueDate: addCalendarDays(issueDate, paymentTermsDays) };
  runTransaction(database, (transaction) => writeInvoiceDates(transaction, jobId, dates, now));
}

function writePayment(transaction: Database, jobId: string, paidDate: CalendarDate, now: Date): void {
  const job = requireJob(transaction, jobId, 'markPaid');
  const invoice = requireCurrentInvoice(transaction, jobId);
  updateRegisterEntry(transaction, invoice, { status: 'paid', paidDate }, now);
  updateJob(transaction, job, { status: 'paid', statusDate: paidDate, paidDate }, now);
}

export function markJobPaid(database: Database, jobId: string, date: CalendarDate, now: Date): void {
  const { paidDate } = parseInput(createPaidDateSchema(toCalendarDate(now)), { paidDate: date });
  runTransaction(database, (transaction) => writePayment(transaction, jobId, paidDate, now));
}

/** The replacement keeps the void invoice's terms. They become the job's own unless they are the profile's. */
function getReplacementTerms(database: Database, job: Job, invoice: InvoiceSnapshot): Job['paymentTermsDays'] {
  const { paymentTermsDays } = getInvoiceDates(invoice);
  const isDefault = job.paymentTermsDays === null && paymentTermsDays === requireProfile(database).paymentTermsDays;
  return isDefault ? null : paymentTermsDays;
}

/** Voids the invoice and returns the job to `in_progress`, even past the free limit. */
export function reopenJob(database: Database, jobId: string, now: Date): void {
  runTransaction(database, (transaction) => {
    const job = requireJob(transaction, jobId, 'reopen');
    const invoice = requireCurrentInvoice(transaction, jobId);
    updateDocument(transaction, invoice.id, { voidedAt: toTimestamp(now) });
    updateRegisterEntry(transaction, invoice, { status: 'void' }, now);
    const paymentTermsDays = getReplacementTerms(transaction, job, invoice.snapshot);
    const startedAt = job.startedAt ?? toTimestamp(now);
    updateJob(
      transaction,
      job,
      { ...NO_INVOICE, status: 'in_progress', statusDate: toCalendarDate(now), startedAt, paymentTermsDays },
      now,
    );
  });
}

/** Brings a job with an unpaid invoice up to `entry`, which holds that invoice's later dates and status. */
export function applyRegisterEntry(transaction: Database, jobId: string, entry: RegisterEntry, now: Date): void {
  const { issueDate, supplyDate, dueDate, paidDate } = entry;
  writeInvoiceDates(transaction, jobId, { issueDate, supplyDate, dueDate }, now);
  if (paidDate) writePayment(transaction, jobId, paidDate, now);
  else if (entry.status === 'void') reopenJob(transaction, jobId, now);
}
