import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

interface OverlayModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const IOS_DISMISSAL_MS = 80;

const AncestorCountContext = createContext(0);
const mountedModals = new Set<symbol>();

/** iOS refuses to present a modal while it dismisses another, so a replacement waits briefly. */
function useIsPresentable(ancestorCount: number): boolean {
  const [isPresentable, setIsPresentable] = useState(
    () => Platform.OS !== 'ios' || mountedModals.size <= ancestorCount,
  );

  useEffect(() => {
    const modal = Symbol();
    mountedModals.add(modal);
    return () => void mountedModals.delete(modal);
  }, []);

  useEffect(() => {
    if (isPresentable) return;
    const timer = setTimeout(() => setIsPresentable(true), IOS_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isPresentable]);

  return isPresentable;
}

/**
 * The native Modal under every sheet and dialog. Unlike a portal, it keeps React context, takes
 * Android's back button, and hides the screen behind it from screen readers.
 */
export function OverlayModal({ label, onClose, children }: OverlayModalProps): ReactNode {
  const ancestorCount = use(AncestorCountContext);
  const isPresentable = useIsPresentable(ancestorCount);
  return (
    <Modal
      visible={isPresentable}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AncestorCountContext value={ancestorCount + 1}>{children}</AncestorCountContext>
    </Modal>
  );
}
