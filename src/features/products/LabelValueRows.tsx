import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { ValueRow } from '@/src/components/ValueRow';
import { SPACING } from '@/src/core/theme/tokens';

interface LabelValueRowsProps {
  /** Names the crop when the surrounding card does not. */
  title?: string;
  phiDays: number | null;
  maxApplications: number | null;
  onPress: () => unknown;
}

/** The two values that come from the label, as one button that edits them. */
export function LabelValueRows({
  title,
  phiDays,
  maxApplications,
  onPress,
}: LabelValueRowsProps): ReactNode {
  const { t } = useTranslation();
  const prompt = (
    <Text variant="bodyMedium" color="primary">
      {t('products.labelValues.enter')}
    </Text>
  );
  return (
    <Touchable onPress={() => onPress()} style={styles.rows}>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      <ValueRow
        isCompact
        label={t('products.labelValues.phiDays')}
        value={phiDays === null ? prompt : t('products.labelValues.days', { count: phiDays })}
      />
      <ValueRow
        isCompact
        label={t('products.labelValues.maxApplications')}
        value={maxApplications === null ? prompt : String(maxApplications)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
