import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import initSqlJs from 'sql.js';

import { getProfile } from '@/db/profile';
import { createErrorReply, TEST_SESSION, TEST_SIGN_IN_CODE } from '@/dev/memory/fakeApi';
import { signOut } from '@/services/authentication';
import { loadSession } from '@/services/session';

import { chooseOption, pressButton } from '../support/interactions';
import { mountApp, preparePhone, renderApp } from '../support/renderApp';

async function submitEmail(email = 'owner@example.com') {
  await pressButton('Sign in with email');
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function enterCode(code) {
  const codeField = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(codeField, code));
}

function listRequests(app, route) {
  return app.adapters.api.requests.filter((request) => request.route === route);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: a new user signs in, saves a profile in yen and sees the empty Jobs tab', async () => {
  // Compiling the WebAssembly takes real time, which the fake timers of a rendered app do not wait for.
  await initSqlJs();
  const app = await renderApp({ data: 'signedOut' });
  await submitEmail();
  await enterCode(TEST_SIGN_IN_CODE);
  fireEvent.changeText(await screen.findByLabelText('Business name'), 'Sample Electric');
  await pressButton(/^Currency/);
  fireEvent.changeText(await screen.findByLabelText('Search'), 'JPY');
  await chooseOption(/JPY/);
  await pressButton('Save');
  expect(await screen.findByText('No jobs yet.')).toBeOnTheScreen();
  expect(screen.getByText('Tap New job when you arrive.')).toBeOnTheScreen();
  expect(await app.query(getProfile)).toMatchObject({ currency: 'JPY' });
});

test('a pasted full-width code signs in with the normalized address', async () => {
  const app = await renderApp({ data: 'signedOut' });
  await submitEmail(' Owner@Example.com ');
  await enterCode('４８２ ９１３');
  expect(await loadSession(app.adapters)).toMatchObject({ email: 'owner@example.com' });
});

test('offline, the first screen asks for a connection', async () => {
  await renderApp({ data: 'signedOut', simulation: { isConnected: false } });
  expect(await screen.findByText('Connect to sign in the first time.')).toBeOnTheScreen();
});

test.each([
  [createErrorReply(429, 'rate_limited', 61), 'Too many requests. Try again in 2 minutes.'],
  [createErrorReply(503, 'mail_unavailable'), /could not send the email/],
])('a failed request for a code keeps the address and says why (%#)', async (reply, message) => {
  const app = await renderApp({ data: 'signedOut' });
  app.adapters.api.setReply('POST /auth/code', reply);
  await submitEmail();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('owner@example.com');
});

test.each([
  ['wrong_code', /code is not right/],
  ['expired_code', /code has expired/],
  ['too_many_attempts', /Too many wrong tries/],
])('%s clears the code and says why', async (code, message) => {
  const app = await renderApp({ data: 'signedOut' });
  app.adapters.api.setReply('POST /auth/session', createErrorReply(422, code));
  await submitEmail();
  await enterCode('111111');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that was entered offline is kept for another try', async () => {
  const app = await renderApp({ data: 'signedOut' });
  await submitEmail();
  await screen.findByLabelText('6-digit code');
  await app.simulate({ isConnected: false });
  await enterCode(TEST_SIGN_IN_CODE);
  await app.simulate({ isConnected: true });
  await pressButton('Try again');
  expect(await loadSession(app.adapters)).not.toBeNull();
});

test('a new code can be requested', async () => {
  const app = await renderApp({ data: 'signedOut' });
  await submitEmail();
  await pressButton('Send a new code');
  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  expect(listRequests(app, 'POST /auth/code')).toHaveLength(2);
});

test('the back button returns to the address, and continuing keeps the mailed code', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp({ data: 'signedOut' });
  await submitEmail();
  await screen.findByLabelText('6-digit code');
  act(() => void addListener.mock.lastCall[1]());
  await pressButton('Send code');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(listRequests(app, 'POST /auth/code')).toHaveLength(1);
});

describe('an account that was deleted while this phone was signed out', () => {
  const NEW_SESSION = { ...TEST_SESSION, accountId: '8a41d7c0-52be-4f19-a6d3-07c9e1f4b268' };

  async function signInWithSameAddress() {
    const adapters = await preparePhone();
    await signOut(adapters);
    adapters.api.setReply('POST /auth/session', { status: 201, body: NEW_SESSION });
    const app = await mountApp(adapters);
    await submitEmail();
    await enterCode(TEST_SIGN_IN_CODE);
    return app;
  }

  test('offers a backup of its data at the next sign-in', async () => {
    const app = await signInWithSameAddress();
    expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
    expect(await app.query(getProfile)).not.toBeNull();
  });

  test('gives way to the new account once it is erased', async () => {
    const app = await signInWithSameAddress();
    await pressButton(/^Erase/);
    await pressButton(/^Erase/);
    await submitEmail();
    await enterCode(TEST_SIGN_IN_CODE);
    await screen.findByLabelText('Business name');
    expect(await loadSession(app.adapters)).toMatchObject({ accountId: NEW_SESSION.accountId });
    expect(await app.query(getProfile)).toBeNull();
  });
});
