import { normalizeHashtag } from '@crewfolk/contract/hashtags';
import { queryRows, type Queryable } from '../core/database';
import { buildTerm } from './analyser/terms';

const POPULAR_QUERY = `SELECT substr(term, 2) AS hashtag FROM search_vocabulary
  WHERE term LIKE '#%' ORDER BY document_count DESC LIMIT $1`;

// Walks the hashtags with the same first letter, most used first.
const PREFIX_QUERY = `SELECT substr(term, 2) AS hashtag FROM search_vocabulary
  WHERE term LIKE '#%' AND left(term, 2) = left($2, 2) AND starts_with(term, $2)
  ORDER BY document_count DESC LIMIT $1`;

export async function suggestHashtags(db: Queryable, prefix: string, limit: number): Promise<string[]> {
  const hashtagPrefix = normalizeHashtag(prefix);
  const rows = hashtagPrefix
    ? await queryRows<{ hashtag: string }>(db, PREFIX_QUERY, [limit, buildTerm('hashtag', hashtagPrefix)])
    : await queryRows<{ hashtag: string }>(db, POPULAR_QUERY, [limit]);
  return rows.map(({ hashtag }) => hashtag);
}
