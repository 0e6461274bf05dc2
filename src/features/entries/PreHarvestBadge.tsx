import type { ReactNode } from 'react';

import { useToday } from '@/src/components/useToday';
import { checkHarvest } from '@/src/domain/checks/harvestDates';

import { HarvestCheckBadge } from './HarvestCheckBadge';
import { usePlotHarvestDate } from './usePlotHarvestDate';

/** Whether the plot may be harvested today. Renders nothing for a plot not sprayed this season. */
export function PreHarvestBadge({ plotId }: { plotId: string }): ReactNode {
  const today = useToday();
  const harvestDate = usePlotHarvestDate(plotId, today);
  return harvestDate && <HarvestCheckBadge check={checkHarvest(harvestDate, today)} />;
}
