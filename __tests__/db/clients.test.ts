import { deleteClient, getClientSummary, listClients, saveClient } from '@/db/clients';
import { markJobPaid, reopenJob } from '@/db/invoices';
import { listJobs } from '@/db/jobList';
import { getJob } from '@/db/jobRecords';
import { duplicateJob } from '@/db/jobs';

import { addCompletedJob, addJob, buildClient, getRefusalCode, NOW, openAccount } from '../support/factories';

let database, clientId;
beforeEach(async () => {
  ({ database } = await openAccount({ isPro: true }));
  clientId = saveClient(database, null, buildClient({ phone: '555-0142' }), NOW);
});

const addClient = (name) => saveClient(database, null, buildClient({ name }), NOW);
const listNames = (query) => listClients(database, query).clients.map(({ name }) => name);

test('saving a client is refused on the free tier', async () => {
  const freeAccount = await openAccount();
  expect(getRefusalCode(() => saveClient(freeAccount.database, null, buildClient(), NOW))).toBe('clientsLocked');
});

test('a client without a name is refused', () => {
  expect(getRefusalCode(() => addClient(' '))).toBe('invalidInput');
});

test('clients sort by name, whatever the case and accents', () => {
  ['Zinc Works', 'Électricité Démo', 'acme'].forEach(addClient);
  expect(listNames()).toEqual(['acme', 'Électricité Démo', 'Sample Bakery', 'Zinc Works']);
});

test('the last page has no next offset', () => {
  addClient('Zinc Works');
  expect([0, 1].map((offset) => listClients(database, { offset, limit: 1 }).nextOffset)).toEqual([1, null]);
});

test.each([
  ['electricite', 'Électricité Démo'],
  ['5550142', 'Sample Bakery'],
])('searching "%s" finds %s', (search, name) => {
  addClient('Électricité Démo');
  expect(listNames({ search })).toEqual([name]);
});

test('the amount due is the balance of unpaid invoices, per currency', () => {
  addJob(database, { clientId });
  markJobPaid(database, addCompletedJob(database, { clientId }), '2027-03-05', NOW);
  addCompletedJob(database, { clientId, depositAmount: '30' });
  addCompletedJob(database, { clientId, currency: 'JPY' });
  expect(getClientSummary(database, clientId)).toMatchObject({
    jobCount: 4,
    amountsDue: [
      { amount: '100', currency: 'JPY' },
      { amount: '70.00', currency: 'USD' },
    ],
  });
});

test("a client's jobs exclude those of other clients", () => {
  const jobId = addJob(database, { clientId });
  addJob(database);
  expect(listJobs(database, { clientId }, NOW).jobs).toMatchObject([{ id: jobId }]);
});

test("an edit reaches the client's jobs, except for details typed on the job", () => {
  const jobId = addJob(database, { clientId, clientPhone: '555-0199' });
  saveClient(database, clientId, buildClient({ name: 'Renamed Bakery', phone: '555-0100' }), NOW);
  expect(getJob(database, jobId)).toMatchObject({ clientName: 'Renamed Bakery', clientPhone: '555-0199' });
});

test('a job that is reopened after its client moved has the new address', () => {
  const jobId = addCompletedJob(database, { clientId });
  saveClient(database, clientId, buildClient({ address: '2 Second Street' }), NOW);
  reopenJob(database, jobId, NOW);
  expect(getJob(database, jobId).clientAddress).toBe('2 Second Street');
});

test('a duplicate of a job that was paid before its client moved has the new address', () => {
  const jobId = addCompletedJob(database, { clientId });
  markJobPaid(database, jobId, '2027-03-05', NOW);
  saveClient(database, clientId, buildClient({ address: '2 Second Street' }), NOW);
  expect(getJob(database, duplicateJob(database, jobId, NOW)).clientAddress).toBe('2 Second Street');
});

test("deleting a client keeps their jobs and the client's name on them", () => {
  const jobId = addJob(database, { clientId });
  deleteClient(database, clientId);
  expect(getJob(database, jobId)).toMatchObject({ clientId: null, clientName: 'Sample Bakery' });
});

test('a job for a client who was just deleted is still saved', () => {
  deleteClient(database, clientId);
  expect(getJob(database, addJob(database, { clientId }))).toMatchObject({
    clientId: null,
    clientName: 'Sample Bakery',
  });
});
