import type { EventInput } from '@crewfolk/contract/events';
import { listCatalogTerms } from '../catalog/terms';
import { buildBatchDeleteSql } from '../core/batchDelete';
import { executeInBatches, executeSql, queryOptionalRow, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { ANALYSER_VERSION, type SearchIndex } from '../search/indexing/reindex';
import { buildTerm } from '../search/terms';

type IndexedEvent = Pick<EventInput, 'title' | 'description' | 'disciplines' | 'venue' | 'city'>;

const UPSERT_ENTRY = `
  INSERT INTO event_search (id, sort_at, profile_number, terms, analyser_version)
  SELECT e.id, e.starts_at, u.profile_number, array_to_tsvector($2), $3
  FROM events e JOIN users u ON u.id = e.host_id WHERE e.id = $1
  ON CONFLICT (id) DO UPDATE SET sort_at = excluded.sort_at, terms = excluded.terms, analyser_version = $3`;

export function listEventTerms({ title, description, disciplines, venue, city }: IndexedEvent): string[] {
  return [
    ...listCatalogTerms({ title, description: `${description}\n${venue}`, disciplines, city }),
    // So that "events in Pune" matches in full.
    buildTerm('word', 'event'),
  ];
}

/** Rewrites the search terms of an upcoming event. `cancel_event` and `unindexStartedEventsJob` remove them. */
export async function indexEvent(tx: Transaction, id: string): Promise<void> {
  const event = await queryOptionalRow<IndexedEvent>(
    tx,
    `SELECT title, description, disciplines, venue, city FROM events
     WHERE id = $1 AND status = 'scheduled' AND starts_at > now() FOR NO KEY UPDATE`,
    [id],
  );
  if (event) await executeSql(tx, UPSERT_ENTRY, [id, listEventTerms(event), ANALYSER_VERSION]);
  else await executeSql(tx, 'DELETE FROM event_search WHERE id = $1', [id]);
}

/** Searches skip started events anyway; this takes their words and hashtags out of the vocabulary. */
export const unindexStartedEventsJob: Job<unknown> = {
  name: 'unindex_started_events',
  schedule: '*/10 * * * *',
  run: ({ db }) => executeInBatches(db, buildBatchDeleteSql('event_search', 'sort_at <= now()')),
};

export const EVENT_INDEX: SearchIndex = {
  termsTable: 'event_search',
  sourceTable: 'events',
  keyColumn: 'id',
  indexRow: indexEvent,
};
