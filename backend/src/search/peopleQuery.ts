import type { PersonCard } from '@crewfolk/contract/people';
import type { UserContext } from '../core/context';
import { createInvalidCursorError } from '../core/pagination';
import type { CompiledStep } from './analyser/steps';
import { getPostingCache } from './postings/lifecycle';
import { rankProfiles, START_RANK, type Rank } from './postings/ranking';
import { loadResultCards } from './resultCards';

export interface RankedPerson {
  rank: Rank;
  card: PersonCard;
}

// The posting lists also hold the viewer and people behind a block, so a few more profiles are ranked than needed.
const SPARE_RANK_COUNT = 4;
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

/** Returns the first `limit` people after `cursor` whom the viewer may find. */
export async function queryPeople(
  context: UserContext,
  compiledSteps: CompiledStep[],
  limit: number,
  cursor?: string,
): Promise<RankedPerson[]> {
  const after = cursor ? decodeSearchCursor(cursor) : START_RANK;
  if (compiledSteps.length === 0) return [];
  const steps = compiledSteps.map(({ query }) => query);

  for (let rankCount = limit + SPARE_RANK_COUNT; ; rankCount *= 4) {
    const ranks = await rankProfiles(getPostingCache(context), { steps, after, limit: rankCount });
    const cards = await loadResultCards(
      context,
      ranks.map(({ profileNumber }) => profileNumber),
      limit,
    );
    if (cards.size < limit && ranks.length === rankCount) continue;
    return ranks.flatMap((rank) => {
      const card = cards.get(rank.profileNumber);
      return card ? { rank, card } : [];
    });
  }
}
