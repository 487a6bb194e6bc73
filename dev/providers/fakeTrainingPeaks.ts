import express, { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { countDaysBetween, getLocalDate } from '@/domain/calendar';
import { createFakeOAuth, type AuthenticatedResponse, type FakeEnvironment } from './fakeOAuth';
import { mountProvider } from './mountProvider';
import {
  plannedWorkoutSchema,
  tokenGrantSchema,
  type PlannedWorkout,
} from './trainingPeaksSchemas';

const BASE_PATH = '/dev/training-peaks';
const CREDENTIALS = { clientId: 'crankwise-tp', clientSecret: 'development-tp-secret' };
const ACCESS_TOKEN_LIFETIME_SEC = 600;

const tokenRequestSchema = z
  .object({
    client_id: z.literal(CREDENTIALS.clientId),
    client_secret: z.literal(CREDENTIALS.clientSecret),
  })
  .and(tokenGrantSchema);

const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) <= 45);

export function createFakeTrainingPeaks(environment: FakeEnvironment) {
  const logins = [
    { athleteId: '2001', label: 'Premium athlete', isPremium: true },
    { athleteId: '2002', label: 'Basic athlete', isPremium: false },
  ];
  const oauth = createFakeOAuth({
    ...environment,
    serviceName: 'TrainingPeaks',
    clientId: CREDENTIALS.clientId,
    scopeLabels: {
      'workouts:plan': 'Plan workouts',
      'workouts:read': 'Read workouts',
      'athlete:profile': 'Read your profile',
    },
    scopeSeparator: ' ',
    accessTokenLifetimeMs: ACCESS_TOKEN_LIFETIME_SEC * 1000,
    logins,
  });
  const workoutsById = new Map<number, PlannedWorkout>();
  let lastWorkoutId = 0;

  const isPremium = (athleteId: string) =>
    logins.some((login) => login.athleteId === athleteId && login.isPremium);

  const requireGrant =
    (scope?: string): RequestHandler =>
    (request, response, next) => {
      const grant = oauth.authenticateRequest(request);
      if (!grant || (scope && !grant.scopes.includes(scope))) return void response.sendStatus(401);
      if (!/^\w+\/[\d.]+$/.test(request.get('User-Agent') ?? ''))
        return void response.sendStatus(400);
      const { id } = request.params;
      if (id && workoutsById.get(Number(id))?.AthleteId !== grant.athleteId) {
        return void response.sendStatus(404);
      }
      response.locals.grant = grant;
      next();
    };

  function saveWorkout(request: Request, response: AuthenticatedResponse) {
    const { athleteId } = response.locals.grant;
    const { data: workout, error } = plannedWorkoutSchema.safeParse(request.body);
    if (!workout) return void response.status(400).send(z.prettifyError(error));
    const dayOffset = countDaysBetween(
      getLocalDate(environment.getEpochMs(), 'UTC'),
      workout.WorkoutDay,
    );
    if (dayOffset < -7 || dayOffset > 365 || workout.Id?.toString() !== request.params.id) {
      return void response.sendStatus(400);
    }
    if (workout.AthleteId !== athleteId || (dayOffset > 0 && !isPremium(athleteId))) {
      return void response.sendStatus(403);
    }
    workout.Id ??= ++lastWorkoutId;
    workoutsById.set(workout.Id, workout);
    response.json({ ...workout, Structure: null });
  }

  function listWorkouts({ params, query }: Request, response: AuthenticatedResponse) {
    const { data: range } = dateRangeSchema.safeParse(params);
    if (!range) return void response.sendStatus(400);
    const workouts = [...workoutsById.values()].filter(
      ({ AthleteId, WorkoutDay }) =>
        AthleteId === response.locals.grant.athleteId &&
        WorkoutDay >= range.startDate &&
        WorkoutDay <= range.endDate,
    );
    const omittedFields = {
      Structure: null,
      ...(query.includeDescription !== 'true' && { Description: undefined }),
    };
    response.json(workouts.map((workout) => ({ ...workout, ...omittedFields })));
  }

  const router = Router().use(express.json({ limit: '2mb' }));
  router.get('/calendar', (_request, response) => void response.json([...workoutsById.values()]));

  router.use('/OAuth/Authorize', (request, response, next) =>
    request.query.response_type === 'code'
      ? oauth.consentRouter(request, response, next)
      : response.sendStatus(400),
  );

  router.post('/oauth/token', express.urlencoded(), (request, response) => {
    const { data: form } = tokenRequestSchema.safeParse(request.body);
    if (!form) return void response.status(401).json({ error: 'invalid_client' });
    const grant =
      form.grant_type === 'refresh_token'
        ? oauth.refreshGrant(form.refresh_token)
        : oauth.redeemCode(form.code, form.redirect_uri);
    if (!grant) return void response.status(400).json({ error: 'invalid_grant' });
    response.json({
      token_type: 'bearer',
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SEC,
      scope: grant.scopes.join(' '),
    });
  });

  router.post('/oauth/deauthorize', requireGrant(), oauth.revokeCallerGrant);

  router.get(
    '/v1/athlete/profile',
    requireGrant('athlete:profile'),
    (_request: Request, response: AuthenticatedResponse) => {
      const { athleteId } = response.locals.grant;
      response.json({ Id: Number(athleteId), IsPremium: isPremium(athleteId) });
    },
  );

  router.get('/v2/workouts/:startDate/:endDate', requireGrant('workouts:read'), listWorkouts);
  router.post('/v2/workouts/plan', requireGrant('workouts:plan'), saveWorkout);
  router.put('/v2/workouts/plan/:id', requireGrant('workouts:plan'), saveWorkout);
  router.delete('/v2/workouts/id/:id', requireGrant('workouts:plan'), (request, response) => {
    response.json(workoutsById.delete(Number(request.params.id)));
  });

  return {
    ...mountProvider(environment, BASE_PATH, router, CREDENTIALS),
    oauth,
    logins,
    workoutsById,
  };
}
