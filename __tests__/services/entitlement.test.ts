import { getEntitlement, getStoredAllowance, listPendingReceipts } from '@/db/entitlement';
import { createErrorReply, TEST_CREDENTIALS } from '@/dev/memory/fakeApi';
import { applyStartingState, sendFakeReceipt } from '@/dev/seedAccount';
import { createTestAdapters } from '@/dev/testAdapters';
import { PRODUCT_IDS } from '@/domain/products';
import { openAccount } from '@/services/account';
import { refreshEntitlement } from '@/services/entitlement';
import { loadProducts, purchaseProduct, restorePurchases } from '@/services/purchases';

const VERIFY_ROUTE = 'POST /entitlements/verify';
const CURRENT_ROUTE = 'GET /entitlements/current';
const STORE_OUTAGE = createErrorReply(503, 'store_unavailable');
const AFTER_FIRST_TERM = '2040-01-01T00:00:00.000Z';

async function openPhone(state = {}) {
  const adapters = createTestAdapters();
  const { simulation, api } = adapters;
  await applyStartingState(adapters, simulation, state, TEST_CREDENTIALS);
  api.requests.length = 0;
  const account = await openAccount(adapters, TEST_CREDENTIALS.session);
  const hasPro = () => getStoredAllowance(account.database, adapters.clock.getNow()).isPro;
  return { account, adapters, simulation, api, hasPro };
}

describe('purchaseProduct', () => {
  test('stores the entitlement that the server verified', async () => {
    const { account } = await openPhone();
    expect(await purchaseProduct(account, PRODUCT_IDS.monthly)).toBe('activated');
    expect(getEntitlement(account.database)).toMatchObject({ productId: PRODUCT_IDS.monthly, active: true });
    expect(listPendingReceipts(account.database)).toEqual([]);
  });

  test.each([
    ['cancelled', { purchaseOutcome: 'cancelled' }],
    ['pending', { purchaseOutcome: 'pending' }],
    ['failed', { purchaseOutcome: 'failed' }],
    ['storeUnavailable', { purchaseOutcome: 'unavailable' }],
    ['offline', { isConnected: false }],
  ])('reports %s and grants nothing', async (expected, simulation) => {
    const { account, hasPro } = await openPhone({ simulation });
    expect(await purchaseProduct(account, PRODUCT_IDS.yearly)).toBe(expected);
    expect(hasPro()).toBe(false);
  });

  test.each([
    ['a store outage', STORE_OUTAGE],
    ['a revoked token', createErrorReply(401, 'unauthorized')],
    ['a rate limit', createErrorReply(429, 'rate_limited', 60)],
  ])('keeps the receipt through %s, for a later refresh that needs no store', async (_cause, reply) => {
    const { account, api, simulation, hasPro } = await openPhone();
    api.setReply(VERIFY_ROUTE, reply);
    expect(await purchaseProduct(account, PRODUCT_IDS.yearly)).toBe('unconfirmed');
    expect(hasPro()).toBe(false);

    api.setReply(VERIFY_ROUTE, null);
    simulation.updateSettings({ purchaseOutcome: 'unavailable' });
    await refreshEntitlement(account);
    expect(hasPro()).toBe(true);
    expect(listPendingReceipts(account.database)).toEqual([]);
  });

  test.each([
    ['ownedByAnotherAccount', createErrorReply(409, 'purchase_owned_by_another_account')],
    ['invalidReceipt', createErrorReply(422, 'invalid_receipt')],
  ])('drops a receipt that is refused as %s', async (expected, reply) => {
    const { account, api } = await openPhone();
    api.setReply(VERIFY_ROUTE, reply);
    expect(await purchaseProduct(account, PRODUCT_IDS.yearly)).toBe(expected);
    expect(listPendingReceipts(account.database)).toEqual([]);
  });

  test('is not overwritten by a refresh that started before it', async () => {
    const { account, adapters, hasPro } = await openPhone();
    let answerRefresh;
    const storeAnswer = new Promise((resolve) => (answerRefresh = resolve));
    adapters.billing.getEntitlement = () => storeAnswer;
    const tasks = [refreshEntitlement(account), purchaseProduct(account, PRODUCT_IDS.yearly)];
    await new Promise(setImmediate);
    answerRefresh(null);
    await Promise.all(tasks);
    expect(hasPro()).toBe(true);
  });

  test('keeps the receipt while an earlier refresh is still running', async () => {
    const { account, adapters } = await openPhone();
    adapters.billing.getEntitlement = () => new Promise(() => undefined);
    void refreshEntitlement(account);
    void purchaseProduct(account, PRODUCT_IDS.yearly);
    await new Promise(setImmediate);
    expect(listPendingReceipts(account.database)).toHaveLength(1);
  });
});

describe('restorePurchases', () => {
  test.each([
    ['activated', 'pro'],
    ['nothingToRestore', 'free'],
    ['nothingToRestore', 'expired'],
  ])('reports %s when the store holds %s', async (expected, tier) => {
    const { account } = await openPhone({ simulation: { tier } });
    expect(await restorePurchases(account)).toBe(expected);
  });
});

describe('loadProducts', () => {
  test('lists the yearly plan first', async () => {
    const { account } = await openPhone();
    expect((await loadProducts(account)).products.map(({ period }) => period)).toEqual(['yearly', 'monthly']);
  });

  test('reports a store without plans as unavailable', async () => {
    const { account, adapters } = await openPhone();
    adapters.billing.getProducts = async () => [];
    expect(await loadProducts(account)).toEqual({ problem: 'storeUnavailable' });
  });
});

describe('refreshEntitlement', () => {
  test('keeps Pro while offline', async () => {
    const { account, hasPro } = await openPhone({ tier: 'pro', simulation: { isConnected: false } });
    expect(await refreshEntitlement(account)).toBe('offline');
    expect(hasPro()).toBe(true);
  });

  test('keeps Pro when the server fails', async () => {
    const { account, api, hasPro } = await openPhone({ tier: 'pro' });
    api.setReply(CURRENT_ROUTE, createErrorReply(500, 'internal_error'));
    expect(await refreshEntitlement(account)).toBe('unavailable');
    expect(hasPro()).toBe(true);
  });

  test('sends no receipt in the middle of a term', async () => {
    const { account, api } = await openPhone({ tier: 'pro' });
    await refreshEntitlement(account);
    expect(api.requests.map(({ route }) => route)).toEqual([CURRENT_ROUTE]);
  });

  test('picks up a renewal after the term has ended', async () => {
    const { account, simulation, hasPro } = await openPhone({ tier: 'pro' });
    simulation.updateSettings({ now: AFTER_FIRST_TERM });
    expect(hasPro()).toBe(false);
    await refreshEntitlement(account);
    expect(hasPro()).toBe(true);
  });

  test('records no lapse while a store outage blocks the verification of a renewal', async () => {
    const { account, api, simulation } = await openPhone({ tier: 'pro' });
    const stored = getEntitlement(account.database);
    simulation.updateSettings({ now: AFTER_FIRST_TERM });
    api.setReply(VERIFY_ROUTE, STORE_OUTAGE);
    expect(await refreshEntitlement(account)).toBe('unavailable');
    expect(getEntitlement(account.database)).toEqual(stored);
  });

  test('removes Pro when the server reports that the purchase has ended early', async () => {
    const { account, adapters, simulation, hasPro } = await openPhone({ tier: 'pro' });
    simulation.updateSettings({ tier: 'expired' });
    await sendFakeReceipt(adapters, simulation);
    await refreshEntitlement(account);
    expect(hasPro()).toBe(false);
  });

  test("gives a phone without a store the account's entitlement", async () => {
    const { account, adapters, simulation, hasPro } = await openPhone({ simulation: { tier: 'pro' } });
    await sendFakeReceipt(adapters, simulation);
    simulation.updateSettings({ purchaseOutcome: 'unavailable' });
    await refreshEntitlement(account);
    expect(hasPro()).toBe(true);
  });

  test('does not ask to sign in again when no purchase is waiting', async () => {
    const { account, adapters } = await openPhone({ tier: 'expired' });
    const listener = jest.fn();
    account.events.subscribe(listener);
    await adapters.tokenStore.writeToken('revoked-token');
    expect(await refreshEntitlement(account)).toBe('signInRequired');
    expect(listener).not.toHaveBeenCalled();
  });
});
