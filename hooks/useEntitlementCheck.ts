import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { refreshEntitlement, type VerificationProblem } from '@/services/entitlement';

/** The latest check with the store and the server. Its data is the check's problem, and `refetch` runs another. */
export function useEntitlementCheck(): UseQueryResult<VerificationProblem | null> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['entitlementCheck'],
    // Invalidation skips a static query, so a local write never waits for the network.
    staleTime: 'static',
    async queryFn() {
      const problem = await refreshEntitlement(account);
      await queryClient.invalidateQueries();
      return problem;
    },
  });
}
