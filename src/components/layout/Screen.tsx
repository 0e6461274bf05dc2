import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/src/core/theme/theme';
import { SIZES, SPACING } from '@/src/core/theme/tokens';

import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Fixed under the header, with the screen's side padding: search, segments, filters. */
  toolbar?: ReactNode;
  /** The bottom action bar. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** False when the children are their own list; they then fill the screen with no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The frame of every screen: safe areas, header, content of a readable width, action bar. */
export function Screen({
  children,
  toolbar,
  footer,
  floatingButton,
  isScrollable = true,
  refreshControl,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar keeps a tab's content clear of the home indicator.
  const bottomInset = headerProps.header === 'tab' ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <View role="main" style={[styles.screen, safeArea]}>
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={styles.body}>
          {isScrollable ? (
            <ScreenScrollView
              footerHeight={footerHeight}
              bottomPadding={floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl}
              refreshControl={refreshControl}
            >
              {children}
            </ScreenScrollView>
          ) : (
            children
          )}
          {floatingButton}
        </View>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.contentWidth },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
