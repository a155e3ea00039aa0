// Limits enumeration of the member directory, on every route that answers with a person or a page of people.
import type { RelatedPerson, Relationship } from '@crewfolk/contract/people';
import { secondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { RateLimitError } from './errors';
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

function isOnOwnList({ connection, following, followsYou, isSaved }: Relationship): boolean {
  return connection !== 'none' || following || followsYou || isSaved;
}

/** Only the viewer's own lists, such as their blocks or their event's attendees, omit `relationship`. */
function listStrangerIds(viewerId: string, output: unknown): string[] {
  const { items } = Object(output) as { items?: unknown };
  return (Array.isArray(items) ? items : [output]).flatMap((item) => {
    const { id, relationship } = Object(item) as Partial<RelatedPerson>;
    return id && id !== viewerId && relationship && !isOnOwnList(relationship) ? id : [];
  });
}

/** For suggestions, which must not fail their screen: beyond the limit, returns `people` without the strangers. */
export async function omitStrangersOverLimit<Person extends RelatedPerson>(
  { enforceProfileLimit, viewerId }: { enforceProfileLimit: EnforceProfileLimit; viewerId: string },
  people: Person[],
): Promise<Person[]> {
  try {
    await enforceProfileLimit(viewerId, { items: people });
    return people;
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error;
    return people.filter(({ relationship }) => isOnOwnList(relationship));
  }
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
