import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { CollapsibleSection } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { DashboardMonth } from '@/db/dashboard';
import type { CurrencyCode } from '@/domain/primitives';

/** The chart's values as text, latest month first. */
export function MonthList({ months, currency }: { months: DashboardMonth[]; currency: CurrencyCode }): ReactNode {
  const { t, formatter } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <CollapsibleSection
      title={t('dashboard.monthByMonth')}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <RowGroup>
        {[...months].reverse().map(({ startDate, invoiced, paid, outstanding }) => (
          <View key={startDate} accessible className="px-4 py-3">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text>{formatter.formatMonthYear(startDate)}</Text>
              <Text weight="semibold" isNumeric>
                {formatter.formatMoney(invoiced, currency)}
              </Text>
            </View>
            <Text size="detail" color="textMuted">
              {t('dashboard.monthSplit', {
                paid: formatter.formatMoney(paid, currency),
                outstanding: formatter.formatMoney(outstanding, currency),
              })}
            </Text>
          </View>
        ))}
      </RowGroup>
    </CollapsibleSection>
  );
}
