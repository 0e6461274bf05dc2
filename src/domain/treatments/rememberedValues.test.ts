import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import {
  findLastProductUse,
  findLastSpray,
  listRecentEntries,
  sortPlotsByRecentUse,
} from './rememberedValues';

const apples = buildPlot();
const cherries = buildPlot({ crop: 'wiśnia' });
const product = buildMyProduct({ id: 'score-250-ec' });
const appleSpray = buildTreatment([apples]);
const cherrySpray = buildTreatment([cherries], {
  productLines: [buildProductLine({ dose: '0.5', reason: 'monilioza' })],
});

test('recent entries leave out later days and cancelled entries', () => {
  const laterPlan = buildTreatment(
    [apples],
    {},
    { status: 'planned', date: '2027-06-01T06:00:00.000Z' },
  );
  const cancelledPlan = buildTreatment([apples], {}, { status: 'cancelled' });

  expect(listRecentEntries([laterPlan, cancelledPlan, appleSpray], '2027-05-13')).toEqual([
    appleSpray,
  ]);
});

test('the last spray is a done protection treatment', () => {
  const entries = [
    buildTreatment([apples], {}, { status: 'planned' }),
    buildTreatment([apples], { kind: 'fertilising' }),
    appleSpray,
  ];

  expect(findLastSpray(entries)).toBe(appleSpray);
});

test('the remembered line comes from the same crop', () => {
  expect(findLastProductUse([cherrySpray, appleSpray], product, ['jabłoń']).line).toMatchObject({
    dose: '0.2',
    reason: 'parch jabłoni',
  });
});

test('a line from another crop comes without its reason', () => {
  expect(findLastProductUse([cherrySpray], product, ['jabłoń']).line).toMatchObject({
    dose: '0.5',
    reason: null,
  });
});

test('recently used plots sort first', () => {
  expect(sortPlotsByRecentUse([apples, cherries], [cherrySpray])).toEqual([cherries, apples]);
});
