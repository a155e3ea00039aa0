import { createValidationError } from '@crewfolk/contract/errors';
import {
  getPostKey,
  parsePastedPosts,
  rejectLink,
  type SampleLink,
} from '@crewfolk/contract/instagram/posts';
import type { PasteResult, WorkSample } from '@crewfolk/contract/samples';
import type { UserContext } from '../core/context';
import { queryOptionalRow, runTransaction, type Transaction } from '../core/database';
import { enforceRateLimit } from '../core/rateLimits';
import { ensurePreview, getViewerQueue, PREVIEW_LIMIT, requestPreview } from '../instagram/previewQueue';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { changeOwnProfile } from '../people/ownProfile';
import { findPostSample, insertSample, isPortfolioFull, loadOwnSample } from './queries';

const MAX_LINKS_PER_PASTE = 200;

async function addPost(
  tx: Transaction,
  context: UserContext,
  pastedLink: SampleLink,
  linkIndex: number,
): Promise<PasteResult> {
  const { config, viewerId } = context;
  const link = await resolveKnownShareLink(tx, pastedLink);
  const postKey = getPostKey(link);

  const existingSample = await findPostSample(tx, viewerId, postKey);
  if (existingSample) return { sample: existingSample, isDuplicate: true };
  if (await isPortfolioFull(tx, viewerId)) return rejectLink('sample_limit', link.url);

  await ensurePreview(tx, link, 'sample');
  const sampleId = await insertSample(tx, viewerId, { kind: 'instagram_link', postKey, postUrl: link.url });
  await requestPreview(tx, config, postKey, await getViewerQueue(context, linkIndex));
  return { sample: await loadOwnSample(tx, viewerId, sampleId), isDuplicate: false };
}

/** Saves every post link in `text`. Previews are fetched afterwards by a job. */
export async function addInstagramPosts(context: UserContext, text: string): Promise<PasteResult[]> {
  const entries = parsePastedPosts(text);
  if (entries.length > MAX_LINKS_PER_PASTE) {
    throw createValidationError({ text: `That has ${entries.length} links. Paste fewer at a time.` });
  }
  await enforceRateLimit(context, PREVIEW_LIMIT, context.viewerId, entries.length);

  return changeOwnProfile(context, async (tx) => {
    const results: PasteResult[] = [];
    for (const [index, entry] of entries.entries())
      results.push('refused' in entry ? entry : await addPost(tx, context, entry, index));
    return results;
  });
}

export async function retryPreview(context: UserContext, sampleId: string): Promise<WorkSample> {
  const { db, config, viewerId } = context;
  await enforceRateLimit(context, PREVIEW_LIMIT, viewerId);
  return runTransaction(db, async (tx) => {
    const link = await queryOptionalRow<{ postKey: string }>(
      tx,
      'SELECT post_key AS "postKey" FROM work_samples WHERE id = $1 AND user_id = $2 AND post_key IS NOT NULL',
      [sampleId, viewerId],
    );
    if (link) await requestPreview(tx, config, link.postKey, await getViewerQueue(context));
    return loadOwnSample(tx, viewerId, sampleId);
  });
}
