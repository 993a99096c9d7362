import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useLocalization } from '@/context/LocalizationContext';
import type { DocumentPreview } from '@/db/preview';
import { getFormatRestriction } from '@/domain/entitlement';
import { FORMAT_IDS, type FormatId } from '@/domain/formats';
import { openPaywall } from '@/hooks/navigation';
import { useAllowance } from '@/hooks/useAllowance';

const RESTRICTION_ICONS = { formatLocked: 'lock-closed', taxNumberRequired: 'alert-circle' } as const;

interface FormatChipsProps {
  preview: DocumentPreview;
  onSelect(formatId: FormatId): void;
  /** Called in place of `onSelect` for a format that needs the tax number that the document lacks. */
  onTaxNumberRequired(): void;
}

export function FormatChips({ preview, onSelect, onTaxNumberRequired }: FormatChipsProps): ReactNode {
  const { t } = useLocalization();
  const allowance = useAllowance();
  return (
    <ChipGroup label={t('preview.formatLabel')}>
      {FORMAT_IDS.map((formatId) => {
        const format = t(`common.formats.${formatId}`);
        const restriction = getFormatRestriction(formatId, allowance, preview.snapshot.issuer.taxNumber);
        return (
          <Chip
            key={formatId}
            label={format}
            accessibilityLabel={restriction === 'formatLocked' ? t('preview.lockedFormat', { format }) : format}
            icon={restriction ? RESTRICTION_ICONS[restriction] : undefined}
            isSelected={formatId === preview.formatId}
            onPress={() => {
              if (restriction === 'formatLocked') openPaywall('format');
              else if (restriction === 'taxNumberRequired') onTaxNumberRequired();
              else onSelect(formatId);
            }}
          />
        );
      })}
    </ChipGroup>
  );
}
