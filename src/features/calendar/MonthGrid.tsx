import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { useToday } from '@/src/components/useToday';
import type { Day } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { useEntries } from '@/src/stores/records';

import { DayCell, Dot, MAX_GRID_FONT_SCALE, MonthContext } from './DayCell';
import { addMonths, getMonth, summarizeMonth } from './monthSummary';

export interface MonthGridProps {
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const DOT_KINDS = ['done', 'planned'] as const;
const MONDAY_INDEX = 1;
const SWIPE_DISTANCE = 32;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.fill}
        >
          {t(`calendar.weekdays.${weekday}`)}
        </Text>
      ))}
    </View>
  );
}

/** The month of `selectedDay`. Paging selects today in the current month, else the first day. */
export function MonthGrid({ selectedDay, onSelectDay }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  const month = getMonth(selectedDay);
  const summaries = summarizeMonth(useEntries(), month);

  function changeMonth(monthCount: number): void {
    const targetMonth = addMonths(month, monthCount);
    onSelectDay(targetMonth === getMonth(today) ? today : `${targetMonth}-01`);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) changeMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <Text
          variant="heading"
          align="center"
          role="heading"
          aria-level={2}
          aria-live="polite"
          style={styles.fill}
        >
          {capitalizeText(formatDay(selectedDay, 'monthYear'))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthContext value={{ selectedDay, today, summaries, onSelectDay }}>
            {/* Calendar reads `current` only at mount. */}
            <Calendar
              key={month}
              current={selectedDay}
              firstDay={MONDAY_INDEX}
              hideExtraDays
              customHeader={WeekdayHeader}
              dayComponent={DayCell}
              theme={CALENDAR_THEME}
            />
          </MonthContext>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.legend}>
        {DOT_KINDS.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <Dot kind={kind} />
            <Text variant="secondary">{t(`calendar.legend.${kind}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    gap: SPACING.xs,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingBottom: SPACING.xs, flexDirection: 'row' },
  legend: {
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
