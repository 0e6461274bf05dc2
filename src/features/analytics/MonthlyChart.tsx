import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import type { Decimal } from '@/src/core/decimal';
import { createStyles } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';

interface Series {
  year: number;
  /** Twelve values, January first. */
  values: readonly Decimal[];
}

interface MonthlyChartProps {
  /** Everything that the chart shows, for a screen reader. */
  description: string;
  current: Series;
  previous: Series | null;
}

// Polish calendars number months in Roman numerals, which also fit twelve narrow columns.
const MONTH_LABELS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

export function MonthlyChart({ description, current, previous }: MonthlyChartProps): ReactNode {
  const styles = useStyles();
  const allValues = [...current.values, ...(previous?.values ?? [])];
  const maxValue = Math.max(...allValues.map((value) => value.toNumber()));
  const series = [
    ...(previous ? [{ ...previous, style: styles.previous }] : []),
    { ...current, style: styles.current },
  ];

  return (
    <View role="img" accessible aria-label={description} style={styles.chart}>
      <View style={styles.months}>
        {MONTH_LABELS.map((label, monthIndex) => (
          <View key={label} style={styles.month}>
            <View style={styles.bars}>
              {series.map(({ year, values, style }) => {
                const value = values[monthIndex]?.toNumber() ?? 0;
                const height = Math.max((value / maxValue) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
                return <View key={year} style={[styles.bar, value > 0 && [style, { height }]]} />;
              })}
            </View>
            <Text variant="secondary" align="center" allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {previous && (
        <View style={styles.legend}>
          {series.map(({ year, style }) => (
            <View key={year} style={styles.legendItem}>
              <View style={[styles.swatch, style]} />
              <Text variant="secondary">{year}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: SPACING.xs },
  months: { flexDirection: 'row' },
  month: { flex: 1, gap: SPACING.xs },
  bars: {
    height: PLOT_HEIGHT + 1,
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: { flex: 1, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  current: { backgroundColor: colors.primary },
  // An outline, so that the two seasons differ in more than colour.
  previous: {
    backgroundColor: colors.surfaceMuted,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { fontSize: 12, marginHorizontal: -SPACING.xs },
  legend: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
}));
