import { useEffect, useEffectEvent } from 'react';

/** While `isLocked`, keeps the browser from turning a touch into a scroll, which would cancel it. */
export function useTouchScrollLock(isLocked: boolean): void {
  const handleTouchMove = useEffectEvent((event: TouchEvent) => {
    if (isLocked && event.cancelable) event.preventDefault();
  });
  // A listener can cancel only the touches that start after it is added.
  useEffect(() => {
    const listener = (event: TouchEvent) => handleTouchMove(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
}
