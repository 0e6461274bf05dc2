import type { RegisterEdition } from '@/src/api/generated/types.gen';
import type { RegisterProduct, RegisterProductSummary } from '@/src/domain/records';

export type { RegisterEdition };

export type RegisterUse = RegisterProduct['uses'][number];

/** The fields that a search result and a full product share. */
export type RegisterProductBase = Omit<RegisterProductSummary, 'matchingCrops'>;

export interface RegisterFilters {
  query?: string;
  /** A product matches when one of its uses names any of `crops` and any of `threatNames`. */
  crops?: string[];
  threatNames?: string[];
  /** The register's name of the type. */
  type?: string;
}

export interface RegisterPage {
  items: RegisterProductSummary[];
  totalCount: number;
  /** Null when the device has never reached the register. */
  edition: RegisterEdition | null;
  /** True when the page comes from the device instead of the server. */
  isOffline: boolean;
}
