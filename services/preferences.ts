import type { KeyValueStore } from '@/adapters/storage';
import type { Appearance } from '@/adapters/system';
import type { Language } from '@/domain/languages';

const PREFERENCES_KEY = 'preferences';

/** Settings of this installation, shared by all accounts on the phone. */
export interface Preferences {
  appearance: Appearance;
  /** Null follows the phone's language. */
  language: Language | null;
}

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: null };

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const json = await keyValueStore.getItem(PREFERENCES_KEY);
  return { ...DEFAULT_PREFERENCES, ...(json ? (JSON.parse(json) as Partial<Preferences>) : {}) };
}

export function savePreferences(keyValueStore: KeyValueStore, preferences: Preferences): Promise<void> {
  return keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
