import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import type { Group, GroupDetails, MemberInput } from '@crewfolk/contract/groups';
import { insertMembershipMessage } from '../chat/membershipMessages';
import { addParticipant, removeParticipant } from '../chat/participants';
import type { UserContext } from '../core/context';
import { executeSql, type Transaction } from '../core/database';
import { publishEvent } from '../core/events';
import { assertOwner, changeGroup, loadGroup } from './access';
import { deleteInvitations } from './invitationRecords';
import { isVisibleMember, loadGroupDetails } from './queries';
import { unassignTasks } from './tasks';
import { groupChangedTopic, membershipEndedTopic } from './topics';

/** The caller holds the group's lock and has checked the member limit. `invitedBy` is `null` for its creator. */
export async function addMember(
  tx: Transaction,
  groupId: string,
  userId: string,
  invitedBy: string | null,
): Promise<void> {
  await executeSql(
    tx,
    `INSERT INTO group_members (group_id, user_id, invited_by) VALUES ($1, $2, $3)
     ON CONFLICT (group_id, user_id) DO UPDATE SET status = 'active', invited_by = $3, updated_at = now()`,
    [groupId, userId, invitedBy],
  );
  const { threadId } = await loadGroup(tx, userId, groupId);
  await addParticipant(tx, threadId, userId);
  if (invitedBy) await insertMembershipMessage(tx, threadId, userId, 'joined');
  await publishEvent(tx, groupChangedTopic, { groupId });
}

/** Closes the group's thread and files to a former member, and tells their app. */
export async function revokeAccess(tx: Transaction, group: Group, userId: string): Promise<void> {
  await removeParticipant(tx, group.threadId, userId);
  await publishEvent(tx, membershipEndedTopic, { groupId: group.id, userId });
}

/** Removes a member or an invitee. With the viewer's own id, it leaves the group. */
export function removeMember(context: UserContext, { id: groupId, userId }: MemberInput): Promise<void> {
  const isLeaving = userId === context.viewerId;
  const status = isLeaving ? 'left' : 'removed';
  return changeGroup(context, groupId, async (tx, group) => {
    if (!isLeaving) assertOwner(group, context.viewerId, 'remove people');
    if (userId === group.ownerId) {
      throw new ApiError(409, 'owner_cannot_leave', 'Make another member the owner before you leave.');
    }
    await deleteInvitations(tx, 'group_id = $1 AND $2 IN (invitee_id, inviter_id)', [groupId, userId]);
    const endedCount = await executeSql(
      tx,
      `UPDATE group_members SET status = $3, updated_at = now()
       WHERE group_id = $1 AND user_id = $2 AND status = 'active'`,
      [groupId, userId, status],
    );
    if (endedCount === 0) return;

    await revokeAccess(tx, group, userId);
    await insertMembershipMessage(tx, group.threadId, userId, status);
    await unassignTasks(tx, groupId, userId);
    await publishEvent(tx, groupChangedTopic, { groupId });
  });
}

export async function setOwner(tx: Transaction, groupId: string, ownerId: string): Promise<void> {
  await executeSql(tx, 'UPDATE groups SET owner_id = $2 WHERE id = $1', [groupId, ownerId]);
  await publishEvent(tx, groupChangedTopic, { groupId });
}

export function transferOwnership(context: UserContext, { id, userId }: MemberInput): Promise<GroupDetails> {
  const { viewerId } = context;
  return changeGroup(context, id, async (tx, group) => {
    assertOwner(group, viewerId, 'transfer ownership');
    if (!(await isVisibleMember(tx, viewerId, id, userId))) {
      throw createValidationError({ userId: "This person can't become the owner. Choose another member." });
    }
    await setOwner(tx, id, userId);
    return loadGroupDetails(tx, viewerId, id);
  });
}
