import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { RegionalSettings } from '@/adapters/system';
import { selectLanguage, type Language } from '@/domain/languages';
import { createFormatter, type Formatter } from '@/locales/formatting';
import { createTranslator, type Translate } from '@/locales/translator';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';
import { usePreferences } from './PreferencesContext';

interface Localization {
  /** The app's language: the user's choice, or else the phone's. */
  language: Language;
  /** The separator that number fields use, from the phone's region. */
  decimalSeparator: RegionalSettings['decimalSeparator'];
  t: Translate;
  formatter: Formatter;
}

const [LocalizationContext, useLocalization] = createRequiredContext<Localization>('LocalizationContext');

export { useLocalization };

export function LocalizationProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useAdapters();
  const { preferences } = usePreferences();
  const [regionalSettings, setRegionalSettings] = useState(() => system.getRegionalSettings());
  const { country, decimalSeparator, languageTags } = regionalSettings;
  const language = preferences.language ?? selectLanguage(languageTags);

  // Android changes the phone's language without restarting the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setRegionalSettings(system.getRegionalSettings()));
    return () => subscription.remove();
  }, [system]);

  const value = useMemo(
    (): Localization => ({
      language,
      decimalSeparator,
      t: createTranslator(language),
      formatter: createFormatter(language, country),
    }),
    [country, decimalSeparator, language],
  );

  return <LocalizationContext value={value}>{children}</LocalizationContext>;
}
