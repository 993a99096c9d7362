import { completeJob, reopenJob } from '@/db/invoices';
import { listJobs } from '@/db/jobList';
import { saveJob, startJob } from '@/db/jobs';
import { updateProfile } from '@/db/profile';
import { prepareShare, recordShare } from '@/db/sharing';
import { listLineSuggestions } from '@/db/suggestions';
import { generateBulkData } from '@/dev/sampleData/bulkData';

import {
  addCompletedJob,
  addJob,
  buildJob,
  buildLine,
  createInstant,
  NOW,
  openAccount,
  sendEstimate,
} from '../support/factories';

let database, countQueries;
beforeEach(async () => {
  ({ database, countQueries } = await openAccount({ isPro: true }));
});

const listTitles = (query = {}) => listJobs(database, query, NOW).jobs.map(({ title }) => title);

describe('groups', () => {
  beforeEach(() => {
    addCompletedJob(database, { title: 'Invoiced' });
    addJob(database, { title: 'New draft' });
    addJob(database, { title: 'Old draft' }, createInstant('2027-01-10T15:00:00Z'));
    startJob(database, addJob(database, { title: 'Started' }), NOW);
  });

  test('jobs come by status, then latest first', () => {
    expect(listTitles()).toEqual(['Started', 'New draft', 'Old draft', 'Invoiced']);
  });

  test('a collapsed group keeps its count and loses its jobs', () => {
    const page = listJobs(database, { collapsedStatuses: ['draft'] }, NOW);
    expect(page.groups).toContainEqual({ status: 'draft', jobCount: 2 });
    expect(page.jobs.map(({ title }) => title)).toEqual(['Started', 'Invoiced']);
  });

  test('the status filter leaves one group', () => {
    expect(listJobs(database, { status: 'draft' }, NOW).groups).toEqual([{ status: 'draft', jobCount: 2 }]);
  });
});

test.each([{}, { search: 'linden' }, { collapsedStatuses: ['draft'] }])('pages of %j hold each job once', (query) => {
  generateBulkData(database, { jobCount: 120, clientCount: 30, now: NOW });
  const pagedJobs = [];
  for (let offset = 0; offset !== null;) {
    const page = listJobs(database, { ...query, offset, limit: 7 }, NOW);
    pagedJobs.push(...page.jobs);
    offset = page.nextOffset;
  }
  expect(pagedJobs.length).toBeGreaterThan(7);
  expect(pagedJobs).toEqual(listJobs(database, { ...query, limit: 1000 }, NOW).jobs);
});

test('a period and a currency leave the unpaid invoices that the dashboard sums', () => {
  addCompletedJob(database, { title: 'In March', depositAmount: '30' });
  addCompletedJob(database, { title: 'In February' }, createInstant('2027-02-28T15:00:00Z'));
  addCompletedJob(database, { title: 'In euros', currency: 'EUR' });
  const issueDateRange = { startDate: '2027-03-01', endDate: '2027-03-31' };
  expect(listJobs(database, { status: 'completed', issueDateRange, currency: 'USD' }, NOW)).toMatchObject({
    groups: [{ jobCount: 1 }],
    jobs: [{ title: 'In March', total: '100.00', balanceDue: '70.00' }],
  });
});

test('a page takes as many queries for one sent estimate as for many jobs in several groups', () => {
  const countPageQueries = () => countQueries(() => listJobs(database, {}, NOW));
  sendEstimate(database, addJob(database));
  const expectedCount = countPageQueries();
  for (let index = 0; index < 5; index += 1) sendEstimate(database, addJob(database));
  startJob(database, addJob(database), NOW);
  addCompletedJob(database);
  expect(countPageQueries()).toBe(expectedCount);
});

describe('"Changes not sent"', () => {
  let jobId;
  const editJob = (changes) => saveJob(database, jobId, buildJob({ title: 'Edited', ...changes }), NOW);
  const changePrice = () => editJob({ lineItems: [buildLine({ unitPrice: '120' })] });
  const listFlaggedTitles = (now = NOW) =>
    listJobs(database, {}, now).jobs.flatMap(({ title, hasUnsentChanges }) => (hasUnsentChanges ? [title] : []));

  beforeEach(() => {
    jobId = addJob(database, { title: 'Edited' });
    sendEstimate(database, jobId);
    sendEstimate(database, addJob(database, { title: 'Unchanged' }, createInstant('2027-03-01T15:00:00Z')));
    addJob(database, { title: 'Never sent' });
  });

  test('marks only the job that was edited after sending', () => {
    changePrice();
    expect(listFlaggedTitles()).toEqual(['Edited']);
  });

  test('marks a job that gained a line', () => {
    editJob({ lineItems: [buildLine(), buildLine()] });
    expect(listFlaggedTitles()).toEqual(['Edited']);
  });

  test('ends when the next revision is sent', () => {
    changePrice();
    sendEstimate(database, jobId);
    expect(listFlaggedTitles()).toEqual([]);
  });

  test('stays while the next revision is shared but not confirmed as sent', () => {
    changePrice();
    recordShare(database, prepareShare(database, { jobId, kind: 'estimate' }, 'en', NOW), null, NOW);
    expect(listFlaggedTitles()).toEqual(['Edited']);
  });

  test('ends when the job is completed', () => {
    changePrice();
    completeJob(database, jobId, 'en', NOW);
    expect(listFlaggedTitles()).toEqual([]);
  });

  test('marks every sent estimate after the business details change', () => {
    updateProfile(database, { phone: '555-0100' }, NOW);
    expect(listFlaggedTitles()).toEqual(['Edited', 'Unchanged']);
  });

  test('marks every sent estimate that has expired', () => {
    expect(listFlaggedTitles(createInstant('2027-04-05T15:00:00Z'))).toEqual(['Edited', 'Unchanged']);
  });
});

describe('search', () => {
  beforeEach(() => {
    const jobId = addCompletedJob(database, {
      title: '500 m',
      clientName: 'Électricité Démo',
      siteAddress: '大阪市北区',
    });
    sendEstimate(database, jobId);
    reopenJob(database, jobId, NOW);
    addJob(database, { title: 'Other' });
  });

  test.each(['électricité', 'ELECTRICITE', 'demo 500', '北区', 'est-0001', 'ＩＮＶ-0001'])(
    '"%s" finds the job',
    (search) => {
      expect(listTitles({ search })).toEqual(['500 m']);
    },
  );

  test.each(['50%', '5_0', "' or 1=1 --", 'demo other'])('"%s" finds nothing', (search) => {
    expect(listJobs(database, { search }, NOW)).toEqual({ groups: [], jobs: [], nextOffset: null });
  });
});

describe('search in Japanese', () => {
  beforeEach(() => {
    addJob(database, { title: 'カウンター造作', clientName: '山田　太郎' });
    addJob(database, { title: '山の家', clientName: '田中' });
  });

  test.each(['山田太郎', '山田　太郎', 'かうんたー', 'ｶｳﾝﾀｰ'])('"%s" finds the job', (search) => {
    expect(listTitles({ search })).toEqual(['カウンター造作']);
  });

  test('a word does not match across two fields', () => {
    expect(listTitles({ search: '家田' })).toEqual([]);
  });
});

describe('line suggestions', () => {
  const addLines = (lines, currency = 'USD') => addJob(database, { currency, lineItems: lines.map(buildLine) });
  const listDescriptions = (query) => listLineSuggestions(database, query, 'USD').map(({ description }) => description);

  test('a description is suggested once, with its latest price', () => {
    addLines([{ unitPrice: '80' }]);
    addLines([{ unitPrice: '85', taxRate: '8' }]);
    expect(listLineSuggestions(database, 'lab', 'USD')).toEqual([
      { description: 'Labor', unit: 'h', unitPrice: '85', taxRate: '8' },
    ]);
  });

  test('a frequent description does not hide a rare one', () => {
    addLines([{ description: 'Labor, after hours' }, ...Array(99).fill({})]);
    expect(listDescriptions('lab')).toEqual(['Labor', 'Labor, after hours']);
  });

  test('descriptions that start with the query come first', () => {
    addLines([{}, { description: 'Concrete slab' }]);
    expect(listDescriptions('lab')).toEqual(['Labor', 'Concrete slab']);
  });

  test.each([
    ['USD', '80'],
    ['EUR', '70'],
    ['JPY', null],
  ])('a job in %s is offered the price %s', (currency, unitPrice) => {
    addLines([{ unitPrice: '80' }]);
    addLines([{ unitPrice: '70' }], 'EUR');
    expect(listLineSuggestions(database, 'lab', currency)).toMatchObject([{ unitPrice }]);
  });
});
