import { RoaringArenaAllocator, RoaringBitmap32 } from 'roaring-wasm';
import { buildTerm, listTerms, type TermQuery } from '../terms';
import type { PostingCache, PostingLists } from './cache';
import { QueryEvaluator } from './matching';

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
  evaluator: QueryEvaluator,
  query: TermQuery,
): Generator<[popularity: number, matches: RoaringBitmap32]> {
  const matchCountEstimate = evaluator.estimateMatchCount(query);
  let allMatches: RoaringBitmap32 | undefined;
  for (const { popularity, term } of POPULARITY_LEVELS) {
    const level = evaluator.evaluateQuery(term);
    if (level.isEmpty) continue;
    if (matchCountEstimate > Math.max(MIN_COMMON_MATCH_COUNT, level.size * MIN_MATCH_TO_LEVEL_RATIO)) {
      yield [popularity, evaluator.evaluateQuery(query, level)];
    } else {
      allMatches ??= evaluator.evaluateQuery(query);
      if (allMatches.isEmpty) return;
      yield [popularity, RoaringBitmap32.and(allMatches, level)];
    }
  }
}

function listRanks(evaluator: QueryEvaluator, { steps, after, limit }: RankRequest): Rank[] {
  const ranks: Rank[] = [];
  const earlierMatches = new RoaringBitmap32();
  for (const [stepIndex, query] of steps.entries()) {
    if (evaluator.estimateMatchCount(query) === 0) continue;
    for (const [popularity, matches] of groupMatchesByPopularity(evaluator, query)) {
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

/** Ranks, for each request, every active profile by the first of its steps that it matches, as of `changeId` or later. */
export async function rankProfiles(
  cache: PostingCache,
  changeId: string,
  requests: RankRequest[],
): Promise<Rank[][]> {
  // The arena frees every intermediate bitmap.
  const rankRequests = (lists: PostingLists): Rank[][] =>
    new RoaringArenaAllocator().with(() => {
      const evaluator = new QueryEvaluator(lists);
      return requests.map((request) => listRanks(evaluator, request));
    });
  // Most pages fill in their first steps, and so read few of their terms.
  return (
    cache.readCachedLists(changeId, rankRequests) ??
    cache.readLists(listTerms([...requests.flatMap(({ steps }) => steps), ...POPULARITY_TERMS]), rankRequests)
  );
}
