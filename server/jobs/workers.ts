import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import type { JobDefinition } from './jobQueue';

const MAX_CONCURRENT_JOBS_PER_QUEUE = 4;
const DEFAULT_TIMEOUT_SEC = 60;
/** The delay doubles from about 2 s, so the last retry comes after about a day. */
const RETRY_OPTIONS = { retryLimit: 15, retryDelay: 2, retryBackoff: true };

export async function createQueues(jobQueue: PgBoss, definitions: JobDefinition<never>[]) {
  for (const { name, schedule, timeoutSec = DEFAULT_TIMEOUT_SEC } of definitions) {
    // The policy `short` allows one waiting job per singleton key.
    const options: PgBoss.Queue = {
      name,
      policy: 'short',
      expireInSeconds: timeoutSec,
      ...RETRY_OPTIONS,
    };
    // `createQueue` leaves the options of an existing queue unchanged.
    await jobQueue.createQueue(name, options);
    await jobQueue.updateQueue(name, options);
    if (schedule) await jobQueue.schedule(name, schedule, {});
  }
}

async function runJob(
  context: ServerContext,
  definition: JobDefinition<never>,
  job: PgBoss.Job<never>,
) {
  const { jobQueue, logger } = context;
  try {
    await definition.run(context, job.data);
    // A completed job would stay in the archive, and its data can hold encrypted tokens.
    await jobQueue.deleteJob(job.name, job.id);
  } catch (error) {
    logger.error({ err: error, job: job.name }, 'Job failed');
    // If the database is down too, the job is retried when it times out.
    await jobQueue.fail(job.name, job.id).catch(() => {});
  }
}

/**
 * Used instead of pg-boss's `work`, which fetches one batch per polling interval however long the
 * queue is, and leaves an unhandled rejection if the database fails while it completes a job.
 */
async function runWorker(
  context: ServerContext,
  definition: JobDefinition<never>,
  signal: AbortSignal,
) {
  const runningJobs = new Set<Promise<unknown>>();
  while (!signal.aborted) {
    const batchSize = MAX_CONCURRENT_JOBS_PER_QUEUE - runningJobs.size;
    const jobs = await context.jobQueue.fetch<never>(definition.name, { batchSize });
    for (const job of jobs) {
      const promise = runJob(context, definition, job).finally(() => runningJobs.delete(promise));
      runningJobs.add(promise);
    }
    if (runningJobs.size === MAX_CONCURRENT_JOBS_PER_QUEUE) await Promise.race(runningJobs);
    else if (jobs.length === 0) {
      await sleep(context.settings.jobPollIntervalMs, null, { signal }).catch(() => {});
    }
  }
  await Promise.all(runningJobs);
}

/** Returns a function that stops fetching jobs and waits for the running ones. */
export function startWorkers(context: ServerContext, definitions: JobDefinition<never>[]) {
  const controller = new AbortController();
  const workers = definitions.map((definition) =>
    runWorker(context, definition, controller.signal),
  );
  return async () => {
    controller.abort();
    await Promise.all(workers);
  };
}
