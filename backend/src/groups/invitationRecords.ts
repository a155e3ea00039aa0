// An invitation's notification is shown exactly while the invitee can accept it.
import { queryRows, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { createNotification, hideNotification, type NotificationKey } from '../notifications/notifications';
import { INVITATION_IS_OPEN } from './columns';
import { groupChangedTopic } from './topics';

const NOTIFICATION_KEY_COLUMNS = `i.invitee_id AS "userId", 'group_invite' AS type, i.group_id AS "refId",
  i.inviter_id AS "actorId"`;

/** Notifies the invitees of the open invitations that match `condition`, unless they already see them. */
export async function notifyInvitees(tx: Transaction, condition: string, values: unknown[]): Promise<void> {
  const notifications = await queryRows<NotificationKey & { subject: string }>(
    tx,
    `SELECT ${NOTIFICATION_KEY_COLUMNS}, (SELECT name FROM groups WHERE id = i.group_id) AS subject
     FROM group_invitations i
     WHERE ${condition} AND ${INVITATION_IS_OPEN} AND NOT EXISTS (
       SELECT FROM notifications WHERE user_id = i.invitee_id AND type = 'group_invite' AND ref_id = i.group_id
         AND actor_id = i.inviter_id AND NOT is_hidden)`,
    values,
  );
  for (const notification of notifications) await createNotification(tx, notification);
}

/** Deletes the invitations that match `condition`, hides their notifications and tells their groups. */
export async function deleteInvitations(
  tx: Transaction,
  condition: string,
  values: unknown[],
): Promise<void> {
  const keys = await queryRows<NotificationKey>(
    tx,
    `DELETE FROM group_invitations i WHERE ${condition} RETURNING ${NOTIFICATION_KEY_COLUMNS}`,
    values,
  );
  for (const key of keys) await hideNotification(tx, key);
  for (const groupId of new Set(keys.map(({ refId }) => refId))) {
    await publishEvent(tx, groupChangedTopic, { groupId });
  }
}

/** Keeps the rows and publishes nothing to the group, so that its members cannot tell. */
export async function markInvitationsDeclined(
  tx: Transaction,
  groupId: string,
  inviteeId: string,
): Promise<void> {
  const keys = await queryRows<NotificationKey>(
    tx,
    `UPDATE group_invitations i SET is_declined = true
     WHERE group_id = $1 AND invitee_id = $2 AND ${INVITATION_IS_OPEN} RETURNING ${NOTIFICATION_KEY_COLUMNS}`,
    [groupId, inviteeId],
  );
  for (const key of keys) await hideNotification(tx, key);
}
