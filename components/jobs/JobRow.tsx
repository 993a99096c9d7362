import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobSummary } from '@/db/jobList';
import { getClientLabel, getJobBadge, type JobBadge } from '@/domain/job';
import { openJob } from '@/hooks/navigation';
import { useHasUnsentChanges } from '@/hooks/useJobList';
import { useToday } from '@/hooks/useToday';
import { DETAIL_SEPARATOR } from '@/locales/formatting';

import { JobStatusBadge } from './JobStatusBadge';

function RowBadge({ badge, hasUnsentChanges }: { badge: JobBadge; hasUnsentChanges: boolean }): ReactNode {
  const { t } = useLocalization();
  if (hasUnsentChanges) return <Badge label={t('jobs.badges.changesNotSent')} tone="warning" />;
  if (badge.kind === 'estimateSent' && badge.estimateNumber) return <Badge label={badge.estimateNumber} tone="info" />;
  return <JobStatusBadge badge={badge} />;
}

/** A job in a list. It opens Job Detail. Put it in a `RowGroup` or a `CardSegment`. */
export function JobRow({ job }: { job: JobSummary }): ReactNode {
  const { formatter } = useLocalization();
  const today = useToday();
  const hasUnsentChanges = useHasUnsentChanges(job);
  const clientLabel = getClientLabel(job);
  return (
    <Pressable
      role="button"
      onPress={() => openJob(job.id)}
      className="min-h-[70px] flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-3 active:bg-surface-muted"
    >
      <View className="shrink grow basis-[40%] gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {job.title}
        </Text>
        {/* A long name is cut short, and the date stays whole. */}
        <View className="flex-row">
          <Text size="detail" color="textMuted" numberOfLines={1} className="shrink">
            {clientLabel}
          </Text>
          <Text size="detail" color="textMuted" className="max-w-full shrink-0">
            {clientLabel && DETAIL_SEPARATOR}
            {formatter.formatShortDate(job.statusDate, today)}
          </Text>
        </View>
      </View>
      <View className="ml-auto max-w-full items-end gap-0.5">
        <Text weight="semibold" isNumeric>
          {formatter.formatMoney(job.total, job.currency)}
        </Text>
        <RowBadge badge={getJobBadge(job, today)} hasUnsentChanges={hasUnsentChanges} />
      </View>
    </Pressable>
  );
}
