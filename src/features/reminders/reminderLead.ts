import type { TFunction } from 'i18next';

import { getToday } from '@/src/core/dates';
import { applyLeadChange } from '@/src/domain/reminders';
import { getRecords, saveRecords } from '@/src/stores/records';

import { listEntriesWithReminder } from './listReminders';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

export const LEAD_MINUTE_OPTIONS = [0, 15, 30, 60, 120, 720, 1440, 2880];

export function formatLead(leadMinutes: number, t: TFunction): string {
  if (leadMinutes === 0) return t('reminders.lead.atStart');
  if (leadMinutes % MINUTES_PER_DAY === 0) {
    return t('reminders.lead.days', { count: leadMinutes / MINUTES_PER_DAY });
  }
  if (leadMinutes % MINUTES_PER_HOUR === 0) {
    return t('reminders.lead.hours', { count: leadMinutes / MINUTES_PER_HOUR });
  }
  return t('reminders.lead.minutes', { count: leadMinutes });
}

/** Saves the profile's default lead together with the planned entries that used the old one. */
export async function saveReminderLead(leadMinutes: number): Promise<void> {
  const { profile, entries } = getRecords();
  if (!profile || profile.reminderLeadMin === leadMinutes) return;
  const movedEntries = applyLeadChange(
    listEntriesWithReminder(entries, getToday()),
    profile.reminderLeadMin,
    leadMinutes,
    new Date(),
  );
  await saveRecords([
    { kind: 'profile', draft: { ...profile, reminderLeadMin: leadMinutes } },
    ...movedEntries.map((draft) => ({ kind: 'entries' as const, draft })),
  ]);
}
