import { addDays, getWallClock, toEntryDate } from './dates';
import { getFormatter } from './formatter';

test('reads an instant in the offset at which it was recorded', () => {
  expect(getWallClock('2026-12-31T23:30:00.000Z', 60)).toEqual({
    day: '2027-01-01',
    time: '00:30',
  });
});

test('stores a summer date with the summer offset', () => {
  expect(toEntryDate({ day: '2027-07-01', time: '08:00' })).toEqual({
    date: '2027-07-01T06:00:00.000Z',
    utcOffsetMinutes: 120,
  });
});

test('adds days across the change of clocks', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
});

test.each([
  ['2027-05-13', 'Dziś, 13 maja'],
  ['2027-05-02', '2 maja'],
  ['2026-05-02', '2 maja 2026'],
])('displays %p as %p on 13 May 2027', (day, expected) => {
  expect(getFormatter('pl').formatFriendlyDay(day, '2027-05-13')).toBe(expected);
});
