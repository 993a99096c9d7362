import type { Network } from '@/adapters/system';

/** As `network.subscribe`, without repeats: Android reports the same state on each change of signal strength. */
export function subscribeToConnectionChanges(network: Network, listener: (isConnected: boolean) => void): () => void {
  let wasConnected: boolean | undefined;
  return network.subscribe((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
}
