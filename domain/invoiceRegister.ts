import type { DocumentSnapshot } from './document';
import type { CalendarDate, CurrencyCode, DecimalString, Timestamp } from './primitives';
import type { TaxGroup } from './totals';

/** In order of precedence when two copies of an invoice disagree: a later status is never undone by an earlier one. */
export const REGISTER_STATUSES = ['issued', 'void', 'paid'] as const;

export type RegisterStatus = (typeof REGISTER_STATUSES)[number];

export interface RegisterEntry {
  invoiceNumber: string;
  /** 0, unless a restore brought a different invoice with the same number. */
  duplicateIndex: number;
  status: RegisterStatus;
  title: string;
  issueDate: CalendarDate;
  supplyDate: CalendarDate;
  dueDate: CalendarDate;
  paidDate: CalendarDate | null;
  clientName: string;
  clientCompany: string | null;
  clientTaxNumber: string | null;
  currency: CurrencyCode;
  taxGroups: TaxGroup[];
  subtotal: DecimalString;
  tax: DecimalString;
  total: DecimalString;
  depositAmount: DecimalString | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RegisterMerge {
  /** Every invoice of both sides, once. */
  entries: RegisterEntry[];
  /** The restored invoices that were paid, voided or redated on this phone, in that later state. */
  updatedEntries: RegisterEntry[];
  /** The invoices that only this phone has. */
  localOnlyEntries: RegisterEntry[];
  /** How many of them have a number that the restored side uses for a different invoice. */
  sharedNumberCount: number;
}

/** The fields that never change after issue. The number alone is not enough, because two phones can both issue it. */
type InvoiceKey = Pick<RegisterEntry, 'invoiceNumber' | 'createdAt' | 'title' | 'clientName' | 'currency' | 'total'>;

/** The part of a stored invoice that names its entry in the register. */
export interface RegisteredDocument {
  documentNumber: string;
  createdAt: Timestamp;
  snapshot: DocumentSnapshot;
}

export function getInvoiceKey({ documentNumber, createdAt, snapshot }: RegisteredDocument): InvoiceKey {
  const { title, client, currency, totals } = snapshot;
  return { invoiceNumber: documentNumber, createdAt, title, clientName: client.name, currency, total: totals.total };
}

/** Returns a text that is equal for two copies of one invoice, and for nothing else. */
export function getInvoiceIdentity({
  invoiceNumber,
  createdAt,
  title,
  clientName,
  currency,
  total,
}: InvoiceKey): string {
  return JSON.stringify([invoiceNumber, createdAt, title, clientName, currency, total]);
}

export function getDocumentIdentity(document: RegisteredDocument): string {
  return getInvoiceIdentity(getInvoiceKey(document));
}

function isLaterState(entry: RegisterEntry, other: RegisterEntry): boolean {
  if (entry.status === other.status) return entry.status === 'issued' && entry.updatedAt > other.updatedAt;
  return REGISTER_STATUSES.indexOf(entry.status) > REGISTER_STATUSES.indexOf(other.status);
}

/** The restored entries keep their `duplicateIndex`, and the local ones take the next free one. */
export function mergeRegisters(local: readonly RegisterEntry[], restored: readonly RegisterEntry[]): RegisterMerge {
  const unmatchedLocal = new Map(local.map((entry) => [getInvoiceIdentity(entry), entry]));
  const nextIndexByNumber = new Map<string, number>();
  const updatedEntries: RegisterEntry[] = [];

  const entries = restored.map((restoredEntry) => {
    const { invoiceNumber, duplicateIndex } = restoredEntry;
    nextIndexByNumber.set(invoiceNumber, Math.max(nextIndexByNumber.get(invoiceNumber) ?? 0, duplicateIndex + 1));
    const identity = getInvoiceIdentity(restoredEntry);
    const localEntry = unmatchedLocal.get(identity);
    unmatchedLocal.delete(identity);
    if (!localEntry || !isLaterState(localEntry, restoredEntry)) return restoredEntry;
    const updatedEntry = { ...localEntry, duplicateIndex };
    updatedEntries.push(updatedEntry);
    return updatedEntry;
  });

  const localOnlyEntries = [...unmatchedLocal.values()];
  const sharedNumberCount = localOnlyEntries.filter(({ invoiceNumber }) => nextIndexByNumber.has(invoiceNumber)).length;
  for (const entry of localOnlyEntries) {
    const duplicateIndex = nextIndexByNumber.get(entry.invoiceNumber) ?? 0;
    nextIndexByNumber.set(entry.invoiceNumber, duplicateIndex + 1);
    entries.push({ ...entry, duplicateIndex });
  }
  return { entries, updatedEntries, localOnlyEntries, sharedNumberCount };
}
