import { isFrequentWord } from './english';
import { coversIndex, type PhraseMatch } from './phraseIndex';
import { hasLocationCue, selectCities, type CityMatch } from './selection';
import type { Token } from './tokens';
import type { WordInfo } from './vocabulary';

export interface Location {
  name: string;
  /** A key of the city table, or for a town that the table lacks, its folded words. */
  key: string;
  isKnownCity: boolean;
}

/** Returns the share of the word's documents that have it in their city field. */
function getTownShare(token: Token | undefined, wordInfos: Map<string, WordInfo>): number {
  const info = wordInfos.get(token?.word ?? '');
  return info?.townCount ? info.townCount / info.documentCount : 0;
}

/** Returns the index after the town words, each following `separator`, that start at `index`. */
function skipTownWords(
  tokens: Token[],
  index: number,
  separator: RegExp,
  wordInfos: Map<string, WordInfo>,
): number {
  const isTownWord =
    getTownShare(tokens[index], wordInfos) > 0 && separator.test(tokens[index]?.separator ?? '');
  return isTownWord ? skipTownWords(tokens, index + 1, separator, wordInfos) : index;
}

/** Finds the first run of words that members use in their city field. */
function findTown(
  text: string,
  tokens: Token[],
  wordInfos: Map<string, WordInfo>,
): PhraseMatch<Location> | null {
  const getEndIndex = (index: number): number => skipTownWords(tokens, index + 1, /^[ -]$/, wordInfos);
  const startIndex = tokens.findIndex((token, index) => {
    // Without "in", the word must mostly be used as a town. "New" or "south" alone is never one.
    const minShare = hasLocationCue(tokens, index) ? 0 : 0.5;
    return (
      getTownShare(token, wordInfos) > minShare &&
      (!isFrequentWord(token.word) || getEndIndex(index) > index + 1)
    );
  });
  if (startIndex < 0) return null;

  const endIndex = getEndIndex(startIndex);
  const townTokens = tokens.slice(startIndex, endIndex);
  const entry = {
    name: townTokens
      .map(({ start, end }) => text.slice(start, end).replace(/^./u, (letter) => letter.toUpperCase()))
      .join(' '),
    key: townTokens.map(({ word }) => word).join(' '),
    isKnownCity: false,
  };
  return { entry, startIndex, endIndex, isPlural: false };
}

/** Returns the cities being sought, or else a town that the city table lacks. */
export function selectLocations(
  text: string,
  tokens: Token[],
  cityMatches: CityMatch[],
  wordInfos: Map<string, WordInfo>,
): PhraseMatch<Location>[] {
  const isCued = (match: PhraseMatch<Location>): boolean =>
    hasLocationCue(tokens, match.startIndex, match.endIndex);
  const cities = selectCities(tokens, cityMatches).map((match) => ({
    ...match,
    // "Pune, Maharashtra" is Pune.
    endIndex: skipTownWords(tokens, match.endIndex, /^, ?$/, wordInfos),
    entry: { name: match.entry.name, key: match.entry.key, isKnownCity: true },
  }));
  const town = findTown(text, tokens, wordInfos);
  if (!town) return cities;
  // A town directly before a city is one of its districts: "in Bandra, Mumbai".
  const isTownSought =
    cities.length === 0 || (isCued(town) && !cities.some(isCued) && !coversIndex(cities, town.endIndex));
  return isTownSought ? [town] : cities;
}
