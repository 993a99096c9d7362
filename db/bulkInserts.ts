import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '@/domain/batches';

import type { Database } from './database';

/** An insert whose SQL is built and not yet run. Building is the slow part, so it can precede the transaction. */
export interface PreparedInsert {
  run(): unknown;
}

export function prepareInserts<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): PreparedInsert[] {
  return splitIntoBatches(rows).map((batch) => database.insert(table).values(batch).prepare());
}

export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  for (const insert of prepareInserts(database, table, rows)) insert.run();
}
