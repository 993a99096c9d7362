import { Asset } from 'expo-asset';
import { createStore, del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteFiles } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { exportSqlJsDatabase } from '../sqlJsClient';
import { createSqliteFiles } from '../standIns/sqlite';
import type { RecordStore } from '../standIns/storage';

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
  const unsavedAccountIds = new Set<string>();
  return createSqliteFiles(
    {
      async loadDatabase(accountId) {
        const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
        return new Database(await records.get(accountId));
      },
      onWrite(accountId, sqlite) {
        if (unsavedAccountIds.has(accountId)) return;
        unsavedAccountIds.add(accountId);
        // Transactions are synchronous, so a microtask always runs outside them.
        const save = Promise.resolve().then(() => {
          unsavedAccountIds.delete(accountId);
          return records.set(accountId, exportSqlJsDatabase(sqlite));
        });
        pendingSaves = Promise.all([pendingSaves, save]);
      },
      onDelete: (accountId) => records.delete(accountId),
    },
    simulation,
  );
}
