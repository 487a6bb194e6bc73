import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { listViolations } from './treeRules';

export const countModals = () => screen.UNSAFE_root.findAllByType('Modal').length;

function describeScreen() {
  const children = screen.queryAllByText(/./).flatMap((element) => element.children);
  return children.filter((child) => typeof child === 'string').join('|');
}

/** Waits for a match and returns the last one, which belongs to the topmost screen or modal. */
async function findTopmost(queryName, matcher) {
  const element = await waitFor(() => screen[queryName](matcher).at(-1) ?? Promise.reject(), {
    onTimeout: () => new Error(`${matcher} matches nothing in: ${describeScreen()}`),
  });
  expect(listViolations(screen.toJSON())).toEqual([]);
  return element;
}

export const findText = (text) => findTopmost('queryAllByText', text);
export const findLabel = (label) => findTopmost('queryAllByLabelText', label);
export const findTestId = (testId) => findTopmost('queryAllByTestId', testId);

export const waitForRemoval = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function sendEvent(element, eventName, ...eventArguments) {
  const target = await element;
  await act(async () => fireEvent(target, eventName, ...eventArguments));
}

export const pressElement = (element) => sendEvent(element, 'press');

/** Presses Android's back button, or makes VoiceOver's escape gesture. */
export function requestModalClose() {
  const eventName = Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape';
  return sendEvent(findLabel('Close'), eventName);
}
