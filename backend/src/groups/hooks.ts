import { queryOptionalRow, queryRows, type Transaction } from '../core/database';
import { publishEvent } from '../core/events';
import type { Hooks } from '../core/hooks';
import { loadGroup } from './access';
import { markGroupDeleted } from './deletion';
import { deleteInvitations, notifyInvitees } from './invitationRecords';
import { setOwner } from './members';
import { groupChangedTopic } from './topics';

/** Matches the invitations from either of the users `$1` and `$2` to the other. */
const IS_BETWEEN_PAIR = '(invitee_id, inviter_id) IN (($1, $2), ($2, $1))';

/** Passes the group to its longest-standing member with an active account, or else deletes it. */
async function replaceOwner(tx: Transaction, groupId: string, ownerId: string): Promise<void> {
  const successor = await queryOptionalRow<{ id: string }>(
    tx,
    `SELECT u.id FROM group_members m JOIN users u ON u.id = m.user_id AND u.is_active
     WHERE m.group_id = $1 AND m.status = 'active' ORDER BY m.updated_at, m.user_id LIMIT 1`,
    [groupId],
  );
  if (successor) await setOwner(tx, groupId, successor.id);
  else await markGroupDeleted(tx, await loadGroup(tx, ownerId, groupId));
}

/** The user stays a member until the purge, so that keeping their account gives their groups back. */
async function handleDeletionRequest(tx: Transaction, { userId }: { userId: string }): Promise<void> {
  // Every group of theirs is locked, so that none passes to them while this transaction is open.
  const groups = await queryRows<{ groupId: string; ownerId: string }>(
    tx,
    `SELECT g.id AS "groupId", g.owner_id AS "ownerId" FROM group_members m JOIN groups g ON g.id = m.group_id
     WHERE m.user_id = $1 AND m.status = 'active' AND g.deleted_at IS NULL ORDER BY g.id FOR NO KEY UPDATE OF g`,
    [userId],
  );
  await deleteInvitations(tx, '$1 IN (invitee_id, inviter_id)', [userId]);
  for (const { groupId, ownerId } of groups) {
    if (ownerId === userId) await replaceOwner(tx, groupId, ownerId);
    else await publishEvent(tx, groupChangedTopic, { groupId });
  }
}

export const groupHooks: Hooks = {
  connectionAccepted: (tx, { requesterId, addresseeId }) =>
    notifyInvitees(tx, IS_BETWEEN_PAIR, [requesterId, addresseeId]),
  userBlocked: (tx, { userId, otherId }) => deleteInvitations(tx, IS_BETWEEN_PAIR, [userId, otherId]),
  deletionRequested: handleDeletionRequest,
};
