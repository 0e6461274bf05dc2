import type { AreaUnit } from '@/src/domain/records';
import { useProfile } from '@/src/stores/records';

export interface EntrySettings {
  areaUnit: AreaUnit;
  reminderLeadMin: number;
  /** Only professionals see the statutory fields. */
  isProfessional: boolean;
}

const DEFAULT_REMINDER_LEAD_MIN = 60;

/** The profile's values, or the defaults while it is not loaded. */
export function useEntrySettings(): EntrySettings {
  const profile = useProfile();
  return {
    areaUnit: profile?.areaUnit ?? 'ha',
    reminderLeadMin: profile?.reminderLeadMin ?? DEFAULT_REMINDER_LEAD_MIN,
    isProfessional: profile?.userType === 'pro',
  };
}
