import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { listReplacedCopies, type ReplacedCopy } from '@/services/replacedCopies';

/** The copies of the data that restores replaced, latest first. Empty until they are read. */
export function useReplacedCopies(): ReplacedCopy[] {
  const account = useAccount();
  return useQuery({ queryKey: ['replacedCopies'], queryFn: () => listReplacedCopies(account) }).data ?? [];
}
