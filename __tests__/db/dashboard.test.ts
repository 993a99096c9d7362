import { getDashboard } from '@/db/dashboard';
import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { updateProfile } from '@/db/profile';
import { getPeriod } from '@/domain/period';

import { addCompletedJob, addJob, buildLine, createInstant, NOW, openAccount } from '../support/factories';

let database;
beforeEach(async () => {
  ({ database } = await openAccount({ isPro: true }));
});

const FEBRUARY = createInstant('2027-02-10T15:00:00Z');
const getFigures = (date = '2027-03-05', unit = 'month') => getDashboard(database, getPeriod(unit, date));
const addInvoice = (unitPrice, now = NOW) => addCompletedJob(database, { lineItems: [buildLine({ unitPrice })] }, now);
const payToday = (jobId) => markJobPaid(database, jobId, '2027-03-05', NOW);

test('the dashboard is empty until a job is completed', () => {
  addJob(database);
  expect(getFigures()).toMatchObject({ hasInvoices: false, completedJobCount: 0, revenueInvoiced: '0.00' });
});

test('two jobs paid this month give 2 completed and their sum as revenue paid', () => {
  [addInvoice('8000'), addInvoice('2000')].forEach(payToday);
  expect(getFigures()).toMatchObject({ completedJobCount: 2, revenuePaid: '10000.00', outstanding: '0.00' });
});

test('revenue is invoiced in the month of issue and paid in the month of payment', () => {
  payToday(addInvoice('100', FEBRUARY));
  expect(getFigures('2027-02-01')).toMatchObject({ revenueInvoiced: '100.00', revenuePaid: '0.00' });
  expect(getFigures('2027-03-01')).toMatchObject({ revenueInvoiced: '0.00', revenuePaid: '100.00' });
});

test('a backdated invoice moves its revenue but not its completion', () => {
  updateInvoiceDates(
    database,
    addInvoice('100'),
    { issueDate: '2027-02-28', supplyDate: '2027-02-28', paymentTermsDays: 0 },
    NOW,
  );
  expect(getFigures()).toMatchObject({ completedJobCount: 1, revenueInvoiced: '0.00' });
});

test('outstanding is the balance after deposits, for invoices of the period only', () => {
  addInvoice('500', FEBRUARY);
  addCompletedJob(database, { depositAmount: '30' });
  expect(getFigures()).toMatchObject({ revenueInvoiced: '100.00', outstanding: '70.00' });
});

test.each([
  ['2027-01-01T02:30:00Z', 'America/New_York', 'year', '2026-12-31', '2027-01-01'],
  ['2027-01-01T02:30:00Z', 'Europe/Paris', 'year', '2027-01-01', '2026-12-31'],
  ['2027-03-31T23:30:00Z', 'Asia/Tokyo', 'quarter', '2027-04-01', '2027-03-31'],
  ['2027-03-01T09:30:00Z', 'Pacific/Honolulu', 'month', '2027-02-28', '2027-03-01'],
])('a job completed at %s in %s counts in the %s of %s, not of %s', (timestamp, zone, unit, date, otherDate) => {
  addInvoice('100', createInstant(timestamp, zone));
  expect(getFigures(date, unit)).toMatchObject({ completedJobCount: 1, revenueInvoiced: '100.00' });
  expect(getFigures(otherDate, unit)).toMatchObject({ completedJobCount: 0, revenueInvoiced: '0.00' });
});

test('a reopened job leaves the figures', () => {
  reopenJob(database, addInvoice('100'), NOW);
  expect(getFigures()).toMatchObject({ completedJobCount: 0, revenueInvoiced: '0.00', outstanding: '0.00' });
});

test('a job completed again counts once', () => {
  const jobId = addInvoice('100', FEBRUARY);
  reopenJob(database, jobId, NOW);
  completeJob(database, jobId, 'en', NOW);
  expect(getFigures('2027-01-01', 'year')).toMatchObject({ completedJobCount: 1, revenueInvoiced: '100.00' });
});

test('jobs in another currency are counted, not summed', () => {
  payToday(addInvoice('250.5'));
  payToday(addInvoice('80', FEBRUARY));
  updateProfile(database, { currency: 'JPY' }, NOW);
  addInvoice('930');
  expect(getFigures()).toMatchObject({
    currency: 'JPY',
    revenueInvoiced: '930',
    revenuePaid: '0',
    otherCurrencyJobCount: 2,
  });
});

test('sums stay exact beyond the safe integers', () => {
  for (let index = 0; index < 11; index += 1) addInvoice('9999999999999.99');
  expect(getFigures().revenueInvoiced).toBe('109999999999999.89');
});

test("the chart splits each month's invoices into paid and outstanding", () => {
  payToday(addInvoice('100', FEBRUARY));
  addInvoice('40', FEBRUARY);
  expect(getFigures().months.slice(-2)).toEqual([
    { startDate: '2027-02-01', isInPeriod: false, invoiced: '140.00', paid: '100.00', outstanding: '40.00' },
    { startDate: '2027-03-01', isInPeriod: true, invoiced: '0.00', paid: '0.00', outstanding: '0.00' },
  ]);
});
