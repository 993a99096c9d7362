import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import type { AssetKind } from '@/domain/assets';
import { readDataUri } from '@/services/documentImages';

import { useBranding } from './useBranding';

/** The saved image as a data URI. Null when there is none, and until it is first read. */
export function useAssetUri(kind: AssetKind): string | null {
  const { files } = useAdapters();
  const path = useBranding()[`${kind}Path`];
  const { data } = useQuery({
    queryKey: ['assetUri', path],
    queryFn: () => (path ? readDataUri(files, path) : null),
    placeholderData: keepPreviousData,
  });
  return path ? (data ?? null) : null;
}
