/** The record types under their domain names. The server's OpenAPI file defines their fields. */
import type {
  Contractor,
  Entry,
  MyProduct,
  Plot,
  ProductLine,
  Profile,
  Purchase,
} from '@/src/api/generated/types.gen';

export type {
  Contractor,
  Entitlement,
  Entry,
  MyProduct,
  Plot,
  ProductLine,
  Profile,
  Purchase,
  RegisterProduct,
  RegisterProductSummary,
  TreatedPlot,
  TreatmentDetail,
} from '@/src/api/generated/types.gen';

export type EntryType = Entry['type'];
export type EntryStatus = Entry['status'];
export type DoseUnit = ProductLine['doseUnit'];
export type AreaUnit = Profile['areaUnit'];

export interface RecordsByKind {
  entries: Entry;
  plots: Plot;
  products: MyProduct;
  purchases: Purchase;
  contractors: Contractor;
}

export type RecordKind = keyof RecordsByKind;

/** A record before the store stamps its times. */
export type Draft<T> = Omit<T, 'createdAt' | 'updatedAt' | 'deletedAt'>;
