import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/src/core/theme/tokens';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  /** A string is set in the body style; any other node is rendered as it is. */
  value: ReactNode;
  isStrong?: boolean;
  /** Without the row height, for several values inside one Card. */
  isCompact?: boolean;
}

/** A label with its value at the right. The value moves under the label when both do not fit. */
export function ValueRow({ label, value, isStrong, isCompact }: ValueRowProps): ReactNode {
  return (
    <View style={[styles.row, !isCompact && styles.fullHeight]}>
      <Text variant="secondary" style={styles.text}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant={isStrong ? 'bodyStrong' : 'body'} style={styles.text}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  fullHeight: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
});
