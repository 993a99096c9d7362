import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import type { Database } from '@/db/database';

/**
 * Reads from the account's database, and again after each write and on returning to the foreground.
 * SQLite is synchronous, so the first render has the data. A failed read goes to the error boundary.
 * `read` returns null, never undefined, for a missing record.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: Database, now: Date) => Data,
): Data {
  const { database, adapters } = useAccount();
  const readData = (): Data => read(database, adapters.clock.getNow());
  return useQuery({ queryKey, queryFn: readData, initialData: readData, throwOnError: true }).data as Data;
}
