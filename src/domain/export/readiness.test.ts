import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { assessReadiness } from './readiness';
import { createExportScope } from './scope';

const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });
const product = buildMyProduct({ id: 'score-250-ec', permitNo: null });
const fertiliser = buildMyProduct({ name: 'Mocznik', kind: 'fertiliser', permitNo: null });

function assess(entries, plots = [plot]) {
  return assessReadiness(
    createExportScope(
      { entries, plots, products: [product, fertiliser], contractors: [] },
      { kind: 'statutory', fromDay: '2027-01-01', toDay: '2027-12-31', plotIds: [] },
    ),
  );
}

function buildSpray(line, detail = {}) {
  return buildTreatment([plot], { productLines: [buildProductLine(line)], ...detail });
}

test('counts a treatment with several gaps as one incomplete treatment', () => {
  const readiness = assess([buildSpray({}), buildSpray({ reason: null, permitNo: null })]);

  expect(readiness).toMatchObject({ treatmentCount: 2, completeCount: 1 });
});

test.each([
  ['waterRate', 'entries', buildSpray({ dose: '150', doseUnit: 'ml/100l' }, { waterLHa: null })],
  ['reason', 'entries', buildSpray({ reason: null })],
  ['treatedQuantity', 'entries', buildSpray({ doseUnit: 'g/m3' })],
  ['doseUnit', 'entries', buildSpray({ doseUnit: '%', productName: 'Siarkol' })],
  ['plot', 'entries', buildTreatment([])],
  ['permitNo', 'products', buildSpray({ permitNo: null })],
  ['permitNo', 'entries', buildSpray({ permitNo: null, productRef: 'deleted' })],
])('reports a missing %s with a target in %s', (field, kind, entry) => {
  expect(assess([entry]).gaps).toMatchObject([{ field, target: { kind } }]);
});

test('does not require a water rate for a dose per hectare', () => {
  expect(assess([buildSpray({}, { waterLHa: null })]).gaps).toEqual([]);
});

test('requires neither a permit nor a reason for a fertiliser in the tank mix', () => {
  const spray = buildSpray({ productRef: fertiliser.id, permitNo: null, reason: null });

  expect(assess([spray]).gaps).toEqual([]);
});

test('reports a missing EPPO code for a crop outside the catalog', () => {
  const customPlot = { ...plot, crop: 'Mieszanka własna', eppoCode: null };

  const { gaps } = assess([buildTreatment([customPlot])], [customPlot]);

  expect(gaps).toMatchObject([{ field: 'eppoCode', target: { kind: 'plots', id: plot.id } }]);
});

test('groups the missing parcel ids of quarters under their plot', () => {
  const orchard = buildPlot({ name: 'Sad' });
  const quarters = [buildPlot({ parentId: orchard.id }), buildPlot({ parentId: orchard.id })];

  const { gaps } = assess(
    [buildTreatment(quarters), buildTreatment(quarters)],
    [orchard, ...quarters],
  );

  expect(gaps.map(({ field, target, entries }) => [field, target.name, entries.length])).toEqual([
    ['parcelId', 'Sad', 2],
  ]);
});
