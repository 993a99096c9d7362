import type { KeyValueStore, TokenStore } from '@/adapters/storage';

import type { Simulation } from '../simulation';

/** Where a stand-in keeps its records: a `Map` in tests, IndexedDB in a browser. */
export interface RecordStore<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

const TOKEN_KEY = 'token';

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
