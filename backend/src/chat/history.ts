import type { Message, MessageListInput } from '@crewfolk/contract/chat';
import type { Page } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { buildPage, decodeCursor, type CursorRow } from '../core/pagination';
import { MESSAGE_COLUMNS } from './messages';
import { loadThreadAccess } from './threads';

const MESSAGE_PAGE_SIZE = 50;

// Both timestamps are unique within a thread, so neither query compares ids.
const HISTORY_QUERY = `SELECT ${MESSAGE_COLUMNS}, concat(m.created_at, '|', m.id) AS cursor
  FROM messages m WHERE m.thread_id = $1 AND m.created_at < $2
  ORDER BY m.created_at DESC LIMIT ${MESSAGE_PAGE_SIZE + 1}`;

const CHANGES_QUERY = `SELECT ${MESSAGE_COLUMNS}, concat(m.changed_at, '|', m.id) AS cursor
  FROM messages m WHERE m.thread_id = $1 AND m.changed_at > $2
  ORDER BY m.changed_at LIMIT ${MESSAGE_PAGE_SIZE + 1}`;

export async function listMessages(
  { db, viewerId }: UserContext,
  { id, since, cursor }: MessageListInput,
): Promise<Page<Message>> {
  await loadThreadAccess(db, viewerId, id);
  const [timestamp] = decodeCursor(cursor, since);
  const rows = await queryRows<CursorRow<Message>>(db, since ? CHANGES_QUERY : HISTORY_QUERY, [
    id,
    timestamp,
  ]);
  return buildPage(rows, MESSAGE_PAGE_SIZE);
}
