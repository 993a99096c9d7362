import { getStoredAllowance } from '@/db/entitlement';
import type { Allowance } from '@/domain/entitlement';

import { useDatabaseQuery } from './useDatabaseQuery';

/** What the account's entitlement allows now. */
export function useAllowance(): Allowance {
  return useDatabaseQuery(['allowance'], getStoredAllowance);
}
