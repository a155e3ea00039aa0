import type { UserContext } from '../core/context';
import { createInvalidCursorError } from '../core/pagination';
import type { CompiledStep } from './analyser/steps';
import type { Highlighter } from './highlights';
import { getPostingCache } from './postings/lifecycle';
import { rankProfiles, START_RANK, type Rank } from './postings/ranking';
import { loadResultCards, type ResultCard } from './resultCards';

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
const INITIAL_SPARE_COUNT = 2;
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

function rankPeople(
  context: UserContext,
  { steps, limit, cursor }: PeopleRequest,
  spareCount: number,
): Promise<Rank[]> {
  return rankProfiles(getPostingCache(context), {
    steps: steps.map(({ query }) => query),
    after: cursor ? decodeSearchCursor(cursor) : START_RANK,
    limit: limit + spareCount,
  });
}

function attachCards(ranks: Rank[], cards: Map<number, ResultCard>): RankedPerson[] {
  return ranks.flatMap((rank) => {
    const card = cards.get(rank.profileNumber);
    return card ? { rank, card } : [];
  });
}

/** Returns, for each request, the first `limit` people after its `cursor` whom the viewer may find. */
export async function queryPeople(
  context: UserContext,
  requests: PeopleRequest[],
  findMatches: Highlighter,
): Promise<RankedPerson[][]> {
  let spareCount = INITIAL_SPARE_COUNT;
  for (;;) {
    const rankings = await Promise.all(requests.map((request) => rankPeople(context, request, spareCount)));
    const profileNumbers = new Set(rankings.flat().map(({ profileNumber }) => profileNumber));
    const cards = await loadResultCards(context, [...profileNumbers], findMatches);
    const hiddenCount = profileNumbers.size - cards.size;
    if (hiddenCount <= spareCount) {
      return rankings.map((ranks, index) => attachCards(ranks, cards).slice(0, requests[index]?.limit));
    }
    spareCount = hiddenCount * 4;
  }
}
