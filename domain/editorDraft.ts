import type { DocumentLine } from './document';
import type { Timestamp } from './primitives';

/** The line item sheet's fields as typed. */
export type LineItemFormValues = DocumentLine;

/** The job editor's fields as typed. Its `lineItems` have already passed the line item schema. */
export interface JobFormValues {
  title: string;
  clientId: string | null;
  clientName: string;
  clientCompany: string;
  clientEmail: string;
  clientPhone: string;
  clientAddress: string;
  clientTaxNumber: string;
  siteAddress: string;
  notes: string;
  taxNote: string;
  currency: string;
  depositAmount: string;
  lineItems: DocumentLine[];
}

/** Unsaved editor input, kept unvalidated so that it survives the process being killed. */
export interface EditorDraft {
  /** Null for a job that has never been saved. */
  jobId: string | null;
  values: JobFormValues;
  /** The open line item sheet. Its `index` is null for a line that is being added. */
  openLineItem: { index: number | null; values: LineItemFormValues } | null;
  updatedAt: Timestamp;
}
