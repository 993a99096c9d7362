import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/context/AccountContext';
import { getEntitlement } from '@/db/entitlement';
import { getNextCheckDelayMs } from '@/domain/subscription';
import { subscribeToConnectionChanges } from '@/services/connectionChanges';

import { useAccountEvents } from './useAccountEvents';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useEntitlementCheck } from './useEntitlementCheck';

/** Checks the entitlement at launch and sign-in, on foreground, when connectivity changes, periodically and at expiry. */
export function useEntitlementWatcher(): void {
  const { clock, network } = useAccount().adapters;
  const entitlement = useDatabaseQuery(['storedEntitlement'], getEntitlement);
  const { data: problem, dataUpdatedAt, refetch } = useEntitlementCheck();

  useEffect(() => void refetch(), [refetch]);

  useAccountEvents(({ type }) => {
    if (type === 'signedInAgain') void refetch();
  });

  useEffect(() => subscribeToConnectionChanges(network, () => void refetch()), [network, refetch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  useEffect(() => {
    const shouldRetry = problem === 'offline' || problem === 'unavailable';
    const timer = setTimeout(() => void refetch(), getNextCheckDelayMs(entitlement, clock.getNow(), shouldRetry));
    return () => clearTimeout(timer);
  }, [clock, dataUpdatedAt, entitlement, problem, refetch]);
}
