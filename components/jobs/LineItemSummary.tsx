import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { DocumentLine } from '@/domain/document';
import type { CurrencyCode } from '@/domain/primitives';
import { calculateLineNet } from '@/domain/totals';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinDetails } from '@/locales/formatting';

interface LineItemSummaryProps {
  line: DocumentLine;
  currency: CurrencyCode;
  /** Names the line's tax rate, in a job that has several. */
  taxLabel?: string;
  /** Cuts a longer description short. */
  maxLineCount?: number;
}

/** A line's description, its price as `6 h × $85.00 · 10% off`, and its net. The parent supplies the padding. */
export function LineItemSummary({ line, currency, taxLabel, maxLineCount }: LineItemSummaryProps): ReactNode {
  const { t, formatter } = useLocalization();
  const basis = useIsLargeText() ? 'basis-full' : 'basis-[45%]';
  const quantity = `${formatter.formatDecimal(line.quantity)} ${line.unit}`.trim();
  const discount =
    line.discountType === 'percent'
      ? formatter.formatPercent(line.discountValue)
      : formatter.formatMoney(line.discountValue, currency);
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
      <View className={`grow ${basis}`}>
        <Text weight="semibold" numberOfLines={maxLineCount}>
          {line.description}
        </Text>
        <Text size="detail" color="textMuted">
          {joinDetails([
            `${quantity} × ${formatter.formatMoney(line.unitPrice, currency)}`,
            line.discountType !== 'none' && t('job.items.discount', { discount }),
            taxLabel ?? null,
          ])}
        </Text>
      </View>
      <Text weight="semibold" isNumeric className="ml-auto max-w-full text-right">
        {formatter.formatMoney(calculateLineNet(line, currency), currency)}
      </Text>
    </View>
  );
}
