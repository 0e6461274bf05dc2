import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { compareEntries } from '../entries';
import { checkHarvest, getPlotHarvestDate, indexHarvestDates } from './harvestDates';

const orchard = buildPlot();
const gala = buildPlot({ parentId: orchard.id });
const ligol = buildPlot({ parentId: orchard.id });
const cherries = buildPlot({ crop: 'wiśnia' });
const plots = [orchard, gala, ligol, cherries];

function buildSpray(plot, day, intervals, overrides = {}) {
  const productLines = intervals.map((phiDays) => buildProductLine({ phiDays }));
  return buildTreatment([plot], { productLines }, { date: `${day}T06:00:00.000Z`, ...overrides });
}

function runCheck(plot, entries, harvestDay, products = [], time = '23:59') {
  const index = indexHarvestDates(
    entries.sort(compareEntries),
    { plots, products },
    { day: harvestDay, time },
  );
  return checkHarvest(getPlotHarvestDate(plot, plots, index), harvestDay);
}

describe('a spray on 2027-08-25 with intervals of 7 and 14 days', () => {
  const entries = [buildSpray(gala, '2027-08-25', [7, 14])];

  test('warns about a harvest on 09-07', () => {
    expect(runCheck(gala, entries, '2027-09-07')).toEqual({
      status: 'warning',
      earliestDay: '2027-09-08',
      isLowerBound: false,
    });
  });

  test('passes a harvest on 09-08', () => {
    expect(runCheck(gala, entries, '2027-09-08')).toEqual({ status: 'ok' });
  });

  test('passes a harvest before the spray', () => {
    expect(runCheck(gala, entries, '2027-08-24')).toEqual({ status: 'ok' });
  });

  test('passes a harvest earlier on the day of the spray', () => {
    expect(runCheck(gala, entries, '2027-08-25', [], '07:59')).toEqual({ status: 'ok' });
  });

  test('warns about a harvest later on the day of the spray', () => {
    expect(runCheck(gala, entries, '2027-08-25', [], '08:00').status).toBe('warning');
  });

  test("counts for the quarter's plot", () => {
    expect(runCheck(orchard, entries, '2027-09-07').status).toBe('warning');
  });

  test('does not count for a sibling quarter', () => {
    expect(runCheck(ligol, entries, '2027-09-07').status).toBe('ok');
  });
});

test('a spray of a plot covers its quarters', () => {
  expect(runCheck(gala, [buildSpray(orchard, '2027-08-25', [14])], '2027-09-07').status).toBe(
    'warning',
  );
});

test('an older spray with a longer interval sets the date', () => {
  const entries = [buildSpray(gala, '2027-08-01', [60]), buildSpray(gala, '2027-08-25', [7])];

  expect(runCheck(gala, entries, '2027-09-07').earliestDay).toBe('2027-09-30');
});

test('a planned spray sets no date', () => {
  expect(
    runCheck(gala, [buildSpray(gala, '2027-08-25', [14], { status: 'planned' })], '2027-08-26')
      .status,
  ).toBe('ok');
});

test('a product without an interval makes the known date a lower bound', () => {
  expect(
    runCheck(gala, [buildSpray(gala, '2027-08-25', [14, null])], '2027-09-07').isLowerBound,
  ).toBe(true);
});

test('a product without an interval makes the answer unknown after the known date', () => {
  expect(runCheck(gala, [buildSpray(gala, '2027-08-25', [14, null])], '2027-10-01')).toEqual({
    status: 'unknown',
  });
});

test("last season's missing interval does not affect this season", () => {
  expect(runCheck(gala, [buildSpray(gala, '2026-10-25', [null])], '2027-09-07')).toEqual({
    status: 'ok',
  });
});

test('a known interval runs across the new year', () => {
  expect(runCheck(gala, [buildSpray(gala, '2026-12-28', [14])], '2027-01-05').earliestDay).toBe(
    '2027-01-11',
  );
});

test('an interval typed after the spray fills in the missing one', () => {
  const product = buildMyProduct({
    id: 'score-250-ec',
    labelValues: [{ crop: 'jabłoń', phiDays: 14, maxApplications: null }],
  });

  expect(
    runCheck(gala, [buildSpray(gala, '2027-08-25', [null])], '2027-09-07', [product]).earliestDay,
  ).toBe('2027-09-08');
});

test('a fertiliser in the tank needs no interval', () => {
  const product = buildMyProduct({ id: 'score-250-ec', kind: 'fertiliser' });

  expect(
    runCheck(gala, [buildSpray(gala, '2027-08-25', [null])], '2027-08-26', [product]).status,
  ).toBe('ok');
});

test('a treatment without plot snapshots takes the interval of the current crop', () => {
  const product = buildMyProduct({ labelValues: [{ crop: 'jabłoń', phiDays: 14 }] });
  const spray = buildTreatment([gala], { treatedPlots: [] }, { date: '2027-08-25T06:00:00.000Z' });

  expect(runCheck(gala, [spray], '2027-09-07', [product]).earliestDay).toBe('2027-09-08');
});

describe('one spray of apples and cherries', () => {
  function runCropCheck(plot, phiDays, labelValues) {
    const spray = buildTreatment(
      [gala, cherries],
      { productLines: [buildProductLine({ phiDays })] },
      { date: '2027-06-01T06:00:00.000Z' },
    );
    return runCheck(plot, [spray], '2027-06-10', [buildMyProduct({ labelValues })]);
  }

  test.each([
    ['apples', gala, '2027-06-29'],
    ['cherries', cherries, '2027-06-15'],
  ])('gives the %s their own interval', (_name, plot, expectedDay) => {
    const labelValues = [
      { crop: 'jabłoń', phiDays: 28 },
      { crop: 'wiśnia', phiDays: 14 },
    ];

    expect(runCropCheck(plot, 28, labelValues).earliestDay).toBe(expectedDay);
  });

  test.each([
    ['apples', 'warning', gala],
    ['cherries', 'unknown', cherries],
  ])('with an interval for apples only, a harvest of %s is %s', (_name, expectedStatus, plot) => {
    expect(runCropCheck(plot, null, [{ crop: 'jabłoń', phiDays: 28 }]).status).toBe(expectedStatus);
  });
});
