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

/** Finds the first run of words that members use in their city field. */
function findTown(
  text: string,
  tokens: Token[],
  wordInfos: Map<string, WordInfo>,
): PhraseMatch<Location> | null {
  const getTownShare = (token: Token | undefined): number => {
    const info = wordInfos.get(token?.word ?? '');
    return info?.townCount ? info.townCount / info.documentCount : 0;
  };
  // Without "in", the word must mostly be used as a town, unlike "street" or "beach".
  const startIndex = tokens.findIndex(
    (token, index) => getTownShare(token) > 0.5 || (getTownShare(token) > 0 && hasLocationCue(tokens, index)),
  );
  if (startIndex < 0) return null;

  let endIndex = startIndex + 1;
  while (getTownShare(tokens[endIndex]) > 0 && /^[ -]$/.test(tokens[endIndex]?.separator ?? ''))
    endIndex += 1;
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
    entry: { name: match.entry.name, key: match.entry.key, isKnownCity: true },
  }));
  const town = findTown(text, tokens, wordInfos);
  if (!town) return cities;
  // A town directly before a city is one of its districts: "in Bandra, Mumbai".
  const isTownSought =
    cities.length === 0 || (isCued(town) && !cities.some(isCued) && !coversIndex(cities, town.endIndex));
  return isTownSought ? [town] : cities;
}
