import type { LinkedPost } from '@crewfolk/contract/instagram';
import type { Link } from '@crewfolk/contract/instagram/links';
import type { RateRange } from '@crewfolk/contract/rates';
import type { TextRange } from '@crewfolk/contract/search';
import { normalizeTypedText } from '@crewfolk/contract/text';
import type { Queryable } from '../../core/database';
import { parseCityField } from '../lexicon/cityField';
import { parseHashtag } from '../lexicon/compoundHashtags';
import type { Place } from '../lexicon/gazetteer';
import { isEnglishWord } from '../text/english';
import { blankRanges, extractReferences, findBareHandle } from '../text/references';
import { tokenizeText, type Located, type Token } from '../text/tokens';
import { findBudgets } from './budget';
import { parseDescription, type Description } from './description';
import { findExampleHandles } from './examples';

export interface ParsedQuery extends Description {
  /** The normalized query; every offset refers to it. */
  text: string;
  links: Link[];
  /** What is known of the first post among `links`. */
  post?: LinkedPost;
  hashtags: Located<string>[];
  handles: Located<string>[];
  /** The handle, with or without "@", that was typed rather than pasted, and so may be unfinished or misspelt. */
  typedHandle: string | null;
  /** The handles of "like @x". */
  exampleHandles: Located<string>[];
  budget: { value: RateRange; ranges: TextRange[] } | null;
  /** The places of the searcher's city field. */
  homePlaces: Place[];
  /** Every word of the prose, for matching a name. */
  words: string[];
}

const MAX_TOKEN_COUNT = 120;
const MIN_MODIFIER_LENGTH = 4;
// In words and handles.
const MIN_CAPTION_LENGTH = 12;

/** Splits a hashtag typed without its "#", such as "weddingphotographer", before the craft. */
function splitCompoundToken(token: Token): Token[] {
  const modifier = isEnglishWord(token.word) ? '' : (parseHashtag(token.word).craftPhrase?.modifier ?? '');
  if (modifier.length < MIN_MODIFIER_LENGTH || !isEnglishWord(modifier)) return [token];
  const offset = token.start + modifier.length;
  return [
    { ...token, word: modifier, end: offset },
    { ...token, word: token.word.slice(modifier.length), start: offset, separator: '-' },
  ];
}

export async function parseQuery(
  db: Queryable,
  query: string,
  homeCity: string | null,
): Promise<ParsedQuery> {
  const text = normalizeTypedText(query);
  const { links, hashtags, handles: allHandles, prose } = extractReferences(text);
  const exampleHandles = findExampleHandles(prose, allHandles);
  const handles = exampleHandles.length > 0 ? [] : allHandles;
  const budgets = findBudgets(prose);
  const tokens = tokenizeText(blankRanges(prose, [...exampleHandles, ...budgets])).slice(0, MAX_TOKEN_COUNT);

  const isCaption = handles.length > 0 && tokens.length + handles.length >= MIN_CAPTION_LENGTH;
  const isPasted = isCaption || links.length > 0 || handles.length > 2;
  const homePlaces = parseCityField(homeCity).map((place) => place.centre ?? place);
  const description = await parseDescription(db, {
    text,
    tokens: tokens.flatMap(splitCompoundToken),
    homePlaces,
    credits: isCaption || handles.length > 1 ? handles : [],
  });
  return {
    ...description,
    text,
    links,
    hashtags,
    handles,
    typedHandle: isPasted ? null : (handles.at(-1)?.value ?? findBareHandle(text)),
    exampleHandles,
    budget: budgets[0] ? { value: budgets[0].value, ranges: budgets } : null,
    homePlaces,
    words: tokens.map(({ word }) => word),
  };
}
