import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface SystemModalProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent window that covers the app, system bars included. */
export function SystemModal({ label, ...props }: SystemModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
