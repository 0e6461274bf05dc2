import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { checkDose, listOfferedDoses } from './checkDose';

function buildUse(value, unit, overrides = {}) {
  return buildRegisterUse({ dose: `${value} ${unit}`, maxDoses: [{ value, unit }], ...overrides });
}

function runCheck(uses, dose, doseUnit, input = {}) {
  return checkDose(buildRegisterProduct({ uses }), {
    dose: { dose, doseUnit },
    waterLHa: null,
    crops: ['jabłoń'],
    reason: null,
    ...input,
  });
}

describe('a maximum of 2.5 l/ha', () => {
  const uses = [buildUse('2.5', 'l/ha', { dose: 'Maksymalna: 2,5 l/ha, zalecana: 1,5-2,5 l/ha' })];

  test('passes 2.5 l/ha', () => {
    expect(runCheck(uses, '2.5', 'l/ha')).toEqual({ status: 'ok' });
  });

  test('warns about 2.6 l/ha', () => {
    expect(runCheck(uses, '2.6', 'l/ha')).toEqual({
      status: 'warning',
      crop: 'jabłoń',
      limit: { value: '2.5', unit: 'l/ha' },
    });
  });

  test('converts millilitres before comparing', () => {
    expect(runCheck(uses, '2500', 'ml/ha').status).toBe('ok');
  });

  test('converts a concentration through the water rate', () => {
    expect(runCheck(uses, '300', 'ml/100l', { waterLHa: '1000' }).status).toBe('warning');
  });

  test('answers unknown for a concentration without a water rate', () => {
    expect(runCheck(uses, '300', 'ml/100l')).toMatchObject({
      status: 'unknown',
      cause: 'noWaterRate',
    });
  });

  test('answers unknown for a concentration with a water rate of zero', () => {
    expect(runCheck(uses, '300', 'ml/100l', { waterLHa: '0' }).status).toBe('unknown');
  });

  test('does not compare kilograms with litres', () => {
    expect(runCheck(uses, '9', 'kg/ha')).toMatchObject({
      status: 'unknown',
      cause: 'otherMeasure',
    });
  });

  test('ignores the uses for another crop', () => {
    expect(runCheck(uses, '9', 'l/ha', { crops: ['wiśnia'] }).status).toBe('unknown');
  });
});

test('answers unknown with the register text when no limit was parsed', () => {
  const uses = [buildRegisterUse({ dose: '0,5 l na 10 000 m2 LWA', maxDoses: [] })];

  expect(runCheck(uses, '0.1', 'l/ha')).toEqual({
    status: 'unknown',
    cause: 'noLimit',
    registerTexts: ['0,5 l na 10 000 m2 LWA'],
  });
});

test('answers unknown when only some applicable uses have a limit', () => {
  const uses = [buildUse('1', 'l/ha'), buildRegisterUse({ maxDoses: [] })];

  expect(runCheck(uses, '2', 'l/ha').status).toBe('unknown');
});

describe('limits of 0.125 and 0.2 kg/ha for two threats', () => {
  const uses = [
    buildUse('0.125', 'kg/ha', { threat: 'mszyce' }),
    buildUse('0.2', 'kg/ha', { threat: 'owocówka jabłkóweczka, bawełnica korówka' }),
  ];

  test.each([
    ['0.125', 'ok'],
    ['0.15', 'unknown'],
    ['0.2', 'unknown'],
    ['0.21', 'warning'],
  ])('%s kg/ha without a threat is %s', (dose, expectedStatus) => {
    expect(runCheck(uses, dose, 'kg/ha').status).toBe(expectedStatus);
  });

  test('names the threats of each dose when it cannot choose between them', () => {
    expect(runCheck(uses, '0.15', 'kg/ha').registerTexts).toEqual([
      'jabłoń · mszyce\n0.125 kg/ha',
      'jabłoń · owocówka jabłkóweczka, bawełnica korówka\n0.2 kg/ha',
    ]);
  });

  test.each([
    ['mszyce', 'warning'],
    ['Bawełnica korówka', 'ok'],
    ['przerzedzanie', 'unknown'],
  ])('0.2 kg/ha for "%s" is %s', (reason, expectedStatus) => {
    expect(runCheck(uses, '0.2', 'kg/ha', { reason }).status).toBe(expectedStatus);
  });
});

test('warns when the dose is above the limit of one of several crops', () => {
  const uses = [buildUse('2', 'l/ha'), buildUse('1', 'l/ha', { crop: 'grusza' })];

  expect(runCheck(uses, '1.5', 'l/ha', { crops: ['jabłoń', 'grusza'] })).toMatchObject({
    status: 'warning',
    crop: 'grusza',
  });
});

describe('the offered doses', () => {
  const product = buildRegisterProduct({
    uses: [
      buildUse('0.2', 'l/ha', { threat: 'mączniak jabłoni' }),
      buildUse('150', 'ml/ha'),
      buildUse('1', 'l/ha', { crop: 'wiśnia' }),
    ],
  });

  function listDoseValues(crops, reason = null) {
    return listOfferedDoses(product, { crops, reason, waterLHa: null }).map(({ value }) => value);
  }

  test('are those of the crop, lowest first', () => {
    expect(listDoseValues(['jabłoń'])).toEqual(['150', '0.2']);
  });

  test('are narrowed by the reason', () => {
    expect(listDoseValues(['jabłoń'], 'mączniak jabłoni')).toEqual(['0.2']);
  });

  test('leave out a dose above the limit of another treated crop', () => {
    expect(listDoseValues(['jabłoń', 'wiśnia'])).toEqual(['150', '0.2']);
  });
});
