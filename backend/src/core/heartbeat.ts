// A firewall or a failover can drop a connection without telling either end. Only a query that gets no
// response reveals that promptly.
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';
import { repeatUntilAborted, superviseTask } from './supervisor';

export const HEARTBEAT_INTERVAL_MS = 4000;
export const HEARTBEAT_TIMEOUT_MS = 4000;

export async function sendHeartbeat(db: Database | pg.Client): Promise<void> {
  const statement = { text: 'SELECT 1', query_timeout: HEARTBEAT_TIMEOUT_MS };
  await db.query(statement);
}

/** Probes the pool's idle connections. The pool discards one whose query fails. Returns a function that stops. */
export function startPoolHeartbeat(db: Database, logger: Logger): Promise<() => Promise<void>> {
  return superviseTask('pool heartbeat', logger, ({ signal, reportReady }) => {
    reportReady();
    // Concurrent queries each take a different connection.
    return repeatUntilAborted(signal, HEARTBEAT_INTERVAL_MS, () =>
      Promise.all(Array.from({ length: db.idleCount }, () => sendHeartbeat(db))),
    );
  });
}
