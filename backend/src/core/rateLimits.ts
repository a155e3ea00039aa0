import { secondsInDay, secondsInHour } from 'date-fns/constants';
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

/** Consumes `points` of `limit` for `key`, or throws a 429 that gives its reason and the remaining delay. */
export function enforceRateLimit(
  { getRateLimiter }: { getRateLimiter: GetRateLimiter },
  limit: RateLimit,
  key: string,
  points = 1,
): Promise<RateLimiterRes> {
  return consumeRateLimit(getRateLimiter(limit), key, limit.reason, points);
}

/** Like `enforceRateLimit`, but a rollback of `tx` returns the points. Locks the counter until `tx` ends. */
export function enforceRateLimitInTransaction(
  { tx, config }: { tx: Transaction; config: Config },
  limit: RateLimit & { store: 'database' },
  key: string,
  points = 1,
): Promise<RateLimiterRes> {
  return consumeRateLimit(createRateLimiter(tx, config, limit), key, limit.reason, points);
}

type SignInLimit = 'codesPerAddress' | 'codesPerIp' | 'codeAttempts' | 'sms';
type UserLimit = 'searches' | 'uploads' | 'previews' | 'messages' | 'catalogWrites' | 'reports';

export type RateLimiters = Record<SignInLimit | UserLimit, RateLimiterAbstract>;

export function createRateLimiters(getRateLimiter: GetRateLimiter, config: Config): RateLimiters {
  const limits: Record<keyof RateLimiters, [number, number, RateLimit['store']]> = {
    codesPerAddress: [5, secondsInHour, 'database'],
    codesPerIp: [config.codesPerIpPerHour, secondsInHour, 'database'],
    codeAttempts: [5, secondsInDay, 'database'],
    sms: [config.smsDailyLimit, secondsInDay, 'database'],
    searches: [20_000, secondsInHour, 'memory'],
    uploads: [500, secondsInHour, 'memory'],
    previews: [1000, secondsInHour, 'memory'],
    messages: [12_000, secondsInHour, 'memory'],
    catalogWrites: [500, secondsInHour, 'memory'],
    reports: [100, secondsInHour, 'memory'],
  };
  const limiters = {} as RateLimiters;
  for (const [name, [points, durationSeconds, store]] of Object.entries(limits)) {
    Object.defineProperty(limiters, name, {
      get: () => getRateLimiter({ name, points, durationSeconds, store, reason: '' }),
    });
  }
  return limiters;
}

/** Consumes `points` for `key`, or throws a 429 that gives `reason` and the remaining delay. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  reason: string,
  points = 1,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key, points);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(reason, error.msBeforeNext) : error;
  }
}
