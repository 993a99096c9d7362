import '@/global.css';
import '@/components/ui/registerInterop';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Adapters } from '@/adapters';
import { AdaptersContext } from '@/context/AdaptersContext';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app, over the `adapters` that an entry point hands in. */
export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
