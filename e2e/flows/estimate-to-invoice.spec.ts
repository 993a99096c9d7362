import { normalizePdfText, readPdfText } from '@/__tests__/support/pdfText';

import { createUniqueEmail } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { chooseAction, getField, LINES, openJob, quoteJob, tapButton } from '../support/jobs';
import { enterMailedCode, submitEmail } from '../support/signIn';

const SHARED_TEXTS = [
  'Brightline Electric',
  'Harlow Bakery',
  ...LINES.flatMap(({ description, net }) => [description, net]),
  '$1,175.50',
  '$94.04',
  '$1,269.54',
];

async function signInAndSetUp(app) {
  const { page, t } = app;
  const email = createUniqueEmail();
  await submitEmail(app, email);
  await enterMailedCode(app, email);
  await getField(page, t('profile.fields.name')).fill('Brightline Electric');
  await getField(page, t('profile.fields.defaultTaxRate')).fill('8');
  await tapButton(page, t('common.save'));
  await expect(page.getByText(t('jobs.empty.title'))).toBeVisible();
}

async function expectSharedPdf(app, expectedName, expectedTexts) {
  const { name, bytes } = await app.readSharedFile();
  const text = await readPdfText(bytes);
  expect(name).toBe(expectedName);
  for (const expectedText of expectedTexts) expect(text).toContain(normalizePdfText(expectedText));
}

test('a new user signs in, then quotes, completes and invoices a job with the API unreachable', async ({
  app,
  page,
  t,
}) => {
  await app.open({ data: 'signedOut' });
  await signInAndSetUp(app);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.simulate({ isConnected: false });
  await quoteJob(app);

  await tapButton(page, t('preview.share.estimate'));
  await expectSharedPdf(app, 'Estimate EST-0001 Harlow Bakery.pdf', ['Estimate', 'EST-0001', ...SHARED_TEXTS]);
  await tapButton(page, t('preview.question.sent.estimate'));
  await tapButton(page, t('job.actions.complete'));
  await tapButton(page, t('job.complete.confirm'));
  await tapButton(page, t('preview.share.invoice'));
  await expectSharedPdf(app, 'Invoice INV-0001 Harlow Bakery.pdf', [
    'INV-0001',
    'EST-0001',
    'Apr 14, 2027',
    ...SHARED_TEXTS,
  ]);

  await tapButton(page, t('preview.question.sent.invoice'));
  await tapButton(page, t('common.back'));
  await expect(page.getByRole('button', { name: 'Kitchen rewire' })).toContainText(t('jobs.badges.invoiceSent'));
});

test('acceptance check 10: in airplane mode a job is created, edited, completed and shared', async ({
  app,
  page,
  t,
}) => {
  await app.open({ simulation: { isConnected: false } });
  await quoteJob(app);
  await page.getByRole('button', { name: t('preview.share.estimate') }).waitFor();
  await tapButton(page, t('common.edit'));
  await getField(page, t('editor.title')).fill('Bakery rewire');
  await tapButton(page, t('common.save'));

  await chooseAction(app, t('job.actions.complete'));
  await tapButton(page, t('job.complete.confirm'));
  await tapButton(page, t('preview.share.invoice'));
  await expectSharedPdf(app, 'Invoice INV-0001 Harlow Bakery.pdf', ['Bakery rewire', ...SHARED_TEXTS]);
});

test('deleting a job never shows that it is missing', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData' });
  await openJob(page, 'Ceiling fans');
  await page.evaluate((missingText) => {
    new MutationObserver(() => {
      if (document.body.textContent.includes(missingText)) window.hasShownMissing = true;
    }).observe(document.body, { childList: true, subtree: true });
  }, t('common.notFound.title'));
  await chooseAction(app, t('job.actions.delete'));
  await page
    .getByRole('dialog', { name: t('job.delete.title') })
    .getByRole('button', { name: t('job.actions.delete') })
    .tap();
  await expect(page.getByText(t('jobs.activeCount', { count: 3, limit: 5 }))).toBeVisible();
  expect(await page.evaluate(() => window.hasShownMissing)).toBeUndefined();
});
