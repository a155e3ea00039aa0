import { normalizeHashtag } from '@crewfolk/contract/hashtags';
import { queryRows, type Queryable } from '../core/database';
import { buildTerm } from './analyser/terms';

export async function suggestHashtags(db: Queryable, prefix: string, limit: number): Promise<string[]> {
  const rows = await queryRows<{ hashtag: string }>(
    db,
    'SELECT substr(term, 2) AS hashtag FROM list_completions($1, $2)',
    [buildTerm('hashtag', normalizeHashtag(prefix)), limit],
  );
  return rows.map(({ hashtag }) => hashtag);
}
