import { Modal } from 'react-native';
import type { OverlayProps } from './layers';

/** In a browser, Modal draws at the end of the page, traps the focus, gives it back and takes Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
