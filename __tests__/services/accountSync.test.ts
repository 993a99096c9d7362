import { getBranding } from '@/db/branding';
import { createErrorReply, TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { startAccountSync } from '@/services/accountSync';
import { replaceLocalAsset, saveAsset } from '@/services/assets';
import { renewToken } from '@/services/authentication';

import { advanceTime, createImage, holdRequest, openPhone } from '../support/syncedPhone';

let phone;
let sync;
let refreshEntitlement;

beforeEach(async () => {
  phone = await openPhone();
  refreshEntitlement = jest.fn();
  await phone.changeServerImage('logo', 'first');
});

afterEach(() => sync.stop());

async function startSync() {
  sync = startAccountSync(phone.account, refreshEntitlement);
  await advanceTime();
}

async function publishEvent(event) {
  phone.adapters.api.publishEvent(event);
  await advanceTime();
}

async function changeLogoElsewhere(name) {
  await phone.changeServerImage('logo', name);
  await publishEvent({ type: 'asset_changed', kind: 'logo' });
}

async function setConnected(isConnected) {
  phone.adapters.simulation.updateSettings({ isConnected });
  await advanceTime();
}

describe('downloads', () => {
  test('a new phone gets its images', async () => {
    await startSync();
    expect(await phone.readLocalImage('logo')).toBe('first');
  });

  test('an image with the same ETag is not written again', async () => {
    await startSync();
    await changeLogoElsewhere('first');
    expect(phone.events).toEqual([{ type: 'assetDownloaded' }]);
  });

  test('an image removed on another phone is removed here', async () => {
    await startSync();
    await changeLogoElsewhere(null);
    expect(await phone.readLocalImage('logo')).toBeNull();
  });

  test('an image that the server never had stays', async () => {
    await replaceLocalAsset(phone.account, 'seal', createImage('local seal'));
    await startSync();
    expect(await phone.readLocalImage('seal')).toBe('local seal');
  });

  test("a proxy's 404 removes nothing", async () => {
    await startSync();
    phone.adapters.api.setReply('GET /assets/logo', { status: 404, body: '<h1>Not Found</h1>' });
    await publishEvent({ type: 'asset_changed', kind: 'logo' });
    expect(await phone.readLocalImage('logo')).toBe('first');
  });

  test('a missing file is downloaded again', async () => {
    await startSync();
    await phone.adapters.files.deleteFile(getBranding(phone.account.database).logoPath);
    await publishEvent({ type: 'asset_changed', kind: 'logo' });
    expect(await phone.readLocalImage('logo')).toBe('first');
  });

  test('a download never overwrites a change that was queued while it ran', async () => {
    const release = holdRequest(phone.adapters, 'GET /assets/logo');
    await startSync();
    await saveAsset(phone.account, 'logo', createImage('local'));
    release();
    await advanceTime();
    expect(await phone.readLocalImage('logo')).toBe('local');
    expect(await phone.readServerImage('logo')).toBe('local');
  });

  test('a download that ends after the account closes writes nothing', async () => {
    const release = holdRequest(phone.adapters, 'GET /assets/logo');
    await startSync();
    sync.stop();
    release();
    await advanceTime();
    expect(await phone.adapters.files.listDirectory(phone.account.directory)).toEqual([]);
  });
});

describe('live events', () => {
  test('an image changed on another phone arrives', async () => {
    await startSync();
    await changeLogoElsewhere('second');
    expect(await phone.readLocalImage('logo')).toBe('second');
  });

  test('a changed entitlement is refreshed', async () => {
    await startSync();
    refreshEntitlement.mockClear();
    await publishEvent({ type: 'entitlement_changed' });
    expect(refreshEntitlement).toHaveBeenCalledTimes(1);
  });

  test('the app does not listen in the background, and catches up on returning', async () => {
    await startSync();
    sync.setIsForeground(false);
    await changeLogoElsewhere('second');
    expect(await phone.readLocalImage('logo')).toBe('first');
    sync.setIsForeground(true);
    await advanceTime();
    expect(await phone.readLocalImage('logo')).toBe('second');
  });

  test('a returning connection sends the queue and refreshes the entitlement without a delay', async () => {
    await startSync();
    await setConnected(false);
    await saveAsset(phone.account, 'seal', createImage('local seal'));
    refreshEntitlement.mockClear();
    await setConnected(true);
    expect(await phone.readServerImage('seal')).toBe('local seal');
    expect(refreshEntitlement).toHaveBeenCalled();
  });

  test('a dropped socket reconnects and catches up', async () => {
    const openSocket = jest.spyOn(phone.adapters.network, 'openSocket');
    await startSync();
    openSocket.mock.results[0].value.close();
    await changeLogoElsewhere('second');
    await advanceTime(2000);
    expect(await phone.readLocalImage('logo')).toBe('second');
  });

  test('a deletion that was missed is learned when the socket reconnects', async () => {
    const openSocket = jest.spyOn(phone.adapters.network, 'openSocket');
    await startSync();
    phone.adapters.api.setReply('GET /entitlements/current', createErrorReply(401, 'account_deleted'));
    openSocket.mock.results[0].value.close();
    await advanceTime(2000);
    expect(phone.events).toContainEqual({ type: 'accountDeleted' });
  });
});

describe('with an expired token', () => {
  beforeEach(() => phone.adapters.tokenStore.writeToken('expired-token'));

  test('nothing asks for a sign-in while no change is waiting', async () => {
    await startSync();
    await advanceTime(60_000);
    expect(phone.events).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('signing in again sends the kept change', async () => {
    await startSync();
    await saveAsset(phone.account, 'seal', createImage('local seal'));
    await advanceTime();
    await renewToken(phone.account, TEST_CREDENTIALS);
    await advanceTime();
    expect(await phone.readServerImage('seal')).toBe('local seal');
  });

  test('a sign-in that yields another account reports the deletion, and its token is not stored', async () => {
    await startSync();
    await renewToken(phone.account, { token: 'new-token', session: { ...TEST_CREDENTIALS.session, accountId: 'new' } });
    expect(phone.events).toEqual([{ type: 'accountDeleted' }]);
    expect(await phone.adapters.tokenStore.readToken()).toBe('expired-token');
  });
});
