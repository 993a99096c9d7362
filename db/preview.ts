import { type ImagePaths, selectImagePaths } from '@/domain/branding';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DocumentKind, DocumentSnapshot, PrintableDocument } from '@/domain/document';
import { resolveFormat } from '@/domain/entitlement';
import { hasUnsentChanges, resolveCurrentEstimate } from '@/domain/estimateRevisions';
import type { FormatId } from '@/domain/formats';
import type { Job } from '@/domain/job';
import { isActionAllowed, type JobStatus } from '@/domain/jobStatus';
import { type Language, resolveDocumentLanguage } from '@/domain/languages';
import { isRuleError, RuleError } from '@/domain/ruleError';

import { getBranding } from './branding';
import type { Database } from './database';
import { listDocuments, listLatestEstimates, requireCurrentInvoice, type StoredDocument } from './documentRecords';
import { getStoredAllowance } from './entitlement';
import { requireJob } from './jobRecords';
import { requireProfile } from './profile';

/** Names a job's current estimate or invoice or, with `documentId`, a stored revision or a void invoice. */
export interface DocumentTarget {
  jobId: string;
  kind: DocumentKind;
  documentId?: string;
}

/** With the images at `imagePaths` loaded, this is a `PrintableDocument`. */
export interface DocumentPreview extends Omit<PrintableDocument, 'images'> {
  jobId: string;
  jobStatus: JobStatus;
  /** Null for an estimate revision that has not been handed to the share sheet yet. */
  documentId: string | null;
  imagePaths: ImagePaths;
  /** Differs from `formatId` when the choice is restricted and a free format is printed instead. */
  chosenFormatId: FormatId;
  /** An invoice's own language; for an estimate, the job's override, or null when it follows the profile and the app. */
  chosenLanguage: Language | null;
  /** False for an earlier revision and for a void invoice. */
  isCurrent: boolean;
  isSent: boolean;
  hasUnsentChanges: boolean;
  canEditJob: boolean;
  canChangeStyle: boolean;
  canEditInvoice: boolean;
  /** True while a change to the business profile still reaches this document. */
  followsProfile: boolean;
}

export interface ResolvedDocument {
  snapshot: DocumentSnapshot;
  stored: StoredDocument | null;
  isCurrent: boolean;
  /** True when the client was sent a revision of an active job's estimate, but not the current one. */
  hasUnsentChanges: boolean;
}

function findCurrentEstimate(database: Database, job: Job, now: Date): ResolvedDocument {
  const [latestRevision = null] = listLatestEstimates(database, [job.id]);
  const profile = requireProfile(database);
  const today = toCalendarDate(now);
  const snapshot = resolveCurrentEstimate(job, profile, latestRevision?.snapshot ?? null, today);
  return {
    snapshot,
    stored: latestRevision?.revision === snapshot.revision ? latestRevision : null,
    isCurrent: true,
    hasUnsentChanges: hasUnsentChanges(job, profile, latestRevision, today),
  };
}

export function resolveDocument(database: Database, job: Job, target: DocumentTarget, now: Date): ResolvedDocument {
  const { kind, documentId } = target;
  if (kind === 'estimate') {
    const currentEstimate = findCurrentEstimate(database, job, now);
    if (!documentId || documentId === currentEstimate.stored?.id) return currentEstimate;
  }
  const stored = documentId
    ? listDocuments(database, job.id, kind).find(({ id }) => id === documentId)
    : requireCurrentInvoice(database, job.id);
  if (!stored) throw new RuleError('documentNotFound', { jobId: job.id });
  const isCurrent = kind === 'invoice' && stored.voidedAt === null;
  return { snapshot: stored.snapshot, stored, isCurrent, hasUnsentChanges: false };
}

/** Throws `jobNotFound` or `documentNotFound` when `target` names nothing. */
export function getDocumentPreview(
  database: Database,
  target: DocumentTarget,
  appLanguage: Language,
  now: Date,
): DocumentPreview {
  const job = requireJob(database, target.jobId);
  const document = resolveDocument(database, job, target, now);
  const { snapshot, stored, isCurrent } = document;
  const allowance = getStoredAllowance(database, now);
  const chosenFormatId = stored?.formatId ?? job.formatId;
  const isVoid = Boolean(stored?.voidedAt);
  const isCurrentInvoice = isCurrent && snapshot.kind === 'invoice';
  const canEditJob = isCurrent && isActionAllowed(job.status, 'edit');
  const canEditInvoice = isCurrentInvoice && isActionAllowed(job.status, 'editInvoice');
  return {
    snapshot,
    formatId: resolveFormat(chosenFormatId, allowance, snapshot.issuer.taxNumber),
    language: stored?.language ?? resolveDocumentLanguage(job.language, requireProfile(database).language, appLanguage),
    isVoid,
    paidDate: isCurrentInvoice ? job.paidDate : null,
    jobId: job.id,
    jobStatus: job.status,
    documentId: stored?.id ?? null,
    imagePaths: selectImagePaths(getBranding(database), snapshot.kind, allowance),
    chosenFormatId,
    chosenLanguage: stored?.language ?? job.language,
    isCurrent,
    isSent: Boolean(stored?.sentAt),
    hasUnsentChanges: document.hasUnsentChanges,
    canEditJob,
    canChangeStyle: !isVoid && isActionAllowed(job.status, 'changeStyle'),
    canEditInvoice,
    followsProfile: canEditJob || (canEditInvoice && !stored?.sentAt && !stored?.askedAt),
  };
}

/** As `getDocumentPreview`, but returns null when `target` names nothing. */
export function findDocumentPreview(
  database: Database,
  target: DocumentTarget,
  appLanguage: Language,
  now: Date,
): DocumentPreview | null {
  try {
    return getDocumentPreview(database, target, appLanguage, now);
  } catch (error) {
    if (isRuleError(error, 'jobNotFound') || isRuleError(error, 'documentNotFound')) return null;
    throw error;
  }
}
