import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { HostedEvent } from '@crewfolk/contract/events';
import type { Page, PageInput } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { Catalog } from '../catalog/query';
import { browseCatalog, parseCatalogQuery, searchCatalog } from '../catalog/search';
import type { UserContext } from '../core/context';
import type { RequestContext } from '../core/routes';
import { addTimeZoneLabel } from './cityTimeZones';
import { EVENT_COLUMNS, VISIBLE_EVENTS, type EventRow } from './queries';

const EVENT_CATALOG: Catalog = {
  searchTable: 'event_search',
  order: 'soonestFirst',
  filterSql: 'sort_at > now()',
  itemsQuery: `SELECT ${EVENT_COLUMNS} FROM ${VISIBLE_EVENTS}
    WHERE e.id = ANY($2) AND e.status = 'scheduled' AND e.starts_at > now()`,
};

export async function listUpcomingEvents(
  context: UserContext,
  input: CatalogFilters & PageInput,
): Promise<Page<HostedEvent>> {
  const page = await browseCatalog<EventRow>(
    context,
    { catalog: EVENT_CATALOG, cursor: input.cursor },
    input,
  );
  return { ...page, items: page.items.map(addTimeZoneLabel) };
}

export async function searchEvents(
  context: RequestContext,
  input: SearchInput,
): Promise<CatalogSearchPage<HostedEvent>> {
  // Events have no rates.
  const query = { ...(await parseCatalogQuery(context, input)), budget: null };
  const request = { catalog: EVENT_CATALOG, cursor: input.cursor };
  const page = await searchCatalog<EventRow>(context, request, query, input);
  return { ...page, items: page.items.map(addTimeZoneLabel) };
}
