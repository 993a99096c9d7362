import { getBackupStatus } from '@/db/backupState';
import { getClient, saveClient } from '@/db/clients';
import { getEntitlement } from '@/db/entitlement';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { getJob } from '@/db/jobRecords';
import { deleteJob, saveJob } from '@/db/jobs';
import { getNumbering, saveNumbering } from '@/db/numbering';
import { createTestAdapters } from '@/dev/testAdapters';
import { DEFAULT_NUMBERING } from '@/domain/numbering';
import { finishErasures, scheduleErasure } from '@/services/accountErasure';
import { lockAssetQueue } from '@/services/assetQueue';
import { saveAsset } from '@/services/assets';
import { listReplacedCopies, MAX_REPLACED_COPY_COUNT } from '@/services/replacedCopies';

import { backUpPhone, createPngBase64, openPhone, readBranding, readTables, restoreText } from '../support/backups';
import { addCompletedJob, addJob, buildClient, buildJob, createInstant, NOW, sendEstimate } from '../support/factories';

const LATER = createInstant('2027-03-20T15:00:00Z');

const listInvoices = ({ database }) =>
  listRegisterEntries(database).map(({ invoiceNumber, title, status }) => `${invoiceNumber} ${title} ${status}`);

const listJobStates = ({ database }) =>
  readTables(database)
    .jobs.map((job) => `${job.title} ${job.status} ${job.invoice_number}`)
    .sort();

async function restoreLatestCopy(account) {
  const [copy] = await listReplacedCopies(account);
  return restoreText(account, await account.adapters.files.readText(copy.path), LATER, 'replacedCopy');
}

async function fillPhone(account, title) {
  const clientId = saveClient(account.database, null, buildClient({ name: title }), NOW);
  sendEstimate(account.database, addJob(account.database, { title, clientId }));
  await saveAsset(account, 'logo', createPngBase64(title));
  return addCompletedJob(account.database, { title });
}

async function createBackup(title) {
  const source = await openPhone();
  await fillPhone(source, title);
  return backUpPhone(source);
}

describe('an interrupted restore', () => {
  /** Counts the writes to SQLite and to files. The write numbered `failingWrite` throws, and after a crash so does the cleanup. */
  function createFailingAdapters(fault) {
    const adapters = createTestAdapters();
    const { files, sqlite } = adapters;
    const countWrite = () => {
      if (++fault.writeCount === fault.failingWrite) throw new Error('disk I/O error');
    };
    const wrapWrite = (write) => async (path, content) => (countWrite(), write(path, content));
    const deleteFile = (path) => (fault.isCrash ? Promise.reject(new Error('killed')) : files.deleteFile(path));
    async function openClient(accountId) {
      const client = await sqlite.openClient(accountId);
      const prepareSync = (source) => (
        /^(insert|update|delete)/i.test(source) && countWrite(),
        client.prepareSync(source)
      );
      return { ...client, prepareSync };
    }
    return {
      ...adapters,
      files: { ...files, writeText: wrapWrite(files.writeText), writeBase64: wrapWrite(files.writeBase64), deleteFile },
      sqlite: { ...sqlite, openClient },
    };
  }

  const readState = async (account) => ({
    ...readTables(account.database),
    branding: await readBranding(account),
    numbering: getNumbering(account.database),
    backupStatus: getBackupStatus(account.database, NOW),
    queue: await lockAssetQueue(account, (queue) => queue),
  });

  test.each([false, true])('leaves the old data whole at each write (crash: %s)', async (isCrash) => {
    const fault = { writeCount: 0, failingWrite: 0, isCrash };
    const account = await openPhone({ adapters: createFailingAdapters(fault) });
    const jobId = await fillPhone(account, 'Old');
    const text = await backUpPhone(account);
    markJobPaid(account.database, jobId, '2027-03-05', LATER);
    await fillPhone(account, 'New');
    const expectedState = await readState(account);

    for (fault.failingWrite = 1; ; fault.failingWrite += 1) {
      fault.writeCount = 0;
      const error = await restoreText(account, text).then(
        () => null,
        (reason) => reason,
      );
      if (!error) break;
      expect(error.message).toBe('disk I/O error');
      expect(await readState(account)).toEqual(expectedState);
    }
    expect(fault.writeCount).toBeGreaterThan(15);
    expect(
      readTables(account.database)
        .jobs.map(({ title }) => title)
        .sort(),
    ).toEqual(['New', 'Old', 'Old']);
  });

  test('leaves no files behind', async () => {
    const fault = { writeCount: 0, failingWrite: 0 };
    const account = await openPhone({ adapters: createFailingAdapters(fault) });
    fault.failingWrite = fault.writeCount + 5;
    await expect(restoreText(account, await createBackup('Backup'))).rejects.toThrow('disk I/O error');
    expect(await account.adapters.files.listDirectory(`${account.directory}/images`)).toEqual([]);
    expect(await listReplacedCopies(account)).toEqual([]);
  });
});

describe('an older backup', () => {
  let account, jobId, text;

  beforeEach(async () => {
    account = await openPhone();
    jobId = await fillPhone(account, 'First');
    text = await backUpPhone(account);
  });

  test('keeps later invoices in the register', async () => {
    await fillPhone(account, 'Second');
    expect(await restoreText(account, text)).toMatchObject({
      keptJobCount: 1,
      orphanedInvoiceCount: 0,
      sharedNumberCount: 0,
    });
    expect(listInvoices(account)).toEqual(['INV-0001 First issued', 'INV-0002 Second issued']);
  });

  test('keeps the job of a later invoice, which can then be paid', async () => {
    const laterJobId = addCompletedJob(account.database, { title: 'Second' }, LATER);
    const expectedJob = getJob(account.database, laterJobId);
    await restoreText(account, text);
    expect(getJob(account.database, laterJobId)).toEqual(expectedJob);
    markJobPaid(account.database, laterJobId, '2027-03-20', LATER);
    expect(listInvoices(account)).toEqual(['INV-0001 First issued', 'INV-0002 Second paid']);
  });

  test('keeps the saved client of a later invoice', async () => {
    const clientId = saveClient(account.database, null, buildClient({ name: 'Later client' }), LATER);
    addCompletedJob(account.database, { clientId }, LATER);
    await restoreText(account, text);
    expect(getClient(account.database, clientId).name).toBe('Later client');
  });

  test('does not bring back the draft of a job that was invoiced since', async () => {
    const { id } = readTables(account.database).jobs.find(({ status }) => status === 'estimate_sent');
    completeJob(account.database, id, 'en', LATER);
    await restoreText(account, text);
    expect(listJobStates(account)).toEqual(['First completed INV-0001', 'First completed INV-0002']);
  });

  test('keeps the invoice that replaced a voided one', async () => {
    reopenJob(account.database, jobId, LATER);
    completeJob(account.database, jobId, 'en', LATER);
    await restoreText(account, text);
    expect(getJob(account.database, jobId).invoiceNumber).toBe('INV-0002');
    expect(listInvoices(account)).toEqual(['INV-0001 First void', 'INV-0002 First issued']);
  });

  test.each(['this phone', 'the other phone'])(
    'keeps both versions of a job that was paid on %s only, and invoiced again on the second',
    async (paidPhoneName) => {
      const otherPhone = await openPhone({ hasProfile: false });
      await restoreText(otherPhone, text);
      const [paidPhone, reopenedPhone] = paidPhoneName === 'this phone' ? [account, otherPhone] : [otherPhone, account];
      markJobPaid(paidPhone.database, jobId, '2027-03-19', LATER);
      reopenJob(reopenedPhone.database, jobId, LATER);
      completeJob(reopenedPhone.database, jobId, 'en', LATER);
      await restoreText(account, await backUpPhone(otherPhone));
      expect(listJobStates(account)).toEqual([
        'First completed INV-0002',
        'First estimate_sent null',
        'First paid INV-0001',
      ]);
    },
  );

  test('keeps both versions of a job whose estimate the other phone revised', async () => {
    const otherPhone = await openPhone({ hasProfile: false });
    await restoreText(otherPhone, text);
    const { id } = readTables(account.database).jobs.find(({ status }) => status === 'estimate_sent');
    saveJob(otherPhone.database, id, buildJob({ title: 'Revised' }), LATER);
    sendEstimate(otherPhone.database, id, LATER);
    completeJob(account.database, id, 'en', LATER);
    await restoreText(account, await backUpPhone(otherPhone));
    expect(listJobStates(account)).toEqual([
      'First completed INV-0001',
      'First completed INV-0002',
      'Revised estimate_sent null',
    ]);
  });

  test('replaces a later job that has no invoice', async () => {
    const draftId = addJob(account.database, {}, LATER);
    await restoreText(account, text);
    expect(getJob(account.database, draftId)).toBeNull();
  });

  test('can be undone without losing a job that was invoiced after the restore', async () => {
    await restoreText(account, text);
    const laterJobId = addCompletedJob(account.database, {}, LATER);
    await restoreLatestCopy(account);
    expect(getJob(account.database, laterJobId).invoiceNumber).toBe('INV-0002');
  });

  test('issues no number twice, even when the counters are set back', async () => {
    await fillPhone(account, 'Second');
    await restoreText(account, text);
    saveNumbering(account.database, DEFAULT_NUMBERING);
    const newJobId = addJob(account.database);
    sendEstimate(account.database, newJobId);
    expect(getJob(account.database, newJobId).estimateNumber).toBe('EST-0003');
    expect(getJob(account.database, addCompletedJob(account.database)).invoiceNumber).toBe('INV-0003');
  });

  test("lowers no counter and keeps this phone's prefix", async () => {
    const numbering = { estimate: { prefix: 'EST-', nextNumber: 40 }, invoice: { prefix: 'B-', nextNumber: 70 } };
    saveNumbering(account.database, numbering);
    await restoreText(account, text);
    expect(getNumbering(account.database)).toEqual(numbering);
  });

  test('keeps a later payment', async () => {
    markJobPaid(account.database, jobId, '2027-03-19', LATER);
    await restoreText(account, text);
    expect(getJob(account.database, jobId)).toMatchObject({ status: 'paid', paidDate: '2027-03-19' });
  });

  test('keeps later dates', async () => {
    const dates = { issueDate: '2027-03-10', supplyDate: '2027-03-01', paymentTermsDays: 5 };
    updateInvoiceDates(account.database, jobId, dates, LATER);
    await restoreText(account, text);
    expect(getJob(account.database, jobId).dueDate).toBe('2027-03-15');
  });

  test('does not revive a voided invoice', async () => {
    reopenJob(account.database, jobId, LATER);
    await restoreText(account, text);
    expect(getJob(account.database, jobId)).toMatchObject({ status: 'in_progress', invoiceNumber: null });
    expect(listInvoices(account)).toEqual(['INV-0001 First void']);
  });
});

describe('a backup that uses the same number for another invoice', () => {
  let account, text;

  beforeEach(async () => {
    account = await openPhone();
    await fillPhone(account, 'Local');
    text = await createBackup('Restored');
  });

  test('keeps both in the register, however often it is restored', async () => {
    expect(await restoreText(account, text)).toMatchObject({ sharedNumberCount: 1 });
    await restoreText(account, text);
    expect(listInvoices(account)).toEqual(['INV-0001 Restored issued', 'INV-0001 Local issued']);
  });

  test('leaves each of the two jobs its own invoice to pay or void', async () => {
    await restoreText(account, text);
    const invoicedJobs = readTables(account.database).jobs.filter(({ status }) => status === 'completed');
    const getJobId = (title) => invoicedJobs.find((job) => job.title === title).id;
    markJobPaid(account.database, getJobId('Local'), '2027-03-05', NOW);
    deleteJob(account.database, getJobId('Restored'), NOW);
    expect(listInvoices(account)).toEqual(['INV-0001 Restored void', 'INV-0001 Local paid']);
  });

  test('can be undone from the copy of the replaced data', async () => {
    const { invoice_register: _register, ...expectedTables } = readTables(account.database);
    const expectedBranding = await readBranding(account);
    await restoreText(account, text);
    expect(await restoreLatestCopy(account)).toMatchObject({ keptJobCount: 0, orphanedInvoiceCount: 1 });
    expect(readTables(account.database)).toMatchObject(expectedTables);
    expect(await readBranding(account)).toEqual(expectedBranding);
  });
});

describe("a backup that has an invoice's register row without its job", () => {
  let account, otherPhone, jobId;

  beforeEach(async () => {
    [account, otherPhone] = [await openPhone(), await openPhone()];
    jobId = addCompletedJob(account.database);
    await restoreText(otherPhone, await backUpPhone(account));
  });

  async function restoreUndonePhone() {
    await restoreLatestCopy(otherPhone);
    return restoreText(account, await backUpPhone(otherPhone));
  }

  test("keeps this phone's job", async () => {
    expect(await restoreUndonePhone()).toMatchObject({ keptJobCount: 1 });
    expect(getJob(account.database, jobId).status).toBe('completed');
  });

  test("gives this phone's job the payment that the row records", async () => {
    markJobPaid(otherPhone.database, jobId, '2027-03-19', LATER);
    await restoreUndonePhone();
    expect(getJob(account.database, jobId)).toMatchObject({ status: 'paid', paidDate: '2027-03-19' });
  });
});

test('only the latest copies of replaced data are kept', async () => {
  const account = await openPhone();
  const text = await backUpPhone(account);
  for (let index = 0; index <= MAX_REPLACED_COPY_COUNT; index += 1) await restoreText(account, text);
  expect((await listReplacedCopies(account)).map(({ sequenceNumber }) => sequenceNumber)).toEqual([6, 5, 4, 3, 2]);
});

test('the replaced image files are deleted', async () => {
  const account = await openPhone();
  await fillPhone(account, 'Local');
  await restoreText(account, await createBackup('Restored'));
  expect(await account.adapters.files.listDirectory(`${account.directory}/images`)).toHaveLength(1);
});

test('first run queues the restored images for upload, and removes none from the server', async () => {
  const account = await openPhone({ hasProfile: false });
  await restoreText(account, await createBackup('Restored'));
  const { changes } = await lockAssetQueue(account, (queue) => queue);
  expect(changes).toEqual({ logo: { changeId: expect.any(String), operation: 'upload' } });
});

test("a subscriber's backup grants no entitlement", async () => {
  const account = await openPhone({ hasProfile: false });
  await restoreText(account, await createBackup('Restored'));
  expect(getEntitlement(account.database)).toBeNull();
});

test('erasing the account deletes the copies of replaced data', async () => {
  const account = await openPhone();
  await restoreText(account, await createBackup('Restored'));
  account.closeDatabase();
  await scheduleErasure(account.adapters, account.accountId);
  await finishErasures(account.adapters);
  expect(await listReplacedCopies(account)).toEqual([]);
});

test.each([
  [false, '2027-03-05T15:00:00.000Z'],
  [true, null],
])(
  'the restored file is the last backup only if it holds every invoice (local invoice: %s)',
  async (hasInvoice, expected) => {
    const account = await openPhone();
    if (hasInvoice) addCompletedJob(account.database);
    await restoreText(account, await createBackup('Restored'), LATER);
    expect(getBackupStatus(account.database, LATER).lastBackupAt).toBe(expected);
  },
);
