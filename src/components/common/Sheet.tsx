import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A bottom sheet. It is a native modal, which covers toasts and dialogs: show errors inside it
 * with Notice, and close it before opening a dialog or another sheet.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      visible={isVisible}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
