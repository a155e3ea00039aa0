// The server lists time zones because Hermes lacks `Intl.supportedValuesOf`.
import { formatTimeZone, getTimeZoneCity } from '@crewfolk/contract/timeZones';
import { listWords } from '../search/analyser/tokens';
import cityTable from '../search/data/cities.json';

interface TimeZoneEntry {
  timeZone: string;
  words: string[];
}

/** Node 20 has the property; later versions replace it with the method. */
interface LocaleTimeZones {
  timeZones?: string[];
  getTimeZones?: () => string[] | undefined;
}

const SUGGESTION_COUNT = 6;

// Built on first use, because loading every zone's name would slow the server's start.
let entries: TimeZoneEntry[] | undefined;

function buildZoneEntry(timeZone: string): TimeZoneEntry {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  const commonName = parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
  return { timeZone, words: listWords(`${timeZone} ${formatTimeZone(timeZone)} ${commonName}`) };
}

/** The city table has no time zones, so cities are included only where the country has just one. */
function buildCountryEntries(countryCode: string): TimeZoneEntry[] {
  const locale = new Intl.Locale('und', { region: countryCode }) as LocaleTimeZones;
  const timeZones = locale.getTimeZones?.() ?? locale.timeZones ?? [];
  const countryNames = (['long', 'short'] as const).map(
    (style) => new Intl.DisplayNames('en', { type: 'region', style }).of(countryCode) ?? countryCode,
  );
  const cities = timeZones.length === 1 ? cityTable.filter(({ country }) => country === countryCode) : [];
  const names = [...countryNames, ...cities.flatMap(({ name, aliases }) => [name, ...aliases])];
  return timeZones.flatMap((timeZone) => names.map((name) => ({ timeZone, words: listWords(name) })));
}

/** Zones named after larger cities come first, which is the order of the city table. */
function sortByCitySize(unsortedEntries: TimeZoneEntry[]): TimeZoneEntry[] {
  const cityIndexes = new Map(cityTable.map(({ name }, index) => [name, index]));
  const getRank = ({ timeZone }: TimeZoneEntry): number =>
    cityIndexes.get(getTimeZoneCity(timeZone)) ?? cityTable.length;
  return [...unsortedEntries].sort((first, second) => getRank(first) - getRank(second));
}

function buildEntries(): TimeZoneEntry[] {
  const countryCodes = [...new Set(cityTable.map(({ country }) => country))];
  return sortByCitySize([
    ...Intl.supportedValuesOf('timeZone').map(buildZoneEntry),
    ...countryCodes.flatMap(buildCountryEntries),
  ]);
}

/** Finds time zones by the starts of the words of a city, a country or their common name: "pune", "pacific". */
export function suggestTimeZones(query: string): string[] {
  entries ??= buildEntries();
  const prefixes = listWords(query);
  // Whole words rank first, so that India comes before Indiana.
  const countWholeWords = ({ words }: TimeZoneEntry): number =>
    prefixes.filter((prefix) => words.includes(prefix)).length;
  const timeZones = entries
    .filter(({ words }) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))))
    .sort((first, second) => countWholeWords(second) - countWholeWords(first))
    .map(({ timeZone }) => timeZone);
  return [...new Set(timeZones)].slice(0, SUGGESTION_COUNT);
}
