import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SHADOW, SIZES, SPACING } from '@/src/core/theme/tokens';

import { Button } from './Button';

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.mainAction + SPACING.xxl;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Button label={label} icon={Plus} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    maxWidth: '90%',
    borderRadius: RADIUS.control,
    boxShadow: SHADOW,
  },
}));
