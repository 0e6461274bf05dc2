import { useQueries, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';

import { DAY_MS, MINUTE_MS } from '@/src/core/dates';
import { getAccountCache, useMyProducts } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';
import { useIsOnline } from '@/src/stores/syncStatus';

import { readProduct } from './register/registerCache';
import {
  downloadProduct,
  getProductQueryKey,
  isNotFoundError,
  listRegisterIds,
} from './register/registerQueries';

async function refreshStoredProduct(queryClient: QueryClient, registerId: string): Promise<null> {
  const stored = await readProduct(getAccountCache(), registerId);
  if (!stored || Date.now() - stored.savedAtMs > DAY_MS) {
    queryClient.setQueryData(getProductQueryKey(registerId), await downloadProduct(registerId));
  }
  return null;
}

/** Keeps the uses of every register product in My products on the device, refreshed daily. */
export function RegisterCacheEffects(): null {
  const queryClient = useQueryClient();
  const userId = useSession((session) => session.userId);
  const isOnline = useIsOnline();
  const registerIds = listRegisterIds(useMyProducts());

  useQueries({
    queries: registerIds.map((registerId) => ({
      queryKey: ['register', 'stored-product', userId, registerId],
      queryFn: () => refreshStoredProduct(queryClient, registerId),
      enabled: isOnline,
      networkMode: 'always',
      retry: false,
      gcTime: 0,
      notifyOnChangeProps: [],
      refetchInterval: ({ state }: Query<null>) =>
        state.error && !isNotFoundError(state.error) ? MINUTE_MS : DAY_MS,
    })),
  });
  return null;
}
