import type { Craft } from './crafts';
import { isEnglishWord } from './english';
import { coversIndex, type PhraseMatch } from './phraseIndex';
import { hasLocationCue, type CraftMatch } from './selection';
import { isStopWord, joinHyphenatedWords, type Token } from './tokens';
import type { WordInfo } from './vocabulary';

/** A word of the query that is neither filler nor part of a sought craft or location. */
export interface Keyword extends WordInfo {
  word: string;
  /** A craft that the word belongs to, although it is not the one being sought. */
  craft: Craft | null;
  /** It qualifies the sought craft: "candid" and "wedding" in "candid wedding photographer". */
  isModifier: boolean;
  /** It follows "in" or "near", so it may be a misspelt or unfinished town. */
  hasLocationCue: boolean;
  /** "kpop", for either word of "k-pop". */
  joinedWord: string | null;
}

interface KeywordContext {
  /** Every craft in the query, sought or not. */
  craftMatches: CraftMatch[];
  soughtCrafts: CraftMatch[];
  /** Other phrases whose words are not keywords. */
  excludedMatches: PhraseMatch<unknown>[];
}

function modifiesCraft(tokens: Token[], index: number, { startIndex }: CraftMatch): boolean {
  const followingTokens = tokens.slice(index + 1, startIndex + 1);
  return (
    index < startIndex &&
    followingTokens.every(({ word, separator }) => !isStopWord(word) && /^[ -]$/.test(separator))
  );
}

export function listKeywords(
  tokens: Token[],
  wordInfos: Map<string, WordInfo>,
  { craftMatches, soughtCrafts, excludedMatches }: KeywordContext,
): Keyword[] {
  const keywords = new Map<string, Keyword>();
  for (const [index, { word }] of tokens.entries()) {
    const info = wordInfos.get(word);
    if (!info || keywords.get(word)?.isModifier || coversIndex([...soughtCrafts, ...excludedMatches], index))
      continue;

    const isModifier = soughtCrafts.some((match) => modifiesCraft(tokens, index, match));
    keywords.set(word, {
      word,
      craft: craftMatches.find((match) => match.endIndex === index + 1)?.entry.craft ?? null,
      isModifier,
      hasLocationCue: hasLocationCue(tokens, index),
      joinedWord: joinHyphenatedWords(tokens, index) ?? joinHyphenatedWords(tokens, index + 1),
      ...info,
      // An English word is taken as typed, unless a craft suggests otherwise: "weeding photographer".
      corrections: isEnglishWord(word) && !isModifier ? [] : info.corrections,
    });
  }
  return [...keywords.values()];
}
