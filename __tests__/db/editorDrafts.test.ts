import { getEditorDraft, listEditorDrafts, saveEditorDraft } from '@/db/editorDrafts';
import { completeJob } from '@/db/invoices';
import { cancelJob, saveJob, setJobDeposit } from '@/db/jobs';
import { prepareShare } from '@/db/sharing';
import { createJobSchema, toJobFormValues } from '@/domain/forms/job';

import { addJob, buildJob, buildLine, getRefusalCode, NOW, openAccount } from '../support/factories';

let database, restart;
beforeEach(async () => {
  ({ database, restart } = await openAccount());
});

function saveDraft(jobId, overrides = {}) {
  saveEditorDraft(database, { jobId, values: toJobFormValues(buildJob(overrides), '.'), openLineItem: null }, NOW);
}

test('an edit made before the process is killed is recovered and shared', async () => {
  const jobId = addJob(database, { lineItems: [buildLine({ quantity: '2', unitPrice: '80' })] });
  saveDraft(jobId, { lineItems: [buildLine({ quantity: '3', unitPrice: '80' })] });
  const restarted = await restart();
  saveJob(restarted, jobId, createJobSchema('.').parse(getEditorDraft(restarted, jobId).values), NOW);
  expect(prepareShare(restarted, { jobId, kind: 'estimate' }, 'en', NOW).snapshot.totals.total).toBe('240.00');
});

test.each([
  ['sharing the estimate', (jobId) => prepareShare(database, { jobId, kind: 'estimate' }, 'en', NOW)],
  ['completing the job', (jobId) => completeJob(database, jobId, 'en', NOW)],
  ['recording a deposit', (jobId) => setJobDeposit(database, jobId, '50', NOW)],
])('%s is refused while the job has a recovered edit', (_name, runAction) => {
  const jobId = addJob(database);
  saveDraft(jobId, { lineItems: [buildLine({ quantity: '3' })] });
  expect(getRefusalCode(() => runAction(jobId))).toBe('unsavedChanges');
});

test("another job's recovered edit does not block an invoice", () => {
  saveDraft(addJob(database));
  expect(getRefusalCode(() => completeJob(database, addJob(database), 'en', NOW))).toBeNull();
});

test('invalid text in an open line item sheet is recovered as typed', async () => {
  const values = toJobFormValues(buildJob({ title: '' }), ',');
  const draft = { jobId: null, values, openLineItem: { index: null, values: buildLine({ unitPrice: '12,,' }) } };
  saveEditorDraft(database, draft, NOW);
  expect(listEditorDrafts(await restart())).toMatchObject([draft]);
});

test('a save deletes only its own draft', () => {
  const jobId = addJob(database);
  saveDraft(jobId);
  saveDraft(null);
  saveJob(database, jobId, buildJob(), NOW);
  expect(listEditorDrafts(database)).toMatchObject([{ jobId: null }]);
});

test('a refused save keeps the draft', () => {
  saveDraft(null);
  expect(getRefusalCode(() => addJob(database, { title: '' }))).toBe('invalidInput');
  expect(listEditorDrafts(database)).toHaveLength(1);
});

test('the draft of a job that can no longer be edited is not offered', () => {
  const jobId = addJob(database);
  saveDraft(jobId);
  cancelJob(database, jobId, NOW);
  expect(listEditorDrafts(database)).toEqual([]);
});
