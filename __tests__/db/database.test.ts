import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';

import { openDatabase, runTransaction } from '@/db/database';
import { listJobs } from '@/db/jobList';
import { createSqlJsClient } from '@/dev/sqlJsClient';

import { addJob, buildLine, NOW, openAccount } from '../support/factories';

test('every prepared statement is finalized, also when it fails', async () => {
  const client = createSqlJsClient(new (await initSqlJs()).Database());
  const finalizers = [];
  const prepareSync = (source) => {
    const statement = client.prepareSync(source);
    finalizers.push(jest.spyOn(statement, 'finalizeSync'));
    return statement;
  };
  const database = await openDatabase({ ...client, prepareSync });
  listJobs(database, {}, NOW);
  expect(() => database.run(sql`insert into jobs (id) values ('incomplete')`)).toThrow();
  expect(new Set(finalizers.map(({ mock }) => mock.calls.length))).toEqual(new Set([1]));
});

test('a failed outer transaction undoes the actions inside it', async () => {
  const { database } = await openAccount();
  const addAndFail = () => {
    addJob(database);
    throw new Error('interrupted');
  };
  expect(() => runTransaction(database, addAndFail)).toThrow('interrupted');
  expect(listJobs(database, {}, NOW).jobs).toEqual([]);
});

describe('on a full disk', () => {
  const largeJob = { lineItems: Array(100).fill(buildLine({ description: 'x'.repeat(200) })) };

  async function openFullAccount() {
    const account = await openAccount();
    account.sqlite.exec('PRAGMA max_page_count = 1');
    return account;
  }

  test('a save reports the cause and writes nothing', async () => {
    const { database, dumpTables } = await openFullAccount();
    const tables = dumpTables();
    expect(() => addJob(database, largeJob)).toThrow('disk is full');
    expect(dumpTables()).toEqual(tables);
  });

  test('the save is committed once there is space again', async () => {
    const { database, sqlite, restart } = await openFullAccount();
    expect(() => addJob(database, largeJob)).toThrow();
    sqlite.exec('PRAGMA max_page_count = 100000');
    addJob(database, largeJob);
    expect(listJobs(await restart(), {}, NOW).jobs).toHaveLength(1);
  });
});
