import type { Craft, CraftMatch } from '../lexicon/crafts';
import { findGenreId } from '../lexicon/genres';
import { isEnglishWord } from '../text/english';
import { adjoinsPrevious, coversIndex, isStopWord, type Token, type TokenSpan } from '../text/tokens';
import { hasPlaceCue } from './soughtPlaces';
import type { WordInfo, WordInfos } from './vocabulary';

/** A word of the query that is neither a stop word nor part of a sought craft or place. */
export interface Keyword extends WordInfo {
  word: string;
  /** A craft that the word belongs to, although it is not the one being sought. */
  craft: Craft | null;
  genreId: string | null;
  /** The sought craft that it stands before, as "candid" and "wedding" do in "candid wedding photographer". */
  modifiedCraft: Craft | null;
  /** It follows "in" or "near", so it may be a misspelt or unfinished town. */
  hasPlaceCue: boolean;
  /** "kpop" for either word of "k-pop", and "newborn" for either of "new born". */
  joinedWord: string | null;
}

interface KeywordContext {
  /** Every craft in the query, sought or not. */
  craftMatches: CraftMatch[];
  soughtCrafts: CraftMatch[];
  /** Other phrases whose words are not keywords. */
  excludedSpans: TokenSpan[];
}

// A count, a date, a time or a price.
const QUANTITY_PATTERN = /^\d+(?:st|nd|rd|th|am|pm|k)?$/;
const COUNT_PATTERN = /^\d{1,2}$/;

/** Returns the index of the first of the words that qualify the craft. */
export function findModifierStart(
  tokens: Token[],
  { startIndex }: TokenSpan,
  otherSpans: TokenSpan[],
): number {
  let index = startIndex;
  const isModifier = (token: Token | undefined): boolean => token !== undefined && !isStopWord(token.word);
  while (adjoinsPrevious(tokens, index) && isModifier(tokens[index - 1])) {
    if (coversIndex(otherSpans, index - 1)) break;
    index -= 1;
  }
  return index;
}

/** Returns the word that `tokens[index]` and the token before it may be two parts of. */
function joinWithPrevious(tokens: Token[], index: number, wordInfos: WordInfos): string | null {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token || !adjoinsPrevious(tokens, index)) return null;
  const joinedWord = previous.word + token.word;
  if (token.separator === '-' || findGenreId(joinedWord)) return joinedWord;

  const infos = [wordInfos.get(previous.word), wordInfos.get(token.word)];
  if (infos.includes(undefined)) return null;
  const hasUnknownPart = [previous, token].some(
    ({ word }, part) => infos[part]?.forms.length === 0 && !isEnglishWord(word),
  );
  return hasUnknownPart || isEnglishWord(joinedWord) ? joinedWord : null;
}

export function listKeywords(
  tokens: Token[],
  wordInfos: WordInfos,
  { craftMatches, soughtCrafts, excludedSpans }: KeywordContext,
): Keyword[] {
  const otherSpans = [...soughtCrafts, ...excludedSpans];
  const keywords = new Map<string, Keyword>();
  for (const [index, { word }] of tokens.entries()) {
    const info = wordInfos.get(word);
    if (!info || keywords.get(word)?.modifiedCraft || coversIndex(otherSpans, index)) continue;

    const modified = soughtCrafts.find(
      (match) => index < match.startIndex && index >= findModifierStart(tokens, match, soughtCrafts),
    );
    // "360 photographer" and "4k drone pilot" qualify the craft.
    if (soughtCrafts.length > 0 && (modified ? COUNT_PATTERN : QUANTITY_PATTERN).test(word)) continue;

    const joinedWord =
      joinWithPrevious(tokens, index, wordInfos) ?? joinWithPrevious(tokens, index + 1, wordInfos);
    const genreId = findGenreId(joinedWord ?? '') ?? findGenreId(word);
    keywords.set(word, {
      ...info,
      word,
      craft: craftMatches.find((match) => match.endIndex === index + 1)?.entry.craft ?? null,
      genreId,
      modifiedCraft: modified?.entry.craft ?? null,
      hasPlaceCue: hasPlaceCue(tokens, { startIndex: index, endIndex: index + 1 }),
      joinedWord,
      // An English word is taken as typed, unless a craft suggests otherwise: "weeding photographer".
      corrections: genreId || (isEnglishWord(word) && !modified) ? [] : info.corrections,
    });
  }
  return [...keywords.values()];
}
