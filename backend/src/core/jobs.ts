import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import type { AppContext } from './context';
import { executeSql, type Queryable } from './database';

export interface Job<Payload> {
  name: string;
  /** A cron expression, for a job that runs on a schedule. */
  schedule?: string;
  /** Also enqueued, under its name as the key, whenever a server starts. */
  runsAtStart?: boolean;
  /** It waits for an outside service, so it runs on separate workers and cannot delay other jobs. */
  isOutbound?: boolean;
  /** `signal` aborts when the runner stops. A job that throws or is interrupted runs again, so it must be idempotent. */
  run: (context: AppContext, payload: Payload, signal: AbortSignal) => Promise<unknown>;
}

interface EnqueueOptions {
  /** Enqueuing again with the same key replaces the waiting job. */
  key?: string;
  delayMs?: number;
  /** The jobs of one queue run one at a time. */
  queueName?: string;
  /** Lower numbers run first. */
  priority?: number;
}

/** Adds the job in the caller's transaction, so it exists exactly when the change that needs it commits. */
export async function enqueueJob(
  db: Queryable,
  jobName: string,
  payload: object,
  { key, delayMs = 0, queueName, priority }: EnqueueOptions = {},
): Promise<void> {
  await executeSql(
    db,
    `SELECT id FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + $4 * interval '1 ms',
       queue_name => $5, priority => $6)`,
    [jobName, JSON.stringify(payload), key, delayMs, queueName, priority],
  );
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}
