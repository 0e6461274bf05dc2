import { create } from 'zustand';

import type { PermissionStatus } from '@/src/services/device/PermissionStatus';
import type { Reminders } from '@/src/services/device/Reminders';

interface ReminderPermission {
  /** Null until the phone has been asked for it, and always in a browser. */
  status: PermissionStatus | null;
  isExact: boolean;
  hasPrompted: boolean;
}

export const useReminderPermission = create<ReminderPermission>(() => ({
  status: null,
  isExact: true,
  hasPrompted: false,
}));

/** Android would show its prompt a second time; after one refusal the banner takes over. */
export function useAreNotificationsDenied(): boolean {
  return useReminderPermission(
    ({ status, hasPrompted }) => status === 'denied' || (status === 'undetermined' && hasPrompted),
  );
}

export async function refreshReminderPermission(reminders: Reminders): Promise<void> {
  const status = await reminders.getPermission();
  useReminderPermission.setState({ status, isExact: reminders.canScheduleExactly() });
}

/** Shows the system prompt, at most once per launch. */
export async function promptForReminderPermission(reminders: Reminders): Promise<void> {
  const { status, hasPrompted } = useReminderPermission.getState();
  if (status !== 'undetermined' || hasPrompted) return;
  useReminderPermission.setState({
    status: await reminders.requestPermission(),
    hasPrompted: true,
  });
}
