import { and, count, eq } from 'drizzle-orm';

import { toTimestamp } from '@/domain/calendarDate';
import type { InvoiceSnapshot } from '@/domain/document';
import { getInvoiceKey, type RegisteredDocument, type RegisterEntry } from '@/domain/invoiceRegister';
import type { DateRange } from '@/domain/period';

import type { Database } from './database';
import { invoiceRegister } from './schema';
import { matchDateRange } from './sqlFragments';

/** Returns the invoices issued in `range`, or all of them, by issue date. Void ones are included. */
export function listRegisterEntries(database: Database, range?: DateRange): RegisterEntry[] {
  return database
    .select()
    .from(invoiceRegister)
    .where(matchDateRange(invoiceRegister.issueDate, range))
    .orderBy(invoiceRegister.issueDate, invoiceRegister.invoiceNumber, invoiceRegister.duplicateIndex)
    .all();
}

export function countRegisterEntries(database: Database, range?: DateRange): number {
  return (
    database
      .select({ entryCount: count() })
      .from(invoiceRegister)
      .where(matchDateRange(invoiceRegister.issueDate, range))
      .get()?.entryCount ?? 0
  );
}

export function toRegisterEntry(invoice: InvoiceSnapshot, now: Date): RegisterEntry {
  return {
    ...getInvoiceKey({ documentNumber: invoice.documentNumber, createdAt: toTimestamp(now), snapshot: invoice }),
    duplicateIndex: 0,
    status: 'issued',
    issueDate: invoice.issueDate,
    supplyDate: invoice.supplyDate,
    dueDate: invoice.dueDate,
    paidDate: null,
    clientCompany: invoice.client.company,
    clientTaxNumber: invoice.client.taxNumber,
    taxGroups: invoice.totals.taxGroups,
    subtotal: invoice.totals.subtotal,
    tax: invoice.totals.tax,
    depositAmount: invoice.deposit?.amount ?? null,
    updatedAt: toTimestamp(now),
  };
}

export function updateRegisterEntry(
  transaction: Database,
  invoice: RegisteredDocument,
  changes: Partial<Pick<RegisterEntry, 'status' | 'issueDate' | 'supplyDate' | 'dueDate' | 'paidDate'>>,
  now: Date,
): void {
  const key = getInvoiceKey(invoice);
  const result = transaction
    .update(invoiceRegister)
    .set({ ...changes, updatedAt: toTimestamp(now) })
    .where(
      and(
        eq(invoiceRegister.invoiceNumber, key.invoiceNumber),
        eq(invoiceRegister.createdAt, key.createdAt),
        eq(invoiceRegister.title, key.title),
        eq(invoiceRegister.clientName, key.clientName),
        eq(invoiceRegister.currency, key.currency),
        eq(invoiceRegister.total, key.total),
      ),
    )
    .run();
  if (result.changes === 0) throw new Error(`invoice_register has no row for invoice "${key.invoiceNumber}"`);
}
