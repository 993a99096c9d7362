import { describeInLanguages, expect, test } from '../support/fixtures';
import { chooseAction, openJob, tapButton } from '../support/jobs';

describeInLanguages(() => {
  test('jobs list', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData' });
    await expect(page.getByText('Kitchen rewire').first()).toBeVisible();
    await page.getByRole('button', { name: t('common.close'), exact: true }).tap();
    await expect(page.getByText(t('backup.reminder'))).toBeHidden();
    await app.captureScreen('jobs');
    await app.captureLargeText('jobs');
    await page.getByRole('radio', { name: t('jobs.statuses.completed') }).tap();
    await app.captureScreen('jobs-completed');
    await page.getByRole('searchbox').fill('zzz');
    await expect(page.getByText(t('jobs.noResults.title'))).toBeVisible();
    await app.captureScreen('jobs-no-results');
  });

  test('empty jobs list', async ({ app, page, t }) => {
    await app.open();
    await expect(page.getByText(t('jobs.empty.title'))).toBeVisible();
    await app.captureScreen('jobs-empty');
    await app.captureLargeText('jobs-empty');
  });

  test('from a job in progress to its paid invoice', async ({ app, page, t }) => {
    test.slow();
    await app.open({ data: 'sampleData', tier: 'pro' });
    await openJob(page, 'Kitchen rewire');
    await app.captureScreen('job-in-progress');
    await app.captureLargeText('job-in-progress');
    await tapButton(page, t('job.actions.complete'));
    await app.captureScreen('job-complete-sheet');
    await app.captureLargeText('job-complete-sheet');
    await tapButton(page, t('job.complete.confirm'));
    await page.getByRole('radio', { name: t('common.formats.intl_modern') }).tap();
    await app.captureScreen('invoice-preview');
    await app.captureLargeText('invoice-preview');
    await tapButton(page, t('preview.dates.title'));
    await app.captureScreen('invoice-dates-sheet');
    await app.captureLargeText('invoice-dates-sheet');
    await tapButton(page, t('common.done'));
    await tapButton(page, t('job.actions.markPaid'));
    await app.captureScreen('job-mark-paid-sheet');
    await app.captureLargeText('job-mark-paid-sheet');
    await tapButton(page, t('job.markPaid.confirm'));
    await app.captureScreen('invoice-preview-paid');
    await tapButton(page, t('common.back'));
    await app.captureScreen('job-paid');
  });

  test('sharing a draft', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData' });
    await openJob(page, 'Ceiling fans');
    await app.captureScreen('job-draft');
    await tapButton(page, t('common.moreActions'));
    await app.captureScreen('job-actions-sheet');
    await app.captureLargeText('job-actions-sheet');
    await page.keyboard.press('Escape');
    await tapButton(page, t('job.actions.previewEstimate'));
    await app.captureScreen('estimate-preview');
    await app.captureLargeText('estimate-preview');
    await tapButton(page, t('preview.share.estimate'));
    await expect(page.getByText(t('preview.question.title'))).toBeVisible({ timeout: 45_000 });
    await app.captureScreen('share-question');
    await app.captureLargeText('share-question');
  });
});

test('deposit', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'Kitchen rewire');
  await tapButton(page, t('job.deposit.add'));
  await page.getByRole('textbox').fill('5000');
  await tapButton(page, t('common.save'));
  await expect(page.getByText(t('validation.depositTooLarge'))).toBeVisible();
  await app.captureScreen('job-deposit-sheet');
  await page.getByRole('textbox').fill('300');
  await tapButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
  const subtotal = page.getByText(t('job.totals.subtotal'));
  await app.captureScreen('job-totals', subtotal);
  await app.captureLargeText('job-totals', subtotal);
});

test('cancelling and deleting', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'EV charger');
  await chooseAction(app, t('job.actions.delete'));
  await app.captureScreen('job-delete-sheet');
  await tapButton(page, t('job.keepJob'));
  await chooseAction(app, t('job.actions.cancel'));
  await app.captureScreen('job-cancel-sheet');
  await page
    .getByRole('dialog', { name: t('job.cancel.title') })
    .getByRole('button', { name: t('job.actions.cancel') })
    .tap();
  await app.captureScreen('job-cancelled');
});

test('reopening an overdue job', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', path: '/?status=completed' });
  await openJob(page, 'Smoke alarms');
  await app.captureScreen('job-overdue');
  await chooseAction(app, t('job.actions.reopen'));
  await app.captureScreen('job-reopen-sheet');
  await tapButton(page, t('job.reopen.confirm'));
  await app.captureScreen('job-reopened');
  await page
    .getByRole('button', { name: t('job.documents.void') })
    .first()
    .tap();
  await app.captureScreen('invoice-preview-void');
});

test('invoice terms, language and a failed PDF', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', path: '/?status=completed', simulation: { printOutcome: 'failed' } });
  await openJob(page, 'Sign repair');
  await app.captureScreen('job-invoice-sent');
  await tapButton(page, /INV-/);
  await tapButton(page, t('preview.dates.title'));
  const datesSheet = page.getByRole('dialog', { name: t('preview.dates.title') });
  await datesSheet.getByRole('button', { name: t('preview.dates.terms') }).tap();
  await page.getByRole('heading', { name: t('preview.terms.title') }).waitFor();
  await app.captureScreen('invoice-terms-sheet');
  await app.captureLargeText('invoice-terms-sheet');
  await page.keyboard.press('Escape');
  await datesSheet.getByRole('button', { name: t('preview.dates.issued') }).tap();
  await app.captureScreen('invoice-calendar-sheet');
  await page.keyboard.press('Escape');
  await datesSheet.getByRole('button', { name: t('common.done') }).tap();
  await tapButton(page, t('preview.language.title'));
  await app.captureScreen('preview-language-sheet');
  await page.keyboard.press('Escape');
  await tapButton(page, t('preview.share.invoice'));
  await expect(page.getByText(t('preview.pdfFailed'))).toBeVisible();
  await app.captureScreen('preview-pdf-failed');
});
