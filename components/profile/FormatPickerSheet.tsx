import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { getFormatRestriction } from '@/domain/entitlement';
import { FORMAT_IDS, type FormatId } from '@/domain/formats';
import { useAllowance } from '@/hooks/useAllowance';
import { useToast } from '@/hooks/useToast';

import { FormatThumbnail } from './FormatThumbnail';

interface FormatPickerSheetProps {
  value: FormatId;
  taxNumber: string | null;
  onSelect(formatId: FormatId): void;
  onSelectLocked(): void;
  /** Leads to the tax number field, after a format that needs one was refused. */
  onTaxNumberRequired(): void;
  onClose(): void;
}

export function FormatPickerSheet({
  value,
  taxNumber,
  onSelect,
  onSelectLocked,
  onTaxNumberRequired,
  onClose,
}: FormatPickerSheetProps): ReactNode {
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const allowance = useAllowance();

  function selectFormat(formatId: FormatId): void {
    switch (getFormatRestriction(formatId, allowance, taxNumber)) {
      case 'formatLocked':
        return onSelectLocked();
      case 'taxNumberRequired':
        showFailure(t('errors.taxNumberRequired'));
        return onTaxNumberRequired();
      case null:
        return onSelect(formatId);
    }
  }

  const options = FORMAT_IDS.map((formatId) => {
    const isLocked = !allowance.formatIds.includes(formatId);
    return {
      value: formatId,
      title: t(`common.formats.${formatId}`),
      subtitle: t(`profile.formatDescriptions.${formatId}`),
      leading: <FormatThumbnail formatId={formatId} />,
      trailing: isLocked && <Badge label={t('common.pro')} tone="warning" />,
    };
  });

  return (
    <PickerSheet
      title={t('profile.fields.defaultFormat')}
      options={options}
      value={value}
      onSelect={selectFormat}
      onClose={onClose}
    />
  );
}
