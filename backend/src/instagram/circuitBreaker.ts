import { executeSql, queryRow, type Queryable } from '../core/database';
import type { PageResult } from './fetcher';

const PAUSE_DURATION = '30 minutes';
const MAX_CONSECUTIVE_LOGIN_WALLS = 5;

/** Returns 0 while fetching is allowed. */
export async function getRemainingPauseMs(db: Queryable): Promise<number> {
  const { remainingMs } = await queryRow<{ remainingMs: number }>(
    db,
    `SELECT ceil(extract(epoch FROM greatest(paused_until, now()) - now()) * 1000)::bigint AS "remainingMs"
     FROM instagram_circuit_breaker`,
  );
  return remainingMs;
}

async function pauseFetching(db: Queryable): Promise<void> {
  await executeSql(
    db,
    `UPDATE instagram_circuit_breaker SET paused_until = now() + $1::interval, login_wall_keys = '{}'`,
    [PAUSE_DURATION],
  );
}

/** Pauses all servers after a 429, or after consecutive login walls on different posts. */
export async function recordPageResult(db: Queryable, postKey: string, { type }: PageResult): Promise<void> {
  if (type === 'throttled') {
    await pauseFetching(db);
  } else if (type === 'login_wall') {
    const { wallCount } = await queryRow<{ wallCount: number }>(
      db,
      `UPDATE instagram_circuit_breaker SET login_wall_keys = array_append(array_remove(login_wall_keys, $1), $1)
       RETURNING cardinality(login_wall_keys) AS "wallCount"`,
      [postKey],
    );
    if (wallCount >= MAX_CONSECUTIVE_LOGIN_WALLS) await pauseFetching(db);
  } else if (type !== 'failed') {
    await executeSql(
      db,
      `UPDATE instagram_circuit_breaker SET login_wall_keys = '{}' WHERE login_wall_keys <> '{}'`,
    );
  }
}
