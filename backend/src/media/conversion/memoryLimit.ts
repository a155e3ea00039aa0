import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 10;

// It polls on a thread of its own, because remuxing never yields to the main thread's timers.
const WATCHDOG_SOURCE = `
  const { workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData) process.kill(process.pid, 'SIGKILL');
  }, ${POLL_INTERVAL_MS});`;

/** Kills this process when its resident memory exceeds `maxBytes`, since no decoder can be interrupted. */
export function enforceMemoryLimit(maxBytes: number): void {
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData: maxBytes }).unref();
}
