import { StoreUnavailableError, type Product, type Receipt } from '@/adapters/billing';
import { getStoredAllowance } from '@/db/entitlement';
import { BILLING_PERIODS } from '@/domain/products';

import type { Account } from './account';
import { isReceiptRefusal, refreshEntitlement, verifyReceipt, type ReceiptRefusal } from './entitlement';

export type StoreProblem = 'offline' | 'storeUnavailable' | 'failed';

export type ProductList = { products: [Product, ...Product[]]; problem: null } | { problem: StoreProblem };

/** `unconfirmed` means that the store took the purchase, and its receipt is kept until the server answers. */
export type PurchaseOutcome =
  | StoreProblem
  | ReceiptRefusal
  | 'activated'
  | 'unconfirmed'
  | 'pending'
  | 'cancelled'
  | 'nothingToRestore'
  | 'restoreFailed';

async function getStoreProblem({ adapters }: Account, error: unknown): Promise<StoreProblem> {
  if (error instanceof StoreUnavailableError) return 'storeUnavailable';
  return (await adapters.network.isConnected().catch(() => true)) ? 'failed' : 'offline';
}

function hasPro({ database, adapters }: Account): boolean {
  return getStoredAllowance(database, adapters.clock.getNow()).isPro;
}

async function redeemReceipt(account: Account, receipt: Receipt): Promise<PurchaseOutcome> {
  const problem = await verifyReceipt(account, receipt);
  if (problem) return isReceiptRefusal(problem) ? problem : 'unconfirmed';
  return hasPro(account) ? 'activated' : 'nothingToRestore';
}

/** Returns the store's plans, yearly first. */
export async function loadProducts(account: Account): Promise<ProductList> {
  try {
    const products = await account.adapters.billing.getProducts();
    const [first, ...rest] = BILLING_PERIODS.flatMap((period) => products.filter((plan) => plan.period === period));
    return first ? { products: [first, ...rest], problem: null } : { problem: 'storeUnavailable' };
  } catch (error) {
    return { problem: await getStoreProblem(account, error) };
  }
}

export async function purchaseProduct(account: Account, productId: string): Promise<PurchaseOutcome> {
  try {
    const result = await account.adapters.billing.purchase(productId, account.accountId);
    return result.status === 'purchased' ? await redeemReceipt(account, result.receipt) : result.status;
  } catch (error) {
    return getStoreProblem(account, error);
  }
}

export async function restorePurchases(account: Account): Promise<PurchaseOutcome> {
  try {
    const receipt = await account.adapters.billing.restore();
    if (receipt) return await redeemReceipt(account, receipt);
    // The account may have subscribed in the other platform's store.
    await refreshEntitlement(account);
    return hasPro(account) ? 'activated' : 'nothingToRestore';
  } catch (error) {
    const problem = await getStoreProblem(account, error);
    return problem === 'failed' ? 'restoreFailed' : problem;
  }
}
