import { and, count, desc, eq, type SQL } from 'drizzle-orm';

import type { BadgeFields, Job } from '@/domain/job';
import { isActiveStatus, JOB_STATUSES, type JobStatus } from '@/domain/jobStatus';
import { fromMinorUnits } from '@/domain/money';
import type { DecimalString } from '@/domain/primitives';

import type { Database } from './database';
import { jobCounts, jobs } from './schema';
import { matchSearch } from './sqlFragments';

const DEFAULT_PAGE_SIZE = 50;

export interface JobFilter {
  search?: string;
  /** `completed` gives the unpaid jobs. */
  status?: JobStatus | null;
  clientId?: string;
}

export interface JobListQuery extends JobFilter {
  /** These groups are counted, but their jobs are left out. */
  collapsedStatuses?: readonly JobStatus[];
  offset?: number;
  limit?: number;
}

export interface JobGroup {
  status: JobStatus;
  jobCount: number;
}

/** Pass it to `getJobBadge` and `getClientLabel`. */
export type JobSummary = BadgeFields &
  Pick<Job, 'id' | 'title' | 'clientName' | 'clientCompany' | 'currency' | 'statusDate'> & { total: DecimalString };

export interface JobListPage {
  /** Every group with a matching job, in list order. The same on each page. */
  groups: JobGroup[];
  /** In group order, and latest first within a group. */
  jobs: JobSummary[];
  /** The `offset` of the next page, or null on the last one. */
  nextOffset: number | null;
}

const SUMMARY_COLUMNS = {
  id: jobs.id,
  title: jobs.title,
  status: jobs.status,
  statusDate: jobs.statusDate,
  clientName: jobs.clientName,
  clientCompany: jobs.clientCompany,
  currency: jobs.currency,
  totalMinorUnits: jobs.totalMinorUnits,
  estimateNumber: jobs.estimateNumber,
  dueDate: jobs.dueDate,
  invoiceSharedAt: jobs.invoiceSharedAt,
};

export function countActiveJobs(database: Database): number {
  const groups = database.select().from(jobCounts).all();
  return groups.reduce((sum, { status, jobCount }) => (isActiveStatus(status) ? sum + jobCount : sum), 0);
}

function countGroups(database: Database, condition: SQL | undefined, status: JobFilter['status']): JobGroup[] {
  const groups = condition
    ? database
        .select({ status: jobs.status, jobCount: count() })
        .from(jobs)
        .where(and(status ? eq(jobs.status, status) : undefined, condition))
        .groupBy(jobs.status)
        .all()
    : database.select().from(jobCounts).all();
  return (status ? [status] : JOB_STATUSES).flatMap((listedStatus) =>
    groups.filter((group) => group.status === listedStatus && group.jobCount > 0),
  );
}

/** Runs one query for the counts, and one for each group that the page reaches. */
export function listJobs(database: Database, query: JobListQuery = {}): JobListPage {
  const { clientId, collapsedStatuses = [], offset = 0, limit = DEFAULT_PAGE_SIZE } = query;
  const condition = and(clientId ? eq(jobs.clientId, clientId) : undefined, matchSearch(jobs.searchText, query.search));
  const groups = countGroups(database, condition, query.status);

  const summaries: JobSummary[] = [];
  let groupStart = 0;
  for (const { status, jobCount } of groups.filter((group) => !collapsedStatuses.includes(group.status))) {
    const skippedCount = Math.max(offset - groupStart, 0);
    const rowCount = Math.min(jobCount - skippedCount, limit - summaries.length);
    groupStart += jobCount;
    if (rowCount <= 0) continue;
    const rows = database
      .select(SUMMARY_COLUMNS)
      .from(jobs)
      .where(and(eq(jobs.status, status), condition))
      .orderBy(desc(jobs.statusDate), desc(jobs.createdAt))
      .limit(rowCount)
      .offset(skippedCount)
      .all();
    for (const { totalMinorUnits, ...row } of rows) {
      summaries.push({ ...row, total: fromMinorUnits(totalMinorUnits, row.currency) });
    }
  }
  return { groups, jobs: summaries, nextOffset: offset + limit < groupStart ? offset + limit : null };
}
