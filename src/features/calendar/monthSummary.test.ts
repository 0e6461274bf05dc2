import { buildEntry } from '@/test/factories';

import { addMonths, listDayDots, summarizeMonth } from './monthSummary';

test('counts done and planned entries and skips cancelled ones', () => {
  const entries = ['done', 'done', 'planned', 'cancelled'].map((status) => buildEntry({ status }));

  expect([...summarizeMonth(entries, '2027-05')]).toEqual([
    ['2027-05-13', { doneCount: 2, plannedCount: 1 }],
  ]);
});

test.each([
  ['2027-01', ['2027-01-01']],
  ['2026-12', []],
])(
  'an entry made on 2027-01-01 at 00:30 in Warsaw marks, in %s, the days %j',
  (month, expectedDays) => {
    const entry = buildEntry({ date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 });

    expect([...summarizeMonth([entry], month).keys()]).toEqual(expectedDays);
  },
);

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
])('addMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  [1, 1, ['done', 'planned']],
  [5, 0, ['done', 'done', 'done']],
  [5, 1, ['done', 'done', 'planned']],
  [1, 5, ['done', 'planned', 'planned']],
])('%i done and %i planned entries give the dots %j', (doneCount, plannedCount, expectedDots) => {
  expect(listDayDots({ doneCount, plannedCount })).toEqual(expectedDots);
});
