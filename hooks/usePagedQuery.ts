import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { Database } from '@/db/database';

interface PagedQuery<Page> {
  /** Every page loaded so far. */
  pages: Page[];
  loadNextPage(): void;
}

/** As `useDatabaseQuery`, for a list that is read a page at a time. */
export function usePagedQuery<Page extends { nextOffset: number | null }>(
  queryKey: QueryKey,
  readPage: (database: Database, offset: number, now: Date) => Page,
): PagedQuery<Page> {
  const { database, adapters } = useAccount();
  const readPageAt = (offset: number): Page => readPage(database, offset, adapters.clock.getNow());
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPageAt(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    initialData: () => ({ pages: [readPageAt(0)], pageParams: [0] }),
    throwOnError: true,
  });
  // A refetch that follows a write must finish, or the earlier pages stay stale.
  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { pages: data.pages, loadNextPage };
}
