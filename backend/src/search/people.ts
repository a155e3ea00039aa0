// People search, stage by stage: text/ → understanding/ → plan/ → postings/ (ranking) → cards/.
import type { PersonResult, SearchInput, SearchPage } from '@crewfolk/contract/search';
import { enforceRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { resolveKnownShareLink } from '../instagram/shareLinks';
import { listChips } from './cards/chips';
import { createHighlighter } from './cards/highlights';
import { describePeopleSearch, mergeNotices } from './cards/notice';
import { PeopleLoader } from './cards/rankedPeople';
import { loadCrew, loadResultPage, type PeopleResults, type PeopleSearch } from './cards/results';
import { lookUpReferences } from './referenceLookup';
import { SEARCH_LIMIT } from './searchLimit';
import { suggestHashtagQuery } from './suggestions';
import { parseQuery, type ParsedQuery } from './understanding/query';

async function parsePeopleQuery({ db, session }: RequestContext, text: string): Promise<ParsedQuery> {
  const query = await parseQuery(db, text, session.city);
  const links = await Promise.all(
    query.links.map(async (link) => (link.type === 'share' ? resolveKnownShareLink(db, link) : link)),
  );
  // Profiles have no rates.
  return { ...query, links, budget: null };
}

async function loadResults(search: PeopleSearch, cursor: string | undefined): Promise<PeopleResults> {
  if (search.query.crafts.length < 2 || search.examples.length > 0) return loadResultPage(search, cursor);
  const crew = await loadCrew(search);
  // With nobody of any craft, the first craft's near misses are listed instead.
  return crew.items.length > 0
    ? crew
    : { ...(await loadResultPage(search, cursor)), messages: crew.messages };
}

export async function searchPeople(
  context: RequestContext,
  input: SearchInput,
): Promise<SearchPage<PersonResult>> {
  const { db, viewerId } = context;
  await enforceRateLimit(context, SEARCH_LIMIT, viewerId);

  const query = await parsePeopleQuery(context, input.q ?? '');
  const loader = new PeopleLoader(context, createHighlighter(query));
  const lookup = await lookUpReferences(db, loader, query, input);
  const { items, next, messages } = await loadResults(
    { ...lookup, query, filters: input, viewerId, loader },
    input.cursor,
  );

  const notice = mergeNotices([
    describePeopleSearch(query, lookup, items.length > 0),
    ...messages.map((message) => ({ message })),
    items.length === 0 ? await suggestHashtagQuery(db, query) : {},
  ]);
  return { items, next, chips: listChips(query), ...notice };
}
