import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { useLocalization } from '@/context/LocalizationContext';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { openPaywall } from '@/hooks/navigation';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { useToast } from '@/hooks/useToast';

import { FormatPickerSheet } from './FormatPickerSheet';
import { LanguagePickerSheet } from './LanguagePickerSheet';

export function DocumentStyleFields({ form, isFirstRun }: { form: ProfileForm; isFirstRun: boolean }): ReactNode {
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const [language, defaultFormat] = useWatch({ control: form.control, name: ['language', 'defaultFormat'] });
  const [openPicker, setOpenPicker] = useState<'language' | 'format' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      <SelectField
        label={t('profile.fields.language')}
        value={language ? LANGUAGE_NAMES[language] : t('profile.sameAsApp')}
        onPress={() => setOpenPicker('language')}
      />
      <SelectField
        label={t('profile.fields.defaultFormat')}
        value={t(`common.formats.${defaultFormat}`)}
        onPress={() => setOpenPicker('format')}
      />
      {openPicker === 'language' && (
        <LanguagePickerSheet
          title={t('profile.fields.language')}
          defaultTitle={t('profile.sameAsApp')}
          value={language}
          onSelect={(newLanguage) => form.setValue('language', newLanguage, { shouldDirty: true })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'format' && (
        <FormatPickerSheet
          value={defaultFormat}
          taxNumber={form.getValues('taxNumber')}
          onSelect={(formatId) => form.setValue('defaultFormat', formatId, { shouldDirty: true })}
          // The paywall cannot be reached until the profile exists.
          onSelectLocked={() => (isFirstRun ? showFailure(t('profile.setup.formatLocked')) : openPaywall('format'))}
          onTaxNumberRequired={() => form.revealField('taxNumber')}
          onClose={closePicker}
        />
      )}
    </>
  );
}
