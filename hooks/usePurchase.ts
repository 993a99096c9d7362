import { useEffect, useRef, useState } from 'react';

import type { Account } from '@/services/account';
import { isReceiptRefusal } from '@/services/entitlement';
import { purchaseProduct, restorePurchases, type PurchaseOutcome } from '@/services/purchases';

import { useAccountAction } from './useAccountAction';
import { useEntitlementCheck } from './useEntitlementCheck';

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
  const runAction = useAccountAction();
  const { data: checkProblem, refetch } = useEntitlementCheck();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isRunning = useRef(false);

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
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningAction(action);
    setOutcome(null);
    const result = await runAction(callStore);
    isRunning.current = false;
    setRunningAction(null);
    if (!result.ok) return;
    setOutcome(result.value);
    // The check finds what blocks the verification, and starts its retries.
    if (result.value === 'unconfirmed') void refetch();
  }

  const isWaiting = outcome === 'pending' || outcome === 'unconfirmed';
  return {
    runningAction,
    outcome: isWaiting && isReceiptRefusal(checkProblem) ? checkProblem : outcome,
    buyProduct: (productId) => void runStoreAction('purchase', (account) => purchaseProduct(account, productId)),
    restorePurchases: () => void runStoreAction('restore', restorePurchases),
  };
}
