import type { CurrencyCode, DecimalString } from '@/domain/primitives';
import type { BillingPeriod } from '@/domain/products';

export interface Product {
  productId: string;
  period: BillingPeriod;
  price: DecimalString;
  currency: CurrencyCode;
}

/** The store's proof of a purchase. It grants nothing until the server has verified it. */
export interface Receipt {
  store: 'app_store' | 'google_play';
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' } | { status: 'cancelled' };

export class StoreUnavailableError extends Error {
  constructor() {
    super('the store billing service is unavailable');
    this.name = 'StoreUnavailableError';
  }
}

/** The app store's billing. A call rejects with `StoreUnavailableError` when there is no store, or another error on failure. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `accountId` is attached to the purchase, so that the server can check its owner. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Asks the store for earlier purchases, which may prompt the user. Returns null when there are none. */
  restore(): Promise<Receipt | null>;
  /** Returns the receipt of the current subscription without prompting, or null. */
  getEntitlement(): Promise<Receipt | null>;
}
