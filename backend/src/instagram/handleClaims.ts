// A handle on a profile is only a claim until its member confirms it.
import { ApiError } from '@crewfolk/contract/errors';
import { executeSql, queryRow, type Transaction } from '../core/database';
import { hideNotifications } from '../notifications/notifications';
import { buildNotBlockedSql } from '../people/visibility';

const MAX_NOTIFIED_CLAIMANT_COUNT = 20;

/** SQL condition: a member whom the viewer `$1` can see lists the Instagram handle of the `users` row `u` too. */
export const INSTAGRAM_IS_DISPUTED = `EXISTS (
  SELECT FROM users other WHERE other.instagram_handle = u.instagram_handle AND other.id <> u.id AND other.is_active
    AND (u.id = $1 OR ${buildNotBlockedSql('$1', 'other.id')}) OFFSET 0)`;

async function assertHandleIsClaimable(tx: Transaction, userId: string, handle: string): Promise<void> {
  await executeSql(tx, 'SELECT lock_instagram_handle($1)', [handle]);
  const { needsProof } = await queryRow<{ needsProof: boolean }>(
    tx,
    `SELECT EXISTS (SELECT FROM users WHERE instagram_handle = $2 AND instagram_confirmed_at IS NOT NULL)
       OR EXISTS (SELECT FROM revoked_instagram_handles WHERE user_id = $1 AND instagram_handle = $2) AS "needsProof"`,
    [userId, handle],
  );
  if (!needsProof) return;
  const message = `To list @${handle}, you need to confirm that it's yours. Leave this empty, then open Your Instagram in Settings.`;
  throw new ApiError(409, 'instagram_confirmation_required', message, { instagramHandle: message });
}

/** Sets the user's handle, which ends a confirmation if it differs. Everyone who lists it is told of a dispute. */
export async function claimInstagramHandle(
  tx: Transaction,
  userId: string,
  handle: string | null,
): Promise<void> {
  const changedCount = await executeSql(
    tx,
    `UPDATE users SET instagram_handle = $2, instagram_confirmed_at = NULL
     WHERE id = $1 AND instagram_handle IS DISTINCT FROM $2`,
    [userId, handle],
  );
  if (changedCount === 0) return;
  await executeSql(
    tx,
    'DELETE FROM instagram_challenges WHERE user_id = $1 AND instagram_handle IS DISTINCT FROM $2',
    [userId, handle],
  );
  await hideNotifications(tx, `n.user_id = $1 AND n.type = 'instagram_disputed'`, [userId]);
  if (!handle) return;

  await assertHandleIsClaimable(tx, userId, handle);
  await executeSql(
    tx,
    `SELECT create_notification(id, 'instagram_disputed', id, NULL, $2, '7 days') FROM users u
     WHERE id = ANY($1::uuid || ARRAY(SELECT id FROM users WHERE instagram_handle = $2 LIMIT ${MAX_NOTIFIED_CLAIMANT_COUNT}))
       AND ${INSTAGRAM_IS_DISPUTED}
       AND NOT EXISTS (SELECT FROM notifications WHERE user_id = u.id AND type = 'instagram_disputed' AND NOT is_hidden)`,
    [userId, handle],
  );
}
