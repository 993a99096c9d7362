import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError, isUnauthorized, sendRequest } from '@/api/client';

import type { Account } from './account';
import { loadSession } from './session';

/** Returns the token of `account`, and never that of an account that signed in after it. Rejects with `ApiError`. */
export async function readAccountToken({ accountId, adapters }: Account): Promise<string> {
  // Secure storage fails while the phone is locked, which is as temporary as being offline.
  const token = await adapters.tokenStore.readToken().catch(() => {
    throw new ApiError('unreachable', null);
  });
  // A sign-in stores its token before its session, so the session is read second.
  const session = await loadSession(adapters);
  if (session?.accountId === accountId && session.isDeleted) throw new ApiError('account_deleted', 401);
  if (!token || session?.accountId !== accountId) throw new ApiError('unauthorized', 401);
  return token;
}

/**
 * Sends a request as `account`. Rejects with `ApiError`.
 * `account_deleted` opens the deleted-account screen, and `unauthorized` on a write shows the sign-in banner.
 * A read never shows it, because nothing of the user's is waiting on one.
 */
export async function sendAccountRequest<Body>(
  account: Account,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const { adapters, events } = account;
  try {
    const response = await sendRequest<Body>(
      { apiUrl: adapters.apiUrl, token: await readAccountToken(account) },
      config,
    );
    events.emit({ type: 'tokenAccepted' });
    return response;
  } catch (error) {
    if (isUnauthorized(error)) {
      const isWrite = (config.method ?? 'GET').toUpperCase() !== 'GET';
      if (error.code === 'account_deleted') events.emit({ type: 'accountDeleted' });
      else if (isWrite) events.emit({ type: 'signInRequired' });
    }
    // The server looks for an image only after it has accepted the token.
    if (error instanceof ApiError && error.code === 'asset_not_found') events.emit({ type: 'tokenAccepted' });
    throw error;
  }
}
