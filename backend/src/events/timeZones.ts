// The server lists time zones because Hermes lacks `Intl.supportedValuesOf`.
import { formatTimeZone } from '@crewfolk/contract/timeZones';
import { CITIES, type Place } from '../search/lexicon/gazetteer';
import { listWords } from '../search/text/tokens';

interface TimeZoneEntry {
  timeZone: string;
  words: string[];
}

const SUGGESTION_COUNT = 6;
// `Intl` gives each abbreviation only in the locales that use it, and does not list UTC.
const ABBREVIATIONS_BY_ZONE = {
  UTC: 'utc gmt universal',
  'Asia/Kolkata': 'ist',
  'Europe/London': 'gmt bst',
  'Europe/Berlin': 'cet cest',
  'Europe/Athens': 'eet eest',
  'America/New_York': 'et est edt',
  'America/Chicago': 'ct cst cdt',
  'America/Denver': 'mt mst mdt',
  'America/Los_Angeles': 'pt pst pdt',
  'Asia/Dubai': 'gst',
  'Asia/Singapore': 'sgt',
  'Asia/Tokyo': 'jst',
  'Australia/Sydney': 'aest aedt',
};
const shortCountryNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

// Built on first use, because loading every zone's name would slow the server's start.
let entries: TimeZoneEntry[] | undefined;

function buildZoneEntry(timeZone: string): TimeZoneEntry {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  const commonName = parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
  return { timeZone, words: listWords(`${timeZone} ${formatTimeZone(timeZone)} ${commonName}`) };
}

function listAreaNames({ type, key, name }: Place): string[] {
  return type === 'country' ? [name, shortCountryNames.of(key) ?? key] : [name];
}

/** Cities come first, most populous first, so a country's or a state's main zone leads. */
function buildEntries(): TimeZoneEntry[] {
  const cityEntries = CITIES.flatMap(({ timeZone, foldedNames, parents }) =>
    [...foldedNames, ...parents.flatMap(listAreaNames)].map((name) => ({ timeZone, words: listWords(name) })),
  );
  const zonesBySize = new Set([
    ...CITIES.map(({ timeZone }) => timeZone),
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  const abbreviationEntries = Object.entries(ABBREVIATIONS_BY_ZONE).map(([timeZone, abbreviations]) => ({
    timeZone,
    words: listWords(`${abbreviations} time`),
  }));
  return [...cityEntries, ...abbreviationEntries, ...Array.from(zonesBySize, buildZoneEntry)];
}

/** Finds time zones by the starts of the words of a city, a country or their name: "pune", "pacific", "ist". */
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
  // Keyed by label, because one zone can have several names.
  const zonesByLabel = new Map(
    [...new Set(timeZones)].map((timeZone) => [formatTimeZone(timeZone), timeZone]),
  );
  return [...zonesByLabel.values()].slice(0, SUGGESTION_COUNT);
}
