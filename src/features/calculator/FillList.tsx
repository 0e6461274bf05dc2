import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { SPACING } from '@/src/core/theme/tokens';
import { groupFills, type FillGroup, type SprayPlan } from '@/src/domain/calculator';
import { formatAmount } from '@/src/features/purchases/formatAmount';

import { TankDrawing } from './TankDrawing';

interface FillListProps {
  plan: SprayPlan;
  /** In the order of the plan's amounts. */
  productNames: readonly string[];
}

export function FillList({ plan, productNames }: FillListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatTitle({ firstNumber, lastNumber, isFull }: FillGroup): string {
    if (lastNumber > firstNumber) {
      return t('calculator.fills.fullGroup', { first: firstNumber, last: lastNumber });
    }
    return t(`calculator.fills.${isFull ? 'full' : 'partial'}`, { number: firstNumber });
  }

  return (
    <RowCard>
      {groupFills(plan).map((group) => (
        <View key={group.firstNumber} testID="fill" accessible style={styles.row}>
          <TankDrawing level={group.waterL.dividedBy(plan.fullFill.waterL).toNumber()} />
          <View style={styles.details}>
            <Text variant="bodyStrong">{formatTitle(group)}</Text>
            {group.lastNumber > group.firstNumber && (
              <Text variant="secondary">{t('calculator.fills.perFill')}</Text>
            )}
            <ValueRow
              isCompact
              isStrong
              label={t('calculator.fills.mixture')}
              value={formatAmount({ value: group.waterL, measure: 'l' }, formatter)}
            />
            {group.amounts.map((amount, index) => (
              <ValueRow
                key={index}
                isCompact
                isStrong
                label={productNames[index] ?? ''}
                value={formatAmount(amount, formatter)}
              />
            ))}
          </View>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: 2 },
});
