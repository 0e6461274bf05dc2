import { findCrop } from '../crops';
import type { RegisterProduct } from '../records';
import { findCropUses } from './registerUses';

export type CropCheck =
  { status: 'ok' } | { status: 'unknown' } | { status: 'warning'; crops: string[] };

export function checkCrop(product: RegisterProduct, crops: readonly string[]): CropCheck {
  if (crops.length === 0 || product.uses.length === 0) return { status: 'unknown' };
  const unlistedCrops = crops.filter((crop) => findCropUses(product, crop).length === 0);
  if (unlistedCrops.length === 0) return { status: 'ok' };
  // Free text outside the crop catalog may be another name of a listed crop.
  const catalogCrops = unlistedCrops.filter((crop) => findCrop(crop));
  return catalogCrops.length > 0
    ? { status: 'warning', crops: catalogCrops }
    : { status: 'unknown' };
}
