import { PermissionsAndroid, Platform, type Permission } from 'react-native';

/** Empty on iOS, which prompts when the native manager is created. */
function listPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  // The manifest declares `neverForLocation`, so Android 12 needs no location permission.
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestAndroidPermissions(): Promise<void> {
  if (await hasAndroidPermissions()) return;
  // It rejects when the app has no activity to show the prompt; the permissions then stay denied.
  await PermissionsAndroid.requestMultiple(listPermissions()).catch(() => {});
}
