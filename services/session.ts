import type { Adapters } from '@/adapters';

const SESSION_KEY = 'session';

/** Who is signed in. The token is stored apart, so a missing or unreadable token never blocks local work. */
export interface Session {
  accountId: string;
  email: string;
  /** True when the account existed on the server before this sign-in. */
  isExistingAccount: boolean;
}

type SessionStores = Pick<Adapters, 'keyValueStore' | 'tokenStore'>;

export async function loadSession({ keyValueStore }: SessionStores): Promise<Session | null> {
  const json = await keyValueStore.getItem(SESSION_KEY);
  return json ? (JSON.parse(json) as Session) : null;
}

export async function saveSession(
  { keyValueStore, tokenStore }: SessionStores,
  session: Session,
  token: string,
): Promise<void> {
  await tokenStore.writeToken(token);
  await keyValueStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function clearSession({ keyValueStore, tokenStore }: SessionStores): Promise<void> {
  await keyValueStore.removeItem(SESSION_KEY);
  await tokenStore.deleteToken();
}
