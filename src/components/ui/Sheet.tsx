import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { OverlayHost } from './OverlayHost';

/** A modal task, open while it is mounted. It can open dialogs and toasts of its own. */
export function Sheet(props: Omit<ModalFrameProps, 'overlay'>) {
  return <ModalFrame {...props} overlay={<OverlayHost />} />;
}
