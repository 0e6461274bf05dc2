/** Selects the register's uses that apply to a crop and a threat. */
import { foldText } from '@/src/core/text';

import { matchesRegisterCrop } from '../crops';
import type { RegisterProduct } from '../records';
import { findThreatByName, splitThreatNames } from '../threats';

export type RegisterUse = RegisterProduct['uses'][number];
export type DoseLimit = RegisterUse['maxDoses'][number];

/** The growing conditions that follow a use's crop in parentheses. */
const CONDITIONS_PATTERN = / \(.*$/;

// A product has up to several hundred uses, and the editor asks on every keystroke.
const usesByProduct = new WeakMap<RegisterProduct, Map<string, RegisterUse[]>>();

export function findCropUses(product: RegisterProduct, crop: string): RegisterUse[] {
  const usesByCrop = usesByProduct.get(product) ?? new Map<string, RegisterUse[]>();
  usesByProduct.set(product, usesByCrop);
  const uses =
    usesByCrop.get(crop) ??
    product.uses.filter((use) =>
      matchesRegisterCrop(crop, use.crop.replace(CONDITIONS_PATTERN, '')),
    );
  usesByCrop.set(crop, uses);
  return uses;
}

/** Returns a key that is equal for all of the register's spellings of one threat. */
function getThreatKey(name: string): string {
  return findThreatByName(name)?.id ?? foldText(name.trim());
}

function namesThreat(use: RegisterUse, threatKey: string | undefined): boolean {
  return splitThreatNames(use.threat).some((name) => getThreatKey(name) === threatKey);
}

/**
 * Returns the uses for `crop` that name `reason`, else those that name its group, such as aphids,
 * else all. A use that names no threat applies to every reason.
 */
export function findApplicableUses(
  product: RegisterProduct,
  crop: string,
  reason: string | null,
): RegisterUse[] {
  const cropUses = findCropUses(product, crop);
  if (!reason) return cropUses;
  const threatKey = [getThreatKey(reason), findThreatByName(reason)?.groupId].find((key) =>
    cropUses.some((use) => namesThreat(use, key)),
  );
  return threatKey
    ? cropUses.filter((use) => use.threat === '' || namesThreat(use, threatKey))
    : cropUses;
}

/** Lists the threats that `product` is registered against in any of `crops`, without repeats. */
export function listOfferedThreats(product: RegisterProduct, crops: readonly string[]): string[] {
  const names = crops
    .flatMap((crop) => findCropUses(product, crop))
    .flatMap((use) => splitThreatNames(use.threat));
  return [...new Map(names.map((name) => [getThreatKey(name), name])).values()];
}
