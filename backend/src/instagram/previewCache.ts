import { getHandleSyntaxError } from '@crewfolk/contract/instagram/handleSyntax';
import { locateMentions } from '@crewfolk/contract/mentions';
import { buildBatchDeleteSql } from '../core/batchDelete';
import { executeInBatches, executeSql, queryRows, type Queryable, type Transaction } from '../core/database';
import { getUserRoom } from '../core/rooms';
import type { Topic } from '../core/topics';
import type { FetchedPost } from './fetcher';

const MAX_MENTION_COUNT = 30;
const EXPIRY_AGE = '60 days';
const CLEARED_COLUMNS = `status = 'unavailable', caption = NULL, author_handle = NULL, mentioned_handles = '{}',
  image_media_id = NULL, fetched_at = NULL`;

/** Tells everyone who lists the post to reload their samples. */
export const previewChangedTopic: Topic<{ postKey: string }> = {
  name: 'preview_changed',
  getOrderingKey: ({ postKey }) => postKey,
  async deliver({ db, io }, { postKey }) {
    const owners = await queryRows<{ id: string }>(
      db,
      'SELECT user_id AS id FROM work_samples WHERE post_key = $1',
      [postKey],
    );
    for (const { id } of owners) io.to(getUserRoom(id)).emit('profile:changed');
  },
};

function listMentionedHandles({ fullCaption, authorHandle }: FetchedPost): string[] {
  return [...new Set(locateMentions(fullCaption).map(({ handle }) => handle))]
    .filter((handle) => handle !== authorHandle && !getHandleSyntaxError(handle))
    .slice(0, MAX_MENTION_COUNT);
}

/** Stores a fetched post. Without a new image, the previous one stays. */
export async function savePreview(
  tx: Transaction,
  postKey: string,
  post: FetchedPost,
  imageMediaId: string | null,
): Promise<void> {
  const updatedCount = await executeSql(
    tx,
    `UPDATE instagram_previews SET status = 'ready', kind = $2, caption = $3, author_handle = $4,
       image_media_id = coalesce($5, image_media_id), mentioned_handles = $6, failure = NULL, fetched_at = now()
     WHERE post_key = $1`,
    [postKey, post.kind, post.caption, post.authorHandle, imageMediaId, listMentionedHandles(post)],
  );
  // The last sample was removed during the fetch.
  if (updatedCount === 0) await executeSql(tx, 'SELECT delete_media_if_unused($1)', [imageMediaId]);
}

/** Ends the loading state after a failed fetch. Content from an earlier fetch stays. */
export async function recordPreviewFailure(
  tx: Transaction,
  postKey: string,
  failure: 'refused' | 'paused',
): Promise<void> {
  await executeSql(
    tx,
    `UPDATE instagram_previews SET status = CASE WHEN fetched_at IS NULL THEN 'unavailable' ELSE 'ready' END, failure = $2
     WHERE post_key = $1`,
    [postKey, failure],
  );
}

export async function markPostGone(tx: Transaction, postKey: string): Promise<void> {
  await executeSql(
    tx,
    `UPDATE instagram_previews SET ${CLEARED_COLUMNS}, failure = 'gone' WHERE post_key = $1`,
    [postKey],
  );
}

export async function clearExpiredPreviews(db: Queryable): Promise<void> {
  await executeInBatches(db, buildBatchDeleteSql('instagram_previews', 'expires_at < now()'));
  await executeInBatches(
    db,
    `UPDATE instagram_previews SET ${CLEARED_COLUMNS} WHERE post_key IN (
       SELECT post_key FROM instagram_previews WHERE fetched_at < now() - $1::interval LIMIT 500)`,
    [EXPIRY_AGE],
  );
}
