import {
  buildContractor,
  buildMyProduct,
  buildPlot,
  buildTreatedPlot,
  buildTreatment,
} from '@/test/factories';

import { applyTreatedAreas, refreshSnapshots, resolveTreatedPlots } from './snapshots';

const orchard = buildPlot({ name: 'Sad', areaHa: '6' });
const gala = buildPlot({ name: 'Gala', areaHa: '2.4', parentId: orchard.id });

test('a plot and one of its quarters give one snapshot', () => {
  expect(resolveTreatedPlots([gala.id, orchard.id], [orchard, gala], [])).toMatchObject([
    { name: 'Sad', areaHa: '6' },
  ]);
});

test('the snapshot of a quarter stores the location that it inherits', () => {
  const plots = [{ ...orchard, parcelIds: ['141201_1.0001.5'], aidFieldLabel: 'A' }, gala];

  expect(resolveTreatedPlots([gala.id], plots, [])).toMatchObject([
    { name: 'Gala', parcelIds: ['141201_1.0001.5'], aidFieldLabel: 'A' },
  ]);
});

test('a kept snapshot survives replanting', () => {
  const replantedPlot = { ...orchard, crop: 'grusza', areaHa: '3' };

  expect(
    resolveTreatedPlots([orchard.id], [replantedPlot], [buildTreatedPlot(orchard)]),
  ).toMatchObject([{ crop: 'jabłoń', areaHa: '6' }]);
});

test('a kept snapshot survives the deletion of its plot', () => {
  expect(resolveTreatedPlots([orchard.id], [], [buildTreatedPlot(orchard)])).toMatchObject([
    { name: 'Sad' },
  ]);
});

test('adding the parent replaces the kept snapshot of its quarter', () => {
  expect(
    resolveTreatedPlots([gala.id, orchard.id], [orchard, gala], [buildTreatedPlot(gala)]),
  ).toMatchObject([{ name: 'Sad' }]);
});

describe('two snapshots that share a plot id', () => {
  const snapshots = [
    buildTreatedPlot(orchard, { areaHa: '1' }),
    buildTreatedPlot(orchard, { areaHa: '2', name: 'Stary sad' }),
  ];

  test('are both kept while their total area is unchanged', () => {
    expect(applyTreatedAreas(snapshots, new Map([[orchard.id, '3']]))).toEqual(snapshots);
  });

  test('become one when the area changes', () => {
    expect(applyTreatedAreas(snapshots, new Map([[orchard.id, '4']]))).toMatchObject([
      { areaHa: '4' },
    ]);
  });
});

test('refreshing a plan takes current names and keeps its treated area', () => {
  const contractor = buildContractor({ name: 'Jan Kowalski' });
  const product = buildMyProduct({
    id: 'score-250-ec',
    name: 'Score',
    labelValues: [{ crop: 'grusza', phiDays: 14, maxApplications: null }],
  });
  const plan = buildTreatment(
    [orchard],
    { treatedPlots: [buildTreatedPlot(orchard, { areaHa: '0.8' })] },
    { contractorId: contractor.id },
  );

  const { treatment } = refreshSnapshots(plan, {
    plots: [{ ...orchard, crop: 'grusza' }],
    products: [product],
    contractors: [contractor],
  });

  expect(treatment).toMatchObject({
    contractorName: 'Jan Kowalski',
    treatedPlots: [{ crop: 'grusza', areaHa: '0.8' }],
    productLines: [{ productName: 'Score', phiDays: 14 }],
  });
});
