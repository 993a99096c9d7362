import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLocalization } from '@/context/LocalizationContext';
import { canAddJob } from '@/domain/entitlement';
import { JOB_STATUSES, type JobStatus } from '@/domain/jobStatus';
import { useAllowance } from '@/hooks/useAllowance';
import { useActiveJobCount, useHasJobs } from '@/hooks/useJobList';
import { useOpenNewJob } from '@/hooks/useOpenNewJob';

import { JobList } from './JobList';
import { JobsBanners } from './JobsBanners';
import { StatusFilter } from './StatusFilter';

function ActiveJobBadge(): ReactNode {
  const { t } = useLocalization();
  const allowance = useAllowance();
  const activeCount = useActiveJobCount();
  if (allowance.activeJobLimit === null) return null;
  return (
    <Badge
      label={t('jobs.activeCount', { count: activeCount, limit: allowance.activeJobLimit })}
      tone={canAddJob(allowance, activeCount) ? 'neutral' : 'warning'}
    />
  );
}

function NoJobs(): ReactNode {
  const { t } = useLocalization();
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <JobsBanners />
      <View className="grow" style={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
        <EmptyState title={t('jobs.empty.title')} body={t('jobs.empty.body')} />
      </View>
    </ScrollView>
  );
}

// The filter lives in the route, so that a link such as `/?status=completed` sets it.
function setStatus(status: JobStatus | null): void {
  router.setParams({ status: status ?? undefined });
}

function FilteredJobs({ status }: { status: JobStatus | null }): ReactNode {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();

  function clearFilter(): void {
    setSearchText('');
    setStatus(null);
  }

  return (
    <>
      <View className="gap-1 px-4">
        <SearchField placeholder={t('jobs.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
        <StatusFilter value={status} onChange={setStatus} />
      </View>
      <JobList
        // Another filter starts at the top, with every group expanded.
        key={`${status}:${search}`}
        filter={{ status, search }}
        ListHeaderComponent={status || search ? null : JobsBanners}
        ListEmptyComponent={
          <EmptyState
            isInList
            icon={search ? 'search' : 'file-tray-outline'}
            title={t('jobs.noResults.title')}
            body={t(search ? 'jobs.noResults.searchBody' : 'jobs.noResults.statusBody')}
          >
            <Button label={t('jobs.noResults.action')} variant="secondary" onPress={clearFilter} />
          </EmptyState>
        }
      />
    </>
  );
}

/** `statusParameter` comes from the link. An unknown value shows every status. */
export function JobsScreen({ statusParameter }: { statusParameter?: string }): ReactNode {
  const { t } = useLocalization();
  const hasJobs = useHasJobs();
  const openNewJob = useOpenNewJob();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.jobs')} accessory={<ActiveJobBadge />} />
      {hasJobs ? (
        <FilteredJobs status={JOB_STATUSES.find((status) => status === statusParameter) ?? null} />
      ) : (
        <NoJobs />
      )}
      <FloatingButton label={t('jobs.newJob')} onPress={() => openNewJob()} />
    </Screen>
  );
}
