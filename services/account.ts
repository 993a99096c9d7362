import type { Adapters } from '@/adapters';
import { openDatabase, type Database } from '@/db/database';

import { createAccountEvents, type AccountEvents } from './accountEvents';
import type { Session } from './session';

/** An account's local storage, opened. Services take it as their first argument. */
export interface Account {
  accountId: string;
  adapters: Adapters;
  database: Database;
  /** The `FileStore` directory that holds the account's images. */
  directory: string;
  /** The directory of its PDFs, exports and copies, which would push Android's system backup over its quota. */
  generatedDirectory: string;
  events: AccountEvents;
  closeDatabase(): void;
}

export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getGeneratedDirectory(accountId: string): string {
  return `generated/${accountId}`;
}

export async function openAccount(adapters: Adapters, { accountId }: Pick<Session, 'accountId'>): Promise<Account> {
  const client = await adapters.sqlite.openClient(accountId);
  try {
    const database = await openDatabase(client);
    return {
      accountId,
      adapters,
      database,
      directory: getAccountDirectory(accountId),
      generatedDirectory: getGeneratedDirectory(accountId),
      events: createAccountEvents(),
      closeDatabase: () => client.closeSync(),
    };
  } catch (error) {
    client.closeSync();
    throw error;
  }
}
