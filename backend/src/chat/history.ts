import type { Message, MessageListInput } from '@crewfolk/contract/chat';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { buildPage, decodeCursor, type CursorRow } from '../core/pagination';
import { buildMessageColumns, buildMessageIsVisibleSql, signAttachment } from './columns';
import { loadThreadAccess } from './threads';

const MESSAGE_PAGE_SIZE = 50;

// Both timestamps are unique within a thread, so no query compares ids.
function buildPageQuery(condition: string, sortColumn: string, direction: 'ASC' | 'DESC'): string {
  return `SELECT ${buildMessageColumns('$1')}, concat(${sortColumn}, '|', m.id) AS cursor
    FROM messages m WHERE m.thread_id = $2 AND ${buildMessageIsVisibleSql('$3', '$1')} AND ${condition}
    ORDER BY ${sortColumn} ${direction} LIMIT ${MESSAGE_PAGE_SIZE + 1}`;
}

const HISTORY_QUERY = buildPageQuery('m.created_at < $4', 'm.created_at', 'DESC');
const CHANGES_QUERY = buildPageQuery('m.changed_at > $4', 'm.changed_at', 'ASC');
const FILES_QUERY = buildPageQuery('m.created_at < $4 AND m.media_id IS NOT NULL', 'm.created_at', 'DESC');

async function queryMessagePage(
  { db, config, viewerId }: UserContext,
  sql: string,
  { id, since, cursor }: MessageListInput,
): Promise<Page<Message>> {
  const { type } = await loadThreadAccess(db, viewerId, id);
  const [timestamp] = decodeCursor(cursor, since);
  const rows = await queryRows<CursorRow<Message>>(db, sql, [viewerId, id, type, timestamp]);
  const { items, next } = buildPage(rows, MESSAGE_PAGE_SIZE);
  return { items: items.map((message) => signAttachment(config, viewerId, message)), next };
}

export function listMessages(context: UserContext, input: MessageListInput): Promise<Page<Message>> {
  return queryMessagePage(context, input.since ? CHANGES_QUERY : HISTORY_QUERY, input);
}

export function listFiles(context: UserContext, input: IdInput & PageInput): Promise<Page<Message>> {
  return queryMessagePage(context, FILES_QUERY, input);
}
