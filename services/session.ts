import type { Adapters } from '@/adapters';
import type { KeyValueStore } from '@/adapters/storage';

const SESSION_KEY = 'session';
const ACCOUNTS_KEY = 'accounts';

/** Who is signed in. The token is stored apart, so a missing or unreadable token never blocks local work. */
export interface Session {
  accountId: string;
  email: string;
  /** True when the account existed on the server before this sign-in. */
  isExistingAccount: boolean;
  /** True when the account is gone from the server, and is open only so that it can be backed up and erased. */
  isDeleted?: boolean;
}

type SessionStores = Pick<Adapters, 'keyValueStore' | 'tokenStore'>;

export async function loadSession({ keyValueStore }: SessionStores): Promise<Session | null> {
  const json = await keyValueStore.getItem(SESSION_KEY);
  return json ? (JSON.parse(json) as Session) : null;
}

/** Returns the address of each account that has data on this phone, by account id. */
async function loadAccountEmails(keyValueStore: KeyValueStore): Promise<Record<string, string>> {
  return JSON.parse((await keyValueStore.getItem(ACCOUNTS_KEY)) ?? '{}') as Record<string, string>;
}

/** Returns the id of the account that signed in on this phone as `email` and has not been erased, or null. */
export async function findLocalAccountId({ keyValueStore }: SessionStores, email: string): Promise<string | null> {
  const emails = await loadAccountEmails(keyValueStore);
  return Object.keys(emails).find((accountId) => emails[accountId] === email) ?? null;
}

export async function removeLocalAccount({ keyValueStore }: SessionStores, accountId: string): Promise<void> {
  const { [accountId]: _removedEmail, ...emails } = await loadAccountEmails(keyValueStore);
  await keyValueStore.setItem(ACCOUNTS_KEY, JSON.stringify(emails));
}

export async function saveSession(
  { keyValueStore, tokenStore }: SessionStores,
  session: Session,
  token: string,
): Promise<void> {
  const emails = { ...(await loadAccountEmails(keyValueStore)), [session.accountId]: session.email };
  await keyValueStore.setItem(ACCOUNTS_KEY, JSON.stringify(emails));
  await tokenStore.writeToken(token);
  await keyValueStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function clearSession({ keyValueStore, tokenStore }: SessionStores): Promise<void> {
  await keyValueStore.removeItem(SESSION_KEY);
  await tokenStore.deleteToken();
}
