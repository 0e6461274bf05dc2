import {
  buildEntry,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatment,
} from '@/test/factories';

import { compareEntries } from './entries';
import {
  EMPTY_FILTER,
  filterEntries,
  isFilterActive,
  listCropOptions,
  listProductOptions,
} from './filters';

const orchard = buildPlot({ id: 'orchard', name: 'Sad pod lasem' });
const gala = buildPlot({ id: 'gala', parentId: 'orchard', name: 'Gala' });
const ligol = buildPlot({ id: 'ligol', parentId: 'orchard', name: 'Ligol' });
const cherries = buildPlot({ id: 'cherries', name: 'Przy drodze', crop: 'wiśnia' });
const context = {
  plots: [orchard, gala, ligol, cherries],
  products: [buildMyProduct({ id: 'my-score', registerId: 'register-score' })],
  labelsByReference: new Map([
    ['cherries', 'Przy drodze'],
    ['mowing', 'Koszenie'],
    ['nowak', 'Łukasz Nowak'],
  ]),
  today: '2027-05-13',
};

function buildSpray(id, plots, productRefs = ['my-score'], overrides = {}) {
  const productLines = productRefs.map((productRef) => buildProductLine({ productRef }));
  return buildTreatment(plots, { productLines }, { id, ...overrides });
}

function listMatchingIds(entries, filter) {
  const sortedEntries = [...entries].sort(compareEntries);
  return filterEntries(sortedEntries, { ...EMPTY_FILTER, ...filter }, context)
    .map(({ id }) => id)
    .sort();
}

test('returns the same array for an empty filter', () => {
  const entries = [buildEntry()];

  expect(filterEntries(entries, EMPTY_FILTER, context)).toBe(entries);
});

test('treats a blank query as inactive', () => {
  expect(isFilterActive({ ...EMPTY_FILTER, query: '  ' })).toBe(false);
});

test('matches a product in any line, by its own id or its register id', () => {
  const entries = [
    buildSpray('mix', [gala], ['delan', 'my-score']),
    buildSpray('register', [gala], ['register-score']),
    buildSpray('other', [gala], ['delan']),
    buildEntry({ id: 'note' }),
  ];

  expect(listMatchingIds(entries, { productKeys: ['register-score'] })).toEqual([
    'mix',
    'register',
  ]);
});

describe('plot facet', () => {
  const entries = [orchard, gala, ligol, cherries].map((plot) => buildSpray(plot.id, [plot]));

  test("includes a plot's quarters", () => {
    expect(listMatchingIds(entries, { plotIds: ['orchard'] })).toEqual([
      'gala',
      'ligol',
      'orchard',
    ]);
  });

  test("includes a quarter's parent and excludes its siblings", () => {
    expect(listMatchingIds(entries, { plotIds: ['gala'] })).toEqual(['gala', 'orchard']);
  });
});

describe('crop facet', () => {
  test('uses the crop recorded in a treatment of a replanted plot', () => {
    const entries = [
      buildSpray('old', [{ ...cherries, crop: 'Śliwa' }]),
      buildSpray('new', [cherries]),
    ];

    expect(listMatchingIds(entries, { cropKeys: ['sliwa'] })).toEqual(['old']);
  });

  test("uses a harvest's own crop and a note's plot", () => {
    const entries = [
      buildEntry({
        id: 'harvest',
        type: 'harvest',
        plotIds: ['gala'],
        harvest: { crop: 'Wiśnia', quantity: '1', unit: 't' },
      }),
      buildEntry({ id: 'note', plotIds: ['cherries'] }),
      buildEntry({ id: 'other', plotIds: ['gala'] }),
    ];

    expect(listMatchingIds(entries, { cropKeys: ['wisnia'] })).toEqual(['harvest', 'note']);
  });
});

test('requires every active facet to match', () => {
  const entries = [
    buildSpray('match', [gala]),
    buildSpray('plot', [cherries]),
    buildEntry({ id: 'type', plotIds: ['gala'] }),
  ];

  expect(listMatchingIds(entries, { types: ['treatment', 'harvest'], plotIds: ['gala'] })).toEqual([
    'match',
  ]);
});

test("applies a date range to the entry's own wall clock", () => {
  const entries = [
    buildEntry({ id: 'new-year', date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 }),
    buildEntry({ id: 'old-year', date: '2026-12-31T22:30:00.000Z', utcOffsetMinutes: 60 }),
  ];

  expect(listMatchingIds(entries, { fromDay: '2027-01-01', toDay: '2027-01-01' })).toEqual([
    'new-year',
  ]);
});

test('counts only plans before today as overdue', () => {
  const entries = [
    buildEntry({ id: 'overdue', status: 'planned', date: '2027-05-12T10:00:00.000Z' }),
    buildEntry({ id: 'today', status: 'planned', date: '2027-05-13T02:00:00.000Z' }),
    buildEntry({ id: 'done', date: '2027-05-12T10:00:00.000Z' }),
  ];

  expect(listMatchingIds(entries, { isOverdueOnly: true })).toEqual(['overdue']);
});

describe('text search', () => {
  const entries = [
    buildSpray('spray', [cherries]),
    buildEntry({ id: 'note', notes: 'Żółte liście' }),
    buildEntry({
      id: 'mowing',
      type: 'fieldwork',
      notes: null,
      contractorId: 'nowak',
      fieldWork: { workType: 'mowing', otherLabel: null, hours: null },
    }),
  ];

  test.each([
    ['ZOLTE', ['note']],
    ['parch', ['spray']],
    ['score drodze', ['spray']],
    ['lukasz koszenie', ['mowing']],
    ['score liście', []],
  ])('"%s" matches %j', (query, expectedIds) => {
    expect(listMatchingIds(entries, { query })).toEqual(expectedIds);
  });
});

test('listProductOptions counts an entry once for a product', () => {
  const entries = [
    buildSpray('a', [gala], ['my-score', 'register-score']),
    buildSpray('b', [gala]),
  ];

  expect(listProductOptions(entries, context.products)).toEqual([
    { key: 'register-score', name: 'Score 250 EC', entryCount: 2 },
  ]);
});

test('listCropOptions merges the spellings of one crop', () => {
  const entries = [buildSpray('a', [gala, ligol]), buildSpray('b', [{ ...gala, crop: 'Apple' }])];

  expect(listCropOptions(entries, context.plots)).toEqual([
    { key: 'jablon', name: 'jabłoń', entryCount: 2 },
  ]);
});
