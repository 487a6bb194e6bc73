import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens `url` and resolves to the address that it redirected to, or to null if it was closed. */
export async function openBrowserSession(url: string, returnUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}
