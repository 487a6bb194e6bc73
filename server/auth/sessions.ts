import type { IncomingHttpHeaders } from 'node:http';
import { and, eq, gt, sql } from 'drizzle-orm';
import { MS_PER_DAY } from '@/domain/calendar';
import type { Endpoint } from '@/domain/contract/endpoint';
import { matchConnection } from '../connections/connections';
import { getTimestamp, type ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { connections } from '../db/schema/connections';
import { sessions } from '../db/schema/sessions';
import { users, type Rider } from '../db/schema/users';
import { matchSubscribersAt } from '../entitlement/entitlements';
import { HttpError } from '../http/httpError';
import { generateToken, hashToken } from '../secrets';

/** Counted from the last use, to the nearest `RENEWAL_INTERVAL_MS`. */
const SESSION_LIFETIME_MS = 90 * MS_PER_DAY;
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

export interface RiderSession {
  rider: Rider;
  tokenHash: string;
}

export async function createSessionToken(context: ServerContext, userId: string): Promise<string> {
  const token = generateToken();
  await context.db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    expiresAt: getTimestamp(context, SESSION_LIFETIME_MS),
  });
  return token;
}

const getSessionQuery = definePreparedQuery((db) => {
  const [tokenHash, now] = [sql.placeholder('tokenHash'), sql.placeholder('now')];
  return db
    .select({
      rider: users,
      expiresAt: sessions.expiresAt,
      isConnected: sql<boolean>`${connections.userId} is not null`,
      isSubscriber: sql<boolean>`${matchSubscribersAt(now)}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(connections, matchConnection(users.id, sql.placeholder('providerId')))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)))
    .prepare('find_session');
});

async function findSession(context: ServerContext, tokenHash: string) {
  const values = { tokenHash, now: getTimestamp(context), providerId: context.rideService.id };
  const [session] = await getSessionQuery(context.db).execute(values);
  return session && { ...session, tokenHash };
}

/** Returns the session of the bearer token in `headers`, or throws the 401 or 403 for `access`. */
export async function authenticateRequest(
  context: ServerContext,
  headers: IncomingHttpHeaders,
  access: Endpoint['access'],
): Promise<RiderSession> {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(context, hashToken(token)));
  if (!session) throw new HttpError('unauthenticated', 'Connect with Strava to continue.');
  if (access === 'subscriber' && !session.isConnected) {
    throw new HttpError(
      'reconnect_required',
      'Strava access has ended. Connect with Strava again.',
    );
  }
  if (access === 'subscriber' && !session.isSubscriber) {
    throw new HttpError('subscription_required', 'This is part of the Coach subscription.');
  }

  const { rider, tokenHash, expiresAt } = session;
  if (expiresAt < getTimestamp(context, SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS)) {
    await context.db
      .update(sessions)
      .set({ expiresAt: getTimestamp(context, SESSION_LIFETIME_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { rider, tokenHash };
}
