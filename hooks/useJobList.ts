import { useMemo } from 'react';

import { countActiveJobs, countJobs, listJobs, type JobGroup, type JobListQuery, type JobSummary } from '@/db/jobList';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';

interface PagedJobs {
  groups: JobGroup[];
  /** The jobs of every page loaded so far. */
  jobs: JobSummary[];
  loadNextPage(): void;
}

export function useJobList(query: Omit<JobListQuery, 'offset' | 'limit'>): PagedJobs {
  const { pages, loadNextPage } = usePagedQuery(['jobList', query], (database, offset, now) =>
    listJobs(database, { ...query, offset }, now),
  );
  return useMemo(
    () => ({ groups: pages[0]?.groups ?? [], jobs: pages.flatMap((page) => page.jobs), loadNextPage }),
    [loadNextPage, pages],
  );
}

export function useHasJobs(): boolean {
  return useDatabaseQuery(['hasJobs'], (database) => countJobs(database) > 0);
}

export function useActiveJobCount(): number {
  return useDatabaseQuery(['activeJobCount'], countActiveJobs);
}
