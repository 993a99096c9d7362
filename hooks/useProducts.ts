import { useQuery } from '@tanstack/react-query';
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
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () => loadProducts(account),
    staleTime: 'static',
  });
  const hasProblem = Boolean(data?.problem);

  useEffect(() => {
    if (hasProblem) return account.adapters.network.subscribe(() => void refetch());
  }, [account, hasProblem, refetch]);

  return { productList: isFetching ? null : (data ?? null), reloadProducts: () => void refetch() };
}
