import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface FullScreenModalProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  onClose: () => void;
}

export function FullScreenModal({
  label,
  isVisible,
  onClose,
  children,
}: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'slide'}
      visible={isVisible}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
