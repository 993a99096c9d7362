import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DEFAULT_PREFERENCES, loadPreferences, savePreferences, type Preferences } from '@/services/preferences';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';

interface PreferencesValue {
  preferences: Preferences;
  /** Applies the changes at once. Rejects when they could not be stored. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesValue>('PreferencesContext');

export { usePreferences };

/** Renders nothing until the stored preferences are read, so the first frame has the right language and colours. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStore, system } = useAdapters();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const appearance = preferences?.appearance;

  useEffect(() => {
    loadPreferences(keyValueStore).then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, [keyValueStore]);

  useEffect(() => {
    if (appearance) system.applyAppearance(appearance);
  }, [appearance, system]);

  const value = useMemo(
    (): PreferencesValue | null =>
      preferences && {
        preferences,
        updatePreferences(changes) {
          const updated = { ...preferences, ...changes };
          setPreferences(updated);
          return savePreferences(keyValueStore, updated);
        },
      },
    [keyValueStore, preferences],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}
