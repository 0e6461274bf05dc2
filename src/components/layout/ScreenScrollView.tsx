import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { createStyles } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';

/** Scrolls a descendant into view. Of several calls in one commit, only the first takes effect. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

interface ScreenScrollViewProps {
  children: ReactNode;
  /** The height that covers the bottom of the content while the keyboard is open. */
  footerHeight: number;
  bottomPadding: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function ScreenScrollView({
  children,
  footerHeight,
  bottomPadding,
  refreshControl,
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  function scrollIntoView(view: View): void {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.xxxl, 0) }),
      );
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.scrollContent}
      tabIndex={0}
    >
      <View ref={contentRef} style={[styles.content, { paddingBottom: bottomPadding }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(() => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.lg },
}));
