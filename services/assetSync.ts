import { isUnauthorized } from '@/api/client';
import { ASSET_KINDS, type AssetKind } from '@/domain/assets';

import type { Account } from './account';
import { transferAsset } from './assetTransfer';
import { createBackoffTimer } from './backoffTimer';

interface AssetSync {
  /** Brings `kinds` in step with the server now, and retries with backoff until they are. Defaults to all kinds. */
  synchronizeAssets(kinds?: readonly AssetKind[]): void;
  stop(): void;
}

/** Runs the transfers of `account` one at a time, starting one whenever a change is queued. */
export function startAssetSync(account: Account): AssetSync {
  const abortController = new AbortController();
  const { signal } = abortController;
  const dueKinds = new Set<AssetKind>();
  const failedKinds = new Set<AssetKind>();
  const retryTimer = createBackoffTimer(() => void runTransfers([...failedKinds]));
  let isRunning = false;

  /** Returns false when the transfer must be retried. After a 401, only a new sign-in can help. */
  async function attemptTransfer(kind: AssetKind): Promise<boolean> {
    try {
      if (!(await account.adapters.network.isConnected())) return false;
      await transferAsset(account, kind, signal);
      return true;
    } catch (error) {
      return isUnauthorized(error);
    }
  }

  async function runTransfers(kinds: readonly AssetKind[]): Promise<void> {
    kinds.forEach((kind) => dueKinds.add(kind));
    if (isRunning) return;
    isRunning = true;
    // The loop also reaches the kinds that are added while it waits.
    for (const kind of dueKinds) {
      if (signal.aborted) return;
      dueKinds.delete(kind);
      if (await attemptTransfer(kind)) failedKinds.delete(kind);
      else failedKinds.add(kind);
    }
    isRunning = false;
    if (failedKinds.size > 0 && !signal.aborted) retryTimer.schedule();
  }

  function synchronizeAssets(kinds: readonly AssetKind[] = ASSET_KINDS): void {
    retryTimer.reset();
    void runTransfers(kinds);
  }

  const unsubscribe = account.events.subscribe((event) => {
    if (event.type === 'assetQueued') synchronizeAssets(event.kinds);
  });

  return {
    synchronizeAssets,
    stop() {
      abortController.abort();
      retryTimer.reset();
      unsubscribe();
    },
  };
}
