import type { Reminders } from '@/src/services/device/Reminders';

import type { FakeDeviceState, FakeReminderCall } from './fakeDeviceState';

export function createFakeReminders(state: FakeDeviceState): Reminders {
  const calls: FakeReminderCall[] = (state.reminderCalls = []);
  const scheduled = (state.scheduledReminders ??= {});
  const tapListeners = new Set<(entryId: string) => void>();
  state.tapReminder = (entryId) => tapListeners.forEach((listener) => listener(entryId));

  return {
    async schedule(entryId, at, content) {
      if (at.getTime() <= Date.now()) return;
      calls.push({ method: 'schedule', entryId, at: at.toISOString() });
      scheduled[entryId] = { ...content, at: at.toISOString() };
    },

    async cancel(entryId) {
      calls.push({ method: 'cancel', entryId });
      delete scheduled[entryId];
    },

    getScheduled: async () =>
      Object.entries(scheduled).map(([entryId, reminder]) => ({
        ...reminder,
        entryId,
        at: new Date(reminder.at),
      })),

    getPermission: async () => state.notificationPermission ?? 'undetermined',

    async requestPermission() {
      if (state.notificationPermission === 'denied') return 'denied';
      return (state.notificationPermission = state.notificationPromptResult ?? 'granted');
    },

    async openSettings() {
      state.notificationPermission = 'granted';
    },

    setChannelName: async () => undefined,

    canScheduleExactly: () => !state.areExactAlarmsDenied,

    async openExactAlarmSettings() {
      state.areExactAlarmsDenied = false;
    },

    getPushToken: async () => ({ token: 'fake-push-token', platform: 'android' }),

    subscribeToTaps(listener) {
      if (state.launchReminderEntryId) listener(state.launchReminderEntryId);
      delete state.launchReminderEntryId;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
