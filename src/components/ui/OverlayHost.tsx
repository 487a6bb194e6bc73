import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { DialogOutlet } from './dialog';
import { ToastOutlet } from './toast';

const useHostStack = create(() => ({ hostIds: [] as string[] }));

/**
 * Renders dialogs and toasts. The root and each sheet mount a host, and only the newest is active,
 * because iOS presents a modal only from the topmost view controller.
 */
export function OverlayHost() {
  const hostId = useId();
  const isActive = useHostStack(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStack.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStack.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    isActive && (
      <>
        <DialogOutlet />
        <ToastOutlet />
      </>
    )
  );
}
