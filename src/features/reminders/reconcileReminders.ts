import type { Reminders, ScheduledReminder } from '@/src/services/device/Reminders';

/** iOS keeps only 64 pending notifications; the rest are scheduled as these are delivered. */
const MAX_SCHEDULED_COUNT = 60;

function isSameReminder(first: ScheduledReminder, second: ScheduledReminder): boolean {
  return (
    first.at.getTime() === second.at.getTime() &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Makes the phone's scheduled reminders match `expectedReminders`. With `shouldReplaceAll` it also
 * schedules unchanged ones again: Android drops alarms on a force stop but still lists them, and
 * makes them exact only if that permission was granted when they were scheduled.
 */
export async function reconcileReminders(
  reminders: Reminders,
  expectedReminders: readonly ScheduledReminder[],
  { shouldReplaceAll = false } = {},
): Promise<void> {
  const now = new Date();
  const upcomingReminders = expectedReminders
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  // An inexact alarm is delivered late, so a due reminder that is still expected is not cancelled.
  const dueReminders = expectedReminders.filter(({ at }) => at <= now);
  const scheduledReminders = await reminders.getScheduled();

  for (const { entryId, at } of scheduledReminders) {
    const isUpcoming = upcomingReminders.some((reminder) => reminder.entryId === entryId);
    const isDue = dueReminders.some(
      (reminder) => reminder.entryId === entryId && reminder.at.getTime() === at.getTime(),
    );
    if (!isUpcoming && !isDue) await reminders.cancel(entryId);
  }

  for (const reminder of upcomingReminders) {
    const { entryId, at, title, body } = reminder;
    const scheduledReminder = scheduledReminders.find((other) => other.entryId === entryId);
    if (shouldReplaceAll || !scheduledReminder || !isSameReminder(scheduledReminder, reminder)) {
      await reminders.schedule(entryId, at, { title, body });
    }
  }
}
