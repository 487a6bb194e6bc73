import type { IncomingHttpHeaders } from 'node:http';
import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import { MS_PER_DAY } from '@/domain/calendar';
import type { Endpoint } from '@/domain/contract/endpoint';
import { matchConnection } from '../connections/connections';
import { getTimestamp, type ServerContext } from '../context';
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

/** Every request of a rider needs this lookup, so simultaneous ones share a query. */
function createSessionLoader(context: ServerContext) {
  const [tokenHashes, now] = [sql.placeholder('tokenHashes'), sql.placeholder('now')];
  const query = context.db
    .select({
      rider: users,
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      isConnected: sql<boolean>`${connections.userId} is not null`,
      isSubscriber: sql<boolean>`${matchSubscribersAt(now)}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(connections, matchConnection(users.id, context.rideService.id))
    .where(and(eq(sessions.tokenHash, sql`any(${tokenHashes})`), gt(sessions.expiresAt, now)))
    .prepare('find_sessions');

  async function findSessions(hashes: readonly string[]) {
    const rows = await query.execute({ tokenHashes: hashes, now: getTimestamp(context) });
    const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return hashes.map((hash) => rowsByHash.get(hash));
  }

  // Any process can end a session, so none is cached. A batch spans one turn of the event loop.
  return new DataLoader(findSessions, { cache: false, batchScheduleFn: setImmediate });
}

/** The result resolves to the session of a request's bearer token, or throws the 401 or 403. */
export function createAuthenticator(context: ServerContext) {
  const sessionLoader = createSessionLoader(context);
  return async (
    headers: IncomingHttpHeaders,
    access: Endpoint['access'],
  ): Promise<RiderSession> => {
    const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await sessionLoader.load(hashToken(token)));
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
  };
}
