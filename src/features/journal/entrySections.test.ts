import { buildEntry } from '@/test/factories';

import { countLaterEntries, groupEntriesByDay } from './entrySections';

function buildMayEntries(dayNumbers) {
  return dayNumbers.map((dayNumber) => buildEntry({ date: `2027-05-${dayNumber}T06:00:00.000Z` }));
}

test('groupEntriesByDay starts a group at each new day', () => {
  const groups = groupEntriesByDay(buildMayEntries([13, 13, 10]));

  expect(groups.map(({ day, rows }) => [day, rows.length])).toEqual([
    ['2027-05-13', 2],
    ['2027-05-10', 1],
  ]);
});

describe('countLaterEntries', () => {
  test('returns 0 for three future entries', () => {
    expect(countLaterEntries(buildMayEntries([20, 15, 14, 13, 13]), '2027-05-13')).toBe(0);
  });

  test('counts all but the nearest two of more future entries', () => {
    expect(countLaterEntries(buildMayEntries([28, 25, 20, 15, 14, 13]), '2027-05-13')).toBe(3);
  });
});
