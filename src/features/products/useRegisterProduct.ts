import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { RegisterProduct } from '@/src/domain/records';

import { getProductQueryKey, loadProduct, PRODUCT_STALE_MS } from './register/registerQueries';

/** Loads a register product from the device or the server. With a null id it stays pending. */
export function useRegisterProduct(
  registerId: string | null | undefined,
): UseQueryResult<RegisterProduct> {
  const queryClient = useQueryClient();
  const queryKey = getProductQueryKey(registerId);
  return useQuery({
    queryKey,
    queryFn: registerId
      ? () => loadProduct(registerId, (product) => queryClient.setQueryData(queryKey, product))
      : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: PRODUCT_STALE_MS,
  });
}
