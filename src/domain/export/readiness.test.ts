import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { assessReadiness } from './readiness';
import { createExportScope } from './scope';

const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });
const product = buildMyProduct({ id: 'score-250-ec', permitNo: null });
const fertiliser = buildMyProduct({ name: 'Mocznik', kind: 'fertiliser', permitNo: null });

function assessEntries(entries, plots = [plot]) {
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
  const readiness = assessEntries([buildSpray({}), buildSpray({ reason: null, permitNo: null })]);

  expect(readiness).toMatchObject({ treatmentCount: 2, completeCount: 1 });
});

test.each([
  ['waterRate', 'entries', buildSpray({ dose: '150', doseUnit: 'ml/100l' }, { waterLHa: null })],
  ['waterRate', 'entries', buildSpray({ doseUnit: 'ml/100l' }, { waterLHa: '0' })],
  [
    'waterRate',
    'entries',
    buildSpray({ productRef: fertiliser.id, doseUnit: 'g/100l' }, { waterLHa: null }),
  ],
  ['doseBasis', 'entries', buildSpray({}, { useType: 'seed' })],
  ['doseBasis', 'entries', buildSpray({}, { treatedQuantity: '300', treatedQuantityUnit: 'm3' })],
  ['product', 'entries', buildTreatment([plot], { productLines: [] })],
  ['reason', 'entries', buildSpray({ reason: null })],
  ['treatedQuantity', 'entries', buildSpray({ doseUnit: 'g/m3' })],
  ['doseUnit', 'entries', buildSpray({ doseUnit: '%', productName: 'Siarkol' })],
  ['plot', 'entries', buildTreatment([])],
  ['permitNo', 'products', buildSpray({ permitNo: null })],
  ['permitNo', 'register', buildSpray({ permitNo: null, productRef: 'delan-700-wg' })],
  ['permitNo', 'entries', buildSpray({ permitNo: null, productRef: buildMyProduct().id })],
])('reports a missing %s with a target in %s', (field, kind, entry) => {
  expect(assessEntries([entry]).gaps).toMatchObject([{ field, target: { kind } }]);
});

test('does not require a water rate for a dose per hectare', () => {
  expect(assessEntries([buildSpray({}, { waterLHa: null })]).gaps).toEqual([]);
});

test('requires neither a permit nor a reason for a fertiliser in the tank mix', () => {
  const spray = buildSpray({ productRef: fertiliser.id, permitNo: null, reason: null });

  expect(assessEntries([spray]).gaps).toEqual([]);
});

test('counts a fertilising treatment with a protection product as incomplete', () => {
  expect(assessEntries([buildSpray({}, { kind: 'fertilising' })])).toMatchObject({
    treatmentCount: 1,
    completeCount: 0,
    gaps: [{ field: 'treatmentKind', target: { kind: 'entries', name: 'Score 250 EC' } }],
  });
});

test.each([
  ['a fertiliser alone', buildSpray({ productRef: fertiliser.id }, { kind: 'fertilising' })],
  ['a plan', buildTreatment([plot], {}, { status: 'planned' })],
])('does not count %s', (_name, entry) => {
  expect(assessEntries([entry]).treatmentCount).toBe(0);
});

test('reports a missing EPPO code for a crop outside the catalog', () => {
  const customPlot = { ...plot, crop: 'Mieszanka własna', eppoCode: null };

  const { gaps } = assessEntries([buildTreatment([customPlot])], [customPlot]);

  expect(gaps).toMatchObject([{ field: 'eppoCode', target: { kind: 'plots', id: plot.id } }]);
});

test('groups the missing parcel ids of quarters under their plot', () => {
  const orchard = buildPlot({ name: 'Sad' });
  const quarters = [buildPlot({ parentId: orchard.id }), buildPlot({ parentId: orchard.id })];

  const { gaps } = assessEntries(
    [buildTreatment(quarters), buildTreatment(quarters)],
    [orchard, ...quarters],
  );

  expect(gaps.map(({ field, target, entries }) => [field, target.name, entries.length])).toEqual([
    ['parcelId', 'Sad', 2],
  ]);
});
