import measureEditDistance from 'damerau-levenshtein';

const MIN_LENGTH_FOR_TWO_EDITS = 8;

const SOUND_REPLACEMENTS: Record<string, string> = { ph: 'f', ch: 'c', k: 'c', y: 'i', z: 's' };

/** Merges spellings that sound alike, so "fotografer" and "photographer" meet. */
function getPhoneticKey(word: string): string {
  return word.replace(/ph|ch|[kyz]/g, (sound) => SOUND_REPLACEMENTS[sound] ?? sound).replace(/(.)\1/g, '$1');
}

function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_letter, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Lists the word with each pair of neighbouring letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

/** A word and its likely misspellings share at least one of these keys. */
export function listTypoKeys(word: string): string[] {
  const phoneticKey = getPhoneticKey(word);
  const phoneticKeys = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? listDeletions(phoneticKey) : [phoneticKey];
  return [...new Set([...listDeletions(word), ...phoneticKeys])];
}

export function countEdits(typedWord: string, word: string): number {
  return measureEditDistance(typedWord, word).steps;
}

/** Allows one edit or a spelling by sound, and in a long word one edit more. */
export function isPlausibleTypo(typedWord: string, word: string): boolean {
  const maxEditCount = typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return (
    countEdits(typedWord, word) <= maxEditCount ||
    countEdits(getPhoneticKey(typedWord), getPhoneticKey(word)) < maxEditCount
  );
}
