import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { saveJob } from '@/db/jobs';

import { addCompletedJob, addJob, buildJob, createInstant, sendEstimate } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function addDraftAndOverdueJob(database, now) {
  addJob(database, { title: 'Ceiling fans', clientName: 'Électricité Démo' }, now);
  addCompletedJob(database, { title: 'Smoke alarms' }, createInstant('2027-02-08T15:00:00Z'));
}

test('a row shows how many days its invoice is overdue', async () => {
  await renderApp({ seed: addDraftAndOverdueJob });
  expect(await screen.findByRole('button', { name: '5 days overdue' })).toBeOnTheScreen();
});

test('a row shows that the changes to a sent estimate are not sent', async () => {
  await renderApp({
    seed(database, now) {
      const jobId = addJob(database, {}, now);
      sendEstimate(database, jobId, now);
      saveJob(database, jobId, buildJob({ notes: 'New terms' }), now);
    },
  });
  expect(await screen.findByText('Changes not sent')).toBeOnTheScreen();
});

test('a collapsed group keeps its count and hides its jobs', async () => {
  await renderApp({ seed: addDraftAndOverdueJob });
  await pressButton('Draft · 1');
  expect(screen.getByRole('button', { name: 'Draft · 1', expanded: false })).toBeOnTheScreen();
  expect(screen.queryByText('Ceiling fans')).toBeNull();
});

test('search keeps the matching jobs', async () => {
  await renderApp({ seed: addDraftAndOverdueJob });
  fireEvent.changeText(await screen.findByRole('searchbox'), 'electricite');
  await waitFor(() => expect(screen.queryByText('Smoke alarms')).toBeNull());
  expect(screen.getByText('Ceiling fans')).toBeOnTheScreen();
});

test('a link sets the status filter, and an empty result offers all jobs', async () => {
  await renderApp({ seed: addDraftAndOverdueJob, path: '/?status=paid' });
  expect(await screen.findByText('No matching jobs')).toBeOnTheScreen();
  await pressButton('Show all jobs');
  expect(await screen.findByText('Ceiling fans')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  await renderApp({
    seed(database, now) {
      addCompletedJob(database, { title: 'Oldest job' }, createInstant('2027-02-08T15:00:00Z'));
      for (let count = 0; count < 50; count++) addCompletedJob(database, {}, now);
    },
  });
  const header = await screen.findByText('Completed · 51');
  expect(screen.queryByText('Oldest job')).toBeNull();
  fireEvent(header, 'endReached');
  expect(await screen.findByText('Oldest job')).toBeOnTheScreen();
});

test('acceptance check 6: at 5 active jobs New job opens the Paywall, and the editor once one is cancelled', async () => {
  const app = await renderApp({
    seed: (database, now) => [1, 2, 3, 4, 5].forEach((number) => addJob(database, { title: `Job ${number}` }, now)),
  });
  expect(await screen.findByText('5/5 active')).toBeOnTheScreen();
  await pressButton('New job');
  expect([app.getPathname(), app.getSearchParams().reason]).toEqual(['/paywall', 'jobLimit']);

  await pressButton('Close');
  await pressButton(/Job 1/);
  await pressButton('More actions');
  await pressButton(/Cancel job/);
  await pressButton('Cancel job');
  await pressButton('Back');
  await pressButton('New job');
  expect(app.getPathname()).toBe('/jobs/new');
});
