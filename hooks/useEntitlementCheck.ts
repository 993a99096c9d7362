import { useQuery, useQueryClient, type DefinedUseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { refreshEntitlement, type VerificationProblem } from '@/services/entitlement';

/** The latest check with the store and the server. Its data is the check's problem, and `refetch` runs another. */
export function useEntitlementCheck(): DefinedUseQueryResult<VerificationProblem | null> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['entitlementCheck'],
    // Invalidation skips a static query that has data, so neither a write nor this query waits for the network.
    staleTime: 'static',
    initialData: null,
    async queryFn() {
      const problem = await refreshEntitlement(account);
      await queryClient.invalidateQueries();
      return problem;
    },
  });
}
