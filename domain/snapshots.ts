import { addCalendarDays } from './calendarDate';
import type { DocumentIssuer, DocumentSnapshot, EstimateSnapshot, InvoiceSnapshot } from './document';
import type { BusinessProfile } from './forms/profile';
import type { Job } from './job';
import { isActiveStatus } from './jobStatus';
import { calculateBalanceDue } from './money';
import type { CalendarDate } from './primitives';
import { calculateTotals } from './totals';

type SnapshotContent = Pick<
  DocumentSnapshot,
  'issuer' | 'client' | 'title' | 'siteAddress' | 'notes' | 'taxNote' | 'currency' | 'lineItems' | 'totals'
>;

export function createIssuer(profile: BusinessProfile): DocumentIssuer {
  const { name, addressLines, country, phone, email, taxNumber, taxLabel, paymentInstructions, legalFooter } = profile;
  return { name, addressLines, country, phone, email, taxNumber, taxLabel, paymentInstructions, legalFooter };
}

function createContent(job: Job, profile: BusinessProfile): SnapshotContent {
  return {
    issuer: createIssuer(profile),
    client: {
      name: job.clientName,
      company: job.clientCompany,
      email: job.clientEmail,
      phone: job.clientPhone,
      address: job.clientAddress ?? job.siteAddress,
      taxNumber: job.clientTaxNumber,
    },
    title: job.title,
    siteAddress: job.siteAddress,
    notes: job.notes,
    taxNote: job.taxNote,
    currency: job.currency,
    lineItems: job.lineItems,
    totals: calculateTotals(job.lineItems, job.currency),
  };
}

/** Orders object keys, so that a snapshot that was stored or restored compares equal to a fresh one. */
function sortKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

function serializeEstimateContent(estimate: EstimateSnapshot): string {
  // Estimates do not print the payment instructions.
  const issuer = { ...estimate.issuer, paymentInstructions: null };
  return JSON.stringify({ ...estimate, issuer, revision: null, issueDate: null, validUntil: null }, sortKeys);
}

/** Compares what two estimates print, their revision numbers and dates aside. */
export function hasSameContent(first: EstimateSnapshot, second: EstimateSnapshot): boolean {
  return serializeEstimateContent(first) === serializeEstimateContent(second);
}

/**
 * Returns the estimate to show and share on `today`: `latestRevision` itself while it is valid and matches the job,
 * or once the job is no longer active; otherwise the next revision, which is not stored yet.
 */
export function resolveCurrentEstimate(
  job: Job,
  profile: BusinessProfile,
  latestRevision: EstimateSnapshot | null,
  today: CalendarDate,
): EstimateSnapshot {
  if (latestRevision && !isActiveStatus(job.status)) return latestRevision;
  const nextRevision: EstimateSnapshot = {
    ...createContent(job, profile),
    kind: 'estimate',
    documentNumber: job.estimateNumber,
    revision: (latestRevision?.revision ?? 0) + 1,
    issueDate: today,
    validUntil: addCalendarDays(today, profile.estimateValidityDays),
  };
  const isCurrent =
    latestRevision && latestRevision.validUntil >= today && hasSameContent(latestRevision, nextRevision);
  return isCurrent ? latestRevision : nextRevision;
}

export function createInvoiceSnapshot(
  job: Job,
  profile: BusinessProfile,
  issue: Pick<InvoiceSnapshot, 'documentNumber' | 'issueDate' | 'estimateNumber' | 'replacedNumber'>,
): InvoiceSnapshot {
  const content = createContent(job, profile);
  const { depositAmount, currency } = job;
  return {
    ...content,
    ...issue,
    kind: 'invoice',
    dueDate: addCalendarDays(issue.issueDate, job.paymentTermsDays ?? profile.paymentTermsDays),
    supplyDate: issue.issueDate,
    deposit: depositAmount
      ? { amount: depositAmount, balanceDue: calculateBalanceDue(content.totals.total, depositAmount, currency) }
      : null,
  };
}
