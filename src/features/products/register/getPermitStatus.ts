import type { Day } from '@/src/core/dates';

import type { RegisterProductBase } from './types';

export type PermitStatus =
  | { state: 'valid' | 'useUp' | 'expired'; day: Day }
  | { state: 'withdrawn' | 'unknown'; day?: undefined };

/** Stock may be used up between the permit's expiry and `useByDate`. */
export function getPermitStatus(product: RegisterProductBase, today: Day): PermitStatus {
  const { permitExpiry, useByDate, isWithdrawn } = product;
  if (permitExpiry && today > permitExpiry) {
    return useByDate && today <= useByDate
      ? { state: 'useUp', day: useByDate }
      : { state: 'expired', day: permitExpiry };
  }
  if (isWithdrawn) return { state: 'withdrawn' };
  return permitExpiry ? { state: 'valid', day: permitExpiry } : { state: 'unknown' };
}
