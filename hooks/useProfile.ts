import { getProfile, requireProfile } from '@/db/profile';
import type { BusinessProfile } from '@/domain/forms/profile';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useHasProfile(): boolean {
  return useDatabaseQuery(['hasProfile'], (database) => getProfile(database) !== null);
}

/** For screens after first run, when the profile exists. */
export function useProfile(): BusinessProfile {
  return useDatabaseQuery(['profile'], requireProfile);
}
