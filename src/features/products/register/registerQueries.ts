/** Reads of the register that combine the server with the device's cache. */
import { getApiErrorStatus } from '@/src/api/errors';
import { getRegisterProduct, searchRegister } from '@/src/api/generated/sdk.gen';
import { MINUTE_MS } from '@/src/core/dates';
import type { MyProduct, RegisterProduct } from '@/src/domain/records';
import { getAccountCache, getRecords } from '@/src/stores/records';
import { StorageError } from '@/src/sync/errors';

import {
  markProductViewed,
  readProduct,
  searchCache,
  writeProduct,
  writeSearch,
} from './registerCache';
import type { RegisterFilters, RegisterPage } from './types';

export const PRODUCT_STALE_MS = 60 * MINUTE_MS;
const MAX_CROP_COUNT = 50;

/** A full or failing storage must not hide data that the server returns. */
function ignoreStorageError(error: unknown): null {
  if (error instanceof StorageError) return null;
  throw error;
}

export function isNotFoundError(error: unknown): boolean {
  return getApiErrorStatus(error) === 404;
}

export function listRegisterIds(products: readonly MyProduct[]): string[] {
  return [...new Set(products.flatMap(({ registerId }) => registerId ?? []))];
}

export function getProductQueryKey(registerId: string | null | undefined): unknown[] {
  return ['register', 'product', registerId];
}

export async function downloadProduct(registerId: string): Promise<RegisterProduct> {
  const cache = getAccountCache();
  const { data } = await getRegisterProduct({ path: { id: registerId } });
  await writeProduct(cache, data).catch(ignoreStorageError);
  return data;
}

/** Returns the device's copy at once when there is one, and passes the server's to `onRefresh`. */
export async function loadProduct(
  registerId: string,
  onRefresh: (product: RegisterProduct) => void,
): Promise<RegisterProduct> {
  const cache = getAccountCache();
  const ownIds = listRegisterIds(getRecords().products);
  const stored = await readProduct(cache, registerId).catch(ignoreStorageError);
  if (!ownIds.includes(registerId)) {
    await markProductViewed(cache, registerId, ownIds).catch(ignoreStorageError);
  }
  if (!stored) return downloadProduct(registerId);
  if (Date.now() - stored.savedAtMs > PRODUCT_STALE_MS) {
    // When the refresh fails, the stored copy stays on screen with its edition date.
    downloadProduct(registerId).then(onRefresh, () => undefined);
  }
  return stored.product;
}

export function searchDevice(filters: RegisterFilters): Promise<RegisterPage> {
  return searchCache(getAccountCache(), filters, listRegisterIds(getRecords().products));
}

/** Searches the server. A first page falls back to the device when the server cannot answer. */
export async function searchServer(
  filters: RegisterFilters,
  offset: number,
  signal: AbortSignal,
): Promise<RegisterPage> {
  const cache = getAccountCache();
  const query = {
    q: filters.query,
    crop: filters.crops?.slice(0, MAX_CROP_COUNT),
    type: filters.type,
    threat: filters.threatNames,
    offset,
  };
  try {
    const { data } = await searchRegister({ query, signal });
    const page = { ...data, isOffline: false };
    if (offset === 0) await writeSearch(cache, filters, page).catch(ignoreStorageError);
    return page;
  } catch (error) {
    const status = getApiErrorStatus(error);
    const isUnreachable = status === null || status >= 500;
    if (offset > 0 || signal.aborted || !isUnreachable) throw error;
    return searchDevice(filters);
  }
}
