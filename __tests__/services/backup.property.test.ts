import { eq, inArray, or, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { listJobIds } from '@/db/backup';
import { setBrandingToggle } from '@/db/branding';
import { deleteClient, listAllClients, saveClient } from '@/db/clients';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { listJobs } from '@/db/jobList';
import { listJobsById } from '@/db/jobRecords';
import { getNumbering, saveNumbering } from '@/db/numbering';
import { jobs } from '@/db/schema';
import { ASSET_KINDS } from '@/domain/assets';
import { ACTIVE_STATUSES } from '@/domain/jobStatus';
import { calculateTotals } from '@/domain/totals';
import { saveAsset } from '@/services/assets';
import { listReplacedCopies } from '@/services/replacedCopies';

import { backUpPhone, createPngBase64, openPhone, readBranding, readTables, restoreText } from '../support/backups';
import { addCompletedJob, addJob, buildClient, buildLine, getRefusalCode, NOW } from '../support/factories';
import { JOB_ACTIONS } from '../support/jobActions';

// Shrinking a failed sequence would take longer than the test's timeout, so each property ends at its first failure.

const CURRENCIES = ['USD', 'JPY', 'KWD'];

const ACTIONS = {
  ...JOB_ACTIONS,
  addClientJob(database, _jobId, variant, text) {
    const clientId = saveClient(database, null, buildClient({ name: `${variant} ${text}`, notes: text }), NOW);
    const lineItems = [buildLine({ description: `Line ${text}`, discountType: 'percent', discountValue: '12.5' })];
    const currency = CURRENCIES[variant % CURRENCIES.length];
    addJob(database, { clientId, notes: text, currency, lineItems, depositAmount: '10', paymentTermsDays: variant });
  },
  deleteClient: (database) => deleteClient(database, listAllClients(database)[0]?.id ?? ''),
  toggleSeal: (database, _jobId, variant) => setBrandingToggle(database, 'sealOnInvoice', variant % 2 === 0),
  changePrefix: (database, _jobId, variant) =>
    saveNumbering(database, { ...getNumbering(database), invoice: { prefix: `${variant}/`, nextNumber: variant + 1 } }),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'complete', 'complete', 'addClientJob', 'addClientJob', 'pay'),
    jobIndex: fc.nat(20),
    variant: fc.nat(90),
    text: fc.string({ unit: 'grapheme', maxLength: 12 }),
  }),
  { minLength: 20, maxLength: 40 },
);

const imagesArbitrary = fc.dictionary(fc.constantFrom(...ASSET_KINDS), fc.uint8Array().map(createPngBase64));

const INVOICE_ACTIONS = ['pay', 'reopen', 'shareInvoice', 'editDates'];

/** The jobs whose status allows `action`, so that few steps are refused and a short sequence reaches every state. */
function listTargetIds(database, action) {
  const isInvoiced = eq(jobs.status, 'completed');
  const isActive = inArray(jobs.status, ACTIVE_STATUSES);
  const condition =
    action === 'delete' ? or(isInvoiced, isActive) : INVOICE_ACTIONS.includes(action) ? isInvoiced : isActive;
  return database
    .select({ id: jobs.id })
    .from(jobs)
    .where(condition)
    .orderBy(sql`rowid`)
    .values()
    .flat();
}

function applySteps({ database }, steps, succeededActions = new Set()) {
  for (const { action, jobIndex, variant, text } of steps) {
    const jobIds = listTargetIds(database, action);
    const jobId = jobIds[jobIndex % jobIds.length] ?? 'missing';
    if (!getRefusalCode(() => ACTIONS[action](database, jobId, variant, text))) succeededActions.add(action);
  }
}

async function readState(account) {
  const { database } = account;
  const { groups } = listJobs(database, {}, NOW);
  return { ...readTables(database), groups, numbering: getNumbering(database), branding: await readBranding(account) };
}

function listInvoices({ database }) {
  return listRegisterEntries(database).map((entry) => `${entry.invoiceNumber} ${entry.currency} ${entry.total}`);
}

function listLiveInvoices({ database }) {
  const liveEntries = listRegisterEntries(database).filter(({ status }) => status !== 'void');
  return liveEntries.map(({ invoiceNumber, total, status }) => `${invoiceNumber} ${total} ${status}`).sort();
}

function listJobInvoices({ database }) {
  const invoicedJobs = listJobsById(database, listJobIds(database)).filter(({ invoiceNumber }) => invoiceNumber);
  return invoicedJobs
    .map(({ invoiceNumber, lineItems, currency, status }) => {
      return `${invoiceNumber} ${calculateTotals(lineItems, currency).total} ${status === 'paid' ? 'paid' : 'issued'}`;
    })
    .sort();
}

test('a backup restored into an empty app gives the same jobs, documents, images and counters', async () => {
  const succeededActions = new Set();
  const property = fc.asyncProperty(stepsArbitrary, imagesArbitrary, async (steps, images) => {
    const source = await openPhone();
    applySteps(source, steps, succeededActions);
    for (const [kind, base64] of Object.entries(images)) await saveAsset(source, kind, base64);
    const target = await openPhone({ hasProfile: false });
    await restoreText(target, await backUpPhone(source));
    expect(await readState(target)).toEqual(await readState(source));
  });
  await fc.assert(property, { seed: 20270307, numRuns: 25, endOnFailure: true });
  expect(succeededActions).toEqual(new Set(Object.keys(ACTIONS)));
});

test('restoring into diverged data loses no invoice or its job, repeats no number and leaves data that backs up again', async () => {
  const summaries = [];
  const property = fc.asyncProperty(stepsArbitrary, stepsArbitrary, stepsArbitrary, async (common, first, second) => {
    const [source, target] = [await openPhone(), await openPhone()];
    applySteps(source, common);
    await restoreText(target, await backUpPhone(source));
    applySteps(source, first);
    applySteps(target, second);
    const expectedInvoices = new Set([...listInvoices(source), ...listInvoices(target)]);
    const issuedNumbers = [source, target].flatMap(({ database }) =>
      listRegisterEntries(database).map((entry) => entry.invoiceNumber),
    );

    summaries.push(await restoreText(target, await backUpPhone(source)));

    expect(new Set(listInvoices(target))).toEqual(expectedInvoices);
    expect(listJobInvoices(target)).toEqual(listLiveInvoices(target));
    const jobId = addCompletedJob(target.database);
    expect(issuedNumbers).not.toContain(readTables(target.database).jobs.find(({ id }) => id === jobId).invoice_number);
    await expect(backUpPhone(target)).resolves.toContain(jobId);

    // An undo leaves register rows without jobs. Restoring that state on the source must not cost it a job.
    const [copy] = await listReplacedCopies(target);
    await restoreText(target, await target.adapters.files.readText(copy.path), NOW, 'replacedCopy');
    const paidInvoices = listJobInvoices(source).filter((invoice) => invoice.endsWith('paid'));
    await restoreText(source, await backUpPhone(target));
    expect(listJobInvoices(source)).toEqual(expect.arrayContaining(paidInvoices));
    await expect(backUpPhone(source)).resolves.toContain('siteslip-backup');
  });
  await fc.assert(property, { seed: 20270308, numRuns: 20, endOnFailure: true });
  for (const countName of ['keptJobCount', 'sharedNumberCount', 'updatedInvoiceCount']) {
    expect(summaries.some((summary) => summary[countName] > 0)).toBe(true);
  }
});
