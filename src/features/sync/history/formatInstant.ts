import { getDeviceWallClock } from '@/src/core/dates';
import { getFormatter } from '@/src/core/formatter';
import type { Language } from '@/src/core/language';

/** Returns "Dziś, 13 maja, 06:15" in the device's time zone. */
export function formatInstant(instant: string, language: Language): string {
  const { day, time } = getDeviceWallClock(new Date(instant));
  return `${getFormatter(language).formatFriendlyDay(day)}, ${time}`;
}
