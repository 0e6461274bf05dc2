import { foldText } from '@/src/core/text';

/** The register's name of each product type that the app translates and filters by. */
export const REGISTER_TYPE_NAMES = {
  fungicide: 'Fungicyd',
  insecticide: 'Insektycyd',
  herbicide: 'Chwastobójczy',
  acaricide: 'Akarycyd',
  growthRegulator: 'Regulator wzrostu',
  molluscicide: 'Moluskocyd',
  bactericide: 'Bakteriocyd',
  resistanceInducer: 'Stymulator odporności',
  rodenticide: 'Rodentycyd',
  repellent: 'Repelent',
  attractant: 'Atraktant',
  nematicide: 'Nematocyd',
} as const;

export type ProductType = keyof typeof REGISTER_TYPE_NAMES;

export const PRODUCT_TYPES = Object.keys(REGISTER_TYPE_NAMES) as ProductType[];

/** Splits the register's comma list of types. `type` is undefined for a name outside the list. */
export function parseProductTypes(cell: string): { name: string; type?: ProductType }[] {
  return cell
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean)
    .map((name) => ({
      name,
      type: PRODUCT_TYPES.find((type) => foldText(REGISTER_TYPE_NAMES[type]) === foldText(name)),
    }));
}
