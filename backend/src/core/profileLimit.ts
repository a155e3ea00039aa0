// Limits enumeration of the member directory, on every route that answers with a person or a page of people.
import type { RelatedPerson } from '@crewfolk/contract/people';
import { secondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { enforceRateLimit, type GetRateLimiter, type RateLimit } from './rateLimits';

/** Counts the people in `output` who are new to the viewer, and throws a 429 beyond the daily limit. */
export type EnforceProfileLimit = (viewerId: string, output: unknown) => Promise<void>;

const PROFILE_LIMIT: RateLimit = {
  name: 'profiles',
  points: ({ profilesPerDay }) => profilesPerDay,
  durationSeconds: secondsInDay,
  store: 'memory',
  reason: 'You have looked at a lot of profiles today.',
};

// About 20 MB. The people shown to an evicted viewer count again.
const MAX_CACHED_FINGERPRINT_COUNT = 1_000_000;

/** 28 random bits of a UUID, which V8 stores without an allocation. */
const getFingerprint = (id: string): number => parseInt(id.slice(-7), 16);

function listStrangerIds(viewerId: string, output: unknown): string[] {
  const { items } = Object(output) as { items?: unknown };
  return (Array.isArray(items) ? items : [output]).flatMap((item) => {
    const { id, handle, relationship } = Object(item) as Partial<RelatedPerson>;
    return id && handle && id !== viewerId && relationship?.connection !== 'connected' ? id : [];
  });
}

export function createProfileLimiter(getRateLimiter: GetRateLimiter): EnforceProfileLimit {
  const shownByViewer = new LRUCache<string, Set<number>>({
    maxSize: MAX_CACHED_FINGERPRINT_COUNT,
    sizeCalculation: (shown) => shown.size,
  });

  return async (viewerId, output) => {
    const newFingerprints = listStrangerIds(viewerId, output)
      .map(getFingerprint)
      .filter((fingerprint) => !shownByViewer.get(viewerId)?.has(fingerprint));
    if (newFingerprints.length === 0) return;
    await enforceRateLimit({ getRateLimiter }, PROFILE_LIMIT, viewerId, newFingerprints.length);

    const shown = shownByViewer.get(viewerId) ?? new Set();
    for (const fingerprint of newFingerprints) shown.add(fingerprint);
    // The cache measures a value only when it is inserted.
    shownByViewer.delete(viewerId);
    shownByViewer.set(viewerId, shown);
  };
}
