import { fireEvent, screen } from 'expo-router/testing-library';

import { getNumbering } from '@/db/numbering';
import { getProfile } from '@/db/profile';
import { TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { saveSession } from '@/services/session';

import { mountApp, preparePhone, renderApp } from '../../support/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function renderReturningUser() {
  const adapters = await preparePhone({ data: 'noProfile' });
  await saveSession(adapters, { ...TEST_CREDENTIALS.session, isExistingAccount: true }, TEST_CREDENTIALS.token);
  return mountApp(adapters);
}

test("first run needs only a name, and takes the rest from the phone's region", async () => {
  const app = await renderApp({ data: 'noProfile', region: 'FR', language: 'en' });
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Électricité Démo');
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Jobs' });
  expect(await app.query(getProfile)).toMatchObject({ name: 'Électricité Démo', currency: 'EUR', taxLabel: 'TVA' });
});

test('an empty business name is refused at its field', async () => {
  await renderApp({ data: 'noProfile' });
  await pressButton('Save');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('an invalid field in a collapsed section is revealed', async () => {
  await renderApp({ data: 'noProfile' });
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Brightline');
  await pressButton('Address and contact');
  fireEvent.changeText(screen.getByLabelText('Email'), 'office@');
  await pressButton('Address and contact');
  await pressButton('Save');
  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('choosing a country brings its currency and keeps what was typed', async () => {
  await renderApp({ data: 'noProfile' });
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Brightline');
  await pressButton(/^Country/);
  fireEvent.changeText(await screen.findByLabelText('Search'), 'japa');
  fireEvent.press(screen.getByRole('radio', { name: /Japan/ }));
  expect(await screen.findByText('JPY · Japanese Yen')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Brightline');
});

test('a new installation of an existing account cannot go on without the next numbers', async () => {
  await renderReturningUser();
  await pressButton('Continue');
  expect(await screen.findAllByRole('alert')).toHaveLength(2);
});

test('a new installation of an existing account stores the next numbers', async () => {
  const app = await renderReturningUser();
  fireEvent.changeText(screen.getByLabelText('Next estimate number'), '43');
  fireEvent.changeText(screen.getByLabelText('Next invoice number'), '32');
  await pressButton('Continue');
  await screen.findByLabelText('Business name');
  expect(await app.query(getNumbering)).toMatchObject({ estimate: { nextNumber: 43 }, invoice: { nextNumber: 32 } });
});
