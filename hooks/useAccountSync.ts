import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/context/AccountContext';
import { useLocalization } from '@/context/LocalizationContext';
import { startAccountSync } from '@/services/accountSync';

import { useAccountEvents } from './useAccountEvents';
import { useEntitlementCheck } from './useEntitlementCheck';
import { useToast } from './useToast';

/** Synchronizes the open account while mounted, and shows the results on its screens. */
export function useAccountSync(): void {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const { refetch: checkEntitlement } = useEntitlementCheck();

  useAccountEvents((event) => {
    if (event.type === 'assetDownloaded') void queryClient.invalidateQueries();
    if (event.type === 'assetRefused') showFailure(t(`sync.refused.${event.kind}`));
  });

  useEffect(() => {
    const sync = startAccountSync(account, () => void checkEntitlement());
    // iOS is `inactive` under a system dialog, where the socket stays open.
    const subscription = AppState.addEventListener('change', (state) => sync.setIsForeground(state !== 'background'));
    return () => {
      subscription.remove();
      sync.stop();
    };
  }, [account, checkEntitlement]);
}
