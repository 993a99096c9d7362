import { addCalendarDays } from './calendarDate';
import type { EstimateSnapshot } from './document';
import type { BusinessProfile } from './forms/profile';
import type { Job } from './job';
import { isActiveStatus } from './jobStatus';
import type { CalendarDate, Timestamp } from './primitives';
import { createContent, ENTERED_FIELDS, type EnteredContent, getEnteredContent } from './snapshots';

/** Compares JSON values. Key order is ignored, because a stored or restored snapshot can have another. */
function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  const keys = Object.keys(first);
  return keys.length === Object.keys(second).length && keys.every((key) => isDeepEqual(first[key], second[key]));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares what two estimates print, their numbers and dates aside. The totals follow from the other fields. */
export function hasSameContent(first: EnteredContent, second: EnteredContent): boolean {
  // Estimates do not print the payment instructions.
  const issuer = { ...first.issuer, paymentInstructions: second.issuer.paymentInstructions };
  return ENTERED_FIELDS.every((field) => isDeepEqual(field === 'issuer' ? issuer : first[field], second[field]));
}

/** A revision stays current while it is valid and prints what the job and the profile hold. */
function isRevisionCurrent(
  revision: EstimateSnapshot,
  job: Job,
  profile: BusinessProfile,
  today: CalendarDate,
): boolean {
  return revision.validUntil >= today && hasSameContent(revision, getEnteredContent(job, profile));
}

/**
 * Returns the estimate to show and share on `today`: `latestRevision` itself while it is current,
 * or once the job is no longer active; otherwise the next revision, which is not stored yet.
 */
export function resolveCurrentEstimate(
  job: Job,
  profile: BusinessProfile,
  latestRevision: EstimateSnapshot | null,
  today: CalendarDate,
): EstimateSnapshot {
  if (latestRevision && (!isActiveStatus(job.status) || isRevisionCurrent(latestRevision, job, profile, today))) {
    return latestRevision;
  }
  return {
    ...createContent(job, profile),
    kind: 'estimate',
    documentNumber: job.estimateNumber,
    revision: (latestRevision?.revision ?? 0) + 1,
    issueDate: today,
    validUntil: addCalendarDays(today, profile.estimateValidityDays),
  };
}

/** True for an active job whose client was sent a revision of the estimate. No other job has unsent changes. */
export function hasOpenEstimate(job: Pick<Job, 'status' | 'estimateSharedAt'>): boolean {
  return isActiveStatus(job.status) && job.estimateSharedAt !== null;
}

/** "Changes not sent": the client was sent a revision of an active job's estimate, but not the current one. */
export function hasUnsentChanges(
  job: Job,
  profile: BusinessProfile,
  latestRevision: { snapshot: EstimateSnapshot; sentAt: Timestamp | null } | null,
  today: CalendarDate,
): boolean {
  if (!hasOpenEstimate(job)) return false;
  return !latestRevision?.sentAt || !isRevisionCurrent(latestRevision.snapshot, job, profile, today);
}
