import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { HealthInput } from '@crewfolk/contract/health';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS, sendHeartbeat } from './heartbeat';

export interface HealthMonitor {
  recordListenerHeartbeat(): void;
  recordSearchPreload(): void;
  /** Returns the names of the checks that fail or exceed `CHECK_TIMEOUT_MS`. */
  listFailedChecks(options?: HealthInput): Promise<string[]>;
}

type Check = () => Promise<void>;

const CHECK_TIMEOUT_MS = 3000;
// Leaves the listener time to reconnect after one missed heartbeat.
const MAX_LISTENER_SILENCE_MS = 2 * HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS;

async function assertWritable(directory: string): Promise<void> {
  const probePath = join(directory, `.health-${randomUUID()}`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(probePath, 'ok');
  } finally {
    await rm(probePath, { force: true });
  }
}

/** Concurrent callers share one run, so a check never holds more than one connection or thread. */
function coalesceCalls(check: Check): Check {
  let running: Promise<void> | null = null;
  return () => (running ??= check().finally(() => (running = null)));
}

export function createHealthMonitor(db: Database, { mediaDirectory }: Config, logger: Logger): HealthMonitor {
  let listenerHeartbeatTime = -Infinity;
  let isSearchPreloaded = false;
  const checks: Record<string, Check> = {
    database: coalesceCalls(() => sendHeartbeat(db)),
    media: coalesceCalls(() => assertWritable(mediaDirectory)),
    events: () =>
      performance.now() - listenerHeartbeatTime <= MAX_LISTENER_SILENCE_MS
        ? Promise.resolve()
        : Promise.reject(new Error(`No listener heartbeat for ${MAX_LISTENER_SILENCE_MS} ms`)),
  };

  async function runCheck([name, check]: [string, Check]): Promise<string[]> {
    try {
      await pTimeout(check(), { milliseconds: CHECK_TIMEOUT_MS });
      return [];
    } catch (error) {
      logger.warn({ err: error, check: name }, 'health check failed');
      return [name];
    }
  }

  return {
    recordListenerHeartbeat: () => void (listenerHeartbeatTime = performance.now()),
    recordSearchPreload: () => void (isSearchPreloaded = true),
    listFailedChecks: async ({ ready } = {}) => [
      ...(await Promise.all(Object.entries(checks).map(runCheck))).flat(),
      ...(ready && !isSearchPreloaded ? ['search'] : []),
    ],
  };
}
