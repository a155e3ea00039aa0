import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Attempt {
  /** Aborts on shutdown or after `reportFailure`. The task then releases its resources and returns. */
  signal: AbortSignal;
  reportFailure: (error: unknown) => void;
  reportReady: () => void;
}

const RESTART_DELAY_MS = 500;

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

/** Calls `work` after every `intervalMs`, until `signal` aborts or `work` throws. */
export async function repeatUntilAborted(
  signal: AbortSignal,
  intervalMs: number,
  work: () => Promise<unknown>,
): Promise<void> {
  while (await sleep(intervalMs, true, { signal }).catch(() => false)) await work();
}

/** Runs `task` and restarts it whenever it fails. Resolves, once it is ready, with a function that stops it. */
export function superviseTask(
  taskName: string,
  logger: Logger,
  task: (attempt: Attempt) => Promise<void>,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let abortAttempt = (): void => {};

  async function runAttempt(reportReady: () => void): Promise<void> {
    const controller = new AbortController();
    abortAttempt = () => controller.abort();
    const reportFailure = (error: unknown): void => {
      if (!controller.signal.aborted) logger.warn({ err: error }, `${taskName} failed; restarting`);
      controller.abort();
    };
    await task({ signal: controller.signal, reportFailure, reportReady }).catch(reportFailure);
  }

  async function runUntilStopped(reportReady: () => void): Promise<void> {
    while (!isStopped) {
      await runAttempt(reportReady);
      if (!isStopped) await sleep(RESTART_DELAY_MS);
    }
  }

  return new Promise((resolve) => {
    const loop = runUntilStopped(() =>
      resolve(() => {
        isStopped = true;
        abortAttempt();
        return loop;
      }),
    );
  });
}
