import { createFakeReminders } from '@/dev/device/createFakeReminders';

import { reconcileReminders } from './reconcileReminders';

const AT = '2027-05-14T05:00:00.000Z';

function buildReminder(overrides = {}) {
  return { entryId: 'a', at: new Date(AT), title: 'Score 250 EC', body: 'Sad', ...overrides };
}

/** Returns a fake that already holds `initialReminders`, with an empty call log. */
async function createPhone(initialReminders = []) {
  const state = {};
  const reminders = createFakeReminders(state);
  await reconcileReminders(reminders, initialReminders);
  state.reminderCalls.length = 0;
  return { state, reminders };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-13T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

test('schedules a new reminder', async () => {
  const { state, reminders } = await createPhone();

  await reconcileReminders(reminders, [buildReminder()]);

  expect(state.reminderCalls).toEqual([{ method: 'schedule', entryId: 'a', at: AT }]);
});

test('makes no call when nothing changed', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, [buildReminder()]);

  expect(state.reminderCalls).toEqual([]);
});

test('schedules an unchanged reminder again with shouldReplaceAll', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, [buildReminder()], { shouldReplaceAll: true });

  expect(state.reminderCalls).toEqual([{ method: 'schedule', entryId: 'a', at: AT }]);
});

test('reschedules a reminder whose time changed', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, [buildReminder({ at: new Date('2027-05-15T05:00:00Z') })]);

  expect(state.scheduledReminders.a.at).toBe('2027-05-15T05:00:00.000Z');
});

test('reschedules a reminder whose text changed', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, [buildReminder({ title: 'Delan 700 WG' })]);

  expect(state.scheduledReminders.a.title).toBe('Delan 700 WG');
});

test('cancels a reminder that is no longer expected', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, []);

  expect(state.reminderCalls).toEqual([{ method: 'cancel', entryId: 'a' }]);
});

test('cancels a reminder that moved into the past', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);

  await reconcileReminders(reminders, [buildReminder({ at: new Date('2027-05-13T09:00:00Z') })]);

  expect(state.reminderCalls).toEqual([{ method: 'cancel', entryId: 'a' }]);
});

test('keeps a due reminder that the phone has not delivered yet', async () => {
  const { state, reminders } = await createPhone([buildReminder()]);
  jest.setSystemTime(new Date('2027-05-14T05:03:00.000Z'));

  await reconcileReminders(reminders, [buildReminder()]);

  expect(state.reminderCalls).toEqual([]);
});

test('schedules only the soonest 60 reminders', async () => {
  const { state, reminders } = await createPhone();
  const latestFirst = Array.from({ length: 70 }, (_, index) =>
    buildReminder({ entryId: `entry-${70 - index}`, at: new Date(Date.parse(AT) - index * 1000) }),
  );

  await reconcileReminders(reminders, latestFirst);

  expect(state.reminderCalls).toHaveLength(60);
  expect(state.reminderCalls.at(-1).entryId).toBe('entry-60');
});
