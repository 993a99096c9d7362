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

  async function tap(locator) {
    tapCount += 1;
    await locator.tap();
  }

  /** Typing reaches only the field that has the focus, so no move to a field goes uncounted. */
  async function typeText(key, text) {
    await expect(getField(key)).toBeFocused();
    await page.keyboard.insertText(text);
  }

  await app.open();
  await tap(getButton('jobs.newJob'));
  await typeText('editor.title', 'Kitchen rewire');
  await tap(getField('editor.client.name'));
  await typeText('editor.client.name', 'Harlow Bakery');
  await tap(getButton('editor.items.add'));
  for (const [index, [description, unitPrice]] of LINES.entries()) {
    await typeText('editor.item.description', description);
    await tap(getField('editor.item.unitPrice'));
    await typeText('editor.item.unitPrice', unitPrice);
    await tap(getButton(index < LINES.length - 1 ? 'editor.item.addAnother' : 'common.done'));
  }
  await expect(page.getByText('$1,269.54')).toBeVisible();
  await tap(getButton('editor.preview'));
  await tap(getButton('preview.share.estimate'));
  expect((await app.readSharedFile()).name).toBe('Estimate EST-0001 Harlow Bakery.pdf');
  await tap(getButton('preview.question.sent.estimate'));
  await tap(getButton('job.actions.complete'));
  await tap(getButton('job.complete.confirm'));
  await tap(getButton('preview.share.invoice'));
  expect((await app.readSharedFile()).name).toBe('Invoice INV-0001 Harlow Bakery.pdf');

  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
