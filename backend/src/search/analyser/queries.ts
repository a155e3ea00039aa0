import type { Link } from '@crewfolk/contract/instagram/links';
import { normalizeTypedText } from '@crewfolk/contract/text';
import type { Queryable } from '../../core/database';
import { cityIndex } from './cities';
import { findCorrectedPhrase } from './corrections';
import { craftIndex, type Craft } from './crafts';
import type { PhraseMatch } from './phraseIndex';
import { extractReferences, type Located } from './references';
import { hasLocationCue, selectCities, selectCrafts, type CityMatch, type CraftMatch } from './selection';
import { isStopWord, tokenizeText, type Token } from './tokens';
import { lookUpWords, type WordInfo } from './vocabulary';

export interface Location {
  name: string;
  /** A key of the city table, or for a town that the table lacks, its folded word. */
  key: string;
  isKnownCity: boolean;
}

export interface Keyword extends WordInfo {
  word: string;
  /** A craft that the word belongs to, although it is not the one being sought. */
  craft: Craft | null;
}

export interface ParsedQuery {
  /** The normalized query; every offset refers to it. */
  text: string;
  links: Link[];
  hashtags: Located<string>[];
  handles: Located<string>[];
  crafts: Located<Craft>[];
  locations: Located<Location>[];
  /** The remaining words that are not filler. */
  keywords: Keyword[];
  /** Every word of the prose, for matching a name. */
  words: string[];
  /** The prose is only correctly spelt crafts, cities and filler, so it is not someone's name. */
  isDescription: boolean;
}

interface Recognition {
  craftMatches: CraftMatch[];
  cityMatches: CityMatch[];
}

const MAX_TOKEN_COUNT = 120;
const MAX_LOOKUP_COUNT = 16;
const MAX_SHORT_QUERY_LENGTH = 4;

function coversIndex(matches: PhraseMatch<unknown>[], index: number): boolean {
  return matches.some((match) => match.startIndex <= index && index < match.endIndex);
}

/** Returns the tokens, with their indexes, that are neither filler nor part of a sought craft or city. */
function listFreeTokens(tokens: Token[], { craftMatches, cityMatches }: Recognition): [number, Token][] {
  const selected = [...selectCrafts(tokens, craftMatches), ...selectCities(tokens, cityMatches)];
  return [...tokens.entries()].filter(
    ([index, { word }]) => !isStopWord(word) && !coversIndex(selected, index),
  );
}

/** Reads suspect words as misspelt or unfinished crafts and cities. */
function applyCorrections(
  tokens: Token[],
  exact: Recognition,
  wordInfos: Map<string, WordInfo>,
): Recognition {
  let { craftMatches, cityMatches } = exact;
  // A long brief has many ordinary words that no profile uses, so it is corrected only where it lacks something.
  const isShortQuery = tokens.filter((token) => !isStopWord(token.word)).length <= MAX_SHORT_QUERY_LENGTH;
  const canAddCraft = isShortQuery || !selectCrafts(tokens, craftMatches).some((match) => match.entry.isName);

  for (const [index, { word }] of tokens.entries()) {
    const info = wordInfos.get(word);
    if (!info?.isSuspect || coversIndex([...craftMatches, ...cityMatches], index)) continue;

    const isCued = hasLocationCue(tokens, index);
    const canAddCity =
      cityMatches.length === 0 &&
      info.townCount === 0 &&
      (isCued || (isShortQuery && info.forms.length === 0));
    const city = canAddCity ? findCorrectedPhrase(cityIndex, tokens, index) : null;
    const craft = canAddCraft ? findCorrectedPhrase(craftIndex, tokens, index) : null;
    const alternatives = [...info.completions, ...info.corrections];
    // Without "in", a word that is closer to an indexed word, such as a name, is not a city.
    const isCityLikely = isCued || (!craft && (!alternatives[0] || cityIndex.findExact(alternatives[0])));

    if (city && isCityLikely) {
      cityMatches = [city];
    } else if (craft) {
      const others = craftMatches.filter((match) => !coversIndex([craft], match.startIndex));
      craftMatches = [...others, craft].sort((first, second) => first.startIndex - second.startIndex);
    }
  }
  return { craftMatches, cityMatches };
}

function locateMatch<Value>(tokens: Token[], match: PhraseMatch<unknown>, value: Value): Located<Value> {
  return { value, start: tokens[match.startIndex]?.start ?? 0, end: tokens[match.endIndex - 1]?.end ?? 0 };
}

/** Finds a word that members use as their town, for places that the city table lacks. */
function findTown(
  text: string,
  tokens: Token[],
  freeTokens: [number, Token][],
  wordInfos: Map<string, WordInfo>,
): Located<Location>[] {
  const towns = freeTokens.filter(([index, { word }]) => {
    const { townCount = 0, documentCount = 0 } = wordInfos.get(word) ?? {};
    return townCount > 0 && (hasLocationCue(tokens, index) || townCount * 2 >= documentCount);
  });
  return towns.slice(0, 1).map(([, { word, start, end }]) => {
    const name = text.slice(start, end).replace(/^./u, (letter) => letter.toUpperCase());
    return { value: { name, key: word, isKnownCity: false }, start, end };
  });
}

export async function parseQuery(db: Queryable, query: string): Promise<ParsedQuery> {
  const text = normalizeTypedText(query);
  const { prose, ...references } = extractReferences(text);
  const tokens = tokenizeText(prose).slice(0, MAX_TOKEN_COUNT);
  const words = tokens.map((token) => token.word);

  const exact = { craftMatches: craftIndex.findMatches(tokens), cityMatches: cityIndex.findMatches(tokens) };
  const lookupWords = listFreeTokens(tokens, exact).map(([, token]) => token.word);
  const wordInfos = await lookUpWords(db, lookupWords.slice(0, MAX_LOOKUP_COUNT), words.at(-1) ?? null);
  const recognition = applyCorrections(tokens, exact, wordInfos);
  const freeTokens = listFreeTokens(tokens, recognition);

  const crafts = selectCrafts(tokens, recognition.craftMatches).map((match) =>
    locateMatch(tokens, match, match.entry.craft),
  );
  const cities = selectCities(tokens, recognition.cityMatches).map((match) =>
    locateMatch(tokens, match, { name: match.entry.name, key: match.entry.key, isKnownCity: true }),
  );
  const locations = cities.length > 0 ? cities : findTown(text, tokens, freeTokens, wordInfos);

  const keywords = new Map<string, Keyword>();
  for (const [index, { word }] of freeTokens) {
    const info = wordInfos.get(word);
    const craft = recognition.craftMatches.find((match) => match.endIndex === index + 1)?.entry.craft ?? null;
    if (info && locations.every(({ value }) => value.key !== word))
      keywords.set(word, { ...info, word, craft });
  }
  const isDescription = lookupWords.length === 0 && crafts.length + cities.length > 0;
  return { text, ...references, crafts, locations, keywords: [...keywords.values()], words, isDescription };
}
