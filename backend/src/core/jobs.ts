import { Logger as WorkerLogger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { AppContext } from './context';
import { executeSql, type Queryable } from './database';

export interface Job<Payload> {
  name: string;
  /** A cron expression, for a job that runs on a schedule. */
  schedule?: string;
  /** `signal` aborts when the server shuts down. A job that throws is retried with backoff. */
  run: (context: AppContext, payload: Payload, signal: AbortSignal) => Promise<unknown>;
}

interface EnqueueOptions {
  /** Enqueuing again with the same key replaces the waiting job. */
  key?: string;
  delayMs?: number;
}

const JOB_CONCURRENCY = 6;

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

export async function cancelJob(db: Queryable, key: string): Promise<void> {
  await executeSql(db, 'SELECT id FROM graphile_worker.remove_job($1)', [key]);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

/** Returns a function that aborts the running jobs and waits for them. */
export async function startJobRunner(context: AppContext, jobs: Job<never>[]): Promise<() => Promise<void>> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = async (payload, { abortSignal }) => {
      await job.run(context, payload as never, abortSignal);
    };
  }
  const runner = await run({
    connectionString: context.config.databaseUrl,
    // Jobs query through the application's pool; this one only claims and completes them.
    maxPoolSize: 2,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: createWorkerLogger(context.logger),
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  });
  return () => runner.stop();
}
