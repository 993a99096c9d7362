import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { hasUnsentEstimateChanges } from '@/db/jobDetail';
import {
  countActiveJobs,
  listJobs,
  type JobGroup,
  type JobListPage,
  type JobListQuery,
  type JobSummary,
} from '@/db/jobList';
import { isActiveStatus } from '@/domain/jobStatus';

import { useDatabaseQuery } from './useDatabaseQuery';

export interface PagedJobs {
  groups: JobGroup[];
  /** The jobs of every page loaded so far. */
  jobs: JobSummary[];
  loadNextPage(): void;
}

export function useJobList(query: Omit<JobListQuery, 'offset' | 'limit'>): PagedJobs {
  const { database } = useAccount();
  const readPage = (offset: number): JobListPage => listJobs(database, { ...query, offset });
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['jobList', query],
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    initialData: () => ({ pages: [readPage(0)], pageParams: [0] }),
    throwOnError: true,
  });
  return useMemo(
    () => ({
      groups: data.pages[0]?.groups ?? [],
      jobs: data.pages.flatMap((page) => page.jobs),
      // A refetch that follows a write must finish, or the earlier pages stay stale.
      loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    }),
    [data, fetchNextPage],
  );
}

export function useHasJobs(): boolean {
  return useDatabaseQuery(['hasJobs'], (database) => listJobs(database, { limit: 0 }).groups.length > 0);
}

export function useActiveJobCount(): number {
  return useDatabaseQuery(['activeJobCount'], countActiveJobs);
}

/** This needs the job's line items, so it is read for each row on screen and not with the page. */
export function useHasUnsentChanges({ id, status, estimateNumber }: JobSummary): boolean {
  return useDatabaseQuery(
    ['hasUnsentChanges', id, status, estimateNumber],
    (database, now) => estimateNumber !== null && isActiveStatus(status) && hasUnsentEstimateChanges(database, id, now),
  );
}
