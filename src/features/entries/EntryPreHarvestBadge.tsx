import type { ReactNode } from 'react';

import { useToday } from '@/src/components/useToday';
import { checkHarvest, getTreatmentHarvestDate } from '@/src/domain/checks/harvestDates';
import type { Entry } from '@/src/domain/records';
import { useMyProducts } from '@/src/stores/records';

import { HarvestCheckBadge } from './HarvestCheckBadge';

/** Shown only while a done treatment's pre-harvest interval runs. */
export function EntryPreHarvestBadge({ entry }: { entry: Entry }): ReactNode {
  const products = useMyProducts();
  const today = useToday();
  if (entry.status !== 'done') return null;
  const check = checkHarvest(getTreatmentHarvestDate(entry, products), today);
  return check.status === 'warning' ? <HarvestCheckBadge check={check} /> : null;
}
