import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteFiles } from '../storage';

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export const deviceSqliteFiles: SqliteFiles = {
  openClient: (accountId) => openDatabaseAsync(getDatabaseName(accountId)),
  async deleteDatabase(accountId) {
    const name = getDatabaseName(accountId);
    // expo-sqlite rejects when the file is missing. Opening creates it.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
