import { MAX_REQUESTS_PER_DAY } from '@crewfolk/contract/connections';
import { ApiError } from '@crewfolk/contract/errors';
import { queryRow, type Queryable, type Transaction } from '../core/database';
import { formatDelay } from '../core/errors';

interface RequestQuota {
  requestsLeft: number;
  /** Time until the oldest counted request leaves the 24-hour window. */
  nextSlotDelayMs: number;
}

export function loadRequestQuota(db: Queryable, userId: string): Promise<RequestQuota> {
  return queryRow(
    db,
    `SELECT greatest($2 - count(*), 0) AS "requestsLeft",
       coalesce(extract(epoch FROM min(created_at) + interval '24 hours' - now()) * 1000, 0)::bigint AS "nextSlotDelayMs"
     FROM connections WHERE requester_id = $1 AND created_at > now() - interval '24 hours'`,
    [userId, MAX_REQUESTS_PER_DAY],
  );
}

/** The caller must hold the user's row lock until it has inserted the request. */
export async function assertRequestQuota(tx: Transaction, userId: string): Promise<void> {
  const { requestsLeft, nextSlotDelayMs } = await loadRequestQuota(tx, userId);
  if (requestsLeft > 0) return;
  throw new ApiError(
    429,
    'request_limit',
    `You can send ${MAX_REQUESTS_PER_DAY} requests a day. You can send the next in ${formatDelay(nextSlotDelayMs)}.`,
  );
}
