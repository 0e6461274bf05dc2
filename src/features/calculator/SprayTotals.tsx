import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SPACING } from '@/src/core/theme/tokens';
import type { SprayPlan } from '@/src/domain/calculator';
import { formatAmount } from '@/src/features/purchases/formatAmount';

function KeyFigure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text variant="secondary" color="onPrimary">
        {label}
      </Text>
    </View>
  );
}

interface SprayTotalsProps {
  plan: SprayPlan;
  /** In the order of the plan's amounts. */
  productNames: readonly string[];
}

export function SprayTotals({ plan, productNames }: SprayTotalsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const amounts = plan.total.amounts.map((amount) => formatAmount(amount, formatter));
  const singleAmount = amounts.length === 1 ? amounts[0] : undefined;
  return (
    <View testID="spray-totals" style={styles.card}>
      <View style={[styles.figures, singleAmount ? styles.spread : null]}>
        <KeyFigure
          value={formatAmount({ value: plan.total.waterL, measure: 'l' }, formatter)}
          label={t('calculator.totals.water')}
        />
        {singleAmount && <KeyFigure value={singleAmount} label={t('calculator.totals.product')} />}
        <KeyFigure
          value={formatter.formatNumber(plan.fillCount)}
          label={t('calculator.totals.fills', { count: plan.fillCount })}
        />
      </View>
      {amounts.length > 1 && (
        <View style={styles.products}>
          {amounts.map((amount, index) => (
            <View key={index} accessible style={[styles.figures, styles.spread]}>
              <Text color="onPrimary" style={styles.productName}>
                {productNames[index]}
              </Text>
              <Text variant="heading" color="onPrimary">
                {amount}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.xs },
  spread: { justifyContent: 'space-between', columnGap: SPACING.lg },
  products: {
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
  productName: { flexShrink: 1 },
}));
