import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { TEST_SIGN_IN_CODE } from '@/dev/memory/fakeApi';

import { fillLine, pressButton, typeInto } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function signIn() {
  await pressButton('Sign in with email');
  await typeInto('Email address', 'owner@example.com');
  await pressButton('Send code');
  await typeInto('6-digit code', TEST_SIGN_IN_CODE);
}

describe('a link that starts the app', () => {
  test('has the Jobs list behind its screen', async () => {
    const app = await renderApp({ path: '/settings/numbering' });
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  });

  test.each(['/jobs/new', '/unknown'])('to %s opens sign-in while signed out', async (path) => {
    await renderApp({ data: 'signedOut', path });
    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });

  test.each(['/jobs/new', '/unknown'])('to %s opens first run while there is no profile', async (path) => {
    const app = await renderApp({ data: 'noProfile', path });
    expect(app.getPathname()).toBe('/setup');
  });

  test('to an unknown route leads to the Jobs list', async () => {
    await renderApp({ path: '/unknown' });
    await pressButton('Go to Jobs');
    expect(await screen.findByRole('button', { name: 'New job' })).toBeOnTheScreen();
  });
});

test('signing in after signing out opens the Jobs list', async () => {
  const app = await renderApp({ path: '/settings' });
  await pressButton(/Sign out/);
  await pressButton('Sign out');
  await signIn();
  expect(await screen.findByRole('button', { name: 'New job' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

describe("Android's back button", () => {
  const listeners = new Set();

  // The newest listener runs first, until one returns true.
  const pressBackButton = () => act(async () => [...listeners].reverse().some((listener) => listener()));

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  afterEach(() => BackHandler.addEventListener.mockRestore());

  test('closes a sheet and keeps its screen', async () => {
    const app = await renderApp({ path: '/jobs/new' });
    await pressButton('Add item');
    await pressBackButton();
    expect([screen.queryByLabelText('Description'), app.getPathname()]).toEqual([null, '/jobs/new']);
  });

  test('closes only the upper of two sheets', async () => {
    await renderApp({ path: '/jobs/new' });
    await pressButton('Add item');
    await fillLine({ Description: 'Cable' });
    await pressBackButton();
    await screen.findByRole('button', { name: 'Keep editing' });
    await pressBackButton();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cable');
  });

  test('asks before it leaves a form with unsaved text', async () => {
    await renderApp({ path: '/jobs/new' });
    await typeInto('Job title', 'Rewire');
    await pressBackButton();
    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
