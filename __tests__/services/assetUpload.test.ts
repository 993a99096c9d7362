import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { getBranding } from '@/db/branding';
import { createErrorReply, TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { ASSET_KINDS } from '@/domain/assets';
import { queueAssets, removeAsset, replaceLocalAsset, saveAsset } from '@/services/assets';
import { startAssetSync } from '@/services/assetSync';
import { saveSession } from '@/services/session';

import { advanceTime, createImage, holdRequest, openPhone } from '../support/syncedPhone';

const UPLOAD = 'PUT /assets/logo';
const HOUR_MS = 3_600_000;

let phone;
let sync;

beforeEach(async () => {
  phone = await openPhone();
  sync = startAssetSync(phone.account);
});

afterEach(() => sync.stop());

async function saveLogo(name) {
  await saveAsset(phone.account, 'logo', createImage(name));
  await advanceTime();
}

function setConnected(isConnected) {
  phone.adapters.simulation.updateSettings({ isConnected });
}

test('uploads a saved image and empties the queue', async () => {
  await saveLogo('first');
  expect(await phone.readServerImage('logo')).toBe('first');
  expect(await phone.listQueuedKinds()).toEqual([]);
});

test('deletes the file of a replaced image', async () => {
  await saveLogo('first');
  await saveLogo('second');
  expect(await phone.adapters.files.listDirectory(`${phone.account.directory}/images`)).toHaveLength(1);
});

test('keeps the previous image and queues nothing when the file cannot be written', async () => {
  await saveLogo('first');
  jest.spyOn(phone.adapters.files, 'writeBase64').mockRejectedValue(new Error('disk is full'));
  await expect(saveLogo('second')).rejects.toThrow('disk is full');
  expect(await phone.readLocalImage('logo')).toBe('first');
  expect(await phone.listQueuedKinds()).toEqual([]);
});

test('removes an image from the server', async () => {
  await saveLogo('first');
  await removeAsset(phone.account, 'logo');
  await advanceTime();
  expect(await phone.readServerImage('logo')).toBeNull();
});

test('offline: sends only the newest change, once connected', async () => {
  setConnected(false);
  await saveLogo('first');
  await saveLogo('second');
  setConnected(true);
  await advanceTime(2000);
  expect(phone.countRequests(UPLOAD)).toBe(1);
  expect(await phone.readServerImage('logo')).toBe('second');
});

test('sends a change that is made while the previous one is in flight', async () => {
  const release = holdRequest(phone.adapters, UPLOAD);
  await saveLogo('first');
  await saveLogo('second');
  release();
  await advanceTime();
  expect(await phone.readServerImage('logo')).toBe('second');
});

test('timeout: gives up after 15 seconds, keeps the change and retries', async () => {
  holdRequest(phone.adapters, UPLOAD);
  await saveLogo('first');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(await phone.listQueuedKinds()).toEqual(['logo']);
  await advanceTime(2000);
  expect(await phone.readServerImage('logo')).toBe('first');
});

test('4xx: reports the refusal once, drops the change and keeps the local image', async () => {
  await saveLogo('first');
  phone.adapters.api.setReply(UPLOAD, createErrorReply(422, 'invalid_image'));
  await saveLogo('second');
  sync.synchronizeAssets();
  await advanceTime(HOUR_MS);
  expect(phone.events).toEqual([{ type: 'assetRefused', kind: 'logo' }]);
  expect(await phone.listQueuedKinds()).toEqual([]);
  expect(await phone.readLocalImage('logo')).toBe('second');
});

test('5xx: retries with a doubling delay until the server recovers', async () => {
  phone.adapters.api.setReply(UPLOAD, createErrorReply(503, 'service_unavailable'));
  await saveLogo('first');
  await advanceTime(2000);
  expect(phone.countRequests(UPLOAD)).toBe(2);
  await advanceTime(2000);
  expect(phone.countRequests(UPLOAD)).toBe(2);
  phone.adapters.api.setReply(UPLOAD, null);
  await advanceTime(2000);
  expect(await phone.readServerImage('logo')).toBe('first');
});

test('401: asks for a sign-in, keeps the change and does not retry', async () => {
  await phone.adapters.tokenStore.writeToken('expired-token');
  await saveLogo('first');
  await advanceTime(HOUR_MS);
  expect(phone.events).toEqual([{ type: 'signInRequired' }]);
  expect(await phone.listQueuedKinds()).toEqual(['logo']);
  expect(phone.countRequests(UPLOAD)).toBe(1);
});

test('a locked phone retries without asking for a sign-in', async () => {
  phone.adapters.simulation.updateSettings({ isPhoneLocked: true });
  await saveLogo('first');
  phone.adapters.simulation.updateSettings({ isPhoneLocked: false });
  await advanceTime(2000);
  expect(phone.events).toEqual([]);
  expect(await phone.readServerImage('logo')).toBe('first');
});

test('restart: sends what was queued before it', async () => {
  setConnected(false);
  await saveLogo('first');
  sync.stop();
  phone.account.closeDatabase();
  setConnected(true);
  phone = await openPhone(phone.adapters);
  sync = startAssetSync(phone.account);
  sync.synchronizeAssets();
  await advanceTime();
  expect(await phone.readServerImage('logo')).toBe('first');
});

test("missing file: drops the change and leaves the server's image", async () => {
  await saveLogo('first');
  setConnected(false);
  await saveLogo('second');
  await phone.adapters.files.deleteFile(getBranding(phone.account.database).logoPath);
  setConnected(true);
  await advanceTime(2000);
  expect(await phone.listQueuedKinds()).toEqual([]);
  expect(await phone.readServerImage('logo')).toBe('first');
});

test("never sends with another account's token", async () => {
  const otherSession = { ...TEST_CREDENTIALS.session, accountId: 'other-account' };
  await saveSession(phone.adapters, otherSession, 'other-token');
  await saveLogo('first');
  expect(phone.adapters.api.requests).toEqual([]);
  expect(await phone.listQueuedKinds()).toEqual(['logo']);
});

test('after a restore, makes every kind on the server match the phone', async () => {
  await phone.changeServerImage('seal', 'replaced seal');
  await replaceLocalAsset(phone.account, 'logo', createImage('restored logo'));
  await queueAssets(phone.account, ASSET_KINDS);
  await advanceTime();
  expect(await phone.readServerImage('logo')).toBe('restored logo');
  expect(await phone.readServerImage('seal')).toBeNull();
});
