import { useState, type ReactNode } from 'react';

import { LanguagePickerSheet } from '@/components/profile/LanguagePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/context/LocalizationContext';
import type { Language } from '@/domain/languages';

interface LanguageButtonProps {
  /** Null follows the business profile and the app. */
  value: Language | null;
  isDisabled: boolean;
  onSelect(language: Language | null): void;
}

export function LanguageButton({ isDisabled, ...pickerProps }: LanguageButtonProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="language"
        isDisabled={isDisabled}
        label={t('preview.language.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguagePickerSheet
          title={t('preview.language.title')}
          defaultTitle={t('preview.language.default')}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
