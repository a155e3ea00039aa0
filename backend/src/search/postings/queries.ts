import { queryRow, queryRows, type Queryable } from '../../core/database';

export interface PostingChange {
  profileNumber: number;
  addedTerms: string[];
  removedTerms: string[];
}

interface PostingUpdate {
  lastChangeId: string;
  /** In commit order. Empty if the log no longer holds the change that they should follow. */
  changes: PostingChange[];
  chunks: { term: string; profileNumbers: number[] }[];
}

const UPDATE_QUERY = `
  SELECT id AS "lastChangeId",
    to_json(ARRAY(
      SELECT json_build_object('profileNumber', profile_number, 'addedTerms', added_terms, 'removedTerms', removed_terms)
      FROM posting_changes WHERE sequence_number > (SELECT sequence_number FROM posting_changes WHERE id = $1)
      ORDER BY sequence_number)) AS changes,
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
  return queryRow(db, UPDATE_QUERY, [changeId, terms]);
}

/** Returns the terms whose lists have several chunks, longest first. */
export async function listFrequentTerms(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ term: string }>(
    db,
    'SELECT term FROM posting_chunks WHERE chunk_start > 0 GROUP BY term ORDER BY count(*) DESC',
  );
  return rows.map(({ term }) => term);
}
