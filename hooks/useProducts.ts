import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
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
  const hasProblem = Boolean(data?.problem);

  useEffect(() => requestProducts(), [requestProducts]);

  useEffect(() => {
    if (hasProblem) return account.adapters.network.subscribe(() => requestProducts());
  }, [account, hasProblem, requestProducts]);

  return { productList: data ?? null, reloadProducts: () => requestProducts() };
}
