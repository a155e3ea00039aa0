import measureEditDistance from 'damerau-levenshtein';
import { isStopWord, listWords, type Token } from './tokens';

export interface PhraseMatch<Entry> {
  entry: Entry;
  /** Token indexes; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  isPlural: boolean;
}

const MAX_PHRASE_LENGTH = 4;
const MIN_CORRECTION_LENGTH = 4;
const PHRASE_SEPARATOR = /^(?: *|[-_./]| ?& ?)$/;

function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_letter, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Allows one edit, or two in a long word. */
export function isPlausibleTypo(typedWord: string, word: string): boolean {
  return measureEditDistance(typedWord, word).steps <= (typedWord.length >= 8 ? 2 : 1);
}

/** Looks up phrases of one or more words, exactly or approximately. Where two entries collide, the first wins. */
export class PhraseIndex<Entry> {
  /** Holds each phrase with and without its spaces, so "film maker" and "#filmmaker" meet. */
  private readonly entries = new Map<string, Entry>();
  private readonly keysByPrefix = new Map<string, string>();
  private readonly keysByDeletion = new Map<string, string[]>();

  constructor(phrases: [phrase: string, entry: Entry][]) {
    for (const [phrase, entry] of phrases) {
      const words = listWords(phrase);
      if (!this.entries.has(words.join(''))) this.addKey(words.join(''), entry);
      if (!this.entries.has(words.join(' '))) this.entries.set(words.join(' '), entry);
    }
  }

  private addKey(key: string, entry: Entry): void {
    this.entries.set(key, entry);
    for (let length = 1; length <= key.length; length += 1) {
      if (!this.keysByPrefix.has(key.slice(0, length))) this.keysByPrefix.set(key.slice(0, length), key);
    }
    for (const deletion of listDeletions(key)) {
      this.keysByDeletion.set(deletion, [...(this.keysByDeletion.get(deletion) ?? []), key]);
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

  /** The first letter must match, or "June" would become Pune. */
  findByTypo(typedKey: string): Entry | undefined {
    if (typedKey.length < MIN_CORRECTION_LENGTH) return undefined;
    const key = listDeletions(typedKey)
      .flatMap((deletion) => this.keysByDeletion.get(deletion) ?? [])
      .find(
        (key) =>
          key.length >= MIN_CORRECTION_LENGTH && key[0] === typedKey[0] && isPlausibleTypo(typedKey, key),
      );
    return this.entries.get(key ?? '');
  }

  private findLongestMatch(tokens: Token[], startIndex: number): PhraseMatch<Entry> | null {
    let match: PhraseMatch<Entry> | null = null;
    const words: string[] = [];
    for (const token of tokens.slice(startIndex, startIndex + MAX_PHRASE_LENGTH)) {
      if (words.length > 0 && !PHRASE_SEPARATOR.test(token.separator)) break;
      words.push(token.word);
      // Stop words are never joined, or "go a" would become Goa.
      const key = words.join(words.some(isStopWord) ? ' ' : '');
      const exactEntry = this.entries.get(key);
      const entry = exactEntry ?? this.entries.get(key.replace(/(?:(?<=ch|ss)e)?s$/, ''));
      if (entry) match = { entry, startIndex, endIndex: startIndex + words.length, isPlural: !exactEntry };
      if (!this.keysByPrefix.has(words.join(''))) break;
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
