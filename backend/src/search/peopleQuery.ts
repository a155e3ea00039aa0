import type { SearchInput } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { createInvalidCursorError } from '../core/pagination';
import type { ParsedQuery } from './analyser/queries';
import type { CompiledStep } from './analyser/steps';
import { createHighlighter } from './highlights';
import { getPostingCache } from './postings/lifecycle';
import { rankProfiles, START_RANK, type Rank, type RankRequest } from './postings/ranking';
import { loadResultCards, type ResultCard } from './resultCards';

export interface PeopleSearch {
  context: UserContext;
  input: SearchInput;
  query: ParsedQuery;
}

export interface RankedPerson {
  rank: Rank;
  card: ResultCard;
}

interface PeopleRequest {
  steps: CompiledStep[];
  limit: number;
  cursor?: string;
}

// The posting lists also hold the viewer and people behind a block, so a few more profiles are ranked than needed.
const INITIAL_SPARE_COUNT = 1;
// Geometric growth keeps the retries few for a viewer who has blocked many of the results.
const SPARE_GROWTH_FACTOR = 2;
const CURSOR_PATTERN = /^(\d{1,3})\.(\d{1,2})\.(\d{1,10})$/;

export function encodeSearchCursor({ stepIndex, popularity, profileNumber }: Rank): string {
  return `${stepIndex}.${popularity}.${profileNumber}`;
}

function decodeSearchCursor(cursor: string): Rank {
  const [, stepIndex, popularity, profileNumber] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!profileNumber) throw createInvalidCursorError();
  return {
    stepIndex: Number(stepIndex),
    popularity: Number(popularity),
    profileNumber: Number(profileNumber),
  };
}

function buildRankRequest({ steps, limit, cursor }: PeopleRequest, spareCount: number): RankRequest {
  return {
    steps: steps.map(({ query }) => query),
    after: cursor ? decodeSearchCursor(cursor) : START_RANK,
    limit: limit + spareCount,
  };
}

function attachCards(ranks: Rank[], cards: Map<number, ResultCard>): RankedPerson[] {
  return ranks.flatMap((rank) => {
    const card = cards.get(rank.profileNumber);
    return card ? { rank, card } : [];
  });
}

/** Returns, for each request, the first `limit` people after its `cursor` whom the viewer may find. */
export async function loadRankedPeople(
  { context, query }: PeopleSearch,
  requests: PeopleRequest[],
): Promise<RankedPerson[][]> {
  const cache = getPostingCache(context);
  const highlightPerson = createHighlighter(query);
  let spareCount = INITIAL_SPARE_COUNT;
  for (;;) {
    const rankings = await Promise.all(
      requests.map((request) => rankProfiles(cache, buildRankRequest(request, spareCount))),
    );
    const profileNumbers = new Set(rankings.flat().map(({ profileNumber }) => profileNumber));
    const cards = await loadResultCards(context, [...profileNumbers], highlightPerson);
    const groups = rankings.map((ranks) => attachCards(ranks, cards));
    const isComplete = requests.every(({ limit }, index) => {
      const hasEveryMatch = rankings[index]?.length !== limit + spareCount;
      return hasEveryMatch || (groups[index]?.length ?? 0) >= limit;
    });
    if (isComplete) return groups.map((people, index) => people.slice(0, requests[index]?.limit));
    spareCount = (profileNumbers.size - cards.size) * SPARE_GROWTH_FACTOR;
  }
}
