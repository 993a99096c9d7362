import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { CurrencyCode } from '@/domain/primitives';
import type { Totals } from '@/domain/totals';
import { useTaxLabel } from '@/hooks/useTaxLabel';

/** The subtotal and the tax. They are in the totals bar, or after the lines on a narrow screen. */
export function TotalsBreakdown({ totals, currency }: { totals: Totals; currency: CurrencyCode }): ReactNode {
  const { t, formatter } = useLocalization();
  const getTaxLabel = useTaxLabel();
  const { subtotal, taxGroups, tax } = totals;
  const onlyRate = taxGroups.length === 1 ? taxGroups[0]?.taxRate : undefined;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text size="detail" color="textMuted" isNumeric className="max-w-full">
        {t('editor.totals.subtotal', { amount: formatter.formatMoney(subtotal, currency) })}
      </Text>
      <Text size="detail" color="textMuted" isNumeric className="max-w-full">
        {`${getTaxLabel(onlyRate)} ${formatter.formatMoney(tax, currency)}`}
      </Text>
    </View>
  );
}
