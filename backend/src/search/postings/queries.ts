import { queryRow, queryRows, type Queryable } from '../../core/database';

interface PostingChange {
  id: string;
  profileNumber: number;
  addedTerms: string[];
  removedTerms: string[];
}

export interface PostingUpdate {
  lastChangeId: string;
  /** The next changes, in commit order. Empty if the log no longer holds the change that they should follow. */
  changes: PostingChange[];
  chunks: { term: string; profileNumbers: number[] }[];
}

// Bounds the memory and the event-loop time that one response takes.
const MAX_CHANGE_COUNT = 100;
// Every search on the server waits for this statement, so it must not hang.
const RESPONSE_TIMEOUT_MS = 20_000;

const UPDATE_QUERY = `
  SELECT id AS "lastChangeId",
    to_json(ARRAY(
      SELECT json_build_object(
        'id', id, 'profileNumber', profile_number, 'addedTerms', added_terms, 'removedTerms', removed_terms)
      FROM posting_changes WHERE sequence_number > (SELECT sequence_number FROM posting_changes WHERE id = $1)
      ORDER BY sequence_number LIMIT ${MAX_CHANGE_COUNT})) AS changes,
    to_json(ARRAY(
      SELECT json_build_object('term', term, 'profileNumbers', profile_numbers)
      FROM posting_chunks WHERE term = ANY($2))) AS chunks
  FROM posting_changes ORDER BY sequence_number DESC LIMIT 1`;

/** Reads the changes after `changeId` and the lists of `terms` from one snapshot, so the two agree. */
export function queryPostingUpdate(
  db: Queryable,
  changeId: string | null,
  terms: string[],
): Promise<PostingUpdate> {
  return queryRow(db, UPDATE_QUERY, [changeId, terms], { responseTimeoutMs: RESPONSE_TIMEOUT_MS });
}

/** Returns the terms whose lists have several chunks, longest first. */
export async function listFrequentTerms(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ term: string }>(
    db,
    'SELECT term FROM posting_chunks WHERE chunk_start > 0 GROUP BY term ORDER BY count(*) DESC',
  );
  return rows.map(({ term }) => term);
}

/** Returns those of `terms` that some profile has. It bypasses the cache, which so many misses would flush. */
export async function filterIndexedTerms(db: Queryable, terms: string[]): Promise<string[]> {
  const rows = await queryRows<{ term: string }>(
    db,
    'SELECT DISTINCT term FROM posting_chunks WHERE term = ANY($1)',
    [terms],
  );
  return rows.map(({ term }) => term);
}
