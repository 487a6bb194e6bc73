import { Router } from 'express';
import type { ProviderSettings } from '@server/settings';
import type { FakeEnvironment } from './fakeOAuth';

/** Mounts a fake's OAuth and API routes at `basePath`, and returns the settings that reach them. */
export function mountProvider(
  { publicUrl }: FakeEnvironment,
  basePath: string,
  routes: Router,
  credentials: Pick<ProviderSettings, 'clientId' | 'clientSecret'>,
): { router: Router; settings: ProviderSettings } {
  const url = publicUrl + basePath;
  return {
    router: Router().use(basePath, routes),
    settings: { ...credentials, oauthUrl: url, apiUrl: url },
  };
}
