import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { rideEndpoints } from '@/domain/contract/rides';
import { useSessionStore } from '@/storage/sessionStore';
import { createApi, getEntitlementQueryKey } from './api';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const SESSION = { token: 'token-1', userId: 'user-1', athleteName: '' };

const createErrorResponse = (status, code) =>
  Response.json({ error: { code, message: code } }, { status });
const listRides = (api, signal?) =>
  api.callEndpoint(rideEndpoints.listRides, { query: {} }, signal);
const fetchUntilAborted = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

beforeEach(() => void useSessionStore.setState({ session: SESSION, expiredUserId: null }));
afterEach(() => vi.useRealTimers());

it('sends the bearer token and encodes the query', async () => {
  const fetchResponse = vi.fn(async () => Response.json({ rides: [], nextCursor: null }));
  await createApi('/api', fetchResponse).callEndpoint(rideEndpoints.listRides, {
    query: { cursor: 'a&b=c', limit: undefined },
  });

  const [url, { headers }] = fetchResponse.mock.calls[0];
  expect([url, headers]).toEqual([
    '/api/rides?cursor=a%26b%3Dc',
    { authorization: 'Bearer token-1' },
  ]);
});

it('rejects with timeout after REQUEST_TIMEOUT_MS', async () => {
  vi.useFakeTimers();
  const onRejected = vi.fn();
  listRides(createApi('/api', fetchUntilAborted)).catch(onRejected);

  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onRejected).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('does not report a cancellation as a timeout', async () => {
  const controller = new AbortController();
  const request = listRides(createApi('/api', fetchUntilAborted), controller.signal);
  controller.abort();

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
});

it('ends the session and removes its cache on 401', async () => {
  const api = createApi('/api', async () => createErrorResponse(401, 'unauthenticated'));
  api.queryClient.setQueryData([SESSION.userId, '/plan'], {});

  await expect(listRides(api)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useSessionStore.getState()).toEqual({ session: null, expiredUserId: SESSION.userId });
  expect(api.queryClient.getQueryCache().getAll()).toEqual([]);
});

it('ignores a 401 that answers an earlier session', async () => {
  const nextSession = { ...SESSION, token: 'token-2' };
  const request = listRides(
    createApi('/api', async () => createErrorResponse(401, 'unauthenticated')),
  );
  useSessionStore.setState({ session: nextSession });

  await expect(request).rejects.toThrow();
  expect(useSessionStore.getState().session).toEqual(nextSession);
});

it('marks Strava access as revoked on reconnect_required and keeps the session', async () => {
  const api = createApi('/api', async () => createErrorResponse(401, 'reconnect_required'));
  const queryKey = [SESSION.userId, '/account', {}];
  api.queryClient.setQueryData(queryKey, { rideServiceStatus: 'connected' });

  await expect(listRides(api)).rejects.toThrow();
  expect(api.queryClient.getQueryData(queryKey)).toEqual({ rideServiceStatus: 'revoked' });
  expect(useSessionStore.getState().session).toEqual(SESSION);
});

it('marks the entitlement inactive on 403 and keeps the session', async () => {
  const api = createApi('/api', async () => createErrorResponse(403, 'subscription_required'));
  const queryKey = getEntitlementQueryKey(SESSION.userId);
  api.queryClient.setQueryData(queryKey, { active: true });

  await expect(listRides(api)).rejects.toThrow();
  expect(api.queryClient.getQueryData(queryKey)).toEqual({ active: false });
  expect(useSessionStore.getState().session).toEqual(SESSION);
});

it.each([
  [200, 'invalid_response'],
  [401, 'invalid_response'],
  [502, 'unavailable'],
])('maps an HTML page with status %i to %s and keeps the session', async (status, expectedCode) => {
  const api = createApi('/api', async () => new Response('<html>', { status }));

  await expect(listRides(api)).rejects.toMatchObject({ code: expectedCode });
  expect(useSessionStore.getState().session).toEqual(SESSION);
});
