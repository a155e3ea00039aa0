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
  /** `signal` aborts when the runner stops. A job that throws or is interrupted runs again, so it must be idempotent. */
  run: (context: AppContext, payload: Payload, signal: AbortSignal) => Promise<unknown>;
}

interface EnqueueOptions {
  /** Enqueuing again with the same key replaces the waiting job. */
  key?: string;
  delayMs?: number;
}

/** Adds the job in the caller's transaction, so it exists exactly when the change that needs it commits. */
export async function enqueueJob(
  db: Queryable,
  jobName: string,
  payload: object,
  { key, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  await executeSql(
    db,
    `SELECT id FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + $4 * interval '1 ms')`,
    [jobName, JSON.stringify(payload), key, delayMs],
  );
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}
