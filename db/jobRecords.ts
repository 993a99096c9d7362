import { eq, getTableColumns, inArray } from 'drizzle-orm';

import { toTimestamp } from '@/domain/calendarDate';
import type { Job } from '@/domain/job';
import { assertActionAllowed, type JobAction } from '@/domain/jobStatus';
import { calculateBalanceDue, toMinorUnits } from '@/domain/money';
import { RuleError } from '@/domain/ruleError';
import { createSearchText, normalizeSearchText } from '@/domain/search';
import { calculateTotals } from '@/domain/totals';

import type { Database } from './database';
import { documents, jobs, lineItems } from './schema';

const {
  totalMinorUnits: _totalColumn,
  balanceMinorUnits: _balanceColumn,
  searchText: _searchColumn,
  ...jobColumns
} = getTableColumns(jobs);
const { description, quantity, unit, unitPrice, discountType, discountValue, taxRate } = lineItems;
const lineColumns = {
  jobId: lineItems.jobId,
  description,
  quantity,
  unit,
  unitPrice,
  discountType,
  discountValue,
  taxRate,
};

/** Returns the jobs that exist, in the order of `jobIds`. It runs two queries for any number of jobs. */
export function listJobsById(database: Database, jobIds: string[]): Job[] {
  const jobRows = database.select(jobColumns).from(jobs).where(inArray(jobs.id, jobIds)).all();
  const jobsById = new Map<string, Job>(jobRows.map((row) => [row.id, { ...row, lineItems: [] }]));
  const lineRows = database
    .select(lineColumns)
    .from(lineItems)
    .where(inArray(lineItems.jobId, jobIds))
    .orderBy(lineItems.jobId, lineItems.position)
    .all();
  for (const { jobId, ...line } of lineRows) jobsById.get(jobId)?.lineItems.push(line);
  return jobIds.flatMap((jobId) => jobsById.get(jobId) ?? []);
}

export function getJob(database: Database, jobId: string): Job | null {
  return listJobsById(database, [jobId])[0] ?? null;
}

/** Throws when the job is missing, or when its status does not allow `action`. */
export function requireJob(database: Database, jobId: string, action?: JobAction): Job {
  const job = getJob(database, jobId);
  if (!job) throw new RuleError('jobNotFound', { jobId });
  if (action) assertActionAllowed(job.status, action);
  return job;
}

/** Returns the `jobs` row with its derived columns. `documentNumbers` keeps voided invoices searchable. */
export function toJobRow(job: Job, documentNumbers: readonly string[]): typeof jobs.$inferSelect {
  const { lineItems: lines, ...columns } = job;
  const { total } = calculateTotals(lines, job.currency);
  const numbers = new Set([job.estimateNumber, job.invoiceNumber, ...documentNumbers]);
  return {
    ...columns,
    totalMinorUnits: toMinorUnits(total, job.currency),
    balanceMinorUnits: toMinorUnits(calculateBalanceDue(total, job.depositAmount, job.currency), job.currency),
    searchText: createSearchText([job.title, job.clientName, job.clientCompany, job.siteAddress, ...numbers]),
  };
}

export function toLineItemRows(job: Pick<Job, 'id' | 'currency' | 'lineItems'>): (typeof lineItems.$inferInsert)[] {
  return job.lineItems.map((line, position) => ({
    ...line,
    jobId: job.id,
    position,
    currency: job.currency,
    searchText: normalizeSearchText(line.description),
  }));
}

function insertLineItems(transaction: Database, job: Job): void {
  if (job.lineItems.length > 0) transaction.insert(lineItems).values(toLineItemRows(job)).run();
}

export function insertJob(transaction: Database, job: Job): void {
  transaction.insert(jobs).values(toJobRow(job, [])).run();
  insertLineItems(transaction, job);
}

/** Every change to a job goes through here, so that its stored totals and search text stay current. */
export function updateJob(transaction: Database, job: Job, changes: Partial<Omit<Job, 'id'>>, now: Date): void {
  const changedJob = { ...job, ...changes, updatedAt: toTimestamp(now) };
  const documentNumbers = transaction
    .select({ documentNumber: documents.documentNumber })
    .from(documents)
    .where(eq(documents.jobId, job.id))
    .all()
    .map((document) => document.documentNumber);
  const { id, ...row } = toJobRow(changedJob, documentNumbers);
  transaction.update(jobs).set(row).where(eq(jobs.id, id)).run();
  if (changes.lineItems || changes.currency) {
    transaction.delete(lineItems).where(eq(lineItems.jobId, id)).run();
    insertLineItems(transaction, changedJob);
  }
}
