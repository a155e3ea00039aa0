import { secondsInHour } from 'date-fns/constants';
import type { RateLimit } from '../core/rateLimits';

/** Searches for people, listings and events count together. */
export const SEARCH_LIMIT: RateLimit = {
  name: 'searches',
  points: 20_000,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have searched a lot.',
};
