// Runs the plan of a people search and arranges its cards under headings.
import type { Page } from '@crewfolk/contract/route';
import type { PeopleSearchInput, PersonResult, ResultSection } from '@crewfolk/contract/search';
import { decodeCursorFields, encodeCursor, PAGE_SIZE } from '../../core/pagination';
import { planCrewCraft, planNamedPeople, planPeopleSearch, type PeoplePlanInput } from '../plan/people';
import type { Rank } from '../postings/ranking';
import { formatAlternatives } from './notice';
import { removeCrafts } from './queryEditing';
import type { PeopleLoader, RankedPerson } from './rankedPeople';

export interface PeopleSearch extends PeoplePlanInput {
  viewerId: string;
  loader: PeopleLoader;
}

export interface PeopleResults extends Page<PersonResult> {
  /** Names the crafts of a crew that have no section. */
  messages: string[];
}

const MAX_CREW_SIZE = 12;
const RESULTS_PER_CRAFT = 3;

function encodeRank({ stepIndex, popularity, profileNumber }: Rank): string {
  return encodeCursor(stepIndex, popularity, profileNumber);
}

function decodeRank(cursor: string): Rank {
  const fields = decodeCursorFields(cursor, ['index', 'index', 'number']);
  const [stepIndex = 0, popularity = 0, profileNumber = 0] = fields.map(Number);
  return { stepIndex, popularity, profileNumber };
}

function buildResult({ viewerId }: PeopleSearch, { card, step }: RankedPerson): PersonResult {
  const title = card.id === viewerId ? 'This is you' : step.heading;
  return { ...card, section: title ? { title, moreQuery: null } : null };
}

export async function loadResultPage(
  search: PeopleSearch,
  { cursor, limit = PAGE_SIZE }: PeopleSearchInput,
): Promise<PeopleResults> {
  const pageSize = Math.min(limit, PAGE_SIZE);
  const { steps, fallbackIndex } = planPeopleSearch(search);
  const after = cursor ? decodeRank(cursor) : undefined;
  const [rankedPeople = []] = await search.loader.loadPeople([{ steps, limit: pageSize + 1, after }]);
  const matchedPeople = rankedPeople.filter(({ rank }) => rank.stepIndex < fallbackIndex);
  const people = matchedPeople.length > 0 ? matchedPeople : rankedPeople;
  const lastPerson = people.length > pageSize ? people[pageSize - 1] : undefined;
  return {
    items: people.slice(0, pageSize).map((person) => buildResult(search, person)),
    next: lastPerson ? encodeRank(lastPerson.rank) : null,
    messages: [],
  };
}

/** Lists the people named by @handle, and then the first few of each craft. Someone can be under several. */
export async function loadCrew(search: PeopleSearch): Promise<PeopleResults> {
  const { query, loader } = search;
  const crafts = query.crafts.slice(0, MAX_CREW_SIZE);
  const [namedPeople = [], ...peopleByCraft] = await loader.loadPeople([
    { steps: planNamedPeople(search), limit: query.handles.length + RESULTS_PER_CRAFT },
    ...crafts.map((craft) => ({ steps: planCrewCraft(search, craft), limit: RESULTS_PER_CRAFT })),
  ]);
  const craftResults = crafts.flatMap((craft, index) => {
    const otherSought = query.crafts.filter((other) => other !== craft);
    const moreQuery = removeCrafts(query, otherSought, [...query.otherCrafts, ...query.handles]);
    const section: ResultSection = { title: craft.value.plural, moreQuery };
    return (peopleByCraft[index] ?? []).map(({ card }) => ({
      ...card,
      section,
      key: `${craft.value.id}/${card.id}`,
    }));
  });

  const unmatched = crafts
    .filter((_craft, index) => peopleByCraft[index]?.length === 0)
    .map(({ value }) => value.plural);
  const omitted = query.crafts.slice(MAX_CREW_SIZE).map(({ value }) => value.plural);
  const messages = [
    ...(unmatched.length > 0 ? [`No ${formatAlternatives(unmatched)} match yet.`] : []),
    ...(omitted.length > 0
      ? [`One search takes ${MAX_CREW_SIZE} crafts, so it didn't look for ${formatAlternatives(omitted)}.`]
      : []),
  ];
  return {
    items: [...namedPeople.map((person) => buildResult(search, person)), ...craftResults],
    next: null,
    messages,
  };
}
