import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JobStatusBadge } from '@/components/jobs/JobStatusBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobDetail } from '@/db/jobDetail';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatting';

import { Timeline } from './Timeline';

/** A longer total takes the smaller size, to stay on one line. */
const MAX_DISPLAY_LENGTH = 13;

export function SummaryCard({ detail }: { detail: JobDetail }): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const { job } = detail;
  const total = formatter.formatMoney(detail.totals.total, job.currency);
  const clientAndSite = joinDetails([job.clientCompany, job.clientName, job.siteAddress]);
  const amountOwed = joinDetails([
    job.depositAmount !== null &&
      t('job.balanceDueAmount', { amount: formatter.formatMoney(detail.balanceDue, job.currency) }),
    job.dueDate && t('job.dueOn', { date: formatter.formatShortDate(job.dueDate, today) }),
  ]);

  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" size="title" weight="bold" className="max-w-full">
            {job.title}
          </Text>
          <JobStatusBadge badge={detail.badge} />
        </View>
        {clientAndSite !== '' && (
          <Text size="detail" color="textMuted" selectable>
            {clientAndSite}
          </Text>
        )}
      </View>
      <View>
        <Text
          size={total.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          weight="bold"
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {total}
        </Text>
        {amountOwed !== '' && job.status !== 'paid' && job.status !== 'cancelled' && (
          <Text size="detail" color="textMuted">
            {amountOwed}
          </Text>
        )}
      </View>
      <Timeline steps={detail.timeline} />
    </Card>
  );
}
