import { countDaysBetween, getTimestampDate, toCalendarDate, toTimestamp } from './calendarDate';
import type { FormatId } from './formats';
import type { JobInput } from './forms/job';
import type { JobStatus } from './jobStatus';
import type { Language } from './languages';
import type { CalendarDate, Timestamp } from './primitives';

export interface Job extends JobInput {
  id: string;
  status: JobStatus;
  /** When the job entered its status; the invoice's issue date for a completed job. */
  statusDate: CalendarDate;
  /** The user's choice, which `resolveFormat` may replace at render time. */
  formatId: FormatId;
  language: Language | null;
  estimateNumber: string | null;
  estimateSharedAt: Timestamp | null;
  startedAt: Timestamp | null;
  completionDate: CalendarDate | null;
  invoiceNumber: string | null;
  invoiceIssueDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  invoiceSharedAt: Timestamp | null;
  paidDate: CalendarDate | null;
  cancelledAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The fields of a job that has no current invoice. */
export const NO_INVOICE = {
  completionDate: null,
  invoiceNumber: null,
  invoiceIssueDate: null,
  dueDate: null,
  invoiceSharedAt: null,
} as const;

export function createDraftJob(content: JobInput & Pick<Job, 'id' | 'formatId' | 'language'>, now: Date): Job {
  return {
    ...content,
    ...NO_INVOICE,
    status: 'draft',
    statusDate: toCalendarDate(now),
    estimateNumber: null,
    estimateSharedAt: null,
    startedAt: null,
    paidDate: null,
    cancelledAt: null,
    createdAt: toTimestamp(now),
    updatedAt: toTimestamp(now),
  };
}

/** Returns the name to show for a client, which is empty when the job names none. */
export function getClientLabel(job: Pick<Job, 'clientName' | 'clientCompany'>): string {
  return job.clientName || (job.clientCompany ?? '');
}

export type JobBadge =
  | { kind: 'draft' | 'inProgress' | 'invoiceNotSent' | 'invoiceSent' | 'paid' | 'cancelled' }
  | { kind: 'estimateSent'; estimateNumber: string | null }
  | { kind: 'overdue'; dayCount: number };

export type BadgeFields = Pick<Job, 'status' | 'estimateNumber' | 'dueDate' | 'invoiceSharedAt'>;

export function getJobBadge(job: BadgeFields, today: CalendarDate): JobBadge {
  switch (job.status) {
    case 'estimate_sent':
      return { kind: 'estimateSent', estimateNumber: job.estimateNumber };
    case 'in_progress':
      return { kind: 'inProgress' };
    case 'completed': {
      const dayCount = countDaysBetween(job.dueDate ?? today, today);
      if (dayCount > 0) return { kind: 'overdue', dayCount };
      return { kind: job.invoiceSharedAt ? 'invoiceSent' : 'invoiceNotSent' };
    }
    default:
      return { kind: job.status };
  }
}

export interface TimelineStep {
  kind: 'draft' | 'sent' | 'started' | 'invoiced' | 'paid' | 'cancelled';
  state: 'done' | 'skipped' | 'upcoming';
  /** Set when `state` is `done`. */
  date: CalendarDate | null;
}

/** A cancelled job's timeline holds the steps that it reached, then `cancelled`. */
export function getJobTimeline(job: Job, now: Date): TimelineStep[] {
  const getDate = (timestamp: Timestamp | null): CalendarDate | null => timestamp && getTimestampDate(timestamp, now);
  const steps: Omit<TimelineStep, 'state'>[] = [
    { kind: 'draft', date: getDate(job.createdAt) },
    { kind: 'sent', date: getDate(job.estimateSharedAt) },
    { kind: 'started', date: getDate(job.startedAt) },
    { kind: 'invoiced', date: job.invoiceIssueDate },
    { kind: 'paid', date: job.paidDate },
    { kind: 'cancelled', date: getDate(job.cancelledAt) },
  ];
  return steps
    .filter((step) => (job.status === 'cancelled' ? step.date !== null : step.kind !== 'cancelled'))
    .map((step, index, shownSteps) => {
      if (step.date) return { ...step, state: 'done' };
      return { ...step, state: shownSteps.slice(index).some(({ date }) => date) ? 'skipped' : 'upcoming' };
    });
}
