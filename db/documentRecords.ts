import { and, desc, eq, gt, inArray, notExists, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { DocumentKind, DocumentSnapshot, EstimateSnapshot, InvoiceSnapshot } from '@/domain/document';
import { RuleError } from '@/domain/ruleError';

import type { Database } from './database';
import { documents } from './schema';

type Snapshots = { estimate: EstimateSnapshot; invoice: InvoiceSnapshot };

export type StoredDocument<Snapshot extends DocumentSnapshot = DocumentSnapshot> = Omit<
  typeof documents.$inferSelect,
  'snapshot'
> & { snapshot: Snapshot };

/** Returns the job's documents of one kind, latest first. */
export function listDocuments<Kind extends DocumentKind>(
  database: Database,
  jobId: string,
  kind: Kind,
): StoredDocument<Snapshots[Kind]>[] {
  return database
    .select()
    .from(documents)
    .where(and(eq(documents.jobId, jobId), eq(documents.kind, kind)))
    .orderBy(desc(documents.revision))
    .all() as StoredDocument<Snapshots[Kind]>[];
}

/** Returns the documents that match `condition` and are the latest of `kind` in their job. */
function listLatestDocuments<Kind extends DocumentKind>(
  database: Database,
  kind: Kind,
  condition: SQL,
): StoredDocument<Snapshots[Kind]>[] {
  const later = alias(documents, 'later');
  const laterRevisions = database
    .select({ revision: later.revision })
    .from(later)
    .where(and(eq(later.jobId, documents.jobId), eq(later.kind, kind), gt(later.revision, documents.revision)));
  return database
    .select()
    .from(documents)
    .where(and(condition, eq(documents.kind, kind), notExists(laterRevisions)))
    .all() as StoredDocument<Snapshots[Kind]>[];
}

/** Returns the latest estimate revision of each of `jobIds` that has one. */
export function listLatestEstimates(database: Database, jobIds: string[]): StoredDocument<EstimateSnapshot>[] {
  return listLatestDocuments(database, 'estimate', inArray(documents.jobId, jobIds));
}

/** Returns the invoices with one of `invoiceNumbers` that are the latest of their job, void ones included. */
export function listLatestInvoices(database: Database, invoiceNumbers: string[]): StoredDocument<InvoiceSnapshot>[] {
  // One JSON parameter holds any number of values, so the table is scanned once.
  const numbers = sql`(select value from json_each(${JSON.stringify(invoiceNumbers)}))`;
  return listLatestDocuments(database, 'invoice', inArray(documents.documentNumber, numbers));
}

/** Returns the job's invoice that is not void. */
export function requireCurrentInvoice(database: Database, jobId: string): StoredDocument<InvoiceSnapshot> {
  const invoice = listDocuments(database, jobId, 'invoice').find((document) => document.voidedAt === null);
  if (!invoice) throw new RuleError('documentNotFound', { jobId });
  return invoice;
}

export function updateDocument(transaction: Database, documentId: string, changes: Partial<StoredDocument>): void {
  transaction.update(documents).set(changes).where(eq(documents.id, documentId)).run();
}
