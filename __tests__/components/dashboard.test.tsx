import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { markJobPaid } from '@/db/invoices';
import { toCalendarDate } from '@/domain/calendarDate';

import { addCompletedJob, buildLine } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const JANUARY = new Date('2027-01-10T12:00:00Z');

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

describe('the chart of October to March, 300 pt wide', () => {
  const JANUARY_X = 175;
  const getChart = () => screen.getByRole('adjustable', { name: 'Revenue by month' });

  async function fireGesture(name, xValues) {
    // A gesture gets the callbacks of the latest render on a timer.
    await act(() => jest.advanceTimersByTimeAsync(1));
    const events = xValues.map((x) => ({ x }));
    act(() => fireGestureHandler(getByGestureTestId(`revenue-chart-${name}`), events));
  }

  // The first event begins the tap, and the second activates it.
  const tapChart = (x) => fireGesture('tap', [x, x]);

  beforeEach(async () => {
    await openDashboard((database) => addInvoice(database, '300', JANUARY));
    await screen.findByText('March 2027');
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  });

  test('a tap shows the values of the month under the finger', async () => {
    await tapChart(JANUARY_X);
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('$300.00')).toHaveLength(2);
  });

  test('a second tap clears the selection', async () => {
    await tapChart(JANUARY_X);
    await tapChart(JANUARY_X);
    expect(screen.queryByText('January 2027')).toBeNull();
  });

  test('a drag past the left edge stops at the first month', async () => {
    await fireGesture('pan', [JANUARY_X, 100, 50, -40]);
    expect(screen.getByText('October 2026')).toBeOnTheScreen();
  });

  test('a screen reader steps back through the months', () => {
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(getChart()).toHaveAccessibilityValue({
      text: 'January 2027: $300.00 invoiced, $0.00 paid, $300.00 outstanding',
    });
  });
});

test('a note counts the jobs in other currencies', async () => {
  await openDashboard((database, now) => addInvoice(database, '300', now, { currency: 'EUR' }));
  expect(await screen.findByText('Amounts are in USD. 1 job in another currency is left out.')).toBeOnTheScreen();
});

describe('Outstanding', () => {
  test('lists only the invoices that its figure sums', async () => {
    await openDashboard((database, now) => {
      addInvoice(database, '300', now, { title: 'Unpaid in March' });
      addInvoice(database, '40', JANUARY, { title: 'Excluded by date' });
      addInvoice(database, '50', now, { title: 'Excluded by currency', currency: 'EUR' });
      markJobPaid(database, addInvoice(database, '60', now, { title: 'Excluded as paid' }), toCalendarDate(now), now);
    });
    await pressButton('Outstanding, $300.00');
    expect(screen.getByText('Unpaid in March')).toBeOnTheScreen();
    expect(screen.queryAllByText(/^Excluded/)).toEqual([]);
  });

  test('shows the balance after a deposit in the row', async () => {
    await openDashboard((database, now) => addInvoice(database, '300', now, { depositAmount: '100' }));
    await pressButton('Outstanding, $200.00');
    expect(screen.getByRole('button', { name: /Kitchen rewire/ })).toHaveTextContent(/\$200\.00/);
  });

  test('loads the invoices after the first 50 on request', async () => {
    await openDashboard((database, now) => {
      addInvoice(database, '1', new Date('2027-03-02T12:00:00Z'), { title: 'Oldest job' });
      for (let count = 0; count < 50; count++) addInvoice(database, '1', now);
    });
    await pressButton('Outstanding, $51.00');
    expect(screen.queryByText('Oldest job')).toBeNull();
    await pressButton('Show more');
    expect(await screen.findByText('Oldest job')).toBeOnTheScreen();
    expect(screen.queryByText('Show more')).toBeNull();
  });

  test('leads on to the unpaid jobs of every period', async () => {
    await openDashboard((database) => addInvoice(database, '300', JANUARY));
    await pressButton('Outstanding, $0.00');
    await pressButton('Show all unpaid jobs');
    await waitFor(() => expect(screen).toHavePathnameWithParams('/?status=completed'));
  });
});
