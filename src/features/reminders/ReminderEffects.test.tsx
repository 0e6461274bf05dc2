import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { registerPushToken } from '@/src/api/generated/sdk.gen';
import { deleteRecord, saveRecord } from '@/src/stores/records';
import { signOut } from '@/src/stores/session';
import { buildPlot, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

import { saveReminderLead } from './reminderLead';
import { useReminderPermission } from './reminderPermission';

jest.mock('@/src/api/generated/sdk.gen');
// Going online opens the live socket, and Node 20 has no WebSocket.
globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));

const PLOT = buildPlot();
const ENTRY = buildTreatment(
  [PLOT],
  {},
  { status: 'planned', date: '2090-05-14T06:00:00.000Z', reminderAt: '2090-05-14T05:00:00.000Z' },
);

async function renderWithEntry(deviceState = {}, options = {}) {
  const records = { plots: [PLOT], entries: [ENTRY] };
  await renderApp({ records, deviceState, ...options });
  return deviceState;
}

async function applyChange(change) {
  await act(async () => void (await change()));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => useReminderPermission.setState(useReminderPermission.getInitialState()));

test('schedules the reminder of an entry that came from the server', async () => {
  const phone = await renderWithEntry();

  expect(phone.scheduledReminders).toEqual({
    [ENTRY.id]: {
      at: '2090-05-14T05:00:00.000Z',
      title: 'Score 250 EC',
      body: 'Dziś, 08:00 · Sad za domem · 2,5\u00a0ha · parch jabłoni',
    },
  });
});

test('does not ask for the permission before the first reminder', async () => {
  const { deviceState } = await renderApp();

  expect(deviceState.notificationPermission).toBeUndefined();
});

test.each([
  ['marked done', () => saveRecord('entries', { ...ENTRY, status: 'done' })],
  ['cancelled', () => saveRecord('entries', { ...ENTRY, status: 'cancelled' })],
  ['deleted', () => deleteRecord('entries', ENTRY.id)],
  ['left behind by a sign-out', signOut],
])('cancels the reminder of an entry that is %s', async (_changeName, change) => {
  const phone = await renderWithEntry();

  await applyChange(change);

  expect(phone.reminderCalls.at(-1)).toEqual({ method: 'cancel', entryId: ENTRY.id });
});

test('a new default lead time reschedules the reminder', async () => {
  const phone = await renderWithEntry();

  await applyChange(() => saveReminderLead(15));

  expect(phone.scheduledReminders[ENTRY.id].at).toBe('2090-05-14T05:45:00.000Z');
});

test('a refused prompt schedules nothing and shows the banner', async () => {
  const phone = await renderWithEntry({ notificationPromptResult: 'denied' });

  expect(phone.scheduledReminders).toEqual({});
  expect(screen.getByText('Powiadomienia są wyłączone.')).toBeVisible();
});

test('granting the permission later schedules the stored reminder', async () => {
  const phone = await renderWithEntry({ notificationPermission: 'denied' });

  await applyChange(() => fireEvent.press(screen.getByText('Włącz powiadomienia')));

  expect(Object.keys(phone.scheduledReminders)).toEqual([ENTRY.id]);
});

test('a tap opens the entry', async () => {
  const phone = await renderWithEntry();

  await applyChange(() => phone.tapReminder(ENTRY.id));

  expect(screen).toHavePathname(`/entries/${ENTRY.id}`);
});

test('the tap that launched the app opens the entry', async () => {
  await renderWithEntry({ launchReminderEntryId: ENTRY.id });

  expect(screen).toHavePathname(`/entries/${ENTRY.id}`);
});

test('sends the push token once notifications are allowed and the phone is online', async () => {
  const network = createFakeNetworkMonitor({ isOnline: false });
  await renderWithEntry({}, { services: { network } });

  await applyChange(() => network.setIsOnline(true));

  expect(registerPushToken.mock.calls).toEqual([
    [{ body: { token: 'fake-push-token', platform: 'android' } }],
  ]);
});
