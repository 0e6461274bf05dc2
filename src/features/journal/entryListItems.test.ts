import { buildEntry } from '@/test/factories';

import { buildEntryListItems } from './entryListItems';

const entries = [
  buildEntry({ id: 'evening', date: '2027-05-13T17:00:00.000Z' }),
  buildEntry({ id: 'morning', date: '2027-05-13T04:00:00.000Z' }),
  buildEntry({ id: 'monday', date: '2027-05-10T04:00:00.000Z' }),
];

test('puts a heading before the first entry of each day', () => {
  expect(buildEntryListItems(entries, 10)).toMatchObject([
    { kind: 'day', day: '2027-05-13' },
    { key: 'evening', isFirstOfDay: true, isLastOfDay: false },
    { key: 'morning', isFirstOfDay: false, isLastOfDay: true },
    { kind: 'day', day: '2027-05-10' },
    { key: 'monday', isFirstOfDay: true, isLastOfDay: true },
  ]);
});

test('omits the entries beyond windowSize', () => {
  expect(buildEntryListItems(entries, 1).map(({ key }) => key)).toEqual(['2027-05-13', 'evening']);
});
