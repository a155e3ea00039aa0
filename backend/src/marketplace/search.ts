import type { CatalogSearchPage } from '@crewfolk/contract/catalog';
import { LISTING_KIND_LABELS, type Listing, type ListingFilters } from '@crewfolk/contract/marketplace';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import { NEWEST_FIRST, type Catalog } from '../catalog/catalog';
import { browseCatalog, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import { matchAny, matchTerm, type TermQuery } from '../search/analyser/terms';
import { LISTING_COLUMNS, VISIBLE_LISTINGS } from './queries';
import { listBudgetFlags } from './rateFlags';

/** `$6` and `$7` are the ends of the budget. A NULL end of either range is unbounded. */
export const LISTING_CATALOG: Catalog = {
  searchTable: 'listing_search',
  order: NEWEST_FIRST,
  itemQuery: `SELECT ${LISTING_COLUMNS} FROM ${VISIBLE_LISTINGS}
    WHERE l.id = hit.id AND int4range(l.rate_min, l.rate_max, '[]') && int4range($6, $7, '[]')`,
};

const matchFlag = (flag: string): TermQuery => matchTerm('flag', flag);

export function listListings(
  context: UserContext,
  input: ListingFilters & PageInput,
): Promise<Page<Listing>> {
  const { cursor, kind, remote, budgetMin, budgetMax } = input;
  const kinds = kind ? [kind] : Object.keys(LISTING_KIND_LABELS);
  const conditions = [matchAny(kinds.map(matchFlag)), ...listBudgetFlags(input).map(matchFlag)];
  if (remote) conditions.push(matchFlag('remote'));
  const request = { catalog: LISTING_CATALOG, cursor, itemValues: [budgetMin, budgetMax] };
  return browseCatalog(context, request, input, conditions);
}

export function searchListings(
  context: UserContext,
  input: SearchInput,
): Promise<CatalogSearchPage<Listing>> {
  const request = { catalog: LISTING_CATALOG, cursor: input.cursor, itemValues: [null, null] };
  return searchCatalog(context, request, input);
}
