import { getJobDetail, type JobDetail } from '@/db/jobDetail';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Null when the job does not exist. */
export function useJobDetail(jobId: string): JobDetail | null {
  return useDatabaseQuery(['jobDetail', jobId], (database, now) => getJobDetail(database, jobId, now));
}
