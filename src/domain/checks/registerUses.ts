/** Selects the register's uses that apply to a crop and a threat, and what they offer. */
import type { Decimal } from '@/src/core/decimal';
import { foldText } from '@/src/core/text';

import { matchesRegisterCrop } from '../crops';
import { normalizeDose } from '../doses';
import type { RegisterProduct } from '../records';
import { findThreatByName, splitThreatNames } from '../threats';

export type RegisterUse = RegisterProduct['uses'][number];
export type DoseLimit = RegisterUse['maxDoses'][number];

// A product has up to several hundred uses, and the editor asks on every keystroke.
const usesByProduct = new WeakMap<RegisterProduct, Map<string, RegisterUse[]>>();

export function findCropUses(product: RegisterProduct, crop: string): RegisterUse[] {
  const usesByCrop = usesByProduct.get(product) ?? new Map<string, RegisterUse[]>();
  usesByProduct.set(product, usesByCrop);
  const uses =
    usesByCrop.get(crop) ?? product.uses.filter((use) => matchesRegisterCrop(crop, use.crop));
  usesByCrop.set(crop, uses);
  return uses;
}

/** Returns a key that is equal for all of the register's spellings of one threat. */
function getThreatKey(name: string): string {
  return findThreatByName(name)?.id ?? foldText(name.trim());
}

/** Returns the uses for `crop` that name `reason`, or all uses for `crop` when none does. */
export function findApplicableUses(
  product: RegisterProduct,
  crop: string,
  reason: string | null,
): RegisterUse[] {
  const cropUses = findCropUses(product, crop);
  if (!reason) return cropUses;
  const reasonKey = getThreatKey(reason);
  const threatUses = cropUses.filter((use) =>
    splitThreatNames(use.threat).some((name) => getThreatKey(name) === reasonKey),
  );
  return threatUses.length > 0 ? threatUses : cropUses;
}

/** Lists the threats that `product` is registered against in any of `crops`, without repeats. */
export function listOfferedThreats(product: RegisterProduct, crops: readonly string[]): string[] {
  const names = crops
    .flatMap((crop) => findCropUses(product, crop))
    .flatMap((use) => splitThreatNames(use.threat));
  return [...new Map(names.map((name) => [getThreatKey(name), name])).values()];
}

/** Lists the distinct dose limits of the applicable uses, lowest first. */
export function listOfferedDoses(
  product: RegisterProduct,
  crops: readonly string[],
  reason: string | null,
): DoseLimit[] {
  const limits = crops
    .flatMap((crop) => findApplicableUses(product, crop, reason))
    .flatMap((use) => use.maxDoses);
  const getValue = ({ value, unit }: DoseLimit): Decimal =>
    normalizeDose({ dose: value, doseUnit: unit }).value;
  return [...new Map(limits.map((limit) => [`${limit.value} ${limit.unit}`, limit])).values()].sort(
    (first, second) => getValue(first).comparedTo(getValue(second)),
  );
}
