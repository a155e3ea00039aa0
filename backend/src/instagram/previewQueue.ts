import { getPostKey, type SampleLink } from '@crewfolk/contract/instagram/posts';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import { executeSql, queryRows, runTransaction, type Queryable, type Transaction } from '../core/database';
import { enqueueJob } from '../core/jobs';

export interface FetchPreviewPayload {
  postKey: string;
  /** How many fetches have failed since the preview was requested. */
  failureCount: number;
}

export const FETCH_PREVIEW_JOB_NAME = 'fetch_instagram_preview';

const REFRESH_AGE = '14 days';

const getJobKey = (postKey: string): string => `${FETCH_PREVIEW_JOB_NAME}:${postKey}`;

/** A post has at most one waiting job; scheduling again replaces it. */
export function scheduleFetch(db: Queryable, payload: FetchPreviewPayload, delayMs = 0): Promise<void> {
  return enqueueJob(db, FETCH_PREVIEW_JOB_NAME, payload, { key: getJobKey(payload.postKey), delayMs });
}

/** Creates the preview row that a sample references, or locks it against deletion if it exists. */
export async function ensurePreview(tx: Transaction, link: SampleLink): Promise<void> {
  await executeSql(
    tx,
    `INSERT INTO instagram_previews AS p (post_key, url, kind) VALUES ($1, $2, $3)
     ON CONFLICT (post_key) DO UPDATE SET url = p.url`,
    [getPostKey(link), link.url, link.kind],
  );
}

/** Schedules a fetch, unless one is pending or the preview is complete. */
export async function requestPreview(tx: Transaction, config: Config, postKey: string): Promise<void> {
  if (!config.isInstagramFetchEnabled) return;
  const updatedCount = await executeSql(
    tx,
    `UPDATE instagram_previews SET status = 'pending', requested_at = now()
     WHERE post_key = $1 AND status <> 'pending' AND image_media_id IS NULL`,
    [postKey],
  );
  if (updatedCount > 0) await scheduleFetch(tx, { postKey, failureCount: 0 });
}

/** Schedules a background refresh of the user's stale previews. They keep showing their current content. */
export async function refreshStalePreviews({ db, config }: AppContext, userId: string): Promise<void> {
  if (!config.isInstagramFetchEnabled) return;
  const stalePreviews = await queryRows<{ postKey: string }>(
    db,
    `SELECT post_key AS "postKey" FROM work_samples s JOIN instagram_previews p USING (post_key)
     WHERE s.user_id = $1 AND p.requested_at < now() - $2::interval`,
    [userId, REFRESH_AGE],
  );
  for (const { postKey } of stalePreviews) {
    await runTransaction(db, async (tx) => {
      const updatedCount = await executeSql(
        tx,
        'UPDATE instagram_previews SET requested_at = now() WHERE post_key = $1 AND requested_at < now() - $2::interval',
        [postKey, REFRESH_AGE],
      );
      if (updatedCount > 0) await scheduleFetch(tx, { postKey, failureCount: 0 });
    });
  }
}
