// The server lists time zones because Hermes lacks `Intl.supportedValuesOf`.
import { formatTimeZone } from '@crewfolk/contract/timeZones';
import { listWords } from '../search/analyser/tokens';

interface TimeZoneEntry {
  timeZone: string;
  words: string[];
}

const SUGGESTION_COUNT = 6;

// Built on first use, because loading every zone's name would slow the server's start.
let entries: TimeZoneEntry[] | undefined;

function buildEntry(timeZone: string): TimeZoneEntry {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  const commonName = parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
  return { timeZone, words: listWords(`${timeZone} ${formatTimeZone(timeZone)} ${commonName}`) };
}

/** Finds time zones by the starts of the words of their city or common name: "kolk", "india", "new york". */
export function suggestTimeZones(query: string): string[] {
  entries ??= Intl.supportedValuesOf('timeZone').map(buildEntry);
  const prefixes = listWords(query);
  // Whole words rank first, so that India comes before Indiana.
  const countWholeWords = ({ words }: TimeZoneEntry): number =>
    prefixes.filter((prefix) => words.includes(prefix)).length;
  return entries
    .filter(({ words }) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))))
    .sort((first, second) => countWholeWords(second) - countWholeWords(first))
    .slice(0, SUGGESTION_COUNT)
    .map(({ timeZone }) => timeZone);
}
