import type { KeyValueStore, SqliteClient, TokenStore } from '@/adapters/storage';

import type { Simulation } from '../simulation';

/** Where a stand-in keeps its records: a `Map` in tests, IndexedDB in a browser. */
export interface RecordStore<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

const TOKEN_KEY = 'token';
const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|alter|drop|create(?! table if not exists))\b/i;

export function assertDiskHasSpace(simulation: Simulation): void {
  if (simulation.getSettings().isDiskFull) throw new Error('database or disk is full');
}

export function createKeyValueStore(records: RecordStore<string>, simulation: Simulation): KeyValueStore {
  return {
    getItem: async (key) => (await records.get(key)) ?? null,
    async setItem(key, value) {
      assertDiskHasSpace(simulation);
      await records.set(key, value);
    },
    removeItem: (key) => records.delete(key),
  };
}

export function createTokenStore(records: RecordStore<string>, simulation: Simulation): TokenStore {
  return {
    async readToken() {
      if (simulation.getSettings().isPhoneLocked) throw new Error('secure storage is unavailable: the phone is locked');
      return (await records.get(TOKEN_KEY)) ?? null;
    },
    writeToken: (token) => records.set(TOKEN_KEY, token),
    deleteToken: () => records.delete(TOKEN_KEY),
  };
}

/** Makes the write statements of `client` fail while the simulated disk is full. */
export function limitToDiskSpace(client: SqliteClient, simulation: Simulation): SqliteClient {
  return {
    ...client,
    prepareSync(sql) {
      if (WRITE_STATEMENT.test(sql)) assertDiskHasSpace(simulation);
      return client.prepareSync(sql);
    },
  };
}
