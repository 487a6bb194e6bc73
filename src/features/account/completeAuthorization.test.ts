import { beforeEach, expect, it, vi } from 'vitest';
import { createApi } from '@/api/api';
import { openBrowserSession } from '@/services/browserSession';
import { openConsentPage } from './browserAuthorization';
import { completeAuthorization } from './completeAuthorization';
import { signIn } from './session';

vi.mock('./session', () => ({ signIn: vi.fn() }));
vi.mock('@/services/browserSession', () => ({ openBrowserSession: vi.fn() }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async (_algorithm, text) => `digest of ${text}`,
}));

const services = { api: createApi('/api') };
const requestAuthorizationUrl = vi.fn(async () => ({
  authorizationUrl: 'https://provider.example',
}));
const createQuery = () => ({ provider: 'strava', code: crypto.randomUUID() });

beforeEach(() => {
  vi.clearAllMocks();
  openBrowserSession.mockResolvedValue(null);
});

it('exchanges the code once when the deep link follows the dismissal of the browser', async () => {
  await openConsentPage(requestAuthorizationUrl, '/coach');
  const query = createQuery();
  const outcomes = await Promise.all([
    completeAuthorization(services, query),
    completeAuthorization(services, { ...query }),
  ]);

  expect(outcomes).toEqual([{ returnPath: '/coach' }, { returnPath: '/coach' }]);
  expect(signIn).toHaveBeenCalledOnce();
  const [, { codeVerifier }] = signIn.mock.calls[0];
  expect(requestAuthorizationUrl).toHaveBeenCalledWith({
    client: 'native',
    codeChallenge: `digest of ${codeVerifier}`,
  });
});

it('exchanges the code once when the deep link precedes the result of the browser', async () => {
  const query = createQuery();
  openBrowserSession.mockImplementation(() => completeAuthorization(services, query));
  await openConsentPage(requestAuthorizationUrl, '/coach');

  expect(await completeAuthorization(services, query)).toEqual({ returnPath: '/coach' });
  expect(signIn).toHaveBeenCalledOnce();
});

it('refuses a code when this device started no authorization', async () => {
  const { failureMessage } = await completeAuthorization(services, createQuery());

  expect(failureMessage).toContain('expired');
  expect(signIn).not.toHaveBeenCalled();
});
