import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import uuid from 'react-native-uuid';

import { StoreUnavailableError, type Billing, type Product, type Receipt } from '@/adapters/billing';
import { PRODUCT_IDS } from '@/domain/products';

import type { Simulation } from '../simulation';
import { createClock } from './clock';

const PRODUCTS: Product[] = [
  { productId: PRODUCT_IDS.monthly, period: 'monthly', price: '7.99', currency: 'USD' },
  { productId: PRODUCT_IDS.yearly, period: 'yearly', price: '59.99', currency: 'USD' },
];

/** The content of a fake receipt, which only the dev server accepts. */
export interface FakePurchase {
  purchaseId: string;
  productId: string;
  expiresAt: string;
}

/** Returns the store's purchase. Its expiry has the same effect on the simulated clock and on the server's real one. */
function getFakePurchase(simulation: Simulation): FakePurchase {
  const { tier, purchaseId, productId } = simulation.getSettings();
  const currentTimes = [createClock(simulation).getNow(), new Date()];
  const expiresAt =
    tier === 'pro'
      ? addMonths(max(currentTimes), productId === PRODUCT_IDS.yearly ? 12 : 1)
      : addDays(min(currentTimes), -1);
  return { purchaseId, productId, expiresAt: startOfDay(expiresAt).toISOString() };
}

export function createFakeReceipt(simulation: Simulation): Receipt {
  return { store: 'app_store', receipt: JSON.stringify(getFakePurchase(simulation)) };
}

export function createFakeBilling(simulation: Simulation): Billing {
  function assertStoreExists(): void {
    if (simulation.getSettings().purchaseOutcome === 'unavailable') throw new StoreUnavailableError();
  }

  async function connectToStore(): Promise<void> {
    assertStoreExists();
    if (!simulation.getSettings().isConnected) throw new Error('the store cannot be reached while offline');
    if (simulation.getSettings().purchaseOutcome === 'hung') await new Promise(() => {});
  }

  function findReceipt(): Receipt | null {
    return simulation.getSettings().tier === 'free' ? null : createFakeReceipt(simulation);
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await connectToStore();
      if (!PRODUCTS.some((product) => product.productId === productId)) {
        throw new Error(`productId "${productId}" is not sold`);
      }
      const { purchaseOutcome } = simulation.getSettings();
      if (purchaseOutcome === 'failed') throw new Error('the store declined the payment');
      if (purchaseOutcome === 'cancelled' || purchaseOutcome === 'pending') return { status: purchaseOutcome };
      simulation.updateSettings({ tier: 'pro', productId, purchaseId: uuid.v4() });
      return { status: 'purchased', receipt: createFakeReceipt(simulation) };
    },
    async restore() {
      await connectToStore();
      return findReceipt();
    },
    async getEntitlement() {
      assertStoreExists();
      return findReceipt();
    },
  };
}
