import { createHmac } from 'node:crypto';
import { getPostKey, type SampleLink } from '@crewfolk/contract/instagram/posts';
import { secondsInHour } from 'date-fns/constants';
import type { Config } from '../core/config';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, runTransaction, type Queryable, type Transaction } from '../core/database';
import { enqueueJob } from '../core/jobs';
import type { RateLimit } from '../core/rateLimits';
import { getRemainingPauseMs } from './circuitBreaker';

/** Lets members take turns: each has one fetch running per lane, and those who have asked for fewer go first. */
export interface FetchQueue {
  /** A short keyed hash that many members share, so it does not say who asked. */
  queueName: string;
  /** Which of the member's job queues takes the fetch, from 0. */
  lane: number;
  priority: number;
}

export interface FetchPreviewPayload extends FetchQueue {
  postKey: string;
  /** How many fetches have failed since the preview was requested. */
  failureCount: number;
  /** How many of those gave an empty shell. */
  emptyShellCount?: number;
}

export const FETCH_PREVIEW_JOB_NAME = 'fetch_instagram_preview';

export const PREVIEW_LIMIT = {
  name: 'previews',
  points: 1000,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have asked for a lot of Instagram previews.',
} satisfies RateLimit;

/** Nobody waits for a refresh, so it follows every member's fetches. */
export const REFRESH_QUEUE: FetchQueue = {
  queueName: 'instagram:refresh',
  lane: 0,
  priority: PREVIEW_LIMIT.points,
};

/** SQL condition on the `instagram_previews` row `p`. */
export const PREVIEW_IS_STALE = `p.requested_at < now() - interval '14 days'`;

const QUEUE_HASH_LENGTH = 3;
// A worker asks for its next job before the last one's queue is unlocked. With one lane it would find none,
// and sleep until its next poll.
const LANE_COUNT = 2;

/** Consecutive links alternate between lanes. `linkIndex` is the link's position in its paste. */
export async function getViewerQueue(context: UserContext, linkIndex = 0): Promise<FetchQueue> {
  const hash = createHmac('sha256', context.config.secretKey).update(context.viewerId).digest('hex');
  const usage = await context.getRateLimiter(PREVIEW_LIMIT).get(context.viewerId);
  const priority = Math.min(usage?.consumedPoints ?? 0, PREVIEW_LIMIT.points);
  const lane = (priority + linkIndex) % LANE_COUNT;
  return { queueName: `instagram:${hash.slice(0, QUEUE_HASH_LENGTH)}`, lane, priority };
}

/** A post has at most one waiting job; scheduling again replaces it. */
export function scheduleFetch(db: Queryable, payload: FetchPreviewPayload, delayMs = 0): Promise<void> {
  const { postKey, lane, priority } = payload;
  const queueName = lane === 0 ? payload.queueName : `${payload.queueName}:${lane}`;
  const key = `${FETCH_PREVIEW_JOB_NAME}:${postKey}`;
  return enqueueJob(db, FETCH_PREVIEW_JOB_NAME, payload, { key, delayMs, queueName, priority });
}

/** Creates the post's preview row, or locks it against deletion. One that no sample uses lasts under a day. */
export async function ensurePreview(
  tx: Transaction,
  link: SampleLink,
  usage: 'sample' | 'lookup',
): Promise<void> {
  await executeSql(
    tx,
    `INSERT INTO instagram_previews AS p (post_key, url, kind, expires_at)
     VALUES ($1, $2, $3, CASE WHEN $4 = 'lookup' THEN now() + interval '23 hours' END)
     ON CONFLICT (post_key) DO UPDATE SET expires_at = CASE WHEN $4 = 'lookup' THEN p.expires_at END`,
    [getPostKey(link), link.url, link.kind, usage],
  );
}

/** Schedules a fetch, unless one is pending or the preview is complete. */
export async function requestPreview(
  tx: Transaction,
  config: Config,
  postKey: string,
  queue: FetchQueue,
): Promise<void> {
  const isPaused = !config.isInstagramFetchEnabled || (await getRemainingPauseMs(tx)) > 0;
  const updatedCount = await executeSql(
    tx,
    `UPDATE instagram_previews
     SET status = CASE WHEN $2 THEN status ELSE 'pending' END, failure = CASE WHEN $2 THEN 'paused' END,
       requested_at = CASE WHEN $3 THEN now() ELSE requested_at END
     WHERE post_key = $1 AND status <> 'pending' AND image_media_id IS NULL`,
    [postKey, isPaused, config.isInstagramFetchEnabled],
  );
  const { queueName, lane, priority } = queue;
  if (updatedCount > 0 && config.isInstagramFetchEnabled)
    await scheduleFetch(tx, { queueName, lane, priority, postKey, failureCount: 0 });
}

/** Schedules a background refresh of those previews that are stale. They keep showing their current content. */
export async function refreshStalePreviews({ db, config }: UserContext, postKeys: string[]): Promise<void> {
  if (!config.isInstagramFetchEnabled || postKeys.length === 0) return;
  await runTransaction(db, async (tx) => {
    const previews = await queryRows<{ postKey: string }>(
      tx,
      `UPDATE instagram_previews SET requested_at = now() WHERE post_key = ANY(ARRAY(
         SELECT post_key FROM instagram_previews p WHERE post_key = ANY($1) AND ${PREVIEW_IS_STALE} FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING post_key AS "postKey"`,
      [postKeys],
    );
    for (const { postKey } of previews)
      await scheduleFetch(tx, { ...REFRESH_QUEUE, postKey, failureCount: 0 });
  });
}
