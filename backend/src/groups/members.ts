import type { Group } from '@crewfolk/contract/groups';
import { insertMembershipMessage } from '../chat/membershipMessages';
import { addParticipant, removeParticipant } from '../chat/participants';
import { executeSql, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { loadGroup } from './access';
import { deleteInvitations } from './invitationRecords';
import { createGroupNotification, hideGroupNotification, hideMemberNotifications } from './notifications';
import { unassignUnfinishedTasks } from './tasks';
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
  await hideGroupNotification(tx, 'group_removal', groupId, userId);
  if (invitedBy) await insertMembershipMessage(tx, threadId, userId, 'joined');
  await publishEvent(tx, groupChangedTopic, { groupId });
}

/** Closes the group's thread and files to a former member, and tells their app. */
export async function revokeAccess(tx: Transaction, group: Group, userId: string): Promise<void> {
  await removeParticipant(tx, group.threadId, userId);
  await hideMemberNotifications(tx, group.id, userId);
  await publishEvent(tx, membershipEndedTopic, { groupId: group.id, userId });
}

/** Ends the user's invitations, sent and received, and their membership if they have one. */
export async function endMembership(
  tx: Transaction,
  group: Group,
  userId: string,
  status: 'left' | 'removed',
): Promise<void> {
  await deleteInvitations(tx, 'group_id = $1 AND $2 IN (invitee_id, inviter_id)', [group.id, userId]);
  const endedCount = await executeSql(
    tx,
    `UPDATE group_members SET status = $3, updated_at = now()
     WHERE group_id = $1 AND user_id = $2 AND status = 'active'`,
    [group.id, userId, status],
  );
  if (endedCount === 0) return;

  await revokeAccess(tx, group, userId);
  await insertMembershipMessage(tx, group.threadId, userId, status);
  await unassignUnfinishedTasks(tx, group.id, userId);
  if (status === 'removed') await createGroupNotification(tx, 'group_removal', group, userId);
  await publishEvent(tx, groupChangedTopic, { groupId: group.id });
}
