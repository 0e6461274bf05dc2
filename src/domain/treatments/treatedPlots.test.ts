import { buildPlot, buildTreatedPlot, buildTreatment } from '@/test/factories';

import { completeTreatment, listCoveredCrops } from './treatedPlots';

const orchard = buildPlot();
const pears = buildPlot({ parentId: orchard.id, crop: 'grusza', areaHa: '1' });
const plots = [orchard, pears];

test('a treatment without snapshots covers its current plots, each ground once', () => {
  const entry = buildTreatment(plots, { treatedPlots: [] });

  expect(completeTreatment(entry.treatment, entry, plots).treatedPlots).toMatchObject([
    { name: 'Sad za domem', areaHa: '2.5' },
  ]);
});

test('a wholly treated plot covers the crops of its quarters', () => {
  expect(listCoveredCrops([buildTreatedPlot(orchard)], plots)).toEqual(['jabłoń', 'grusza']);
});

test('a partly treated plot covers its own crop alone', () => {
  expect(listCoveredCrops([buildTreatedPlot(orchard, { areaHa: '1' })], plots)).toEqual(['jabłoń']);
});
