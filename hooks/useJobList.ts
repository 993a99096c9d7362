import { useMemo } from 'react';

import { hasUnsentEstimateChanges } from '@/db/jobDetail';
import { countActiveJobs, listJobs, type JobGroup, type JobListQuery, type JobSummary } from '@/db/jobList';
import { isActiveStatus } from '@/domain/jobStatus';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';

export interface PagedJobs {
  groups: JobGroup[];
  /** The jobs of every page loaded so far. */
  jobs: JobSummary[];
  loadNextPage(): void;
}

export function useJobList(query: Omit<JobListQuery, 'offset' | 'limit'>): PagedJobs {
  const { pages, loadNextPage } = usePagedQuery(['jobList', query], (database, offset) =>
    listJobs(database, { ...query, offset }),
  );
  return useMemo(
    () => ({ groups: pages[0]?.groups ?? [], jobs: pages.flatMap((page) => page.jobs), loadNextPage }),
    [loadNextPage, pages],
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
