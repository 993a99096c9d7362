import { getProfile, requireProfile, saveProfile, updateProfile } from '@/db/profile';
import type { BusinessProfile } from '@/domain/forms/profile';

import { useAccountAction } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHasProfile(): boolean {
  return useDatabaseQuery(['hasProfile'], (database) => getProfile(database) !== null);
}

/** For screens after first run, when the profile exists. */
export function useProfile(): BusinessProfile {
  return useDatabaseQuery(['profile'], requireProfile);
}

interface ProfileActions {
  /** Each resolves to true when the change was stored. */
  saveProfile(profile: BusinessProfile): Promise<boolean>;
  updateProfile(changes: Partial<BusinessProfile>): Promise<boolean>;
}

export function useProfileActions(): ProfileActions {
  const runAction = useAccountAction();
  return {
    saveProfile: async (profile) => (await runAction(({ database }, now) => saveProfile(database, profile, now))).ok,
    updateProfile: async (changes) =>
      (await runAction(({ database }, now) => updateProfile(database, changes, now))).ok,
  };
}
