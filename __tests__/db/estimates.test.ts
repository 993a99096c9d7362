import { setAssetPath } from '@/db/branding';
import { setDocumentFormat, setDocumentLanguage } from '@/db/documentStyle';
import { completeJob } from '@/db/invoices';
import { getJobDetail } from '@/db/jobDetail';
import { getJob } from '@/db/jobRecords';
import { saveJob, startJob } from '@/db/jobs';
import { getDocumentPreview } from '@/db/preview';
import { updateProfile } from '@/db/profile';
import { answerShareQuestion, getPendingShareQuestion, prepareShare, recordShare } from '@/db/sharing';

import {
  addJob,
  buildJob,
  createInstant,
  getRefusalCode,
  grantPro,
  NOW,
  openAccount,
  sendEstimate,
} from '../support/factories';

let database, restart, jobId, target;
beforeEach(async () => {
  ({ database, restart } = await openAccount());
  jobId = addJob(database);
  target = { jobId, kind: 'estimate' };
});

const getPreview = (now = NOW) => getDocumentPreview(database, target, 'en', now);
const handToShareSheet = (pdfPath = null) =>
  recordShare(database, prepareShare(database, target, 'en', NOW), pdfPath, NOW);
const editTitle = (title) => saveJob(database, jobId, buildJob({ title }), NOW);

describe('sharing', () => {
  test('the preview has no number until the first share', () => {
    expect(getPreview().snapshot.documentNumber).toBeNull();
    expect(prepareShare(database, target, 'en', NOW).snapshot.documentNumber).toBe('EST-0001');
  });

  test('a PDF that fails changes no status and uses no revision', () => {
    prepareShare(database, target, 'en', NOW);
    editTitle('Kitchen and hall');
    expect(getJob(database, jobId).status).toBe('draft');
    expect(prepareShare(database, target, 'en', NOW).snapshot).toMatchObject({
      documentNumber: 'EST-0001',
      revision: 1,
    });
  });

  test.each([
    [true, 'estimate_sent'],
    [false, 'draft'],
  ])('answering %s to "Did you send it?" leaves the job as %s', (isSent, status) => {
    answerShareQuestion(database, handToShareSheet().documentId, isSent, NOW);
    expect(getJob(database, jobId)).toMatchObject({ status, estimateNumber: 'EST-0001' });
    expect(getPendingShareQuestion(database)).toBeNull();
  });

  test('an unanswered question survives a restart', async () => {
    const { documentId } = handToShareSheet();
    expect(getPendingShareQuestion(await restart())).toMatchObject({ documentId, jobId, documentNumber: 'EST-0001' });
  });

  test('sharing a sent revision again does not ask', () => {
    const documentId = sendEstimate(database, jobId);
    expect(handToShareSheet()).toMatchObject({ documentId, shouldAsk: false });
  });

  test('sharing again returns the PDF that it replaces', () => {
    handToShareSheet('pdfs/1.pdf');
    expect(handToShareSheet('pdfs/2.pdf').replacedPdfPath).toBe('pdfs/1.pdf');
  });

  test('a double tap records one revision', () => {
    const printed = prepareShare(database, target, 'en', NOW);
    recordShare(database, printed, null, NOW);
    recordShare(database, printed, null, NOW);
    expect(getJobDetail(database, jobId, NOW).documents).toHaveLength(1);
  });

  test('a PDF that was overtaken by an edit is not recorded', () => {
    const printed = prepareShare(database, target, 'en', NOW);
    editTitle('Kitchen and hall');
    expect(getRefusalCode(() => recordShare(database, printed, null, NOW))).toBe('documentChanged');
  });

  test('sharing leaves a started job in progress', () => {
    startJob(database, jobId, NOW);
    sendEstimate(database, jobId);
    expect(getJob(database, jobId).status).toBe('in_progress');
  });

  test('an estimate without items is not shared and gets no number', () => {
    saveJob(database, jobId, buildJob({ lineItems: [] }), NOW);
    expect(getRefusalCode(handToShareSheet)).toBe('lineItemRequired');
    expect(getJob(database, jobId).estimateNumber).toBeNull();
  });
});

describe('revisions', () => {
  let firstRevisionId;
  beforeEach(() => {
    firstRevisionId = sendEstimate(database, jobId);
  });

  test.each([
    ['an edit', () => editTitle('Kitchen and hall')],
    ['a new business name', () => updateProfile(database, { name: 'Renamed Electric' }, NOW)],
  ])('%s starts the next revision', (_change, applyChange) => {
    applyChange();
    expect(getPreview()).toMatchObject({ snapshot: { revision: 2 }, documentId: null, hasUnsentChanges: true });
  });

  test.each([
    ['an edit that is undone', () => ['Hall', 'Kitchen rewire'].forEach(editTitle)],
    ['another format', () => setDocumentFormat(database, target, 'jp_simple', NOW)],
    ['another language', () => setDocumentLanguage(database, target, 'fr', 'en', NOW)],
    ['new bank details', () => updateProfile(database, { paymentInstructions: 'IBAN 123' }, NOW)],
  ])('%s keeps the revision', (_change, applyChange) => {
    applyChange();
    expect(getPreview()).toMatchObject({ documentId: firstRevisionId, hasUnsentChanges: false });
  });

  test.each([
    ['2027-04-04T15:00:00Z', 1, '2027-03-05'],
    ['2027-04-05T15:00:00Z', 2, '2027-04-05'],
  ])('at %s an estimate valid until 4 April is revision %i of %s', (timestamp, revision, issueDate) => {
    expect(getPreview(createInstant(timestamp)).snapshot).toMatchObject({ revision, issueDate });
  });

  test("a completed job's estimate does not expire into a new revision", () => {
    completeJob(database, jobId, 'en', NOW);
    expect(getPreview(createInstant('2028-01-01T15:00:00Z')).documentId).toBe(firstRevisionId);
  });

  test('"Changes not sent" stays until the new revision is confirmed as sent', () => {
    editTitle('Kitchen and hall');
    const { documentId } = handToShareSheet();
    expect(getJobDetail(database, jobId, NOW).hasUnsentChanges).toBe(true);
    answerShareQuestion(database, documentId, true, NOW);
    expect(getJobDetail(database, jobId, NOW).hasUnsentChanges).toBe(false);
  });

  test('an earlier revision stays viewable as it was', () => {
    editTitle('Kitchen and hall');
    sendEstimate(database, jobId);
    const preview = getDocumentPreview(database, { ...target, documentId: firstRevisionId }, 'en', NOW);
    expect(preview).toMatchObject({ snapshot: { revision: 1, title: 'Kitchen rewire' }, isCurrent: false });
  });

  test('the language comes from the job, then the profile, then the app', () => {
    const getLanguage = () => getDocumentPreview(database, target, 'fr', NOW).language;
    expect(getLanguage()).toBe('fr');
    updateProfile(database, { language: 'de' }, NOW);
    expect(getLanguage()).toBe('de');
    setDocumentLanguage(database, target, 'ja', 'fr', NOW);
    expect(getLanguage()).toBe('ja');
  });
});

describe('entitlement', () => {
  const expiresAt = '2027-03-06T00:00:00.000Z';

  test('a paid format is refused on the free tier', () => {
    expect(getRefusalCode(() => setDocumentFormat(database, target, 'intl_modern', NOW))).toBe('formatLocked');
  });

  test('the qualified format is refused without a tax number', () => {
    grantPro(database);
    expect(getRefusalCode(() => setDocumentFormat(database, target, 'jp_qualified_invoice', NOW))).toBe(
      'taxNumberRequired',
    );
  });

  test.each([
    ['intl_compact', 'intl_classic'],
    ['jp_mitsumori_seikyu', 'jp_simple'],
  ])('after a lapse %s prints as %s and stays chosen', (chosenFormatId, formatId) => {
    grantPro(database, expiresAt);
    setDocumentFormat(database, target, chosenFormatId, NOW);
    expect(getPreview(createInstant(expiresAt))).toMatchObject({ chosenFormatId, formatId });
  });

  test('the seal prints until Pro expires, and the logo always', () => {
    grantPro(database, expiresAt);
    for (const kind of ['logo', 'signature', 'seal']) setAssetPath(database, kind, `${kind}.png`);
    expect(getPreview().imagePaths).toEqual({ logo: 'logo.png', seal: 'seal.png' });
    expect(getPreview(createInstant(expiresAt)).imagePaths).toEqual({ logo: 'logo.png' });
  });
});
