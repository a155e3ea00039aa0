import { secondsInDay } from 'date-fns/constants';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import type { Transaction } from '../core/database';
import type { GaugeMetric } from '../core/metrics';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import { isUserAddress } from './addresses';

const EXISTING_USER_SHARE = 0.3;
const CLIENT_SHARE = 0.1;
const MIN_CLIENT_ALLOWANCE = 5;

const DAILY_SMS_LIMIT = {
  name: 'sms',
  points: (config) => config.smsDailyLimit,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: "We can't send more text messages today, but e-mail works.",
} satisfies RateLimit;
const DAILY_SMS_KEY = 'total';

const CLIENT_SMS_LIMIT = {
  ...DAILY_SMS_LIMIT,
  name: 'smsPerClient',
  points: (config) => Math.max(MIN_CLIENT_ALLOWANCE, Math.floor(config.smsDailyLimit * CLIENT_SHARE)),
  reason: 'Too many text messages were requested from this network, but e-mail works.',
} satisfies RateLimit;

const REFUND_COUNTER: RateLimit = { ...DAILY_SMS_LIMIT, name: 'smsRefunds', points: 1 };

export const smsRemainingGauge: GaugeMetric = {
  name: 'crewfolk_sms_remaining',
  help: "Text messages left in today's allowance.",
  read: async ({ config, getRateLimiter }) =>
    (await getRateLimiter(DAILY_SMS_LIMIT).get(DAILY_SMS_KEY))?.remainingPoints ?? config.smsDailyLimit,
};

export interface SmsGrant {
  /** What is left of the day's allowance is kept for existing users. */
  isRestricted: boolean;
  isAllowed: boolean;
}

/** Counts one SMS to `address`, or throws a 429. Whether it throws never depends on who has an account. */
export async function claimSms(
  scope: { tx: Transaction; config: Config },
  address: string,
  clientHash: string,
): Promise<SmsGrant> {
  await enforceRateLimitInTransaction(scope, CLIENT_SMS_LIMIT, clientHash);
  const { remainingPoints } = await enforceRateLimitInTransaction(scope, DAILY_SMS_LIMIT, DAILY_SMS_KEY);
  const isRestricted = remainingPoints < Math.floor(scope.config.smsDailyLimit * EXISTING_USER_SHARE);
  if (!isRestricted) return { isRestricted, isAllowed: true };

  const isAllowed = await isUserAddress(scope.tx, address);
  // Returns the point of an SMS that is not sent. It runs in both cases, so that they take equally long.
  await enforceRateLimitInTransaction(scope, DAILY_SMS_LIMIT, DAILY_SMS_KEY, isAllowed ? 0 : -1);
  return { isRestricted, isAllowed };
}

/**
 * A code that signs someone in does not count against its client, so a campus can share one IP address.
 * Each number is refunded once a day, or the owner of one phone could spend the whole allowance.
 */
export async function refundClientSms(
  { getRateLimiter }: AppContext,
  addressHash: string,
  clientHash: string,
): Promise<void> {
  const { isFirstInDuration } = await getRateLimiter(REFUND_COUNTER).penalty(addressHash);
  if (isFirstInDuration) await getRateLimiter(CLIENT_SMS_LIMIT).reward(clientHash);
}
