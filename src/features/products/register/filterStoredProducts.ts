import { compareText, foldText, matchesQuery } from '@/src/core/text';
import { matchesRegisterCrop } from '@/src/domain/crops';
import type { RegisterProductSummary } from '@/src/domain/records';
import { splitThreatNames } from '@/src/domain/threats';

import type { RegisterFilters, RegisterProductBase, RegisterUse } from './types';

type StoredProduct = RegisterProductBase & { uses?: RegisterUse[] };

function matchesText(product: StoredProduct, { query = '', type = '' }: RegisterFilters): boolean {
  const substanceNames = product.activeSubstances.map(({ name }) => name);
  return (
    matchesQuery([product.name, product.permitNo, ...substanceNames].join(' '), query) &&
    matchesQuery(product.productType, type)
  );
}

function matchesUse(use: RegisterUse, { crops = [], threatNames = [] }: RegisterFilters): boolean {
  const useThreatNames = splitThreatNames(use.threat).map(foldText);
  return (
    (crops.length === 0 || crops.some((crop) => matchesRegisterCrop(crop, use.crop))) &&
    (threatNames.length === 0 ||
      threatNames.some((name) => useThreatNames.includes(foldText(name))))
  );
}

/** The offline counterpart of the server's search. Of equal ids, the first match is kept. */
export function filterStoredProducts(
  products: readonly StoredProduct[],
  filters: RegisterFilters,
): RegisterProductSummary[] {
  const hasUseFilter = Boolean(filters.crops?.length || filters.threatNames?.length);
  const matchesById = new Map<string, RegisterProductSummary>();
  for (const { uses = [], ...product } of products) {
    if (matchesById.has(product.registerId) || !matchesText(product, filters)) continue;
    const matchingUses = hasUseFilter ? uses.filter((use) => matchesUse(use, filters)) : [];
    if (hasUseFilter && matchingUses.length === 0) continue;
    const matchingCrops = [...new Set(matchingUses.map((use) => use.crop))];
    matchesById.set(product.registerId, { ...product, matchingCrops });
  }
  return [...matchesById.values()].sort((first, second) => compareText(first.name, second.name));
}
