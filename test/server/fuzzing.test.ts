import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { planEndpoints } from '@/domain/contract/plan';
import { ALL_ENDPOINTS, createExampleRequest, isSessionEnding } from './exampleRequests';
import { setUpTestServer } from './testServer';
import { setUpInstantProcessing } from './uploadFixture';

/** Raise FUZZ_RUN_COUNT for a longer search. */
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 12);

const DATES = [
  '0000-01-01',
  '1969-12-31',
  '2000-01-01',
  '2027-01-03',
  '2027-01-07',
  '2027-02-30',
  '9999-12-31',
];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\ud83d',
  '🚴‍♀️',
  `<script>"'&`,
  `'; select 1 --`,
  '%',
  '$&',
  '../..',
  '\r\n',
  '__proto__',
  'constructor',
  'x'.repeat(3000),
];
const NUMBERS = [0, -1, 1, 0.5, 1e-300, 86_400, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];

const server = setUpTestServer();
setUpInstantProcessing(server);
let subscriber;
let idsByParam;
beforeAll(async () => {
  subscriber = await server.signInSubscriber();
  const { id: rideId } = await subscriber.saveRide({ durationSec: 360 });
  const { days } = await subscriber.call(planEndpoints.getPlan);
  idsByParam = { rideId, itemId: days.flatMap(({ items }) => items).at(-1).id };
});

/** Lists the path of each nested value. Of an array, only the first element counts. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return [path, ...keys.flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingPath, replacement),
  });
}

/** Mostly boundary values of the same kind, since they get past validation more often. */
function createReplacementArbitrary(original) {
  const isDate = /^\d{4}-\d\d-\d\d/.test(original);
  const similarValues = isDate
    ? DATES.map((date) => date + original.slice(10))
    : typeof original === 'number'
      ? NUMBERS
      : TEXTS;
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...similarValues, null, undefined) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}

const createMutationArbitrary = (request) =>
  fc
    .constantFrom(...listPaths(request).filter((path) => path[0] === 'body' || path.length > 1))
    .chain((path) =>
      fc.tuple(
        fc.constant(path),
        createReplacementArbitrary(path.reduce((value, key) => value[key], request)),
      ),
    );

/** Returns the error of a call that failed on the server's side. */
const findServerError = (rider, endpoint, request) =>
  rider.call(endpoint, request).then(
    () => undefined,
    (error) => (error.status >= 500 || error.status === 200 ? error : undefined),
  );

const createRequest = (endpoint) =>
  createExampleRequest(endpoint, idsByParam[endpoint.path.match(/:(\w+)/)?.[1]] ?? randomUUID());

describe('a valid request with one value replaced', () => {
  const endpoints = ALL_ENDPOINTS.filter(({ params, query, body }) => params ?? query ?? body);

  it.each(endpoints)('gives no 500 from $name', { timeout: RUN_COUNT * 5000 }, async (endpoint) => {
    const exampleRequest = createRequest(endpoint);
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(exampleRequest), async ([path, replacement]) => {
        const request = replaceAtPath(createRequest(endpoint), path, replacement);
        expect(await findServerError(subscriber, endpoint, request)).toBeUndefined();
      }),
      {
        seed: 1,
        numRuns: RUN_COUNT * Math.ceil(listPaths(exampleRequest).length / 8),
        endOnFailure: true,
      },
    );
  });

  it('leaves data that every endpoint can still process', async () => {
    for (const endpoint of ALL_ENDPOINTS.filter((candidate) => !isSessionEnding(candidate))) {
      expect(
        await findServerError(subscriber, endpoint, createRequest(endpoint)),
        endpoint.name,
      ).toBeUndefined();
    }
    for (const { id } of await server.queryRows('select id from rides')) {
      for (const endpoint of ALL_ENDPOINTS.filter(({ name }) => name.startsWith('GET /rides/:'))) {
        expect(
          await findServerError(subscriber, endpoint, createExampleRequest(endpoint, id)),
          endpoint.name,
        ).toBeUndefined();
      }
    }
  });
});

describe('random bytes', () => {
  const routes = [
    ...ALL_ENDPOINTS.filter((endpoint) => !isSessionEnding(endpoint)),
    { method: 'POST', path: '/entitlement/webhook' },
    { method: 'POST', path: '/auth/ride-service/webhook' },
    { method: 'GET', path: '/auth/ride-service/webhook' },
    { method: 'GET', path: '/oauth/strava/redirect' },
  ];
  const requestArbitrary = fc.record({
    urlValue: fc.oneof(fc.constantFrom('%00', '%ff', '%', 'a&state=b'), fc.webSegment()),
    contentType: fc.constantFrom(
      'application/json',
      'application/json; charset=latin9',
      'text/plain',
      ';',
    ),
    body: fc.oneof(
      fc.uint8Array(),
      fc.json(),
      fc.constant('['.repeat(20_000) + ']'.repeat(20_000)),
    ),
  });

  it(
    'in the path, query and body give no 500 from any route',
    { timeout: RUN_COUNT * 5000 },
    async () => {
      for (const [seed, { method, path }] of routes.entries()) {
        for (const { urlValue, contentType, body } of fc.sample(requestArbitrary, {
          seed,
          numRuns: RUN_COUNT / 2,
        })) {
          const query = ['state', 'code', 'cursor'].map((name) => `${name}=${urlValue}`).join('&');
          const url = `${server.url}/api${path.replace(/:\w+/g, () => urlValue)}?${query}`;
          const response = await fetch(url, {
            method,
            headers: {
              Authorization: `Bearer ${subscriber.sessionToken}`,
              'Content-Type': contentType,
            },
            body: method === 'GET' ? undefined : body,
          });
          expect(response.status, `${method} ${url}: ${await response.text()}`).toBeLessThan(500);
        }
      }
    },
  );
});
