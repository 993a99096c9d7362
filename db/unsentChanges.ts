import { hasUnsentChanges } from '@/domain/estimateRevisions';
import type { CalendarDate } from '@/domain/primitives';

import type { Database } from './database';
import { listLatestEstimates } from './documentRecords';
import { listJobsById } from './jobRecords';
import { requireProfile } from './profile';

/** Returns those of `jobIds` that show "Changes not sent". It runs four queries for any number of jobs. */
export function findJobsWithUnsentChanges(database: Database, jobIds: string[], today: CalendarDate): Set<string> {
  if (jobIds.length === 0) return new Set();
  const profile = requireProfile(database);
  const latestEstimates = new Map(listLatestEstimates(database, jobIds).map((estimate) => [estimate.jobId, estimate]));
  const changedJobs = listJobsById(database, jobIds).filter((job) =>
    hasUnsentChanges(job, profile, latestEstimates.get(job.id) ?? null, today),
  );
  return new Set(changedJobs.map(({ id }) => id));
}
