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
import { planCrewSearch, planPeopleSearch } from './peopleSteps';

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
  const matchedPeople = rankedPeople.filter(({ stepIndex }) => stepIndex < fallbackIndex);
  const people = matchedPeople.length > 0 ? matchedPeople : rankedPeople;
  const lastPerson = people.length > PAGE_SIZE ? people[PAGE_SIZE - 1] : undefined;
  const items = people.slice(0, PAGE_SIZE).map((person) => {
    const title = steps[person.stepIndex]?.heading;
    return { ...person, section: title ? { title, moreQuery: null } : null };
  });
  return { items, next: lastPerson ? encodeSearchCursor(lastPerson) : null };
}

/** Lists the first few people of each craft. Someone with two of the crafts appears under the first. */
async function searchCrew(
  context: UserContext,
  query: ParsedQuery,
  input: SearchInput,
): Promise<Page<SectionedPerson>> {
  const groups = await Promise.all(
    query.crafts.map(async (craft, craftIndex) => {
      const steps = planCrewSearch(query, craft, input);
      const people = await queryPeople(context, steps, RESULTS_PER_CREW_CRAFT * (craftIndex + 1));
      const moreQuery = removeRanges(
        query.text,
        query.crafts.filter((other) => other !== craft),
      );
      return people.map((person) => ({ ...person, section: { title: craft.value.plural, moreQuery } }));
    }),
  );
  const items: SectionedPerson[] = [];
  for (const people of groups) {
    items.push(
      ...people.filter(({ id }) => items.every((item) => item.id !== id)).slice(0, RESULTS_PER_CREW_CRAFT),
    );
  }
  return { items, next: null };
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
    items: items.map(({ stepIndex: _stepIndex, popularity: _popularity, ...person }) => ({
      ...person,
      matches: findMatches(person),
    })),
    next,
    chips: listChips(query),
    message: items.length === 0 && links[0] ? getUnmatchedLinkMessage(links[0]) : null,
  };
}
