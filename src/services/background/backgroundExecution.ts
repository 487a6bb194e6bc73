/**
 * Keeps JavaScript running while the app is not visible, until the result is called.
 *
 * iOS has nothing to start: with the `bluetooth-central` background mode, each notification wakes
 * the app, and the player advances on notifications.
 */
export function startBackgroundExecution(): () => void {
  return () => {};
}
