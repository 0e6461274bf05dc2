import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/src/core/theme/theme';
import { MOTION_MS, SHADOW, SPACING } from '@/src/core/theme/tokens';

import { OverlayModal } from './OverlayModal';

interface BottomSheetModalProps {
  label: string;
  isTall: boolean;
  onClose: () => void;
  children: ReactNode;
}

const HANDLE_HEIGHT = 20;

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

export function BottomSheetModal({
  label,
  isTall,
  onClose,
  children,
}: BottomSheetModalProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: MOTION_MS });
  // The window's height, less the keyboard's while it is open.
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const maxHeight = availableHeight - insets.top - HANDLE_HEIGHT - SPACING.xl;
  const sheetRef = useRef<BottomSheet>(null);

  function handleSwipeDown(): void {
    onClose();
    // A sheet that is still mounted is asking about unsaved changes, so it slides back into view.
    requestAnimationFrame(() => sheetRef.current?.snapToIndex(0));
  }

  return (
    <OverlayModal label={label} onClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={styles.fill}
            onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <BottomSheet
              ref={sheetRef}
              // A browser scrolls the default clipping container when focus enters the sliding sheet.
              detached={Platform.OS === 'web'}
              enableOverDrag={false}
              enablePanDownToClose
              enableContentPanningGesture={false}
              animationConfigs={animationConfigs}
              // By default the sheet is one "adjustable" element, which hides its content on iOS.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              style={styles.sheet}
              onClose={handleSwipeDown}
            >
              <BottomSheetView>
                <View
                  style={{
                    maxHeight,
                    height: isTall ? maxHeight : undefined,
                    paddingBottom: insets.bottom,
                  }}
                >
                  {children}
                </View>
              </BottomSheetView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.background,
    boxShadow: SHADOW,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
}));
