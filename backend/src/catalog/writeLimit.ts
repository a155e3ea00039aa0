import { createHash } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { normalizeTypedText } from '@crewfolk/contract/text';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { UserContext } from '../core/context';
import { executeSql, type Transaction } from '../core/database';
import { enforceRateLimit, enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';

export interface PostingLimits {
  daily: RateLimit & { store: 'database' };
  /** Selects the items of the user `$1` that others can find. */
  openItemsQuery: string;
  openLimitMessage: string;
}

export const MAX_OPEN_ITEM_COUNT = 60;

// A hire closes a listing, so someone who needs several people posts several copies.
const COPY_LIMIT = {
  name: 'catalogCopies',
  points: 3,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: 'You have already posted this three times today.',
} satisfies RateLimit;

export const EDIT_LIMIT: RateLimit = {
  name: 'catalogEdits',
  points: 500,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have edited a lot of listings and events.',
};

/** Ignores case, spacing, punctuation and invisible characters. */
function hashContent(values: unknown[]): string {
  const texts = values.map((value) =>
    normalizeTypedText(String(value))
      .toLowerCase()
      .replace(/[\s\p{P}]/gu, ''),
  );
  return createHash('sha256').update(JSON.stringify(texts)).digest('base64url');
}

/** Counts a new listing or event, whose fields are `values`. Call it before the insert. */
export async function enforcePostingLimits(
  { config, viewerId }: UserContext,
  tx: Transaction,
  limits: PostingLimits,
  values: unknown[],
): Promise<void> {
  // The counter's lock serializes the user's posts, which keeps the count below exact.
  await enforceRateLimitInTransaction({ tx, config }, limits.daily, viewerId);
  await enforceRateLimitInTransaction({ tx, config }, COPY_LIMIT, `${viewerId}:${hashContent(values)}`);
  const openCount = await executeSql(tx, `${limits.openItemsQuery} LIMIT ${MAX_OPEN_ITEM_COUNT}`, [viewerId]);
  if (openCount === MAX_OPEN_ITEM_COUNT) throw new ApiError(409, 'open_limit', limits.openLimitMessage);
}

/** Edits are limited because each rewrites search terms. */
export async function enforceEditLimit(context: UserContext): Promise<void> {
  await enforceRateLimit(context, EDIT_LIMIT, context.viewerId);
}
