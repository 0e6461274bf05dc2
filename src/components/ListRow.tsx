import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING, type TextVariant, type Tone } from '@/src/core/theme/tokens';

import { Icon, IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  /** A string, or nested Text for highlighted matches. */
  title: ReactNode;
  titleVariant?: TextVariant;
  subtitle?: ReactNode;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown under the subtitle, typically badges. */
  children?: ReactNode;
}

/** Above this the icon would leave so few letters a line that product names break mid-word. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

function RowContent({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  tone,
  children,
}: RowContentProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.content}>
      {icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => unknown;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isExpanded?: boolean;
}

export function ListRow({
  onPress,
  trailing,
  isExpanded,
  ...contentProps
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.row}>
      <RowContent {...contentProps} />
      {trailing === undefined ? (
        <Icon icon={ChevronRight} size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => unknown;
  role?: 'radio' | 'checkbox';
}

const OPTION_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  ...contentProps
}: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      <RowContent
        titleVariant={contentProps.icon ? 'bodyStrong' : 'bodyMedium'}
        {...contentProps}
      />
      <Icon
        icon={OPTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
  extra: { marginTop: SPACING.xs, gap: SPACING.xs },
});
