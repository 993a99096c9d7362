import '@/components/ui/registerInterop';

import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/context/AdaptersContext';
import { TEST_SESSION } from '@/dev/memory/fakeApi';
import { applyStartingState } from '@/dev/seedAccount';
import type { SimulationSettings } from '@/dev/simulation';
import type { StartingState } from '@/dev/startingState';
import { createTestAdapters, type TestAdapters } from '@/dev/testAdapters';

const { token, ...account } = TEST_SESSION;

export const TEST_CREDENTIALS = { token, session: { ...account, email: 'owner@example.com' } };

export interface RenderOptions extends StartingState {
  overrides?: Partial<Adapters>;
}

/** Returns a phone in the starting state. Use it with `mountApp` to add data before the app starts. */
export async function preparePhone({ overrides, ...state }: RenderOptions = {}) {
  const adapters = createTestAdapters(overrides);
  const credentials = state.data === 'signedOut' ? null : TEST_CREDENTIALS;
  await applyStartingState(adapters, adapters.simulation, state, credentials);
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
    /** Changes the clock, connectivity, store or failures. */
    simulate: (changes: Partial<SimulationSettings>) => act(async () => adapters.simulation.updateSettings(changes)),
  };
}

/** Renders the app in the starting state. Timers are fake from then on: `findBy…` and `waitFor` advance them. */
export async function renderApp(options: RenderOptions = {}) {
  return mountApp(await preparePhone(options), options.path);
}
