import { createBlankDraft } from '@/src/domain/treatments/drafts';

import { getEntryValues, getStatusChanges, getWallClockChanges } from './entryValues';

const plan = createBlankDraft('treatment', '2027-05-14', { day: '2027-05-13', time: '12:00' }, 60);
const values = getEntryValues(plan);

test('moving a plan by a day moves its reminder by a day', () => {
  const { reminderAt } = getWallClockChanges(plan, values, { day: '2027-05-15', time: '08:00' });

  expect(Date.parse(reminderAt) - Date.parse(plan.reminderAt)).toBe(86_400_000);
});

test('moving a plan without a reminder adds none', () => {
  expect(
    getWallClockChanges(plan, { ...values, reminderAt: null }, { day: '2027-05-15', time: '08:00' })
      .reminderAt,
  ).toBeNull();
});

test('switching to done clears the reminder', () => {
  expect(getStatusChanges(plan, values, 'done', 60)).toEqual({ status: 'done', reminderAt: null });
});
