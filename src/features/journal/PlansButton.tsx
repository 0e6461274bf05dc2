import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useColors } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING, TONES, type Tone } from '@/src/core/theme/tokens';

interface PlansButtonProps {
  label: string;
  tone: Tone;
  icon: IconComponent;
  trailingIcon: IconComponent;
  isExpanded?: boolean;
  onPress: () => void;
}

/** A tinted row above the entries that counts the plans out of view and reveals them. */
export function PlansButton({
  label,
  tone,
  icon,
  trailingIcon,
  isExpanded,
  onPress,
}: PlansButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[styles.button, { backgroundColor: colors[background] }]}
      onPress={onPress}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      <Icon icon={trailingIcon} size={20} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
