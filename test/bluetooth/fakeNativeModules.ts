// One module that tests substitute for react-native, react-native-ble-plx and expo-linking.
import { assertPresent } from './fakeNativeManager';

const createPhone = (manager: object) => ({
  manager,
  managerOptions: [] as object[],
  /** Whether the rider accepts an Android permission prompt. */
  grantsPermissions: true,
  grantedPermissions: [] as string[],
  appStateListeners: [] as ((status: string) => void)[],
  openedSettings: [] as string[],
});

let phone = createPhone({});

/** Returns the state behind the fake modules. */
export function resetNativeModules(manager: object, os: 'ios' | 'android', apiLevel = 34) {
  Object.assign(Platform, { OS: os, Version: apiLevel });
  phone = createPhone(manager);
  return phone;
}

export const Platform = { OS: 'android', Version: 34 };

export const AppState = {
  addEventListener: (_type: string, listener: (status: string) => void) =>
    phone.appStateListeners.push(listener),
};

export const PermissionsAndroid = {
  check: (permission: string) => Promise.resolve(phone.grantedPermissions.includes(permission)),
  requestMultiple: (permissions: string[]) =>
    Promise.resolve(phone.grantsPermissions && phone.grantedPermissions.push(...permissions)),
};

export const BleErrorCode = { LocationServicesDisabled: 601 };
export const ScanMode = { LowLatency: 2 };

export function BleManager(options: { restoreStateIdentifier?: string }) {
  assertPresent('options.restoreStateIdentifier', options.restoreStateIdentifier);
  phone.managerOptions.push(options);
  return phone.manager;
}

export const openSettings = () => Promise.resolve(phone.openedSettings.push('app'));
export const sendIntent = (action: string) => Promise.resolve(phone.openedSettings.push(action));
