import { listClients } from '@/db/clients';
import { getEntitlement } from '@/db/entitlement';
import { getJobDetail } from '@/db/jobDetail';
import { listJobs } from '@/db/jobList';
import { canCreateJob } from '@/db/jobs';
import { loadSampleData } from '@/dev/sampleData';
import { generateBulkData } from '@/dev/sampleData/bulkData';
import { JOB_STATUSES } from '@/domain/jobStatus';

import { NOW } from '../support/factories';
import { openTestDatabase } from '../support/testDatabase';

test.each(['US', 'FR', 'JP'])('the %s sample has clients and jobs in every status', async (country) => {
  const { database } = await openTestDatabase();
  loadSampleData(database, NOW, country);
  expect(listJobs(database, {}, NOW).groups.map(({ status }) => status)).toEqual(JOB_STATUSES);
  expect(listClients(database).clients).toHaveLength(6);
});

test('the sample leaves a free account free, with room for a job', async () => {
  const { database } = await openTestDatabase();
  loadSampleData(database, NOW);
  expect(getEntitlement(database)).toBeNull();
  expect(canCreateJob(database, NOW)).toBe(true);
});

test('bulk data is the same for the same seed', async () => {
  const [first, second] = [await openTestDatabase(), await openTestDatabase()];
  for (const { database } of [first, second]) generateBulkData(database, { jobCount: 150, seed: 7, now: NOW });
  expect(first.dumpTables()).toEqual(second.dumpTables());
});

test('a paid job of the bulk data has its invoice', async () => {
  const { database } = await openTestDatabase();
  generateBulkData(database, { jobCount: 20, now: NOW });
  const { job, totals, documents } = getJobDetail(
    database,
    listJobs(database, { status: 'paid' }, NOW).jobs[0].id,
    NOW,
  );
  expect(documents).toMatchObject([{ documentNumber: job.invoiceNumber, snapshot: { totals } }]);
});
