// Settles which place each name in a text means. City fields and queries both start here.
import { skipCueBackward, skipCueForward } from '../text/cues';
import type { PhraseMatch } from '../text/phraseIndex';
import type { Token, TokenSpan } from '../text/tokens';
import { isWithin, type Place, type PlaceMeaning } from './gazetteer';
import { listNearbyCities, NEAR_RADIUS_KM } from './nearbyCities';

export type PlaceNameMatch = PhraseMatch<PlaceMeaning[]>;

export interface PlaceMatch extends TokenSpan, PlaceMeaning {}

/** A state or a country does not say which of its cities a neighbourhood is in. */
function qualifiesPlace(area: Place, place: Place): boolean {
  return place.parents.includes(area) && (place.type !== 'neighbourhood' || area.type === 'city');
}

function findQualifiedMeaning({ entry }: PlaceNameMatch, areas: Place[]): PlaceMeaning | undefined {
  return entry.find(({ place }) => areas.some((area) => qualifiesPlace(area, place)));
}

function listPlaces(matches: PlaceNameMatch[]): Place[] {
  return matches.flatMap(({ entry }) => entry.map(({ place }) => place));
}

function chooseMeaning(
  match: PlaceNameMatch,
  matches: PlaceNameMatch[],
  homeCities: Place[],
): PlaceMeaning | undefined {
  const previous = matches.filter(({ endIndex }) => endIndex === match.startIndex);
  const next = matches.filter(({ startIndex }) => startIndex === match.endIndex);
  // "Camp, Pune" settles Camp, and "Pune, MH" settles MH.
  const settled =
    findQualifiedMeaning(match, listPlaces([...previous, ...next])) ??
    match.entry.find(({ place }) => listPlaces(previous).some((inner) => inner.parents.includes(place)));
  if (settled) return { place: settled.place, isAmbiguous: false };

  const usual = match.entry.find(({ isAmbiguous }) => !isAmbiguous);
  const likeliest =
    findQualifiedMeaning(match, listPlaces(matches.filter((other) => other !== match))) ??
    findQualifiedMeaning(match, homeCities) ??
    usual ??
    match.entry.find(({ place }) => place.type !== 'neighbourhood' || match.entry.length === 1);
  return likeliest && { place: likeliest.place, isAmbiguous: !usual || match.isPlural };
}

/** Takes in words such as "South" and "West", without reaching into a neighbouring name. */
function extendMatches(tokens: Token[], matches: PlaceNameMatch[]): PlaceNameMatch[] {
  let previousEnd = 0;
  return matches.map((match, index) => {
    const startIndex = Math.max(previousEnd, skipCueBackward('placePrefixWord', tokens, match.startIndex));
    const nextStart = matches[index + 1]?.startIndex ?? tokens.length;
    previousEnd = Math.min(nextStart, skipCueForward('placeSuffixWord', tokens, match.endIndex));
    return { ...match, startIndex, endIndex: previousEnd };
  });
}

/**
 * In "Moscow, Idaho" or "Bandra, Pune" the first name is a namesake that the gazetteer lacks. "Mumbai, UAE" is two
 * bases, because that country has no Mumbai.
 */
function contradictsPlace(area: Place, place: Place): boolean {
  const country = area.parents.at(-1) ?? area;
  if (place.type === 'neighbourhood' && area.type === 'city')
    return isWithin(place, country) && !listNearbyCities(place, NEAR_RADIUS_KM).some((city) => city === area);
  if (!['region', 'country'].includes(area.type) || isWithin(place, country)) return false;
  if (place.type !== 'city') return place.type === 'neighbourhood';
  const countries = place.cities[0]?.namesakeCountries ?? [];
  // GeoNames lacks some villages, and a state abroad mostly follows one of its own.
  return area.type === 'region' && country.key !== 'IN'
    ? countries.length > 0
    : countries.includes(country.key);
}

/** Joins two adjacent matches that are parts of one address. `isFirstQualified`: it already names its own area. */
function joinMatches(
  tokens: Token[],
  first: PlaceMatch,
  second: PlaceMatch,
  isFirstQualified: boolean,
): PlaceMatch | null {
  if (first.endIndex !== second.startIndex) return null;
  const span = { startIndex: first.startIndex, endIndex: second.endIndex, isAmbiguous: false };
  if (isWithin(first.place, second.place)) return { ...span, place: first.place };
  if (isWithin(second.place, first.place)) return { ...span, place: second.place };
  const isAddress = !second.isAmbiguous && /^, ?$/.test(tokens[second.startIndex]?.separator ?? '');
  return isAddress && !isFirstQualified && contradictsPlace(second.place, first.place) ? second : null;
}

/** Returns one match for each address in the text, with its narrowest place. `homeCities` settle namesakes. */
export function resolvePlaceMatches(
  tokens: Token[],
  nameMatches: PlaceNameMatch[],
  homeCities: Place[] = [],
): PlaceMatch[] {
  const extendedMatches = extendMatches(tokens, nameMatches);
  const matches: PlaceMatch[] = [];
  let joined: PlaceMatch | null = null;
  for (const nameMatch of extendedMatches) {
    const meaning = chooseMeaning(nameMatch, extendedMatches, homeCities);
    if (!meaning) continue;
    const match = { ...meaning, startIndex: nameMatch.startIndex, endIndex: nameMatch.endIndex };
    const previous = matches.at(-1);
    joined = previous ? joinMatches(tokens, previous, match, previous === joined) : null;
    if (joined) matches.pop();
    matches.push(joined ?? match);
  }
  return matches;
}

/** A place that the gazetteer lacks. It matches by its words, inside `area` if the text names one. */
export function createUnlistedPlace(text: string, tokens: Token[], area?: Place): Place {
  return {
    type: 'unlisted',
    key: tokens.map(({ word }) => word).join(' '),
    name: tokens
      .map(({ start, end }) => text.slice(start, end).replace(/^./u, (letter) => letter.toUpperCase()))
      .join(' '),
    parents: area ? [area, ...area.parents] : [],
    cities: area?.type === 'region' ? [] : (area?.cities ?? []),
  };
}
