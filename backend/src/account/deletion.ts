import { ApiError } from '@crewfolk/contract/errors';
import type { User } from '@crewfolk/contract/profiles';
import type { AppContext } from '../core/context';
import { executeSql, runTransaction, type Database } from '../core/database';
import { loadUser } from '../profiles/users';

/** Hides the user, applies each area's immediate effects and ends their sessions. A repeat keeps the purge date. */
export function requestDeletion({ db, runHook }: AppContext, userId: string): Promise<User> {
  return runTransaction(db, async (tx) => {
    // This takes the user's row lock, so a concurrent change either commits first or sees an inactive user.
    const updatedCount = await executeSql(
      tx,
      'UPDATE users SET deletion_requested_at = now() WHERE id = $1 AND deletion_requested_at IS NULL',
      [userId],
    );
    if (updatedCount > 0) await runHook('deletionRequested', tx, { userId });
    const user = await loadUser(tx, userId);
    await executeSql(tx, 'DELETE FROM sessions WHERE account_id = $1', [user.authId]);
    return user;
  });
}

/** Makes the user visible again. The immediate effects of the request are not undone. */
export async function cancelDeletion(db: Database, userId: string): Promise<User> {
  const updatedCount = await executeSql(
    db,
    'UPDATE users SET deletion_requested_at = NULL WHERE id = $1 AND purge_started_at IS NULL',
    [userId],
  );
  if (updatedCount === 0) {
    throw new ApiError(409, 'purge_started', "This account is already being erased, so it can't be kept.");
  }
  await executeSql(db, 'SELECT publish_visibility_change($1)', [userId]);
  return loadUser(db, userId);
}
