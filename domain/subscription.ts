import { type Entitlement, getAllowance } from './entitlement';

/** The stores renew a subscription during the last 24 hours of its term. */
const RENEWAL_WINDOW_MS = 24 * 60 * 60 * 1000;
const CHECK_INTERVAL_MS = 15 * 60 * 1000;
const RETRY_INTERVAL_MS = 60 * 1000;

export type SubscriptionStatus = 'free' | 'active' | 'expired';

export function getSubscriptionStatus(entitlement: Entitlement | null, now: Date): SubscriptionStatus {
  if (getAllowance(entitlement, now).isPro) return 'active';
  return entitlement?.productId ? 'expired' : 'free';
}

function getRemainingMs(entitlement: Entitlement | null, now: Date): number {
  return entitlement?.active && entitlement.expiresAt ? Date.parse(entitlement.expiresAt) - now.getTime() : Infinity;
}

/** True when the server last reported an active subscription whose term is about to end or has ended. */
export function isRenewalDue(entitlement: Entitlement | null, now: Date): boolean {
  return getRemainingMs(entitlement, now) <= RENEWAL_WINDOW_MS;
}

/** True when the store may hold a purchase or a renewal that would change what `entitlement` allows. */
export function isStoreCheckDue(entitlement: Entitlement | null, now: Date): boolean {
  return !getAllowance(entitlement, now).isPro || isRenewalDue(entitlement, now);
}

/**
 * Returns the milliseconds until the next check, which is at the expiry at the latest.
 * The interval also keeps the delay below the 24.8 days at which a timer overflows.
 */
export function getNextCheckDelayMs(entitlement: Entitlement | null, now: Date, shouldRetry: boolean): number {
  const intervalMs = shouldRetry ? RETRY_INTERVAL_MS : CHECK_INTERVAL_MS;
  const remainingMs = getRemainingMs(entitlement, now);
  return remainingMs > 0 ? Math.min(remainingMs, intervalMs) : intervalMs;
}
