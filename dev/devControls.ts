import type { Adapters } from '@/adapters';
import { ApiError, sendRequest } from '@/api/client';
import { loadSession } from '@/services/session';

import type { Region } from './regions';
import { seedAccount } from './seedAccount';
import type { Simulation, Tier } from './simulation';
import { createFakeReceipt } from './standIns/billing';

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
  /** Fills the signed-in account, which must have no jobs. The app shows the data after a reload. */
  loadSampleData(region: Region): Promise<void>;
}

export function createDevControls(adapters: Adapters, simulation: Simulation): DevControls {
  const { apiUrl, tokenStore } = adapters;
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
      // The server never forgets a purchase, so it records `free` as an expired one.
      await sendRequest(
        { apiUrl, token: await tokenStore.readToken() },
        { method: 'POST', url: '/entitlements/verify', data: createFakeReceipt(simulation) },
      );
    },
    async loadSampleData(region) {
      const session = await loadSession(adapters);
      if (!session) throw new Error('sign in before loading sample data');
      await seedAccount(adapters, session.accountId, { data: 'sampleData', region });
    },
  };
}
