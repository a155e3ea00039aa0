/** A document is a set of terms; the prefix says what each one means. */
const TERM_PREFIXES = {
  word: 'w:',
  nameWord: 'n:',
  namePrefix: 'p:',
  hashtag: '#',
  handle: '@',
  instagramHandle: 'i@',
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
} as const;

export type TermType = keyof typeof TERM_PREFIXES;

/** The text of a PostgreSQL `tsquery`. */
export type TermQuery = string;

export function buildTerm(type: TermType, ...values: string[]): string {
  return TERM_PREFIXES[type] + values.join('/');
}

export function removeHandleSeparators(handle: string): string {
  return handle.replace(/[._]/g, '');
}

export function matchTerm(type: TermType, ...values: string[]): TermQuery {
  return `'${buildTerm(type, ...values).replace(/['\\]/g, '$&$&')}'`;
}

export function matchTermPrefix(type: TermType, prefix: string): TermQuery {
  return `${matchTerm(type, prefix)}:*`;
}

export function matchAll(queries: TermQuery[]): TermQuery {
  return queries.join('&');
}

export function matchAny(queries: TermQuery[]): TermQuery {
  return queries.length === 1 ? queries.join('') : `(${queries.join('|')})`;
}
