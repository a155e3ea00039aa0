import { parseCityField } from './lexicon/cityField';
import { CITIES, placeIndex, type City, type Place } from './lexicon/gazetteer';
import { FAR_RADIUS_KM, listNearbyCities, NEAR_RADIUS_KM } from './lexicon/nearbyCities';
import { listWords } from './text/tokens';

const SUGGESTION_COUNT = 8;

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
