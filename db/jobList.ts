import { and, count, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/calendarDate';
import { hasOpenEstimate } from '@/domain/estimateRevisions';
import type { BadgeFields, Job } from '@/domain/job';
import { ACTIVE_STATUSES, JOB_STATUSES, type JobStatus } from '@/domain/jobStatus';
import { fromMinorUnits } from '@/domain/money';
import type { DateRange } from '@/domain/period';
import type { CurrencyCode, DecimalString } from '@/domain/primitives';

import type { Database } from './database';
import { jobCounts, jobs } from './schema';
import { matchDateRange, matchSearch } from './sqlFragments';
import { findJobsWithUnsentChanges } from './unsentChanges';

const DEFAULT_PAGE_SIZE = 50;

export interface JobFilter {
  search?: string;
  /** `completed` gives the unpaid jobs. */
  status?: JobStatus | null;
  clientId?: string;
  currency?: CurrencyCode;
  /** Leaves only the jobs whose invoice was issued in this range. */
  issueDateRange?: DateRange;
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
  Pick<Job, 'id' | 'title' | 'clientName' | 'clientCompany' | 'currency' | 'statusDate'> & {
    total: DecimalString;
    /** The total less the deposit. */
    balanceDue: DecimalString;
    hasUnsentChanges: boolean;
  };

interface JobListPage {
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
  balanceMinorUnits: jobs.balanceMinorUnits,
  estimateNumber: jobs.estimateNumber,
  estimateSharedAt: jobs.estimateSharedAt,
  dueDate: jobs.dueDate,
  invoiceSharedAt: jobs.invoiceSharedAt,
};

type SummaryRow = Pick<typeof jobs.$inferSelect, keyof typeof SUMMARY_COLUMNS>;

const ROW_ID = sql<number>`${jobs}.rowid`;
/** The full order of the `jobs_by_status` index. It leaves no ties, so consecutive pages never overlap. */
const LATEST_FIRST = [desc(jobs.statusDate), desc(jobs.createdAt), desc(jobs.searchText), desc(ROW_ID)];

/** The rows of one group that a page holds. */
interface GroupRange {
  status: JobStatus;
  offset: number;
  limit: number;
}

export function countJobs(database: Database, statuses: readonly JobStatus[] = JOB_STATUSES): number {
  const groups = database.select().from(jobCounts).where(inArray(jobCounts.status, statuses)).all();
  return groups.reduce((sum, { jobCount }) => sum + jobCount, 0);
}

export function countActiveJobs(database: Database): number {
  return countJobs(database, ACTIVE_STATUSES);
}

/** Covers every part of the filter but its status. */
function matchFilter({ search, clientId, currency, issueDateRange }: JobFilter): SQL | undefined {
  return and(
    clientId ? eq(jobs.clientId, clientId) : undefined,
    currency ? eq(jobs.currency, currency) : undefined,
    matchDateRange(jobs.invoiceIssueDate, issueDateRange),
    matchSearch(jobs.searchText, search),
  );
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

/** Splits the `limit` rows from `offset` among `groups`, which are listed one after another. */
function getGroupRanges(groups: JobGroup[], offset: number, limit: number): GroupRange[] {
  const ranges: GroupRange[] = [];
  let groupStart = 0;
  for (const { status, jobCount } of groups) {
    const startIndex = Math.max(offset - groupStart, 0);
    const endIndex = Math.min(offset + limit - groupStart, jobCount);
    if (endIndex > startIndex) ranges.push({ status, offset: startIndex, limit: endIndex - startIndex });
    groupStart += jobCount;
  }
  return ranges;
}

/** One statement reads each range from the index. Sorting all jobs by their group would scan the table. */
function readRanges(database: Database, ranges: GroupRange[], condition: SQL | undefined): SummaryRow[] {
  const rangeConditions = ranges.map(({ status, offset, limit }) =>
    inArray(
      ROW_ID,
      database
        .select({ rowId: ROW_ID })
        .from(jobs)
        .where(and(eq(jobs.status, status), condition))
        .orderBy(...LATEST_FIRST)
        .limit(limit)
        .offset(offset),
    ),
  );
  const rows = database
    .select(SUMMARY_COLUMNS)
    .from(jobs)
    .where(or(...rangeConditions) ?? sql`false`)
    .orderBy(...LATEST_FIRST)
    .all();
  return ranges.flatMap(({ status }) => rows.filter((row) => row.status === status));
}

/** Runs one query for the counts, one for the rows and, when the page holds sent estimates, four for all of them. */
export function listJobs(database: Database, query: JobListQuery, now: Date): JobListPage {
  const { collapsedStatuses = [], offset = 0, limit = DEFAULT_PAGE_SIZE } = query;
  const condition = matchFilter(query);
  const groups = countGroups(database, condition, query.status);
  const expandedGroups = groups.filter(({ status }) => !collapsedStatuses.includes(status));
  const listedJobCount = expandedGroups.reduce((sum, { jobCount }) => sum + jobCount, 0);
  const rows = readRanges(database, getGroupRanges(expandedGroups, offset, limit), condition);
  const openJobIds = rows.filter(hasOpenEstimate).map(({ id }) => id);
  const changedJobIds = findJobsWithUnsentChanges(database, openJobIds, toCalendarDate(now));
  return {
    groups,
    jobs: rows.map(({ totalMinorUnits, balanceMinorUnits, ...row }) => ({
      ...row,
      total: fromMinorUnits(totalMinorUnits, row.currency),
      balanceDue: fromMinorUnits(balanceMinorUnits, row.currency),
      hasUnsentChanges: changedJobIds.has(row.id),
    })),
    nextOffset: offset + limit < listedJobCount ? offset + limit : null,
  };
}
