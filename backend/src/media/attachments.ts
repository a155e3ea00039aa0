import { ApiError } from '@crewfolk/contract/errors';
import { queryOptionalRow, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';

export function createNotConnectedError(): ApiError {
  return new ApiError(403, 'not_connected', 'You can only message people you are connected with.');
}

export function createUploadsDisabledError(): ApiError {
  return new ApiError(403, 'uploads_disabled', 'Only the owner can upload files in this group.');
}

/** Throws unless the viewer may upload a file for the thread. `send_message` repeats these checks. */
export async function assertCanAttach(db: Queryable, viewerId: string, threadId: string): Promise<void> {
  const access = await queryOptionalRow<{ canSend: boolean; canAttach: boolean }>(
    db,
    `SELECT is_thread_writable(t) AS "canSend", can_attach_files(t, $1) AS "canAttach"
     FROM thread_participants p JOIN threads t ON t.id = p.thread_id WHERE p.user_id = $1 AND p.thread_id = $2`,
    [viewerId, threadId],
  );
  if (!access) throw createNotFoundError('chat');
  if (!access.canSend) throw createNotConnectedError();
  if (!access.canAttach) throw createUploadsDisabledError();
}
