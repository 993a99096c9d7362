import { useState, type ReactNode } from 'react';

import { LanguagePickerSheet } from '@/components/profile/LanguagePickerSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { usePreferences } from '@/context/PreferencesContext';
import { LANGUAGE_NAMES, type Language } from '@/domain/languages';
import { useProfile, useProfileActions } from '@/hooks/useProfile';
import { useToast } from '@/hooks/useToast';

export function LanguageRow(): ReactNode {
  const { t, language } = useLocalization();
  const { showError } = useToast();
  const { preferences, updatePreferences } = usePreferences();
  const { language: documentLanguage } = useProfile();
  const { updateProfile } = useProfileActions();
  const [openSheet, setOpenSheet] = useState<'picker' | 'override' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectLanguage(newLanguage: Language | null): void {
    updatePreferences({ language: newLanguage }).catch(showError);
    if (documentLanguage && documentLanguage !== newLanguage) setOpenSheet('override');
  }

  return (
    <>
      <Row
        icon="language-outline"
        title={t('settings.language.title')}
        value={LANGUAGE_NAMES[language]}
        hasChevron
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <LanguagePickerSheet
          title={t('settings.language.title')}
          defaultTitle={t('settings.language.system')}
          value={preferences.language}
          onSelect={selectLanguage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'override' && documentLanguage && (
        <ConfirmSheet
          title={t('settings.language.overrideTitle')}
          body={t('settings.language.overrideBody', { language: LANGUAGE_NAMES[documentLanguage] })}
          confirmLabel={t('settings.language.clearOverride')}
          cancelLabel={t('settings.language.keepOverride', { language: LANGUAGE_NAMES[documentLanguage] })}
          onConfirm={() => updateProfile({ language: null }).then(closeSheet)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
