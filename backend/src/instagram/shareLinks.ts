import { parseLink, type PostLink } from '@crewfolk/contract/instagram/links';
import { getPostKey, type SampleLink } from '@crewfolk/contract/instagram/posts';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Queryable, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { lockUsers } from '../people/visibility';
import { previewChangedTopic } from './previewCache';
import { ensurePreview, requestPreview, scheduleFetch, type FetchPreviewPayload } from './previewQueue';

/** Returns the post that a share link was resolved to earlier, or `link` itself. */
export async function resolveKnownShareLink(db: Queryable, link: SampleLink): Promise<SampleLink> {
  if (link.type === 'post') return link;
  const post = await queryOptionalRow<{ url: string }>(
    db,
    'SELECT url FROM instagram_share_links JOIN instagram_previews USING (post_key) WHERE share_key = $1',
    [getPostKey(link)],
  );
  const postLink = post && parseLink(post.url);
  return postLink?.type === 'post' ? postLink : link;
}

/** If the user already lists the post, that sample stays and gains any caption or cover that it lacks. */
async function replaceUserShareLink(
  tx: Transaction,
  userId: string,
  shareKey: string,
  post: PostLink,
): Promise<void> {
  const mergedCount = await executeSql(
    tx,
    `UPDATE work_samples kept SET caption = coalesce(kept.caption, duplicate.caption),
       cover_media_id = coalesce(kept.cover_media_id, duplicate.cover_media_id)
     FROM work_samples duplicate
     WHERE duplicate.user_id = $1 AND duplicate.post_key = $2 AND kept.user_id = $1 AND kept.post_key = $3`,
    [userId, shareKey, getPostKey(post)],
  );
  if (mergedCount > 0) {
    await executeSql(tx, 'DELETE FROM work_samples WHERE user_id = $1 AND post_key = $2', [userId, shareKey]);
  } else {
    await executeSql(
      tx,
      'UPDATE work_samples SET post_key = $3, post_url = $4 WHERE user_id = $1 AND post_key = $2',
      [userId, shareKey, getPostKey(post), post.url],
    );
  }
}

/** Points every sample that holds the share link at `post`, and requests the post's preview. */
export async function replaceShareLink(
  { config, runHook }: AppContext,
  tx: Transaction,
  payload: FetchPreviewPayload,
  post: PostLink,
): Promise<void> {
  const shareKey = payload.postKey;
  const listOwners = (): Promise<{ id: string }[]> =>
    queryRows(tx, 'SELECT user_id AS id FROM work_samples WHERE post_key = $1', [shareKey]);
  const ownerIds = (await listOwners()).map(({ id }) => id);

  await lockUsers(tx, ownerIds);
  await ensurePreview(tx, post, ownerIds.length > 0 ? 'sample' : 'lookup');
  await executeSql(
    tx,
    'INSERT INTO instagram_share_links (share_key, post_key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [shareKey, getPostKey(post)],
  );
  for (const userId of ownerIds) {
    await replaceUserShareLink(tx, userId, shareKey, post);
    await runHook('profileChanged', tx, { userId });
  }
  await requestPreview(tx, config, getPostKey(post), payload);
  await publishEvent(tx, previewChangedTopic, { postKey: getPostKey(post) });

  // Another user pasted the share link after the owners were read.
  if ((await listOwners()).length > 0) await scheduleFetch(tx, { ...payload, failureCount: 0 });
}
