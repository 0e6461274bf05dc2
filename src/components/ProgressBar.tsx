import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The name for a screen reader. Without it the bar is decoration and is hidden from one. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
