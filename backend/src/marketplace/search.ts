import type { CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { Listing, ListingFilters } from '@crewfolk/contract/marketplace';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import { NEWEST_FIRST, type Catalog } from '../catalog/catalog';
import { browseCatalog, parseCatalogQuery, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import type { RequestContext } from '../core/routes';
import { matchFilters } from '../search/plan/description';
import { matchAll } from '../search/terms';
import { matchFilterTerms } from './filterTerms';
import { LISTING_COLUMNS, VISIBLE_LISTINGS } from './queries';

/** `$6` and `$7` are the ends of the budget. A NULL end of either range is unbounded. */
export const LISTING_CATALOG: Catalog = {
  searchTable: 'listing_search',
  order: NEWEST_FIRST,
  itemQuery: `SELECT ${LISTING_COLUMNS} FROM ${VISIBLE_LISTINGS}
    WHERE l.id = hit.id AND int4range(l.rate_min, l.rate_max, '[]') && int4range($6, $7, '[]')`,
};

export function listListings(
  context: UserContext,
  input: ListingFilters & PageInput,
): Promise<Page<Listing>> {
  const { cursor, budgetMin, budgetMax } = input;
  const request = { catalog: LISTING_CATALOG, cursor, itemValues: [budgetMin, budgetMax] };
  return browseCatalog(context, request, input, [matchFilterTerms(input)]);
}

export async function searchListings(
  context: RequestContext,
  input: SearchInput,
): Promise<CatalogSearchPage<Listing>> {
  const query = await parseCatalogQuery(context, input);
  const { rateMin: budgetMin, rateMax: budgetMax, currency } = query.budget?.value ?? {};
  const budgetConditions = query.budget ? [matchFilterTerms({ budgetMin, budgetMax, currency })] : [];
  const request = { catalog: LISTING_CATALOG, cursor: input.cursor, itemValues: [budgetMin, budgetMax] };
  return searchCatalog(context, request, query, matchAll([matchFilters(input), ...budgetConditions]));
}
