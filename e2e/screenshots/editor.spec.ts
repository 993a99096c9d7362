import { describeInLanguages, expect, test } from '../support/fixtures';

async function fillLine({ page, t }, texts) {
  for (const [field, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name: t(`editor.item.${field}`), exact: true }).fill(text);
  }
}

function tapButton({ page, t }, key) {
  return page
    .getByRole('button', { name: t(key), exact: true })
    .last()
    .tap();
}

function fillField({ page, t }, key, text) {
  return page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
}

describeInLanguages(() => {
  test('job editor', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/jobs/new' });
    await fillField(app, 'editor.title', 'Kitchen rewire');
    await fillField(app, 'editor.client.name', 'Har');
    await page.getByRole('button', { name: /Harlow Bakery/ }).tap();
    await fillField(app, 'editor.siteAddress', '18 Mill Street, Dayton');
    await fillField(app, 'editor.notes', 'Power is off for about 3 hours.');
    await tapButton(app, 'editor.items.add');
    await fillLine(app, { description: 'Replace breaker panel', unit: 'ea', unitPrice: '640' });
    await tapButton(app, 'editor.item.addAnother');
    await fillLine(app, { description: '12/2 cable', quantity: '42.5', unit: 'ft', unitPrice: '1.8' });
    await tapButton(app, 'editor.item.addAnother');
    await fillLine(app, { quantity: '6', unit: 'h', unitPrice: '85', discount: '10', description: 'Lab' });
    await app.captureScreen('editor-item');
    await app.captureLargeText('editor-item');
    await fillLine(app, { description: 'Labor' });
    await tapButton(app, 'common.done');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.captureScreen('editor');
    await app.captureLargeText('editor');
    await tapButton(app, 'editor.payment.heading');
    await fillField(app, 'editor.payment.deposit', '200');
    await page.getByRole('button', { name: `${t('editor.payment.currency')}, USD` }).tap();
    await page.getByRole('radio', { name: /^EUR/ }).tap();
    await page.getByText(t('editor.payment.taxNoteHint')).scrollIntoViewIfNeeded();
    await app.captureScreen('editor-payment');
  });
});

test('empty editor, errors and leaving', async ({ app }) => {
  await app.open({ path: '/jobs/new' });
  await app.page.getByRole('textbox').first().waitFor();
  await app.captureScreen('editor-empty');
  await tapButton(app, 'editor.client.addDetails');
  await fillField(app, 'editor.client.email', 'orders@harlow');
  await tapButton(app, 'common.save');
  await app.captureScreen('editor-errors');
  await tapButton(app, 'common.close');
  await app.captureScreen('editor-leave');
});

test('line item errors, actions and undo', async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await tapButton(app, 'editor.items.add');
  await fillLine(app, { quantity: '2.7505', unitPrice: '-20' });
  await tapButton(app, 'common.done');
  await app.captureScreen('editor-item-errors');
  await fillLine(app, {
    description: 'Remove the old tap, fit a new one and test for leaks',
    quantity: '1',
    unitPrice: '95',
  });
  await tapButton(app, 'editor.item.addAnother');
  await fillLine(app, { description: 'Washers', unitPrice: '4', discount: '20' });
  await page.getByRole('radio', { name: 'Amount' }).tap();
  await tapButton(app, 'common.done');
  await page.getByRole('button', { name: /Washers/ }).tap();
  await app.captureScreen('editor-item-edit');
  await tapButton(app, 'editor.items.remove');
  await app.captureScreen('editor-undo');
});

test('saved clients', async ({ app }) => {
  await app.open({ data: 'sampleData', tier: 'pro', path: '/jobs/new' });
  await fillField(app, 'editor.client.name', 'Cor');
  await app.captureScreen('editor-client-matches');
  await tapButton(app, 'editor.client.choose');
  await app.captureScreen('editor-client-picker');
});

test('recovery', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', path: '/jobs/new' });
  await fillField(app, 'editor.title', 'Porch light');
  await app.navigateTo('/');
  await page.getByText(t('editor.recovery.resume')).waitFor();
  await app.captureScreen('editor-recovery-offer');
  await tapButton(app, 'editor.recovery.resume');
  await app.captureScreen('editor-recovered');
});
