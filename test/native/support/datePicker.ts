import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { findLabel, pressElement, sendEvent } from './queries';

export async function pickDate(label, localDate) {
  const timestamp = Date.parse(`${localDate}T00:00`);
  if (Platform.OS === 'ios')
    return sendEvent(findLabel(label), 'change', { nativeEvent: { timestamp } });
  NativeDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
  await pressElement(screen.getByHintText(`Changes the ${label.toLowerCase()}`));
}
