import type { CropGroup } from './types';

const FRUIT_TREES: readonly CropGroup[] = ['pomeFruit', 'stoneFruit', 'nut'];
const FRUIT_PLANTS: readonly CropGroup[] = [...FRUIT_TREES, 'berry', 'grape'];
const VEGETABLES: readonly CropGroup[] = [
  'solanaceous',
  'cucurbit',
  'brassica',
  'leafVegetable',
  'rootVegetable',
  'bulbVegetable',
  'stemVegetable',
  'podVegetable',
];
const ARABLE_CROPS: readonly CropGroup[] = [
  'cereal',
  'maize',
  'fieldCrop',
  'oilseed',
  'pulse',
  'forage',
];

/** The collective names in the register's crop column, and the crop groups that each covers. */
export const REGISTER_GROUP_TERMS: Readonly<Record<string, readonly CropGroup[]>> = {
  'rośliny sadownicze': FRUIT_PLANTS,
  'drzewa i krzewy owocowe': FRUIT_PLANTS,
  'drzewa owocowe': FRUIT_TREES,
  sady: FRUIT_TREES,
  'drzewa ziarnkowe': ['pomeFruit'],
  'drzewa pestkowe': ['stoneFruit'],
  'rośliny jagodowe': ['berry'],
  'krzewy jagodowe': ['berry'],
  'rośliny rolnicze': ARABLE_CROPS,
  'uprawy rolnicze': ARABLE_CROPS,
  zboża: ['cereal'],
  'rośliny oleiste': ['oilseed'],
  'rośliny pastewne': ['forage'],
  trawy: ['grass'],
  'rośliny warzywne': VEGETABLES,
  warzywa: VEGETABLES,
  'warzywa psiankowate': ['solanaceous'],
  'warzywa dyniowate': ['cucurbit'],
  dyniowate: ['cucurbit'],
  'warzywa kapustne': ['brassica'],
  'rośliny kapustne': ['brassica'],
  kapustne: ['brassica'],
  'warzywa liściowe': ['leafVegetable'],
  'rośliny warzywne liściowe': ['leafVegetable'],
  'warzywa korzeniowe': ['rootVegetable'],
  'rośliny warzywne korzeniowe': ['rootVegetable'],
  'warzywa strączkowe': ['podVegetable'],
  'rośliny zielarskie': ['herb'],
  'rośliny przyprawowe': ['herb'],
  zioła: ['herb'],
  'rośliny ozdobne': ['ornamental'],
  lasy: ['forest'],
  'uprawy leśne': ['forest'],
  'drzewa leśne': ['forest'],
  'uprawy ogrodnicze': [...FRUIT_PLANTS, ...VEGETABLES, 'herb', 'ornamental'],
};
