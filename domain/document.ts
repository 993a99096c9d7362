import type { AssetKind } from './assets';
import type { FormatId } from './formats';
import type { Language } from './languages';
import type { CalendarDate, CountryCode, CurrencyCode, DecimalString } from './primitives';
import type { PricedLine, Totals } from './totals';

export const DOCUMENT_KINDS = ['estimate', 'invoice'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface DocumentIssuer {
  name: string;
  addressLines: string[];
  country: CountryCode;
  phone: string | null;
  email: string | null;
  taxNumber: string | null;
  /** The tax's name, such as "VAT". Null prints the document language's own term. */
  taxLabel: string | null;
  paymentInstructions: string | null;
  legalFooter: string | null;
}

interface DocumentClient {
  /** Empty when the job names no client. */
  name: string;
  company: string | null;
  email: string | null;
  phone: string | null;
  /** The billing address, or the site address when the job has no billing address. */
  address: string | null;
  taxNumber: string | null;
}

export interface DocumentLine extends PricedLine {
  description: string;
  unit: string;
}

interface SnapshotContent {
  issuer: DocumentIssuer;
  client: DocumentClient;
  title: string;
  siteAddress: string | null;
  notes: string | null;
  taxNote: string | null;
  currency: CurrencyCode;
  lineItems: DocumentLine[];
  totals: Totals;
  issueDate: CalendarDate;
}

export interface EstimateSnapshot extends SnapshotContent {
  kind: 'estimate';
  /** Null until the number is reserved for the first share; the document then prints "Draft". */
  documentNumber: string | null;
  revision: number;
  validUntil: CalendarDate;
}

export interface InvoiceSnapshot extends SnapshotContent {
  kind: 'invoice';
  documentNumber: string;
  dueDate: CalendarDate;
  supplyDate: CalendarDate;
  estimateNumber: string | null;
  /** The number of the shared invoice that was voided when the job was reopened. */
  replacedNumber: string | null;
  deposit: { amount: DecimalString; balanceDue: DecimalString } | null;
}

/** Everything that a document prints. It is stored as JSON, so a change here is a change of the stored format. */
export type DocumentSnapshot = EstimateSnapshot | InvoiceSnapshot;

/** A snapshot with the choices and states that are applied at render time. */
export interface PrintableDocument {
  snapshot: DocumentSnapshot;
  formatId: FormatId;
  language: Language;
  /** Data URIs of the images to print. */
  images: Partial<Record<AssetKind, string>>;
  isVoid: boolean;
  paidDate: CalendarDate | null;
}
