import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING } from '@/src/core/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isSelected?: boolean;
  /** Colours the label as an action ("Dodaj środek"). */
  isAction?: boolean;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  isAction = false,
  role = 'button',
  accessibleName,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const unselectedColor = isAction ? 'primary' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="secondaryMedium" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls sideways to the edges of the padded screen instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable = false }: ChipRowProps): ReactNode {
  const styles = useStyles();
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: 288,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
}));
