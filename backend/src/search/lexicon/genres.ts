import genreTable from '../data/genres.json';
import { getSingular, listWords } from '../text/tokens';

const GENRE_IDS = new Map(
  genreTable.flatMap(({ id, words }) =>
    words.map((word): [string, string] => [listWords(word).join(''), id]),
  ),
);

/** Returns the genre, occasion or subject that a folded word names: "wedding" for "shaadi". */
export function findGenreId(word: string): string | null {
  return GENRE_IDS.get(word) ?? GENRE_IDS.get(getSingular(word)) ?? null;
}
