// Every place that profiles, queries, filters, listings and events can name.
import cityTable from '../data/cities.json';
import neighbourhoodTable from '../data/neighbourhoods.json';
import regionTable from '../data/regions.json';
import { PhraseIndex } from '../text/phraseIndex';
import { isStopWord, listWords } from '../text/tokens';

export interface Place {
  /** A state is a region. A place that the gazetteer lacks is `unlisted`. */
  type: 'neighbourhood' | 'city' | 'region' | 'country' | 'unlisted';
  /** Unique. For an unlisted place, its folded words. */
  key: string;
  name: string;
  /** The places that contain it, narrowest first. */
  parents: Place[];
  /** The cities from which distances to it are measured. */
  cities: City[];
  /** The city that someone who names only this region lives in. */
  centre?: City;
}

export interface City extends Place {
  latitude: number;
  longitude: number;
  /** An IANA name. */
  timeZone: string;
  /** The name and aliases, folded. */
  foldedNames: string[];
  /** The codes of the other countries that have a town of this name. */
  namesakeCountries?: string[];
}

/** One meaning of a name. */
export interface PlaceMeaning {
  place: Place;
  /** The name is also a word, a person's name or another place's, so it needs context. */
  isAmbiguous: boolean;
}

interface NamedRow {
  name: string;
  aliases?: string[];
  codes?: string[];
  isAmbiguous?: boolean;
}

const SHORT_CODE = /^[a-z]{1,2}$/;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const foldName = (name: string): string => listWords(name).join('');

const regions = regionTable.map((row) => {
  const isCountry = row.type === 'country';
  const key = isCountry ? row.country : `${row.country}/${foldName(row.name)}`;
  const place: Place = {
    type: isCountry ? 'country' : 'region',
    key,
    name: row.name,
    parents: [],
    cities: [],
  };
  return { row, place };
});

/** Holds the best-known city of each folded name. */
const citiesByName = new Map<string, City>();

function createCity(row: (typeof cityTable)[number]): City {
  const { name, country, state = '', latitude, longitude, timeZone, aliases, namesakeCountries } = row;
  const isNamesake = citiesByName.has(foldName(name));
  const localRegions = regions.filter((region) => region.row.country === country);
  const parents = [
    ...localRegions.filter((region) => region.row.type === 'state' && region.row.name === state),
    ...localRegions.filter(
      (region) => region.row.states?.includes(state) || (!isNamesake && region.row.cities?.includes(name)),
    ),
    ...localRegions.filter((region) => region.row.type === 'country'),
  ].map(({ place }) => place);

  const key = isNamesake ? `${country}/${foldName(state)}/${foldName(name)}` : foldName(name);
  const foldedNames = [name, ...aliases].map((alias) => listWords(alias).join(' '));
  const city: City = {
    type: 'city',
    key,
    name,
    parents,
    cities: [],
    latitude,
    longitude,
    timeZone,
    foldedNames,
    namesakeCountries,
  };
  for (const place of [city, ...parents]) if (place.type !== 'country') place.cities.push(city);
  if (!isNamesake) citiesByName.set(key, city);
  return city;
}

function createNeighbourhood({ name, city: cityName }: (typeof neighbourhoodTable)[number]): Place {
  const city = citiesByName.get(foldName(cityName));
  if (!city) throw new Error(`Neighbourhood "${name}" has the unknown city "${cityName}"`);
  const key = `${city.key}/${foldName(name)}`;
  return { type: 'neighbourhood', key, name, parents: [city, ...city.parents], cities: [city] };
}

const cities = cityTable.map((row) => ({ row, place: createCity(row) }));
const neighbourhoods = neighbourhoodTable.map((row) => ({ row, place: createNeighbourhood(row) }));

for (const { row, place } of regions) {
  place.parents = regions
    .map((region) => region.place)
    .filter((other) => other !== place && other.key === row.country);
  place.centre = citiesByName.get(foldName(row.centre ?? ''));
}

function listPhrases(entries: { row: NamedRow; place: Place }[]): [string, PlaceMeaning[]][] {
  const meaningsByKey = new Map<string, PlaceMeaning[]>();
  return entries.flatMap(({ row: { name, aliases = [], codes = [], isAmbiguous = false }, place }) =>
    [name, ...aliases, ...codes].map((phrase): [string, PlaceMeaning[]] => {
      const key = foldName(phrase);
      const meanings = meaningsByKey.get(key) ?? [];
      meaningsByKey.set(key, meanings);
      const needsContext = isAmbiguous || codes.includes(phrase) || SHORT_CODE.test(key) || isStopWord(key);
      if (meanings.at(-1)?.place !== place) meanings.push({ place, isAmbiguous: needsContext });
      return [phrase, meanings];
    }),
  );
}

/** Most populous first. */
export const CITIES: City[] = cities.map(({ place }) => place);

/** Maps each name to its meanings, likeliest first. */
export const placeIndex = new PhraseIndex(listPhrases([...cities, ...regions, ...neighbourhoods]));

export function isWithin(place: Place, area: Place): boolean {
  return place === area || place.parents.includes(area);
}

/** The equirectangular approximation, which is within 0.1% over a few hundred kilometres. */
export function getDistanceKm(first: City, second: City): number {
  const longitudeScale = Math.cos(((first.latitude + second.latitude) / 2) * RADIANS_PER_DEGREE);
  const eastDegrees = (first.longitude - second.longitude) * longitudeScale;
  const northDegrees = first.latitude - second.latitude;
  return Math.sqrt(eastDegrees ** 2 + northDegrees ** 2) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
}
