import type { Adapters } from '@/adapters';
import { sendRequest, type ApiSchemas } from '@/api/client';
import type { Language } from '@/domain/languages';

import type { Account } from './account';
import { clearSession, findLocalAccountId, saveSession, type Session } from './session';

export interface SignInResult {
  session: Session;
  token: string;
}

/** Has the server mail a code to `email`. Rejects with `ApiError`. */
export async function requestSignInCode({ apiUrl }: Adapters, email: string, language: Language): Promise<void> {
  const data: ApiSchemas['SignInCodeRequest'] = { email, language };
  await sendRequest({ apiUrl }, { method: 'POST', url: '/auth/code', data });
}

/** Exchanges `code` for a session, and stores nothing. Rejects with `ApiError`. */
export async function verifySignInCode({ apiUrl }: Adapters, email: string, code: string): Promise<SignInResult> {
  const data: ApiSchemas['SessionRequest'] = { email, code };
  const response = await sendRequest<ApiSchemas['Session']>({ apiUrl }, { method: 'POST', url: '/auth/session', data });
  const { token, accountId, isExistingAccount } = response.data;
  return { token, session: { accountId, email, isExistingAccount } };
}

/** Revokes `token` in the background. If the server is unreachable, the token stays valid until it expires. */
function revokeToken({ apiUrl }: Adapters, token: string): void {
  sendRequest({ apiUrl, token }, { method: 'DELETE', url: '/auth/session' }).catch(() => undefined);
}

/**
 * Stores and returns the session of a sign-in. When the address named another account on this phone, that account was
 * deleted while the phone was signed out. It opens instead, or its data could be neither backed up nor erased.
 */
export async function signIn(adapters: Adapters, { session, token }: SignInResult): Promise<Session> {
  const accountId = (await findLocalAccountId(adapters, session.email)) ?? session.accountId;
  const openedSession = accountId === session.accountId ? session : { ...session, accountId, isDeleted: true };
  await saveSession(adapters, openedSession, token);
  if (openedSession.isDeleted) revokeToken(adapters, token);
  return openedSession;
}

/** Forgets the session and its token without waiting for the server. */
export async function signOut(adapters: Adapters): Promise<void> {
  const token = await adapters.tokenStore.readToken().catch(() => null);
  await clearSession(adapters);
  if (token) revokeToken(adapters, token);
}

/**
 * Stores the token of a new sign-in to the open `account`, and returns true.
 * Returns false when the address now names another account, which means that `account` was deleted.
 */
export async function renewToken(account: Account, { session, token }: SignInResult): Promise<boolean> {
  if (session.accountId !== account.accountId) {
    revokeToken(account.adapters, token);
    account.events.emit({ type: 'accountDeleted' });
    return false;
  }
  await account.adapters.tokenStore.writeToken(token);
  account.events.emit({ type: 'signedInAgain' });
  return true;
}
