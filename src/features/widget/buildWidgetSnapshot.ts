import type { TFunction } from 'i18next';

import { addDays, toDeviceDate, type Day } from '@/src/core/dates';
import type { Formatter } from '@/src/core/formatter';
import { getEntriesInRange, getEntryDay, getEntryTime } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import type { WidgetFrame, WidgetSnapshot } from '@/src/services/device/Widget';

const APP_URL = 'kroplik://';
const DAYS_PER_WEEK = 7;
/** WidgetKit renders every frame of a timeline in advance, within a small memory limit. */
const MAX_FRAME_COUNT = 90;

type FrameContent = Omit<WidgetFrame, 'startsAt'>;

type SnapshotContext = {
  today: Day;
  t: TFunction;
  formatter: Formatter;
  describeEntry: (entry: Entry) => { title: string; subtitle: string };
};

function getWeekStart(day: Day): Day {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(day, -daysSinceMonday);
}

/** Returns the days on which `entry` changes what the widget shows. */
function listChangeDays(entry: Entry): Day[] {
  const day = getEntryDay(entry);
  const weekStart = getWeekStart(day);
  const weekDays = [weekStart, addDays(weekStart, DAYS_PER_WEEK)];
  if (entry.type !== 'treatment') return weekDays;
  return [...weekDays, addDays(day, -1), day, addDays(day, 1)];
}

function buildFrameContent(
  plannedEntries: readonly Entry[],
  day: Day,
  { t, formatter, describeEntry }: SnapshotContext,
): FrameContent {
  const weekStart = getWeekStart(day);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const count = getEntriesInRange(plannedEntries, weekStart, weekEnd).length;
  const footer = count === 0 ? t('widget.emptyWeek') : t('widget.weekCount', { count });

  // A treatment stays the next one until its day ends: sprays often start later than planned.
  const treatment = getEntriesInRange(plannedEntries, day, null)
    .filter(({ type }) => type === 'treatment')
    .pop();
  if (!treatment) {
    return {
      heading: t('common.appName'),
      title: t('widget.emptyTitle'),
      detail: t('widget.emptyDetail'),
      footer,
      url: `${APP_URL}/`,
    };
  }

  const treatmentDay = getEntryDay(treatment);
  const dayText =
    formatter.formatRelativeDay(treatmentDay, day) ?? formatter.formatDay(treatmentDay, 'short');
  const { title, subtitle } = describeEntry(treatment);
  return {
    heading: `${dayText}, ${getEntryTime(treatment)}`,
    title,
    detail: subtitle,
    footer,
    url: `${APP_URL}/entries/${treatment.id}`,
  };
}

function buildOutdatedContent(t: TFunction): FrameContent {
  return {
    heading: t('common.appName'),
    title: t('widget.outdatedTitle'),
    detail: t('widget.outdatedDetail'),
    footer: '',
    url: `${APP_URL}/`,
  };
}

/**
 * Returns a frame for today and for each later day on which the widget's text can change, so that
 * it stays right while the app is closed. `entries` must be sorted by `compareEntries`.
 */
export function buildWidgetSnapshot(
  entries: readonly Entry[],
  context: SnapshotContext,
): WidgetSnapshot {
  const { today, t } = context;
  const plannedEntries = getEntriesInRange(entries, getWeekStart(today), null).filter(
    ({ status }) => status === 'planned',
  );
  const changeDays = plannedEntries.flatMap(listChangeDays).filter((day) => day > today);
  const frameDays = [today, ...new Set(changeDays)].sort();

  const frames = frameDays.slice(0, MAX_FRAME_COUNT + 1).map((day, index) => ({
    startsAt: toDeviceDate(day, '00:00').getTime(),
    ...(index < MAX_FRAME_COUNT
      ? buildFrameContent(plannedEntries, day, context)
      : buildOutdatedContent(t)),
  }));
  return { frames };
}
