import { addDays, formatDay, getYear, type Day } from '@/src/core/dates';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import type { EntryFilter } from '@/src/domain/filters';

export type DateRange = Pick<EntryFilter, 'fromDay' | 'toDay'>;

export interface DatePreset {
  label: string;
  range: DateRange;
}

const RECENT_DAY_COUNTS = [7, 30];

export function listDatePresets(today: Day, language: Language): DatePreset[] {
  const t = i18n.getFixedT(language);
  return [
    ...RECENT_DAY_COUNTS.map((dayCount) => ({
      label: t('journal.dates.lastDays', { dayCount }),
      range: { fromDay: addDays(today, 1 - dayCount), toDay: today },
    })),
    ...[getYear(today), getYear(today) - 1].map((year) => ({
      label: t('journal.dates.season', { year }),
      range: { fromDay: `${year}-01-01`, toDay: `${year}-12-31` },
    })),
  ];
}

export function findDatePreset(
  presets: readonly DatePreset[],
  { fromDay, toDay }: DateRange,
): DatePreset | undefined {
  return presets.find(({ range }) => range.fromDay === fromDay && range.toDay === toDay);
}

/** Returns the preset's name or both dates, and undefined when no range is set. */
export function describeDateRange(
  range: DateRange,
  today: Day,
  language: Language,
): string | undefined {
  const { fromDay, toDay } = range;
  if (!fromDay || !toDay) return undefined;
  const preset = findDatePreset(listDatePresets(today, language), range);
  return (
    preset?.label ?? [fromDay, toDay].map((day) => formatDay(day, 'numeric', language)).join(' – ')
  );
}
