import type { AppContext } from '../../core/context';
import type { Database } from '../../core/database';
import { PostingCache } from './cache';
import { listFrequentTerms } from './queries';

const BYTES_PER_MEGABYTE = 2 ** 20;
// The rest is left for the lists that searches load.
const MAX_PRELOAD_FILL_RATIO = 0.85;

/** Each server has its own pool, so this holds one cache per server. */
const caches = new WeakMap<Database, PostingCache>();

export function getPostingCache({ db, config }: AppContext): PostingCache {
  const cache = caches.get(db) ?? new PostingCache(db, config.searchCacheMegabytes * BYTES_PER_MEGABYTE);
  caches.set(db, cache);
  return cache;
}

/** Loads the longest lists, one at a time, so that searches run in between. */
async function preloadLists(context: AppContext, signal: AbortSignal): Promise<void> {
  const cache = getPostingCache(context);
  for (const term of await listFrequentTerms(context.db)) {
    if (signal.aborted || cache.getFillRatio() > MAX_PRELOAD_FILL_RATIO) break;
    await cache.readLists([term], () => undefined);
  }
}

/** Fills the cache in the background. Returns a function that stops that and frees the cache. */
export function startPostingCache(context: AppContext): () => Promise<void> {
  const shutdown = new AbortController();
  const preload = preloadLists(context, shutdown.signal).then(
    () => context.logger.info('search cache preloaded'),
    (error: unknown) =>
      context.logger.warn({ err: error }, 'search cache preload failed; lists load on demand'),
  );
  return async () => {
    shutdown.abort();
    await preload;
    getPostingCache(context).dispose();
  };
}
