import { sql } from 'drizzle-orm';
// The /driver subpath does not import expo-sqlite at run time; the package index does.
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteClient } from '@/adapters/storage';
import { NewerDatabaseError } from '@/domain/storageFault';
import migrations from '@/drizzle/migrations';

import { createFinalizingClient } from './finalizingClient';

export type Database = ExpoSQLiteDatabase;

function assertKnownSchema(database: Database): void {
  const [appliedAt] = database.values<[number]>(sql`select max(created_at) from __drizzle_migrations`).flat();
  const latestKnownAt = Math.max(...migrations.journal.entries.map(({ when }) => when));
  if (Number(appliedAt) > latestKnownAt) throw new NewerDatabaseError(Number(appliedAt), latestKnownAt);
}

/**
 * Applies pending migrations, all or none. Rejects with `NewerDatabaseError` for a later release's database.
 * The caller owns `client` and closes it.
 */
export async function openDatabase(client: SqliteClient): Promise<Database> {
  let firstError: unknown;
  const finalizingClient = createFinalizingClient(client, (error) => (firstError ??= error));
  const database = drizzle(finalizingClient, { casing: 'snake_case' });
  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  client.execSync('PRAGMA foreign_keys = OFF');
  // The migrator replaces a full-disk error with the error of its own rollback.
  await migrate(database, migrations).catch((error: unknown) => Promise.reject(firstError ?? error));
  assertKnownSchema(database);
  client.execSync('PRAGMA foreign_keys = ON');
  return database;
}

function rollBackSavepoint(database: Database): void {
  try {
    database.run(sql`rollback to unit_of_work`);
    database.run(sql`release unit_of_work`);
  } catch {
    // After a full disk or an I/O error, SQLite has already rolled back and the savepoint is gone.
  }
}

/**
 * Runs a synchronous callback atomically; an async callback is a compile-time error. Calls may nest.
 * Drizzle's `transaction()` is not used, because it replaces a full-disk error with the error of its own rollback.
 */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Result extends PromiseLike<unknown> ? never : Result,
): Result {
  database.run(sql`savepoint unit_of_work`);
  try {
    const result = callback(database);
    database.run(sql`release unit_of_work`);
    return result;
  } catch (error) {
    rollBackSavepoint(database);
    throw error;
  }
}
