import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { createErrorReply, TEST_SIGN_IN_CODE } from '@/dev/memory/fakeApi';
import { loadSession } from '@/services/session';

import { pressButton } from '../support/jobScreens';
import { renderApp } from '../support/renderApp';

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
