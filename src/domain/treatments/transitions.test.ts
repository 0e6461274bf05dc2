import { buildEntry } from '@/test/factories';

import { getEntryWallClock } from '../entries';
import { canChangeStatus, cancelEntry, markEntryDone, returnEntryToPlanned } from './transitions';

const plan = buildEntry({
  status: 'planned',
  date: '2027-05-14T06:00:00.000Z',
  reminderAt: '2027-05-14T05:00:00.000Z',
});
const doneEntry = { ...plan, status: 'done', reminderAt: null };

test.each([
  ['planned', 'done', true],
  ['planned', 'cancelled', true],
  ['done', 'planned', true],
  ['done', 'cancelled', false],
  ['cancelled', 'planned', false],
  ['cancelled', 'done', false],
])('the transition from %s to %s is allowed: %s', (fromStatus, toStatus, expected) => {
  expect(canChangeStatus(fromStatus, toStatus)).toBe(expected);
});

test('marking done clears the reminder and keeps the planned date', () => {
  expect(markEntryDone(plan)).toMatchObject({
    status: 'done',
    reminderAt: null,
    date: '2027-05-14T06:00:00.000Z',
  });
});

test('marking done at another time moves the entry', () => {
  expect(getEntryWallClock(markEntryDone(plan, { day: '2027-05-16', time: '19:05' }))).toEqual({
    day: '2027-05-16',
    time: '19:05',
  });
});

test('cancelling clears the reminder', () => {
  expect(cancelEntry(plan)).toMatchObject({ status: 'cancelled', reminderAt: null });
});

test('cancelling a done entry throws', () => {
  expect(() => cancelEntry(doneEntry)).toThrow('from "done" to "cancelled"');
});

test('returning a future entry to planned restores its reminder', () => {
  expect(returnEntryToPlanned(doneEntry, 30, new Date('2027-05-13T12:00:00Z')).reminderAt).toBe(
    '2027-05-14T05:30:00.000Z',
  );
});

test('returning a past entry to planned sets no reminder', () => {
  expect(
    returnEntryToPlanned(doneEntry, 30, new Date('2027-05-15T12:00:00Z')).reminderAt,
  ).toBeNull();
});
