import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SPACING } from '@/src/core/theme/tokens';

import { RowCard } from '../Card';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowCard>
        {Array.from({ length: rowCount }, (_item, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 ? '48%' : '62%' }]} />
              <View style={[styles.line, styles.secondLine]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.surfaceMuted },
  secondLine: { width: '84%', height: 10 },
}));
