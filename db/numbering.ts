import { eq } from 'drizzle-orm';

import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import { parseInput } from '@/domain/forms/fields';
import { numberingSchema, toNumberingFormValues } from '@/domain/forms/numbering';
import {
  type Counter,
  DEFAULT_NUMBERING,
  formatDocumentNumber,
  type Numbering,
  skipIssuedNumbers,
} from '@/domain/numbering';

import { type Database, runTransaction } from './database';
import { counters, estimateRegister, invoiceRegister } from './schema';

const ISSUED_NUMBER_COLUMNS = { estimate: estimateRegister.estimateNumber, invoice: invoiceRegister.invoiceNumber };

function findUnusedCounter(database: Database, kind: DocumentKind, counter: Counter): Counter {
  const column = ISSUED_NUMBER_COLUMNS[kind];
  return skipIssuedNumbers(
    counter,
    (documentNumber) =>
      database.select({ column }).from(column.table).where(eq(column, documentNumber)).get() !== undefined,
  );
}

function getCounter(database: Database, kind: DocumentKind): Counter {
  const storedCounter = database.select().from(counters).where(eq(counters.kind, kind)).get();
  return findUnusedCounter(database, kind, storedCounter ?? DEFAULT_NUMBERING[kind]);
}

function writeCounter(database: Database, kind: DocumentKind, counter: Counter): void {
  database
    .insert(counters)
    .values({ kind, ...counter })
    .onConflictDoUpdate({ target: counters.kind, set: counter })
    .run();
}

/** Returns the numbers that the next documents will get, already past any that were issued. */
export function getNumbering(database: Database): Numbering {
  return { estimate: getCounter(database, 'estimate'), invoice: getCounter(database, 'invoice') };
}

/** Returns what was stored: a next number that was already issued is advanced to the first unused one. */
export function saveNumbering(database: Database, input: Numbering): Numbering {
  const numbering = parseInput(numberingSchema, toNumberingFormValues(input));
  return runTransaction(database, (transaction) => {
    for (const kind of DOCUMENT_KINDS) {
      writeCounter(transaction, kind, findUnusedCounter(transaction, kind, numbering[kind]));
    }
    return getNumbering(transaction);
  });
}

export function getNextDocumentNumber(database: Database, kind: DocumentKind): string {
  return formatDocumentNumber(getCounter(database, kind));
}

/** Advances the counter. The caller adds the number to its register in the same transaction. */
export function allocateDocumentNumber(transaction: Database, kind: DocumentKind): string {
  const counter = getCounter(transaction, kind);
  writeCounter(transaction, kind, { ...counter, nextNumber: counter.nextNumber + 1 });
  return formatDocumentNumber(counter);
}
