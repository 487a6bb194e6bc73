import express, { Router } from 'express';
import { SaxesParser } from 'saxes';
import { z } from 'zod';
import { createFakeOAuth, type AuthenticatedResponse, type FakeEnvironment } from './fakeOAuth';
import { mountProvider } from './mountProvider';

const BASE_PATH = '/dev/intervals-icu';
const CREDENTIALS = { clientId: 'crankwise-icu', clientSecret: 'development-icu-secret' };

const tokenRequestSchema = z.object({
  client_id: z.literal(CREDENTIALS.clientId),
  client_secret: z.literal(CREDENTIALS.clientSecret),
  code: z.string(),
});

/** Returns NaN unless the file is well-formed XML. It shares no code with the app's ZWO parser. */
function readZwoDuration(contentBase64: string): number {
  let durationSec = 0;
  const parser = new SaxesParser();
  parser.on('opentag', ({ attributes }) => (durationSec += Number(attributes.Duration ?? 0)));
  parser.on('error', () => (durationSec = NaN));
  parser.write(Buffer.from(contentBase64, 'base64').toString()).close();
  return durationSec;
}

const eventSchema = z
  .strictObject({
    category: z.literal('WORKOUT'),
    type: z.literal('Ride'),
    start_date_local: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
    name: z.string(),
    external_id: z.string(),
    filename: z.string().endsWith('.zwo'),
    file_contents_base64: z.base64(),
  })
  .transform(({ file_contents_base64, ...event }) => ({
    ...event,
    moving_time: readZwoDuration(file_contents_base64),
  }))
  .refine(({ moving_time }) => moving_time > 0, 'Invalid workout file');

type StoredEvent = z.infer<typeof eventSchema> & { athlete_id: string };

export function createFakeIntervalsIcu(environment: FakeEnvironment) {
  const logins = [{ athleteId: 'i1001', label: 'Test athlete' }];
  const oauth = createFakeOAuth({
    ...environment,
    serviceName: 'intervals.icu',
    clientId: CREDENTIALS.clientId,
    scopeLabels: {
      'CALENDAR:READ': 'Read your calendar',
      'CALENDAR:WRITE': 'Update your calendar',
    },
    scopeSeparator: ',',
    accessTokenLifetimeMs: Infinity,
    logins,
  });
  let events: StoredEvent[] = [];

  function deleteEvents(athleteId: string, references: { external_id: string }[]): number {
    const previousCount = events.length;
    const externalIds = references.map(({ external_id }) => external_id);
    events = events.filter(
      (event) => event.athlete_id !== athleteId || !externalIds.includes(event.external_id),
    );
    return previousCount - events.length;
  }

  const router = Router().use('/oauth/authorize', oauth.consentRouter);
  router.get('/calendar', (_request, response) => void response.json(events));

  router.post('/api/oauth/token', express.urlencoded(), (request, response) => {
    const { data: form } = tokenRequestSchema.safeParse(request.body);
    const grant = form && oauth.redeemCode(form.code);
    if (!grant) return void response.status(400).json({ error: 'Invalid code or credentials' });
    response.json({
      token_type: 'Bearer',
      access_token: grant.accessToken,
      scope: grant.scopes.join(),
      athlete: { id: grant.athleteId, name: 'Test athlete' },
    });
  });

  router.use('/api/v1', express.json({ limit: '2mb' }), (request, response, next) => {
    const grant = oauth.authenticateRequest(request);
    if (!grant) return void response.sendStatus(401);
    if (request.path.includes('/events') && !grant.scopes.includes('CALENDAR:WRITE')) {
      return void response.sendStatus(403);
    }
    response.locals.grant = grant;
    next();
  });

  router.post('/api/v1/athlete/0/events/bulk', (request, response: AuthenticatedResponse) => {
    const { athleteId } = response.locals.grant;
    const { data, error } = z.array(eventSchema).safeParse(request.body);
    if (!data) return void response.status(422).json({ error: z.prettifyError(error) });
    if (request.query.upsert === 'true') deleteEvents(athleteId, data);
    events.push(...data.map((event) => ({ ...event, athlete_id: athleteId })));
    response.json(data);
  });

  router.put('/api/v1/athlete/0/events/bulk-delete', (request, response: AuthenticatedResponse) => {
    const { data } = z.array(z.strictObject({ external_id: z.string() })).safeParse(request.body);
    if (!data) return void response.sendStatus(422);
    response.json({ eventsDeleted: deleteEvents(response.locals.grant.athleteId, data) });
  });

  router.delete('/api/v1/disconnect-app', oauth.revokeCallerGrant);

  return {
    ...mountProvider(environment, BASE_PATH, router, CREDENTIALS),
    oauth,
    logins,
    listEvents: (athleteId: string) => events.filter((event) => event.athlete_id === athleteId),
  };
}
