import {
  NOTIFICATION_CATEGORIES,
  NOTIFICATION_TYPES_BY_CATEGORY,
  type NotificationSettings,
  type NotificationToggle,
} from '@crewfolk/contract/notifications';
import type { UserContext } from '../core/context';
import { executeSql, queryRow } from '../core/database';

export async function loadNotificationSettings({ db, viewerId }: UserContext): Promise<NotificationSettings> {
  const { mutedTypes } = await queryRow<{ mutedTypes: string[] }>(
    db,
    'SELECT ARRAY(SELECT type FROM muted_notification_types WHERE user_id = $1) AS "mutedTypes"',
    [viewerId],
  );
  return {
    mutedCategories: NOTIFICATION_CATEGORIES.filter((category) =>
      NOTIFICATION_TYPES_BY_CATEGORY[category].some((type) => mutedTypes.includes(type)),
    ),
  };
}

export async function setNotificationToggle(
  context: UserContext,
  { category, enabled }: NotificationToggle,
): Promise<NotificationSettings> {
  const sql = enabled
    ? 'DELETE FROM muted_notification_types WHERE user_id = $1 AND type = ANY($2)'
    : 'INSERT INTO muted_notification_types (user_id, type) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING';
  await executeSql(context.db, sql, [context.viewerId, NOTIFICATION_TYPES_BY_CATEGORY[category]]);
  return loadNotificationSettings(context);
}
