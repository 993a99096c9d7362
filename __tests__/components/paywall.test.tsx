import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { saveClient } from '@/db/clients';
import { getEntitlement } from '@/db/entitlement';
import { createErrorReply } from '@/dev/memory/fakeApi';

import { buildClient } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const YEARLY_BUTTON = 'Subscribe for $59.99 a year';

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

test('a purchase returns to the previous screen, unlocked', async () => {
  await renderApp({ path: '/clients' });
  await pressButton('Get Siteslip Pro');
  expect(await screen.findByText('Save 37%')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe for $7.99 a month');
  expect(await screen.findByText('No clients yet.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/clients');
});

test('a pending purchase that is approved later closes the paywall', async () => {
  const app = await renderApp({ path: '/paywall', simulation: { purchaseOutcome: 'pending' } });
  await pressButton(YEARLY_BUTTON);
  await screen.findByText(/waiting for approval/);
  await app.simulate({ tier: 'pro' });
  await advanceTime(15_000);
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a purchase that meets a revoked token offers to sign in again, not to buy again', async () => {
  const app = await renderApp({ path: '/paywall' });
  app.adapters.api.setReply('POST /entitlements/verify', createErrorReply(401, 'unauthorized'));
  await pressButton(YEARLY_BUTTON);
  await screen.findByText('Your purchase is safe. Sign in again to turn on Pro.');
  expect(screen.queryByRole('button', { name: YEARLY_BUTTON })).toBeNull();
  await pressButton('Sign in again');
  expect(screen).toHavePathname('/sign-in-again');
});

test('a kept receipt that is refused later shows the reason', async () => {
  const { api } = (await renderApp({ path: '/paywall' })).adapters;
  api.setReply('POST /entitlements/verify', createErrorReply(503, 'store_unavailable'));
  await pressButton(YEARLY_BUTTON);
  await screen.findByText(/Your purchase is safe/);
  api.setReply('POST /entitlements/verify', createErrorReply(409, 'purchase_owned_by_another_account'));
  await advanceTime(60_000);
  expect(await screen.findByText(/belongs to another Siteslip account/)).toBeOnTheScreen();
});

test('a purchase that completed in the background is picked up on foreground', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const app = await renderApp({ path: '/clients' });
  await advanceTime(1000);
  await app.simulate({ tier: 'pro' });
  expect(screen.getByText('Keep your clients at hand')).toBeOnTheScreen();
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('No clients yet.')).toBeOnTheScreen();
});

test('the prices load when the phone reconnects', async () => {
  const app = await renderApp({ path: '/paywall', simulation: { isConnected: false } });
  await screen.findByText('You are offline');
  await app.simulate({ isConnected: true });
  expect(await screen.findByRole('button', { name: YEARLY_BUTTON })).toBeOnTheScreen();
});

test('an expiry locks the open app while offline, and reconnecting picks up the renewal', async () => {
  const app = await renderApp({
    tier: 'pro',
    path: '/clients',
    simulation: { isConnected: false },
    seed: (database, now) => saveClient(database, null, buildClient(), now),
  });
  await screen.findByText('Sample Bakery');

  await app.simulate({ now: (await app.query(getEntitlement)).expiresAt });
  await advanceTime(60_000);
  expect(await screen.findByText('Connect to confirm your renewal.')).toBeOnTheScreen();
  expect(screen.queryByText('Sample Bakery')).toBeNull();

  await app.simulate({ isConnected: true });
  expect(await screen.findByText('Sample Bakery')).toBeOnTheScreen();
});

test('the Jobs list asks for a sign-in when an expired token blocks a renewal', async () => {
  const app = await renderApp({ tier: 'pro' });
  await app.adapters.tokenStore.writeToken('expired-token');
  await app.simulate({ now: (await app.query(getEntitlement)).expiresAt });
  await advanceTime(15 * 60_000);
  expect(await screen.findByText('Sign in again to confirm your renewal.')).toBeOnTheScreen();
});

test('the subscription screen offers no purchase while a renewal is unconfirmed', async () => {
  const app = await renderApp({ tier: 'pro', path: '/settings/subscription', simulation: { isConnected: false } });
  await app.simulate({ now: (await app.query(getEntitlement)).expiresAt });
  await advanceTime(60_000);
  await screen.findByText('Connect to confirm your renewal.');
  expect(screen.queryByRole('button', { name: 'Get Siteslip Pro' })).toBeNull();
});

test("the subscription screen links to the phone's store", async () => {
  const app = await renderApp({ tier: 'pro', path: '/settings/subscription' });
  await pressButton(/Manage in the store/);
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(app.adapters.recorded.openedUrls).toEqual([expect.stringContaining(expectedHost)]);
});
