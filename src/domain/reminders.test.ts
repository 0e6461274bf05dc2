import { buildEntry } from '@/test/factories';

import {
  applyLeadChange,
  getDefaultReminderAt,
  getReminderWallClock,
  moveReminder,
  toReminderAt,
} from './reminders';

const NOW = new Date('2027-05-13T10:00:00.000Z');

function buildPlannedEntry(reminderAt) {
  return buildEntry({ status: 'planned', date: '2027-05-14T06:00:00.000Z', reminderAt });
}

test('a lead of 60 minutes puts the reminder one hour before the entry', () => {
  expect(getDefaultReminderAt('2027-05-14T08:00:00+02:00', 60)).toBe('2027-05-14T05:00:00.000Z');
});

test('a lead that spans the spring clock change is still 60 elapsed minutes', () => {
  const reminderAt = getDefaultReminderAt('2027-03-28T03:30:00+02:00', 60);

  expect(new Date(reminderAt)).toEqual(new Date('2027-03-28T01:30:00+01:00'));
});

test('moving an entry keeps the lead of its reminder', () => {
  const reminderAt = moveReminder(
    '2027-05-14T05:30:00.000Z',
    '2027-05-14T06:00:00.000Z',
    '2027-05-16T16:00:00.000Z',
  );

  expect(reminderAt).toBe('2027-05-16T15:30:00.000Z');
});

test('moving an entry without a reminder adds none', () => {
  expect(moveReminder(null, '2027-05-14T06:00:00.000Z', '2027-05-16T06:00:00.000Z')).toBeNull();
});

test('a new default lead moves a reminder that had the old default', () => {
  const entries = applyLeadChange([buildPlannedEntry('2027-05-14T05:00:00.000Z')], 60, 15, NOW);

  expect(entries.map(({ reminderAt }) => reminderAt)).toEqual(['2027-05-14T05:45:00.000Z']);
});

test('a new default lead leaves a reminder with its own lead', () => {
  expect(applyLeadChange([buildPlannedEntry('2027-05-14T04:00:00.000Z')], 60, 15, NOW)).toEqual([]);
});

test('a new default lead does not move a reminder into the past', () => {
  const entry = buildPlannedEntry('2027-05-14T05:00:00.000Z');

  expect(applyLeadChange([entry], 60, 1440, NOW)).toEqual([]);
});

test("a reminder on the evening before the clocks change shows that evening's time", () => {
  const entry = { date: '2027-03-28T06:00:00.000Z', utcOffsetMinutes: 120 };

  expect(getReminderWallClock('2027-03-27T19:00:00.000Z', entry).time).toBe('20:00');
});

test("a time typed for an entry from another time zone is read on the entry's clock", () => {
  const entry = { date: '2027-05-14T06:00:00.000Z', utcOffsetMinutes: 60 };

  expect(toReminderAt({ day: '2027-05-14', time: '06:30' }, entry)).toBe(
    '2027-05-14T05:30:00.000Z',
  );
});
