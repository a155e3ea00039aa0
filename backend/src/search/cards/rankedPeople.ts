import type { RequestContext } from '../../core/routes';
import type { Step } from '../plan/steps';
import { rankProfiles, START_RANK, type Rank } from '../postings/ranking';
import { loadResultCards, type CardEmphasis, type ResultCard } from './resultCards';

export interface RankedPerson {
  rank: Rank;
  step: Step;
  card: ResultCard;
}

interface PeopleRequest {
  steps: Step[];
  limit: number;
  after?: Rank;
}

// The posting lists also hold the viewer and people behind a block, so a few more profiles are ranked than needed.
const INITIAL_SPARE_COUNT = 1;
// Geometric growth keeps the retries few for a viewer who has blocked many of the results.
const SPARE_GROWTH_FACTOR = 2;

/** Ranks profiles and loads their cards for one search, each card once. */
export class PeopleLoader {
  /** `null` for a profile that the viewer cannot see. */
  private readonly cards = new Map<number, ResultCard | null>();

  constructor(
    private readonly context: RequestContext,
    private readonly emphasis: CardEmphasis,
  ) {}

  /** Returns, for each request, its first `limit` people whom the viewer may find. */
  async loadPeople(requests: PeopleRequest[], spareCount = INITIAL_SPARE_COUNT): Promise<RankedPerson[][]> {
    if (requests.length === 0) return [];
    const rankings = await rankProfiles(
      this.context.postingCache,
      this.context.session.postingChangeId,
      requests.map(({ steps, limit, after = START_RANK }) => ({
        steps: steps.map(({ query }) => query),
        after,
        limit: limit + spareCount,
      })),
    );
    await this.loadCards(rankings.flat());

    const results = requests.map(({ steps, limit }, index) => {
      const ranks = rankings[index] ?? [];
      const people = ranks.flatMap((rank) => this.findPerson(rank, steps) ?? []);
      const isShort = people.length < limit && ranks.length === limit + spareCount;
      return { people: people.slice(0, limit), hiddenCount: isShort ? ranks.length - people.length : 0 };
    });
    const hiddenCount = Math.max(...results.map((result) => result.hiddenCount));
    return hiddenCount > 0
      ? this.loadPeople(requests, hiddenCount * SPARE_GROWTH_FACTOR)
      : results.map(({ people }) => people);
  }

  private async loadCards(ranks: Rank[]): Promise<void> {
    const profileNumbers = [...new Set(ranks.map(({ profileNumber }) => profileNumber))].filter(
      (profileNumber) => !this.cards.has(profileNumber),
    );
    const cards = await loadResultCards(this.context, profileNumbers, this.emphasis);
    for (const profileNumber of profileNumbers)
      this.cards.set(profileNumber, cards.get(profileNumber) ?? null);
  }

  private findPerson(rank: Rank, steps: Step[]): RankedPerson | null {
    const [card, step] = [this.cards.get(rank.profileNumber), steps[rank.stepIndex]];
    return card && step && (step.isExact || card.id !== this.context.viewerId) ? { rank, step, card } : null;
  }
}
