import { compareText } from '@/src/core/text';
import { matchesRegisterCrop } from '@/src/domain/crops';

import type { RegisterUse } from './types';

export interface CropUses {
  /** The register's name of the crop. */
  crop: string;
  /** The user's crops that the register's crop covers. */
  myCrops: string[];
  uses: RegisterUse[];
}

/** Groups uses by crop: the user's crops first, then the others, each part alphabetically. */
export function groupUsesByCrop(
  uses: readonly RegisterUse[],
  myCrops: readonly string[],
): CropUses[] {
  return [...new Set(uses.map((use) => use.crop))]
    .map((crop) => ({
      crop,
      myCrops: myCrops.filter((myCrop) => matchesRegisterCrop(myCrop, crop)),
      uses: uses.filter((use) => use.crop === crop),
    }))
    .sort(
      (first, second) =>
        Math.sign(second.myCrops.length) - Math.sign(first.myCrops.length) ||
        compareText(first.crop, second.crop),
    );
}
