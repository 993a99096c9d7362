import initSqlJs from 'sql.js';

import type { SqliteFiles } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { createSqliteFiles } from '../standIns/sqlite';
import type { RecordStore } from '../standIns/storage';

export function createMemoryRecordStore<Value>(): RecordStore<Value> {
  const records = new Map<string, Value>();
  return {
    get: async (key) => records.get(key),
    set: async (key, value) => void records.set(key, value),
    delete: async (key) => void records.delete(key),
    listKeys: async () => [...records.keys()],
  };
}

export function createMemorySqliteFiles(simulation: Simulation): SqliteFiles {
  return createSqliteFiles({ loadDatabase: async () => new (await initSqlJs()).Database() }, simulation);
}
