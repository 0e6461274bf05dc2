/** How plots and their quarters overlap, and their areas. */
import { Decimal, sumDecimals, type DecimalValue } from '@/src/core/decimal';

import type { AreaUnit, Plot } from './records';

const UNITS_PER_HECTARE: Record<AreaUnit, number> = { ha: 1, a: 100 };

export function convertFromHectares(areaHa: DecimalValue, unit: AreaUnit): Decimal {
  return new Decimal(areaHa).times(UNITS_PER_HECTARE[unit]);
}

export function convertToHectares(area: DecimalValue, unit: AreaUnit): Decimal {
  return new Decimal(area).dividedBy(UNITS_PER_HECTARE[unit]);
}

export function getQuarters(plotId: string, plots: readonly Plot[]): Plot[] {
  return plots.filter((plot) => plot.parentId === plotId);
}

/** Returns the ids that overlap `plot`: itself, its parent and its quarters, but no sibling. */
export function getOverlappingPlotIds(plot: Plot, plots: readonly Plot[]): Set<string> {
  const plotIds = new Set([plot.id, ...getQuarters(plot.id, plots).map(({ id }) => id)]);
  if (plot.parentId) plotIds.add(plot.parentId);
  return plotIds;
}

/** Drops each quarter whose parent is also in `plots`, so that no ground counts twice. */
export function removeCoveredQuarters(plots: readonly Plot[]): Plot[] {
  const plotIds = new Set(plots.map(({ id }) => id));
  return plots.filter(({ parentId }) => !parentId || !plotIds.has(parentId));
}

export function sumPlotAreas(plots: readonly Plot[]): Decimal {
  return sumDecimals(removeCoveredQuarters(plots).map(({ areaHa }) => areaHa));
}
