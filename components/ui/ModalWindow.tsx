import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

/** Registers an open modal with the one around it. Returns the function that unregisters it. */
const ParentModalContext = createContext<(() => () => void) | null>(null);

interface ModalWindowProps {
  isOpen: boolean;
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent, edge-to-edge native modal.
 *
 * On iOS, dismissing a modal that still presents another dismisses only the inner one, and the
 * outer one then blocks every touch. So a modal stays until those inside it have closed, and none
 * has a native animation, which would outlast its closing.
 */
export function ModalWindow({
  isOpen,
  label,
  onRequestClose,
  children,
}: ModalWindowProps): ReactNode {
  const registerWithParent = useContext(ParentModalContext);
  const [childCount, setChildCount] = useState(0);
  const registerChild = useCallback(() => {
    setChildCount((count) => count + 1);
    return () => setChildCount((count) => count - 1);
  }, []);
  const isVisible = isOpen || childCount > 0;

  useEffect(() => {
    if (isVisible) return registerWithParent?.();
  }, [isVisible, registerWithParent]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onRequestClose()}
    >
      <ParentModalContext value={registerChild}>{children}</ParentModalContext>
    </Modal>
  );
}
