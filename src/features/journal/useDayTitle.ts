import { useToday } from '@/src/components/useToday';
import { getYear, type Day } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';

/** Returns a formatter of "Dziś · czwartek, 13 maja". It adds any year but the current one. */
export function useDayTitle(): (day: Day) => string {
  const { formatDay, formatRelativeDay } = useFormatter();
  const today = useToday();
  return (day) =>
    joinDetails([
      formatRelativeDay(day, today),
      formatDay(day, getYear(day) === getYear(today) ? 'weekday' : 'weekdayFull'),
    ]);
}
