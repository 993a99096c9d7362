import { SMALL_PHONE } from '../support/environment';
import { describeInLanguages, expect, test } from '../support/fixtures';
import { getField, tapButton } from '../support/jobs';
import { emulatePhone, waitUntilSettled } from '../support/screens';

async function fillLine({ page, t }, texts) {
  for (const [field, text] of Object.entries(texts)) {
    await getField(page, t(`editor.item.${field}`)).fill(text);
  }
}

describeInLanguages(() => {
  test('job editor', async ({ app, page, t }) => {
    await app.open({ data: 'sampleData', tier: 'pro', path: '/jobs/new' });
    await getField(page, t('editor.title')).fill('Kitchen rewire');
    await getField(page, t('editor.client.name')).fill('Har');
    await page.getByRole('button', { name: /Harlow Bakery/ }).tap();
    await getField(page, t('editor.siteAddress')).fill('18 Mill Street, Dayton');
    await getField(page, t('editor.notes')).fill('Power is off for about 3 hours.');
    await tapButton(page, t('editor.items.add'));
    await fillLine(app, { description: 'Replace breaker panel', unit: 'ea', unitPrice: '640' });
    await tapButton(page, t('editor.item.addAnother'));
    await fillLine(app, { description: '12/2 cable', quantity: '42.5', unit: 'ft', unitPrice: '1.8' });
    await tapButton(page, t('editor.item.addAnother'));
    await fillLine(app, { quantity: '6', unit: 'h', unitPrice: '85', discount: '10', description: 'Lab' });
    await app.captureScreen('editor-item');
    await app.captureLargeText('editor-item');
    await fillLine(app, { description: 'Labor' });
    await tapButton(page, t('common.done'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.captureScreen('editor');
    await app.captureLargeText('editor');
    await app.captureLargeText('editor-items', page.getByRole('heading', { name: t('editor.items.heading') }));
    await tapButton(page, t('editor.payment.heading'));
    await getField(page, t('editor.payment.deposit')).fill('200');
    await page.getByRole('button', { name: `${t('editor.payment.currency')}, USD` }).tap();
    await page.getByRole('radio', { name: /^EUR/ }).tap();
    await app.captureScreen('editor-payment', page.getByRole('button', { name: t('editor.payment.heading') }));
  });
});

test('empty editor, errors and leaving', async ({ app, page, t }) => {
  await app.open({ path: '/jobs/new' });
  await page.getByRole('textbox').first().waitFor();
  await app.captureScreen('editor-empty');
  await tapButton(page, t('editor.client.addDetails'));
  await getField(page, t('editor.client.email')).fill('orders@harlow');
  await tapButton(page, t('common.save'));
  await app.captureScreen('editor-errors');
  await tapButton(page, t('common.close'));
  await app.captureScreen('editor-leave');
});

test('line item errors, actions and undo', async ({ app, page, t }) => {
  await app.open({ path: '/jobs/new' });
  await tapButton(page, t('editor.items.add'));
  await fillLine(app, { quantity: '2.7505', unitPrice: '-20' });
  await tapButton(page, t('common.done'));
  await app.captureScreen('editor-item-errors');
  await page.keyboard.press('Escape');
  await app.captureScreen('editor-item-discard');
  await tapButton(page, t('common.keepEditing'));
  await fillLine(app, {
    description: 'Remove the old tap, fit a new one and test for leaks',
    quantity: '1',
    unitPrice: '95',
  });
  await tapButton(page, t('editor.item.addAnother'));
  await fillLine(app, { description: 'Washers', unitPrice: '4', discount: '20' });
  await page.getByRole('radio', { name: 'Amount' }).tap();
  await tapButton(page, t('common.done'));
  await page.getByRole('button', { name: /Washers/ }).tap();
  await app.captureScreen('editor-item-edit');
  await app.captureLargeText('editor-item-edit', page.getByRole('radiogroup', { name: t('editor.item.commonUnits') }));
  await tapButton(page, t('editor.items.remove'));
  await app.captureScreen('editor-undo');
});

test('saved clients', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', tier: 'pro', path: '/jobs/new' });
  await getField(page, t('editor.client.name')).fill('Cor');
  await app.captureScreen('editor-client-matches');
  await tapButton(page, t('editor.client.choose'));
  await app.captureScreen('editor-client-picker');
});

test('no saved clients', async ({ app, page, t }) => {
  await app.open({ tier: 'pro', path: '/jobs/new' });
  await tapButton(page, t('editor.client.choose'));
  await expect(page.getByText(t('editor.client.noneSaved'))).toBeVisible();
  await app.captureScreen('editor-client-picker-empty');
});

test('long names', async ({ app, page, t }) => {
  await app.open({ tier: 'pro', path: '/jobs/new' });
  await getField(page, t('editor.title')).fill('Complete rewiring of the north and south production halls');
  await getField(page, t('editor.client.name')).fill('Greater Dayton Housing Cooperative');
  await tapButton(page, t('editor.client.addDetails'));
  await getField(page, t('editor.client.email')).fill('accounts.payable@greater-dayton-housing.example');
  await getField(page, t('editor.client.phone')).fill('555-0142');
  await tapButton(page, t('editor.client.hideDetails'));
  await app.captureScreen('editor-long-names');
  await app.captureLargeText('editor-long-names', page.getByText(t('editor.client.name')));
});

test('a full-width price stays whole in its field', async ({ app, page, t }) => {
  await app.open({ region: 'JP', path: '/jobs/new' });
  await tapButton(page, t('editor.items.add'));
  await fillLine(app, { description: '分電盤の交換', unit: '式' });
  const priceField = getField(page, t('editor.item.unitPrice'));
  await priceField.tap();
  await waitUntilSettled(page);
  await priceField.pressSequentially('１２８０００');
  await expect(priceField).toHaveValue('１２８０００');
  await app.captureScreen('editor-item-wide-price');
  await app.captureLargeText('editor-item-wide-price');
  await emulatePhone(page, SMALL_PHONE);
  await expect.poll(() => priceField.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test('a total that is too large', async ({ app, page, t }) => {
  await app.open({ path: '/jobs/new' });
  await tapButton(page, t('editor.items.add'));
  await fillLine(app, { description: 'Switchgear', quantity: '90000', unitPrice: '9999999999' });
  await app.captureScreen('editor-item-long-numbers');
  await tapButton(page, t('common.done'));
  await expect(page.getByText(t('validation.totalTooLarge'))).toBeVisible();
  await app.captureScreen('editor-total-too-large');
});

test('recovery', async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', path: '/jobs/new' });
  await getField(page, t('editor.title')).fill('Porch light');
  await app.navigateTo('/');
  await page.getByText(t('editor.recovery.resume')).waitFor();
  await app.captureScreen('editor-recovery-offer');
  await tapButton(page, t('editor.recovery.resume'));
  await app.captureScreen('editor-recovered');
  await tapButton(page, t('common.discard'));
  await app.captureScreen('editor-recovery-discard');
});
