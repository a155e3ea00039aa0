// Many Indian languages say "in" with a suffix, which also changes the name's ending: "punyat", "kochiyil".
import transliterateText from 'any-ascii';
import { CITIES, placeIndex } from '../lexicon/gazetteer';
import { findGenreId } from '../lexicon/genres';
import { listCues } from '../text/cues';
import { isEnglishWord } from '../text/english';
import { isStopWord } from '../text/tokens';

const SUFFIXES = listCues('placeSuffix').sort((first, second) => second.length - first.length);
const MIN_STEM_LENGTH = 3;
// Stems are short, so among smaller cities they would match too many other words.
const STEMMED_CITY_COUNT = 150;

function getStem(name: string): string {
  return transliterateText(name).replace(/[aeiouy]*m?$/, '');
}

const NAMES_BY_STEM = new Map(
  CITIES.filter(({ parents }) => parents.at(-1)?.key === 'IN')
    .slice(0, STEMMED_CITY_COUNT)
    .reverse()
    .flatMap(({ foldedNames }) => foldedNames.map((name): [string, string] => [getStem(name), name]))
    .filter(([stem]) => stem.length >= MIN_STEM_LENGTH),
);

/** Returns the folded name of the place that `word` is an inflected form of. */
export function findInflectedPlaceName(word: string): string | null {
  if (isStopWord(word) || isEnglishWord(word) || findGenreId(word)) return null;
  for (const suffix of SUFFIXES) {
    if (!word.endsWith(suffix)) continue;
    const base = word.slice(0, -suffix.length);
    const isName = placeIndex.findExact(base)?.some(({ isAmbiguous }) => !isAmbiguous);
    const name = isName ? base : NAMES_BY_STEM.get(getStem(base));
    if (name) return name;
  }
  return null;
}
