import { executeSql, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { USER_IS_VISIBLE } from '../people/visibility';

/** Joins `columns` of the user with id `userId` as `person`, and drops the row if `$1` cannot see them. */
export function buildPersonJoinSql(columns: string, userId: string): string {
  return `CROSS JOIN LATERAL (
    SELECT ${columns} FROM users u WHERE u.id = ${userId} AND ${USER_IS_VISIBLE} OFFSET 0) person`;
}

/** Makes a concurrent block or deletion request wait, so that its hooks see what this transaction adds. */
export async function lockActiveUser(tx: Transaction, userId: string): Promise<void> {
  const rowCount = await executeSql(tx, 'SELECT FROM users WHERE id = $1 AND is_active FOR SHARE', [userId]);
  if (rowCount === 0) throw createNotFoundError('profile');
}
