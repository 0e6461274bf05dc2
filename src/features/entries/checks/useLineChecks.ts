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
import { listTreatedCrops } from '@/src/domain/checks/harvestDates';
import { findProductByRef, type LabelSources } from '@/src/domain/checks/labelValues';
import { getEntriesInRange } from '@/src/domain/entries';
import type { ProductLine, TreatedPlot } from '@/src/domain/records';
import { useRegisterProduct } from '@/src/features/products/useRegisterProduct';
import { useEntries, useMyProducts, usePlots } from '@/src/stores/records';

/** The treatment around a checked product line. */
export interface CheckContext {
  entryId: string;
  day: Day;
  treatedPlots: TreatedPlot[];
  waterLHa: string | null;
  /** True when a done treatment is only viewed: later applications then do not count against it. */
  isRecorded: boolean;
}

/** `dose` is null while the typed text is not a number. */
export type CheckedLine = Pick<
  ProductLine,
  'productRef' | 'productName' | 'doseUnit' | 'reason'
> & { dose: string | null };

export interface LineChecks extends LabelSources {
  isRegisterLoading: boolean;
  /** Null without register data, and for `crop` and `dose` also while their input is missing. */
  permit: PermitCheck | null;
  crop: CropCheck | null;
  dose: DoseCheck | null;
  applications: ApplicationsCheck;
}

/** Takes only primitives, so that React Compiler keeps the index between keystrokes. */
function useApplicationIndex(
  fromDay: Day,
  toDay: Day,
  productId: string,
  registerId: string | null,
  entryId: string,
): ApplicationIndex {
  const entries = useEntries();
  return indexApplications(
    getEntriesInRange(entries, fromDay, toDay),
    registerId ? [productId, registerId] : [productId],
    entryId,
  );
}

export function useLineChecks(line: CheckedLine, context: CheckContext): LineChecks {
  const { entryId, day, treatedPlots, waterLHa, isRecorded } = context;
  const year = getYear(day);
  const plots = usePlots();
  const products = useMyProducts();
  const product = findProductByRef(products, line.productRef);
  const registerId = product?.registerId ?? null;
  const { data: registerProduct = null, isLoading } = useRegisterProduct(registerId);
  const applicationIndex = useApplicationIndex(
    `${year}-01-01`,
    isRecorded ? day : `${year}-12-31`,
    product?.id ?? line.productRef,
    registerId,
    entryId,
  );
  const crops = listTreatedCrops({ treatedPlots });
  const canCheckUses = registerProduct && crops.length > 0;
  return {
    product,
    registerProduct,
    isRegisterLoading: isLoading,
    permit: registerProduct && checkPermit(registerProduct, day),
    crop: canCheckUses ? checkCrop(registerProduct, crops) : null,
    dose:
      canCheckUses && line.dose
        ? checkDose(registerProduct, {
            dose: { ...line, dose: line.dose },
            waterLHa,
            crops,
            reason: line.reason ?? null,
          })
        : null,
    applications: checkApplications(
      { product, registerProduct },
      treatedPlots,
      plots,
      applicationIndex,
    ),
  };
}
