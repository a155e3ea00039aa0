import { parseLink } from '@crewfolk/contract/instagram/links';
import type { SampleLink } from '@crewfolk/contract/instagram/posts';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { AppContext } from '../core/context';
import { queryOptionalRow, runTransaction, type Queryable, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { incrementCounter, type CounterMetric } from '../core/metrics';
import { publishEvent } from '../core/topics';
import { storeImage } from '../media/records';
import { getRemainingPauseMs } from './circuitBreaker';
import { fetchImage, type PageResult } from './fetcher';
import type { RequestOptions } from './httpClient';
import { fetchPacedPage } from './pacedFetch';
import { markPostGone, previewChangedTopic, recordPreviewFailure, savePreview } from './previewCache';
import {
  FETCH_PREVIEW_JOB_NAME,
  REFRESH_QUEUE,
  scheduleFetch,
  type FetchPreviewPayload,
} from './previewQueue';
import { replaceShareLink } from './shareLinks';

const RETRY_DELAYS_MS = [millisecondsInHour, millisecondsInDay];
const PREVIEW_IMAGE_SIZE = 1080;

const PREVIEW_FETCHES: CounterMetric<'outcome'> = {
  name: 'crewfolk_preview_fetches_total',
  help: 'Instagram preview fetches, by outcome.',
  labelNames: ['outcome'],
};

async function findPreviewLink(db: Queryable, postKey: string): Promise<SampleLink | null> {
  const preview = await queryOptionalRow<{ url: string }>(
    db,
    'SELECT url FROM instagram_previews WHERE post_key = $1',
    [postKey],
  );
  const link = preview && parseLink(preview.url);
  return link?.type === 'post' || link?.type === 'share' ? link : null;
}

/** Stores a copy of the image, because Instagram's URL expires. Returns `null` if that fails. */
async function copyImage(
  context: AppContext,
  imageUrl: string,
  options: RequestOptions,
): Promise<string | null> {
  try {
    const image = await fetchImage(imageUrl, options);
    const media = await storeImage(context, { ownerId: null, name: 'preview' }, image, PREVIEW_IMAGE_SIZE);
    return media.id;
  } catch (error) {
    context.logger.info({ err: error }, 'instagram image fetch failed');
    return null;
  }
}

async function handleFailure(
  tx: Transaction,
  payload: FetchPreviewPayload,
  { type }: PageResult,
): Promise<void> {
  const { postKey, failureCount } = payload;
  const emptyShellCount = (payload.emptyShellCount ?? 0) + Number(type === 'empty_shell');
  // A live post gives an empty shell at times, and a deleted one every time.
  if (emptyShellCount > RETRY_DELAYS_MS.length) return markPostGone(tx, postKey);
  await recordPreviewFailure(tx, postKey, 'refused');
  const delayMs = RETRY_DELAYS_MS[failureCount];
  if (delayMs)
    await scheduleFetch(tx, { ...payload, failureCount: failureCount + 1, emptyShellCount }, delayMs);
}

async function fetchPreview(
  context: AppContext,
  link: SampleLink,
  payload: FetchPreviewPayload,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { db } = context;
  const { postKey, queueName } = payload;
  const { result, options } = await fetchPacedPage(context, link, queueName, shutdownSignal);
  const imageUrl = result.type === 'post' ? result.imageUrl : null;
  const imageMediaId = imageUrl ? await copyImage(context, imageUrl, options) : null;
  if (shutdownSignal.aborted && !imageMediaId) return scheduleFetch(db, payload);

  const outcome = result.type === 'post' && !imageMediaId ? 'post_without_image' : result.type;
  incrementCounter(context, PREVIEW_FETCHES, { outcome });
  await runTransaction(db, async (tx) => {
    if (result.type === 'post') await savePreview(tx, postKey, result, imageMediaId);
    else if (result.type === 'resolved') await replaceShareLink(context, tx, payload, result.link);
    else if (result.type === 'gone') await markPostGone(tx, postKey);
    else await handleFailure(tx, payload, result);
    await publishEvent(tx, previewChangedTopic, { postKey });
  });
}

export const fetchPreviewJob: Job<FetchPreviewPayload> = {
  name: FETCH_PREVIEW_JOB_NAME,
  isOutbound: true,
  async run(context, storedPayload, shutdownSignal) {
    // A job that an earlier release stored can lack its queue or lane.
    const payload = { ...REFRESH_QUEUE, ...storedPayload };
    const { db, config } = context;
    const link = await findPreviewLink(db, payload.postKey);
    if (!link) return;

    const pauseMs = await getRemainingPauseMs(db);
    if (config.isInstagramFetchEnabled && pauseMs === 0)
      return fetchPreview(context, link, payload, shutdownSignal);

    // The plain card shows meanwhile. A pause uses up none of the retries.
    await runTransaction(db, async (tx) => {
      await recordPreviewFailure(tx, payload.postKey, 'paused');
      if (pauseMs > 0) await scheduleFetch(tx, payload, pauseMs);
      await publishEvent(tx, previewChangedTopic, { postKey: payload.postKey });
    });
  },
};
