import { expect, test } from '../support/fixtures';

const MAX_TAP_COUNT = 16;
const LINES = [
  ['Replace breaker panel', '640'],
  ['Cable', '76.50'],
  ['Labor', '459'],
];

test('a new client, three lines, a shared estimate and a shared invoice take at most 16 taps', async ({
  app,
  page,
  t,
}) => {
  let tapCount = 0;
  const getField = (key) => page.getByRole('textbox', { name: t(key), exact: true });
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true }).last();

  async function tapAndCount(locator) {
    tapCount += 1;
    await locator.tap();
  }

  /** Typing reaches only the field that has the focus, so no move to a field goes uncounted. */
  async function typeText(key, text) {
    await expect(getField(key)).toBeFocused();
    await page.keyboard.insertText(text);
  }

  await app.open();
  await tapAndCount(getButton('jobs.newJob'));
  await typeText('editor.title', 'Kitchen rewire');
  await tapAndCount(getField('editor.client.name'));
  await typeText('editor.client.name', 'Harlow Bakery');
  await tapAndCount(getButton('editor.items.add'));
  for (const [index, [description, unitPrice]] of LINES.entries()) {
    await typeText('editor.item.description', description);
    await tapAndCount(getField('editor.item.unitPrice'));
    await typeText('editor.item.unitPrice', unitPrice);
    await tapAndCount(getButton(index < LINES.length - 1 ? 'editor.item.addAnother' : 'common.done'));
  }
  await expect(page.getByText('$1,269.54')).toBeVisible();
  await tapAndCount(getButton('editor.preview'));
  await tapAndCount(getButton('preview.share.estimate'));
  expect((await app.readSharedFile()).name).toBe('Estimate EST-0001 Harlow Bakery.pdf');
  await tapAndCount(getButton('preview.question.sent.estimate'));
  await tapAndCount(getButton('job.actions.complete'));
  await tapAndCount(getButton('job.complete.confirm'));
  await tapAndCount(getButton('preview.share.invoice'));
  expect((await app.readSharedFile()).name).toBe('Invoice INV-0001 Harlow Bakery.pdf');

  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
