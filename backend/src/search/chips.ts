import type { QueryChip, TextRange } from '@crewfolk/contract/search';
import type { ParsedQuery } from './analyser/queries';
import { formatLocations } from './analyser/tiers';

const SEPARATORS = String.raw`\s,&+/`;
const CONNECTING_WORDS = 'in|at|near|around|and|or|an?';
const NEGATING_WORDS = "not|(?:is|are)n['’]?t|except|excluding|other than|anywhere but|outside(?: of)?";

// Only separators delimit a connecting word: `\b` would also find the "a" of "año" and "A-list".
function buildConnectorPattern(words: string): string {
  return `(?:[${SEPARATORS}]|(?<![^${SEPARATORS}])(?:${words})(?![^${SEPARATORS}]))`;
}

// A negation goes with the part that follows it, so one at the start of the remaining query stays.
const TRAILING_CONNECTORS = new RegExp(
  `${buildConnectorPattern(`${CONNECTING_WORDS}|${NEGATING_WORDS}`)}{1,8}$`,
  'i',
);
const LEADING_CONNECTORS = new RegExp(`^${buildConnectorPattern(CONNECTING_WORDS)}+`, 'i');

/** Removes `ranges` from the query, each with the comma, article or preposition that led to it. */
export function removeRanges(text: string, ranges: TextRange[]): string {
  return ranges
    .toSorted((first, second) => second.start - first.start)
    .reduce(
      (rest, { start, end }) => rest.slice(0, start).replace(TRAILING_CONNECTORS, '') + rest.slice(end),
      text,
    )
    .replace(LEADING_CONNECTORS, '')
    .trim();
}

export function listChips({
  text,
  crafts,
  locations,
  negatedCities,
  hashtags,
  handles,
}: ParsedQuery): QueryChip[] {
  // One chip for all of them: removing only the first city of a list would end the negation of the others.
  const negationLabel = `Not in ${formatLocations(negatedCities.map(({ value }) => value))}`;
  const parts: [string, TextRange][] = [
    ...crafts.map((part): [string, TextRange] => [part.value.label, part]),
    ...locations.map((part): [string, TextRange] => [part.value.name, part]),
    ...negatedCities.map((part): [string, TextRange] => [negationLabel, part]),
    ...hashtags.map((part): [string, TextRange] => [`#${part.value}`, part]),
    ...handles.map((part): [string, TextRange] => [`@${part.value}`, part]),
  ];
  const rangesByLabel = new Map<string, TextRange[]>();
  for (const [label, range] of parts) rangesByLabel.set(label, [...(rangesByLabel.get(label) ?? []), range]);
  return Array.from(rangesByLabel, ([label, ranges]) => ({
    label,
    remainingQuery: removeRanges(text, ranges),
  }));
}
