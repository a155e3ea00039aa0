import { EventEmitter } from 'node:events';
import { parseCronItems, run, type RunnerOptions, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { AppContext } from './context';
import { executeSql, type Database } from './database';
import { HEARTBEAT_INTERVAL_MS } from './heartbeat';
import { createJobPool } from './jobPool';
import { createWorkerLogger, enqueueJob, type Job } from './jobs';
import { superviseTask, waitForAbort, type Attempt } from './supervisor';

const JOB_CONCURRENCY = 6;
const LEASE_DURATION = '15 seconds';

/** Also unlocks the jobs of runners whose lease expired, which graphile-worker would keep for four hours. */
async function renewLease(db: Database, workerPoolId: string): Promise<void> {
  await executeSql(
    db,
    `INSERT INTO job_runner_leases (worker_pool_id, expires_at) VALUES ($1, now() + $2::interval)
     ON CONFLICT (worker_pool_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [workerPoolId, LEASE_DURATION],
  );
  await executeSql(
    db,
    `WITH expired AS (DELETE FROM job_runner_leases WHERE expires_at < now() RETURNING worker_pool_id)
     SELECT graphile_worker.force_unlock_workers(ARRAY[worker_pool_id]) FROM expired`,
  );
}

function buildRunnerOptions(context: AppContext, jobs: Job<never>[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = async (payload, { abortSignal }) => {
      await job.run(context, payload as never, abortSignal);
    };
  }
  return {
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: createWorkerLogger(context.logger),
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
    // Unbatched, a failure to record a job's result is an unhandled rejection. Batched, it stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

async function runJobs(context: AppContext, jobs: Job<never>[], attempt: Attempt): Promise<void> {
  const { signal, reportFailure, reportReady } = attempt;
  // graphile-worker reuses a connection whose query timed out, so each attempt has a new pool.
  const pgPool = createJobPool(context.config.databaseUrl, context.logger);
  let leaseTimer: NodeJS.Timeout | undefined;
  const events = new EventEmitter() as WorkerEvents;
  events.on('worker:getJob:error', ({ error }) => reportFailure(error));
  events.on('pool:create', ({ workerPool }) => {
    const renewOwnLease = (): void => void renewLease(pgPool, workerPool.id).catch(reportFailure);
    renewOwnLease();
    leaseTimer = setInterval(renewOwnLease, HEARTBEAT_INTERVAL_MS);
  });

  try {
    const runner = await run({ ...buildRunnerOptions(context, jobs), pgPool, events });
    reportReady();
    await Promise.race([runner.promise, waitForAbort(signal)]);
    // `stop` rejects if the runner is already stopping by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  } finally {
    clearInterval(leaseTimer);
    await pgPool.end();
  }
}

/** Runs jobs, at least once each. Returns a function that aborts the running jobs and waits for them. */
export async function startJobRunner(context: AppContext, jobs: Job<never>[]): Promise<() => Promise<void>> {
  for (const { name, runsAtStart } of jobs) {
    if (runsAtStart) await enqueueJob(context.db, name, {}, { key: name });
  }
  const stoppers = await Promise.all(
    [false, true].map((isOutbound) => {
      const ownJobs = jobs.filter((job) => Boolean(job.isOutbound) === isOutbound);
      return superviseTask('job runner', context.logger, (attempt) => runJobs(context, ownJobs, attempt));
    }),
  );
  return async () => void (await Promise.all(stoppers.map((stopRunner) => stopRunner())));
}
