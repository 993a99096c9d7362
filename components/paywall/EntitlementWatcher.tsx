import { useEntitlementWatcher } from '@/hooks/useEntitlementWatcher';

/** Keeps the entitlement current for as long as an account is open. */
export function EntitlementWatcher(): null {
  useEntitlementWatcher();
  return null;
}
