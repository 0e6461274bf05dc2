import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalReminders } from './createLocalReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const AT = new Date('2090-05-14T05:00:00.000Z');
const CONTENT = { title: 'Score 250 EC', body: 'Dziś, 08:00' };
const TAP = { notification: { request: { identifier: 'entry-1' } } };

beforeEach(() => jest.resetAllMocks());

test('schedules a date trigger under the entry id', async () => {
  await createLocalReminders().schedule('entry-1', AT, CONTENT);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'entry-1',
    content: CONTENT,
    trigger: { type: 'date', date: AT, channelId: 'reminders' },
  });
});

test('schedules nothing for a past time', async () => {
  await createLocalReminders().schedule('entry-1', new Date('2020-01-01'), CONTENT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reads back a reminder as it was scheduled', async () => {
  const reminders = createLocalReminders();
  await reminders.schedule('entry-1', AT, CONTENT);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    Notifications.scheduleNotificationAsync.mock.calls[0],
  );

  expect(await reminders.getScheduled()).toEqual([{ entryId: 'entry-1', at: AT, ...CONTENT }]);
});

test('cancels by entry id', async () => {
  await createLocalReminders().cancel('entry-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('entry-1');
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createLocalReminders().getPermission()).toBe(expectedStatus);
});

test('reports a refused prompt as denied even when Android would ask again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createLocalReminders().requestPermission()).toBe('denied');
});

test('creates the channel on Android only', async () => {
  await createLocalReminders().setChannelName('Przypomnienia');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['reminders', { name: 'Przypomnienia', importance: 6 }]],
      ios: [],
    }),
  );
});

test('reports the tap that launched the app, once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);
  const listener = jest.fn();

  createLocalReminders().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['entry-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createLocalReminders().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);

  expect(listener.mock.calls).toEqual([['entry-1']]);
});

test('has no push token when the push service is not configured', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing'));

  expect(await createLocalReminders().getPushToken()).toBeNull();
});
