import { deleteClient, saveClient } from '@/db/clients';
import { getDashboard } from '@/db/dashboard';
import { setDocumentLanguage } from '@/db/documentStyle';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { listJobs } from '@/db/jobList';
import { getJob } from '@/db/jobRecords';
import { getNumbering } from '@/db/numbering';
import { getDocumentPreview } from '@/db/preview';
import { updateProfile } from '@/db/profile';
import { answerShareQuestion, prepareShare, recordShare } from '@/db/sharing';
import { getPeriod } from '@/domain/period';

import {
  addCompletedJob,
  addJob,
  buildClient,
  buildLine,
  createInstant,
  getRefusalCode,
  NOW,
  openAccount,
  sendEstimate,
  sendInvoice,
} from '../support/factories';

let database;
beforeEach(async () => {
  ({ database } = await openAccount({ isPro: true }));
});

const getPreview = (jobId, documentId) =>
  getDocumentPreview(database, { jobId, kind: 'invoice', documentId }, 'en', NOW);
const getInvoice = (jobId) => getPreview(jobId).snapshot;
const handToShareSheet = (jobId) =>
  recordShare(database, prepareShare(database, { jobId, kind: 'invoice' }, 'en', NOW), null, NOW);

test("the invoice has the job's items, the estimate's number and the profile's terms", () => {
  const lineItems = [buildLine(), buildLine({ description: 'Cable', quantity: '42.5' })];
  const jobId = addJob(database, { lineItems });
  sendEstimate(database, jobId);
  completeJob(database, jobId, 'en', NOW);
  expect(getInvoice(jobId)).toMatchObject({
    lineItems,
    documentNumber: 'INV-0001',
    estimateNumber: 'EST-0001',
    dueDate: '2027-04-04',
  });
});

test('a job without items cannot be completed and uses no number', () => {
  expect(getRefusalCode(() => addCompletedJob(database, { lineItems: [] }))).toBe('lineItemRequired');
  expect(getNumbering(database).invoice.nextNumber).toBe(1);
});

test('a fully discounted job can be completed', () => {
  const line = { quantity: '1.5', unitPrice: '33.33', discountType: 'percent', discountValue: '100', taxRate: '20' };
  expect(getInvoice(addCompletedJob(database, { lineItems: [buildLine(line)] })).totals.total).toBe('0.00');
});

test('a three-decimal tax rate gives one total in the list, invoice, register and dashboard', () => {
  const jobId = addCompletedJob(database, { lineItems: [buildLine({ taxRate: '8.875' })] });
  expect([
    listJobs(database, {}, NOW).jobs[0].total,
    getInvoice(jobId).totals.total,
    listRegisterEntries(database)[0].total,
    getDashboard(database, getPeriod('month', '2027-03-05')).revenueInvoiced,
  ]).toEqual(Array(4).fill('108.88'));
});

test('a deposit leaves the total unchanged and gives a balance due', () => {
  expect(getInvoice(addCompletedJob(database, { depositAmount: '30' }))).toMatchObject({
    totals: { total: '100.00' },
    deposit: { amount: '30', balanceDue: '70.00' },
  });
});

test('without a billing address, the site address is printed as the client address', () => {
  expect(getInvoice(addCompletedJob(database, { siteAddress: '18 Mill Street' })).client.address).toBe(
    '18 Mill Street',
  );
});

test.each([
  ['2027-03-31T23:30:00Z', 'Asia/Tokyo', '2027-04-01', '2027-05-01'],
  ['2027-01-01T02:30:00Z', 'America/New_York', '2026-12-31', '2027-01-30'],
])('completed at %s in %s, it is issued on %s and due on %s in every zone', (timestamp, zone, issueDate, dueDate) => {
  const jobId = addCompletedJob(database, {}, createInstant(timestamp, zone));
  sendInvoice(database, jobId, createInstant('2027-04-02T00:00:00Z', 'Pacific/Honolulu'));
  expect(getInvoice(jobId)).toMatchObject({ issueDate, supplyDate: issueDate, dueDate });
});

test('new dates reach the invoice, the job and the register', () => {
  const jobId = addCompletedJob(database);
  updateInvoiceDates(database, jobId, { issueDate: '2027-02-26', supplyDate: '2027-02-20', paymentTermsDays: 14 }, NOW);
  const dates = { issueDate: '2027-02-26', supplyDate: '2027-02-20', dueDate: '2027-03-12' };
  expect([getInvoice(jobId), ...listRegisterEntries(database)]).toMatchObject([dates, dates]);
  expect(getJob(database, jobId)).toMatchObject({ invoiceIssueDate: '2027-02-26', dueDate: '2027-03-12' });
});

test('a paid invoice prints its paid date, which the register records', () => {
  const jobId = addCompletedJob(database);
  markJobPaid(database, jobId, '2027-03-04', NOW);
  expect(getPreview(jobId)).toMatchObject({ paidDate: '2027-03-04', canEditInvoice: false, canChangeStyle: false });
  expect(listRegisterEntries(database)).toMatchObject([{ status: 'paid', paidDate: '2027-03-04' }]);
});

describe('snapshot', () => {
  test('a shared invoice keeps its names and addresses after the client and the business change', () => {
    const clientId = saveClient(database, null, buildClient({ address: '1 First Street' }), NOW);
    const jobId = addCompletedJob(database, { clientId, clientAddress: '1 First Street' });
    sendInvoice(database, jobId);
    saveClient(database, clientId, buildClient({ address: '2 Second Street' }), NOW);
    updateProfile(database, { name: 'Renamed Electric' }, NOW);
    deleteClient(database, clientId);
    expect(prepareShare(database, { jobId, kind: 'invoice' }, 'en', NOW).snapshot).toMatchObject({
      issuer: { name: 'Sample Electric' },
      client: { name: 'Sample Bakery', address: '1 First Street' },
    });
  });

  test("an invoice keeps its currency when the profile's changes", () => {
    const jobId = addCompletedJob(database, {
      currency: 'EUR',
      lineItems: [buildLine({ unitPrice: '250.5', taxRate: '20' })],
    });
    updateProfile(database, { currency: 'JPY' }, NOW);
    expect(getInvoice(jobId)).toMatchObject({ currency: 'EUR', totals: { total: '300.60' } });
  });

  test.each([
    ['not shared', () => {}, 'IBAN 123'],
    ['possibly shared', handToShareSheet, null],
    ['paid', (jobId) => markJobPaid(database, jobId, '2027-03-05', NOW), null],
  ])('bank details added to an invoice that is %s', (_state, prepareInvoice, expected) => {
    const jobId = addCompletedJob(database);
    prepareInvoice(jobId);
    updateProfile(database, { paymentInstructions: 'IBAN 123' }, NOW);
    expect(getInvoice(jobId).issuer.paymentInstructions).toBe(expected);
  });

  test('an invoice follows the business again once the user says that it was not sent', () => {
    const jobId = addCompletedJob(database);
    const { documentId } = handToShareSheet(jobId);
    updateProfile(database, { name: 'Renamed Electric' }, NOW);
    answerShareQuestion(database, documentId, false, NOW);
    expect(getInvoice(jobId).issuer.name).toBe('Renamed Electric');
  });

  test('the language of an invoice changes only from its own preview', () => {
    const jobId = addCompletedJob(database);
    updateProfile(database, { language: 'de' }, NOW);
    setDocumentLanguage(database, { jobId, kind: 'estimate' }, 'fr', 'en', NOW);
    expect(getPreview(jobId).language).toBe('en');
    setDocumentLanguage(database, { jobId, kind: 'invoice' }, 'ja', 'en', NOW);
    expect(getPreview(jobId).language).toBe('ja');
  });
});

describe('reopen', () => {
  test('the job loses its invoice fields, and the invoice stays as void', () => {
    const jobId = addCompletedJob(database);
    const documentId = sendInvoice(database, jobId);
    reopenJob(database, jobId, NOW);
    expect(getJob(database, jobId)).toMatchObject({
      status: 'in_progress',
      invoiceNumber: null,
      invoiceSharedAt: null,
    });
    expect(getPreview(jobId, documentId)).toMatchObject({ isVoid: true, snapshot: { documentNumber: 'INV-0001' } });
  });

  test('the replacement keeps the terms that were chosen for the void invoice', () => {
    const jobId = addCompletedJob(database);
    updateInvoiceDates(
      database,
      jobId,
      { issueDate: '2027-03-05', supplyDate: '2027-03-05', paymentTermsDays: 7 },
      NOW,
    );
    reopenJob(database, jobId, NOW);
    completeJob(database, jobId, 'en', NOW);
    expect(getInvoice(jobId).dueDate).toBe('2027-03-12');
  });

  test('the replacement names the last invoice that was shared', () => {
    const jobId = addCompletedJob(database);
    sendInvoice(database, jobId);
    for (let index = 0; index < 2; index += 1) {
      reopenJob(database, jobId, NOW);
      completeJob(database, jobId, 'en', NOW);
    }
    expect(getInvoice(jobId)).toMatchObject({ documentNumber: 'INV-0003', replacedNumber: 'INV-0001' });
  });

  test('a late "Sent" for a void invoice does not mark its replacement as sent', () => {
    const jobId = addCompletedJob(database);
    const { documentId } = handToShareSheet(jobId);
    reopenJob(database, jobId, NOW);
    completeJob(database, jobId, 'en', NOW);
    answerShareQuestion(database, documentId, true, NOW);
    expect(getJob(database, jobId).invoiceSharedAt).toBeNull();
  });
});

test("a job's own payment terms set the due date of its invoice", () => {
  const jobId = addCompletedJob(database, { paymentTermsDays: 0 });
  expect(getJob(database, jobId)).toMatchObject({ invoiceIssueDate: '2027-03-05', dueDate: '2027-03-05' });
});

test('a PDF of an invoice that was voided while it printed is not shared', () => {
  const jobId = addCompletedJob(database);
  const printed = prepareShare(database, { jobId, kind: 'invoice' }, 'en', NOW);
  reopenJob(database, jobId, NOW);
  expect(getRefusalCode(() => recordShare(database, printed, null, NOW))).toBe('documentChanged');
});
