import { use, type ReactNode } from 'react';

import type { Adapters } from '@/adapters';
import { AppRoot } from '@/components/app/AppRoot';

import { createDevControls } from '../devControls';
import { loadSavedSimulation } from '../savedSimulation';
import { applyStartingState } from '../seedAccount';
import { createBrowserAdapters } from './adapters';
import { installFontScale, setFontScale } from './fontScale';
import { installPhoneApis } from './phoneApis';
import { PhonePreview } from './PhonePreview';
import { waitForDatabaseSaves } from './storage';

const MIN_PREVIEW_WIDTH = 760;

async function prepareBrowser(): Promise<Adapters> {
  installPhoneApis();
  installFontScale();
  const simulation = await loadSavedSimulation();
  const adapters = createBrowserAdapters(simulation);
  const start = await window.takeSiteslipStart?.();
  if (start) await applyStartingState(adapters, simulation, start.state, start.credentials);
  window.siteslipControls = { ...createDevControls(adapters, simulation), waitForDatabaseSaves, setFontScale };
  window.parent.dispatchEvent(new Event('siteslipready'));
  return adapters;
}

// A wide window shows the app in a phone-sized frame beside the dev panel. A narrow one shows only the app.
const preparedAdapters = innerWidth < MIN_PREVIEW_WIDTH ? prepareBrowser() : null;

export function BrowserRoot(): ReactNode {
  return preparedAdapters ? <AppRoot adapters={use(preparedAdapters)} /> : <PhonePreview />;
}
