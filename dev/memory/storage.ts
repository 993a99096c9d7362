import initSqlJs from 'sql.js';

import type { SqliteFiles } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { createSqlJsClient } from '../sqlJsClient';
import { limitToDiskSpace, type RecordStore } from '../standIns/storage';

export function createMemoryRecordStore<Value>(): RecordStore<Value> {
  const records = new Map<string, Value>();
  return {
    get: async (key) => records.get(key),
    set: async (key, value) => void records.set(key, value),
    delete: async (key) => void records.delete(key),
    listKeys: async () => [...records.keys()],
  };
}

/** Databases that outlive their clients, as files do. The clients of one account share a connection, as in expo-sqlite. */
export function createMemorySqliteFiles(simulation: Simulation): SqliteFiles {
  const databases = new Map<string, { sqlite: initSqlJs.Database; openClients: Set<object> }>();
  return {
    async openClient(accountId) {
      const { Database } = await initSqlJs();
      const database = databases.get(accountId) ?? { sqlite: new Database(), openClients: new Set<object>() };
      databases.set(accountId, database);
      if (database.openClients.size === 0) database.sqlite.exec('PRAGMA foreign_keys = OFF');
      const client = limitToDiskSpace(createSqlJsClient(database.sqlite), simulation);
      database.openClients.add(client);

      function getOpenClient(): typeof client {
        if (!database.openClients.has(client)) throw new Error(`the client of accountId "${accountId}" is closed`);
        return client;
      }

      return {
        prepareSync: (sql) => getOpenClient().prepareSync(sql),
        execSync: (sql) => getOpenClient().execSync(sql),
        closeSync: () => void database.openClients.delete(getOpenClient()),
      };
    },
    async deleteDatabase(accountId) {
      const database = databases.get(accountId);
      if (database?.openClients.size) throw new Error(`the database of accountId "${accountId}" is still open`);
      database?.sqlite.close();
      databases.delete(accountId);
    },
  };
}
