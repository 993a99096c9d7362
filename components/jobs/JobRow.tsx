import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobSummary } from '@/db/jobList';
import { getClientLabel, getJobBadge, type JobBadge } from '@/domain/job';
import type { DecimalString } from '@/domain/primitives';
import { openJob } from '@/hooks/navigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import { DETAIL_SEPARATOR } from '@/locales/formatting';

import { JobStatusBadge } from './JobStatusBadge';

function RowBadge({ badge, hasUnsentChanges }: { badge: JobBadge; hasUnsentChanges: boolean }): ReactNode {
  const { t } = useLocalization();
  if (hasUnsentChanges) return <Badge label={t('jobs.badges.changesNotSent')} tone="warning" />;
  if (badge.kind === 'estimateSent' && badge.estimateNumber) return <Badge label={badge.estimateNumber} tone="info" />;
  return <JobStatusBadge badge={badge} />;
}

interface JobRowProps {
  job: JobSummary;
  /** Replaces the job's total, such as with its balance due. */
  amount?: DecimalString;
  /** For a list of one client's jobs. */
  isClientHidden?: boolean;
}

/** A job in a list. It opens Job Detail. Put it in a `RowGroup` or a `CardSegment`. */
export function JobRow({ job, amount = job.total, isClientHidden }: JobRowProps): ReactNode {
  const { formatter } = useLocalization();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const clientLabel = isClientHidden ? null : getClientLabel(job);
  // An amount or a badge that moves to the next line stays in its column.
  const endClassName = isLargeText ? '' : 'ml-auto';
  return (
    <Pressable
      role="button"
      onPress={() => openJob(job.id)}
      className="min-h-[70px] justify-center gap-0.5 px-4 py-3 active:bg-surface-muted"
    >
      <View className="flex-row flex-wrap gap-x-3">
        <Text weight="semibold" numberOfLines={2} className={`grow ${isLargeText ? 'basis-full' : 'basis-[45%]'}`}>
          {job.title}
        </Text>
        <Text weight="semibold" isNumeric className={`max-w-full ${endClassName}`}>
          {formatter.formatMoney(amount, job.currency)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {/* A long name moves the badge to the next line. A longer one is cut short, and the date stays whole. */}
        <View className={`max-w-full ${isLargeText ? 'w-full' : 'flex-row'}`}>
          {clientLabel ? (
            <Text size="detail" color="textMuted" numberOfLines={1} className="shrink">
              {clientLabel}
            </Text>
          ) : null}
          <Text size="detail" color="textMuted" className="shrink-0">
            {clientLabel && !isLargeText && DETAIL_SEPARATOR}
            {formatter.formatShortDate(job.statusDate, today)}
          </Text>
        </View>
        <View className={`max-w-full flex-row ${endClassName}`}>
          <RowBadge badge={getJobBadge(job, today)} hasUnsentChanges={job.hasUnsentChanges} />
        </View>
      </View>
    </Pressable>
  );
}
