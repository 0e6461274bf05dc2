import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/Badge';
import { Card, Divider } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import type { Decimal } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import type { SeasonAnalytics } from '@/src/domain/analytics/season';
import { convertFromHectares, sumPlotAreas } from '@/src/domain/ground';
import { usePlots, useProfile } from '@/src/stores/records';

import { MonthlyChart } from './MonthlyChart';

const TREND_ICONS = { more: TrendingUp, less: TrendingDown, same: Equal };

function ComparisonBadge({ difference, year }: { difference: Decimal; year: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const direction = difference.isPositive() ? 'more' : 'less';
  const trend = difference.isZero() ? 'same' : direction;
  const label = t(`analytics.spending.${trend}`, { amount: formatMoney(difference.abs()), year });
  return <Badge icon={TREND_ICONS[trend]} label={label} />;
}

export function SpendingCard({ analytics }: { analytics: SeasonAnalytics }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  const unit = useProfile()?.areaUnit ?? 'ha';
  const areaHa = sumPlotAreas(usePlots().filter(({ archived }) => !archived));
  const area = convertFromHectares(areaHa, unit);
  const { year, spending, previous } = analytics;
  const hasSpending = !spending.totalPln.isZero();
  const hasPreviousSpending = !previous.spending.totalPln.isZero();

  const months = spending.monthlyPln.map((totalPln, monthIndex) => ({
    name: capitalizeText(
      formatDay(`${year}-${String(monthIndex + 1).padStart(2, '0')}-01`, 'month'),
    ),
    totalPln,
    previousPln: previous.spending.monthlyPln[monthIndex] ?? 0,
  }));
  const monthDescriptions = months.flatMap(({ name, totalPln, previousPln }) => {
    if (totalPln.plus(previousPln).isZero()) return [];
    const value = formatMoney(previousPln);
    const comparison = t('analytics.previousValue', { year: previous.year, value });
    return `${name}: ${formatMoney(totalPln)}.${hasPreviousSpending ? ` ${comparison}.` : ''}`;
  });

  return (
    <Card>
      <View testID="season-spending" accessible>
        <Text variant="secondary">{t('analytics.spending.title')}</Text>
        <View style={styles.total}>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {formatMoney(spending.totalPln)}
          </Text>
          {/* On less than one unit of area, the figure would exceed what was spent. */}
          {hasSpending && area.gte(1) && (
            <Text variant="secondary">
              {t('analytics.spending.perArea', {
                amount: formatMoney(spending.totalPln.dividedBy(area)),
                unit,
              })}
            </Text>
          )}
        </View>
      </View>
      {hasPreviousSpending && (
        <ComparisonBadge
          difference={spending.totalPln.minus(previous.spending.totalPln)}
          year={previous.year}
        />
      )}
      {hasSpending ? (
        <>
          <MonthlyChart
            description={t('analytics.spending.chart', { months: monthDescriptions.join(' ') })}
            current={{ year, values: spending.monthlyPln }}
            previous={
              hasPreviousSpending
                ? { year: previous.year, values: previous.spending.monthlyPln }
                : null
            }
          />
          <Divider />
          <View role="list" style={styles.months}>
            {months
              .filter(({ totalPln }) => !totalPln.isZero())
              .map(({ name, totalPln }) => (
                <View key={name} role="listitem" accessible>
                  <ValueRow isCompact isStrong label={name} value={formatMoney(totalPln)} />
                </View>
              ))}
          </View>
        </>
      ) : (
        <Text variant="secondary">{t('analytics.spending.none')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  months: { gap: SPACING.xs },
});
