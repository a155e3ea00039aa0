import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { HostedEvent } from '@crewfolk/contract/events';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import { SOONEST_FIRST, type Catalog } from '../catalog/catalog';
import { browseCatalog, parseCatalogQuery, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import type { RequestContext } from '../core/routes';
import { matchFilters } from '../search/plan/description';
import { buildTerm } from '../search/terms';
import { EVENT_COLUMNS, VISIBLE_EVENTS } from './queries';

/** Every event has this search flag, so that a list without filters has a term to look up. */
export const EVENT_FLAG = 'event';

// An event that has started stays in the search table for up to an hour.
export const EVENT_CATALOG: Catalog = {
  searchTable: 'event_search',
  order: SOONEST_FIRST,
  itemQuery: `SELECT ${EVENT_COLUMNS} FROM ${VISIBLE_EVENTS} WHERE e.id = hit.id AND e.starts_at > now()`,
};

export function listUpcomingEvents(
  context: UserContext,
  input: CatalogFilters & PageInput,
): Promise<Page<HostedEvent>> {
  const request = { catalog: EVENT_CATALOG, cursor: input.cursor };
  return browseCatalog(context, request, input, [buildTerm('flag', EVENT_FLAG)]);
}

export async function searchEvents(
  context: RequestContext,
  input: SearchInput,
): Promise<CatalogSearchPage<HostedEvent>> {
  // Events have no rates.
  const query = { ...(await parseCatalogQuery(context, input)), budget: null };
  return searchCatalog(context, { catalog: EVENT_CATALOG, cursor: input.cursor }, query, matchFilters(input));
}
