import { foldText } from '@/src/core/text';

import { findCrop, type Crop, type CropGroup } from '../crops';
import type { RegisterProduct, TreatmentDetail } from '../records';
import { findCropUses } from './registerUses';

export type CropCheck =
  | { status: 'ok' }
  /** `registerCrops` are the register's crop texts that may or may not cover the treated crops. */
  | { status: 'unknown'; registerCrops: string[] }
  | { status: 'warning'; crops: string[] };

// All patterns match text folded by `foldText`.
const UNDER_COVER_PATTERN = /oslonami|szklarni|pomieszczeniach/;
const OPEN_FIELD_PATTERN = /w polu|w gruncie|na zewnatrz/;
/** Uses on land under any crop, such as stubble or an allotment. */
const ANY_LAND_PATTERN = /^(pola uprawne|sciernisk|po zbiorze|ogrod(y|ki)|dzialki)/;

const FRUIT_TREE_PATTERN = /drzew .*owocow|sadownicz/;
const FRUIT_BUSH_PATTERN = /krzewow (owocow|jagodow)|sadownicz/;
const VEGETABLE_PATTERN = /mlode liscie|produkcja rozsady|roslin warzywnych/;
/** Per crop group, the register's terms that cover an unspecified part of it, or only its nurseries. */
const PARTIAL_GROUP_PATTERNS: Partial<Record<CropGroup, RegExp>> = {
  pomeFruit: FRUIT_TREE_PATTERN,
  stoneFruit: FRUIT_TREE_PATTERN,
  nut: FRUIT_TREE_PATTERN,
  berry: FRUIT_BUSH_PATTERN,
  grape: FRUIT_BUSH_PATTERN,
  solanaceous: /produkcja rozsady|roslin warzywnych/,
  cucurbit: /dyniowate|produkcja rozsady|roslin warzywnych/,
  brassica: VEGETABLE_PATTERN,
  leafVegetable: VEGETABLE_PATTERN,
  rootVegetable: /warzywne (bulwiaste|okopowe)|mlode liscie|roslin warzywnych/,
  bulbVegetable: VEGETABLE_PATTERN,
  stemVegetable: VEGETABLE_PATTERN,
  podVegetable: VEGETABLE_PATTERN,
  cereal: /ziarno zboz|mieszanki zbozowe/,
  grass: /traw/,
  herb: /ziol|zielarsk|lecznicz/,
  ornamental: /ozdobn|\bkwiat|kwitn|bylin|doniczk|rabatow|krzew/,
  forest: /lesn|zalesien|odnowien|drzewostan|drzewe?k|iglast|lisciast/,
  mushroom: /pieczark/,
};

function isUnderCoverOnly(cropText: string): boolean {
  const text = foldText(cropText);
  return UNDER_COVER_PATTERN.test(text) && !OPEN_FIELD_PATTERN.test(text);
}

function mayCoverCrop(registerCrop: string, { group, eppoCode }: Crop): boolean {
  const text = foldText(registerCrop);
  // A catalog crop without a code is collective: ornamental plants may be the listed roses.
  const mayBeListedSpecies = eppoCode === null && findCrop(registerCrop)?.group === group;
  return (
    mayBeListedSpecies ||
    ANY_LAND_PATTERN.test(text) ||
    Boolean(PARTIAL_GROUP_PATTERNS[group]?.test(text))
  );
}

function checkSingleCrop(product: RegisterProduct, crop: string, isIndoors: boolean): CropCheck {
  const listedCrops = findCropUses(product, crop).map((use) => use.crop);
  const catalogCrop = findCrop(crop);
  if (listedCrops.length > 0) {
    // Free text such as "pszenica" also matches a use for only one of its kinds.
    const isNamed = catalogCrop || listedCrops.some((text) => foldText(text) === foldText(crop));
    // A plot does not record whether it is under cover.
    const isCovered = isIndoors || isUnderCoverOnly(crop);
    return isNamed && (isCovered || !listedCrops.every(isUnderCoverOnly))
      ? { status: 'ok' }
      : { status: 'unknown', registerCrops: listedCrops };
  }
  // Free text outside the crop catalog may be another name of a listed crop.
  if (!catalogCrop || product.uses.length === 0) return { status: 'unknown', registerCrops: [] };
  const registerCrops = [...new Set(product.uses.map((use) => use.crop))].filter((registerCrop) =>
    mayCoverCrop(registerCrop, catalogCrop),
  );
  return registerCrops.length > 0
    ? { status: 'unknown', registerCrops }
    : { status: 'warning', crops: [crop] };
}

/** Returns the most severe result over `crops`. */
export function checkCrop(
  product: RegisterProduct,
  crops: readonly string[],
  useType?: TreatmentDetail['useType'],
): CropCheck {
  const checks = crops.map((crop) => checkSingleCrop(product, crop, useType === 'closedSpace'));
  const unlistedCrops = checks.flatMap((check) => (check.status === 'warning' ? check.crops : []));
  if (unlistedCrops.length > 0) return { status: 'warning', crops: unlistedCrops };
  if (checks.length > 0 && checks.every(({ status }) => status === 'ok')) return { status: 'ok' };
  const registerCrops = checks.flatMap((check) =>
    check.status === 'unknown' ? check.registerCrops : [],
  );
  return { status: 'unknown', registerCrops: [...new Set(registerCrops)] };
}
