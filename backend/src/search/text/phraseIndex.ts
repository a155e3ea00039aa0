import { countEdits, isPlausibleTypo, listTypoKeys } from './spelling';
import { getSingular, isStopWord, listWords, type Token, type TokenSpan } from './tokens';

export interface PhraseMatch<Entry> extends TokenSpan {
  entry: Entry;
  isPlural: boolean;
}

const MAX_PHRASE_LENGTH = 4;
export const MIN_CORRECTION_LENGTH = 4;
const MIN_LENGTH_FOR_FIRST_LETTER_TYPO = 7;
const PHRASE_SEPARATOR = /^(?: *|[-_./]| ?[&+] ?)$/;

/** A full stop and a space end a phrase, except after an initial: "T. Nagar". */
function continuesPhrase(tokens: Token[], index: number): boolean {
  const separator = tokens[index]?.separator ?? '';
  return PHRASE_SEPARATOR.test(separator) || (separator === '. ' && tokens[index - 1]?.word.length === 1);
}

/** Looks up phrases of one or more words, exactly or approximately. Where two entries collide, the first wins. */
export class PhraseIndex<Entry> {
  /** Holds each phrase with and without its spaces, so "film maker" and "#filmmaker" meet. */
  private readonly entries = new Map<string, Entry>();
  private readonly keysByPrefix = new Map<string, string>();
  /** The keys are joined by spaces, which takes a third of the memory of arrays. */
  private readonly keysByTypoKey = new Map<string, string>();

  constructor(phrases: [phrase: string, entry: Entry][]) {
    for (const [phrase, entry] of phrases) {
      const words = listWords(phrase);
      if (!this.entries.has(words.join(''))) this.addKey(words.join(''), entry);
      if (!this.entries.has(words.join(' '))) this.entries.set(words.join(' '), entry);
      // "&" and "+" are separators, so "mixing & mastering" has no token for the phrase's "and".
      const symbolKey = words.filter((word) => word !== 'and').join('');
      if (!this.entries.has(symbolKey)) this.addKey(symbolKey, entry);
    }
  }

  private addKey(key: string, entry: Entry): void {
    this.entries.set(key, entry);
    for (let length = 1; length <= key.length; length += 1) {
      if (!this.keysByPrefix.has(key.slice(0, length))) this.keysByPrefix.set(key.slice(0, length), key);
    }
    for (const typoKey of listTypoKeys(key)) {
      const otherKeys = this.keysByTypoKey.get(typoKey);
      this.keysByTypoKey.set(typoKey, otherKeys ? `${otherKeys} ${key}` : key);
    }
  }

  findExact(key: string): Entry | undefined {
    return this.entries.get(key);
  }

  findByPrefix(prefix: string): Entry | undefined {
    return prefix.length < MIN_CORRECTION_LENGTH
      ? undefined
      : this.entries.get(this.keysByPrefix.get(prefix) ?? '');
  }

  /** Finds the closest phrase. In a short word the first letter must match, or "Rune" would become Pune. */
  findByTypo(typedKey: string): Entry | undefined {
    if (typedKey.length < MIN_CORRECTION_LENGTH) return undefined;
    const candidates = new Set(
      listTypoKeys(typedKey).flatMap((typoKey) => this.keysByTypoKey.get(typoKey)?.split(' ') ?? []),
    );
    const [closestKey = ''] = [...candidates]
      .filter((key) => key[0] === typedKey[0] || typedKey.length >= MIN_LENGTH_FOR_FIRST_LETTER_TYPO)
      .filter((key) => key.length >= MIN_CORRECTION_LENGTH && isPlausibleTypo(typedKey, key))
      .sort((first, second) => countEdits(typedKey, first) - countEdits(typedKey, second));
    return this.entries.get(closestKey);
  }

  private findLongestMatch(tokens: Token[], startIndex: number): PhraseMatch<Entry> | null {
    let match: PhraseMatch<Entry> | null = null;
    let joinedKey = '';
    let spacedKey = '';
    for (let index = startIndex; index < startIndex + MAX_PHRASE_LENGTH; index += 1) {
      const token = tokens[index];
      const isFirstWord = index === startIndex;
      if (!token || (!isFirstWord && !continuesPhrase(tokens, index))) break;
      joinedKey += token.word;
      const canContinue = this.keysByPrefix.has(joinedKey);
      // Only a plural can match without being the start of a key.
      if (!canContinue && !token.word.endsWith('s')) break;
      spacedKey += isFirstWord ? token.word : ` ${token.word}`;
      // Stop words are joined only as initials ("m.u.a"), or "go a" would become Goa.
      const isInitial = token.word.length === 1 && /^[./]$/.test(token.separator);
      const key = !isFirstWord && !isInitial && spacedKey.split(' ').some(isStopWord) ? spacedKey : joinedKey;
      const exactEntry = this.entries.get(key);
      const entry = exactEntry ?? this.entries.get(getSingular(key));
      if (entry) match = { entry, startIndex, endIndex: index + 1, isPlural: !exactEntry };
      if (!canContinue) break;
    }
    return match;
  }

  /** Returns the longest exact matches, left to right, without overlaps. */
  findMatches(tokens: Token[]): PhraseMatch<Entry>[] {
    const matches: PhraseMatch<Entry>[] = [];
    let index = 0;
    while (index < tokens.length) {
      const match = this.findLongestMatch(tokens, index);
      if (match) matches.push(match);
      index = match?.endIndex ?? index + 1;
    }
    return matches;
  }
}
