export type CropGroup =
  | 'pomeFruit'
  | 'stoneFruit'
  | 'nut'
  | 'berry'
  | 'grape'
  | 'cereal'
  | 'maize'
  | 'fieldCrop'
  | 'oilseed'
  | 'pulse'
  | 'forage'
  | 'grass'
  | 'solanaceous'
  | 'cucurbit'
  | 'brassica'
  | 'leafVegetable'
  | 'rootVegetable'
  | 'bulbVegetable'
  | 'stemVegetable'
  | 'podVegetable'
  | 'herb'
  | 'ornamental'
  | 'forest'
  | 'mushroom';

export type BbchScale =
  | 'pomeFruit'
  | 'stoneFruit'
  | 'currant'
  | 'strawberry'
  | 'grape'
  | 'cereal'
  | 'maize'
  | 'rapeseed'
  | 'potato'
  | 'beet'
  | 'fruitVegetable'
  | 'leafVegetable'
  | 'rootVegetable'
  | 'bulbVegetable'
  | 'legume'
  | 'general';

/**
 * Codes are from the EPPO Global Database; `eppoCode` is null for a crop that is not one taxon.
 * `aliases` are other names that cover the crop. Several crops may share an alias.
 */
type CropRow = readonly [
  name: string,
  nameEn: string,
  eppoCode: string | null,
  aliases?: readonly string[],
];

export type CropSection = { group: CropGroup; bbchScale: BbchScale; rows: readonly CropRow[] };
