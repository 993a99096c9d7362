import { desc, eq } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/calendarDate';
import { getJobBadge, getJobTimeline, type Job, type JobBadge, type TimelineStep } from '@/domain/job';
import { getAllowedActions, type JobAction } from '@/domain/jobStatus';
import { calculateBalanceDue } from '@/domain/money';
import type { DecimalString } from '@/domain/primitives';
import { calculateTotals, type Totals } from '@/domain/totals';

import type { Database } from './database';
import type { StoredDocument } from './documentRecords';
import { getJob } from './jobRecords';
import { resolveDocument } from './preview';
import { documents } from './schema';

export interface JobDetail {
  job: Job;
  totals: Totals;
  /** The total less the deposit, whether or not the job has been paid since. */
  balanceDue: DecimalString;
  badge: JobBadge;
  timeline: TimelineStep[];
  allowedActions: readonly JobAction[];
  /** Invoices, void ones included, then estimate revisions; each latest first. */
  documents: StoredDocument[];
  /** The stored revision that is the current estimate, or null when the current estimate has not been shared yet. */
  currentEstimateId: string | null;
  /** "Changes not sent": the estimate has changed or expired since the client was sent it. */
  hasUnsentChanges: boolean;
}

export function getJobDetail(database: Database, jobId: string, now: Date): JobDetail | null {
  const job = getJob(database, jobId);
  if (!job) return null;
  const totals = calculateTotals(job.lineItems, job.currency);
  const currentEstimate = resolveDocument(database, job, { jobId, kind: 'estimate' }, now);
  return {
    job,
    totals,
    balanceDue: calculateBalanceDue(totals.total, job.depositAmount, job.currency),
    badge: getJobBadge(job, toCalendarDate(now)),
    timeline: getJobTimeline(job, now),
    allowedActions: getAllowedActions(job.status),
    documents: database
      .select()
      .from(documents)
      .where(eq(documents.jobId, jobId))
      .orderBy(desc(documents.kind), desc(documents.revision))
      .all(),
    currentEstimateId: currentEstimate.stored?.id ?? null,
    hasUnsentChanges: currentEstimate.hasUnsentChanges,
  };
}
