import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalWindow } from './ModalWindow';
import { OverlayOutlet } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'onExited'> {
  /** Called after the native modal is dismissed, when iOS can present a picker or another sheet. */
  onClosed?: () => void;
}

/** Modal unmounts its children after dismissal on both platforms; its `onDismiss` is iOS only. */
function UnmountListener({ onUnmount }: { onUnmount?: () => void }): ReactNode {
  const handleUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => handleUnmount(), []);
  return null;
}

/**
 * A bottom sheet in a native modal. Unlike a portal, the modal keeps the children in the caller's
 * React tree, so they read its contexts and controlled inputs do not interrupt pinyin composition.
 */
export function Sheet({ onClosed, ...panelProps }: SheetProps): ReactNode {
  const { isOpen, onClose, title } = panelProps;
  // The modal stays visible after `isOpen` turns false, until the exit animation ends.
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  // A press during the exit animation would ask to discard input that has just been saved.
  function handleClose(): void {
    if (isOpen) onClose();
  }

  return (
    <ModalWindow isOpen={isVisible} label={title} onRequestClose={handleClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SheetPanel {...panelProps} onClose={handleClose} onExited={() => setIsVisible(false)} />
        <OverlayOutlet />
        <UnmountListener onUnmount={onClosed} />
      </GestureHandlerRootView>
    </ModalWindow>
  );
}
