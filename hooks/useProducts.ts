import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { subscribeToConnectionChanges } from '@/services/connectionChanges';
import { loadProducts, type ProductList } from '@/services/purchases';

interface Products {
  /** Null while the store is being asked. */
  productList: ProductList | null;
  reloadProducts(): void;
}

/** The store's plans and prices. A failed load is repeated when the phone reconnects. */
export function useProducts(): Products {
  const account = useAccount();
  // As a query it would be invalidated by every write, which would then wait for the store.
  const { data, mutate: requestProducts } = useMutation({ mutationFn: () => loadProducts(account) });

  useEffect(() => requestProducts(), [requestProducts]);

  // One subscription serves the screen's whole life, because a new one would take the next repeat for a change.
  const retryAfterProblem = useEffectEvent(() => {
    if (data?.problem) requestProducts();
  });
  useEffect(() => subscribeToConnectionChanges(account.adapters.network, () => retryAfterProblem()), [account]);

  return { productList: data ?? null, reloadProducts: () => requestProducts() };
}
