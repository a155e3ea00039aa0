import { ApiError } from '@crewfolk/contract/errors';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Config } from './config';
import type { Database } from './database';
import { formatDelay } from './errors';

type SignInLimit = 'codesPerAddress' | 'codesPerIp' | 'codeAttempts' | 'sms';
type UserLimit = 'searches' | 'uploads' | 'previews' | 'messages' | 'catalogWrites' | 'reports';

export type RateLimiters = Record<SignInLimit | UserLimit, RateLimiterAbstract>;

export function createRateLimiters(db: Database, config: Config): RateLimiters {
  // Sign-in limits must be exact across servers, so PostgreSQL counts them.
  const createSharedLimiter = (
    keyPrefix: SignInLimit,
    points: number,
    duration: number,
  ): RateLimiterAbstract =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  // These sit far above real use, so each server counts in memory and saves a query per call.
  const createHourlyLimiter = (points: number): RateLimiterAbstract =>
    new RateLimiterMemory({ points, duration: secondsInHour });

  return {
    codesPerAddress: createSharedLimiter('codesPerAddress', 5, secondsInHour),
    codesPerIp: createSharedLimiter('codesPerIp', config.codesPerIpPerHour, secondsInHour),
    codeAttempts: createSharedLimiter('codeAttempts', 5, secondsInDay),
    sms: createSharedLimiter('sms', config.smsDailyLimit, secondsInDay),
    searches: createHourlyLimiter(20_000),
    uploads: createHourlyLimiter(500),
    previews: createHourlyLimiter(1000),
    messages: createHourlyLimiter(12_000),
    catalogWrites: createHourlyLimiter(500),
    reports: createHourlyLimiter(100),
  };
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
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(429, 'rate_limited', `${reason} Try again in ${formatDelay(error.msBeforeNext)}.`);
  }
}
