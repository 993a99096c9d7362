import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listClients, saveClient } from '@/db/clients';
import { listEditorDrafts } from '@/db/editorDrafts';
import { countActiveJobs } from '@/db/jobList';
import { getJob } from '@/db/jobRecords';
import { en } from '@/locales/messages/en';

import { fillLine, pressButton, typeInto } from '../../support/interactions';
import { addCompletedJob, addJob, buildClient, buildLine } from '../../support/factories';
import { mountApp, renderApp } from '../../support/renderApp';

const JOB_PATH = /^\/jobs\/([\da-f-]{36})$/;

function addFiveJobs(database) {
  for (let count = 0; count < 5; count++) addJob(database);
}

async function saveAndReadJob(app) {
  await pressButton('Save');
  await waitFor(() => expect(app.getPathname()).toMatch(JOB_PATH));
  return app.query((database) => getJob(database, JOB_PATH.exec(app.getPathname())[1]));
}

/** Lets the draft be written, ends the app without warning, and starts it again. */
async function killAndRestart(app) {
  await act(async () => jest.advanceTimersByTime(500));
  app.unmount();
  return mountApp(app.adapters);
}

describe('saving', () => {
  test('a double tap on Save makes one job, with one haptic', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    const save = screen.getByRole('button', { name: 'Save' });
    await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
    await waitFor(() => expect(app.getPathname()).toMatch(JOB_PATH));
    expect(await app.query(countActiveJobs)).toBe(1);
    expect(app.adapters.recorded.hapticCount).toBe(1);
  });

  test('a line break pasted into the client name is saved as a space', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await typeInto('Client name', 'Harlow\r\nBakery');
    expect(await saveAndReadJob(app)).toMatchObject({ clientName: 'Harlow Bakery' });
  });

  test('an error in a collapsed section expands it', async () => {
    await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await pressButton('Deposit, terms and currency');
    await typeInto('Deposit already received', '50');
    await pressButton('Deposit, terms and currency');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a deposit no larger than the total.');
  });

  test('a full disk keeps the form, and a second try saves it', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await app.simulate({ isDiskFull: true });
    await pressButton('Save');
    expect(await screen.findByText(en.storage.diskFull)).toBeOnTheScreen();
    await app.simulate({ isDiskFull: false });
    expect(await saveAndReadJob(app)).toMatchObject({ title: 'Kitchen rewire' });
  });

  test('leaving asks first, and discarding leaves no draft', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await pressButton('Close');
    await pressButton('Discard changes');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await app.query(listEditorDrafts)).toEqual([]);
  });
});

describe('links', () => {
  test('a new job at the free limit opens the paywall', async () => {
    const app = await renderApp({ seed: addFiveJobs, path: '/jobs/new' });
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  });

  test('a save refused for the free limit keeps the form behind the paywall', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Sixth job');
    await app.query(addFiveJobs);
    await pressButton('Save');
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    await pressButton('Close');
    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Sixth job');
  });

  test('a deleted job is not found', async () => {
    await renderApp({ path: '/jobs/deleted/edit' });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  test('a completed job opens its detail', async () => {
    const app = await renderApp({ seed: (database) => addCompletedJob(database), path: (id) => `/jobs/${id}/edit` });
    await waitFor(() => expect(app.getPathname()).toBe(`/jobs/${app.seeded}`));
  });
});

describe('saved clients', () => {
  const seed = (database, now) => saveClient(database, null, buildClient({ email: 'orders@sample.example' }), now);

  test('a picked client is copied into the job', async () => {
    const app = await renderApp({ tier: 'pro', seed, path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await pressButton('Choose a saved client');
    await pressButton(/Sample Bakery/);
    expect(await saveAndReadJob(app)).toMatchObject({ clientId: app.seeded, clientEmail: 'orders@sample.example' });
  });

  test("another name unlinks the job from the link's client", async () => {
    const app = await renderApp({ tier: 'pro', seed, path: (clientId) => `/jobs/new?clientId=${clientId}` });
    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Sample Bakery');
    await typeInto('Job title', 'Kitchen rewire');
    await typeInto('Client name', 'Corner Books');
    expect(await saveAndReadJob(app)).toMatchObject({ clientId: null, clientName: 'Corner Books' });
  });

  test("another name does not keep the saved client's details", async () => {
    const client = buildClient({ address: '1 First Street', taxNumber: '12-3456789' });
    const app = await renderApp({
      tier: 'pro',
      seed: (database, now) => saveClient(database, null, client, now),
      path: (clientId) => `/jobs/new?clientId=${clientId}`,
    });
    await typeInto('Job title', 'Kitchen rewire');
    await typeInto('Client name', 'Corner Books');
    expect(await saveAndReadJob(app)).toMatchObject({ clientAddress: null, clientTaxNumber: null });
  });

  test('a client with only a company is saved under that name', async () => {
    const app = await renderApp({ tier: 'pro', path: '/jobs/new' });
    await pressButton('Add email, phone and more');
    await typeInto('Company', 'Corner Books');
    await pressButton('Save to clients');
    await screen.findByText('Corner Books was saved to your clients.');
    expect((await app.query(listClients)).clients).toMatchObject([{ name: 'Corner Books', company: 'Corner Books' }]);
  });

  test('a typed client is saved in one tap and linked to the job', async () => {
    const app = await renderApp({ tier: 'pro', path: '/jobs/new' });
    await typeInto('Job title', 'Kitchen rewire');
    await typeInto('Client name', 'Corner Books');
    await pressButton('Save to clients');
    const { clientId } = await saveAndReadJob(app);
    expect((await app.query(listClients)).clients).toMatchObject([{ id: clientId, name: 'Corner Books' }]);
  });
});

describe('recovery', () => {
  test('an edit made before the process is killed is recovered and shared', async () => {
    const app = await renderApp({
      seed: (database) => addJob(database, { lineItems: [buildLine({ quantity: '2', unitPrice: '80' })] }),
      path: (jobId) => `/jobs/${jobId}/edit`,
    });
    await pressButton(/Labor/);
    await fillLine({ Quantity: '3' });
    await pressButton('Done');
    await killAndRestart(app);
    await pressButton('Continue editing');
    await pressButton('Preview estimate');
    await pressButton('Share estimate');
    await waitFor(() => expect(app.adapters.recorded.shares).toHaveLength(1));
    expect(app.adapters.recorded.prints.at(-1).html).toContain('$240.00');
  });

  test('the text of an open sheet is recovered as it was typed', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await pressButton('Add item');
    await fillLine({ Description: 'Breaker pan', 'Unit price': '64,,' });
    await killAndRestart(app);
    await pressButton('Continue editing');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Breaker pan');
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('64,,');
  });

  test('discarding recovered input returns to the saved job', async () => {
    const app = await renderApp({ seed: (database) => addJob(database), path: (jobId) => `/jobs/${jobId}/edit` });
    await typeInto('Job title', 'Unwanted title');
    await killAndRestart(app);
    await pressButton('Continue editing');
    await pressButton('Discard changes');
    await pressButton('Discard changes');
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Kitchen rewire');
    expect(await app.query(listEditorDrafts)).toEqual([]);
  });
});
