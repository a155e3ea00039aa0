import type { Link } from '@crewfolk/contract/instagram/links';
import type { Page } from '@crewfolk/contract/route';
import type { PersonResult, ResultSection, SearchInput, SearchPage } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { PAGE_QUERY_LIMIT, PAGE_SIZE } from '../core/pagination';
import { consumeRateLimit } from '../core/rateLimits';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { parseQuery, type ParsedQuery } from './analyser/queries';
import type { CompiledStep } from './analyser/steps';
import { listChips, removeRanges } from './chips';
import { createHighlighter, type Highlighter } from './highlights';
import { encodeSearchCursor, queryPeople, type RankedPerson } from './peopleQuery';
import { planCrewSearch, planHandleSearch, planPeopleSearch } from './peopleSteps';

interface Search {
  context: UserContext;
  input: SearchInput;
  query: ParsedQuery;
  findMatches: Highlighter;
}

const RESULTS_PER_CREW_CRAFT = 3;

function getUnmatchedLinkMessage(link: Link): string {
  switch (link.type) {
    case 'share':
      return "That share link doesn't say which post it is. Open it in a browser and paste the post's full link.";
    case 'post':
      return "Nobody on Crewfolk shows that post yet. Try its author's @handle.";
    case 'profile':
      return `Nobody on Crewfolk lists @${link.handle} yet. Try their name.`;
    default:
      return "That link doesn't lead to anyone here. Paste a profile, post or reel link.";
  }
}

function addSection({ card }: RankedPerson, section: ResultSection | null): PersonResult {
  return Object.assign(card, { section });
}

async function searchOneCraft({ context, input, query, findMatches }: Search): Promise<Page<PersonResult>> {
  const { steps, fallbackIndex } = planPeopleSearch(query, input);
  const request = { steps, limit: PAGE_QUERY_LIMIT, cursor: input.cursor };
  const [rankedPeople = []] = await queryPeople(context, [request], findMatches);
  const matchedPeople = rankedPeople.filter(({ rank }) => rank.stepIndex < fallbackIndex);
  const people = matchedPeople.length > 0 ? matchedPeople : rankedPeople;
  const lastPerson = people.length > PAGE_SIZE ? people[PAGE_SIZE - 1] : undefined;
  const items = people.slice(0, PAGE_SIZE).map((person) => {
    const title = steps[person.rank.stepIndex]?.heading;
    return addSection(person, title ? { title, moreQuery: null } : null);
  });
  return { items, next: lastPerson ? encodeSearchCursor(lastPerson.rank) : null };
}

/** The people named by @handle, if any, and then one group for each craft. */
function planCrewGroups({
  input,
  query,
}: Search): { steps: CompiledStep[]; section: ResultSection | null }[] {
  const craftGroups = query.crafts.map((craft) => {
    const otherParts = [...query.handles, ...query.crafts.filter((other) => other !== craft)];
    return {
      steps: planCrewSearch(query, craft, input),
      section: { title: craft.value.plural, moreQuery: removeRanges(query.text, otherParts) },
    };
  });
  const handleSteps = planHandleSearch(query, input);
  return handleSteps.length > 0 ? [{ steps: handleSteps, section: null }, ...craftGroups] : craftGroups;
}

/** Lists the first few people of each group. Nobody appears in two groups. */
async function searchCrew(search: Search): Promise<Page<PersonResult>> {
  const groups = planCrewGroups(search);
  // Each earlier group can take people from a later one.
  const requests = groups.map(({ steps }, index) => ({ steps, limit: RESULTS_PER_CREW_CRAFT * (index + 1) }));
  const peopleByGroup = await queryPeople(search.context, requests, search.findMatches);

  const items: PersonResult[] = [];
  for (const [index, { section }] of groups.entries()) {
    const people = peopleByGroup[index]?.filter(({ card }) => items.every(({ id }) => id !== card.id)) ?? [];
    items.push(...people.slice(0, RESULTS_PER_CREW_CRAFT).map((person) => addSection(person, section)));
  }
  // With nobody of any craft, the first craft's near misses are listed.
  return items.length > 0 ? { items, next: null } : searchOneCraft(search);
}

export async function searchPeople(
  context: UserContext,
  input: SearchInput,
): Promise<SearchPage<PersonResult>> {
  const { db, rateLimiters, viewerId } = context;
  await consumeRateLimit(rateLimiters.searches, viewerId, 'You have searched a lot.');

  const typedQuery = await parseQuery(db, input.q ?? '');
  const links = await Promise.all(
    typedQuery.links.map(async (link) => (link.type === 'share' ? resolveKnownShareLink(db, link) : link)),
  );
  const query = { ...typedQuery, links };

  const search = { context, input, query, findMatches: createHighlighter(query) };
  const { items, next } = await (query.crafts.length > 1 ? searchCrew(search) : searchOneCraft(search));
  return {
    items,
    next,
    chips: listChips(query),
    message: items.length === 0 && links[0] ? getUnmatchedLinkMessage(links[0]) : null,
  };
}
