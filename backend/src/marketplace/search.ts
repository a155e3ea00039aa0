import type { CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { Listing, ListingFilters } from '@crewfolk/contract/marketplace';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { Catalog, CatalogRequest } from '../catalog/query';
import { browseCatalog, parseCatalogQuery, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import type { RequestContext } from '../core/routes';
import { LISTING_COLUMNS, VISIBLE_LISTINGS } from './queries';

const LISTING_CATALOG: Catalog = {
  searchTable: 'listing_search',
  order: 'newestFirst',
  filterSql: `($7::text IS NULL OR kind = $7) AND (NOT $8 OR is_remote)
    AND (build_rate_range($9, $10) IS NULL OR (rates && build_rate_range($9, $10) AND currency = $11))`,
  itemsQuery: `SELECT ${LISTING_COLUMNS} FROM ${VISIBLE_LISTINGS} WHERE l.id = ANY($2) AND l.status = 'open'`,
};

function buildListingRequest(input: ListingFilters & PageInput): CatalogRequest {
  const { cursor, kind, remote = false, budgetMin, budgetMax, currency } = input;
  return { catalog: LISTING_CATALOG, cursor, filterValues: [kind, remote, budgetMin, budgetMax, currency] };
}

export function listListings(
  context: UserContext,
  input: ListingFilters & PageInput,
): Promise<Page<Listing>> {
  return browseCatalog(context, buildListingRequest(input), input);
}

export async function searchListings(
  context: RequestContext,
  input: SearchInput,
): Promise<CatalogSearchPage<Listing>> {
  const query = await parseCatalogQuery(context, input);
  const { rateMin: budgetMin, rateMax: budgetMax, currency } = query.budget?.value ?? {};
  const request = buildListingRequest({ cursor: input.cursor, budgetMin, budgetMax, currency });
  return searchCatalog(context, request, query, input);
}
