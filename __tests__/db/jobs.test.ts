import { setDocumentFormat } from '@/db/documentStyle';
import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { getJobDetail } from '@/db/jobDetail';
import { countActiveJobs, listJobs } from '@/db/jobList';
import { getJob } from '@/db/jobRecords';
import { cancelJob, deleteJob, duplicateJob, saveJob, setJobDeposit, startJob } from '@/db/jobs';
import { updateProfile } from '@/db/profile';
import { documents, lineItems } from '@/db/schema';
import { prepareShare, recordShare } from '@/db/sharing';

import {
  addCompletedJob,
  addJob,
  buildJob,
  buildLine,
  createInstant,
  getRefusalCode,
  grantPro,
  NOW,
  openAccount,
  sendEstimate,
  sendInvoice,
} from '../support/factories';

let database;
beforeEach(async () => {
  ({ database } = await openAccount());
});

test('a saved job reads back as a draft with its lines in order', () => {
  const job = buildJob({
    lineItems: ["'); drop table jobs; --", 'Cable'].map((description) => buildLine({ description })),
  });
  expect(getJob(database, saveJob(database, null, job, NOW))).toMatchObject({ ...job, status: 'draft' });
});

test.each([
  { title: '' },
  { lineItems: [buildLine({ unitPrice: '-20' })] },
  { lineItems: Array(101).fill(buildLine()) },
  { depositAmount: '100.01' },
])('a job that the editor would refuse is not stored (%#)', (overrides) => {
  expect(getRefusalCode(() => addJob(database, overrides))).toBe('invalidInput');
  expect(listJobs(database, {}, NOW).jobs).toEqual([]);
});

test('saving an edit cannot change the status or the numbers', () => {
  const jobId = addJob(database);
  saveJob(database, jobId, { ...buildJob(), status: 'paid', invoiceNumber: 'INV-0009' }, NOW);
  expect(getJob(database, jobId)).toMatchObject({ status: 'draft', invoiceNumber: null });
});

describe('status rules', () => {
  const dates = { issueDate: '2027-03-05', supplyDate: '2027-03-05', paymentTermsDays: 7 };
  const actions = {
    edit: (jobId) => saveJob(database, jobId, buildJob(), NOW),
    deposit: (jobId) => setJobDeposit(database, jobId, '10', NOW),
    send: (jobId) => sendEstimate(database, jobId),
    start: (jobId) => startJob(database, jobId, NOW),
    complete: (jobId) => completeJob(database, jobId, 'en', NOW),
    cancel: (jobId) => cancelJob(database, jobId, NOW),
    pay: (jobId) => markJobPaid(database, jobId, '2027-03-05', NOW),
    reopen: (jobId) => reopenJob(database, jobId, NOW),
    dates: (jobId) => updateInvoiceDates(database, jobId, dates, NOW),
    format: (jobId) => setDocumentFormat(database, { jobId, kind: 'estimate' }, 'jp_simple', NOW),
    duplicate: (jobId) => duplicateJob(database, jobId, NOW),
    delete: (jobId) => deleteJob(database, jobId, NOW),
  };

  test.each([
    ['draft', [], 'edit deposit send start complete cancel format duplicate delete'],
    ['estimate_sent', ['send'], 'edit deposit send start complete cancel format duplicate delete'],
    ['in_progress', ['start'], 'edit deposit send complete cancel format duplicate delete'],
    ['completed', ['complete'], 'send pay reopen dates format duplicate delete'],
    ['paid', ['complete', 'pay'], 'send duplicate'],
    ['cancelled', ['cancel'], 'send duplicate'],
  ])('a job that is %s accepts only its own actions', (status, steps, expected) => {
    grantPro(database);
    const acceptedActions = Object.keys(actions).filter((name) => {
      const jobId = addJob(database);
      for (const step of steps) actions[step](jobId);
      expect(getJob(database, jobId).status).toBe(status);
      return getRefusalCode(() => actions[name](jobId)) === null;
    });
    expect(acceptedActions.join(' ')).toBe(expected);
  });
});

describe('free limit', () => {
  const addJobs = (jobCount) => Array.from({ length: jobCount }, () => addJob(database));

  test('a sixth active job is refused', () => {
    addJobs(5);
    expect(getRefusalCode(() => addJob(database))).toBe('jobLimitReached');
  });

  test('a duplicate counts as a new job', () => {
    const [jobId] = addJobs(5);
    expect(getRefusalCode(() => duplicateJob(database, jobId, NOW))).toBe('jobLimitReached');
  });

  test('cancelling a job makes room', () => {
    cancelJob(database, addJobs(5)[0], NOW);
    addJob(database);
    expect(countActiveJobs(database)).toBe(5);
  });

  test('reopening goes past the limit', () => {
    const jobId = addCompletedJob(database);
    addJobs(5);
    reopenJob(database, jobId, NOW);
    expect(countActiveJobs(database)).toBe(6);
  });

  test('after Pro lapses, jobs beyond the limit stay editable', () => {
    grantPro(database, '2027-03-06T00:00:00.000Z');
    const [jobId] = addJobs(7);
    const later = createInstant('2027-03-06T00:00:00Z');
    expect(getRefusalCode(() => addJob(database, {}, later))).toBe('jobLimitReached');
    expect(getRefusalCode(() => saveJob(database, jobId, buildJob(), later))).toBeNull();
  });
});

test('a duplicate keeps the content and currency, and has no numbers, deposit or documents', () => {
  const jobId = addJob(database, { currency: 'EUR', depositAmount: '10' });
  sendEstimate(database, jobId);
  completeJob(database, jobId, 'en', NOW);
  updateProfile(database, { currency: 'JPY' }, NOW);
  expect(getJobDetail(database, duplicateJob(database, jobId, NOW), NOW)).toMatchObject({
    job: {
      ...buildJob({ currency: 'EUR' }),
      status: 'draft',
      estimateNumber: null,
      invoiceNumber: null,
      dueDate: null,
    },
    documents: [],
  });
});

test('deleting a job removes its rows', () => {
  const jobId = addJob(database);
  recordShare(database, prepareShare(database, { jobId, kind: 'estimate' }, 'en', NOW), 'pdfs/1.pdf', NOW);
  deleteJob(database, jobId, NOW);
  expect([lineItems, documents].flatMap((table) => database.select().from(table).all())).toEqual([]);
});

describe('job detail', () => {
  const describeTimeline = (jobId) =>
    getJobDetail(database, jobId, NOW).timeline.map(({ kind, state, date }) => `${kind} ${date ?? state}`);

  test('the timeline dates steps in the local zone, and tells skipped steps from upcoming ones', () => {
    const jobId = addJob(database, {}, createInstant('2027-03-03T02:00:00Z'));
    startJob(database, jobId, NOW);
    expect(describeTimeline(jobId)).toEqual([
      'draft 2027-03-02',
      'sent skipped',
      'started 2027-03-05',
      'invoiced upcoming',
      'paid upcoming',
    ]);
  });

  test("a cancelled job's timeline ends at the cancellation", () => {
    const jobId = addJob(database);
    cancelJob(database, jobId, NOW);
    expect(describeTimeline(jobId)).toEqual(['draft 2027-03-05', 'cancelled 2027-03-05']);
  });

  test.each([
    ['2027-04-04T15:00:00Z', { kind: 'invoiceSent' }],
    ['2027-04-09T15:00:00Z', { kind: 'overdue', dayCount: 5 }],
  ])('at %s an invoice due on 4 April has the badge %j', (timestamp, badge) => {
    const jobId = addCompletedJob(database);
    sendInvoice(database, jobId);
    expect(getJobDetail(database, jobId, createInstant(timestamp)).badge).toEqual(badge);
  });
});
