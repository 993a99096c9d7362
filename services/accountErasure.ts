import type { Adapters } from '@/adapters';

import { getAccountDirectory, getGeneratedDirectory } from './account';
import { clearDeletionRequest } from './accountDeletion';
import { getAssetQueueKey } from './assetQueue';
import { clearSession, loadSession, removeLocalAccount } from './session';

const PENDING_ERASURES_KEY = 'pendingErasures';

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
