import { normalizeHashtag } from '@crewfolk/contract/hashtags';
import type { SearchNotice } from '@crewfolk/contract/search';
import { queryRows, type Queryable } from '../core/database';
import { buildTerm, buildTerms } from './terms';
import { countEdits, listSingleEdits } from './text/spelling';
import type { ParsedQuery } from './understanding/query';

const SUGGESTION_COUNT = 8;
const HASHTAG_ALPHABET = 'abcdefghijklmnopqrstuvwxyz_';
const MAX_CORRECTED_HASHTAG_COUNT = 3;
const MIN_HASHTAG_STEM_LENGTH = 4;

export async function suggestHashtags(db: Queryable, prefix: string): Promise<string[]> {
  const rows = await queryRows<{ hashtag: string }>(
    db,
    'SELECT substr(term, 2) AS hashtag FROM list_completions($1, $2)',
    [buildTerm('hashtag', normalizeHashtag(prefix)), SUGGESTION_COUNT],
  );
  return rows.map(({ hashtag }) => hashtag);
}

/** Returns the hashtag in use that is fewest edits away: itself, a slip, a longer one or its own start. */
async function findNearestHashtag(db: Queryable, hashtag: string): Promise<string | undefined> {
  const stems = Array.from(hashtag, (_letter, index) => hashtag.slice(0, index)).slice(
    MIN_HASHTAG_STEM_LENGTH,
  );
  const rows = await queryRows<{ hashtag: string }>(
    db,
    `SELECT substr(term, 2) AS hashtag FROM (
       SELECT * FROM search_vocabulary WHERE term = ANY($1) UNION SELECT * FROM list_completions($2, 1)) candidate
     ORDER BY document_count DESC, term`,
    [
      buildTerms('hashtag', [hashtag, ...stems, ...listSingleEdits(hashtag, HASHTAG_ALPHABET)]),
      buildTerm('hashtag', hashtag),
    ],
  );
  return rows
    .map((row) => row.hashtag)
    .sort((first, second) => countEdits(hashtag, first) - countEdits(hashtag, second))[0];
}

/** Offers the query with its first unused hashtag replaced by the nearest one in use. */
export async function suggestHashtagQuery(
  db: Queryable,
  { text, hashtags }: ParsedQuery,
): Promise<Partial<SearchNotice>> {
  if (hashtags.length > MAX_CORRECTED_HASHTAG_COUNT) return {};
  for (const { value, start, end } of hashtags) {
    const nearest = await findNearestHashtag(db, value);
    if (!nearest || nearest === value) continue;
    const label = `#${nearest}`;
    return { action: { type: 'search', label, query: text.slice(0, start) + label + text.slice(end) } };
  }
  return {};
}
