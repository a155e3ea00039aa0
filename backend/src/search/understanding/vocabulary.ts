import { queryRows, type Queryable } from '../../core/database';
import { isPlausibleTypo } from '../text/spelling';

/** What the indexed documents say about one word of a query. */
export interface WordInfo {
  /** Indexed words with the same stem: "video" and "videos". */
  forms: string[];
  /** Indexed words that start with it; only for the query's last word. */
  completions: string[];
  /** Indexed words one typo away. */
  corrections: string[];
  documentCount: number;
  /** How many documents have it in their city field. */
  townCount: number;
  /** No document uses it, or a completion or correction is far more common. */
  mayBeMisspelled: boolean;
}

export type WordInfos = ReadonlyMap<string, WordInfo>;

interface Candidate {
  typedWord: string;
  relation: 'form' | 'town' | 'completion' | 'correction';
  word: string;
  documentCount: number;
}

// A word this common is taken as typed, and alternatives are not looked up.
const TRUSTED_DOCUMENT_COUNT = 50;
const MISSPELLING_COUNT_RATIO = 50;

const CANDIDATES_QUERY = `
  SELECT typed.word AS "typedWord", candidate.relation, substr(candidate.term, 3) AS word,
    candidate.document_count AS "documentCount"
  FROM unnest($1::text[] COLLATE "C") AS typed(word)
  CROSS JOIN LATERAL (
    SELECT coalesce(max(document_count), 0) < ${TRUSTED_DOCUMENT_COUNT} AS is_rare
    FROM search_vocabulary WHERE term = 'w:' || typed.word
  ) own
  CROSS JOIN LATERAL (
    (SELECT 'form' AS relation, term, document_count FROM search_vocabulary
     WHERE term LIKE 'w:%' AND get_stem(substr(term, 3)) = get_stem(typed.word))
    UNION ALL
    (SELECT 'town', term, document_count FROM search_vocabulary WHERE term = 'l:' || typed.word)
    UNION ALL
    (SELECT 'completion', term, document_count FROM list_completions('w:' || $2, 8)
     WHERE own.is_rare AND typed.word = $2 AND term <> 'w:' || $2)
    UNION ALL
    (SELECT 'correction', term, document_count FROM search_vocabulary
     WHERE own.is_rare AND char_length(typed.word) >= 4 AND term LIKE 'w:%'
       AND list_deletions(substr(term, 3)) && list_deletions(typed.word)
     ORDER BY document_count DESC, term LIMIT 8)
  ) candidate`;

function buildWordInfo(typedWord: string, candidates: Candidate[]): WordInfo {
  const listRelated = (relation: Candidate['relation']): Candidate[] =>
    candidates.filter((candidate) => candidate.typedWord === typedWord && candidate.relation === relation);
  const sumCounts = (items: Candidate[]): number => items.reduce((sum, item) => sum + item.documentCount, 0);

  const forms = listRelated('form');
  const completions = listRelated('completion');
  const corrections = listRelated('correction').filter(
    ({ word }) => word !== typedWord && isPlausibleTypo(typedWord, word),
  );
  const documentCount = sumCounts(forms);
  const alternativeCount = sumCounts([...completions, ...corrections]);
  return {
    forms: forms.map(({ word }) => word).sort(),
    completions: completions.map(({ word }) => word),
    corrections: corrections.map(({ word }) => word),
    documentCount: documentCount || alternativeCount,
    townCount: sumCounts(listRelated('town')),
    mayBeMisspelled: documentCount * MISSPELLING_COUNT_RATIO <= alternativeCount,
  };
}

/** Looks up all of `words` in one query. `prefixWord` is the one that may be unfinished. */
export async function lookUpWords(
  db: Queryable,
  words: string[],
  prefixWord: string | null,
): Promise<WordInfos> {
  const distinctWords = [...new Set(words)];
  const candidates =
    words.length > 0 ? await queryRows<Candidate>(db, CANDIDATES_QUERY, [distinctWords, prefixWord]) : [];
  return new Map(distinctWords.map((word) => [word, buildWordInfo(word, candidates)]));
}
