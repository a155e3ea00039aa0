import { cityIndex } from './cities';
import { coversIndex } from './phraseIndex';
import type { CityMatch } from './selection';
import { getPrecedingWords, type Token } from './tokens';

// "Fine if not in Pune", "pro or not in Goa" and "just outside Leeds" rule nothing out.
const NEGATION_CUE =
  /\b(?:(?<!(?:if|or|why) )not|isnt|arent|except|excluding|other than|anywhere but|(?<!(?:just|or|and) )outside(?: of)?)(?: based)?(?: in| near| from)?(?: north| south| east| west| central)?$/;
// The cue's other words are stop words.
const CUE_WORD = /^(?:arent|except|excluding|anywhere|outside)$/;

/** Whether `match` continues a list of cities. A comma counts only if the list goes on to an "or" or "and". */
function continuesList(tokens: Token[], matches: CityMatch[], matchIndex: number): boolean {
  const [previous, match] = [matches[matchIndex - 1], matches[matchIndex]];
  if (!previous || !match) return false;
  const gapWords = tokens.slice(previous.endIndex, match.startIndex).map(({ word }) => word);
  return gapWords.length === 0
    ? continuesList(tokens, matches, matchIndex + 1)
    : /^(?:and|n?or)$/.test(gapWords.join(' '));
}

/** Returns the cities that the query rules out, as in "not in Indore" or "except Indore and Bhopal". */
export function findNegatedCities(tokens: Token[]): CityMatch[] {
  const matches = cityIndex.findMatches(tokens);
  const negatedCities: CityMatch[] = [];
  for (const [index, match] of matches.entries()) {
    const isInNegatedList =
      negatedCities.at(-1) === matches[index - 1] && continuesList(tokens, matches, index);
    if (isInNegatedList || NEGATION_CUE.test(getPrecedingWords(tokens, match.startIndex, 4)))
      negatedCities.push(match);
  }
  return negatedCities;
}

/** Drops `cities` and their cues. Each city ends its clause, or the negation would pass to the next word. */
export function removeCityTokens(tokens: Token[], cities: CityMatch[]): Token[] {
  if (cities.length === 0) return tokens;
  return tokens
    .map((token, index) => (coversIndex(cities, index - 1) ? { ...token, separator: ', ' } : token))
    .filter(({ word }, index) => !coversIndex(cities, index) && !CUE_WORD.test(word));
}
