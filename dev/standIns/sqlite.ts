import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqliteClient, SqliteFiles } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { createSqlJsClient } from '../sqlJsClient';
import { assertDiskHasSpace } from './storage';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|alter|drop|create(?! table if not exists))\b/i;

interface SqliteBackend {
  loadDatabase(accountId: string): Promise<SqlJsDatabase>;
  onWrite?(accountId: string, sqlite: SqlJsDatabase): void;
  onDelete?(accountId: string): Promise<void>;
}

interface Connection {
  sqlite: Promise<SqlJsDatabase>;
  clientCount: number;
}

/** Databases that outlive their clients, as files do. The clients of one account share a connection, as in expo-sqlite. */
export function createSqliteFiles(backend: SqliteBackend, simulation: Simulation): SqliteFiles {
  const connections = new Map<string, Connection>();
  return {
    async openClient(accountId) {
      const connection = connections.get(accountId) ?? { sqlite: backend.loadDatabase(accountId), clientCount: 0 };
      connections.set(accountId, connection);
      const sqlite = await connection.sqlite;
      if (connection.clientCount++ === 0) sqlite.exec('PRAGMA foreign_keys = OFF');
      const client = createSqlJsClient(sqlite, () => backend.onWrite?.(accountId, sqlite));
      let isClosed = false;

      function getOpenClient(): SqliteClient {
        if (isClosed) throw new Error(`the client of accountId "${accountId}" is closed`);
        return client;
      }

      return {
        prepareSync(sql) {
          if (WRITE_STATEMENT.test(sql)) assertDiskHasSpace(simulation);
          return getOpenClient().prepareSync(sql);
        },
        execSync: (sql) => getOpenClient().execSync(sql),
        closeSync() {
          getOpenClient();
          isClosed = true;
          connection.clientCount--;
        },
      };
    },
    async deleteDatabase(accountId) {
      const connection = connections.get(accountId);
      if (connection?.clientCount) throw new Error(`the database of accountId "${accountId}" is still open`);
      connections.delete(accountId);
      (await connection?.sqlite)?.close();
      await backend.onDelete?.(accountId);
    },
  };
}
