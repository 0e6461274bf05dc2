import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The native layer under every sheet and dialog. Unlike a portal, it keeps React context, takes
 * Android's back button, and hides the screen behind it from screen readers.
 */
export function OverlayModal({ label, onClose, children }: OverlayModalProps): ReactNode {
  // The keyboard of a field on the screen behind would cover the overlay's buttons.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // On iOS a Modal is a view controller. One that opens while another closes never appears, and one
  // that closes together with its child stays on screen and blocks every touch.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View
          onAccessibilityEscape={onClose}
          // Touches bubble along the React tree, and must not reach a pressable behind the overlay.
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
