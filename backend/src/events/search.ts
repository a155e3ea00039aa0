import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { HostedEvent } from '@crewfolk/contract/events';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import { SOONEST_FIRST, type Catalog } from '../catalog/catalog';
import { browseCatalog, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import { buildTerm } from '../search/analyser/terms';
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

export function searchEvents(
  context: UserContext,
  input: SearchInput,
): Promise<CatalogSearchPage<HostedEvent>> {
  return searchCatalog(context, { catalog: EVENT_CATALOG, cursor: input.cursor }, input);
}
