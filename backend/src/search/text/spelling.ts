import measureEditDistance from 'damerau-levenshtein';

const MIN_LENGTH_FOR_TWO_EDITS = 8;

const SOUND_REPLACEMENTS: Record<string, string> = { ph: 'f', ch: 'c', k: 'c', y: 'i', z: 's' };

/** Merges spellings that sound alike, so "fotografer" and "photographer" meet. */
function mergeSimilarLetters(word: string): string {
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

/** Lists every string that is one deletion, swap, replacement or insertion of a letter of `alphabet` away. */
export function listSingleEdits(word: string, alphabet: string): string[] {
  const letters = [...new Set(alphabet + word)];
  const edits = Array.from({ length: word.length + 1 }, (_value, index) => index).flatMap((index) =>
    letters.flatMap((letter) => [
      word.slice(0, index) + letter + word.slice(index),
      word.slice(0, index) + letter + word.slice(index + 1),
    ]),
  );
  return [...new Set([...listDeletions(word), ...listTranspositions(word), ...edits])].filter(
    (edit) => edit !== word,
  );
}

/** A word and its likely misspellings share at least one of these keys. */
export function listTypoKeys(word: string): string[] {
  const mergedKey = mergeSimilarLetters(word);
  const mergedKeys = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? listDeletions(mergedKey) : [mergedKey];
  return [...new Set([...listDeletions(word), ...mergedKeys])];
}

export function countEdits(typedWord: string, word: string): number {
  return measureEditDistance(typedWord, word).steps;
}

/** Allows one edit or a spelling by sound, and in a long word one edit more. */
export function isPlausibleTypo(typedWord: string, word: string): boolean {
  const maxEditCount = typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return (
    countEdits(typedWord, word) <= maxEditCount ||
    countEdits(mergeSimilarLetters(typedWord), mergeSimilarLetters(word)) < maxEditCount
  );
}
