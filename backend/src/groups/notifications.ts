import type { Group } from '@crewfolk/contract/groups';
import type { Task } from '@crewfolk/contract/tasks';
import type { Transaction } from '../core/database';
import { createNotification, hideNotifications } from '../notifications/notifications';

type MembershipNotificationType = 'group_ownership' | 'group_removal' | 'group_deleted';

const MATCHES_USER_TYPE_AND_TARGET = 'user_id = $1 AND type = $2 AND ref_id = $3';

/** It has no actor, so that neither a block nor the deletion of the owner's account hides it. */
export function createGroupNotification(
  tx: Transaction,
  type: MembershipNotificationType,
  { id, name }: Group,
  userId: string,
): Promise<void> {
  return createNotification(tx, { userId, type, refId: id, actorId: null, subject: name, quietPeriod: '0' });
}

export function hideGroupNotification(
  tx: Transaction,
  type: MembershipNotificationType,
  groupId: string,
  userId: string,
): Promise<void> {
  return hideNotifications(tx, MATCHES_USER_TYPE_AND_TARGET, [userId, type, groupId]);
}

export async function notifyAssignee(
  tx: Transaction,
  actorId: string,
  { id, title, assigneeId }: Pick<Task, 'id' | 'title' | 'assigneeId'>,
): Promise<void> {
  if (!assigneeId || assigneeId === actorId) return;
  await createNotification(tx, {
    userId: assigneeId,
    type: 'task_assigned',
    refId: id,
    actorId,
    subject: title,
  });
}

export async function hideTaskNotification(tx: Transaction, { id, assigneeId }: Task): Promise<void> {
  if (assigneeId)
    await hideNotifications(tx, MATCHES_USER_TYPE_AND_TARGET, [assigneeId, 'task_assigned', id]);
}

/** Hides the notifications whose target a former member can no longer open. */
export async function hideMemberNotifications(
  tx: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await hideGroupNotification(tx, 'group_ownership', groupId, userId);
  await hideNotifications(
    tx,
    `user_id = $1 AND type = 'task_assigned'
     AND ref_id = ANY(ARRAY(SELECT id FROM tasks WHERE assignee_id = $1 AND group_id = $2))`,
    [userId, groupId],
  );
}
