import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JobRow } from '@/components/jobs/JobRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { Dashboard } from '@/db/dashboard';
import type { Period } from '@/domain/period';
import { useJobList } from '@/hooks/useJobList';

import { usePeriodTitle } from './usePeriodTitle';

interface OutstandingSheetProps {
  period: Period;
  dashboard: Dashboard;
  onClose(): void;
}

/** The unpaid invoices of `period`. Each row shows its balance due, so that the rows add up to the dashboard's figure. */
export function OutstandingSheet({
  period,
  dashboard: { currency, outstanding, otherCurrencyJobCount },
  onClose,
}: OutstandingSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const periodTitle = usePeriodTitle(period);
  const { groups, jobs, loadNextPage } = useJobList({ status: 'completed', issueDateRange: period, currency });
  const hasNextPage = jobs.length < (groups[0]?.jobCount ?? 0);

  function openAllUnpaidJobs(): void {
    onClose();
    router.navigate({ pathname: '/', params: { status: 'completed' } });
  }

  return (
    <Sheet
      title={t('dashboard.outstanding')}
      footer={<Button variant="secondary" label={t('dashboard.unpaid.showAll')} onPress={openAllUnpaidJobs} />}
      onClose={onClose}
    >
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text weight="semibold">{periodTitle}</Text>
          <Text weight="bold" isNumeric>
            {formatter.formatMoney(outstanding, currency)}
          </Text>
        </View>
        <Text size="detail" color="textMuted">
          {t(jobs.length > 0 ? 'dashboard.unpaid.body' : 'dashboard.unpaid.none')}
        </Text>
      </View>
      {otherCurrencyJobCount > 0 && (
        <Banner text={t('dashboard.otherCurrencies', { count: otherCurrencyJobCount, currency })} />
      )}
      {jobs.length > 0 && (
        <RowGroup>
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} amount={job.balanceDue} />
          ))}
          {hasNextPage && <Button variant="plain" label={t('dashboard.unpaid.showMore')} onPress={loadNextPage} />}
        </RowGroup>
      )}
    </Sheet>
  );
}
