import { skipToken, useQuery } from '@tanstack/react-query';

import type { MyProduct, RegisterProduct } from '@/src/domain/records';
import {
  getLineRegisterId,
  hasNameAndPermit,
  type LineIdentity,
} from '@/src/domain/treatments/lineProducts';
import { PRODUCT_STALE_MS, searchServer } from '@/src/features/products/register/registerQueries';
import { useRegisterProduct } from '@/src/features/products/useRegisterProduct';

export interface LineRegisterProduct {
  registerId: string | null;
  registerProduct: RegisterProduct | null;
  isRegisterLoading: boolean;
}

/** Loads the line's register product. That of a deleted My product is searched by its permit number. */
export function useLineRegisterProduct(
  line: LineIdentity,
  product: MyProduct | null,
): LineRegisterProduct {
  const knownId = getLineRegisterId(line, product);
  const permitNo = product || knownId ? null : line.permitNo;
  const search = useQuery({
    queryKey: ['register', 'permit', permitNo],
    queryFn: permitNo ? ({ signal }) => searchServer({ query: permitNo }, 0, signal) : skipToken,
    networkMode: 'always',
    retry: false,
    staleTime: ({ state }) => (state.data?.isOffline ? 0 : PRODUCT_STALE_MS),
  });
  const searchResult = search.data?.items.find((item) =>
    hasNameAndPermit(line, item.name, item.permitNo),
  );
  const registerId = knownId ?? searchResult?.registerId ?? null;
  const { data: registerProduct = null, isLoading } = useRegisterProduct(registerId);
  return { registerId, registerProduct, isRegisterLoading: search.isLoading || isLoading };
}
