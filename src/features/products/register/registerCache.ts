/** The device's copy of the register: the user's products, recently viewed ones and recent searches. */
import { splitSearchTerms } from '@/src/core/text';
import type { RegisterProduct } from '@/src/domain/records';
import type { AccountCache } from '@/src/sync/accountCache';

import { filterStoredProducts } from './filterStoredProducts';
import type { RegisterFilters, RegisterPage } from './types';

const SEARCHES_KEY = 'register-searches';
const VIEWED_IDS_KEY = 'register-viewed-ids';
const MAX_SEARCH_COUNT = 30;
const MAX_VIEWED_COUNT = 30;

interface StoredProduct {
  product: RegisterProduct;
  savedAtMs: number;
}

interface StoredSearch {
  key: string;
  page: RegisterPage;
}

function getProductKey(registerId: string): string {
  return `register-product-${registerId}`;
}

function getSearchKey({
  query = '',
  crops = [],
  threatNames = [],
  type = '',
}: RegisterFilters): string {
  return JSON.stringify([splitSearchTerms(query), crops, threatNames, type]);
}

export function readProduct(
  cache: AccountCache,
  registerId: string,
): Promise<StoredProduct | null> {
  return cache.read<StoredProduct>(getProductKey(registerId));
}

export function writeProduct(cache: AccountCache, product: RegisterProduct): Promise<void> {
  return cache.write(getProductKey(product.registerId), { product, savedAtMs: Date.now() });
}

/** Records a view, and evicts the least recently viewed product unless it is in `ownIds`. */
export async function markProductViewed(
  cache: AccountCache,
  registerId: string,
  ownIds: readonly string[],
): Promise<void> {
  const previousIds = (await cache.read<string[]>(VIEWED_IDS_KEY)) ?? [];
  const viewedIds = [...new Set([registerId, ...previousIds])];
  await cache.write(VIEWED_IDS_KEY, viewedIds.slice(0, MAX_VIEWED_COUNT));
  for (const evictedId of viewedIds.slice(MAX_VIEWED_COUNT)) {
    if (!ownIds.includes(evictedId)) await cache.write(getProductKey(evictedId), null);
  }
}

export async function writeSearch(
  cache: AccountCache,
  filters: RegisterFilters,
  page: RegisterPage,
): Promise<void> {
  const key = getSearchKey(filters);
  const previousSearches = (await cache.read<StoredSearch[]>(SEARCHES_KEY)) ?? [];
  const searches = [{ key, page }, ...previousSearches.filter((search) => search.key !== key)];
  await cache.write(SEARCHES_KEY, searches.slice(0, MAX_SEARCH_COUNT));
}

/** Returns the stored results of the same search, followed by every other match on the device. */
export async function searchCache(
  cache: AccountCache,
  filters: RegisterFilters,
  ownIds: readonly string[],
): Promise<RegisterPage> {
  const searches = (await cache.read<StoredSearch[]>(SEARCHES_KEY)) ?? [];
  const viewedIds = (await cache.read<string[]>(VIEWED_IDS_KEY)) ?? [];
  const storedProducts = await Promise.all(
    [...new Set([...ownIds, ...viewedIds])].map((registerId) => readProduct(cache, registerId)),
  );
  const candidates = [
    ...storedProducts.flatMap((stored) => stored?.product ?? []),
    ...searches.flatMap(({ page }) => page.items),
  ];
  const searchItems = searches.find(({ key }) => key === getSearchKey(filters))?.page.items ?? [];
  const otherItems = filterStoredProducts(candidates, filters).filter(
    (item) => !searchItems.some(({ registerId }) => registerId === item.registerId),
  );
  const items = [...searchItems, ...otherItems];
  const edition = searches[0]?.page.edition ?? null;
  return { items, totalCount: items.length, edition, isOffline: true };
}
