import { Decimal } from '@/src/core/decimal';

import type { TreatmentDetail } from '../records';

/** The limit for outdoor spraying in Dz.U. 2014 poz. 516, § 3. */
export const MAX_WIND_MS = 4;

export type WindCheck = { status: 'ok' | 'warning' | 'unknown' };

export function checkWind({
  windMs,
  useType,
}: Pick<TreatmentDetail, 'windMs' | 'useType'>): WindCheck {
  if (useType === 'closedSpace' || useType === 'seed') return { status: 'ok' };
  if (!windMs) return { status: 'unknown' };
  return { status: new Decimal(windMs).gt(MAX_WIND_MS) ? 'warning' : 'ok' };
}
