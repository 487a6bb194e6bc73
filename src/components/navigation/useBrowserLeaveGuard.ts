/** Receives a function that completes the navigation that was prevented. */
export type LeaveAttemptHandler = (leaveScreen: () => void) => void;

/** A phone has no browser history or tab to guard. */
export function useBrowserLeaveGuard(_isEnabled: boolean, _onLeaveAttempt: LeaveAttemptHandler) {}
