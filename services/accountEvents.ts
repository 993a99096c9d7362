import type { AssetKind } from '@/domain/assets';

export type AccountEvent =
  /** The server accepted the account's token. */
  | { type: 'tokenAccepted' }
  /** A change could not be sent, because the token is missing, expired or revoked. */
  | { type: 'signInRequired' }
  | { type: 'signedInAgain' }
  | { type: 'accountDeleted' }
  | { type: 'assetQueued'; kinds: readonly AssetKind[] }
  | { type: 'assetDownloaded' }
  /** The server refused a queued change, which was dropped. */
  | { type: 'assetRefused'; kind: AssetKind };

/** Carries what services learn in the background to the screens of one account. */
export interface AccountEvents {
  emit(event: AccountEvent): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: AccountEvent) => void): () => void;
}

export function createAccountEvents(): AccountEvents {
  const listeners = new Set<(event: AccountEvent) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
