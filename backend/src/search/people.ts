import type { Link } from '@crewfolk/contract/instagram/links';
import type { Page } from '@crewfolk/contract/route';
import type { PersonResult, ResultSection, SearchInput, SearchPage } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { PAGE_QUERY_LIMIT, PAGE_SIZE } from '../core/pagination';
import { consumeRateLimit } from '../core/rateLimits';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { parseQuery, type ParsedQuery } from './analyser/queries';
import { listChips, removeRanges } from './chips';
import { createHighlighter } from './highlights';
import { encodeSearchCursor, queryPeople, type RankedPerson } from './peopleQuery';
import { planCrewSearch, planHandleSearch, planPeopleSearch } from './peopleSteps';

type SectionedPerson = RankedPerson & { section: ResultSection | null };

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

async function searchOneCraft(
  context: UserContext,
  query: ParsedQuery,
  input: SearchInput,
): Promise<Page<SectionedPerson>> {
  const { steps, fallbackIndex } = planPeopleSearch(query, input);
  const rankedPeople = await queryPeople(context, steps, PAGE_QUERY_LIMIT, input.cursor);
  const matchedPeople = rankedPeople.filter(({ rank }) => rank.stepIndex < fallbackIndex);
  const people = matchedPeople.length > 0 ? matchedPeople : rankedPeople;
  const lastPerson = people.length > PAGE_SIZE ? people[PAGE_SIZE - 1] : undefined;
  const items = people.slice(0, PAGE_SIZE).map((person) => {
    const title = steps[person.rank.stepIndex]?.heading;
    return { ...person, section: title ? { title, moreQuery: null } : null };
  });
  return { items, next: lastPerson ? encodeSearchCursor(lastPerson.rank) : null };
}

async function listHandleGroup(
  context: UserContext,
  query: ParsedQuery,
  input: SearchInput,
): Promise<SectionedPerson[]> {
  const people = await queryPeople(context, planHandleSearch(query, input), RESULTS_PER_CREW_CRAFT);
  return people.map((person) => ({ ...person, section: null }));
}

/** Lists people named by @handle, then the first few of each craft. Nobody appears in two groups. */
async function searchCrew(
  context: UserContext,
  query: ParsedQuery,
  input: SearchInput,
): Promise<Page<SectionedPerson>> {
  const craftGroups = query.crafts.map(async (craft, craftIndex) => {
    // Each earlier group, the handle group included, can take people from this one.
    const limit = RESULTS_PER_CREW_CRAFT * (craftIndex + (query.handles.length > 0 ? 2 : 1));
    const people = await queryPeople(context, planCrewSearch(query, craft, input), limit);
    const moreQuery = removeRanges(query.text, [
      ...query.handles,
      ...query.crafts.filter((other) => other !== craft),
    ]);
    return people.map((person) => ({ ...person, section: { title: craft.value.plural, moreQuery } }));
  });
  const groups = await Promise.all([listHandleGroup(context, query, input), ...craftGroups]);
  const items: SectionedPerson[] = [];
  for (const people of groups) {
    items.push(
      ...people
        .filter(({ card }) => items.every((item) => item.card.id !== card.id))
        .slice(0, RESULTS_PER_CREW_CRAFT),
    );
  }
  // With nobody of any craft, the first craft's near misses are listed.
  return items.length > 0 ? { items, next: null } : searchOneCraft(context, query, input);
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

  const search = query.crafts.length > 1 ? searchCrew : searchOneCraft;
  const { items, next } = await search(context, query, input);
  const findMatches = createHighlighter(query);
  return {
    items: items.map(({ card, section }) => ({ ...card, section, matches: findMatches(card) })),
    next,
    chips: listChips(query),
    message: items.length === 0 && links[0] ? getUnmatchedLinkMessage(links[0]) : null,
  };
}
