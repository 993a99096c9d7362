import type { ApiSchemas } from '@/api/client';

import type { Account } from './account';
import { startAssetSync } from './assetSync';
import { subscribeToConnectionChanges } from './connectionChanges';
import { listenToServerEvents } from './serverEvents';

export interface AccountSync {
  /** The socket is open only in the foreground. Returning to it catches up. */
  setIsForeground(isForeground: boolean): void;
  stop(): void;
}

/** Keeps the images and the entitlement of `account` in step with the server. It starts in the foreground. */
export function startAccountSync(account: Account, refreshEntitlement: () => void): AccountSync {
  const assetSync = startAssetSync(account);
  let stopListening: (() => void) | undefined;
  let isForeground = true;

  function catchUp(): void {
    assetSync.synchronize();
    refreshEntitlement();
  }

  function handleServerEvent({ type, kind }: ApiSchemas['Event']): void {
    if (type === 'asset_changed') assetSync.synchronize(kind && [kind]);
    if (type === 'entitlement_changed') refreshEntitlement();
    if (type === 'account_deleted') account.events.emit({ type: 'accountDeleted' });
  }

  function reconnect(): void {
    stopListening?.();
    if (!isForeground) return;
    // Some networks block WebSockets, so the images do not wait for one.
    assetSync.synchronize();
    stopListening = listenToServerEvents(account, { onOpen: catchUp, onEvent: handleServerEvent });
  }

  const unsubscribeFromNetwork = subscribeToConnectionChanges(account.adapters.network, (isConnected) => {
    if (isConnected) reconnect();
  });
  const unsubscribeFromAccount = account.events.subscribe(({ type }) => {
    if (type === 'signedInAgain') reconnect();
  });
  reconnect();

  return {
    setIsForeground(isNowForeground) {
      if (isNowForeground === isForeground) return;
      isForeground = isNowForeground;
      reconnect();
    },
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAccount();
      stopListening?.();
      assetSync.stop();
    },
  };
}
