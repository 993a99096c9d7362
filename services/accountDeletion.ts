import { ApiError } from '@/api/client';

import type { Account } from './account';
import { sendAccountRequest } from './accountApi';

/** `unconfirmed` means that the server may or may not have deleted the account. */
type DeletionOutcome = 'deleted' | 'offline' | 'signInRequired' | 'unconfirmed';

function getDeletionRequestKey(accountId: string): string {
  return `deletionRequest.${accountId}`;
}

/** True when this phone asked for the deletion and has not learned the outcome. */
export async function hasDeletionRequest({ accountId, adapters }: Account): Promise<boolean> {
  return (await adapters.keyValueStore.getItem(getDeletionRequestKey(accountId))) !== null;
}

export function clearDeletionRequest({ accountId, adapters }: Pick<Account, 'accountId' | 'adapters'>): Promise<void> {
  return adapters.keyValueStore.removeItem(getDeletionRequestKey(accountId));
}

/** Asks the server to delete the account. It erases nothing on the phone. */
export async function requestAccountDeletion(account: Account): Promise<DeletionOutcome> {
  const { keyValueStore, network } = account.adapters;
  if (!(await network.isConnected())) return 'offline';
  await keyValueStore.setItem(getDeletionRequestKey(account.accountId), 'sent');
  try {
    await sendAccountRequest(account, { method: 'DELETE', url: '/account' });
    return 'deleted';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'account_deleted') return 'deleted';
    if (error.status !== 401) return 'unconfirmed';
    await clearDeletionRequest(account);
    return 'signInRequired';
  }
}
