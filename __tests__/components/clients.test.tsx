import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listClients, saveClient } from '@/db/clients';
import { listJobs } from '@/db/jobList';
import { SAMPLE_CONTACT } from '@/dev/standIns/contacts';

import { addCompletedJob, buildClient, NOW } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function openClientDetail() {
  return renderApp({
    tier: 'pro',
    path: (clientId) => `/clients/${clientId}`,
    seed(database, now) {
      const details = buildClient({ phone: '(614) 555-0142', email: 'orders@example.com' });
      const clientId = saveClient(database, null, details, now);
      addCompletedJob(database, { clientId }, now);
      return clientId;
    },
  });
}

test('acceptance check 9: with contacts denied, import explains why and manual entry still saves', async () => {
  await renderApp({ tier: 'pro', path: '/clients', simulation: { contactOutcome: 'denied' } });
  await pressButton('From contacts');
  expect(await screen.findByText(/not allowed to read your contacts/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Typed Client');
  await pressButton('Save client');
  expect(await screen.findByRole('button', { name: /Typed Client/ })).toBeOnTheScreen();
  expect(screen).toHavePathname('/clients');
});

test('an imported contact is saved once on a double tap', async () => {
  const app = await renderApp({ tier: 'pro', path: '/clients/new?source=contacts' });
  await screen.findByDisplayValue(SAMPLE_CONTACT.name);
  const saveButton = screen.getByRole('button', { name: 'Save client' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Client saved.');
  expect((await app.query(listClients)).clients).toEqual([expect.objectContaining(SAMPLE_CONTACT)]);
});

test('reaching the end of the list loads the clients after the first 50', async () => {
  await renderApp({
    tier: 'pro',
    path: '/clients',
    seed(database, now) {
      for (let number = 10; number <= 60; number++)
        saveClient(database, null, buildClient({ name: `Client ${number}` }), now);
    },
  });
  const lastRow = await screen.findByText('Client 59');
  expect(screen.queryByText('Client 60')).toBeNull();
  fireEvent(lastRow, 'endReached');
  expect(await screen.findByText('Client 60')).toBeOnTheScreen();
});

test('an email address can wrap before its @ and its dots', async () => {
  await openClientDetail();
  expect(await screen.findByText('orders\u200b@example\u200b.com')).toBeOnTheScreen();
});

test('the detail calls and emails the client', async () => {
  const app = await openClientDetail();
  await pressButton(/Call/);
  await pressButton(/Send an email/);
  expect(app.adapters.recorded.openedUrls).toEqual(['tel:6145550142', 'mailto:orders@example.com']);
});

test('deleting a client keeps their name on their jobs', async () => {
  const app = await openClientDetail();
  await pressButton('More actions');
  await pressButton('Delete client');
  await screen.findByText('Delete Sample Bakery?');
  await pressButton('Delete client');
  await screen.findByText('Client deleted.');
  expect((await app.query(listClients)).clients).toEqual([]);
  const { jobs } = await app.query((database) => listJobs(database, {}, NOW));
  expect(jobs).toEqual([expect.objectContaining({ clientName: 'Sample Bakery' })]);
});

test('on free, a link to a client screen shows the paywall until Pro is bought', async () => {
  await renderApp({ path: '/clients/new' });
  await pressButton('Subscribe for $59.99 a year');
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a lapse while typing keeps the text, and saving leads to the paywall and back', async () => {
  const app = await renderApp({ tier: 'pro', path: '/clients/new' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Typed Client');
  await app.simulate({ tier: 'expired', now: '2040-01-01T00:00:00.000Z' });
  await pressButton('Save client');
  await pressButton('Subscribe for $59.99 a year');
  await waitFor(() => expect(screen).toHavePathname('/clients/new'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed Client');
});
