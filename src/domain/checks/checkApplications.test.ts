import {
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatedPlot,
  buildTreatment,
} from '@/test/factories';

import { checkApplications, indexApplications } from './checkApplications';

const orchard = buildPlot({ name: 'Sad' });
const gala = buildPlot({ name: 'Gala', parentId: orchard.id });
const ligol = buildPlot({ name: 'Ligol', parentId: orchard.id });
const limitedProduct = buildMyProduct({
  labelValues: [{ crop: 'jabłoń', phiDays: null, maxApplications: 2 }],
});

function runCheck(plot, entries, { product = limitedProduct, checkedEntryId = 'new' } = {}) {
  const index = indexApplications(
    entries,
    ({ productRef }) => productRef === 'score-250-ec',
    checkedEntryId,
  );
  return checkApplications(
    { product, registerProduct: null },
    [buildTreatedPlot(plot)],
    [orchard, gala, ligol],
    index,
  );
}

test('passes the last allowed application', () => {
  expect(runCheck(gala, [buildTreatment([gala])])).toEqual({
    status: 'ok',
    plotName: 'Gala',
    applicationCount: 2,
    maxApplications: 2,
  });
});

test('counts the treatments of a plot for its quarter', () => {
  expect(runCheck(gala, [buildTreatment([gala]), buildTreatment([orchard])])).toMatchObject({
    status: 'warning',
    applicationCount: 3,
  });
});

test('does not count the treatments of a sibling quarter', () => {
  expect(runCheck(gala, [buildTreatment([ligol]), buildTreatment([ligol])]).applicationCount).toBe(
    1,
  );
});

test('does not add up separate treatments of the quarters of a plot', () => {
  expect(
    runCheck(orchard, [buildTreatment([gala]), buildTreatment([ligol])]).applicationCount,
  ).toBe(2);
});

test('counts once a treatment of a plot and its quarter', () => {
  expect(runCheck(gala, [buildTreatment([orchard, gala])]).applicationCount).toBe(2);
});

test('does not count plans or other products', () => {
  const entries = [
    buildTreatment([gala], {}, { status: 'planned' }),
    buildTreatment([gala], { productLines: [buildProductLine({ productRef: 'delan' })] }),
  ];

  expect(runCheck(gala, entries).applicationCount).toBe(1);
});

test('counts an edited treatment once', () => {
  const entry = buildTreatment([gala]);

  expect(runCheck(gala, [entry], { checkedEntryId: entry.id }).applicationCount).toBe(1);
});

test('answers unknown without a limit', () => {
  expect(runCheck(gala, [], { product: buildMyProduct() })).toEqual({ status: 'unknown' });
});
