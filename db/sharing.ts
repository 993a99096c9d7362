import { eq, isNotNull } from 'drizzle-orm';
import uuid from 'react-native-uuid';

import { toCalendarDate, toTimestamp } from '@/domain/calendarDate';
import type { DocumentKind } from '@/domain/document';
import { hasSameContent } from '@/domain/estimateRevisions';
import type { Job } from '@/domain/job';
import type { Language } from '@/domain/languages';
import { RuleError } from '@/domain/ruleError';

import { type Database, runTransaction } from './database';
import { type StoredDocument, updateDocument } from './documentRecords';
import { assertNoEditorDraft } from './editorDrafts';
import { requireJob, updateJob } from './jobRecords';
import { allocateDocumentNumber } from './numbering';
import { type DocumentPreview, type DocumentTarget, getDocumentPreview, resolveDocument } from './preview';
import { refreshUnsharedInvoices } from './profile';
import { documents, estimateRegister, jobs } from './schema';

// A share is `prepareShare`, rendering the PDF, `recordShare`, the share sheet, then `answerShareQuestion`.

export interface RecordedShare {
  documentId: string;
  /** True when "Did you send it?" must be asked after the share sheet closes. */
  shouldAsk: boolean;
  /** The document's earlier PDF, for the caller to delete. */
  replacedPdfPath: string | null;
}

export interface ShareQuestion extends Required<DocumentTarget> {
  documentNumber: string;
  revision: number;
  jobTitle: string;
}

/** Reserves the estimate's number if it has none, and returns what to print. The status and revision do not change. */
export function prepareShare(
  database: Database,
  target: DocumentTarget,
  appLanguage: Language,
  now: Date,
): DocumentPreview {
  return runTransaction(database, (transaction) => {
    const job = requireJob(transaction, target.jobId);
    if (target.kind === 'estimate' && job.estimateNumber === null) {
      const estimateNumber = allocateDocumentNumber(transaction, 'estimate');
      transaction.insert(estimateRegister).values({ estimateNumber }).run();
      updateJob(transaction, job, { estimateNumber }, now);
    }
    const preview = getDocumentPreview(transaction, target, appLanguage, now);
    if (preview.canEditJob) assertNoEditorDraft(transaction, job.id);
    if (preview.snapshot.lineItems.length === 0) throw new RuleError('lineItemRequired');
    return preview;
  });
}

/** Returns the stored document that `printed` shows, storing it first when it is a new estimate revision. */
function storePrintedDocument(transaction: Database, printed: DocumentPreview, now: Date): StoredDocument {
  const { jobId, snapshot, documentId } = printed;
  const target = { jobId, kind: snapshot.kind, documentId: documentId ?? undefined };
  const current = resolveDocument(transaction, requireJob(transaction, jobId), target, now);
  if (documentId && current.stored) {
    if (current.stored.voidedAt && !printed.isVoid) throw new RuleError('documentChanged');
    return current.stored;
  }

  const { documentNumber } = snapshot;
  if (documentNumber === null || snapshot.kind !== 'estimate' || current.snapshot.kind !== 'estimate') {
    throw new RuleError('documentChanged');
  }
  if (snapshot.revision !== current.snapshot.revision || !hasSameContent(snapshot, current.snapshot)) {
    throw new RuleError('documentChanged');
  }
  const { kind, revision } = snapshot;
  const row = { id: uuid.v4(), jobId, kind, documentNumber, revision, snapshot, createdAt: toTimestamp(now) };
  return current.stored ?? transaction.insert(documents).values(row).returning().get();
}

/**
 * Call this once the PDF of `printed`, the result of `prepareShare`, exists and just before the share sheet opens.
 * It stores a new revision and the pending question. `pdfPath` is the stored copy, or null when none was kept.
 */
export function recordShare(
  database: Database,
  printed: DocumentPreview,
  pdfPath: string | null,
  now: Date,
): RecordedShare {
  return runTransaction(database, (transaction) => {
    const document = storePrintedDocument(transaction, printed, now);
    const shouldAsk = document.sentAt === null && document.voidedAt === null;
    const keptPdfPath = pdfPath ?? document.pdfPath;
    updateDocument(transaction, document.id, {
      pdfPath: keptPdfPath,
      askedAt: shouldAsk ? toTimestamp(now) : document.askedAt,
    });
    const replacedPdfPath = document.pdfPath === keptPdfPath ? null : document.pdfPath;
    return { documentId: document.id, shouldAsk, replacedPdfPath };
  });
}

/** Returns the oldest unanswered "Did you send it?", or null. */
export function getPendingShareQuestion(database: Database): ShareQuestion | null {
  const { id: documentId, jobId, kind, documentNumber, revision, askedAt } = documents;
  const question = database
    .select({ documentId, jobId, kind, documentNumber, revision, jobTitle: jobs.title })
    .from(documents)
    .innerJoin(jobs, eq(jobs.id, jobId))
    .where(isNotNull(askedAt))
    .orderBy(askedAt)
    .limit(1)
    .get();
  return question ?? null;
}

function getSentChanges(job: Job, kind: DocumentKind, now: Date): Partial<Job> {
  if (kind === 'invoice') return { invoiceSharedAt: toTimestamp(now) };
  const estimateSharedAt = job.estimateSharedAt ?? toTimestamp(now);
  if (job.status !== 'draft') return { estimateSharedAt };
  return { estimateSharedAt, status: 'estimate_sent', statusDate: toCalendarDate(now) };
}

/** Only `isSent` changes the job. Answering a question that is no longer pending does nothing. */
export function answerShareQuestion(database: Database, documentId: string, isSent: boolean, now: Date): void {
  runTransaction(database, (transaction) => {
    const document = transaction.select().from(documents).where(eq(documents.id, documentId)).get();
    if (!document?.askedAt) return;
    updateDocument(transaction, documentId, { askedAt: null, sentAt: isSent ? toTimestamp(now) : null });
    if (document.voidedAt) return;
    if (isSent) {
      const job = requireJob(transaction, document.jobId);
      updateJob(transaction, job, getSentChanges(job, document.kind, now), now);
    } else if (document.kind === 'invoice') {
      refreshUnsharedInvoices(transaction);
    }
  });
}
