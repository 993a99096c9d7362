import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { VerificationBanner } from '@/components/paywall/VerificationBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { getPeriod, shiftPeriod } from '@/domain/period';
import { useDashboard } from '@/hooks/useDashboard';
import { useToday } from '@/hooks/useToday';

import { FigureCard } from './FigureCard';
import { MonthList } from './MonthList';
import { OutstandingSheet } from './OutstandingSheet';
import { PeriodPicker, type PeriodSelection } from './PeriodPicker';
import { RevenueCard } from './RevenueCard';

export function RevenueReport(): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'month', offset: 0 });
  const [isOutstandingOpen, setIsOutstandingOpen] = useState(false);
  const period = shiftPeriod(getPeriod(selection.unit, today), selection.offset);
  const dashboard = useDashboard(period);
  const { currency, otherCurrencyJobCount } = dashboard;
  const completedJobCount = formatter.formatDecimal(String(dashboard.completedJobCount));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.dashboard')} />
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
        <VerificationBanner />
        {dashboard.hasInvoices ? (
          <>
            <PeriodPicker selection={selection} period={period} onChange={setSelection} />
            {otherCurrencyJobCount > 0 && (
              <Banner text={t('dashboard.otherCurrencies', { count: otherCurrencyJobCount, currency })} />
            )}
            <RevenueCard key={`${period.unit}:${period.startDate}`} dashboard={dashboard} />
            <View className="flex-row flex-wrap gap-3">
              <FigureCard
                label={t('dashboard.revenuePaid')}
                value={formatter.formatMoney(dashboard.revenuePaid, currency)}
              />
              <FigureCard
                label={t('dashboard.outstanding')}
                value={formatter.formatMoney(dashboard.outstanding, currency)}
                link={{
                  hint: t('dashboard.outstandingHint'),
                  onPress: () => setIsOutstandingOpen(true),
                }}
              />
            </View>
            <Card
              accessible
              role="group"
              aria-label={`${t('dashboard.jobsCompleted')}, ${completedJobCount}`}
              className="flex-row items-center justify-between gap-3 px-4 py-3"
            >
              <Text className="shrink">{t('dashboard.jobsCompleted')}</Text>
              <Text size="title" weight="bold" isNumeric>
                {completedJobCount}
              </Text>
            </Card>
            <MonthList months={dashboard.months} currency={currency} />
          </>
        ) : (
          <EmptyState icon="stats-chart" title={t('dashboard.empty.title')} body={t('dashboard.empty.body')}>
            <Button variant="secondary" label={t('dashboard.empty.action')} onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
      </ScrollView>
      {isOutstandingOpen && (
        <OutstandingSheet period={period} dashboard={dashboard} onClose={() => setIsOutstandingOpen(false)} />
      )}
    </Screen>
  );
}
