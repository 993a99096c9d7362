import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Network } from '@/adapters/system';

import type { Simulation } from '../simulation';
import { SimulatedSocket } from './SimulatedSocket';

const platformAdapters = axios.defaults.adapter;
const transportsByApiUrl = new Map<string | undefined, AxiosAdapter>();

const sendOverNetwork: AxiosAdapter = (config) => axios.getAdapter(platformAdapters)(config);

/**
 * Routes the requests of axios clients created later with the `baseURL` `apiUrl` through `transport`,
 * and fails them while the simulated phone is offline.
 */
export function routeApiRequests(apiUrl: string, simulation: Simulation, transport = sendOverNetwork): void {
  transportsByApiUrl.set(apiUrl, async (config) => {
    if (!simulation.getSettings().isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return transport(config);
  });
  axios.defaults.adapter = (config) => (transportsByApiUrl.get(config.baseURL) ?? sendOverNetwork)(config);
}

export function createNetwork(openSocket: Network['openSocket'], simulation: Simulation): Network {
  function subscribe(listener: (isConnected: boolean) => void): () => void {
    let wasConnected = simulation.getSettings().isConnected;
    return simulation.subscribe(() => {
      const { isConnected } = simulation.getSettings();
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
  }

  return {
    isConnected: async () => simulation.getSettings().isConnected,
    subscribe,
    openSocket(url, token) {
      if (!simulation.getSettings().isConnected) return new SimulatedSocket({ isAccepted: false }).asWebSocket();
      const socket = openSocket(url, token);
      const unsubscribe = subscribe(() => socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
