import { listLineSuggestions, type LineSuggestion } from '@/db/suggestions';
import type { CurrencyCode } from '@/domain/primitives';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The earlier line items whose description contains `query`. Empty for a blank `query`. */
export function useLineSuggestions(query: string, currency: CurrencyCode): LineSuggestion[] {
  return useDatabaseQuery(['lineSuggestions', query, currency], (database) =>
    query.trim() === '' ? [] : listLineSuggestions(database, query, currency),
  );
}
