import { getEntitlement, listPendingReceipts } from '@/db/entitlement';
import { getTimestampDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/primitives';
import { getBillingPeriod, type BillingPeriod } from '@/domain/products';
import { getSubscriptionStatus, isRenewalDue, type SubscriptionStatus } from '@/domain/subscription';

import { useDatabaseQuery } from './useDatabaseQuery';

interface EntitlementSummary {
  status: SubscriptionStatus;
  period: BillingPeriod | null;
  /** The local date on which the current term ends, or the last one ended. */
  endDate: CalendarDate | null;
  isRenewalDue: boolean;
  /** True when the term is over, but the server has not said whether it was renewed. */
  isRenewalUnconfirmed: boolean;
  /** True while a purchase waits for the server's verification. */
  hasUnconfirmedPurchase: boolean;
}

/** The account's subscription, as the server last reported it. `useAllowance` says what it allows. */
export function useEntitlement(): EntitlementSummary {
  return useDatabaseQuery(['entitlement'], (database, now) => {
    const entitlement = getEntitlement(database);
    const status = getSubscriptionStatus(entitlement, now);
    return {
      status,
      period: getBillingPeriod(entitlement?.productId ?? null),
      endDate: entitlement?.expiresAt ? getTimestampDate(entitlement.expiresAt, now) : null,
      isRenewalDue: isRenewalDue(entitlement, now),
      isRenewalUnconfirmed: status === 'expired' && isRenewalDue(entitlement, now),
      hasUnconfirmedPurchase: listPendingReceipts(database).length > 0,
    };
  });
}
