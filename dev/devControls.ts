import type { Adapters } from '@/adapters';
import { ApiError, sendRequest } from '@/api/client';
import { loadSession } from '@/services/session';

import type { Region } from './regions';
import { loadSampleData } from './sampleData';
import { accessDatabase, sendFakeReceipt } from './seedAccount';
import type { Simulation, Tier } from './simulation';

export interface SignInMail {
  email: string;
  code: string;
}

/** What the dev panel and the Playwright fixtures can do to a running app. */
export interface DevControls {
  simulation: Simulation;
  /** Returns the dev server's latest mail to any address, or null. */
  fetchLatestMail(): Promise<SignInMail | null>;
  /** Changes the subscription in the store and on the server, which then tells the app. */
  setTier(tier: Tier): Promise<void>;
  /** Replaces the signed-in account's profile and adds clients and jobs. The app shows them after a reload. */
  loadSampleData(region: Region): Promise<void>;
}

export function createDevControls(adapters: Adapters, simulation: Simulation): DevControls {
  const { apiUrl } = adapters;
  return {
    simulation,
    async fetchLatestMail() {
      try {
        return (await sendRequest<SignInMail>({ apiUrl }, { url: '/dev/outbox/latest' })).data;
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
      }
    },
    async setTier(tier) {
      simulation.updateSettings({ tier });
      await sendFakeReceipt(adapters, simulation);
    },
    async loadSampleData(region) {
      const session = await loadSession(adapters);
      if (!session) throw new Error('sign in before loading sample data');
      await accessDatabase(adapters, session, (database, now) => loadSampleData(database, now, region));
    },
  };
}
