// A brief can mention several places. These rules pick the ones that it asks for and those that it rules out.
import { createUnlistedPlace, type PlaceMatch } from '../lexicon/placeMatches';
import {
  expandLists,
  followsCue,
  isCueWord,
  precedesCue,
  skipCueBackward,
  skipCueForward,
} from '../text/cues';
import { isEnglishWord, isFrequentWord } from '../text/english';
import { adjoinsPrevious, coversIndex, isStopWord, type Token, type TokenSpan } from '../text/tokens';
import type { WordInfos } from './vocabulary';

interface PlaceContext {
  tokens: Token[];
  craftMatches: TokenSpan[];
  wordInfos: WordInfos;
}

const MAX_PLACE_COUNT = 4;
// Without "in", a word must mostly be used as a place.
const MIN_UNCUED_TOWN_SHARE = 0.5;

export function hasPlaceCue(tokens: Token[], { startIndex, endIndex }: TokenSpan): boolean {
  return (
    followsCue('placePreposition', tokens, skipCueBackward('placePrefixWord', tokens, startIndex)) ||
    precedesCue('placePostposition', tokens, endIndex) ||
    Boolean(tokens[startIndex]?.separator.includes('📍'))
  );
}

/** Returns the match with the words that negate it, or `null` if there are none. */
function includeNegation(tokens: Token[], match: PlaceMatch): PlaceMatch | null {
  const endIndex = skipCueForward('placeNegationSuffix', tokens, match.endIndex);
  if (endIndex > match.endIndex) return match.isAmbiguous ? null : { ...match, endIndex };

  const phraseStart = Math.min(
    skipCueBackward('placePreposition', tokens, match.startIndex),
    skipCueBackward('placeOrigin', tokens, match.startIndex),
  );
  const startIndex = skipCueBackward('placeNegation', tokens, phraseStart);
  const isNegated = startIndex < phraseStart && !followsCue('falsePlaceNegation', tokens, phraseStart);
  // "Not nice" rules out no city.
  return isNegated && (!match.isAmbiguous || phraseStart < match.startIndex)
    ? { ...match, startIndex }
    : null;
}

/** Whether the match continues a list of places. A comma counts only if the list goes on to a conjunction. */
function continuesList(tokens: Token[], matches: PlaceMatch[], matchIndex: number): boolean {
  const [previous, match] = [matches[matchIndex - 1], matches[matchIndex]];
  if (!previous || !match) return false;
  const gapWords = tokens.slice(previous.endIndex, match.startIndex).map(({ word }) => word);
  return gapWords.length === 0
    ? continuesList(tokens, matches, matchIndex + 1)
    : isCueWord('conjunction', gapWords.join(' '));
}

/** Returns the places that the query rules out, as in "not in Indore" or "except Indore and Bhopal". */
export function selectNegatedPlaces(tokens: Token[], matches: PlaceMatch[]): PlaceMatch[] {
  const negated: PlaceMatch[] = [];
  for (const [index, match] of matches.entries()) {
    const isInNegatedList =
      coversIndex(negated, matches[index - 1]?.startIndex ?? -1) && continuesList(tokens, matches, index);
    const negatedMatch = isInNegatedList ? match : includeNegation(tokens, match);
    if (negatedMatch) negated.push(negatedMatch);
  }
  return negated;
}

/** Returns the share of the word's documents that have it in their city field. */
function getTownShare(token: Token | undefined, wordInfos: WordInfos): number {
  const info = wordInfos.get(token?.word ?? '');
  return info?.townCount ? info.townCount / info.documentCount : 0;
}

/** "Nice photographer" names no city. "Photographer nice" does if members live there. */
function isSettledWithoutCue(match: PlaceMatch, { tokens, craftMatches, wordInfos }: PlaceContext): boolean {
  const token = tokens[match.startIndex];
  if (!match.isAmbiguous || !token) return true;
  const townShare = getTownShare(token, wordInfos);
  const endsTerseQuery = coversIndex(craftMatches, match.startIndex - 1) && match.endIndex === tokens.length;
  const mayBePlace = townShare > 0 || (!isEnglishWord(token.word) && !isStopWord(token.word));
  return townShare >= MIN_UNCUED_TOWN_SHARE || (endsTerseQuery && mayBePlace);
}

/** Prefers places after "in" or "near", and those listed with them, to others that the text mentions. */
export function selectPlaces(matches: PlaceMatch[], context: PlaceContext): PlaceMatch[] {
  const { tokens } = context;
  const destinations = matches.filter(({ startIndex }) => !followsCue('placeOrigin', tokens, startIndex));
  const cued = destinations.filter((match) => hasPlaceCue(tokens, match));
  const isSettled = (match: PlaceMatch): boolean => isSettledWithoutCue(match, context);
  const listable = destinations.filter((match) => cued.includes(match) || isSettled(match));

  const preferences = [
    expandLists(tokens, cued, listable, 2),
    destinations.filter(isSettled),
    matches.filter(isSettled),
  ];
  return (preferences.find((preferred) => preferred.length > 0) ?? []).slice(0, MAX_PLACE_COUNT);
}

/** Finds the first run of words that members use in their city field. */
function findTownSpan(tokens: Token[], wordInfos: WordInfos, matches: PlaceMatch[]): TokenSpan | undefined {
  const isTownWord = (index: number): boolean =>
    getTownShare(tokens[index], wordInfos) > 0 && !coversIndex(matches, index);
  const findEnd = (index: number): number =>
    isTownWord(index) && adjoinsPrevious(tokens, index) ? findEnd(index + 1) : index;

  for (const [startIndex, token] of tokens.entries()) {
    if (!isTownWord(startIndex) || /^\d/.test(token.word) || isCueWord('placeSuffixWord', token.word))
      continue;
    const span = { startIndex, endIndex: findEnd(startIndex + 1) };
    // "New" or "south" alone is never a town.
    const isName = !isFrequentWord(token.word) || span.endIndex > startIndex + 1;
    if (isName && (hasPlaceCue(tokens, span) || getTownShare(token, wordInfos) > MIN_UNCUED_TOWN_SHARE))
      return span;
  }
  return undefined;
}

/** Adds a place that only members' city fields know. Directly before a known place, it is a part of that one. */
export function addUnlistedPlace(
  text: string,
  tokens: Token[],
  matches: PlaceMatch[],
  wordInfos: WordInfos,
): PlaceMatch[] {
  const span = findTownSpan(tokens, wordInfos, matches);
  if (!span) return matches;
  const area = matches.find(({ startIndex }) => startIndex === span.endIndex);
  const displacesPlace = !area && matches.some((match) => !match.isAmbiguous && !hasPlaceCue(tokens, match));
  if (displacesPlace) return matches;
  const place = createUnlistedPlace(text, tokens.slice(span.startIndex, span.endIndex), area?.place);
  const town = { place, startIndex: span.startIndex, endIndex: (area ?? span).endIndex, isAmbiguous: false };
  return [...matches.filter((match) => match !== area), town].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}

/** Returns the places of each craft: its own in "drummer in Goa and dop in Mumbai", or else the shared ones. */
export function assignPlaces(
  crafts: TokenSpan[],
  matches: PlaceMatch[],
  selectAmong: (matches: PlaceMatch[]) => PlaceMatch[],
): PlaceMatch[][] {
  const countCraftsBefore = (match: PlaceMatch): number =>
    crafts.filter(({ startIndex }) => startIndex < match.startIndex).length;
  const gaps = Array.from({ length: crafts.length + 1 }, (_value, gapIndex) =>
    selectAmong(matches.filter((match) => countCraftsBefore(match) === gapIndex)),
  );
  // A brief names either every place before its craft, as Hindi does, or every place after it.
  const placesComeFirst = gaps[0]?.length !== 0 && gaps.at(-1)?.length === 0;
  return crafts.map((_craft, index) => {
    const before = gaps.slice(0, index + 1).reverse();
    const after = gaps.slice(index + 1);
    const candidates = placesComeFirst
      ? before
      : [...after.slice(0, 1), ...gaps.slice(0, 1), ...after, ...before];
    return candidates.find((gap) => gap.length > 0) ?? [];
  });
}
