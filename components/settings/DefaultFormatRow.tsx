import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FormatPickerSheet } from '@/components/profile/FormatPickerSheet';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { resolveFormat } from '@/domain/entitlement';
import { openPaywall } from '@/hooks/navigation';
import { useAllowance } from '@/hooks/useAllowance';
import { useProfile, useProfileActions } from '@/hooks/useProfile';

export function DefaultFormatRow(): ReactNode {
  const { t } = useLocalization();
  const { defaultFormat, taxNumber } = useProfile();
  const { updateProfile } = useProfileActions();
  const [isOpen, setIsOpen] = useState(false);
  const printedFormat = resolveFormat(defaultFormat, useAllowance(), taxNumber);

  return (
    <>
      <Row
        icon="document-text-outline"
        title={t('profile.fields.defaultFormat')}
        value={t(`common.formats.${printedFormat}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormatPickerSheet
          value={printedFormat}
          taxNumber={taxNumber}
          onSelect={(formatId) => updateProfile({ defaultFormat: formatId })}
          onSelectLocked={() => openPaywall('format')}
          onTaxNumberRequired={() => router.push('/settings/profile?focus=taxNumber')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
