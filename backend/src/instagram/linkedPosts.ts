// Previews of links that were pasted into a search or a chat.
import { createValidationError } from '@crewfolk/contract/errors';
import type { LinkedPost } from '@crewfolk/contract/instagram';
import {
  getPostKey,
  parsePastedPosts,
  rejectLink,
  type SampleLink,
} from '@crewfolk/contract/instagram/posts';
import type { UserContext } from '../core/context';
import { queryOptionalRow, queryRow, runTransaction } from '../core/database';
import {
  ensurePreview,
  getViewerQueue,
  PREVIEW_IS_STALE,
  PREVIEW_LIMIT,
  refreshStalePreviews,
  requestPreview,
} from './previewQueue';
import { resolveKnownShareLink } from './shareLinks';

type PreviewRow = Omit<LinkedPost, 'url'> & { isStale: boolean };

const PREVIEW_QUERY = `
  SELECT status, kind, caption, author_handle AS "authorHandle", failure, mentioned_handles AS "mentionedHandles",
    build_image_url(image_media_id, 'tile') AS "thumbnailUrl", ${PREVIEW_IS_STALE} AS "isStale"
  FROM instagram_previews p WHERE post_key = $1`;

const UNREQUESTED_PREVIEW: Omit<PreviewRow, 'kind'> = {
  status: 'unavailable',
  caption: null,
  authorHandle: null,
  failure: 'paused',
  mentionedHandles: [],
  thumbnailUrl: null,
  isStale: false,
};

/** Returns the first post link in `text`, or throws a 422 for `field` that says what was pasted instead. */
export function parsePostLink(text: string, field: string): SampleLink {
  const entries = parsePastedPosts(text);
  const entry =
    entries.find((candidate) => !('refused' in candidate)) ?? entries[0] ?? rejectLink('no_link', text);
  if ('refused' in entry) throw createValidationError({ [field]: entry.message });
  return entry;
}

async function startPreview(context: UserContext, link: SampleLink): Promise<PreviewRow> {
  // Over the limit a search still answers, with the plain card.
  const { consumedPoints } = await context.getRateLimiter(PREVIEW_LIMIT).penalty(context.viewerId);
  if (consumedPoints > PREVIEW_LIMIT.points) return { ...UNREQUESTED_PREVIEW, kind: link.kind };
  const queue = await getViewerQueue(context);
  return runTransaction(context.db, async (tx) => {
    await ensurePreview(tx, link, 'lookup');
    await requestPreview(tx, context.config, getPostKey(link), queue);
    return queryRow(tx, PREVIEW_QUERY, [getPostKey(link)]);
  });
}

/** Returns what is known of the post, and starts a fetch in the background if nothing is. */
export async function lookUpPost(context: UserContext, pastedLink: SampleLink): Promise<LinkedPost> {
  const link = await resolveKnownShareLink(context.db, pastedLink);
  const postKey = getPostKey(link);
  const { isStale, ...preview } =
    (await queryOptionalRow<PreviewRow>(context.db, PREVIEW_QUERY, [postKey])) ??
    (await startPreview(context, link));
  if (isStale) await refreshStalePreviews(context, [postKey]);
  return { ...preview, url: link.url };
}
