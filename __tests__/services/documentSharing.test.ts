import { setAssetPath } from '@/db/branding';
import { getJobDetail } from '@/db/jobDetail';
import { saveJob } from '@/db/jobs';
import { saveProfile } from '@/db/profile';
import { answerShareQuestion, getPendingShareQuestion } from '@/db/sharing';
import { createTestAdapters, TEST_PNG_BASE64 } from '@/dev/testAdapters';
import { openAccount } from '@/services/account';
import { PRINT_TIMEOUT_MS, SHARE_SHEET_TIMEOUT_MS, shareDocument } from '@/services/documentSharing';
import { deleteJobWithFiles } from '@/services/jobFiles';

import { addJob, buildJob, buildLine, buildProfile, NOW } from '../support/factories';

async function prepareJob({ job = {}, profile = {}, overrides = {} } = {}) {
  const adapters = createTestAdapters(overrides);
  const account = await openAccount(adapters, { accountId: 'account-1' });
  const { database } = account;
  saveProfile(database, buildProfile(profile), NOW);
  const jobId = addJob(database, job);
  return {
    ...adapters,
    account,
    database,
    jobId,
    shareEstimate: (language = 'en') => shareDocument(account, { jobId, kind: 'estimate' }, language, NOW),
    getDetail: () => getJobDetail(database, jobId, NOW),
  };
}

afterEach(() => jest.useRealTimers());

test('the first PDF carries the reserved number', async () => {
  const { shareEstimate, recorded } = await prepareJob();
  await shareEstimate();
  expect(recorded.prints[0].html).toContain('EST-0001');
});

test("the PDF is printed on the paper of the business's country", async () => {
  const { shareEstimate, recorded } = await prepareJob({ profile: { country: 'DE' } });
  await shareEstimate();
  expect(recorded.prints[0].paperSize).toBe('a4');
});

test('a share leaves the job a draft with a pending question', async () => {
  const { shareEstimate, database, getDetail } = await prepareJob();
  await shareEstimate();
  expect(getDetail().job.status).toBe('draft');
  expect(getPendingShareQuestion(database)).toMatchObject({ documentNumber: 'EST-0001' });
});

describe('the file name', () => {
  test.each([
    ['en', { clientName: 'Harlow Bakery' }, 'Estimate EST-0001 Harlow Bakery.pdf'],
    ['fr', { clientName: 'Léa', clientCompany: 'Café Démo' }, 'Devis EST-0001 Café Démo.pdf'],
    ['en', { clientName: '../A/B: 50% #1?' }, 'Estimate EST-0001 . A B 50 1.pdf'],
    ['en', { clientName: '' }, 'Estimate EST-0001.pdf'],
  ])('in %s for %j is %s', async (language, job, expectedName) => {
    const { shareEstimate, recorded } = await prepareJob({ job });
    await shareEstimate(language);
    expect(recorded.shares[0].name).toBe(expectedName);
  });

  test('of a later revision has its revision number', async () => {
    const { shareEstimate, recorded, database, jobId } = await prepareJob();
    await shareEstimate();
    saveJob(database, jobId, buildJob({ lineItems: [buildLine({ quantity: '2' })] }), NOW);
    await shareEstimate();
    expect(recorded.shares[1].name).toBe('Estimate EST-0001-2 Sample Bakery.pdf');
  });
});

describe('the stored PDF', () => {
  test("is kept under the account's directory", async () => {
    const { shareEstimate, getDetail, files, account } = await prepareJob();
    await shareEstimate();
    const { pdfPath } = getDetail().documents[0];
    expect(pdfPath.startsWith(`${account.generatedDirectory}/`)).toBe(true);
    expect(await files.hasFile(pdfPath)).toBe(true);
  });

  test('is replaced by the next share', async () => {
    const { shareEstimate, recorded, files } = await prepareJob();
    await shareEstimate();
    await shareEstimate();
    expect(await Promise.all(recorded.shares.map(({ path }) => files.hasFile(path)))).toEqual([false, true]);
  });

  test('is rendered again when it has gone missing', async () => {
    const { shareEstimate, recorded, files } = await prepareJob();
    await shareEstimate();
    await files.deleteFile(recorded.shares[0].path);
    await shareEstimate();
    expect(recorded.shares[1].base64).toBe(recorded.shares[0].base64);
  });

  test('is deleted with its job', async () => {
    const { shareEstimate, files, account, jobId } = await prepareJob();
    await shareEstimate();
    await deleteJobWithFiles(account, jobId, NOW);
    expect(await files.listDirectory(account.generatedDirectory)).toEqual([]);
  });
});

describe('images', () => {
  test('are embedded', async () => {
    const { shareEstimate, recorded, files, database } = await prepareJob();
    await files.writeBase64('logo.png', TEST_PNG_BASE64);
    setAssetPath(database, 'logo', 'logo.png');
    await shareEstimate();
    expect(recorded.prints[0].html).toContain(`data:image/png;base64,${TEST_PNG_BASE64}`);
  });

  test('do not block the PDF when their file is missing', async () => {
    const { shareEstimate, recorded, database } = await prepareJob();
    setAssetPath(database, 'logo', 'missing.png');
    await shareEstimate();
    expect(recorded.shares).toHaveLength(1);
  });
});

describe('failures', () => {
  test('a failed print stores no revision and no question', async () => {
    const { shareEstimate, simulation, getDetail } = await prepareJob();
    simulation.updateSettings({ printOutcome: 'failed' });
    await expect(shareEstimate()).rejects.toMatchObject({ code: 'pdfFailed' });
    expect(getDetail()).toMatchObject({ job: { status: 'draft' }, documents: [] });
  });

  test('a hung print times out', async () => {
    const { shareEstimate, simulation } = await prepareJob();
    simulation.updateSettings({ printOutcome: 'hung' });
    jest.useFakeTimers();
    const outcome = shareEstimate().catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    expect(await outcome).toBe('pdfFailed');
  });

  test('a share sheet that never settles still leaves the question', async () => {
    const shareSheet = { shareFile: () => new Promise(() => {}) };
    const { shareEstimate, database } = await prepareJob({ overrides: { shareSheet } });
    jest.useFakeTimers();
    const sharing = shareEstimate();
    await jest.advanceTimersByTimeAsync(SHARE_SHEET_TIMEOUT_MS);
    await sharing;
    expect(getPendingShareQuestion(database)).not.toBeNull();
  });

  test('a share sheet that refuses to open leaves no question', async () => {
    const shareSheet = { shareFile: () => Promise.reject(new Error('no activity')) };
    const { shareEstimate, database } = await prepareJob({ overrides: { shareSheet } });
    await expect(shareEstimate()).rejects.toMatchObject({ code: 'shareSheetFailed' });
    expect(getPendingShareQuestion(database)).toBeNull();
  });
});

test('sharing a revision that was marked sent does not ask again', async () => {
  const { shareEstimate, database } = await prepareJob();
  await shareEstimate();
  answerShareQuestion(database, getPendingShareQuestion(database).documentId, true, NOW);
  await shareEstimate();
  expect(getPendingShareQuestion(database)).toBeNull();
});
