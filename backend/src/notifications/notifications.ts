import type { NotificationType } from '@crewfolk/contract/notifications';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import type { UserPair } from '../core/hooks';
import { publishEvent } from '../core/topics';
import { notificationsChangedTopic } from './topics';

/** A user has at most one notification per key. */
export interface NotificationKey {
  userId: string;
  type: NotificationType;
  refId: string;
  actorId: string | null;
}

interface NewNotification extends NotificationKey {
  subject?: string | null;
  /** A PostgreSQL interval. A repeat within it does not alert again. */
  quietPeriod?: string;
}

const getKeyValues = (key: NotificationKey): unknown[] => [key.userId, key.type, key.refId, key.actorId];

export async function createNotification(tx: Transaction, notification: NewNotification): Promise<void> {
  const { subject, quietPeriod = '7 days' } = notification;
  await executeSql(tx, 'SELECT create_notification($1, $2, $3, $4, $5, $6)', [
    ...getKeyValues(notification),
    subject,
    quietPeriod,
  ]);
}

/** Hides the notifications `n` that match the SQL `condition`. */
export async function hideNotifications(
  tx: Transaction,
  condition: string,
  values: unknown[],
): Promise<void> {
  await executeSql(
    tx,
    `SELECT hide_notification(n.id) FROM notifications n WHERE ${condition} AND NOT n.is_hidden`,
    values,
  );
}

export async function hideNotification(tx: Transaction, key: NotificationKey): Promise<void> {
  await executeSql(tx, 'SELECT hide_notification($1, $2, $3, $4)', getKeyValues(key));
}

export function hideNotificationsBetween(tx: Transaction, { userId, otherId }: UserPair): Promise<void> {
  return hideNotifications(tx, '(user_id, actor_id) IN (($1, $2), ($2, $1))', [userId, otherId]);
}

/** Marks the notifications of the user `$1` that match the SQL `condition` as read. */
async function markAsRead(
  tx: Transaction,
  userId: string,
  condition: string,
  values: unknown[],
): Promise<void> {
  const sql = `UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND ${condition}`;
  if ((await executeSql(tx, sql, [userId, ...values])) > 0)
    await publishEvent(tx, notificationsChangedTopic, { userId });
}

export function markNotificationRead(
  tx: Transaction,
  { userId, type, refId, actorId }: NotificationKey,
): Promise<void> {
  return markAsRead(tx, userId, 'type = $2 AND ref_id = $3 AND actor_id IS NOT DISTINCT FROM $4', [
    type,
    refId,
    actorId,
  ]);
}

export function markNotificationsRead({ db, viewerId }: UserContext, newestId: string): Promise<void> {
  const condition =
    'NOT is_hidden AND created_at <= (SELECT created_at FROM notifications WHERE id = $2 AND user_id = $1)';
  return runTransaction(db, (tx) => markAsRead(tx, viewerId, condition, [newestId]));
}
