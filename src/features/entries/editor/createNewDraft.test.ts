import { getEntryDay } from '@/src/domain/entries';
import { buildContractor, buildMyProduct, buildPlot, buildTreatment } from '@/test/factories';

import { createNewDraft } from './createNewDraft';

const plot = buildPlot();
const contractor = buildContractor();
const lastSpray = buildTreatment(
  [plot],
  { sprayer: 'Wulkan 1000' },
  { contractorId: contractor.id },
);
const CONTEXT = {
  entries: [lastSpray],
  plots: [plot],
  products: [buildMyProduct({ id: 'score-250-ec' })],
  contractors: [contractor],
  now: { day: '2027-06-01', time: '06:15' },
  reminderLeadMin: 60,
};

test("a new treatment remembers the last spray's water rate, sprayer and contractor", () => {
  expect(createNewDraft({ type: 'treatment' }, CONTEXT)).toMatchObject({
    plotIds: [],
    contractorId: contractor.id,
    treatment: { waterLHa: '500', sprayer: 'Wulkan 1000', productLines: [] },
  });
});

test('a deleted contractor is not remembered', () => {
  expect(
    createNewDraft({ type: 'treatment' }, { ...CONTEXT, contractors: [] }).contractorId,
  ).toBeNull();
});

test('a repeat leaves out an archived plot', () => {
  const context = { ...CONTEXT, source: lastSpray, plots: [{ ...plot, archived: true }] };

  expect(createNewDraft({ repeatId: lastSpray.id }, context).plotIds).toEqual([]);
});

test("the calculator's values fill the draft, with the remembered reason", () => {
  const line = {
    productRef: 'score-250-ec',
    productName: 'Score 250 EC',
    dose: '0.15',
    doseUnit: 'l/ha',
  };
  const prefill = JSON.stringify({ plotIds: [plot.id], waterLHa: '400', productLines: [line] });

  expect(createNewDraft({ type: 'treatment', prefill }, CONTEXT)).toMatchObject({
    plotIds: [plot.id],
    treatment: {
      waterLHa: '400',
      productLines: [{ dose: '0.15', permitNo: 'R-100/2014', reason: 'parch jabłoni' }],
    },
  });
});

test('a malformed prefill gives a blank treatment', () => {
  expect(createNewDraft({ prefill: '{"plotIds":' }, CONTEXT).treatment.productLines).toEqual([]);
});

test.each(['2027-02-30', 'jutro', '0001-01-01'])(
  'the invalid day "%s" falls back to today',
  (day) => {
    expect(getEntryDay(createNewDraft({ type: 'note', day }, CONTEXT))).toBe('2027-06-01');
  },
);
