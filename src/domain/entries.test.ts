import { buildEntry } from '@/test/factories';

import { compareEntries, getEntriesInRange, getEntriesInYear, getEntryDay } from './entries';

const entries = [
  '2027-05-01T10:00:00.000Z',
  '2026-12-31T23:30:00.000Z',
  '2027-05-03T10:00:00.000Z',
  '2027-05-02T10:00:00.000Z',
]
  .map((date) => buildEntry({ date, utcOffsetMinutes: 60 }))
  .sort(compareEntries);

test('includes both ends of a range, newest first', () => {
  expect(getEntriesInRange(entries, '2027-05-01', '2027-05-02').map(getEntryDay)).toEqual([
    '2027-05-02',
    '2027-05-01',
  ]);
});

test('leaves an entry made on 1 January at 00:30 out of the previous year', () => {
  expect(getEntriesInYear(entries, 2026)).toEqual([]);
});
