import type { EventInput, HostedEvent } from '@crewfolk/contract/events';
import { formatTimeZone } from '@crewfolk/contract/timeZones';
import { LRUCache } from 'lru-cache';
import { parseCityField } from '../search/lexicon/cityField';
import { CITIES, isWithin, type City, type Place } from '../search/lexicon/gazetteer';

type Venue = Pick<EventInput, 'city' | 'timeZone'>;

/** An unlisted town has the cities of the area that follows its name, as in "Wai, Maharashtra". */
function listCities(place: Place): City[] {
  if (place.cities.length > 0) return place.cities;
  const area = place.type === 'unlisted' ? place.parents[0] : place;
  return area ? CITIES.filter((city) => isWithin(city, area)) : [];
}

// A page of events reads twenty fields.
const timeZonesByField = new LRUCache<string, string[]>({
  max: 5000,
  memoMethod(text): string[] {
    const cities = parseCityField(text).flatMap(listCities);
    return [...new Set(cities.map(({ timeZone }) => timeZone))];
  },
});

/** Returns `null` if the city field names no known place, or places in several time zones. */
export function findCityTimeZone(city: string): string | null {
  const [timeZone = null, ...otherZones] = timeZonesByField.memo(city);
  return otherZones.length === 0 ? timeZone : null;
}

/** Names the zone after the venue's city, unless the host chose a zone that the city is not in. */
export function formatVenueTimeZone({ city, timeZone }: Venue): string {
  const zoneLabel = formatTimeZone(timeZone);
  const cityZone = findCityTimeZone(city);
  const [firstPlace] = parseCityField(city);
  const place = firstPlace?.type === 'neighbourhood' ? firstPlace.cities[0] : firstPlace;
  // Compares labels, because one zone can have several names.
  return place && cityZone && formatTimeZone(cityZone) === zoneLabel ? `${place.name} time` : zoneLabel;
}

export function addTimeZoneLabel<Row extends Venue>(row: Row): Row & Pick<HostedEvent, 'timeZoneLabel'> {
  return { ...row, timeZoneLabel: formatVenueTimeZone(row) };
}
