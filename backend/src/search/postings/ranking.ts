import { RoaringArenaAllocator, RoaringBitmap32 } from 'roaring-wasm';
import { buildTerm, collectTerms, type TermQuery } from '../analyser/terms';
import type { PostingCache, PostingLists } from './cache';
import { estimateMatchCount, evaluateQuery } from './matching';

/** A position in the results, which are ordered by step, then popularity descending, then profile number. */
export interface Rank {
  stepIndex: number;
  popularity: number;
  profileNumber: number;
}

export interface RankRequest {
  steps: TermQuery[];
  /** Only profiles that follow this position are returned. */
  after: Rank;
  limit: number;
}

// The popularity of the greatest follower count that an integer column holds.
const MAX_POPULARITY = 31;
const POPULARITY_LEVELS = Array.from({ length: MAX_POPULARITY + 1 }, (_value, popularity) => ({
  popularity,
  term: buildTerm('popularity', String(popularity)),
})).reverse();
const POPULARITY_TERMS = POPULARITY_LEVELS.map(({ term }) => term);

// Evaluating a query within one level pays only if it may have this many matches, and far more than the level.
const MIN_COMMON_MATCH_COUNT = 20_000;
const MIN_MATCH_TO_LEVEL_RATIO = 8;

export const START_RANK: Rank = { stepIndex: 0, popularity: MAX_POPULARITY, profileNumber: 0 };

/**
 * Yields the matches of each popularity, highest first. High levels are small, so a common query fills a
 * page from them without reading its long lists. A rare one is evaluated once and then split by level.
 */
function* groupMatchesByPopularity(
  lists: PostingLists,
  query: TermQuery,
): Generator<[popularity: number, matches: RoaringBitmap32]> {
  const matchCountEstimate = estimateMatchCount(lists, query);
  let allMatches: RoaringBitmap32 | undefined;
  for (const { popularity, term } of POPULARITY_LEVELS) {
    const level = evaluateQuery(lists, term);
    if (level.isEmpty) continue;
    if (matchCountEstimate > Math.max(MIN_COMMON_MATCH_COUNT, level.size * MIN_MATCH_TO_LEVEL_RATIO)) {
      yield [popularity, evaluateQuery(lists, query, level)];
    } else {
      allMatches ??= evaluateQuery(lists, query);
      if (allMatches.isEmpty) return;
      yield [popularity, RoaringBitmap32.and(allMatches, level)];
    }
  }
}

function listRanks(lists: PostingLists, { steps, after, limit }: RankRequest): Rank[] {
  const ranks: Rank[] = [];
  const earlierMatches = new RoaringBitmap32();
  for (const [stepIndex, query] of steps.entries()) {
    for (const [popularity, matches] of groupMatchesByPopularity(lists, query)) {
      if (matches.isEmpty) continue;
      const newMatches = RoaringBitmap32.andNot(matches, earlierMatches);
      earlierMatches.orInPlace(matches);

      const isCursorStep = stepIndex === after.stepIndex;
      if (stepIndex < after.stepIndex || (isCursorStep && popularity > after.popularity)) continue;
      if (isCursorStep && popularity === after.popularity) newMatches.removeRange(0, after.profileNumber + 1);
      for (const profileNumber of newMatches.toArray(limit - ranks.length))
        ranks.push({ stepIndex, popularity, profileNumber });
      if (ranks.length === limit) return ranks;
    }
  }
  return ranks;
}

/** Ranks each active profile by the first of `request.steps` that it matches. */
export function rankProfiles(cache: PostingCache, request: RankRequest): Promise<Rank[]> {
  return cache.readLists(collectTerms([...request.steps, ...POPULARITY_TERMS]), (lists) =>
    // The arena frees every intermediate bitmap.
    new RoaringArenaAllocator().with(() => listRanks(lists, request)),
  );
}
