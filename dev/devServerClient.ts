import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A phone loads its bundle from the dev server, which therefore is at `hostUri`. */
export const DEV_SERVER_URL =
  Platform.OS === 'web' ? '' : `http://${Constants.expoConfig?.hostUri}`;

/** Calls a route under `/dev`. */
export async function callDevRoute(
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  const response = await fetch(`${DEV_SERVER_URL}/dev${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned status ${response.status}`);
  return response;
}
