import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Config } from './config';
import type { Database, Queryable, Transaction } from './database';
import { RateLimitError } from './errors';

/** A limit that an area declares as a constant, beside the code that enforces it. */
export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  points: number | ((config: Config) => number);
  durationSeconds: number;
  /** `database` is exact across servers and restarts. `memory` counts per server and saves a query. */
  store: 'memory' | 'database';
  /** The first sentence of the refusal, worded for users. */
  reason: string;
}

export type GetRateLimiter = (limit: RateLimit) => RateLimiterAbstract;

function createRateLimiter(db: Queryable, config: Config, limit: RateLimit): RateLimiterAbstract {
  const options = {
    keyPrefix: limit.name,
    points: typeof limit.points === 'number' ? limit.points : limit.points(config),
    duration: limit.durationSeconds,
  };
  if (limit.store === 'memory') return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: db,
    // The limiter only calls `query`, which a pool and a client share.
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    // The job `delete_expired_rate_limits` does that once for all limits and servers.
    clearExpiredByTimeout: false,
  });
}

/** Returns a function that gives this server's limiter for a limit, creating it on first use. */
export function createRateLimiterRegistry(db: Database, config: Config): GetRateLimiter {
  const limiters = new Map<string, RateLimiterAbstract>();
  return (limit) => {
    const limiter = limiters.get(limit.name) ?? createRateLimiter(db, config, limit);
    limiters.set(limit.name, limiter);
    return limiter;
  };
}

async function consumePoints(
  limiter: RateLimiterAbstract,
  key: string,
  reason: string,
  points: number,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key, points);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(reason, error.msBeforeNext) : error;
  }
}

/** Consumes `points` of `limit` for `key`, or throws a 429 that gives its reason and the remaining delay. */
export function enforceRateLimit(
  { getRateLimiter }: { getRateLimiter: GetRateLimiter },
  limit: RateLimit,
  key: string,
  points = 1,
): Promise<RateLimiterRes> {
  return consumePoints(getRateLimiter(limit), key, limit.reason, points);
}

/** Like `enforceRateLimit`, but a rollback of `tx` returns the points. Locks the counter until `tx` ends. */
export function enforceRateLimitInTransaction(
  { tx, config }: { tx: Transaction; config: Config },
  limit: RateLimit & { store: 'database' },
  key: string,
  points = 1,
): Promise<RateLimiterRes> {
  return consumePoints(createRateLimiter(tx, config, limit), key, limit.reason, points);
}
