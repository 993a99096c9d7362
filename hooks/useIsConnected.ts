import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';

/** Whether the phone reports a connection. True until it first answers. */
export function useIsConnected(): boolean {
  const { network } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    const readState = (): void => void network.isConnected().then(setIsConnected, () => setIsConnected(true));
    readState();
    // A change made in the phone's settings can be missed while the app is in the background.
    const subscription = AppState.addEventListener('change', readState);
    const unsubscribe = network.subscribe(setIsConnected);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [network]);

  return isConnected;
}
