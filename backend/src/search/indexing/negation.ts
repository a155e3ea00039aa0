// In a bio, a negation covers only the craft or genre that it negates.
import { craftIndex, type CraftMatch } from '../lexicon/crafts';
import { findGenreId } from '../lexicon/genres';
import { isCueWord, precedesCue } from '../text/cues';
import { isEnglishWord } from '../text/english';
import { coversIndex, isStopWord, startsClause, type Token, type TokenSpan } from '../text/tokens';

/** Returns the end of the craft or genre at `tokens[index]`, or else `index`. */
function findSubjectEnd(tokens: Token[], craftMatches: CraftMatch[], index: number): number {
  const craftMatch = craftMatches.find(({ startIndex }) => startIndex === index);
  if (craftMatch) return craftMatch.endIndex;
  const [word = '', nextWord] = tokens.slice(index, index + 2).map((token) => token.word);
  if (nextWord && findGenreId(word + nextWord)) return index + 2;
  return findGenreId(word) ? index + 1 : index;
}

/** Lists the subjects of "weddings, parties or DJ sets". A comma counts only if the list goes on to a conjunction. */
function listFurtherSubjects(tokens: Token[], craftMatches: CraftMatch[], index: number): TokenSpan[] {
  const { word = '', separator = '' } = tokens[index] ?? {};
  const hasConjunction = isCueWord('conjunction', word);
  const startIndex = hasConjunction ? index + 1 : index;
  const endIndex = findSubjectEnd(tokens, craftMatches, startIndex);
  if (endIndex === startIndex) return [];
  const rest = listFurtherSubjects(tokens, craftMatches, endIndex);
  const isListed = hasConjunction || /[/&+]/.test(separator) || (separator === ', ' && rest.length > 0);
  return isListed ? [{ startIndex, endIndex }, ...rest] : [];
}

function listNegatedSpans(tokens: Token[], craftMatches: CraftMatch[], negatorIndex: number): TokenSpan[] {
  let startIndex = negatorIndex + 1;
  while (!startsClause(tokens, startIndex) && isCueWord('negatedVerb', tokens[startIndex]?.word ?? ''))
    startIndex += 1;
  const word = tokens[startIndex]?.word;
  if (!word || startsClause(tokens, startIndex)) return [];

  // A word that English lacks is taken as a genre that the table lacks: "no klezmer", unlike "no frills".
  const isUnlistedGenre = !isEnglishWord(word) && !isStopWord(word);
  const endIndex = Math.max(
    findSubjectEnd(tokens, craftMatches, startIndex),
    startIndex + Number(isUnlistedGenre),
  );
  if (endIndex === startIndex) return [];
  return [{ startIndex, endIndex }, ...listFurtherSubjects(tokens, craftMatches, endIndex)];
}

/** Drops the "weddings" of "no weddings" and of "weddings nahi". */
export function removeNegatedTokens(tokens: Token[]): Token[] {
  if (!tokens.some(({ word }) => isCueWord('negator', word) || isCueWord('negationSuffix', word)))
    return tokens;
  const craftMatches = craftIndex.findMatches(tokens);
  const spans = tokens.flatMap(({ word }, index): TokenSpan[] => {
    if (isCueWord('negator', word)) return listNegatedSpans(tokens, craftMatches, index);
    const endIndex = findSubjectEnd(tokens, craftMatches, index);
    return precedesCue('negationSuffix', tokens, endIndex) ? [{ startIndex: index, endIndex }] : [];
  });
  return tokens.filter((_token, index) => !coversIndex(spans, index));
}
