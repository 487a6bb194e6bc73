import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';
import { NATIVE_RETURN_URL, type AuthorizationRequest } from '@/domain/contract/auth';
import { openBrowserSession } from '@/services/browserSession';
import { verifierStorage } from '@/storage/secretStorage';

const STORAGE_KEY = 'crankwise.pendingAuthorization';

const pendingAuthorizationSchema = z.object({ codeVerifier: z.string(), returnPath: z.string() });

export type RequestAuthorizationUrl = (
  request: AuthorizationRequest,
) => Promise<{ authorizationUrl: string }>;

/** Resolves to the address that the consent page redirected to, or to null if it was closed. */
export async function openConsentPage(
  requestAuthorizationUrl: RequestAuthorizationUrl,
  returnPath: string,
): Promise<string | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const { authorizationUrl } = await requestAuthorizationUrl({
    client: Platform.OS === 'web' ? 'web' : 'native',
    codeChallenge: await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier),
  });
  await verifierStorage.setItem(STORAGE_KEY, JSON.stringify({ codeVerifier, returnPath }));
  return openBrowserSession(authorizationUrl, NATIVE_RETURN_URL);
}

/** Reads and deletes what `openConsentPage` stored. Null if this device started no authorization. */
export async function takePendingAuthorization() {
  const text = await verifierStorage.getItem(STORAGE_KEY);
  if (text === null) return null;
  await verifierStorage.removeItem(STORAGE_KEY);
  return pendingAuthorizationSchema.parse(JSON.parse(text));
}
