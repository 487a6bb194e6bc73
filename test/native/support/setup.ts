import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Dimensions, Platform, View } from 'react-native';
import { configure } from 'expo-router/testing-library';
import { rememberedDeviceStore } from '@/features/devices/rememberedDeviceStore';
import { useProfileStore } from '@/storage/profileStore';
import { useSessionStore } from '@/storage/sessionStore';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

// React records a stack trace for every element, and Jest raises their depth to 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
AppState.currentState = 'active';
if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);

// The test renderer has no layout pass, and the player and the charts render only once measured.
View.prototype.componentDidMount = function emitLayout() {
  this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } }, persist() {} });
};
View.prototype.getBoundingClientRect = () => ({ left: 0, right: 0, top: 0, bottom: 0 });

const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(async () => {
  jest.clearAllMocks();
  // Responses from the server arrive at any time, also outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const store of [useSessionStore, useProfileStore, rememberedDeviceStore])
    store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
});

// Stops the interval that advances the fake `Date`.
afterAll(() => void jest.useRealTimers());

afterEach(() => {
  const calls = [...logError.mock.calls, ...logWarning.mock.calls];
  expect([...new Set(calls.map((call) => format(...call)))]).toEqual([]);
});
