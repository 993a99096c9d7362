import { getDashboard } from '@/db/dashboard';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { completeJob, getNextInvoice, reopenJob } from '@/db/invoices';
import { getJob } from '@/db/jobRecords';
import { deleteJob } from '@/db/jobs';
import { getNumbering, saveNumbering } from '@/db/numbering';
import { getDocumentPreview } from '@/db/preview';
import { DEFAULT_NUMBERING } from '@/domain/numbering';
import { getPeriod } from '@/domain/period';

import {
  addCompletedJob,
  addJob,
  createInstant,
  getRefusalCode,
  NOW,
  openAccount,
  sendEstimate,
} from '../support/factories';

let database, failWriteAt, dumpTables;
beforeEach(async () => {
  ({ database, failWriteAt, dumpTables } = await openAccount());
});

const setInvoiceCounter = (nextNumber, prefix = 'INV-') =>
  saveNumbering(database, { ...DEFAULT_NUMBERING, invoice: { prefix, nextNumber } });
const describeRegister = () => listRegisterEntries(database).map((entry) => `${entry.invoiceNumber} ${entry.status}`);

test('reopening and deleting void their numbers, which are not issued again', () => {
  setInvoiceCounter(7);
  const jobId = addCompletedJob(database);
  reopenJob(database, jobId, NOW);
  completeJob(database, jobId, 'en', NOW);
  deleteJob(database, jobId, NOW);
  addCompletedJob(database);
  expect(describeRegister()).toEqual(['INV-0007 void', 'INV-0008 void', 'INV-0009 issued']);
});

test('a five-digit number is not truncated', () => {
  setInvoiceCounter(10_000);
  expect(getJob(database, addCompletedJob(database)).invoiceNumber).toBe('INV-10000');
});

test('two confirmations of Mark complete issue one invoice', () => {
  setInvoiceCounter(12);
  const jobId = addCompletedJob(database);
  expect(getRefusalCode(() => completeJob(database, jobId, 'en', NOW))).toBe('actionNotAllowed');
  expect(describeRegister()).toEqual(['INV-0012 issued']);
  expect(getNumbering(database).invoice.nextNumber).toBe(13);
  expect(getDashboard(database, getPeriod('month', '2027-03-05')).revenueInvoiced).toBe('100.00');
});

test.each([1, 2, 3, 4])('a failure of write %i of Mark complete changes nothing', (writeNumber) => {
  const jobId = addJob(database);
  const tables = dumpTables();
  failWriteAt(writeNumber);
  expect(() => completeJob(database, jobId, 'en', NOW)).toThrow('disk I/O error');
  expect(dumpTables()).toEqual(tables);
});

test('a new prefix applies only to later invoices', () => {
  setInvoiceCounter(41, '2026-');
  const oldJobId = addCompletedJob(database, {}, createInstant('2026-12-31T15:00:00Z'));
  setInvoiceCounter(getNumbering(database).invoice.nextNumber, '2027-');
  const newJobId = addCompletedJob(database, {}, createInstant('2027-01-02T15:00:00Z'));
  const numbers = [oldJobId, newJobId].map((jobId) => [
    getJob(database, jobId).invoiceNumber,
    getDocumentPreview(database, { jobId, kind: 'invoice' }, 'en', NOW).snapshot.documentNumber,
  ]);
  expect(numbers).toEqual([
    ['2026-0041', '2026-0041'],
    ['2027-0042', '2027-0042'],
  ]);
});

test('a lowered counter fills a gap, then skips the issued numbers', () => {
  setInvoiceCounter(2);
  addCompletedJob(database);
  setInvoiceCounter(1);
  const numbers = [addCompletedJob(database), addCompletedJob(database)].map(
    (id) => getJob(database, id).invoiceNumber,
  );
  expect(numbers).toEqual(['INV-0001', 'INV-0003']);
});

test("a deleted job's estimate number is not issued again", () => {
  const jobId = addJob(database);
  sendEstimate(database, jobId);
  deleteJob(database, jobId, NOW);
  expect(saveNumbering(database, DEFAULT_NUMBERING).estimate.nextNumber).toBe(2);
});

test('the confirmation shows the invoice that is then issued', () => {
  const jobId = addJob(database);
  const nextInvoice = getNextInvoice(database, jobId, NOW);
  completeJob(database, jobId, 'en', NOW);
  expect(getDocumentPreview(database, { jobId, kind: 'invoice' }, 'en', NOW).snapshot).toEqual(nextInvoice);
});

test('an invalid counter is refused', () => {
  expect(getRefusalCode(() => setInvoiceCounter(0))).toBe('invalidInput');
});
