import { getBranding } from '@/db/branding';
import type { Branding } from '@/domain/branding';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useBranding(): Branding {
  return useDatabaseQuery(['branding'], getBranding);
}
