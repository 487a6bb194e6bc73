import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** Holds the session token, which must survive a reload. */
export const secretStorage: StateStorage = AsyncStorage;

/** Holds the sign-in verifier, for this tab only, across the redirect to the provider. */
export const verifierStorage: StateStorage = {
  getItem: (key) => sessionStorage.getItem(key),
  setItem: (key, value) => sessionStorage.setItem(key, value),
  removeItem: (key) => sessionStorage.removeItem(key),
};
