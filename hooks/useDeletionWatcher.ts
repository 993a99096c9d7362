import { router } from 'expo-router';
import { useRef } from 'react';

import { useAccount } from '@/context/AccountContext';
import { clearDeletionRequest, hasDeletionRequest } from '@/services/accountDeletion';

import { useAccountEvents } from './useAccountEvents';
import { useEraseAccount } from './useEraseAccount';
import { useHasProfile } from './useProfile';

/** Once the server reports the account as deleted, erases it if this phone asked, and offers a backup first if not. */
export function useDeletionWatcher(): void {
  const account = useAccount();
  const hasProfile = useHasProfile();
  const eraseAccount = useEraseAccount();
  // Every request in flight reports the deletion.
  const isHandled = useRef(false);

  async function handleDeletion(): Promise<void> {
    isHandled.current = true;
    const hasAsked = await hasDeletionRequest(account).catch(() => false);
    // Before first run there is nothing to back up.
    if (hasAsked || !hasProfile) await eraseAccount();
    else router.push('/account-deleted');
  }

  useAccountEvents(({ type }) => {
    if (isHandled.current) return;
    if (type === 'accountDeleted') void handleDeletion();
    // The account outlived any request of this phone, so a later deletion is another phone's.
    if (type === 'tokenAccepted') clearDeletionRequest(account).catch(() => undefined);
  });
}
