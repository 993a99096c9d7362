import { addDays } from 'date-fns/addDays';

import { insertRows } from '@/db/bulkInserts';
import { type Client, toClientRow } from '@/db/clients';
import { type Database, runTransaction } from '@/db/database';
import { toRegisterEntry } from '@/db/invoiceRegister';
import { toJobRow, toLineItemRows } from '@/db/jobRecords';
import { saveNumbering } from '@/db/numbering';
import { clients, documents, invoiceRegister, jobs, lineItems } from '@/db/schema';
import { splitIntoBatches } from '@/domain/batches';
import { toTimestamp } from '@/domain/calendarDate';
import { createEmptyJob } from '@/domain/forms/job';
import { createDraftJob, type Job } from '@/domain/job';
import type { JobStatus } from '@/domain/jobStatus';
import { DEFAULT_NUMBERING, formatDocumentNumber } from '@/domain/numbering';
import { createInvoiceSnapshot } from '@/domain/snapshots';

import { DAYTON_ELECTRICIAN } from './daytonElectrician';
import { generateLines } from './generatedLines';
import { loadSampleProfile } from './index';
import { createPicker, type PickItem } from './picker';

export interface BulkDataOptions {
  jobCount: number;
  clientCount?: number;
  seed?: number;
  now: Date;
}

const HISTORY_DAY_COUNT = 5 * 365;
const STATUS_MIX: JobStatus[] = ['draft', 'in_progress', 'cancelled', 'completed', ...Array(16).fill('paid')];
/** The number of one-off lines that follow a sample job's own. */
const GENERATED_LINE_COUNTS = [0, 0, 1, 2, 3, 6];

function generateJob(index: number, date: Date, client: Client, pickItem: PickItem): Job {
  const { profile, jobs: sampleJobs } = DAYTON_ELECTRICIAN;
  const content = { ...createEmptyJob(profile, client), ...pickItem(sampleJobs), siteAddress: client.address };
  const job = createDraftJob({ ...content, id: `job-${index}`, formatId: profile.defaultFormat, language: null }, date);
  const status = pickItem(STATUS_MIX);
  return {
    ...job,
    status,
    startedAt: status === 'in_progress' ? job.createdAt : null,
    cancelledAt: status === 'cancelled' ? job.createdAt : null,
    paidDate: status === 'paid' ? job.statusDate : null,
  };
}

function addGeneratedLines(job: Job, pickItem: PickItem): Job {
  return { ...job, lineItems: [...job.lineItems, ...generateLines('en', pickItem(GENERATED_LINE_COUNTS), pickItem)] };
}

function insertJobs(database: Database, batch: Job[], allocateNumber: () => string): void {
  const documentRows: (typeof documents.$inferInsert)[] = [];
  const registerRows: (typeof invoiceRegister.$inferInsert)[] = [];
  const jobRows = batch.map((job) => {
    if (job.status !== 'completed' && job.status !== 'paid') return toJobRow(job, []);
    const { id: jobId, statusDate: issueDate, createdAt, formatId, paidDate } = job;
    const documentNumber = allocateNumber();
    const issue = { documentNumber, issueDate, estimateNumber: null, replacedNumber: null };
    const snapshot = createInvoiceSnapshot(job, DAYTON_ELECTRICIAN.profile, issue);
    const document = { id: `invoice-${jobId}`, jobId, documentNumber, revision: 1, formatId, snapshot, createdAt };
    documentRows.push({ ...document, kind: 'invoice', language: 'en', sentAt: createdAt });
    registerRows.push({
      ...toRegisterEntry(snapshot, new Date(createdAt)),
      status: paidDate ? 'paid' : 'issued',
      paidDate,
    });
    const invoiceDates = { completionDate: issueDate, invoiceIssueDate: issueDate, dueDate: snapshot.dueDate };
    return toJobRow({ ...job, ...invoiceDates, invoiceNumber: documentNumber, invoiceSharedAt: createdAt }, []);
  });
  insertRows(database, jobs, jobRows);
  insertRows(database, lineItems, batch.flatMap(toLineItemRows));
  insertRows(database, documents, documentRows);
  insertRows(database, invoiceRegister, registerRows);
}

/** Fills an empty database with five years of jobs, mostly paid. For speed, it inserts rows instead of running actions. */
export function generateBulkData(database: Database, options: BulkDataOptions): void {
  const { jobCount, clientCount = Math.ceil(jobCount / 10), seed = 1, now } = options;
  const pickItem = createPicker(seed);
  const timestamps = { createdAt: toTimestamp(now), updatedAt: toTimestamp(now) };
  const generatedClients = Array.from({ length: clientCount }, (_, index) => {
    const client = pickItem(DAYTON_ELECTRICIAN.clients);
    return { ...client, ...timestamps, id: `client-${index}`, name: `${client.name} ${index + 1}` };
  });
  const generatedJobs = Array.from({ length: jobCount }, (_, index) => {
    const date = addDays(now, -Math.floor((1 - (index + 1) / jobCount) * HISTORY_DAY_COUNT));
    return generateJob(index, date, pickItem(generatedClients), pickItem);
  }).map((job) => addGeneratedLines(job, pickItem));
  const counter = { ...DEFAULT_NUMBERING.invoice };

  function allocateNumber(): string {
    const documentNumber = formatDocumentNumber(counter);
    counter.nextNumber += 1;
    return documentNumber;
  }

  runTransaction(database, (transaction) => {
    loadSampleProfile(transaction, now);
    insertRows(transaction, clients, generatedClients.map(toClientRow));
    for (const batch of splitIntoBatches(generatedJobs)) insertJobs(transaction, batch, allocateNumber);
    saveNumbering(transaction, { ...DEFAULT_NUMBERING, invoice: counter });
  });
}
