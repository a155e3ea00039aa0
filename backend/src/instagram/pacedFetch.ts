import { setTimeout as waitFor } from 'node:timers/promises';
import { getPostKey, type SampleLink } from '@crewfolk/contract/instagram/posts';
import type { AppContext } from '../core/context';
import type { RateLimit } from '../core/rateLimits';
import { recordPageResult } from './circuitBreaker';
import { fetchPage, type PageResult } from './fetcher';
import type { RequestOptions } from './httpClient';

/** Covers the page and its image together. */
const FETCH_TIMEOUT_MS = 10_000;
const PACING_WINDOW_SECONDS = 5;

const FETCH_LIMIT: RateLimit = {
  name: 'instagramFetches',
  points: (config) => Math.ceil((config.instagramFetchesPerMinute * PACING_WINDOW_SECONDS) / 60),
  durationSeconds: PACING_WINDOW_SECONDS,
  store: 'database',
  reason: 'A lot of Instagram previews are loading.',
};

async function waitForFetchSlot(context: AppContext, signal: AbortSignal): Promise<void> {
  const limiter = context.getRateLimiter(FETCH_LIMIT);
  for (;;) {
    const { consumedPoints, msBeforeNext } = await limiter.penalty('all');
    if (consumedPoints <= limiter.points) return;
    await waitFor(msBeforeNext, undefined, { signal });
  }
}

/** Fetches the post's page within the pace that all servers share. `options` carries the rest of its deadline. */
export async function fetchPacedPage(
  context: AppContext,
  link: SampleLink,
  queueName: string,
  shutdownSignal: AbortSignal,
): Promise<{ result: PageResult; options: RequestOptions }> {
  await waitForFetchSlot(context, shutdownSignal);
  // Node can garbage-collect an AbortSignal.timeout that only AbortSignal.any references; a timer holds this one.
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), FETCH_TIMEOUT_MS).unref();
  const options = {
    agent: context.instagramAgent,
    signal: AbortSignal.any([shutdownSignal, timeout.signal]),
  };

  const result = await fetchPage(link, options).catch((error: unknown): PageResult => {
    context.logger.info({ err: error }, 'instagram page fetch failed');
    return { type: 'failed' };
  });
  await recordPageResult(context.db, getPostKey(link), queueName, result);
  return { result, options };
}
