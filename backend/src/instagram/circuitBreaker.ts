import { executeSql, queryRow, type Queryable } from '../core/database';
import type { PageResult } from './fetcher';

const PAUSE_DURATION = '30 minutes';
// One member's links, or one post, can be refused for reasons of their own.
const MIN_REFUSED_POST_COUNT = 5;
const MIN_REFUSED_QUEUE_COUNT = 3;
const CLEARED_COLUMNS = `refused_post_keys = '{}', refused_queue_names = '{}'`;

/** Returns 0 while fetching is allowed. */
export async function getRemainingPauseMs(db: Queryable): Promise<number> {
  const { remainingMs } = await queryRow<{ remainingMs: number }>(
    db,
    `SELECT ceil(extract(epoch FROM greatest(paused_until, now()) - now()) * 1000)::bigint AS "remainingMs"
     FROM instagram_circuit_breaker`,
  );
  return remainingMs;
}

/** Returns whether the refusals in a row now cover enough posts and members to pause. */
async function recordRefusal(db: Queryable, postKey: string, queueName: string): Promise<boolean> {
  const { isWidespread } = await queryRow<{ isWidespread: boolean }>(
    db,
    `UPDATE instagram_circuit_breaker
     SET refused_post_keys = ($1::text || array_remove(refused_post_keys, $1))[:$3],
       refused_queue_names = ($2::text || array_remove(refused_queue_names, $2))[:$4]
     RETURNING cardinality(refused_post_keys) = $3 AND cardinality(refused_queue_names) = $4 AS "isWidespread"`,
    [postKey, queueName, MIN_REFUSED_POST_COUNT, MIN_REFUSED_QUEUE_COUNT],
  );
  return isWidespread;
}

/** Pauses all servers after a 429, or after login walls or empty shells in a row on several members' links. */
export async function recordPageResult(
  db: Queryable,
  postKey: string,
  queueName: string,
  { type }: PageResult,
): Promise<void> {
  const isRefusal = type === 'login_wall' || type === 'empty_shell';
  if (type === 'throttled' || (isRefusal && (await recordRefusal(db, postKey, queueName)))) {
    await executeSql(
      db,
      `UPDATE instagram_circuit_breaker SET paused_until = now() + $1::interval, ${CLEARED_COLUMNS}`,
      [PAUSE_DURATION],
    );
  } else if (!isRefusal && type !== 'failed') {
    await executeSql(
      db,
      `UPDATE instagram_circuit_breaker SET ${CLEARED_COLUMNS} WHERE refused_post_keys <> '{}'`,
    );
  }
}
