import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { Page } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { enforceRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { listChips } from '../search/cards/chips';
import { describeMissingCity, mergeNotices } from '../search/cards/notice';
import { limitSteps, matchFilters, planDescription, planRemainder } from '../search/plan/description';
import type { Step } from '../search/plan/steps';
import { SEARCH_LIMIT } from '../search/searchLimit';
import { formatTsquery, MATCH_EVERYTHING, matchAll, type TermQuery } from '../search/terms';
import { parseQuery, type ParsedQuery } from '../search/understanding/query';
import { queryCatalog, type CatalogRequest } from './query';

/** With several crafts, the matches for all of them come before any near miss. */
function listCatalogSteps(query: ParsedQuery): Step[] {
  const steps =
    query.crafts.length > 0
      ? query.crafts.flatMap((craft) => planDescription(query, craft))
      : planDescription(query, undefined);
  return [...steps.filter(({ heading }) => !heading), ...steps.filter(({ heading }) => heading)];
}

/** A repeated step matches nothing new, but costs an index scan in every band. */
function removeRepeatedSteps(steps: Step[]): Step[] {
  const tsqueries = steps.map(({ query }) => formatTsquery(query));
  return steps.filter(({ query }, index) => tsqueries.indexOf(formatTsquery(query)) === index);
}

export async function parseCatalogQuery(
  context: RequestContext,
  { q = '' }: SearchInput,
): Promise<ParsedQuery> {
  await enforceRateLimit(context, SEARCH_LIMIT, context.viewerId);
  return parseQuery(context.db, q, context.session.city);
}

export async function searchCatalog<Item>(
  context: UserContext,
  request: CatalogRequest,
  query: ParsedQuery,
  filter: TermQuery,
): Promise<CatalogSearchPage<Item>> {
  const rankedSteps = [...listCatalogSteps(query), ...planRemainder(query, filter !== MATCH_EVERYTHING)];
  const steps = removeRepeatedSteps(limitSteps(query, rankedSteps, filter));
  const stepQueries = steps.map((step) => step.query);
  const { items, next } = await queryCatalog<Item>(context, request, stepQueries);
  return {
    items: items.map(({ item, stepIndex }) => ({ ...item, isNearMiss: Boolean(steps[stepIndex]?.heading) })),
    next,
    chips: listChips(query),
    ...mergeNotices([describeMissingCity(query)]),
  };
}

/** Lists the items that meet `filters` and `conditions`, which must not be empty, in the catalog's order. */
export async function browseCatalog<Item>(
  context: UserContext,
  request: CatalogRequest,
  filters: CatalogFilters,
  conditions: TermQuery[],
): Promise<Page<Item>> {
  const { items, next } = await queryCatalog<Item>(context, request, [
    matchAll([...conditions, matchFilters(filters)]),
  ]);
  return { items: items.map(({ item }) => item), next };
}
