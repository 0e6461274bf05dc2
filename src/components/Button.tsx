import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles, useColors } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING, type ColorName } from '@/src/core/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'soft' | 'outline' | 'danger' | 'dangerText' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconComponent;
  /** `primary` is the screen's one main action. */
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibleName?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  soft: 'primary',
  outline: 'text',
  danger: 'onPrimary',
  dangerText: 'danger',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  accessibleName,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: SIZES.mainAction, backgroundColor: colors.primary },
  soft: { backgroundColor: colors.primarySoft },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { minHeight: SIZES.mainAction, backgroundColor: colors.danger },
  dangerText: { paddingHorizontal: SPACING.sm },
  text: { paddingHorizontal: SPACING.sm },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
