import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Account } from '@/services/account';

import { createRequiredContext } from './createRequiredContext';

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export { useAccount };

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local: they run offline, stay fresh until a write, and are dropped with their last reader.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides the opened `account` and a query cache of its own. */
export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  // Overdue badges and validity depend on the date, which may have changed in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    });
    return () => subscription.remove();
  }, [queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
