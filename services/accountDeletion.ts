import type { Adapters } from '@/adapters';
import { ApiError } from '@/api/client';

import { getAccountDirectory, getGeneratedDirectory, type Account } from './account';
import { sendAccountRequest } from './accountApi';
import { getAssetQueueKey } from './assetQueue';
import { clearSession, loadSession, removeLocalAccount } from './session';

const PENDING_ERASURES_KEY = 'pendingErasures';

/** `unconfirmed` means that the server may or may not have deleted the account. */
export type DeletionOutcome = 'deleted' | 'offline' | 'signInRequired' | 'unconfirmed';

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

async function listPendingErasures({ keyValueStore }: Adapters): Promise<string[]> {
  return JSON.parse((await keyValueStore.getItem(PENDING_ERASURES_KEY)) ?? '[]') as string[];
}

function savePendingErasures({ keyValueStore }: Adapters, accountIds: string[]): Promise<void> {
  return keyValueStore.setItem(PENDING_ERASURES_KEY, JSON.stringify(accountIds));
}

/** Records that the data of `accountId` must go, so that the next start finishes an interrupted erase. */
export async function scheduleErasure(adapters: Adapters, accountId: string): Promise<void> {
  await savePendingErasures(adapters, [...new Set([...(await listPendingErasures(adapters)), accountId])]);
}

/** Erases everything that the phone holds of each scheduled account. Their databases must be closed. */
export async function finishErasures(adapters: Adapters): Promise<void> {
  for (const accountId of await listPendingErasures(adapters)) {
    if ((await loadSession(adapters))?.accountId === accountId) await clearSession(adapters);
    await adapters.sqlite.deleteDatabase(accountId);
    await adapters.files.deleteDirectory(getAccountDirectory(accountId));
    await adapters.files.deleteDirectory(getGeneratedDirectory(accountId));
    await adapters.files.clearCache();
    await adapters.keyValueStore.removeItem(getAssetQueueKey(accountId));
    await clearDeletionRequest({ accountId, adapters });
    await removeLocalAccount(adapters, accountId);
    const pendingIds = await listPendingErasures(adapters);
    await savePendingErasures(
      adapters,
      pendingIds.filter((pendingId) => pendingId !== accountId),
    );
  }
}
