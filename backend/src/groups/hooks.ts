import { queryRows, type Transaction } from '../core/database';
import type { Hooks } from '../core/hooks';
import { publishEvent } from '../core/topics';
import { loadGroup } from './access';
import { deleteInvitations, notifyInvitees } from './invitationRecords';
import { replaceOwner } from './ownership';
import { groupChangedTopic } from './topics';

/** Matches the invitations from either of the users `$1` and `$2` to the other. */
const IS_BETWEEN_PAIR = '(invitee_id, inviter_id) IN (($1, $2), ($2, $1))';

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
    if (ownerId === userId) await replaceOwner(tx, await loadGroup(tx, userId, groupId));
    else await publishEvent(tx, groupChangedTopic, { groupId });
  }
}

export const groupHooks: Hooks = {
  connectionAccepted: (tx, { requesterId, addresseeId }) =>
    notifyInvitees(tx, IS_BETWEEN_PAIR, [requesterId, addresseeId]),
  userBlocked: (tx, { userId, otherId }) => deleteInvitations(tx, IS_BETWEEN_PAIR, [userId, otherId]),
  deletionRequested: handleDeletionRequest,
};
