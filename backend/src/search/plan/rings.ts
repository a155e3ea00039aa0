// Orders documents by their distance from a place.
import { LRUCache } from 'lru-cache';
import type { Place } from '../lexicon/gazetteer';
import { FAR_RADIUS_KM, listNearbyCities, NEAR_RADIUS_KM } from '../lexicon/nearbyCities';
import { buildTerm, buildTerms, matchAll, matchAny, type TermQuery } from '../terms';

export interface Ring {
  query: TermQuery;
  heading: string | null;
  /** Set when the ring is a few whole cities, for which a craft has terms of its own. */
  cityKeys: string[] | null;
}

const MAX_PAIRED_CITY_COUNT = 4;

export function formatPlaces(places: Place[]): string {
  return [...new Set(places.map(({ name }) => name))].join(' or ');
}

function matchPlace({ type, key, parents }: Place): TermQuery {
  if (type !== 'unlisted') return buildTerm('place', key);
  // "Hebden Bridge, UK" also finds those who wrote no country.
  const cities = parents.filter((parent) => parent.type === 'city');
  return matchAll([...buildTerms('townWord', key.split(' ')), ...cities.map(matchPlace)]);
}

export function matchPlaces(places: Place[]): TermQuery {
  return matchAny(places.map(matchPlace));
}

function buildRings(places: Place[]): Ring[] {
  const listParents = (type: Place['type'], children = places): Place[] =>
    children.flatMap(({ parents }) => parents.find((parent) => parent.type === type) ?? []);
  const buildRemainder = (areas: Place[]): [Place[], string] => [
    areas,
    `Elsewhere in ${formatPlaces(areas)}`,
  ];
  const origins = places.map((place) => listParents('city', [place])[0] ?? place);
  const placesWithoutCity = places.filter(({ cities }) => cities.length === 0);

  const areas: [Place[], string | null][] = [
    [places, null],
    buildRemainder(listParents('city')),
    buildRemainder(listParents('region', placesWithoutCity)),
    ...[NEAR_RADIUS_KM, FAR_RADIUS_KM].map((radiusKm): [Place[], string] => [
      origins.flatMap((origin) => listNearbyCities(origin, radiusKm)),
      `Within ${radiusKm} km of ${formatPlaces(origins)}`,
    ]),
    buildRemainder(listParents('country')),
  ];
  return areas
    .filter(([members]) => members.length > 0)
    .map(([members, heading]) => {
      const isPaired =
        members.length <= MAX_PAIRED_CITY_COUNT && members.every(({ type }) => type === 'city');
      return {
        query: matchPlaces(members),
        heading,
        cityKeys: isPaired ? members.map(({ key }) => key) : null,
      };
    });
}

// A ring can hold hundreds of cities.
const ringsByPlace = new LRUCache<Place, Ring[]>({ max: 500, memoMethod: (place) => buildRings([place]) });

/** Returns the rings around `places`, from the places themselves to their countries. */
export function listRings(places: Place[]): Ring[] {
  const [onlyPlace] = places;
  return onlyPlace && places.length === 1 ? ringsByPlace.memo(onlyPlace) : buildRings(places);
}
