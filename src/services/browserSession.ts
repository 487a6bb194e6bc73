import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** iOS reports the result while the browser is still closing, when it cannot present a dialog. */
const IOS_DISMISSAL_DURATION_MS = 600;

/** Opens `url` and resolves to the address that it redirected to, or to null if it was closed. */
export async function openBrowserSession(url: string, returnUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnUrl);
  if (result.type !== 'success') return null;
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  return result.url;
}
