import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { openDatabase } from '@/db/database';
import { listEditorDrafts } from '@/db/editorDrafts';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { markJobPaid } from '@/db/invoices';
import { listJobs } from '@/db/jobList';
import { getNextDocumentNumber } from '@/db/numbering';
import { getDocumentPreview } from '@/db/preview';
import { documents } from '@/db/schema';
import { createSqlJsClient } from '@/dev/sqlJsClient';
import { JOB_STATUSES } from '@/domain/jobStatus';
import { getStorageFault } from '@/domain/storageFault';
import migrations from '@/drizzle/migrations';
import { renderDocument } from '@/templates/renderDocument';

import { backUpPhone, openPhone, restoreText } from '../support/backups';
import { NOW } from '../support/factories';

const readBackupFixture = (version) => readFileSync(`__tests__/fixtures/backup-v${version}.json`, 'utf8');

async function loadFirstSchema() {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.exec(readFileSync('__tests__/fixtures/database-v1.sql', 'utf8'));
  return sqlite;
}

function dumpRows(sqlite) {
  const [{ values }] = sqlite.exec(
    "select name from sqlite_master where type = 'table' and name not like '%migrations'",
  );
  return Object.fromEntries(
    values.map(([table]) => {
      const [{ columns, values: rows }] = sqlite.exec(`select * from ${table} order by rowid`);
      return [table, rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))];
    }),
  );
}

/** Adds a migration as a later release would, until the test ends. Its first statement changes stored values. */
function addPendingMigration() {
  const { entries } = migrations.journal;
  const entry = { ...entries.at(-1), idx: 9999, when: entries.at(-1).when + 1 };
  const statements = ["update jobs set title = ''", 'create table added as select * from documents'];
  jest.replaceProperty(migrations.journal, 'entries', [...entries, entry]);
  jest.replaceProperty(migrations, 'migrations', {
    ...migrations.migrations,
    m9999: statements.join('--> statement-breakpoint'),
  });
}

afterEach(() => jest.restoreAllMocks());

const getOpenFault = (sqlite) => openDatabase(createSqlJsClient(sqlite)).then(() => null, getStorageFault);

describe('a database of the first schema', () => {
  test('keeps every value of every table', async () => {
    const sqlite = await loadFirstSchema();
    const expectedRows = dumpRows(sqlite);
    await openDatabase(createSqlJsClient(sqlite));
    expect(dumpRows(sqlite)).toMatchObject(expectedRows);
    expect(sqlite.exec('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('offers its unsaved drafts again', async () => {
    const database = await openDatabase(createSqlJsClient(await loadFirstSchema()));
    expect(listEditorDrafts(database).map(({ values }) => values.title)).toEqual(['Unsaved job']);
  });

  test.each([
    ['diskFull', 'PRAGMA max_page_count = 1'],
    ['unknown', 'create index added on jobs (title)'],
    ['newerDatabase', "insert into __drizzle_migrations (hash, created_at) values ('', 9999999999999)"],
  ])('is unchanged when opening fails as %s', async (expectedFault, faultStatement) => {
    const sqlite = await loadFirstSchema();
    addPendingMigration();
    sqlite.exec(faultStatement);
    const expectedRows = dumpRows(sqlite);
    expect(await getOpenFault(sqlite)).toBe(expectedFault);
    expect(dumpRows(sqlite)).toEqual(expectedRows);
  });
});

async function restoreFixture(version) {
  const account = await openPhone({ hasProfile: false });
  await restoreText(account, readBackupFixture(version));
  return account;
}

test.each([1, 2])('a backup of version %i keeps every value', async (version) => {
  const { version: _version, createdAt: _createdAt, ...expectedContent } = JSON.parse(readBackupFixture(version));
  expect(JSON.parse(await backUpPhone(await restoreFixture(version)))).toMatchObject(expectedContent);
});

describe.each([
  ['schema', async () => openDatabase(createSqlJsClient(await loadFirstSchema()))],
  ['backup format', async () => (await restoreFixture(1)).database],
])('the data of the first %s', (_name, loadDatabase) => {
  test('lists a job in every status', async () => {
    expect(listJobs(await loadDatabase(), {}, NOW).groups.map(({ status }) => status)).toEqual(JOB_STATUSES);
  });

  test('renders every document', async () => {
    const database = await loadDatabase();
    const rows = database.select().from(documents).all();
    expect(rows).toHaveLength(7);
    for (const { id: documentId, jobId, kind, documentNumber } of rows) {
      const preview = getDocumentPreview(database, { jobId, kind, documentId }, 'en', NOW);
      expect(renderDocument({ ...preview, images: {} })).toContain(documentNumber);
    }
  });

  test('continues the numbering', async () => {
    expect(getNextDocumentNumber(await loadDatabase(), 'invoice')).toBe('F2027-0045');
  });

  test('records a payment in the list and the register', async () => {
    const database = await loadDatabase();
    markJobPaid(
      database,
      listJobs(database, {}, NOW).jobs.find(({ status }) => status === 'completed').id,
      '2027-03-05',
      NOW,
    );
    expect(listJobs(database, {}, NOW).groups).toContainEqual(expect.objectContaining({ status: 'paid', jobCount: 2 }));
    expect(listRegisterEntries(database).filter(({ status }) => status === 'paid')).toHaveLength(2);
  });
});
