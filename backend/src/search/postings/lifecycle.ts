import type { AppContext } from '../../core/context';
import type { Database } from '../../core/database';
import { PostingCache } from './cache';
import { listFrequentTerms } from './queries';

const BYTES_PER_MEGABYTE = 2 ** 20;
// The rest is left for the lists that searches load.
const MAX_PRELOAD_FILL_RATIO = 0.85;
const IDLE_REFRESH_INTERVAL_MS = 5000;

/** Each server has its own pool, so this holds one cache per server. */
const caches = new WeakMap<Database, PostingCache>();

export function getPostingCache({ db }: AppContext): PostingCache {
  const cache = caches.get(db);
  if (!cache) throw new Error('startPostingCache was not called for this database pool');
  return cache;
}

/** Loads the longest lists, one at a time, so that searches run in between. */
async function preloadLists(
  { db, logger }: AppContext,
  cache: PostingCache,
  signal: AbortSignal,
): Promise<void> {
  for (const term of await listFrequentTerms(db)) {
    if (signal.aborted) return;
    if (cache.getFillRatio() > MAX_PRELOAD_FILL_RATIO) break;
    await cache.readLists([term], () => undefined);
  }
  logger.info('search cache preloaded');
}

/** Creates the server's cache and fills it in the background. Returns a function that frees it. */
export function startPostingCache(context: AppContext): () => Promise<void> {
  const { db, config, logger } = context;
  const cache = new PostingCache(db, config.searchCacheMegabytes * BYTES_PER_MEGABYTE);
  caches.set(db, cache);

  // A search loads whatever these leave undone.
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'search cache update failed');
  const shutdown = new AbortController();
  const preload = preloadLists(context, cache, shutdown.signal).catch(logFailure);
  // Otherwise the first search after a quiet period would replay the whole backlog.
  const timer = setInterval(
    () => void cache.readLists([], () => undefined).catch(logFailure),
    IDLE_REFRESH_INTERVAL_MS,
  );

  return async () => {
    shutdown.abort();
    clearInterval(timer);
    await preload;
    await cache.dispose();
  };
}
