// Removes parts from the text of a query, together with the words that only led to them.
import type { TextRange } from '@crewfolk/contract/search';
import { isCueWord } from '../text/cues';
import { isStopWord, listWords } from '../text/tokens';
import type { SoughtCraft } from '../understanding/description';
import type { ParsedQuery } from '../understanding/query';

/** A part of the query, or a word or separator between parts. */
interface Fragment {
  text: string;
  role: 'removed' | 'kept' | 'other';
}

// Hyphens do not separate, so "A-list" and "drive-in" stay whole.
const FRAGMENT_PATTERN = /[\s,;&+/]+|[^\s,;&+/]+/g;

function splitQuery(text: string, removed: TextRange[], kept: TextRange[]): Fragment[] {
  const fragments: Fragment[] = [];
  let offset = 0;
  function addGap(end: number): void {
    for (const [match] of text.slice(offset, end).matchAll(FRAGMENT_PATTERN))
      fragments.push({ text: match, role: 'other' });
  }
  for (const range of [...removed, ...kept].sort((first, second) => first.start - second.start)) {
    if (range.end <= offset) continue;
    addGap(range.start);
    const role = removed.includes(range) ? 'removed' : 'kept';
    fragments.push({ text: text.slice(Math.max(offset, range.start), range.end), role });
    offset = range.end;
  }
  addGap(text.length);
  return fragments;
}

/** Marks the punctuation and the words that pass `isDropped`, from `fragments[index]` on. Returns the next index. */
function dropFragments(
  fragments: Fragment[],
  index: number,
  direction: 1 | -1,
  isDropped: (word: string) => boolean,
): number {
  const fragment = fragments[index];
  if (!fragment || fragment.role === 'kept') return index;
  const words = listWords(fragment.text);
  if (fragment.role === 'other' && !(words.length <= 1 && words.every(isDropped))) return index;
  fragment.role = 'removed';
  return dropFragments(fragments, index + direction, direction, isDropped);
}

const isListWord = (word: string): boolean => isCueWord('conjunction', word) || isCueWord('article', word);
const isConnector = (word: string): boolean =>
  isListWord(word) || isCueWord('placePreposition', word) || isCueWord('placeConnector', word);

function joinFragments(fragments: Fragment[]): string {
  return fragments
    .map(({ text, role }) => (role === 'removed' ? ' ' : text))
    .join('')
    .replace(/ +(?=[ ,;.!?])/g, '')
    .trim();
}

export function removeParts(text: string, removed: TextRange[], kept: TextRange[]): string {
  const fragments = splitQuery(text, removed, kept);
  const removedIndexes = fragments.flatMap(({ role }, index) => (role === 'removed' ? index : []));
  for (const index of removedIndexes) {
    const previous = fragments[dropFragments(fragments, index, -1, isConnector)];
    // The first item of a list has its comma or conjunction after it.
    if (previous?.role !== 'kept') dropFragments(fragments, index, 1, previous ? isListWord : isConnector);
  }
  return joinFragments(fragments);
}

/** Also removes the stop words around the parts, such as "looking for a" and "chahiye", which would ask for another. */
export function removeRequest(text: string, removed: TextRange[], kept: TextRange[]): string {
  const fragments = splitQuery(text, removed, kept);
  const removedIndexes = fragments.flatMap(({ role }, index) => (role === 'removed' ? index : []));
  for (const index of removedIndexes) {
    const isFirst = dropFragments(fragments, index, -1, isStopWord) < 0;
    dropFragments(fragments, index, 1, (word) => isStopWord(word) && (isFirst || !isConnector(word)));
  }
  return joinFragments(fragments);
}

/** Removes crafts of a crew with the words and places that are only theirs, and also `otherRanges`. */
export function removeCrafts(
  query: ParsedQuery,
  removedCrafts: SoughtCraft[],
  otherRanges: TextRange[] = [],
): string {
  const { text, crafts, places, negatedPlaces, hashtags } = query;
  const keptCrafts = crafts.filter((craft) => !removedCrafts.includes(craft));
  const keptPlaces = keptCrafts.flatMap((craft) => craft.places);
  const removed = [
    ...removedCrafts.map(({ modifierStart, end }) => ({ start: modifierStart, end })),
    ...places.filter(({ start }) => !keptPlaces.some((place) => place.start === start)),
    ...otherRanges,
  ];
  return removeParts(text, removed, [...keptCrafts, ...keptPlaces, ...negatedPlaces, ...hashtags]);
}
