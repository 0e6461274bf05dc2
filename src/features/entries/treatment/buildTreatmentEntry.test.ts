import * as v from 'valibot';

import { getFormatter } from '@/src/core/formatter';
import { validateWithSchema } from '@/src/core/validation';
import {
  buildContractor,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatedPlot,
  buildTreatment,
} from '@/test/factories';
import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { buildTreatmentEntry } from './buildTreatmentEntry';
import { getTreatmentValues, treatmentSchema } from './treatmentValues';

const plot = buildPlot();
const product = buildMyProduct({ id: 'score-250-ec' });

/** Opens `draft` in the editor's values, applies `changes` and builds the entry to save. */
function editTreatment(draft, changes = {}, overrides = {}) {
  const context = {
    draft,
    original: draft,
    areaUnit: 'ha',
    plots: [plot],
    products: [product],
    contractors: [],
    findRegisterProduct: () => null,
    ...overrides,
  };
  const values = getTreatmentValues(draft, context.plots, context.areaUnit, getFormatter('pl'));
  return buildTreatmentEntry(v.parse(treatmentSchema, { ...values, ...changes }), context);
}

test('a dose typed as "0,75" is saved as 0.75', () => {
  const entry = editTreatment(buildTreatment([plot]), {
    productLines: [buildProductLine({ dose: '0,75' })],
  });

  expect(entry.treatment.productLines[0].dose).toBe('0.75');
});

test('a dose typed as "1,2,3" is an error of that field', () => {
  const values = getTreatmentValues(buildTreatment([plot]), [plot], 'ha', getFormatter('pl'));

  const errors = validateWithSchema(treatmentSchema, {
    ...values,
    productLines: [buildProductLine({ dose: '1,2,3' })],
  });

  expect(errors).toEqual({ productLines: [{ dose: 'Wpisz liczbę, np. 2,5.' }] });
});

test('a treated area typed in ares is saved in hectares', () => {
  const entry = editTreatment(
    buildTreatment([plot]),
    { treatedAreas: { [plot.id]: '80' } },
    { areaUnit: 'a' },
  );

  expect(entry.treatment.treatedPlots[0].areaHa).toBe('0.8');
});

test('clearing a treated area restores the whole plot', () => {
  const draft = buildTreatment([plot], {
    treatedPlots: [buildTreatedPlot(plot, { areaHa: '0.8' })],
  });

  expect(
    editTreatment(draft, { treatedAreas: { [plot.id]: '' } }).treatment.treatedPlots[0].areaHa,
  ).toBe('2.5');
});

test('an edit on a device in another zone keeps the instant and the offset', () => {
  const draft = buildTreatment(
    [plot],
    {},
    { date: '2026-12-31T15:30:00.000Z', utcOffsetMinutes: 540 },
  );

  expect(editTreatment(draft, { notes: 'Poprawka' })).toMatchObject({
    date: '2026-12-31T15:30:00.000Z',
    utcOffsetMinutes: 540,
  });
});

describe('after the plot, product and contractor have changed', () => {
  const contractor = buildContractor({ name: 'Agro Nowak' });
  const currentRecords = {
    plots: [{ ...plot, name: 'Grusze', crop: 'grusza', areaHa: '3' }],
    products: [
      {
        ...product,
        name: 'Score',
        labelValues: ['jabłoń', 'grusza'].map((crop) => ({
          crop,
          phiDays: 28,
          maxApplications: null,
        })),
      },
    ],
    contractors: [contractor],
  };
  const doneEntry = buildTreatment(
    [plot],
    { contractorName: 'Jan Nowak', productLines: [buildProductLine({ phiDays: 14 })] },
    { contractorId: contractor.id },
  );

  test('editing a done treatment keeps its snapshots', () => {
    expect(editTreatment(doneEntry, { notes: 'Poprawka' }, currentRecords).treatment).toMatchObject(
      {
        contractorName: 'Jan Nowak',
        treatedPlots: [{ name: 'Sad za domem', crop: 'jabłoń', areaHa: '2.5' }],
        productLines: [{ productName: 'Score 250 EC', phiDays: 14 }],
      },
    );
  });

  test('editing a plan refreshes its snapshots', () => {
    expect(
      editTreatment({ ...doneEntry, status: 'planned' }, {}, currentRecords).treatment,
    ).toMatchObject({
      contractorName: 'Agro Nowak',
      treatedPlots: [{ name: 'Grusze', crop: 'grusza' }],
      productLines: [{ productName: 'Score', phiDays: 28 }],
    });
  });
});

test('moving a done treatment to another crop drops the interval of the old crop', () => {
  const cherries = buildPlot({ crop: 'wiśnia' });
  const draft = buildTreatment([plot], { productLines: [buildProductLine({ phiDays: 14 })] });

  const entry = editTreatment(draft, { plotIds: [cherries.id] }, { plots: [plot, cherries] });

  expect(entry.treatment.productLines[0].phiDays).toBeNull();
});

test("a new treatment takes the register's interval when the user has typed none", () => {
  const registerProduct = buildRegisterProduct({ uses: [buildRegisterUse({ phiDays: 21 })] });
  const overrides = {
    original: null,
    products: [{ ...product, registerId: 'r-100' }],
    findRegisterProduct: () => registerProduct,
  };

  expect(
    editTreatment(buildTreatment([plot]), {}, overrides).treatment.productLines[0].phiDays,
  ).toBe(21);
});

test("a line without a reason takes the entry's threat", () => {
  const draft = buildTreatment([plot], { productLines: [buildProductLine({ reason: null })] });

  expect(
    editTreatment(draft, { threatName: 'przerzedzanie' }).treatment.productLines[0].reason,
  ).toBe('przerzedzanie');
});

test("changing a done line's reason takes the register's interval for the new threat", () => {
  const line = buildProductLine({ reason: 'mszyce', phiDays: 14 });
  const uses = [
    buildRegisterUse({ threat: 'mszyce', phiDays: 14 }),
    buildRegisterUse({ phiDays: 28 }),
  ];

  const entry = editTreatment(
    buildTreatment([plot], { productLines: [line] }),
    { productLines: [{ ...line, reason: 'parch jabłoni' }] },
    {
      products: [{ ...product, registerId: 'r-100' }],
      findRegisterProduct: () => buildRegisterProduct({ uses }),
    },
  );

  expect(entry.treatment.productLines[0].phiDays).toBe(28);
});

test('editing a treatment without plot snapshots keeps its interval', () => {
  const productLines = [buildProductLine({ phiDays: 14 })];

  const entry = editTreatment(buildTreatment([plot], { treatedPlots: [], productLines }));

  expect(entry.treatment.productLines[0].phiDays).toBe(14);
});
