import type { BindParams, Database as SqlJsDatabase } from 'sql.js';

import type { SqliteClient } from '@/adapters/storage';

/** Implements, over sql.js, the expo-sqlite methods that `openDatabase` calls. Foreign keys start off, as on a phone. */
export function createSqlJsClient(sqlite: SqlJsDatabase, onWrite?: () => void): SqliteClient {
  function prepareStatement(source: string): object {
    const statement = sqlite.prepare(source);

    function executeStatement(parameters: BindParams, isRaw: boolean): object {
      const rows: unknown[] = [];
      statement.bind(parameters);
      while (statement.step()) rows.push(isRaw ? statement.get() : statement.getAsObject());
      if (/^\s*select/i.test(source)) return { changes: 0, lastInsertRowId: 0, getAllSync: () => rows };
      const [changes, lastInsertRowId] = sqlite.exec('select changes(), last_insert_rowid()')[0]?.values[0] ?? [];
      onWrite?.();
      return { changes, lastInsertRowId, getAllSync: () => rows };
    }

    return {
      executeSync: (parameters: BindParams) => executeStatement(parameters, false),
      executeForRawResultSync: (parameters: BindParams) => executeStatement(parameters, true),
      finalizeSync: () => void statement.free(),
    };
  }

  return {
    prepareSync: prepareStatement,
    execSync: (source: string) => void sqlite.exec(source),
    closeSync: () => sqlite.close(),
  } as unknown as SqliteClient;
}

/**
 * Returns the database file's bytes. Call it outside a transaction, so never directly from `onWrite`.
 * sql.js reopens the connection to export, which turns foreign keys off, so they are turned on again.
 */
export function exportSqlJsDatabase(sqlite: SqlJsDatabase): Uint8Array {
  const bytes = sqlite.export();
  sqlite.exec('PRAGMA foreign_keys = ON');
  return bytes;
}
