import uuid from 'react-native-uuid';

import type { ContactPickResult } from '@/adapters/pickers';
import type { RegionalSettings } from '@/adapters/system';
import type { Timestamp } from '@/domain/primitives';
import { PRODUCT_IDS } from '@/domain/products';

/** `expired` is the free tier after a subscription has ended. */
export type Tier = 'free' | 'pro' | 'expired';

/** The state of the simulated phone and store, which the stand-ins read on every call. */
export interface SimulationSettings {
  isConnected: boolean;
  /** Writes to files, SQLite and the key-value store fail. */
  isDiskFull: boolean;
  /** Reading the token fails, as it does while the phone is locked. */
  isPhoneLocked: boolean;
  /** The fixed time, or null for the real time. */
  now: Timestamp | null;
  /** The phone's language and region, or null for the stand-in's default. */
  regionalSettings: RegionalSettings | null;
  printOutcome: 'printed' | 'failed' | 'hung';
  contactOutcome: ContactPickResult['status'];
  /** `unavailable` makes every billing call reject with `StoreUnavailableError`. With `hung`, the store never answers. */
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending' | 'failed' | 'unavailable' | 'hung';
  /** The subscription that the store holds, which the server may not know yet. `pro` renews itself. */
  tier: Tier;
  productId: string;
  purchaseId: string;
}

export interface Simulation {
  getSettings(): SimulationSettings;
  updateSettings(changes: Partial<SimulationSettings>): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createSimulation(initialSettings: Partial<SimulationSettings> = {}): Simulation {
  const listeners = new Set<() => void>();
  let settings: SimulationSettings = {
    isConnected: true,
    isDiskFull: false,
    isPhoneLocked: false,
    now: null,
    regionalSettings: null,
    printOutcome: 'printed',
    contactOutcome: 'picked',
    purchaseOutcome: 'purchased',
    tier: 'free',
    productId: PRODUCT_IDS.yearly,
    purchaseId: uuid.v4(),
    ...initialSettings,
  };
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
