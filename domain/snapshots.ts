import { addCalendarDays } from './calendarDate';
import type { DocumentIssuer, DocumentSnapshot, InvoiceSnapshot } from './document';
import type { BusinessProfile } from './forms/profile';
import type { Job } from './job';
import { calculateBalanceDue } from './money';
import { calculateTotals } from './totals';

export const ENTERED_FIELDS = [
  'issuer',
  'client',
  'title',
  'siteAddress',
  'notes',
  'taxNote',
  'currency',
  'lineItems',
] as const;

/** The part of a snapshot that is copied from the job and the profile. */
export type EnteredContent = Pick<DocumentSnapshot, (typeof ENTERED_FIELDS)[number]>;

export function createIssuer(profile: BusinessProfile): DocumentIssuer {
  const { name, addressLines, country, phone, email, taxNumber, taxLabel, paymentInstructions, legalFooter } = profile;
  return { name, addressLines, country, phone, email, taxNumber, taxLabel, paymentInstructions, legalFooter };
}

export function getEnteredContent(job: Job, profile: BusinessProfile): EnteredContent {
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
  };
}

export function createContent(job: Job, profile: BusinessProfile): EnteredContent & Pick<DocumentSnapshot, 'totals'> {
  return { ...getEnteredContent(job, profile), totals: calculateTotals(job.lineItems, job.currency) };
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
