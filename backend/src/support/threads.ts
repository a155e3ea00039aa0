import type { Thread } from '@crewfolk/contract/chat';
import { loadThread } from '../chat/threads';
import type { UserContext } from '../core/context';
import { queryRow } from '../core/database';

export async function openSupportThread(context: UserContext): Promise<Thread> {
  const { db, viewerId } = context;
  const { id } = await queryRow<{ id: string }>(db, 'SELECT ensure_support_thread($1) AS id', [viewerId]);
  return loadThread(context, id);
}
