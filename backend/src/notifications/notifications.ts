import type { NotificationType } from '@crewfolk/contract/notifications';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { publishEvent } from '../core/events';
import type { UserPair } from '../core/hooks';
import { notificationCreatedTopic, notificationsChangedTopic } from './topics';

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

/** Per actor, recipient and type. Further notifications are listed without an alert. */
const MAX_HOURLY_ALERT_COUNT = 3;

/**
 * These need no answer, so a repeat within the quiet period keeps its position and read state. A repeat of
 * any other type moves to the top as unread.
 */
const INFORMATIONAL_TYPES: NotificationType[] = ['follow', 'booking'];

const IS_IN_QUIET_PERIOD = 'n.alerted_at > now() - $6::interval';
const MATCHES_KEY = 'user_id = $1 AND type = $2 AND ref_id = $3 AND actor_id IS NOT DISTINCT FROM $4';

const getKeyValues = (key: NotificationKey): unknown[] => [key.userId, key.type, key.refId, key.actorId];

/** Whether the actor has already alerted the user enough with this type, about other things. */
async function exceedsAlertLimit(
  tx: Transaction,
  { userId, type, actorId }: NotificationKey,
): Promise<boolean> {
  const recentCount = await executeSql(
    tx,
    // OFFSET 0 keeps the planner off the index on (user_id, type), which holds a row for every follower.
    `SELECT FROM (SELECT type, alerted_at FROM notifications WHERE actor_id = $1 AND user_id = $2 OFFSET 0) n
     WHERE type = $3 AND alerted_at > now() - interval '1 hour' LIMIT ${MAX_HOURLY_ALERT_COUNT + 1}`,
    [actorId, userId, type],
  );
  return recentCount > MAX_HOURLY_ALERT_COUNT;
}

/** Creates the notification, or shows an existing one with the same key again. */
export async function createNotification(tx: Transaction, notification: NewNotification): Promise<void> {
  const { userId, type, subject, quietPeriod = '7 days' } = notification;
  const { id, isAlertDue } = await queryRow<{ id: string; isAlertDue: boolean }>(
    tx,
    `INSERT INTO notifications AS n (user_id, type, ref_id, actor_id, subject) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, type, ref_id, actor_id) DO UPDATE
       SET subject = $5, is_hidden = false, is_read = n.is_read AND $7 AND ${IS_IN_QUIET_PERIOD},
         created_at = CASE WHEN $7 AND ${IS_IN_QUIET_PERIOD} THEN n.created_at ELSE now() END,
         alerted_at = CASE WHEN ${IS_IN_QUIET_PERIOD} THEN n.alerted_at ELSE now() END
     RETURNING id, alerted_at = now() AS "isAlertDue"`,
    [...getKeyValues(notification), subject, quietPeriod, INFORMATIONAL_TYPES.includes(type)],
  );
  if (isAlertDue && !(await exceedsAlertLimit(tx, notification))) {
    await publishEvent(tx, notificationCreatedTopic, { userId, notificationId: id });
  } else {
    await publishEvent(tx, notificationsChangedTopic, { userId });
  }
}

/** Runs `sql`, and tells the apps of `userId` if it changed any row. */
export async function updateNotifications(
  tx: Transaction,
  userId: string,
  sql: string,
  values: unknown[],
): Promise<void> {
  if ((await executeSql(tx, sql, values)) > 0) await publishEvent(tx, notificationsChangedTopic, { userId });
}

export function hideNotification(tx: Transaction, key: NotificationKey): Promise<void> {
  const sql = `UPDATE notifications SET is_hidden = true WHERE ${MATCHES_KEY} AND NOT is_hidden`;
  return updateNotifications(tx, key.userId, sql, getKeyValues(key));
}

export function markNotificationRead(tx: Transaction, key: NotificationKey): Promise<void> {
  const sql = `UPDATE notifications SET is_read = true WHERE ${MATCHES_KEY} AND NOT is_read`;
  return updateNotifications(tx, key.userId, sql, getKeyValues(key));
}

export async function hideNotificationsBetween(
  tx: Transaction,
  { userId, otherId }: UserPair,
): Promise<void> {
  const sql =
    'UPDATE notifications SET is_hidden = true WHERE user_id = $1 AND actor_id = $2 AND NOT is_hidden';
  await updateNotifications(tx, userId, sql, [userId, otherId]);
  await updateNotifications(tx, otherId, sql, [otherId, userId]);
}

export function markNotificationsRead({ db, viewerId }: UserContext, newestId: string): Promise<void> {
  const sql = `UPDATE notifications SET is_read = true
    WHERE user_id = $1 AND NOT is_hidden AND NOT is_read
      AND created_at <= (SELECT created_at FROM notifications WHERE id = $2 AND user_id = $1)`;
  return runTransaction(db, (tx) => updateNotifications(tx, viewerId, sql, [viewerId, newestId]));
}
