import type { ReactNode } from 'react';

import { SectionLabel } from '@/src/components/layout/Section';
import { useToday } from '@/src/components/useToday';
import { getYear, type Day } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';

/** The heading "Dziś · czwartek, 13 maja". It has the year unless that is the current one. */
export function DayLabel({ day }: { day: Day }): ReactNode {
  const { formatDay, formatRelativeDay } = useFormatter();
  const today = useToday();
  const style = getYear(day) === getYear(today) ? 'weekday' : 'weekdayFull';
  return (
    <SectionLabel title={joinDetails([formatRelativeDay(day, today), formatDay(day, style)])} />
  );
}
