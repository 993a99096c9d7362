import { Asset } from 'expo-asset';
import { createStore, del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteFiles } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { createSqlJsClient, exportSqlJsDatabase } from '../sqlJsClient';
import { limitToDiskSpace, type RecordStore } from '../standIns/storage';

let pendingSaves: Promise<unknown> = Promise.resolve();

/** Resolves when every SQLite change so far is in IndexedDB. A reload before then would lose it. */
export async function waitForDatabaseSaves(): Promise<void> {
  await pendingSaves;
}

export function createIndexedDbRecordStore<Value>(name: string): RecordStore<Value> {
  const store = createStore(`siteslip-${name}`, 'records');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    listKeys: () => keys<string>(store),
  };
}

/** sql.js databases that are written to `records` after each change. */
export function createBrowserSqliteFiles(records: RecordStore<Uint8Array>, simulation: Simulation): SqliteFiles {
  return {
    async openClient(accountId) {
      const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
      const sqlite = new Database(await records.get(accountId));
      let hasUnsavedChanges = false;

      function saveChanges(): void {
        if (!hasUnsavedChanges) return;
        hasUnsavedChanges = false;
        pendingSaves = Promise.all([pendingSaves, records.set(accountId, exportSqlJsDatabase(sqlite))]);
      }

      // Transactions are synchronous, so a microtask always runs outside them.
      const client = createSqlJsClient(sqlite, () => {
        hasUnsavedChanges = true;
        queueMicrotask(saveChanges);
      });
      return {
        ...limitToDiskSpace(client, simulation),
        closeSync() {
          saveChanges();
          client.closeSync();
        },
      };
    },
    deleteDatabase: (accountId) => records.delete(accountId),
  };
}
