import type { SQLiteBindParams, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteClient } from '@/adapters/storage';

interface BufferedResult {
  changes: number;
  lastInsertRowId: number;
  getAllSync(): unknown[];
  getFirstSync(): unknown;
}

/**
 * Drizzle's expo driver prepares a statement for each query and never finalizes it, and expo-sqlite frees
 * statements only when the database closes. This client reads each result whole and finalizes its statement.
 */
export function createFinalizingClient(client: SqliteClient, onError: (error: unknown) => void): SQLiteDatabase {
  function executeStatement(source: string, parameters: SQLiteBindParams, isRaw: boolean): BufferedResult {
    let statement: SQLiteStatement | undefined;
    try {
      statement = client.prepareSync(source);
      const result = isRaw ? statement.executeForRawResultSync(parameters) : statement.executeSync(parameters);
      const rows: unknown[] = result.getAllSync();
      const { changes, lastInsertRowId } = result;
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    } catch (error) {
      onError(error);
      throw error;
    } finally {
      statement?.finalizeSync();
    }
  }

  return {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) => executeStatement(source, parameters, false),
      executeForRawResultSync: (parameters: SQLiteBindParams) => executeStatement(source, parameters, true),
    }),
  } as unknown as SQLiteDatabase;
}
