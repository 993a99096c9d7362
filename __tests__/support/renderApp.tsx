import '@/components/ui/registerInterop';

import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/context/AdaptersContext';
import type { Database } from '@/db/database';
import { createDevControls } from '@/dev/devControls';
import { TEST_CREDENTIALS, TEST_SESSION } from '@/dev/memory/fakeApi';
import { accessDatabase, applyStartingState } from '@/dev/seedAccount';
import type { SimulationSettings, Tier } from '@/dev/simulation';
import type { StartingState } from '@/dev/startingState';
import { createTestAdapters, type TestAdapters } from '@/dev/testAdapters';

export interface PhoneOptions extends StartingState {
  overrides?: Partial<Adapters>;
}

export interface RenderOptions<Seeded> extends Omit<PhoneOptions, 'path'> {
  /** Adds records before the app starts. Its result is passed to `path` and returned as `seeded`. */
  seed?(database: Database, now: Date): Seeded;
  path?: string | ((seeded: Seeded) => string);
}

/** Returns a phone in the starting state. Use it with `mountApp` to change the phone before the app starts. */
export async function preparePhone({ overrides, ...state }: PhoneOptions = {}) {
  const adapters = createTestAdapters(overrides);
  const credentials = state.data === 'signedOut' ? null : TEST_CREDENTIALS;
  await applyStartingState(adapters, adapters.simulation, state, credentials);
  adapters.api.requests.length = 0;
  return adapters;
}

/** Renders the real routes at `path`, and waits for the first screen. Unmount and call it again to restart the app. */
export async function mountApp(adapters: TestAdapters, path = '/') {
  const rendered = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return {
    ...rendered,
    adapters,
    /** Reads the account's database, to check what the screens saved. */
    query: <Result,>(runQueries: (database: Database) => Result) => accessDatabase(adapters, TEST_SESSION, runQueries),
    /** Changes the subscription in the store and on the server. */
    setTier: (tier: Tier) => act(() => createDevControls(adapters, adapters.simulation).setTier(tier)),
    /** Changes the clock, connectivity, store or failures. */
    simulate: (changes: Partial<SimulationSettings>) => act(async () => adapters.simulation.updateSettings(changes)),
  };
}

/** Renders the app in the starting state. Timers are fake from then on: `findBy…` and `waitFor` advance them. */
export async function renderApp<Seeded>({ seed, path, ...options }: RenderOptions<Seeded> = {}) {
  const adapters = await preparePhone(options);
  const seeded = (seed && (await accessDatabase(adapters, TEST_SESSION, seed))) as Seeded;
  return { ...(await mountApp(adapters, typeof path === 'function' ? path(seeded) : path)), seeded };
}
