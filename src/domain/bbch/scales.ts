import type { Language } from '@/src/core/language';

import { findCrop, type BbchScale } from '../crops';
import {
  BEET_STAGES,
  CEREAL_STAGES,
  LEGUME_STAGES,
  MAIZE_STAGES,
  POTATO_STAGES,
  RAPESEED_STAGES,
} from './arableStages';
import { GENERAL_STAGES, type StageRow } from './commonStages';
import {
  CURRANT_STAGES,
  GRAPE_STAGES,
  POME_FRUIT_STAGES,
  STONE_FRUIT_STAGES,
  STRAWBERRY_STAGES,
} from './fruitStages';
import {
  BULB_VEGETABLE_STAGES,
  FRUIT_VEGETABLE_STAGES,
  LEAF_VEGETABLE_STAGES,
  ROOT_VEGETABLE_STAGES,
} from './vegetableStages';

export interface BbchStage {
  code: string;
  description: string;
}

export const BBCH_CODE_PATTERN = /^\d{2}$/;

/** The stages that growers name most. Any other two-digit code is valid, without a description. */
export const STAGES_BY_SCALE: Record<BbchScale, readonly StageRow[]> = {
  pomeFruit: POME_FRUIT_STAGES,
  stoneFruit: STONE_FRUIT_STAGES,
  currant: CURRANT_STAGES,
  strawberry: STRAWBERRY_STAGES,
  grape: GRAPE_STAGES,
  cereal: CEREAL_STAGES,
  maize: MAIZE_STAGES,
  rapeseed: RAPESEED_STAGES,
  potato: POTATO_STAGES,
  beet: BEET_STAGES,
  fruitVegetable: FRUIT_VEGETABLE_STAGES,
  leafVegetable: LEAF_VEGETABLE_STAGES,
  rootVegetable: ROOT_VEGETABLE_STAGES,
  bulbVegetable: BULB_VEGETABLE_STAGES,
  legume: LEGUME_STAGES,
  general: GENERAL_STAGES,
};

/** Returns the scale that all `crops` share, or the general scale. */
export function selectBbchScale(crops: readonly string[]): BbchScale {
  const [firstScale = 'general', ...otherScales] = crops.map(
    (crop) => findCrop(crop)?.bbchScale ?? 'general',
  );
  return otherScales.every((scale) => scale === firstScale) ? firstScale : 'general';
}

export function listBbchStages(crops: readonly string[], language: Language): BbchStage[] {
  return STAGES_BY_SCALE[selectBbchScale(crops)].map(([code, polish, english]) => ({
    code,
    description: language === 'pl' ? polish : english,
  }));
}

export function describeBbchStage(
  code: string,
  crops: readonly string[],
  language: Language,
): string | null {
  return listBbchStages(crops, language).find((stage) => stage.code === code)?.description ?? null;
}
