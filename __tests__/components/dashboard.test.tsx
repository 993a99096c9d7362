import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { markJobPaid } from '@/db/invoices';
import { toCalendarDate } from '@/domain/calendarDate';

import { addCompletedJob, buildLine } from '../support/factories';
import { renderApp } from '../support/renderApp';

function addInvoice(database, unitPrice, now, overrides = {}) {
  return addCompletedJob(database, { lineItems: [buildLine({ unitPrice })], ...overrides }, now);
}

function openDashboard(seed) {
  return renderApp({ tier: 'pro', path: '/dashboard', seed });
}

test('acceptance check 11: two jobs paid this month show 2 completed and 10,000 paid', async () => {
  await openDashboard((database, now) => {
    for (const price of ['8000', '2000']) {
      markJobPaid(database, addInvoice(database, price, now), toCalendarDate(now), now);
    }
  });
  expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Jobs completed, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue paid, $10,000.00')).toBeOnTheScreen();
});

test('the previous quarter has its own figures', async () => {
  await openDashboard((database, now) => {
    addInvoice(database, '300', new Date('2026-11-10T12:00:00Z'));
    addInvoice(database, '50', now);
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Quarter' }));
  fireEvent.press(screen.getByRole('button', { name: 'Previous quarter' }));
  expect(screen.getByText('Q4 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Outstanding, $300.00')).toBeOnTheScreen();
});

test("tapping a bar shows that month's values", async () => {
  await openDashboard((database) => addInvoice(database, '300', new Date('2027-01-10T12:00:00Z')));
  const bar = await screen.findByRole('button', { name: /^January 2027: \$300.00 invoiced/ });
  fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 324 } } });
  fireEvent.press(bar);
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getAllByText('$300.00')).toHaveLength(2);
});

test('a note counts the jobs in other currencies', async () => {
  await openDashboard((database, now) => addInvoice(database, '300', now, { currency: 'EUR' }));
  expect(await screen.findByText('Amounts are in USD. 1 job in another currency is left out.')).toBeOnTheScreen();
});

test('Outstanding opens the unpaid jobs', async () => {
  await openDashboard((database, now) => addInvoice(database, '300', now));
  fireEvent.press(await screen.findByRole('button', { name: 'Outstanding, $300.00' }));
  await waitFor(() => expect(screen).toHavePathnameWithParams('/?status=completed'));
});
