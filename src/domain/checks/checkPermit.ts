import type { Day } from '@/src/core/dates';

import type { RegisterProduct } from '../records';

export type PermitCheck =
  | { status: 'ok' }
  | { status: 'unknown' }
  | { status: 'warning'; cause: 'gracePeriod'; permitExpiry: Day; useByDate: Day }
  | { status: 'warning'; cause: 'expired'; lastUseDay: Day }
  | { status: 'warning'; cause: 'withdrawn' };

export function checkPermit(product: RegisterProduct, treatmentDay: Day): PermitCheck {
  const { permitExpiry, useByDate, isWithdrawn, editionDate } = product;
  if (permitExpiry && treatmentDay > permitExpiry) {
    return useByDate && treatmentDay <= useByDate
      ? { status: 'warning', cause: 'gracePeriod', permitExpiry, useByDate }
      : { status: 'warning', cause: 'expired', lastUseDay: useByDate ?? permitExpiry };
  }
  // The register keeps no withdrawal date: the permit is known to hold only up to `editionDate`.
  if (isWithdrawn && treatmentDay > editionDate) return { status: 'warning', cause: 'withdrawn' };
  return permitExpiry ? { status: 'ok' } : { status: 'unknown' };
}
