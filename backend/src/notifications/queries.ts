import type { Notification } from '@crewfolk/contract/notifications';
import { MAX_BADGE_COUNT, type BadgeCount, type Page, type PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { buildPersonJsonSql, RELATED_PERSON_COLUMNS } from '../people/columns';

const NOTIFICATION_COLUMNS = `n.id, n.user_id AS "userId", n.type, n.ref_id AS "refId", n.is_read AS read,
  n.created_at AS "createdAt", n.subject, ${buildPersonJsonSql(RELATED_PERSON_COLUMNS, 'n.actor_id')} AS actor`;

const IS_SHOWN = `n.user_id = $1 AND NOT n.is_hidden
  AND (n.actor_id IS NULL OR (SELECT is_active FROM users WHERE id = n.actor_id))`;

export function findNotification(
  db: Queryable,
  userId: string,
  notificationId: string,
): Promise<Notification | null> {
  return queryOptionalRow(
    db,
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications n WHERE ${IS_SHOWN} AND n.id = $2`,
    [userId, notificationId],
  );
}

export async function listNotifications(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<Notification>> {
  const rows = await queryRows<CursorRow<Notification>>(
    db,
    `SELECT ${NOTIFICATION_COLUMNS}, concat(n.created_at, '|', n.id) AS cursor
     FROM notifications n WHERE ${IS_SHOWN} AND (n.created_at, n.id) < ($2, $3)
     ORDER BY n.created_at DESC, n.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}

export function countUnreadNotifications({ db, viewerId }: UserContext): Promise<BadgeCount> {
  return queryRow(
    db,
    `SELECT count(*) FROM (SELECT FROM notifications n WHERE ${IS_SHOWN} AND NOT n.is_read LIMIT ${MAX_BADGE_COUNT}) unread`,
    [viewerId],
  );
}
