import type { AppContext } from '../../core/context';
import { listFrequentTerms } from './queries';

// The rest is left for the lists that searches load.
const MAX_PRELOAD_FILL_RATIO = 0.85;
const IDLE_REFRESH_INTERVAL_MS = 5000;

/** Loads the longest lists, one at a time, so that searches run in between. */
async function preloadLists(
  { db, logger, postingCache: cache }: AppContext,
  signal: AbortSignal,
): Promise<void> {
  for (const term of await listFrequentTerms(db)) {
    if (signal.aborted) return;
    if (cache.getFillRatio() > MAX_PRELOAD_FILL_RATIO) break;
    await cache.readLists([term], () => undefined);
  }
  logger.info('search cache preloaded');
}

/** Fills the server's cache in the background. Returns a function that frees it. */
export function startPostingCache(context: AppContext): () => Promise<void> {
  const { health, logger, postingCache: cache } = context;
  // A search loads whatever these leave undone.
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'search cache update failed');
  const shutdown = new AbortController();
  const preload = preloadLists(context, shutdown.signal)
    .catch(logFailure)
    .then(() => health.recordSearchPreload());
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
