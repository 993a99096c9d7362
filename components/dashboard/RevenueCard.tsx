import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { Dashboard } from '@/db/dashboard';
import type { CalendarDate } from '@/domain/primitives';

import { FigureText } from './FigureText';
import { RevenueChart } from './RevenueChart';

const SERIES = [
  { figure: 'paid', className: 'bg-primary' },
  { figure: 'outstanding', className: 'bg-accent' },
] as const;

/** The period's invoiced revenue over the chart. Selecting a month puts its values in the legend. */
export function RevenueCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t, formatter } = useLocalization();
  const { currency, months } = dashboard;
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const selectedMonth = months.find(({ startDate }) => startDate === selectedDate);

  return (
    <Card className="gap-2 p-4">
      <View accessible>
        <Text size="detail" color="textMuted">
          {t('dashboard.revenueInvoiced')}
        </Text>
        <FigureText text={formatter.formatMoney(dashboard.revenueInvoiced, currency)} maxSize="display" />
      </View>
      <RevenueChart months={months} currency={currency} selectedDate={selectedDate} onSelect={setSelectedDate} />
      <View className={selectedMonth ? 'gap-1 rounded-field bg-background p-3' : 'flex-row flex-wrap gap-x-4'}>
        {selectedMonth && (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text size="detail" weight="semibold">
              {formatter.formatMonthYear(selectedMonth.startDate)}
            </Text>
            <Text size="detail" weight="bold" isNumeric className="ml-auto">
              {formatter.formatMoney(selectedMonth.invoiced, currency)}
            </Text>
          </View>
        )}
        {SERIES.map(({ figure, className }) => (
          <View key={figure} className="flex-row flex-wrap items-center gap-x-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${className}`} />
            <Text size="detail" color="textMuted">
              {t(`dashboard.${figure}`)}
            </Text>
            {selectedMonth && (
              <Text size="detail" isNumeric className="ml-auto">
                {formatter.formatMoney(selectedMonth[figure], currency)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
