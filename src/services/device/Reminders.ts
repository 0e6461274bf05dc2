import type { PermissionStatus } from './PermissionStatus';

export type ReminderContent = { title: string; body: string };

export type ScheduledReminder = ReminderContent & { entryId: string; at: Date };

export type DevicePushToken = { token: string; platform: 'ios' | 'android' };

export interface Reminders {
  /** Replaces any reminder of `entryId`. An `at` in the past schedules nothing. */
  schedule(entryId: string, at: Date, content: ReminderContent): Promise<void>;
  cancel(entryId: string): Promise<void>;
  getScheduled(): Promise<ScheduledReminder[]>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system page on which a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Sets the name under which Android's settings list the reminders. */
  setChannelName(name: string): Promise<void>;
  /** False while Android withholds exact alarms and so may deliver a reminder late. */
  canScheduleExactly(): boolean;
  openExactAlarmSettings(): Promise<void>;
  /** Null in a build or on a device without a push service. */
  getPushToken(): Promise<DevicePushToken | null>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (entryId: string) => void): () => void;
}
