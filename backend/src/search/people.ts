// People search, stage by stage: text/ → understanding/ → plan/ → postings/ (ranking) → cards/.
import type { PeoplePage, PeopleSearchInput } from '@crewfolk/contract/search';
import { enforceRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { lookUpPost } from '../instagram/linkedPosts';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { listChips } from './cards/chips';
import { createHighlighter } from './cards/highlights';
import { describePeopleSearch, mergeNotices } from './cards/notice';
import { PeopleLoader } from './cards/rankedPeople';
import { loadCrew, loadResultPage, type PeopleResults, type PeopleSearch } from './cards/results';
import { suggestHashtagQuery } from './hashtagSuggestions';
import { omitHomesOutsideFilter } from './plan/people';
import { lookUpReferences } from './referenceLookup';
import { SEARCH_LIMIT } from './searchLimit';
import { parseQuery, type ParsedQuery } from './understanding/query';

async function parsePeopleQuery(context: RequestContext, text: string): Promise<ParsedQuery> {
  const { db, session } = context;
  const query = await parseQuery(db, text, session.city);
  const links = await Promise.all(
    query.links.map(async (link) => (link.type === 'share' ? resolveKnownShareLink(db, link) : link)),
  );
  const postLink = links.find((link) => link.type === 'post' || link.type === 'share');
  // Profiles have no rates.
  return { ...query, links, post: postLink && (await lookUpPost(context, postLink)), budget: null };
}

async function loadResults(search: PeopleSearch, input: PeopleSearchInput): Promise<PeopleResults> {
  if (search.query.crafts.length < 2 || search.examples.length > 0) return loadResultPage(search, input);
  const crew = await loadCrew(search);
  // With nobody of any craft, the first craft's near misses are listed instead.
  return crew.items.length > 0 ? crew : { ...(await loadResultPage(search, input)), messages: crew.messages };
}

export async function searchPeople(context: RequestContext, input: PeopleSearchInput): Promise<PeoplePage> {
  const { db, viewerId } = context;
  await enforceRateLimit(context, SEARCH_LIMIT, viewerId);

  const query = await parsePeopleQuery(context, input.q ?? '');
  const loader = new PeopleLoader(context, {
    highlightPerson: createHighlighter(query),
    soughtCrafts: query.crafts.map(({ value }) => value),
  });
  const search = {
    query: omitHomesOutsideFilter(query, input),
    filters: input,
    viewerId,
    loader,
    examples: [],
    similarHandleTerms: [],
  };
  // The results come first, because they usually hold every card that the lookup needs.
  const directResults = await loadResults(search, input);
  const lookup = await lookUpReferences(db, loader, query, input);
  const changesPlan = lookup.examples.length > 0 || lookup.similarHandleTerms.length > 0;
  const { items, next, messages } = changesPlan
    ? await loadResults({ ...search, ...lookup }, input)
    : directResults;

  const notice = mergeNotices([
    describePeopleSearch(query, lookup, items),
    ...messages.map((message) => ({ message })),
    items.length === 0 ? await suggestHashtagQuery(db, query) : {},
  ]);
  const unlistedHandles = lookup.unlistedHandles.length > 0 ? lookup.unlistedHandles : undefined;
  return { items, next, chips: listChips(query), ...notice, post: query.post, unlistedHandles };
}
