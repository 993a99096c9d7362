import { screen } from 'expo-router/testing-library';

import { getNumbering } from '@/db/numbering';
import { getProfile } from '@/db/profile';
import { TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { saveSession } from '@/services/session';

import { chooseOption, pressButton, typeInto } from '../../support/interactions';
import { mountApp, preparePhone, renderApp } from '../../support/renderApp';

async function renderReturningUser() {
  const adapters = await preparePhone({ data: 'noProfile' });
  await saveSession(adapters, { ...TEST_CREDENTIALS.session, isExistingAccount: true }, TEST_CREDENTIALS.token);
  return mountApp(adapters);
}

test("first run needs only a name, and takes the rest from the phone's region", async () => {
  const app = await renderApp({ data: 'noProfile', region: 'FR', language: 'en' });
  await typeInto('Business name', 'Électricité Démo');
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
  await typeInto('Business name', 'Brightline');
  await pressButton('Address and contact');
  await typeInto('Email', 'office@');
  await pressButton('Address and contact');
  await pressButton('Save');
  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('choosing a country brings its currency and keeps what was typed', async () => {
  await renderApp({ data: 'noProfile' });
  await typeInto('Business name', 'Brightline');
  await pressButton(/^Country/);
  await typeInto('Search', 'japa');
  await chooseOption(/Japan/);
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
  await typeInto('Next estimate number', '43');
  await typeInto('Next invoice number', '32');
  await pressButton('Continue');
  await screen.findByLabelText('Business name');
  expect(await app.query(getNumbering)).toMatchObject({ estimate: { nextNumber: 43 }, invoice: { nextNumber: 32 } });
});
