import cityTable from '../data/cities.json';
import { PhraseIndex } from './phraseIndex';
import { listWords, tokenizeText } from './tokens';

export interface City {
  key: string;
  name: string;
  isCommonWord: boolean;
  /** The name and aliases, folded. */
  foldedNames: string[];
}

const CITIES: City[] = cityTable.map(({ name, aliases, isCommonWord = false }) => ({
  key: listWords(name).join(''),
  name,
  isCommonWord,
  foldedNames: [name, ...aliases].map((alias) => listWords(alias).join(' ')),
}));

export const cityIndex = new PhraseIndex<City>(
  CITIES.flatMap((city) => city.foldedNames.map((name): [string, City] => [name, city])),
);

/**
 * Returns the keys of the cities in a city field, so "Bombay" and "Mumbai, India" agree.
 * A town missing from the table is keyed by its own words, up to the first comma.
 */
export function listCityKeys(cityText: string): string[] {
  const knownKeys = cityIndex.findMatches(tokenizeText(cityText)).map(({ entry }) => entry.key);
  return knownKeys.length > 0 ? knownKeys : [listWords(cityText.split(',')[0] ?? '').join('')];
}

/** Returns the names of cities, most populous first, that have a name starting with `prefix`. */
export function suggestCities(prefix: string, limit: number): string[] {
  const foldedPrefix = listWords(prefix).join(' ');
  return CITIES.filter((city) => city.foldedNames.some((name) => name.startsWith(foldedPrefix)))
    .slice(0, limit)
    .map((city) => city.name);
}
