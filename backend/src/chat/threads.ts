import type { Thread } from '@crewfolk/contract/chat';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
  type Transaction,
} from '../core/database';
import { createNotFoundError } from '../core/errors';
import type { UserPair } from '../core/hooks';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { loadRelationship } from '../people/relationship';
import { USER_IS_NAMEABLE } from '../people/visibility';
import { buildMessageColumns, buildMessageIsVisibleSql, signAttachment } from './columns';
import { createNotConnectedError } from './permissions';

const PEER_ID = 'CASE WHEN t.first_user_id = $1 THEN t.second_user_id ELSE t.first_user_id END';

const VIEWER_THREADS = 'thread_participants p JOIN threads t ON t.id = p.thread_id AND p.user_id = $1';

/** The threads `t` of the viewer `$1`. Opening Support creates its thread, which is listed once it has a message. */
export const LISTED_THREADS = `${VIEWER_THREADS}
  AND (t.type <> 'support' OR EXISTS (SELECT FROM messages WHERE thread_id = t.id OFFSET 0))`;

const THREAD_COLUMNS = `t.id, t.type, t.group_id AS "groupId", p.last_message_at AS "lastMessageAt",
  p.unread_count AS "unreadCount", is_thread_writable(t) AS "canSend",
  ARRAY(SELECT user_id FROM thread_participants WHERE thread_id = t.id ORDER BY user_id) AS "participantIds",
  ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, PEER_ID)} AS peer,
  (SELECT u.display_name FROM blocks b JOIN users u ON u.id = b.blocked_id AND ${USER_IS_NAMEABLE}
   WHERE b.blocker_id = $1 AND b.blocked_id = ${PEER_ID}) AS "blockedPeerName",
  (SELECT to_json(summary) FROM (
    SELECT id, name, build_image_url(cover_media_id, 'avatar') AS "coverUrl", owner_id AS "ownerId"
    FROM groups WHERE id = t.group_id
  ) summary) AS "group",
  (SELECT to_json(message) FROM (
    SELECT ${buildMessageColumns('$1')} FROM messages m
    WHERE m.thread_id = t.id AND ${buildMessageIsVisibleSql('t.type', '$1')} ORDER BY m.created_at DESC LIMIT 1
  ) message) AS "lastMessage"`;

function signLastMessage({ config, viewerId }: UserContext, thread: Thread): Thread {
  return {
    ...thread,
    lastMessage: thread.lastMessage && signAttachment(config, viewerId, thread.lastMessage),
  };
}

/** Throws a 404 unless the viewer is a participant. */
export async function loadThreadAccess(
  db: Queryable,
  viewerId: string,
  threadId: string,
): Promise<Pick<Thread, 'type'>> {
  const access = await queryOptionalRow<Pick<Thread, 'type'>>(
    db,
    `SELECT t.type FROM ${VIEWER_THREADS} WHERE t.id = $2`,
    [viewerId, threadId],
  );
  if (!access) throw createNotFoundError('chat');
  return access;
}

export async function loadThread(context: UserContext, threadId: string): Promise<Thread> {
  const thread = await queryOptionalRow<Thread>(
    context.db,
    `SELECT ${THREAD_COLUMNS} FROM ${VIEWER_THREADS} WHERE t.id = $2`,
    [context.viewerId, threadId],
  );
  if (!thread) throw createNotFoundError('chat');
  return signLastMessage(context, thread);
}

export async function loadDirectThread(context: UserContext, otherId: string): Promise<Thread> {
  const { threadId } = await loadRelationship(context.db, context.viewerId, otherId);
  if (!threadId) throw createNotConnectedError();
  return loadThread(context, threadId);
}

export async function listThreads(context: UserContext, { cursor }: PageInput): Promise<Page<Thread>> {
  const rows = await queryRows<CursorRow<Thread>>(
    context.db,
    `SELECT ${THREAD_COLUMNS}, concat(p.last_message_at, '|', p.thread_id) AS cursor
     FROM ${LISTED_THREADS} WHERE (p.last_message_at, p.thread_id) < ($2, $3)
     ORDER BY p.last_message_at DESC, p.thread_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [context.viewerId, ...decodeCursor(cursor)],
  );
  const { items, next } = buildPage(rows);
  return { items: items.map((thread) => signLastMessage(context, thread)), next };
}

/** Returns the id of the pair's thread. Users who connect again get their previous thread back. */
export async function ensureDirectThread(tx: Transaction, { userId, otherId }: UserPair): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    tx,
    `INSERT INTO threads (type, first_user_id, second_user_id)
     VALUES ('direct', least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid))
     ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET type = 'direct' RETURNING id`,
    [userId, otherId],
  );
  await executeSql(
    tx,
    'INSERT INTO thread_participants (thread_id, user_id) VALUES ($1, $2), ($1, $3) ON CONFLICT DO NOTHING',
    [id, userId, otherId],
  );
  return id;
}
