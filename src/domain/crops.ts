import type { Language } from '@/src/core/language';
import {
  capitalizeText,
  compareText,
  foldText,
  matchesQuery,
  normalizeName,
} from '@/src/core/text';

import { FIELD_CROPS } from './cropCatalog/fieldCrops';
import { FRUIT_CROPS } from './cropCatalog/fruitCrops';
import { GARDEN_CROPS } from './cropCatalog/gardenCrops';
import { REGISTER_GROUP_TERMS } from './cropCatalog/registerGroupTerms';
import type { BbchScale, CropGroup } from './cropCatalog/types';

export type { BbchScale, CropGroup };

export type Crop = {
  /** The Polish name, spelled as in the register. Records store this name in every UI language. */
  name: string;
  nameEn: string;
  eppoCode: string | null;
  group: CropGroup;
  bbchScale: BbchScale;
  aliases: readonly string[];
};

type SeasonForm = 'winter' | 'spring';
type ParsedCropName = { baseName: string; seasonForm: SeasonForm | null };

export const CROPS: readonly Crop[] = [...FRUIT_CROPS, ...FIELD_CROPS, ...GARDEN_CROPS].flatMap(
  ({ group, bbchScale, rows }) =>
    rows.map(([name, nameEn, eppoCode, aliases = []]) => ({
      name,
      nameEn,
      eppoCode,
      group,
      bbchScale,
      aliases,
    })),
);

const WINTER_FORM_PATTERN = / ozim[aey]\b/;
const SPRING_FORM_PATTERN = / jar[aey]\b/;
/** A growing condition after the crop name, such as "pod osłonami" or "z rozsady". */
const CONDITION_PATTERN = / (?:\(|- |uprawa |uprawian|plantacje |wczesne |na |pod |w |z ).*$/;

function parseCropName(name: string): ParsedCropName {
  const text = normalizeName(name);
  if (WINTER_FORM_PATTERN.test(text)) {
    return { baseName: text.replace(WINTER_FORM_PATTERN, ''), seasonForm: 'winter' };
  }
  if (SPRING_FORM_PATTERN.test(text)) {
    return { baseName: text.replace(SPRING_FORM_PATTERN, ''), seasonForm: 'spring' };
  }
  return { baseName: text, seasonForm: null };
}

function removeCondition(baseName: string): string {
  return baseName.replace(CONDITION_PATTERN, '');
}

function areFormsCompatible(first: SeasonForm | null, second: SeasonForm | null): boolean {
  return first === null || second === null || first === second;
}

const cropByName = new Map<string, Crop>();
const cropsByBaseName = new Map<string, Crop[]>();
for (const crop of CROPS) {
  cropByName.set(normalizeName(crop.name), crop).set(normalizeName(crop.nameEn), crop);
  for (const name of [crop.name, ...crop.aliases]) {
    const { baseName } = parseCropName(name);
    cropsByBaseName.set(baseName, [...(cropsByBaseName.get(baseName) ?? []), crop]);
  }
}

const groupsByTerm = new Map(
  Object.entries(REGISTER_GROUP_TERMS).map(([term, groups]) => [normalizeName(term), groups]),
);

/** Returns every catalog crop that the name can denote: three for "porzeczka". */
function findCandidateCrops({ baseName, seasonForm }: ParsedCropName): Crop[] {
  const crops = cropsByBaseName.get(removeCondition(baseName)) ?? [];
  return crops.filter((crop) =>
    areFormsCompatible(parseCropName(crop.name).seasonForm, seasonForm),
  );
}

/** Finds a crop by its Polish or English name, or by an alias that denotes exactly one crop. */
export function findCrop(name: string): Crop | undefined {
  const exactMatch = cropByName.get(normalizeName(name));
  if (exactMatch) return exactMatch;
  const candidates = findCandidateCrops(parseCropName(name));
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Returns a key that is equal for all spellings of one crop. */
export function getCropKey(name: string): string {
  return normalizeName(findCrop(name)?.name ?? name);
}

/** Returns the display name: a catalog name is translated, and free text is kept as typed. */
export function formatCropName(name: string, language: Language): string {
  const crop = language === 'en' ? cropByName.get(normalizeName(name)) : undefined;
  return capitalizeText(crop?.nameEn ?? name);
}

/** Returns the crops with a name or alias that holds every term of `query`, prefix matches first. */
export function searchCrops(query: string, language: Language): Crop[] {
  const prefix = normalizeName(query);
  const getLabel = (crop: Crop): string => (language === 'en' ? crop.nameEn : crop.name);
  const getRank = (crop: Crop): number => (foldText(getLabel(crop)).startsWith(prefix) ? 0 : 1);
  return CROPS.filter((crop) =>
    [crop.name, crop.nameEn, crop.eppoCode ?? '', ...crop.aliases].some((name) =>
      matchesQuery(name, query),
    ),
  ).sort(
    (first, second) =>
      getRank(first) - getRank(second) || compareText(getLabel(first), getLabel(second)),
  );
}

/**
 * Tests whether the register's crop text covers the plot's crop. `registerCrop` is one name or a
 * comma list. Growing conditions are ignored, and a name without a season form covers both forms.
 */
export function matchesRegisterCrop(plotCrop: string, registerCrop: string): boolean {
  const knownCrop = cropByName.get(normalizeName(plotCrop));
  const plotName = parseCropName(knownCrop?.name ?? plotCrop);
  if (plotName.baseName === '') return false;
  const plotCrops = knownCrop ? [knownCrop] : findCandidateCrops(plotName);

  return registerCrop.split(',').some((part) => {
    const registerName = parseCropName(part);
    if (!areFormsCompatible(plotName.seasonForm, registerName.seasonForm)) return false;
    if (removeCondition(registerName.baseName) === plotName.baseName) return true;
    const registerCrops = findCandidateCrops(registerName);
    const registerGroups = groupsByTerm.get(registerName.baseName) ?? [];
    return plotCrops.some(
      (crop) => registerCrops.includes(crop) || registerGroups.includes(crop.group),
    );
  });
}
