import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// iOS can relaunch the app for a Bluetooth event while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session token. */
export const secretStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** Holds the sign-in verifier; the system can end the process while the browser is in front. */
export const verifierStorage: StateStorage = secretStorage;
