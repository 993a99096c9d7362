import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import type { AssetKind } from '@/domain/assets';
import { readAssetUri } from '@/services/assets';

import { useBranding } from './useBranding';

/** The saved image as a data URI. Null when there is none, and until it is first read. */
export function useAssetUri(kind: AssetKind): string | null {
  const account = useAccount();
  const path = useBranding()[`${kind}Path`];
  const { data } = useQuery({
    queryKey: ['assetUri', path],
    queryFn: () => (path ? readAssetUri(account, path) : null),
    placeholderData: keepPreviousData,
  });
  return path ? (data ?? null) : null;
}
