import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { Day } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SIZES } from '@/src/core/theme/tokens';

import { listDayDots, type DaySummary, type DotKind } from './monthSummary';

interface MonthState {
  selectedDay: Day;
  today: Day;
  summaries: ReadonlyMap<Day, DaySummary>;
  onSelectDay: (day: Day) => void;
}

/** Seven columns leave no room for larger text on a narrow phone. */
export const MAX_GRID_FONT_SCALE = 1.4;

const DOT_SIZE = 7;

/** react-native-calendars renders the cells, so their data arrives through context. */
export const MonthContext = createContext<MonthState | null>(null);

/** A disc for done and a ring for planned, so that colour is not the only cue. */
export function Dot({ kind }: { kind: DotKind }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, styles[kind]]} />;
}

export function DayCell({ date }: { date?: DateData }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay } = useFormatter();
  const styles = useStyles();
  const month = use(MonthContext);
  if (!date || !month) return null;

  const day = date.dateString;
  const summary = month.summaries.get(day) ?? { doneCount: 0, plannedCount: 0 };
  const isSelected = day === month.selectedDay;
  const isToday = day === month.today;
  const accessibleName = [
    formatDay(day, 'weekday'),
    formatRelativeDay(day, month.today),
    summary.doneCount > 0 && `${t('calendar.legend.done')}: ${summary.doneCount}`,
    summary.plannedCount > 0 && `${t('calendar.legend.planned')}: ${summary.plannedCount}`,
    isSelected && t('calendar.selected'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={accessibleName}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
      onPress={() => month.onSelectDay(day)}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {date.day}
      </Text>
      <View style={styles.dots}>
        {listDayDots(summary).map((kind, index) => (
          <Dot key={index} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primarySoft, borderColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  done: { backgroundColor: colors.primary },
  planned: { borderWidth: 1.5, borderColor: colors.planned },
}));
