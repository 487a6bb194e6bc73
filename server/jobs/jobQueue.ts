import { hash } from 'node:crypto';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';

export interface JobDefinition<Data extends object = object> {
  name: string;
  /** A cron expression in UTC. One process runs each occurrence, with empty data. */
  schedule?: string;
  /**
   * Must be idempotent: it runs again, with backoff, after it throws, and when its process dies or
   * it exceeds `timeoutSec`.
   */
  run: (context: ServerContext, data: Data) => Promise<void>;
  /** Defaults to 60. */
  timeoutSec?: number;
}

/** Lets pg-boss use the app's connections, and fail as any other query does. */
export function adaptClient(pgClient: ServerContext['pgClient']): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      pgClient.query(text, values).catch((cause: Error) => {
        throw new DrizzleQueryError(text, [], cause);
      }),
  };
}

/**
 * Does nothing if the same job with the same `data` is waiting. In a transaction, the job exists
 * only if the transaction commits.
 */
export async function enqueueJob<Data extends object>(
  { pgClient, jobQueue }: ServerContext,
  job: JobDefinition<Data>,
  data: Data,
  delaySec = 0,
): Promise<void> {
  await jobQueue.send(job.name, data, {
    db: adaptClient(pgClient),
    startAfter: delaySec,
    singletonKey: hash('sha256', JSON.stringify(data)),
  });
}

/** Deletes every job whose data has this `userId`. */
export async function deleteRiderJobs({ db }: ServerContext, userId: string): Promise<void> {
  await db.execute(sql`delete from pgboss.job where data ->> 'userId' = ${userId}`);
  await db.execute(sql`delete from pgboss.archive where data ->> 'userId' = ${userId}`);
}
