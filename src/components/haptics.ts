import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSaveHaptic(): void {
  // A device with no vibration motor rejects the call; the save has succeeded regardless.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
