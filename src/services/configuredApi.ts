import { Platform } from 'react-native';
import { createApi, type Api } from '@/api/api';
import { RequestError } from '@/api/requestError';

/** Without `apiUrl`, the web app calls its own origin, and on a phone every call is refused. */
export function createConfiguredApi(apiUrl: string | undefined): Api {
  const api = createApi(apiUrl || '/api');
  if (apiUrl || Platform.OS === 'web') return api;
  const error = new RequestError('no_server', 'EXPO_PUBLIC_API_URL was not set at build time');
  return { ...api, callEndpoint: () => Promise.reject(error) };
}
