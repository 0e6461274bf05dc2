import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SHADOW, SPACING } from '@/src/core/theme/tokens';

import { OverlayModal } from './OverlayModal';

interface CenteredModalProps {
  label: string;
  maxWidth: number;
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a dialog, and of a sheet in the wide layout. */
export function CenteredModal({
  label,
  maxWidth,
  isTall,
  onClose,
  children,
}: CenteredModalProps): ReactNode {
  const styles = useStyles();
  return (
    <OverlayModal label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={styles.content}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.panel, { maxWidth }, isTall && styles.tall]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, padding: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '100%',
    maxHeight: '88%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: SHADOW,
  },
  tall: { height: 680 },
}));
