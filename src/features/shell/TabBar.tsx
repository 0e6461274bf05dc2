import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LandPlot from 'lucide-react-native/icons/land-plot';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/Icon';
import { Logo } from '@/src/components/Logo';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING } from '@/src/core/theme/tokens';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.journal', icon: NotebookText },
  { routeName: 'calendar', labelKey: 'common.tabs.calendar', icon: CalendarDays },
  { routeName: 'fields', labelKey: 'common.tabs.fields', icon: LandPlot },
  { routeName: 'products', labelKey: 'common.tabs.products', icon: FlaskConical },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: Ellipsis },
] as const;

interface TabBarProps {
  /** Draws the wide layout's side rail instead of the bottom bar. */
  isRail: boolean;
  selectedRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ isRail, selectedRouteName, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = isRail
    ? { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left + SPACING.md }
    : { paddingBottom: insets.bottom };

  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      {isRail && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(routeName)}
              style={isRail ? [styles.railTab, isSelected && styles.selected] : styles.barTab}
            >
              <View style={!isRail && [styles.barIcon, isSelected && styles.selected]}>
                <Icon icon={icon} color={color} />
              </View>
              <Text
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={color}
                maxFontSizeMultiplier={isRail ? 1.5 : 1.1}
                style={!isRail && styles.barLabel}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, paddingVertical: SPACING.sm, alignItems: 'center', gap: 2 },
  barIcon: { paddingHorizontal: 15, paddingVertical: SPACING.xs, borderRadius: 10 },
  barLabel: { fontSize: 12, lineHeight: 16 },
  rail: {
    width: 232,
    paddingRight: SPACING.md,
    gap: SPACING.xl,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: { paddingLeft: SPACING.sm },
  railTabs: { gap: SPACING.xs },
  railTab: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  selected: { backgroundColor: colors.primarySoft },
}));
