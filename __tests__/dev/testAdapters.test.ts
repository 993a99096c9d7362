import { StoreUnavailableError } from '@/adapters/billing';
import { sendRequest } from '@/api/client';
import { getStoredAllowance } from '@/db/entitlement';
import { getProfile } from '@/db/profile';
import { PRODUCT_IDS } from '@/domain/products';
import { TEST_CREDENTIALS, TEST_SESSION } from '@/dev/memory/fakeApi';
import { loadSampleProfile } from '@/dev/sampleData';
import { accessDatabase, applyStartingState } from '@/dev/seedAccount';
import { createTestAdapters } from '@/dev/testAdapters';

const CODE_REQUEST = { method: 'POST', url: '/auth/code', data: { email: 'owner@example.com' } };

describe('files', () => {
  test.each(['/absolute.pdf', 'a/../b.pdf', 'a//b.pdf', '請'.repeat(86)])('the path %s is refused', async (path) => {
    await expect(createTestAdapters().files.writeText(path, '')).rejects.toThrow('not a valid relative path');
  });

  test('deleting a directory keeps a sibling whose name starts the same', async () => {
    const { files } = createTestAdapters();
    await files.writeText('accounts/a/logo.png', '');
    await files.writeText('accounts/ab/logo.png', '');
    await files.deleteDirectory('accounts/a');
    expect(await files.listDirectory('accounts')).toEqual(['ab']);
  });

  test('a second share is refused while the first is open', async () => {
    const { files, shareSheet } = createTestAdapters();
    await files.writeText('a.pdf', '');
    const request = { path: 'a.pdf', mimeType: 'application/pdf', dialogTitle: 'Share' } as const;
    const results = await Promise.allSettled([shareSheet.shareFile(request), shareSheet.shareFile(request)]);
    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
  });
});

describe('SQLite', () => {
  test('a database outlives its client', async () => {
    const adapters = createTestAdapters();
    await accessDatabase(adapters, TEST_SESSION, loadSampleProfile);
    expect(await accessDatabase(adapters, TEST_SESSION, getProfile)).toMatchObject({ currency: 'USD' });
  });

  test('an open database cannot be deleted', async () => {
    const { sqlite } = createTestAdapters();
    await sqlite.openClient('a');
    await expect(sqlite.deleteDatabase('a')).rejects.toThrow('still open');
  });

  test('on a full disk a migrated database opens and refuses writes', async () => {
    const adapters = createTestAdapters();
    await accessDatabase(adapters, TEST_SESSION, getProfile);
    adapters.simulation.updateSettings({ isDiskFull: true });
    expect(await accessDatabase(adapters, TEST_SESSION, getProfile)).toBeNull();
    await expect(accessDatabase(adapters, TEST_SESSION, loadSampleProfile)).rejects.toThrow('disk is full');
  });
});

describe('connectivity', () => {
  test('API calls fail only on the phone that is offline', async () => {
    const [offlinePhone, onlinePhone] = [createTestAdapters(), createTestAdapters()];
    offlinePhone.simulation.updateSettings({ isConnected: false });
    await expect(sendRequest(offlinePhone, CODE_REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
    await expect(sendRequest(onlinePhone, CODE_REQUEST)).resolves.toMatchObject({ status: 204 });
  });

  test('going offline closes an open socket', async () => {
    const { network, simulation } = createTestAdapters();
    const socket = network.openSocket('wss://api.test/events', TEST_SESSION.token);
    await new Promise((resolve) => (socket.onopen = resolve));
    simulation.updateSettings({ isConnected: false });
    expect(await new Promise((resolve) => (socket.onclose = resolve))).toEqual({ type: 'close' });
  });
});

describe('billing', () => {
  test('a purchase can be restored', async () => {
    const { billing } = createTestAdapters();
    const result = await billing.purchase(PRODUCT_IDS.monthly, 'a');
    expect(result).toEqual({ status: 'purchased', receipt: await billing.restore() });
  });

  test.each(['cancelled', 'pending'] as const)('a %s purchase leaves no receipt', async (purchaseOutcome) => {
    const { billing, simulation } = createTestAdapters();
    simulation.updateSettings({ purchaseOutcome });
    expect(await billing.purchase(PRODUCT_IDS.monthly, 'a')).toEqual({ status: purchaseOutcome });
    expect(await billing.getEntitlement()).toBeNull();
  });

  test('an unavailable store lists no products', async () => {
    const { billing, simulation } = createTestAdapters();
    simulation.updateSettings({ purchaseOutcome: 'unavailable' });
    await expect(billing.getProducts()).rejects.toThrow(StoreUnavailableError);
  });

  test.each([
    ['free', false],
    ['pro', true],
    ['expired', false],
  ] as const)('the starting tier %s gives isPro %s', async (tier, isPro) => {
    const adapters = createTestAdapters();
    await applyStartingState(adapters, adapters.simulation, { tier }, TEST_CREDENTIALS);
    expect(await accessDatabase(adapters, TEST_SESSION, getStoredAllowance)).toMatchObject({ isPro });
  });
});
