import type { Language } from '@/domain/languages';
import type { Session } from '@/services/session';

import type { Region } from './regions';
import type { SimulationSettings, Tier } from './simulation';

/** The simulated time in tests, unless one sets another. It is the same date in every zone from UTC−11 to UTC+11. */
export const DEFAULT_NOW = '2027-03-15T12:00:00.000Z';

/** What the phone holds when a test opens the app. */
export interface StartingState {
  /** Defaults to `profile`: signed in, with a business profile and no jobs. */
  data?: 'signedOut' | 'noProfile' | 'profile' | 'sampleData';
  /** The country of the phone and of the business. Defaults to `US`. */
  region?: Region;
  /** The phone's language. Defaults to the region's. */
  language?: Language;
  /** Defaults to `free`. */
  tier?: Tier;
  /** Defaults to `/`. */
  path?: string;
  /** The clock, connectivity, store and failures. */
  simulation?: Partial<SimulationSettings>;
}

export interface Credentials {
  session: Session;
  token: string;
}
