/** A document is a set of terms; the prefix says what each one means. */
const TERM_PREFIXES = {
  word: 'w:',
  nameWord: 'n:',
  namePrefix: 'p:',
  /** The phonetic key of a word of the name, and that key's consonant classes. */
  nameSound: 's:',
  nameConsonants: 'sc:',
  genre: 'g:',
  hashtag: '#',
  handle: '@',
  instagramHandle: 'i@',
  /** The start of either handle, short of its last character. */
  handlePrefix: 'hp:',
  /** Either handle without its dots and underscores, if it has any. */
  joinedHandle: 'j@',
  instagramPost: 'ip:',
  /** The document's subject practises the craft. */
  craft: 'c:',
  /** The subject calls themself by a name of the craft, rather than only naming its topic or discipline. */
  namedCraft: 'cn:',
  /** The subject's own phrase for a craft that they practise: "dop" rather than "cinematographer". */
  craftPhrase: 'cp:',
  /** The craft appears in the text, whether or not the subject practises it. */
  craftMention: 'm:',
  /** A place of the city field, or one that contains it. */
  place: 'in:',
  /** A word of the city field, which finds places that the gazetteer lacks. */
  townWord: 'l:',
  /** A craft and a city together, which saves intersecting two long lists. */
  craftInCity: 'x:',
  discipline: 'd:',
  flag: 'f:',
  /** An active user's follower count, in powers of two. A trigger maintains it. */
  popularity: 'pop:',
} as const;

export type TermType = keyof typeof TERM_PREFIXES;

/** A term, or queries combined with the `tsquery` operators AND, OR and AND NOT. */
export type TermQuery =
  | string
  | { operator: '&' | '|'; operands: TermQuery[] }
  | { operator: '&!'; operands: [TermQuery, TermQuery] };

/** An AND of no operands, which every document matches. */
export const MATCH_EVERYTHING: TermQuery = { operator: '&', operands: [] };

export function buildTerm(type: TermType, ...values: string[]): string {
  return TERM_PREFIXES[type] + values.join('/');
}

export function buildTerms(type: TermType, values: readonly string[]): string[] {
  return values.map((value) => TERM_PREFIXES[type] + value);
}

export function removeHandleSeparators(handle: string): string {
  return handle.replace(/[._]/g, '');
}

function combineQueries(operator: '&' | '|', operands: TermQuery[]): TermQuery {
  const [firstOperand] = operands;
  return firstOperand && operands.length === 1 ? firstOperand : { operator, operands };
}

export function matchAll(queries: TermQuery[]): TermQuery {
  const operands = queries.filter((query) => query !== MATCH_EVERYTHING);
  return operands.length > 0 ? combineQueries('&', operands) : MATCH_EVERYTHING;
}

export function matchAny(queries: TermQuery[]): TermQuery {
  return combineQueries('|', queries);
}

export function matchExcept(query: TermQuery, excludedQuery: TermQuery): TermQuery {
  return { operator: '&!', operands: [query, excludedQuery] };
}

export function listTerms(queries: TermQuery[]): string[] {
  // A set's iteration reaches what is added to it, and visits a subquery that steps share only once.
  const subqueries = new Set(queries);
  const terms: string[] = [];
  for (const query of subqueries) {
    if (typeof query === 'string') terms.push(query);
    else for (const operand of query.operands) subqueries.add(operand);
  }
  return terms;
}

/** Returns the text of the equivalent PostgreSQL `tsquery`. */
export function formatTsquery(query: TermQuery): string {
  if (typeof query === 'string') return `'${query.replace(/['\\]/g, '$&$&')}'`;
  // A tsquery has no constants, and no document has a term without a prefix.
  if (query.operands.length === 0) return query.operator === '&' ? '!none' : 'none';
  return `(${query.operands.map(formatTsquery).join(query.operator)})`;
}
