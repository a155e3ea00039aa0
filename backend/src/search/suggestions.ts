import { normalizeHashtag } from '@crewfolk/contract/hashtags';
import type { SearchNotice } from '@crewfolk/contract/search';
import { queryRows, type Queryable } from '../core/database';
import { parseCityField } from './lexicon/cityField';
import { CITIES, placeIndex, type City, type Place } from './lexicon/gazetteer';
import { FAR_RADIUS_KM, listNearbyCities, NEAR_RADIUS_KM } from './lexicon/nearbyCities';
import { buildTerm, buildTerms } from './terms';
import { countEdits, listSingleEdits } from './text/spelling';
import { listWords } from './text/tokens';
import type { ParsedQuery } from './understanding/query';

const SUGGESTION_COUNT = 8;
const HASHTAG_ALPHABET = 'abcdefghijklmnopqrstuvwxyz_';
const MAX_CORRECTED_HASHTAG_COUNT = 3;
const MIN_HASHTAG_STEM_LENGTH = 4;

export async function suggestHashtags(db: Queryable, prefix: string): Promise<string[]> {
  const rows = await queryRows<{ hashtag: string }>(
    db,
    'SELECT substr(term, 2) AS hashtag FROM list_completions($1, $2)',
    [buildTerm('hashtag', normalizeHashtag(prefix)), SUGGESTION_COUNT],
  );
  return rows.map(({ hashtag }) => hashtag);
}

/** Returns the hashtag in use that is fewest edits away: itself, a slip, a longer one or its own start. */
async function findNearestHashtag(db: Queryable, hashtag: string): Promise<string | undefined> {
  const stems = Array.from(hashtag, (_letter, index) => hashtag.slice(0, index)).slice(
    MIN_HASHTAG_STEM_LENGTH,
  );
  const rows = await queryRows<{ hashtag: string }>(
    db,
    `SELECT substr(term, 2) AS hashtag FROM (
       SELECT * FROM search_vocabulary WHERE term = ANY($1) UNION SELECT * FROM list_completions($2, 1)) candidate
     ORDER BY document_count DESC, term`,
    [
      buildTerms('hashtag', [hashtag, ...stems, ...listSingleEdits(hashtag, HASHTAG_ALPHABET)]),
      buildTerm('hashtag', hashtag),
    ],
  );
  return rows
    .map((row) => row.hashtag)
    .sort((first, second) => countEdits(hashtag, first) - countEdits(hashtag, second))[0];
}

/** Offers the query with its first unused hashtag replaced by the nearest one in use. */
export async function suggestHashtagQuery(
  db: Queryable,
  { text, hashtags }: ParsedQuery,
): Promise<Partial<SearchNotice>> {
  if (hashtags.length > MAX_CORRECTED_HASHTAG_COUNT) return {};
  for (const { value, start, end } of hashtags) {
    const nearest = await findNearestHashtag(db, value);
    if (!nearest || nearest === value) continue;
    const label = `#${nearest}`;
    return { action: { type: 'search', label, query: text.slice(0, start) + label + text.slice(end) } };
  }
  return {};
}

/** A namesake needs its state or country to be read back as the same city. */
function formatCity(city: City): string {
  const names = [city.name, ...city.parents.map(({ name }) => `${city.name}, ${name}`)];
  return names.find((name) => parseCityField(name)[0] === city) ?? city.name;
}

function listCitiesAround(places: Place[]): City[] {
  return [0, NEAR_RADIUS_KM, FAR_RADIUS_KM].flatMap((radiusKm) =>
    places.flatMap((place) => listNearbyCities(place, radiusKm)),
  );
}

/** The start of a neighbourhood's or a state's name gives its cities. */
function listCitiesByPrefix(words: string[]): City[] {
  const prefix = words.join(' ');
  const cities = CITIES.filter(({ foldedNames }) => foldedNames.some((name) => name.startsWith(prefix)));
  if (cities.length > 0) return cities;
  const places = placeIndex.findByPrefix(words.join(''))?.map(({ place }) => place) ?? parseCityField(prefix);
  return places.flatMap((place) => place.cities);
}

/** Returns city names, most populous first. With no prefix, they start with `homeCity` and its neighbours. */
export function suggestCities(prefix: string, homeCity: string | null): string[] {
  const words = listWords(prefix);
  const cities =
    words.length > 0 ? listCitiesByPrefix(words) : [...listCitiesAround(parseCityField(homeCity)), ...CITIES];
  return [...new Set(cities)].slice(0, SUGGESTION_COUNT).map(formatCity);
}
