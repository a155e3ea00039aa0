import type { Link } from '@crewfolk/contract/instagram/links';
import type { Page } from '@crewfolk/contract/route';
import type { PersonResult, SearchInput, SearchPage } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { PAGE_QUERY_LIMIT, PAGE_SIZE } from '../core/pagination';
import { consumeRateLimit } from '../core/rateLimits';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { parseQuery, type ParsedQuery } from './analyser/queries';
import { isStopWord } from './analyser/tokens';
import { listChips } from './chips';
import { searchCrew } from './crewSearch';
import { encodeSearchCursor, loadRankedPeople, type PeopleSearch } from './peopleQuery';
import { planPeopleSearch } from './peopleSteps';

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

/** Returns advice for a query without results, where "try fewer words" would be wrong. */
function getNoResultsMessage({ links, hashtags, handles, words }: ParsedQuery): string | null {
  if (links[0]) return getUnmatchedLinkMessage(links[0]);
  const isOnlyFiller = hashtags.length + handles.length === 0 && words.length > 0 && words.every(isStopWord);
  return isOnlyFiller ? 'Who do you need? Add a craft, a city, a name or a #hashtag.' : null;
}

async function loadResultPage(search: PeopleSearch): Promise<Page<PersonResult>> {
  const { steps, fallbackIndex } = planPeopleSearch(search.query, search.input);
  const request = { steps, limit: PAGE_QUERY_LIMIT, cursor: search.input.cursor };
  const [rankedPeople = []] = await loadRankedPeople(search, [request]);
  const matchedPeople = rankedPeople.filter(({ rank }) => rank.stepIndex < fallbackIndex);
  const people = matchedPeople.length > 0 ? matchedPeople : rankedPeople;
  const lastPerson = people.length > PAGE_SIZE ? people[PAGE_SIZE - 1] : undefined;
  const items = people.slice(0, PAGE_SIZE).map(({ rank, card }) => {
    const title = steps[rank.stepIndex]?.heading;
    return Object.assign(card, { section: title ? { title, moreQuery: null } : null });
  });
  return { items, next: lastPerson ? encodeSearchCursor(lastPerson.rank) : null };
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

  const search = { context, input, query };
  const chips = listChips(query);
  if (query.crafts.length > 1) {
    const { items, message } = await searchCrew(search);
    // With nobody of any craft, the first craft's near misses are listed instead.
    if (items.length > 0) return { items, next: null, chips, message };
  }
  const { items, next } = await loadResultPage(search);
  return { items, next, chips, message: items.length === 0 ? getNoResultsMessage(query) : null };
}
