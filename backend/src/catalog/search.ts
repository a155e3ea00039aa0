import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { IdInput, Page } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { enforceRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { listChips } from '../search/cards/chips';
import { describeMissingCity, mergeNotices } from '../search/cards/notice';
import { matchFilters } from '../search/plan/description';
import { SEARCH_LIMIT } from '../search/searchLimit';
import { parseQuery, type ParsedQuery } from '../search/understanding/query';
import { planCatalogSearch } from './plan';
import { queryCatalog, type CatalogRequest } from './query';

export async function parseCatalogQuery(
  context: RequestContext,
  { q = '' }: SearchInput,
): Promise<ParsedQuery> {
  await enforceRateLimit(context, SEARCH_LIMIT, context.viewerId);
  return parseQuery(context.db, q, context.session.city);
}

export async function searchCatalog<Item extends IdInput>(
  context: UserContext,
  request: CatalogRequest,
  query: ParsedQuery,
  filters: CatalogFilters,
): Promise<CatalogSearchPage<Item>> {
  const steps = planCatalogSearch(query, matchFilters(filters));
  const stepQueries = steps.map((step) => step.query);
  const { items, next } = await queryCatalog<Item>(context, request, stepQueries);
  return {
    items: items.map(({ item, stepIndex }) => ({ ...item, isNearMiss: Boolean(steps[stepIndex]?.heading) })),
    next,
    chips: listChips(query),
    ...mergeNotices([describeMissingCity(query)]),
  };
}

/** Lists the items that meet `filters`, in the catalog's order. */
export async function browseCatalog<Item extends IdInput>(
  context: UserContext,
  request: CatalogRequest,
  filters: CatalogFilters,
): Promise<Page<Item>> {
  const { items, next } = await queryCatalog<Item>(context, request, [matchFilters(filters)]);
  return { items: items.map(({ item }) => item), next };
}
