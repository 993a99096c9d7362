import { getDashboard, type Dashboard } from '@/db/dashboard';
import type { Period } from '@/domain/period';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDashboard(period: Period): Dashboard {
  return useDatabaseQuery(['dashboard', period], (database) => getDashboard(database, period));
}
