import fc from 'fast-check';

import { listRegisterEntries } from '@/db/invoiceRegister';
import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { listJobs } from '@/db/jobList';
import { getJob } from '@/db/jobRecords';
import { cancelJob, deleteJob, duplicateJob, saveJob, startJob } from '@/db/jobs';
import { saveNumbering } from '@/db/numbering';
import { updateProfile } from '@/db/profile';
import { documents, jobs } from '@/db/schema';
import { answerShareQuestion, getPendingShareQuestion, prepareShare, recordShare } from '@/db/sharing';
import { runTransaction } from '@/db/database';
import { calculateTotals } from '@/domain/totals';

import { addJob, buildJob, buildLine, NOW, openAccount } from '../support/factories';

// Restated from the product's rules, so that the test does not depend on the table that it checks.
const ALLOWED_MOVES = {
  draft: ['estimate_sent', 'in_progress', 'completed', 'cancelled', 'deleted'],
  estimate_sent: ['in_progress', 'completed', 'cancelled', 'deleted'],
  in_progress: ['completed', 'cancelled', 'deleted'],
  completed: ['paid', 'in_progress', 'deleted'],
  paid: [],
  cancelled: [],
};

function buildLines(variant) {
  return Array.from({ length: variant % 4 }, (_, index) =>
    buildLine({ quantity: `${index + 1}.125`, unitPrice: `${variant}.33`, taxRate: index ? '8.875' : '20' }),
  );
}

// A share is two actions with a PDF between them; the transaction makes it one step of the sequence.
function shareDocument(database, target) {
  runTransaction(database, () => recordShare(database, prepareShare(database, target, 'en', NOW), null, NOW));
}

const ACTIONS = {
  create: (database, _jobId, variant) => addJob(database, { lineItems: buildLines(variant) }),
  edit: (database, jobId, variant) => saveJob(database, jobId, buildJob({ lineItems: buildLines(variant) }), NOW),
  duplicate: (database, jobId) => duplicateJob(database, jobId, NOW),
  start: (database, jobId) => startJob(database, jobId, NOW),
  cancel: (database, jobId) => cancelJob(database, jobId, NOW),
  delete: (database, jobId) => deleteJob(database, jobId, NOW),
  complete: (database, jobId) => completeJob(database, jobId, 'en', NOW),
  pay: (database, jobId) => markJobPaid(database, jobId, '2027-03-05', NOW),
  reopen: (database, jobId) => reopenJob(database, jobId, NOW),
  shareEstimate: (database, jobId) => shareDocument(database, { jobId, kind: 'estimate' }),
  shareInvoice: (database, jobId) => shareDocument(database, { jobId, kind: 'invoice' }),
  answer: (database, _jobId, variant) =>
    answerShareQuestion(database, getPendingShareQuestion(database)?.documentId ?? '', variant % 3 > 0, NOW),
  editDates: (database, jobId, variant) =>
    updateInvoiceDates(
      database,
      jobId,
      { issueDate: '2027-03-01', supplyDate: '2027-02-27', paymentTermsDays: variant },
      NOW,
    ),
  editProfile: (database, _jobId, variant) => updateProfile(database, { name: `Business ${variant}` }, NOW),
  lowerCounters: (database) =>
    saveNumbering(database, {
      estimate: { prefix: 'EST-', nextNumber: 1 },
      invoice: { prefix: 'INV-', nextNumber: 1 },
    }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'complete', 'complete', 'answer'),
  jobIndex: fc.nat(20),
  variant: fc.nat(90),
  failingWrite: fc.oneof(
    { arbitrary: fc.constant(Infinity), weight: 3 },
    { arbitrary: fc.integer({ min: 1, max: 4 }), weight: 1 },
  ),
});

function readState(database) {
  return {
    jobs: database.select().from(jobs).all(),
    documents: database.select().from(documents).all(),
    register: listRegisterEntries(database),
  };
}

const findById = (records, id) => records.find((record) => record.id === id);

function expectAllowedMoves(before, after) {
  for (const { id, status } of before.jobs) {
    expect([status, ...ALLOWED_MOVES[status]]).toContain(findById(after.jobs, id)?.status ?? 'deleted');
  }
}

function expectUniqueNumbers(after, ownerByNumber) {
  for (const { id, jobId, kind, documentNumber } of after.documents) {
    const owner = kind === 'invoice' ? id : jobId;
    expect(ownerByNumber.get(documentNumber) ?? owner).toBe(owner);
    ownerByNumber.set(documentNumber, owner);
  }
}

function expectFrozenDocuments(before, after, action) {
  for (const document of before.documents) {
    const snapshot = findById(after.documents, document.id)?.snapshot;
    if (!snapshot) continue;
    const isUnpaid =
      document.kind === 'invoice' && !document.voidedAt && findById(before.jobs, document.jobId).status === 'completed';
    const isUnshared = !document.sentAt && (!document.askedAt || action === 'answer');
    const { issuer, issueDate, supplyDate, dueDate } = snapshot;
    expect(snapshot).toEqual({
      ...document.snapshot,
      ...(isUnpaid && isUnshared && { issuer }),
      ...(isUnpaid && action === 'editDates' && { issueDate, supplyDate, dueDate }),
    });
  }
}

function expectRegisterToMatch(before, after) {
  const liveInvoices = after.jobs
    .filter((job) => job.invoiceNumber)
    .map((job) => `${job.invoiceNumber} ${job.dueDate} ${job.status === 'paid' ? 'paid' : 'issued'}`);
  const liveEntries = after.register
    .filter((entry) => entry.status !== 'void')
    .map((entry) => `${entry.invoiceNumber} ${entry.dueDate} ${entry.status}`);
  expect(liveEntries.sort()).toEqual(liveInvoices.sort());
  expect(after.register.length).toBeGreaterThanOrEqual(before.register.length);
}

function expectListToMatch(database, after) {
  const page = listJobs(database);
  expect(page.jobs).toHaveLength(after.jobs.length);
  for (const { status, jobCount } of page.groups) {
    expect(after.jobs.filter((job) => job.status === status)).toHaveLength(jobCount);
  }
  for (const { id, total, currency } of page.jobs) {
    expect(total).toBe(calculateTotals(getJob(database, id).lineItems, currency).total);
  }
}

test('random job actions with failing writes keep numbers, invoices, statuses and totals consistent', async () => {
  const succeededActions = new Set();

  async function runSequence(steps) {
    const { database, failWriteAt, dumpTables } = await openAccount();
    const ownerByNumber = new Map();
    addJob(database);
    for (const { action, jobIndex, variant, failingWrite } of steps) {
      const before = readState(database);
      const tables = dumpTables();
      failWriteAt(failingWrite);
      try {
        ACTIONS[action](database, before.jobs[jobIndex % before.jobs.length]?.id ?? 'missing', variant);
      } catch (error) {
        if (error.name !== 'RuleError' && error.message !== 'disk I/O error') throw error;
        expect(dumpTables()).toEqual(tables);
        continue;
      }
      succeededActions.add(action);
      const after = readState(database);
      expectAllowedMoves(before, after);
      expectUniqueNumbers(after, ownerByNumber);
      expectFrozenDocuments(before, after, action);
      expectRegisterToMatch(before, after);
      expectListToMatch(database, after);
    }
  }

  const sequences = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(sequences, runSequence), { seed: 20270305, numRuns: 20 });
  expect(succeededActions).toEqual(new Set(Object.keys(ACTIONS)));
});
