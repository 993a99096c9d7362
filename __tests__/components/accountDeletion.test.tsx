import { act, screen, waitFor } from 'expo-router/testing-library';

import { getProfile } from '@/db/profile';
import { createErrorReply, TEST_SESSION } from '@/dev/memory/fakeApi';
import { ASSET_KINDS } from '@/domain/assets';
import { getAccountDirectory } from '@/services/account';
import { scheduleErasure } from '@/services/accountErasure';
import { loadSession } from '@/services/session';

import { pressButton } from '../support/interactions';
import { mountApp, preparePhone, renderApp } from '../support/renderApp';

const path = '/settings/delete-account';
const FILE_PATH = `${getAccountDirectory(TEST_SESSION.accountId)}/invoice.pdf`;

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

async function expectErased(app) {
  await screen.findByRole('button', { name: 'Sign in with email' });
  await waitFor(async () => expect(await app.adapters.files.hasFile(FILE_PATH)).toBe(false));
  expect(await loadSession(app.adapters)).toBeNull();
  expect(await app.adapters.tokenStore.readToken()).toBeNull();
  expect(await app.query(getProfile)).toBeNull();
}

async function preparePhoneWithFile() {
  const adapters = await preparePhone();
  await adapters.files.writeText(FILE_PATH, 'content');
  return adapters;
}

async function sendUnconfirmedDeletion() {
  const app = await mountApp(await preparePhoneWithFile(), path);
  app.adapters.api.setReply('DELETE /account', { status: 504 });
  await deleteAccount();
  await screen.findByText(/could not confirm the deletion/);
  return app;
}

test('erases the session, the database and the files once the server confirms', async () => {
  const app = await mountApp(await preparePhoneWithFile(), path);
  await deleteAccount();
  await expectErased(app);
});

test('erases nothing when the server does not confirm', async () => {
  const app = await sendUnconfirmedDeletion();
  expect(await app.query(getProfile)).not.toBeNull();
});

test('the phone that asked finishes erasing when it learns the outcome later', async () => {
  const { adapters, unmount } = await sendUnconfirmedDeletion();
  unmount();
  for (const url of ['/entitlements/current', ...ASSET_KINDS.map((kind) => `/assets/${kind}`)]) {
    adapters.api.setReply(`GET ${url}`, createErrorReply(401, 'account_deleted'));
  }
  await expectErased(await mountApp(adapters));
});

test('after a request that the account outlived, a deletion elsewhere offers a backup', async () => {
  const app = await sendUnconfirmedDeletion();
  await act(async () => app.adapters.api.publishEvent({ type: 'asset_changed', kind: 'logo' }));
  await act(async () => app.adapters.api.publishEvent({ type: 'account_deleted' }));
  expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
  expect(await app.query(getProfile)).not.toBeNull();
});

test('an interrupted erase finishes at the next start', async () => {
  const adapters = await preparePhoneWithFile();
  await scheduleErasure(adapters, TEST_SESSION.accountId);
  await expectErased(await mountApp(adapters));
});

test('an expired token leads to signing in again', async () => {
  const app = await renderApp({ path });
  await app.adapters.tokenStore.writeToken('expired-token');
  await deleteAccount();
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in-again'));
});
