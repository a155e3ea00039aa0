import { cityIndex } from './cities';
import { coversIndex } from './phraseIndex';
import type { CityMatch } from './selection';
import { getPrecedingWords, type Token } from './tokens';

// "Fine if not in Pune", "why not Goa" and "just outside Leeds" rule nothing out.
const NEGATION_CUE =
  /\b(?:(?<!(?:if|why) )not|isnt|arent|except|excluding|other than|anywhere but|(?<!(?:just|or|and) )outside(?: of)?)(?: based)?(?: in| near| from)?$/;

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

/** Drops the tokens of `cities`. Each ends its clause, or the negation would pass to the next word. */
export function removeCityTokens(tokens: Token[], cities: CityMatch[]): Token[] {
  return tokens
    .map((token, index) => (coversIndex(cities, index - 1) ? { ...token, separator: ', ' } : token))
    .filter((_token, index) => !coversIndex(cities, index));
}
