import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { loadExactAlarmsModule } from '@/modules/exact-alarms/loadExactAlarmsModule';

import type { PermissionStatus } from './PermissionStatus';
import type { Reminders, ScheduledReminder } from './Reminders';

const CHANNEL_ID = 'reminders';

function toPermissionStatus(
  permission: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (permission.status === 'granted') return 'granted';
  // On Android the user can switch notifications off while the permission stays granted.
  if (permission.granted) return 'denied';
  // Android 13 reports the status "denied" even before the first prompt.
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

/** iOS returns a date trigger as a relative interval, so the instant is kept in `data.at`. */
function toScheduledReminder(request: Notifications.NotificationRequest): ScheduledReminder {
  const { title, body, data } = request.content;
  return {
    entryId: request.identifier,
    at: new Date(Number(data?.at)),
    title: title ?? '',
    body: body ?? '',
  };
}

export function createLocalReminders(): Reminders {
  const exactAlarms = loadExactAlarmsModule();

  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(entryId, at, content) {
      if (at.getTime() <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: entryId,
        content: { ...content, sound: true, data: { at: at.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (entryId) => Notifications.cancelScheduledNotificationAsync(entryId),

    getScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledReminder),

    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === 'granted' ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    // Android 13 shows the permission prompt only after a channel exists.
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    canScheduleExactly: () => exactAlarms?.canSchedule() ?? true,

    openExactAlarmSettings: async () => exactAlarms?.openSettings(),

    async getPushToken() {
      try {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
      } catch {
        // Android has no token without a Firebase configuration; local reminders need none.
        return null;
      }
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
