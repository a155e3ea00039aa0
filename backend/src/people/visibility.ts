import { createValidationError } from '@crewfolk/contract/errors';
import { executeSql, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';

/** SQL condition: neither user has blocked the other. Both arguments are SQL expressions for user ids. */
export function buildNotBlockedSql(userId: string, otherId: string): string {
  // OFFSET 0 keeps it two index probes. As an anti-join, it can read all of one user's blocks for every row.
  return `NOT EXISTS (SELECT FROM list_blocks_between(${userId}, ${otherId}) OFFSET 0)`;
}

/** SQL condition: the viewer `$1` can see the `users` row `u`. */
export const USER_IS_VISIBLE = `(u.is_active AND ${buildNotBlockedSql('$1', 'u.id')})`;

/** SQL condition: `$1` could see `u` but for a block of their own, so they may still read `u`'s name. */
export const USER_IS_NAMEABLE = `(u.is_active AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = u.id AND blocked_id = $1))`;

/** Serializes changes that count or compare these users' rows. Locking in id order prevents deadlocks. */
export function lockUsers(tx: Transaction, userIds: string[]): Promise<number> {
  return executeSql(tx, 'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}

export async function lockPair(tx: Transaction, viewerId: string, otherId: string): Promise<void> {
  if (viewerId === otherId) throw createValidationError({ id: "You can't do that with your own profile." });
  if ((await lockUsers(tx, [viewerId, otherId])) < 2) throw createNotFoundError('profile');
}

/** Locks both users, then throws a 404 unless they can see each other. */
export async function lockVisiblePair(tx: Transaction, viewerId: string, otherId: string): Promise<void> {
  await lockPair(tx, viewerId, otherId);
  // A separate statement, so it sees a block or deletion that committed while this one waited for the lock.
  const visibleCount = await executeSql(
    tx,
    `SELECT FROM users u WHERE u.id IN ($1, $2) AND ${USER_IS_VISIBLE}`,
    [viewerId, otherId],
  );
  if (visibleCount < 2) throw createNotFoundError('profile');
}
