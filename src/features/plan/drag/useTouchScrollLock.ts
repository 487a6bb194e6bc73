/** On iOS and Android, an active gesture already keeps the scroll view from receiving its touch. */
export function useTouchScrollLock(_isLocked: boolean): void {}
