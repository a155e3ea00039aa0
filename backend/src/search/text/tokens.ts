import { normalizeHashtag } from '@crewfolk/contract/hashtags';
import type { TextRange } from '@crewfolk/contract/search';
import stopWords from '../data/stopWords.json';

export interface Token {
  /** The folded form. */
  word: string;
  /** Offsets into the original text. */
  start: number;
  end: number;
  /** The text between the previous token and this one. */
  separator: string;
}

/** Token indexes; `endIndex` is exclusive. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

export interface Located<Value> extends TextRange {
  value: Value;
}

const MAX_WORD_LENGTH = 40;
const CLAUSE_SEPARATOR = /[.,;!?|•·\n]/;

// Letters include the circled and squared ones, which Unicode classifies as symbols.
const LETTER = String.raw`\p{L}\p{N}\u24B6-\u24E9\u{1F130}-\u{1F149}`;
const WORD_PATTERN = new RegExp(String.raw`([${LETTER}](?:[${LETTER}\p{M}\p{Cf}]|['’](?=\p{L}))*)`, 'u');
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

// Latin letters and small capitals that have no Unicode decomposition.
const LETTER_REPLACEMENTS = new Map([
  ...Array.from(
    'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢłøıđð',
    (letter, index) => [letter, 'abcdefghijklmnoprstuvwyzloidd'.charAt(index)] as const,
  ),
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['þ', 'th'],
]);

/** Folds case, decorative forms and Latin accents. Marks on other scripts are vowels, so they stay. */
function foldWord(text: string): string {
  if (/^\w+$/.test(text)) return text.toLowerCase().slice(0, MAX_WORD_LENGTH);
  const unaccented = normalizeHashtag(text)
    .normalize('NFD')
    .replace(/(?<=\p{sc=Latin})\p{M}+|['’]/gu, '')
    .normalize('NFC');
  return Array.from(unaccented, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter)
    .slice(0, MAX_WORD_LENGTH)
    .join('');
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  function addToken(typedWord: string, start: number): void {
    const word = foldWord(typedWord);
    if (!word) return;
    const end = start + typedWord.length;
    tokens.push({ word, start, end, separator: text.slice(previousEnd, start) });
    previousEnd = end;
  }

  const hasUnspacedScript = UNSPACED_SCRIPT.test(text);
  let offset = 0;
  // The pattern captures, so separators and words alternate.
  text.split(WORD_PATTERN).forEach((part, partIndex) => {
    const isWord = partIndex % 2 === 1;
    if (isWord && hasUnspacedScript && UNSPACED_SCRIPT.test(part)) {
      for (const { segment, index } of wordSegmenter.segment(part)) addToken(segment, offset + index);
    } else if (isWord) {
      addToken(part, offset);
    }
    offset += part.length;
  });
  return tokens;
}

export function listWords(text: string): string[] {
  return tokenizeText(text).map((token) => token.word);
}

const STOP_WORDS = new Set(Object.values(stopWords).flat().map(foldWord));

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Strips a regular English plural ending. */
export function getSingular(word: string): string {
  return word.endsWith('s') ? word.replace(/ies$/, 'y').replace(/(?<=ch|sh|ss)es$|(?<!s)s$/, '') : word;
}

/** Returns the word with its regular singular or plural. */
export function listNumberForms(word: string): string[] {
  const singular = getSingular(word);
  if (singular !== word) return [word, singular];
  return [word, `${word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=ch|sh|ss)$/, 'e')}s`];
}

/** Returns "kpop" when `tokens[index]` is the "pop" of "k-pop". */
export function joinHyphenatedWords(tokens: Token[], index: number): string | null {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  return previous && token?.separator === '-' ? previous.word + token.word : null;
}

/** Whether punctuation, or the start of the text, comes before `tokens[index]`. */
export function startsClause(tokens: Token[], index: number): boolean {
  return index <= 0 || CLAUSE_SEPARATOR.test(tokens[index]?.separator ?? '');
}

/** Whether only a space or a hyphen separates `tokens[index]` from the word before it. */
export function adjoinsPrevious(tokens: Token[], index: number): boolean {
  const separator = tokens[index]?.separator;
  return index > 0 && (separator === ' ' || separator === '-');
}

export function coversIndex(spans: TokenSpan[], index: number): boolean {
  return spans.some((span) => span.startIndex <= index && index < span.endIndex);
}

export function areOverlapping(first: TokenSpan, second: TokenSpan): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

export function getTextRange(tokens: Token[], { startIndex, endIndex }: TokenSpan): TextRange {
  return { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 };
}
