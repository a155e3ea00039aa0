import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import { createPool, type Database } from './database';

type ConnectCallback = (
  error: Error | undefined,
  client: PoolClient | undefined,
  release: (error?: Error) => void,
) => void;

const RESPONSE_TIMEOUT_MS = 5000;

function ignoreRepeatedRelease(callback: ConnectCallback): ConnectCallback {
  return (connectError, client, release) => {
    // After a connection timeout, pg passes neither a client nor `release`.
    let isReleased = !client;
    callback(connectError, client, (error) => {
      if (!isReleased) release(error);
      isReleased = true;
    });
  };
}

/** The pool on which graphile-worker claims and completes jobs. The jobs themselves use the application's pool. */
export function createJobPool(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, logger, {
    max: 2,
    query_timeout: RESPONSE_TIMEOUT_MS,
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
  });
  // A runner that is stopped before its LISTEN is answered releases that connection twice. pg throws on the
  // second release, and the unhandled rejection would end the process.
  const connect = pool.connect.bind(pool);
  pool.connect = ((callback?: ConnectCallback) =>
    callback ? connect(ignoreRepeatedRelease(callback)) : connect()) as typeof connect;
  return pool;
}
