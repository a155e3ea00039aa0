import type { EventInput } from '@crewfolk/contract/events';
import { writeCatalogEntry } from '../catalog/entries';
import { listCatalogTerms } from '../catalog/terms';
import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import type { SearchIndex } from '../search/indexing/reindex';
import { buildTerm } from '../search/terms';
import { EVENT_CATALOG, EVENT_FLAG } from './search';

type IndexedEvent = Pick<EventInput, 'title' | 'description' | 'venue' | 'city' | 'startsAt'>;

export function listEventTerms({ title, description, venue, city }: IndexedEvent): string[] {
  return [
    ...listCatalogTerms({ title, description: `${description}\n${venue}`, city }),
    // As a word too, so that "events in Pune" matches in full.
    buildTerm('word', EVENT_FLAG),
    buildTerm('flag', EVENT_FLAG),
  ];
}

/** Rewrites the search terms of an upcoming event. `cancel_event` and the band job remove them. */
export async function indexEvent(tx: Transaction, id: string): Promise<void> {
  const event = await queryOptionalRow<IndexedEvent>(
    tx,
    `SELECT title, description, venue, city, starts_at AS "startsAt" FROM events
     WHERE id = $1 AND status = 'scheduled' AND starts_at > now() FOR NO KEY UPDATE`,
    [id],
  );
  if (event)
    await writeCatalogEntry(tx, EVENT_CATALOG, { id, sortAt: event.startsAt, terms: listEventTerms(event) });
  else await executeSql(tx, 'DELETE FROM event_search WHERE id = $1', [id]);
}

export const EVENT_INDEX: SearchIndex = {
  termsTable: 'event_search',
  sourceTable: 'events',
  keyColumn: 'id',
  indexRow: indexEvent,
};
