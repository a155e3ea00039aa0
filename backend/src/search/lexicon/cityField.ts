// Reads the city field of a profile, listing, event or filter as people type it.
import { LRUCache } from 'lru-cache';
import { isCueWord, precedesCue } from '../text/cues';
import { isEnglishWord } from '../text/english';
import {
  coversIndex,
  getTextRange,
  isStopWord,
  tokenizeText,
  type Token,
  type TokenSpan,
} from '../text/tokens';
import { CITIES, placeIndex, type Place } from './gazetteer';
import {
  createUnlistedPlace,
  resolvePlaceMatches,
  type PlaceMatch,
  type PlaceNameMatch,
} from './placeMatches';

const MAJOR_CITIES = new Set<Place>(CITIES.slice(0, 200));
const MIN_CORRECTED_LENGTH = 6;
const NAME_SEPARATOR = /^(?:[ -]?|\. ?)$/;

/** Splits the field at punctuation, emoji and conjunctions. */
function listSegments(tokens: Token[]): TokenSpan[] {
  const segments: TokenSpan[] = [];
  for (const [index, { word, separator }] of tokens.entries()) {
    if (isCueWord('conjunction', word)) continue;
    const segment = segments.at(-1);
    if (segment?.endIndex === index && NAME_SEPARATOR.test(separator)) segment.endIndex += 1;
    else segments.push({ startIndex: index, endIndex: index + 1 });
  }
  return segments;
}

/** A slip is forgiven only where an unlisted place is unlikely: in a major city, or before a word such as "West". */
function findNameMatches(tokens: Token[]): PlaceNameMatch[] {
  const matches = placeIndex.findMatches(tokens);
  const word = tokens[0]?.word ?? '';
  if (coversIndex(matches, 0) || word.length < MIN_CORRECTED_LENGTH || isEnglishWord(word)) return matches;
  const entry = placeIndex.findByTypo(word);
  const isLikely =
    entry?.some(({ place }) => MAJOR_CITIES.has(place)) || precedesCue('placeSuffixWord', tokens, 1);
  return entry && isLikely ? [{ entry, startIndex: 0, endIndex: 1, isPlural: false }, ...matches] : matches;
}

/** The field itself is context enough for an ambiguous name that stands alone, but "Fort Wayne" is not Fort. */
function findFieldMatches(tokens: Token[]): PlaceMatch[] {
  const segments = listSegments(tokens);
  const standsAlone = (match: PlaceMatch): boolean =>
    segments.some(
      ({ startIndex, endIndex }) =>
        endIndex === match.endIndex &&
        tokens.slice(startIndex, match.startIndex).every(({ word }) => isStopWord(word)),
    );
  return resolvePlaceMatches(tokens, findNameMatches(tokens)).filter(
    (match) => !match.isAmbiguous || standsAlone(match),
  );
}

function findPlaces(text: string): Place[] {
  const tokens = tokenizeText(text);
  const matches = findFieldMatches(tokens);
  const places = matches.map(({ place }) => place);
  const [{ startIndex = 0, endIndex = 0 } = {}] = listSegments(tokens);
  const firstTokens = tokens.slice(startIndex, endIndex);
  if (
    firstTokens.length === 0 ||
    firstTokens.some((_token, index) => coversIndex(matches, startIndex + index))
  )
    return places;
  const hasArea = /[,(]/.test(tokens[matches[0]?.startIndex ?? 0]?.separator ?? '');
  return [createUnlistedPlace(text, firstTokens, hasArea ? places.shift() : undefined), ...places];
}

// A page of results reads twenty fields, and most of them are common ones.
const placesByField = new LRUCache<string, Place[]>({ max: 5000, memoMethod: findPlaces });

/** Returns the narrowest place of each base: Andheri and Jaipur for "Andheri West, Mumbai | Jaipur". */
export function parseCityField(text: string | null | undefined): Place[] {
  return text ? placesByField.memo(text) : [];
}

/** Returns every place of the gazetteer that someone with this city field is in. */
export function listEnclosingPlaces(text: string | null): Place[] {
  const places = parseCityField(text)
    .map((place) => place.centre ?? place)
    .flatMap((place) => [place, ...place.parents]);
  return [...new Set(places)].filter(({ type }) => type !== 'unlisted');
}

/** Returns only the cities of a field that names a known neighbourhood, and any other field as it is. */
export function removeNeighbourhoods(text: string): string {
  const tokens = tokenizeText(text);
  const matches = findFieldMatches(tokens);
  if (!matches.some(({ place }) => place.type === 'neighbourhood')) return text;
  const names = matches.map((match) => {
    const { start, end } = getTextRange(tokens, match);
    return match.place.type === 'neighbourhood' ? match.place.parents[0]?.name : text.slice(start, end);
  });
  return [...new Set(names)].join(' | ');
}
