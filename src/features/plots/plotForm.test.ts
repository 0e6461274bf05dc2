import * as v from 'valibot';

import { validateWithSchema } from '@/src/core/validation';
import { buildPlot } from '@/test/factories';

import { createPlotSchema, getPlotFormValues } from './plotForm';

function parseForm(source, changes = {}) {
  const fullSource = { areaUnit: 'ha', language: 'pl', ...source };
  return v.parse(createPlotSchema(fullSource), { ...getPlotFormValues(fullSource), ...changes });
}

function getErrors(changes) {
  const source = { plot: buildPlot(), areaUnit: 'ha', language: 'pl' };
  return validateWithSchema(createPlotSchema(source), { ...getPlotFormValues(source), ...changes });
}

test('stores 35 ares as 0.35 ha', () => {
  expect(parseForm({ plot: buildPlot(), areaUnit: 'a' }, { area: '35' }).areaHa).toBe('0.35');
});

test.each([
  ['ha', '0,35'],
  ['a', '35'],
])('shows 0.35 ha in the unit %s as "%s"', (areaUnit, expectedText) => {
  const plot = buildPlot({ areaHa: '0.35' });

  expect(getPlotFormValues({ plot, areaUnit, language: 'pl' }).area).toBe(expectedText);
});

test.each(['0.35', '0.123456789', '25000'])(
  'keeps an unchanged area of %s ha across units',
  (areaHa) => {
    const savedPlot = ['a', 'ha', 'a'].reduce(
      (plot, areaUnit) => ({ ...plot, ...parseForm({ plot, areaUnit }) }),
      buildPlot({ areaHa }),
    );

    expect(savedPlot.areaHa).toBe(areaHa);
  },
);

test('keeps untouched statutory fields exactly as stored', () => {
  const statutoryFields = {
    parcelIds: ['12, obręb Wola'],
    aidFieldLabel: 'A1',
    eppoCode: 'mabsd?',
  };

  expect(parseForm({ plot: buildPlot(statutoryFields) }, { name: 'Sad' })).toMatchObject(
    statutoryFields,
  );
});

test("gives a new quarter its parent's crop and parcels", () => {
  const parent = buildPlot({ parcelIds: ['141201_1.0001.12'] });

  expect(parseForm({ parent }, { name: 'Gala', area: '1' })).toMatchObject({
    crop: 'jabłoń',
    eppoCode: 'MABSD',
    parcelIds: ['141201_1.0001.12'],
  });
});

test('accepts a parcel id of another form', () => {
  expect(parseForm({ plot: buildPlot() }, { parcelIds: 'dz. 12/3' }).parcelIds).toEqual([
    'dz. 12/3',
  ]);
});

test.each([
  ['name', ' ', 'Uzupełnij to pole.'],
  ['name', 'x'.repeat(61), 'Za długi tekst. Limit znaków: 60.'],
  ['area', '0', 'Wpisz liczbę większą od zera.'],
  ['area', '1,2,3', 'Wpisz liczbę, np. 2,5.'],
  ['crop', '', 'Wybierz uprawę.'],
  ['eppoCode', 'jabłoń', 'Kod ma 5 lub 6 liter albo cyfr, np. MABSD.'],
])('rejects the %s "%s"', (field, text, expectedMessage) => {
  expect(getErrors({ [field]: text })).toEqual({ [field]: expectedMessage });
});
