import type { AxiosRequestConfig } from 'axios';

import type { Receipt } from '@/adapters/billing';
import { ApiError, type ApiSchemas } from '@/api/client';
import {
  deletePendingReceipt,
  getEntitlement,
  listPendingReceipts,
  saveEntitlement,
  savePendingReceipt,
} from '@/db/entitlement';
import { toTimestamp } from '@/domain/calendarDate';
import type { Entitlement } from '@/domain/entitlement';
import { isRenewalDue, isStoreCheckDue } from '@/domain/subscription';

import type { Account } from './account';
import { sendAccountRequest } from './accountApi';
import { createAccountLock } from './accountLock';

/** The server will never accept the receipt for this account. */
export type ReceiptRefusal = 'ownedByAnotherAccount' | 'invalidReceipt';

/** Why the server gave no result for a request. */
export type VerificationProblem = ReceiptRefusal | 'offline' | 'signInRequired' | 'unavailable';

const REFUSALS_BY_STATUS: Partial<Record<number, ReceiptRefusal>> = {
  400: 'invalidReceipt',
  409: 'ownedByAnotherAccount',
  413: 'invalidReceipt',
  422: 'invalidReceipt',
};

const runExclusive = createAccountLock();

export function isReceiptRefusal(problem: VerificationProblem | null): problem is ReceiptRefusal {
  return problem === 'ownedByAnotherAccount' || problem === 'invalidReceipt';
}

function getProblem(error: unknown): VerificationProblem {
  if (!(error instanceof ApiError)) return 'unavailable';
  if (error.status === null) return 'offline';
  return error.status === 401 ? 'signInRequired' : (REFUSALS_BY_STATUS[error.status] ?? 'unavailable');
}

/** Runs `task` after the account's earlier tasks, so that a slow reply never overwrites a newer one. */
function enqueueTask(
  account: Account,
  task: () => Promise<VerificationProblem | null>,
): Promise<VerificationProblem | null> {
  return runExclusive(account, task).catch(getProblem);
}

async function requestEntitlement(account: Account, request: AxiosRequestConfig): Promise<Entitlement> {
  const { productId, active, expiresAt } = (await sendAccountRequest<ApiSchemas['Entitlement']>(account, request)).data;
  return { productId, active, expiresAt, lastCheckedAt: toTimestamp(account.adapters.clock.getNow()) };
}

/** Stores the server's result for `receipt`, and stops keeping the receipt once it is accepted or refused. */
async function sendReceipt(account: Account, receipt: Receipt): Promise<VerificationProblem | null> {
  const problem = await requestEntitlement(account, { method: 'POST', url: '/entitlements/verify', data: receipt })
    .then((entitlement) => saveEntitlement(account.database, entitlement))
    .then(() => null, getProblem);
  if (problem === null || isReceiptRefusal(problem)) deletePendingReceipt(account.database, receipt);
  return problem;
}

/** Stores the server's entitlement, after sending the store's receipt if that could extend it. */
async function updateEntitlement(account: Account): Promise<VerificationProblem | null> {
  const { database, adapters } = account;
  const current = await requestEntitlement(account, { url: '/entitlements/current' });
  const now = adapters.clock.getNow();
  // Without the store, the server still knows the account's earlier purchases.
  const receipt = isStoreCheckDue(current, now) ? await adapters.billing.getEntitlement().catch(() => null) : null;
  const problem = receipt && (await sendReceipt(account, receipt));
  if (receipt && !problem) return null;

  // After the end of a term, the server reports a lapse until it has verified the renewal's receipt.
  const mayBeRenewed = receipt && !isReceiptRefusal(problem) && isRenewalDue(getEntitlement(database), now);
  if (current.active || !mayBeRenewed) saveEntitlement(database, current);
  return problem;
}

/** Has the server verify `receipt`, which is kept for `refreshEntitlement` until it is answered. Never rejects. */
export function verifyReceipt(account: Account, receipt: Receipt): Promise<VerificationProblem | null> {
  try {
    // Stored before the lock is taken, because an earlier check can hold it for as long as its requests take.
    savePendingReceipt(account.database, receipt);
  } catch {
    // On a full disk the server still records the purchase, and a later check reads it from there.
  }
  return enqueueTask(account, () => sendReceipt(account, receipt));
}

/**
 * Sends kept receipts and any new purchase or renewal to the server, then stores the account's entitlement.
 * Never rejects. The caller invalidates the queries.
 */
export function refreshEntitlement(account: Account): Promise<VerificationProblem | null> {
  return enqueueTask(account, async () => {
    let receiptProblem: VerificationProblem | null = null;
    for (const receipt of listPendingReceipts(account.database)) {
      receiptProblem = (await sendReceipt(account, receipt)) ?? receiptProblem;
    }
    return (await updateEntitlement(account)) ?? receiptProblem;
  });
}
