import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

import type { Language } from './language';

/** A calendar date without a time zone: "2027-05-13". Days sort as strings. */
export type Day = string;
/** A 24-hour time of day: "06:15". */
export type Time = string;

export interface WallClock {
  day: Day;
  time: Time;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const LOCALES = { pl, en: enGB };
const DAY_PATTERNS = {
  short: 'd MMM',
  dayMonth: 'd MMMM',
  full: 'd MMMM yyyy',
  weekday: 'EEEE, d MMMM',
  weekdayFull: 'EEEE, d MMMM yyyy',
  numeric: 'dd.MM.yyyy',
  month: 'LLLL',
  monthYear: 'LLLL yyyy',
};

export type DayStyle = keyof typeof DAY_PATTERNS;

/** Returns the date and time that a clock at `utcOffsetMinutes` shows at `instant`. */
export function getWallClock(instant: string | Date, utcOffsetMinutes: number): WallClock {
  const text = new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the device's offset from UTC at `instant`, positive to the east. */
export function getDeviceOffsetMinutes(instant: Date): number {
  return 0 - instant.getTimezoneOffset();
}

export function getDeviceWallClock(instant: Date = new Date()): WallClock {
  return getWallClock(instant, getDeviceOffsetMinutes(instant));
}

export function getToday(): Day {
  return getDeviceWallClock().day;
}

/** Interprets `day` and `time` in the device's time zone. */
export function toDeviceDate(day: Day, time: Time = '12:00'): Date {
  return new Date(`${day}T${time}:00`);
}

/** Returns an entry's `date` and `utcOffsetMinutes` for a wall clock in the device's time zone. */
export function toEntryDate({ day, time }: WallClock): { date: string; utcOffsetMinutes: number } {
  const instant = toDeviceDate(day, time);
  return { date: instant.toISOString(), utcOffsetMinutes: getDeviceOffsetMinutes(instant) };
}

export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function formatDay(day: Day, style: DayStyle, language: Language): string {
  return format(toDeviceDate(day), DAY_PATTERNS[style], { locale: LOCALES[language] });
}
