import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../system';

/** React Native's WebSocket takes request headers, which the DOM type does not declare. */
type HeaderWebSocket = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

// `isInternetReachable` is not used: Android reports false on a network that it has not validated yet.
export const deviceNetwork: Network = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected === true,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
  openSocket: (url, token) =>
    new (WebSocket as unknown as HeaderWebSocket)(url, null, { headers: { Authorization: `Bearer ${token}` } }),
};
