import fc from 'fast-check';

import { listRegisterEntries } from '@/db/invoiceRegister';
import { listJobs } from '@/db/jobList';
import { listJobsById } from '@/db/jobRecords';
import { documents, jobs } from '@/db/schema';
import { calculateTotals } from '@/domain/totals';

import { addJob, NOW, openAccount } from '../support/factories';
import { JOB_ACTIONS } from '../support/jobActions';

// Restated from the product's rules, so that the test does not depend on the table that it checks.
const ALLOWED_MOVES = {
  draft: ['estimate_sent', 'in_progress', 'completed', 'cancelled', 'deleted'],
  estimate_sent: ['in_progress', 'completed', 'cancelled', 'deleted'],
  in_progress: ['completed', 'cancelled', 'deleted'],
  completed: ['paid', 'in_progress', 'deleted'],
  paid: [],
  cancelled: [],
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(JOB_ACTIONS), 'complete', 'complete', 'answer'),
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
  const page = listJobs(database, {}, NOW);
  expect(page.jobs).toHaveLength(after.jobs.length);
  for (const { status, jobCount } of page.groups) {
    expect(after.jobs.filter((job) => job.status === status)).toHaveLength(jobCount);
  }
  const listedJobs = listJobsById(
    database,
    page.jobs.map(({ id }) => id),
  );
  const expectedTotals = listedJobs.map(({ lineItems, currency }) => calculateTotals(lineItems, currency).total);
  expect(page.jobs.map(({ total }) => total)).toEqual(expectedTotals);
}

test('random job actions with failing writes keep numbers, invoices, statuses and totals consistent', async () => {
  const succeededActions = new Set();

  async function runSequence(steps) {
    const { database, failWriteAt, dumpTables } = await openAccount();
    const ownerByNumber = new Map();
    addJob(database);
    let before = readState(database);
    let tables = dumpTables();
    for (const { action, jobIndex, variant, failingWrite } of steps) {
      failWriteAt(failingWrite);
      try {
        JOB_ACTIONS[action](database, before.jobs[jobIndex % before.jobs.length]?.id ?? 'missing', variant);
      } catch (error) {
        if (error.name !== 'RuleError' && error.message !== 'disk I/O error') throw error;
        expect(dumpTables()).toBe(tables);
        continue;
      }
      succeededActions.add(action);
      const after = readState(database);
      expectAllowedMoves(before, after);
      expectUniqueNumbers(after, ownerByNumber);
      expectFrozenDocuments(before, after, action);
      expectRegisterToMatch(before, after);
      expectListToMatch(database, after);
      before = after;
      tables = dumpTables();
    }
  }

  const sequences = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(sequences, runSequence), { seed: 20270305, numRuns: 20 });
  expect(succeededActions).toEqual(new Set(Object.keys(JOB_ACTIONS)));
});
