import { LRUCache } from 'lru-cache';
import { CITIES, getDistanceKm, type City, type Place } from './gazetteer';

interface NearbyCity {
  city: City;
  distanceKm: number;
}

export const NEAR_RADIUS_KM = 60;
export const FAR_RADIUS_KM = 250;

function measureNearbyCities({ cities }: Place): NearbyCity[] {
  return CITIES.map((city) => ({
    city,
    distanceKm: cities.reduce((least, origin) => Math.min(least, getDistanceKm(origin, city)), Infinity),
  })).filter(({ distanceKm }) => distanceKm <= FAR_RADIUS_KM);
}

const nearbyCities = new LRUCache<Place, NearbyCity[]>({ max: 500, memoMethod: measureNearbyCities });

/** Returns the cities within `radiusKm` of any city of `place`, its own included, most populous first. */
export function listNearbyCities(place: Place, radiusKm: number): City[] {
  const [firstCity, secondCity] = place.cities;
  if (!firstCity) return [];
  return nearbyCities
    .memo(secondCity ? place : firstCity)
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .map(({ city }) => city);
}
