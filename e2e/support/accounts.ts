import { randomUUID } from 'node:crypto';

import { sendRequest, type ApiSchemas } from '@/api/client';
import type { SignInMail } from '@/dev/devControls';
import type { Credentials } from '@/dev/startingState';

import { API_URL } from './environment';

const connection = { apiUrl: API_URL };

export function createUniqueEmail() {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code in the dev server's latest mail to `email`. */
export async function fetchSignInCode(email: string) {
  return (await sendRequest<SignInMail>(connection, { url: '/dev/outbox/latest', params: { email } })).data.code;
}

/** Signs in through the API, which creates the account if `email` is new. */
export async function createCredentials(email = createUniqueEmail()): Promise<Credentials> {
  await sendRequest(connection, { method: 'POST', url: '/auth/code', data: { email } });
  const { data } = await sendRequest<ApiSchemas['Session']>(connection, {
    method: 'POST',
    url: '/auth/session',
    data: { email, code: await fetchSignInCode(email) },
  });
  return {
    token: data.token,
    session: { email, accountId: data.accountId, isExistingAccount: data.isExistingAccount },
  };
}
