import type { PhraseIndex, PhraseMatch } from './phraseIndex';
import { isStopWord, type Token } from './tokens';

/** Finds a phrase that `tokens[index]` misspells or starts, together with a neighbouring word or alone. */
export function findCorrectedPhrase<Entry>(
  phraseIndex: PhraseIndex<Entry>,
  tokens: Token[],
  index: number,
): PhraseMatch<Entry> | null {
  const spans = [
    [index - 1, index + 1],
    [index, index + 2],
    [index, index + 1],
  ] as const;

  for (const [startIndex, endIndex] of spans) {
    if (startIndex < 0 || endIndex > tokens.length) continue;
    const words = tokens.slice(startIndex, endIndex).map((token) => token.word);
    if (words.some(isStopWord)) continue;

    const key = words.join('');
    const isLastWord = index === tokens.length - 1;
    const entry =
      (isLastWord ? phraseIndex.findByPrefix(key) : undefined) ??
      phraseIndex.findByTypo(key) ??
      phraseIndex.findByTypo(key.replace(/s$/, ''));
    if (entry) return { entry, startIndex, endIndex, isPlural: false };
  }
  return null;
}
