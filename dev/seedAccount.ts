import type { Adapters } from '@/adapters';
import { sendRequest, type ApiSchemas } from '@/api/client';
import type { Database } from '@/db/database';
import { saveEntitlement } from '@/db/entitlement';
import { toTimestamp } from '@/domain/calendarDate';
import { openAccount } from '@/services/account';
import { saveSession, type Session } from '@/services/session';

import { createRegionalSettings } from './regions';
import { loadSampleData, loadSampleProfile } from './sampleData';
import type { Simulation } from './simulation';
import { createFakeReceipt } from './standIns/billing';
import { DEFAULT_NOW, type Credentials, type StartingState } from './startingState';

/** Runs `runQueries` on the database of `session`. A mounted app does not notice its writes. */
export async function accessDatabase<Result>(
  adapters: Adapters,
  session: Pick<Session, 'accountId'>,
  runQueries: (database: Database, now: Date) => Result,
): Promise<Result> {
  const account = await openAccount(adapters, session);
  try {
    return runQueries(account.database, adapters.clock.getNow());
  } finally {
    account.closeDatabase();
  }
}

/** Has the server verify the simulated store's subscription. It records the free tier as an expired purchase. */
export async function sendFakeReceipt(adapters: Adapters, simulation: Simulation): Promise<ApiSchemas['Entitlement']> {
  const response = await sendRequest<ApiSchemas['Entitlement']>(
    { apiUrl: adapters.apiUrl, token: await adapters.tokenStore.readToken() },
    { method: 'POST', url: '/entitlements/verify', data: createFakeReceipt(simulation) },
  );
  return response.data;
}

/** Puts a new phone into `state`, before the app mounts. Null `credentials` leave it signed out. */
export async function applyStartingState(
  adapters: Adapters,
  simulation: Simulation,
  state: StartingState,
  credentials: Credentials | null,
): Promise<void> {
  const { data = 'profile', region = 'US', language, tier = 'free' } = state;
  const regionalSettings = createRegionalSettings(region, language);
  simulation.updateSettings({ now: state.simulation?.now ?? DEFAULT_NOW, regionalSettings, tier });

  if (credentials) {
    await saveSession(adapters, credentials.session, credentials.token);
    const entitlement = tier === 'free' ? null : await sendFakeReceipt(adapters, simulation);
    await accessDatabase(adapters, credentials.session, (database, now) => {
      if (data === 'profile') loadSampleProfile(database, now, region);
      if (data === 'sampleData') loadSampleData(database, now, region);
      if (entitlement) saveEntitlement(database, { ...entitlement, lastCheckedAt: toTimestamp(now) });
    });
  }
  // Applied last, because a full disk or no connection would stop the steps above.
  simulation.updateSettings(state.simulation ?? {});
}
