import type { QueryChip, TextRange } from '@crewfolk/contract/search';
import type { ParsedQuery } from './analyser/queries';

const SEPARATORS = String.raw`\s,&+/`;
// Only separators delimit a connecting word: `\b` would also find the "a" of "año" and "A-list".
const CONNECTOR = `[${SEPARATORS}]|(?<![^${SEPARATORS}])(?:in|at|near|around|outside|except|not|and|or|an?)(?![^${SEPARATORS}])`;
const TRAILING_CONNECTORS = new RegExp(`(?:${CONNECTOR}){1,8}$`, 'i');
const LEADING_CONNECTORS = new RegExp(`^(?:${CONNECTOR})+`, 'i');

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
  const parts: [string, TextRange][] = [
    ...crafts.map((part): [string, TextRange] => [part.value.label, part]),
    ...locations.map((part): [string, TextRange] => [part.value.name, part]),
    ...negatedCities.map((part): [string, TextRange] => [`Not in ${part.value.name}`, part]),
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
