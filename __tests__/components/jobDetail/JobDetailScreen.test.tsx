import { act, fireEvent, screen } from 'expo-router/testing-library';

import { markJobPaid } from '@/db/invoices';
import { getJobDetail } from '@/db/jobDetail';
import { listJobs } from '@/db/jobList';
import { startJob } from '@/db/jobs';

import { addCompletedJob, addJob, buildLine, NOW } from '../../support/factories';
import { findPreviewHtml, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function renderJob(seed, options = {}) {
  const app = await renderApp({ seed, path: (jobId) => `/jobs/${jobId}`, ...options });
  return { ...app, getDetail: () => app.query((database, now) => getJobDetail(database, app.seeded, now)) };
}

const addDraft =
  (overrides = {}) =>
  (database, now) =>
    addJob(database, overrides, now);
const addInvoicedJob = (database, now) => addCompletedJob(database, {}, now);

function addPaidJob(database, now) {
  const jobId = addInvoicedJob(database, now);
  markJobPaid(database, jobId, '2027-03-15', now);
  return jobId;
}

test('acceptance check 4: Mark complete opens an invoice with the next number, the due date and the same items', async () => {
  const lineItems = [buildLine({ description: 'Breaker panel' }), buildLine({ quantity: '6', unitPrice: '85' })];
  const app = await renderJob((database, now) => {
    addInvoicedJob(database, now);
    const jobId = addJob(database, { lineItems }, now);
    startJob(database, jobId, now);
    return jobId;
  });
  await pressButton('Mark complete');
  expect(await screen.findByText('Apr 14 · 30 days')).toBeOnTheScreen();
  await pressButton('Create invoice');

  expect(await screen.findByRole('heading', { name: 'Invoice INV-0002' })).toBeOnTheScreen();
  expect(await findPreviewHtml()).toContain('Breaker panel');
  expect((await app.getDetail()).documents[0].snapshot).toMatchObject({ dueDate: '2027-04-14', lineItems });
  expect(app.adapters.recorded.hapticCount).toBe(1);
});

test('acceptance check 5: Mark complete on a job without items asks for a line item', async () => {
  const app = await renderJob(addDraft({ lineItems: [] }));
  await pressButton('More actions');
  await pressButton(/Mark complete/);
  expect(await screen.findByText('Add a line item first')).toBeOnTheScreen();
  expect((await app.getDetail()).job.status).toBe('draft');
  await pressButton('Add items');
  expect(app.getPathname()).toBe(`/jobs/${app.seeded}/edit`);
});

test('a double tap on Duplicate makes one copy', async () => {
  const app = await renderJob(addPaidJob);
  const button = await screen.findByRole('button', { name: 'Duplicate job' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(await screen.findByRole('button', { name: 'Preview estimate' })).toBeOnTheScreen();
  expect((await app.query((database) => listJobs(database, { status: 'draft' }, NOW))).jobs).toHaveLength(1);
});

test('Duplicate at the free limit opens the Paywall', async () => {
  const app = await renderJob((database, now) => {
    const jobId = addPaidJob(database, now);
    for (let count = 0; count < 5; count++) addJob(database, {}, now);
    return jobId;
  });
  await pressButton('Duplicate job');
  expect([app.getPathname(), app.getSearchParams().reason]).toEqual(['/paywall', 'jobLimit']);
});

test('Mark paid saves the chosen date', async () => {
  const app = await renderJob(addInvoicedJob);
  await pressButton('Mark paid');
  await pressButton(/^Paid on/);
  fireEvent((await screen.findAllByLabelText('Paid on')).at(-1), 'select', '2027-03-12');
  await pressButton('Done');
  await pressButton('Confirm payment');
  expect((await app.getDetail()).job).toMatchObject({ status: 'paid', paidDate: '2027-03-12' });
});

test('Reopen keeps the void invoice among the documents', async () => {
  await renderJob(addInvoicedJob);
  await pressButton('More actions');
  await pressButton(/Reopen job/);
  await pressButton('Void invoice and reopen');
  await pressButton('Void');
  expect(await screen.findByText('This invoice is void, because the job was reopened.')).toBeOnTheScreen();
});

test('a deposit lowers the balance due', async () => {
  await renderJob(addDraft());
  await pressButton(/Record a deposit/);
  fireEvent.changeText(await screen.findByLabelText('Deposit received'), '30');
  await pressButton('Save');
  expect(await screen.findByText('Balance due $70.00')).toBeOnTheScreen();
});

test('Delete returns to the list', async () => {
  await renderJob(addDraft());
  await pressButton('More actions');
  await pressButton(/Delete job/);
  await pressButton('Delete job');
  expect(await screen.findByText('No jobs yet.')).toBeOnTheScreen();
});

test('the call button dials the client', async () => {
  const app = await renderJob(addDraft({ clientPhone: '(937) 555-0142' }));
  await pressButton('Call (937) 555-0142');
  expect(app.adapters.recorded.openedUrls).toEqual(['tel:9375550142']);
});

test.each(['/jobs/missing', '/jobs/missing/invoice'])('a link to %s says that it is gone', async (path) => {
  await renderApp({ path });
  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('each line names its tax rate when the job has several', async () => {
  await renderJob(addDraft({ lineItems: [buildLine({ taxRate: '10' }), buildLine({ taxRate: '20' })] }));
  expect(await screen.findByText(/×.* · Sales tax 10%$/)).toBeOnTheScreen();
  expect(screen.getByText(/×.* · Sales tax 20%$/)).toBeOnTheScreen();
});

test("the summary names the client's company as well as the person", async () => {
  await renderJob(addDraft({ clientName: 'Pat Kowalski', clientCompany: 'Linden Court' }));
  expect(await screen.findByText(/^Linden Court · Pat Kowalski/)).toBeOnTheScreen();
});
