import type { ApiSchemas } from '@/api/client';

import type { Account } from './account';
import { startAssetSync } from './assetSync';
import { subscribeToConnectionChanges } from './connectionChanges';
import { listenToServerEvents } from './serverEvents';

export interface AccountSync {
  /** The socket is open only in the foreground. Returning to it synchronizes again. */
  setIsForeground(isForeground: boolean): void;
  stop(): void;
}

/** Keeps the images and the entitlement of `account` in step with the server. It starts in the foreground. */
export function startAccountSync(account: Account, refreshEntitlement: () => void): AccountSync {
  const assetSync = startAssetSync(account);
  let stopListening: (() => void) | undefined;
  let isForeground = true;

  function synchronizeAll(): void {
    assetSync.synchronizeAssets();
    refreshEntitlement();
  }

  function handleServerEvent({ type, kind }: ApiSchemas['Event']): void {
    if (type === 'asset_changed') assetSync.synchronizeAssets(kind && [kind]);
    if (type === 'entitlement_changed') refreshEntitlement();
    if (type === 'account_deleted') account.events.emit({ type: 'accountDeleted' });
  }

  function restartConnection(): void {
    stopListening?.();
    if (!isForeground) return;
    // Some networks block WebSockets, so the images do not wait for one.
    assetSync.synchronizeAssets();
    stopListening = listenToServerEvents(account, { onOpen: synchronizeAll, onEvent: handleServerEvent });
  }

  const unsubscribeFromNetwork = subscribeToConnectionChanges(account.adapters.network, (isConnected) => {
    if (isConnected) restartConnection();
  });
  const unsubscribeFromAccount = account.events.subscribe(({ type }) => {
    if (type === 'signedInAgain') restartConnection();
  });
  restartConnection();

  return {
    setIsForeground(isNowForeground) {
      if (isNowForeground === isForeground) return;
      isForeground = isNowForeground;
      restartConnection();
    },
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAccount();
      stopListening?.();
      assetSync.stop();
    },
  };
}
