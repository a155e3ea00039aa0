import Joi from 'joi';
import { disciplineSchema, type Discipline } from './disciplines';
import type { LinkedPost } from './instagram';
import { findLinks } from './instagram/links';
import { locateMentions } from './mentions';
import type { PersonCard, RelatedPerson } from './people';
import { citySchema } from './profiles';
import { defineRoute, defineSessionRoute, type NoInput, type Page, type PageInput } from './route';
import type { CardSample } from './samples';
import { buildTextSchema, pageFields } from './schemas';
import { countCharacters } from './text';

// The length of Instagram's longest caption.
const MAX_QUERY_LENGTH = 2200;
// Proxies commonly refuse a request line of over 8 KB.
const MAX_ENCODED_QUERY_LENGTH = 7000;
const MAX_SHORTENED_LINK_COUNT = 3;

export const NO_CREATORS_MESSAGE = 'No creators match. Try fewer words or a broader hashtag.';

/** Hard limits, unlike what is read from the query text, which only ranks. */
export interface SearchFilters {
  discipline?: Discipline;
  city?: string | null;
  instagram?: boolean;
}

export interface SearchInput extends SearchFilters, PageInput {
  q?: string;
}

export interface PeopleSearchInput extends SearchInput {
  /** Asks for a page of fewer people than usual. A crew ignores it. */
  limit?: number;
}

/** A craft, place, budget, hashtag or handle recognized in the query. */
export interface QueryChip {
  label: string;
  /** The query text with this part removed. */
  remainingQuery: string;
}

/** A way out of a search that found less than it could. */
export type SearchAction =
  { type: 'addCity' } | { type: 'clearFilters' } | { type: 'search'; label: string; query: string };

export interface SearchNotice {
  /** Without items, it replaces the usual "no results" text. With items, it is a note to show above them. */
  message: string | null;
  action?: SearchAction;
}

export interface SearchPage<Item> extends Page<Item>, SearchNotice {
  chips: QueryChip[];
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Consecutive results with the same `title` appear under one heading. */
export interface ResultSection {
  title: string;
  /** The query that "More" runs, in a search for several crafts. */
  moreQuery: string | null;
}

export type MatchedField = 'handle' | 'instagramHandle' | 'city';

export interface PersonResult extends PersonCard {
  section: ResultSection | null;
  /** Set in a crew, where one person can appear in several sections. */
  key?: string;
  matches: { displayName: TextRange[]; bio: TextRange[]; hashtags: string[]; fields: MatchedField[] };
}

export interface PeoplePage extends SearchPage<PersonResult> {
  /** The first post that the query links to. */
  post?: LinkedPost;
  /** The handles in the query, or in that post, that no member whom the searcher can see lists. */
  unlistedHandles?: string[];
}

/** The title of the section of people whom a post's caption mentions. */
export const CREDITS_HEADING = 'Credited in the caption';

/** The label of a request whose sender found its addressee by an Instagram link or handle. */
export const INSTAGRAM_SEARCH_LABEL = 'Instagram';

export const NO_MATCHES: PersonResult['matches'] = { displayName: [], bio: [], hashtags: [], fields: [] };

/** What Search shows before anything is typed. */
export interface SearchStartData {
  /** People, nearest first. */
  items: PersonCard[];
  /** The searcher's city, if `items` are near it. */
  nearbyCity: string | null;
  /** Queries that each find one of `items`. */
  examples: string[];
  /** The newest sample of each of the people whom the searcher follows. */
  newWork: { person: RelatedPerson; sample: CardSample }[];
}

export interface Suggestions {
  items: string[];
}

export const searchTextSchema = buildTextSchema('A search', {
  minLength: 0,
  maxLength: MAX_QUERY_LENGTH,
  isMultiline: true,
});

/** Reduces an overlong paste, such as embed code or a long caption, to its Instagram links and @handles. */
export function shortenSearchText(text: string): string {
  const query = text.replace(/[^\S\n]+/g, ' ').trim();
  const encodedLength = new URLSearchParams({ query }).toString().length;
  if (countCharacters(query) <= MAX_QUERY_LENGTH && encodedLength <= MAX_ENCODED_QUERY_LENGTH) return query;
  const links = findLinks(query).filter(({ type }) => type !== 'not_instagram');
  const references = [
    ...links.slice(0, MAX_SHORTENED_LINK_COUNT).map(({ source }) => source),
    ...locateMentions(query).map(({ handle }) => `@${handle}`),
  ];
  return references.join(' ') || query;
}

export const searchFields = {
  ...pageFields,
  q: searchTextSchema,
  discipline: disciplineSchema.empty(''),
  city: citySchema,
  instagram: Joi.boolean().truthy('1').falsy('0').empty(''),
};

const prefixFields = { prefix: buildTextSchema('Prefix', { minLength: 0, maxLength: 80 }).default('') };

export const searchRoutes = {
  searchPeople: defineRoute<PeopleSearchInput, PeoplePage>('get', '/search/people', {
    ...searchFields,
    limit: Joi.number().integer().min(1).empty(''),
  }),
  getStart: defineRoute<NoInput, SearchStartData>('get', '/search/start', {}),
  /** An empty prefix returns the most used hashtags. */
  suggestHashtags: defineRoute<{ prefix: string }, Suggestions>('get', '/search/hashtags', prefixFields),
  suggestCities: defineSessionRoute<{ prefix: string }, Suggestions>('get', '/search/cities', prefixFields),
};
