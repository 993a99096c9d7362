import { useState, type ReactNode } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { usePreferences } from '@/context/PreferencesContext';
import { useToast } from '@/hooks/useToast';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow(): ReactNode {
  const { t } = useLocalization();
  const { showError } = useToast();
  const { preferences, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${preferences.appearance}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('settings.appearance.title')}
          options={APPEARANCES.map((option) => ({ ...option, title: t(`settings.appearance.${option.value}`) }))}
          value={preferences.appearance}
          onSelect={(appearance) => updatePreferences({ appearance }).catch(showError)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
