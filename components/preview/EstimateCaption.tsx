import type { ReactNode } from 'react';

import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { EstimateSnapshot } from '@/domain/document';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatting';

export function EstimateCaption({ estimate }: { estimate: EstimateSnapshot }): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const { documentNumber, revision, validUntil } = estimate;
  const date = formatter.formatShortDate(validUntil, today);
  return (
    <Text size="label" color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="px-4 py-2.5 text-center">
      {joinDetails([
        documentNumber ?? t('preview.caption.draft'),
        documentNumber !== null && t('job.documents.revision', { revision }),
        t(validUntil < today ? 'preview.caption.expiredOn' : 'preview.caption.validUntil', { date }),
      ])}
    </Text>
  );
}
