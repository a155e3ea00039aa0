import type { Thread } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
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
import { MESSAGE_COLUMNS } from './messages';

const PEER_ID = 'CASE WHEN t.first_user_id = $1 THEN t.second_user_id ELSE t.first_user_id END';

const CAN_SEND = `(t.type <> 'direct' OR EXISTS (
  SELECT FROM connection_edges e JOIN users peer ON peer.id = e.peer_id
  WHERE e.user_id = $1 AND e.peer_id = ${PEER_ID} AND peer.is_active OFFSET 0))`;

const VIEWER_THREADS = 'thread_participants p JOIN threads t ON t.id = p.thread_id AND p.user_id = $1';

const THREAD_COLUMNS = `t.id, t.type, p.last_message_at AS "lastMessageAt", ${CAN_SEND} AS "canSend",
  ARRAY(SELECT user_id FROM thread_participants WHERE thread_id = t.id) AS "participantIds",
  ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, PEER_ID)} AS peer,
  (SELECT to_json(message) FROM (
    SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.thread_id = t.id ORDER BY m.created_at DESC LIMIT 1
  ) message) AS "lastMessage"`;

export function createNotConnectedError(): ApiError {
  return new ApiError(403, 'not_connected', 'You can only message people you are connected with.');
}

/** Throws a 404 unless the viewer is a participant. */
export async function loadThreadAccess(
  db: Queryable,
  viewerId: string,
  threadId: string,
): Promise<Pick<Thread, 'canSend'>> {
  const access = await queryOptionalRow<Pick<Thread, 'canSend'>>(
    db,
    `SELECT ${CAN_SEND} AS "canSend" FROM ${VIEWER_THREADS} WHERE t.id = $2`,
    [viewerId, threadId],
  );
  if (!access) throw createNotFoundError('chat');
  return access;
}

export async function loadThread({ db, viewerId }: UserContext, threadId: string): Promise<Thread> {
  const thread = await queryOptionalRow<Thread>(
    db,
    `SELECT ${THREAD_COLUMNS} FROM ${VIEWER_THREADS} WHERE t.id = $2`,
    [viewerId, threadId],
  );
  if (!thread) throw createNotFoundError('chat');
  return thread;
}

export async function loadDirectThread(context: UserContext, otherId: string): Promise<Thread> {
  const { threadId } = await loadRelationship(context.db, context.viewerId, otherId);
  if (!threadId) throw createNotConnectedError();
  return loadThread(context, threadId);
}

export async function listThreads(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<Thread>> {
  const rows = await queryRows<CursorRow<Thread>>(
    db,
    `SELECT ${THREAD_COLUMNS}, concat(p.last_message_at, '|', p.thread_id) AS cursor
     FROM ${VIEWER_THREADS} WHERE (p.last_message_at, p.thread_id) < ($2, $3)
     ORDER BY p.last_message_at DESC, p.thread_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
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
