import { buildEntry, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { compareVersions } from './compareVersions';

const plot = buildPlot({ name: 'Gala' });
const context = { plots: [plot], contractors: [], areaUnit: 'ha', language: 'pl' };

function buildSpray(...productLines) {
  return buildTreatment([plot], { productLines: productLines.map(buildProductLine) });
}

test('finds no difference between versions that differ only in ids and timestamps', () => {
  expect(compareVersions(buildSpray({}), buildSpray({}), context)).toEqual([]);
});

test('shows a changed dose under the name of its product', () => {
  expect(compareVersions(buildSpray({ dose: '0.375' }), buildSpray({}), context)).toEqual([
    { label: 'Score 250 EC', versionValue: '0,375\u00a0l/ha', currentValue: '0,2\u00a0l/ha' },
  ]);
});

test('shows an added product as one difference', () => {
  const current = buildSpray({}, { productName: 'Delan 700 WG', dose: '0.5', doseUnit: 'kg/ha' });

  expect(compareVersions(buildSpray({}), current, context)).toEqual([
    { label: 'Delan 700 WG', versionValue: null, currentValue: '0,5\u00a0kg/ha' },
  ]);
});

test('shows a pre-harvest interval of zero days as a value', () => {
  expect(compareVersions(buildSpray({ phiDays: 0 }), buildSpray({}), context)).toEqual([
    { label: 'Karencja w dniach: Score 250 EC', versionValue: '0', currentValue: null },
  ]);
});

test('shows a plot that was removed from a note', () => {
  expect(compareVersions(buildEntry({ plotIds: [plot.id] }), buildEntry(), context)).toEqual([
    { label: 'Pola', versionValue: 'Gala', currentValue: null },
  ]);
});
