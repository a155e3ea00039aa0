/** A document is a set of terms; the prefix says what each one means. */
const TERM_PREFIXES = {
  word: 'w:',
  nameWord: 'n:',
  namePrefix: 'p:',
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
  city: 'in:',
  /** A word of the city field, which finds towns that the city table lacks. */
  townWord: 'l:',
  /** A craft and a city together, which saves intersecting two long lists. */
  craftInCity: 'x:',
  /** The same for a craft and a town word. */
  craftInTown: 'xl:',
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

export function buildTerm(type: TermType, ...values: string[]): string {
  return TERM_PREFIXES[type] + values.join('/');
}

export function removeHandleSeparators(handle: string): string {
  return handle.replace(/[._]/g, '');
}

function combineQueries(operator: '&' | '|', operands: TermQuery[]): TermQuery {
  const [firstOperand] = operands;
  return firstOperand && operands.length === 1 ? firstOperand : { operator, operands };
}

export function matchAll(queries: TermQuery[]): TermQuery {
  return combineQueries('&', queries);
}

export function matchAny(queries: TermQuery[]): TermQuery {
  return combineQueries('|', queries);
}

export function matchExcept(query: TermQuery, excludedQuery: TermQuery): TermQuery {
  return { operator: '&!', operands: [query, excludedQuery] };
}

/** Adds every term of `queries` to `terms`, and returns it. */
export function collectTerms(queries: TermQuery[], terms = new Set<string>()): Set<string> {
  for (const query of queries) {
    if (typeof query === 'string') terms.add(query);
    else collectTerms(query.operands, terms);
  }
  return terms;
}

/** Returns the text of the equivalent PostgreSQL `tsquery`. */
export function formatTsquery(query: TermQuery): string {
  return typeof query === 'string'
    ? `'${query.replace(/['\\]/g, '$&$&')}'`
    : `(${query.operands.map(formatTsquery).join(query.operator)})`;
}
