import { buildPlot } from '@/test/factories';

import { getOverlappingPlotIds, sumPlotAreas } from './ground';

const orchard = buildPlot({ id: 'orchard', areaHa: '6.1' });
const gala = buildPlot({ id: 'gala', parentId: 'orchard', areaHa: '2.4' });
const ligol = buildPlot({ id: 'ligol', parentId: 'orchard', areaHa: '1.9' });

test('counts the area once when a plot and its quarter are both picked', () => {
  expect(sumPlotAreas([orchard, gala]).toString()).toBe('6.1');
});

test('a quarter overlaps its plot but not its sibling', () => {
  expect([...getOverlappingPlotIds(gala, [orchard, gala, ligol])]).toEqual(['gala', 'orchard']);
});
