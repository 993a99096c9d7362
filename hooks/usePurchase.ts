import { useEffect, useState } from 'react';

import type { Account } from '@/services/account';
import { isReceiptRefusal } from '@/services/entitlement';
import { purchaseProduct, restorePurchases, type PurchaseOutcome } from '@/services/purchases';

import { useEntitlementCheck } from './useEntitlementCheck';
import { useExclusiveAction } from './useExclusiveAction';

const APPROVAL_POLL_INTERVAL_MS = 15_000;

type StoreAction = 'purchase' | 'restore';

export interface Purchase {
  runningAction: StoreAction | null;
  /** The result of the last action, or a later refusal of its receipt. Null before the first action and during one. */
  outcome: PurchaseOutcome | null;
  buyProduct(productId: string): void;
  restorePurchases(): void;
}

/** Runs one store action at a time. */
export function usePurchase(): Purchase {
  const { isRunning, runAction } = useExclusiveAction();
  const { data: checkProblem, refetch } = useEntitlementCheck();
  const [lastAction, setLastAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  // The store sends no event when a pending purchase is approved.
  useEffect(() => {
    if (outcome !== 'pending') return;
    const timer = setInterval(() => void refetch(), APPROVAL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [outcome, refetch]);

  async function runStoreAction(
    action: StoreAction,
    callStore: (account: Account) => Promise<PurchaseOutcome>,
  ): Promise<void> {
    const result = await runAction((account) => {
      setLastAction(action);
      setOutcome(null);
      return callStore(account);
    });
    if (!result.ok) return;
    setOutcome(result.value);
    // The check finds what blocks the verification, and starts its retries.
    if (result.value === 'unconfirmed') void refetch();
  }

  const isWaiting = outcome === 'pending' || outcome === 'unconfirmed';
  return {
    runningAction: isRunning ? lastAction : null,
    outcome: isWaiting && isReceiptRefusal(checkProblem) ? checkProblem : outcome,
    buyProduct: (productId) => void runStoreAction('purchase', (account) => purchaseProduct(account, productId)),
    restorePurchases: () => void runStoreAction('restore', restorePurchases),
  };
}
