import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const FIRST_API_LEVEL_WITH_SERVICE_PREREQUISITES = 34;

/** Android 14 crashes an app that starts a `connectedDevice` service without this permission. */
async function canStartService(): Promise<boolean> {
  return (
    Number(Platform.Version) < FIRST_API_LEVEL_WITH_SERVICE_PREREQUISITES ||
    PermissionsAndroid.check('android.permission.BLUETOOTH_CONNECT')
  );
}

/** Runs a foreground service, whose headless task keeps timers firing, until the result is called. */
export function startBackgroundExecution(): () => void {
  let isStartPending = true;
  let finishTask = () => {};
  const taskCompletion = new Promise<void>((resolve) => (finishTask = resolve));

  async function startService() {
    if (!(await canStartService()) || !isStartPending || AppState.currentState !== 'active') return;
    isStartPending = false;
    // The library stops the service when the task completes.
    await BackgroundService.start(() => taskCompletion, {
      taskName: 'ride',
      taskTitle: 'Ride in progress',
      taskDesc: 'Crankwise is recording your ride.',
      taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
      foregroundServiceType: ['connectedDevice'],
    });
  }

  const requestStart = () =>
    void startService().catch((error) =>
      console.warn('The foreground service did not start', error),
    );

  // Pairing in mid-ride grants the permission, and closing its dialog makes the app active again.
  const subscription = AppState.addEventListener('change', requestStart);
  requestStart();

  return () => {
    isStartPending = false;
    subscription.remove();
    finishTask();
  };
}
