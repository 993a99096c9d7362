import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { CardSegment } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { DisclosureHeader } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobFilter, JobGroup, JobSummary } from '@/db/jobList';
import type { JobStatus } from '@/domain/jobStatus';
import { useJobList } from '@/hooks/useJobList';
import { joinDetails } from '@/locales/formatting';

import { JobRow } from './JobRow';

type ListItem =
  | ({ type: 'group'; isExpanded: boolean } & JobGroup)
  | { type: 'job'; job: JobSummary; isFirst: boolean; isLast: boolean };

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
// With this on, a job that is added above the first row stays scrolled out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/** Stops at the first group that is not fully loaded, so that the next page only appends. */
function createListItems(groups: JobGroup[], jobs: JobSummary[], collapsedStatuses: JobStatus[]): ListItem[] {
  const items: ListItem[] = [];
  for (const group of groups) {
    const isExpanded = !collapsedStatuses.includes(group.status);
    const groupJobs = jobs.filter((job) => job.status === group.status);
    items.push({ type: 'group', isExpanded, ...group });
    for (const [index, job] of groupJobs.entries()) {
      items.push({ type: 'job', job, isFirst: index === 0, isLast: index === group.jobCount - 1 });
    }
    if (isExpanded && groupJobs.length < group.jobCount) break;
  }
  return items;
}

interface JobListProps extends Pick<FlashListProps<ListItem>, 'ListHeaderComponent' | 'ListEmptyComponent'> {
  filter: JobFilter;
}

/** The jobs that match `filter`, in collapsible status groups, loaded a page at a time. */
export function JobList({ filter, ...listProps }: JobListProps): ReactNode {
  const { t, formatter } = useLocalization();
  const [collapsedStatuses, setCollapsedStatuses] = useState<JobStatus[]>([]);
  const { groups, jobs, loadNextPage } = useJobList({ ...filter, collapsedStatuses });
  const items = useMemo(() => createListItems(groups, jobs, collapsedStatuses), [collapsedStatuses, groups, jobs]);

  function toggleStatusGroup(status: JobStatus): void {
    setCollapsedStatuses((statuses) =>
      statuses.includes(status) ? statuses.filter((other) => other !== status) : [...statuses, status],
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'job' ? (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <JobRow job={item.job} />
      </CardSegment>
    ) : (
      <DisclosureHeader
        title={joinDetails([t(`jobs.statuses.${item.status}`), formatter.formatDecimal(String(item.jobCount))])}
        isExpanded={item.isExpanded}
        onToggle={() => toggleStatusGroup(item.status)}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'job' ? item.job.id : item.status)}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}
