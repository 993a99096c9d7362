import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addJob, buildLine } from '../../support/factories';
import { fillLine, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderEditor(descriptions) {
  return renderApp({
    seed: (database) => addJob(database, { lineItems: descriptions.map((description) => buildLine({ description })) }),
    path: (jobId) => `/jobs/${jobId}/edit`,
  });
}

function getLineOrder() {
  return screen.getAllByText(/^Line \d+$/).map((text) => text.props.children);
}

test('acceptance check 2: the totals of two lines with tax and a discount', async () => {
  await renderApp({ region: 'JP', language: 'en', path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'Door', Quantity: '2', 'Unit price': '5,000', 消費税: '10' });
  await pressButton('Add another');
  await fillLine({ Description: 'Handle', 'Unit price': '3,000', Discount: '10', 消費税: '10' });
  await pressButton('Done');
  expect(await screen.findByText('Subtotal ¥12,700')).toBeOnTheScreen();
  expect(screen.getByText('消費税 10% ¥1,270')).toBeOnTheScreen();
  expect(screen.getByText('¥13,970')).toBeOnTheScreen();
});

test('a decimal comma is read as a decimal, and reopens as it was typed', async () => {
  await renderApp({ region: 'FR', language: 'en', path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'Cable', Quantity: '2,75', 'Unit price': '46', TVA: '10' });
  await pressButton('Done');
  expect(await screen.findByText(/139[.,]15/)).toBeOnTheScreen();
  await pressButton(/Cable/);
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('2,75');
});

test('an invalid number keeps the sheet open with a message that names the field', async () => {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'Rebate', 'Unit price': '-20' });
  await pressButton('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Unit price: Leave out the minus sign/);
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('-20');
});

test('an amount discount larger than its line shows a hint', async () => {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ 'Unit price': '0', Discount: '20' });
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Amount' })));
  expect(screen.getByText(/This discount is more than the item costs/)).toBeOnTheScreen();
});

test('a suggestion fills in the unit, price and tax rate', async () => {
  const line = buildLine({ description: 'Labor', unit: 'h', unitPrice: '85.5', taxRate: '7.25' });
  await renderApp({ seed: (database) => addJob(database, { lineItems: [line] }), path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'lab' });
  await pressButton(/\$85\.50 \/ h/);
  const values = ['Description', 'Unit', 'Unit price', 'Sales tax'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
  expect(values).toEqual(['Labor', 'h', '85.5', '7.25']);
});

test('closing a sheet with typed text asks first', async () => {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'Cable' });
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cable');
});

test('a double tap on Done adds one line', async () => {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  await fillLine({ Description: 'Line 1', 'Unit price': '5' });
  const done = screen.getByRole('button', { name: 'Done' });
  await act(async () => [fireEvent.press(done), fireEvent.press(done)]);
  expect(getLineOrder()).toEqual(['Line 1']);
});

test('undo puts a removed line back at its index', async () => {
  await renderEditor(['Line 1', 'Line 2', 'Line 3']);
  await pressButton(/Line 2/);
  await pressButton('Remove');
  expect(getLineOrder()).toEqual(['Line 1', 'Line 3']);
  await pressButton('Undo');
  expect(getLineOrder()).toEqual(['Line 1', 'Line 2', 'Line 3']);
});

test('an edit follows a line that is moved in its sheet', async () => {
  await renderEditor(['Line 1', 'Line 2', 'Line 3']);
  await pressButton(/Line 3/);
  await fillLine({ Description: 'Line 4' });
  await pressButton('Move up');
  await pressButton('Done');
  expect(getLineOrder()).toEqual(['Line 1', 'Line 4', 'Line 2']);
});

test('a screen reader moves a line without dragging', async () => {
  await renderEditor(['Line 1', 'Line 2']);
  const row = await screen.findByRole('button', { name: /Line 1/ });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }));
  expect(getLineOrder()).toEqual(['Line 2', 'Line 1']);
});

test('line 101 is refused', async () => {
  await renderEditor(Array.from({ length: 99 }, (_, index) => `Line ${index + 1}`));
  await act(async () => fireEvent.press(await screen.findByText('Add item')));
  await fillLine({ Description: 'Line 100', 'Unit price': '5' });
  expect(screen.queryByText('Add another')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText('Done')));
  expect(screen.getByText(/A job can have up to 100 items/)).toBeOnTheScreen();
  expect(screen.queryByText('Add item')).toBeNull();
});
