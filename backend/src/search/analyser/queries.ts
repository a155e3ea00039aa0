import type { Link } from '@crewfolk/contract/instagram/links';
import { normalizeTypedText } from '@crewfolk/contract/text';
import type { Queryable } from '../../core/database';
import { cityIndex, type City } from './cities';
import { applyCorrections, type Recognition } from './corrections';
import { parseCompoundHashtag } from './craftEvidence';
import { craftIndex, type Craft } from './crafts';
import { isEnglishWord } from './english';
import { listKeywords, type Keyword } from './keywords';
import { selectLocations, type Location } from './locations';
import { findNegatedCities, removeCityTokens } from './negatedCities';
import { coversIndex, type PhraseMatch } from './phraseIndex';
import { extractReferences, type Located } from './references';
import { isSelfDescription, MAX_CITY_COUNT, selectCities, selectCrafts } from './selection';
import { isStopWord, tokenizeText, type Token } from './tokens';
import { lookUpWords } from './vocabulary';

export interface SoughtCraft extends Located<Craft> {
  /** The query's phrase for the craft, as the craft table spells it. */
  words: string[];
}

export interface ParsedQuery {
  /** The normalized query; every offset refers to it. */
  text: string;
  links: Link[];
  /** The @handles beside `links`. Unlike `handles`, they are never read as prefixes. */
  mentions: string[];
  hashtags: Located<string>[];
  handles: Located<string>[];
  crafts: SoughtCraft[];
  locations: Located<Location>[];
  negatedCities: Located<City>[];
  keywords: Keyword[];
  /** Every word of the prose, for matching a name. */
  words: string[];
  /** The prose is only correctly spelt crafts, cities and filler. */
  isDescription: boolean;
}

const MAX_TOKEN_COUNT = 120;
const MAX_LOOKUP_COUNT = 24;
const MIN_MODIFIER_LENGTH = 4;

/** Splits a hashtag typed without its "#", such as "weddingphotographer", before the craft. */
function splitCompoundToken(token: Token): Token[] {
  const modifier = isEnglishWord(token.word) ? '' : (parseCompoundHashtag(token.word)?.modifier ?? '');
  if (modifier.length < MIN_MODIFIER_LENGTH || !isEnglishWord(modifier)) return [token];
  const offset = token.start + modifier.length;
  return [
    { ...token, word: modifier, end: offset },
    { ...token, word: token.word.slice(modifier.length), start: offset, separator: '-' },
  ];
}

/** Returns the words that are neither filler nor part of a sought craft or city. */
function listUnrecognizedWords(tokens: Token[], { craftMatches, cityMatches }: Recognition): string[] {
  const selected = [...selectCrafts(tokens, craftMatches), ...selectCities(tokens, cityMatches)];
  return tokens
    .map(({ word }) => word)
    .filter((word, index) => !isStopWord(word) && !coversIndex(selected, index));
}

function locateMatch<Value>(tokens: Token[], match: PhraseMatch<unknown>, value: Value): Located<Value> {
  return { value, start: tokens[match.startIndex]?.start ?? 0, end: tokens[match.endIndex - 1]?.end ?? 0 };
}

export async function parseQuery(db: Queryable, query: string): Promise<ParsedQuery> {
  const text = normalizeTypedText(query);
  const { prose, ...references } = extractReferences(text);
  const typedTokens = tokenizeText(prose).slice(0, MAX_TOKEN_COUNT);
  const words = typedTokens.map((token) => token.word);
  const allTokens = typedTokens.flatMap(splitCompoundToken);
  const negatedCities = findNegatedCities(allTokens);
  const tokens = removeCityTokens(allTokens, negatedCities);

  const exact = { craftMatches: craftIndex.findMatches(tokens), cityMatches: cityIndex.findMatches(tokens) };
  const unrecognizedWords = listUnrecognizedWords(tokens, exact);
  const wordInfos = await lookUpWords(db, unrecognizedWords.slice(0, MAX_LOOKUP_COUNT), words.at(-1) ?? null);
  const { craftMatches, cityMatches } = applyCorrections(tokens, exact, wordInfos);

  const soughtCrafts = selectCrafts(tokens, craftMatches);
  const locations = selectLocations(text, tokens, cityMatches, wordInfos);
  const excludedMatches = [...locations, ...craftMatches.filter((match) => isSelfDescription(tokens, match))];
  return {
    text,
    ...references,
    crafts: soughtCrafts.map((match) => ({
      words: match.entry.words,
      ...locateMatch(tokens, match, match.entry.craft),
    })),
    locations: locations.map((match) => locateMatch(tokens, match, match.entry)),
    negatedCities: negatedCities
      .slice(0, MAX_CITY_COUNT)
      .map((match) => locateMatch(allTokens, match, match.entry)),
    keywords: listKeywords(tokens, wordInfos, { craftMatches, soughtCrafts, excludedMatches }),
    words,
    isDescription: unrecognizedWords.length === 0 && soughtCrafts.length + locations.length > 0,
  };
}
