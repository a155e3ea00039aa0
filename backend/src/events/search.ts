import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { HostedEvent } from '@crewfolk/contract/events';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { Catalog } from '../catalog/query';
import { browseCatalog, parseCatalogQuery, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import type { RequestContext } from '../core/routes';
import { EVENT_COLUMNS, VISIBLE_EVENTS } from './queries';

const EVENT_CATALOG: Catalog = {
  searchTable: 'event_search',
  order: 'soonestFirst',
  filterSql: 'sort_at > now()',
  itemsQuery: `SELECT ${EVENT_COLUMNS} FROM ${VISIBLE_EVENTS}
    WHERE e.id = ANY($2) AND e.status = 'scheduled' AND e.starts_at > now()`,
};

export function listUpcomingEvents(
  context: UserContext,
  input: CatalogFilters & PageInput,
): Promise<Page<HostedEvent>> {
  return browseCatalog(context, { catalog: EVENT_CATALOG, cursor: input.cursor }, input);
}

export async function searchEvents(
  context: RequestContext,
  input: SearchInput,
): Promise<CatalogSearchPage<HostedEvent>> {
  // Events have no rates.
  const query = { ...(await parseCatalogQuery(context, input)), budget: null };
  return searchCatalog(context, { catalog: EVENT_CATALOG, cursor: input.cursor }, query, input);
}
