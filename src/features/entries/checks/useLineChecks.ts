import { getYear, type Day } from '@/src/core/dates';
import {
  checkApplications,
  indexApplications,
  type ApplicationIndex,
  type ApplicationsCheck,
} from '@/src/domain/checks/checkApplications';
import { checkCrop, type CropCheck } from '@/src/domain/checks/checkCrop';
import { checkDose, type DoseCheck } from '@/src/domain/checks/checkDose';
import { checkPermit, type PermitCheck } from '@/src/domain/checks/checkPermit';
import type { LabelSources } from '@/src/domain/checks/labelValues';
import { getEntriesInRange } from '@/src/domain/entries';
import type { MyProduct, ProductLine, TreatmentDetail } from '@/src/domain/records';
import { findLineProduct, isLineOfProduct } from '@/src/domain/treatments/lineProducts';
import { useEntries, useMyProducts, usePlots } from '@/src/stores/records';

import { useLineRegisterProduct, type LineRegisterProduct } from './useLineRegisterProduct';

/** The treatment around a checked product line. */
export interface CheckContext extends Pick<TreatmentDetail, 'kind' | 'useType' | 'treatedPlots'> {
  entryId: string;
  day: Day;
  /** The crops that the crop and dose checks cover. */
  crops: readonly string[];
  waterLHa: string | null;
  /** True for a treatment that is stored as done: later applications do not count against it. */
  isRecorded: boolean;
}

/** `dose` is null while the typed text is not a number. */
export type CheckedLine = Omit<ProductLine, 'dose'> & { dose: string | null };

export interface LineChecks extends LabelSources, LineRegisterProduct {
  isProtectionProduct: boolean;
  /** Null without register data, and for `crop` and `dose` also while their input is missing. */
  permit: PermitCheck | null;
  crop: CropCheck | null;
  dose: DoseCheck | null;
  applications: ApplicationsCheck;
}

/** Takes only stable values, so that React Compiler keeps the index between keystrokes. */
function useApplicationIndex(
  fromDay: Day,
  toDay: Day,
  productRef: string,
  product: MyProduct | null,
  entryId: string,
): ApplicationIndex {
  const entries = useEntries();
  return indexApplications(
    getEntriesInRange(entries, fromDay, toDay),
    (line) => (product ? isLineOfProduct(line, product) : line.productRef === productRef),
    entryId,
  );
}

export function useLineChecks(line: CheckedLine, context: CheckContext): LineChecks {
  const { entryId, day, kind, useType, treatedPlots, crops, waterLHa, isRecorded } = context;
  // The editor passes a new `line` on each keystroke; its fields let React Compiler keep the checks.
  const { productRef, productName, permitNo, dose, doseUnit, reason = null } = line;
  const identity = { productRef, productName, permitNo };
  const year = getYear(day);
  const plots = usePlots();
  const product = findLineProduct(useMyProducts(), identity);
  const register = useLineRegisterProduct(identity, product);
  const applicationIndex = useApplicationIndex(
    `${year}-01-01`,
    isRecorded ? day : `${year}-12-31`,
    productRef,
    product,
    entryId,
  );
  const { registerProduct } = register;
  const sources = { product, registerProduct, reason };
  const canCheckUses = registerProduct && crops.length > 0;
  return {
    ...register,
    ...sources,
    isProtectionProduct: product
      ? product.kind === 'ppp'
      : registerProduct !== null || kind === 'protection',
    permit: registerProduct && checkPermit(registerProduct, day),
    crop: canCheckUses ? checkCrop(registerProduct, crops, useType) : null,
    dose:
      canCheckUses && dose
        ? checkDose(registerProduct, {
            dose: { dose, doseUnit, productName },
            waterLHa,
            crops,
            reason,
          })
        : null,
    applications: checkApplications(sources, treatedPlots, plots, applicationIndex),
  };
}
