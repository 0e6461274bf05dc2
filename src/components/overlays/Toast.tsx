import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SPACING } from '@/src/core/theme/tokens';

import { describeError } from '../describeError';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const DURATIONS_MS = { success: 2500, error: 6000 };
// Above the tab bar and the floating button.
const BOTTOM_OFFSET = 148;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      DURATIONS_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toast && (
        <View style={[styles.toast, toast.kind === 'error' && styles.error]}>
          <Icon
            icon={toast.kind === 'error' ? CircleAlert : CircleCheck}
            size={20}
            color="background"
          />
          <Text variant="secondaryMedium" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
