import type { ReactNode } from 'react';

import { useToday } from '@/src/components/useToday';
import { getEntryDay } from '@/src/domain/entries';
import { useEntries } from '@/src/stores/records';

import { listEntriesWithReminder } from './listReminders';
import { useAreNotificationsDenied } from './reminderPermission';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

/** Shown only while a stored reminder will not fire because notifications are denied. */
export function NotificationsDeniedBanner(): ReactNode {
  const entries = useEntries();
  const today = useToday();
  const isDenied = useAreNotificationsDenied();
  const hasSilentReminder =
    isDenied &&
    listEntriesWithReminder(entries, today).some((entry) => getEntryDay(entry) >= today);
  return hasSilentReminder ? <ReminderPermissionNotice /> : null;
}
