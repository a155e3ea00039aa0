// Function words that say how to read their neighbours. data/README.md explains each list.
import cueTable from '../data/cues.json';
import { listWords, startsClause, type Token, type TokenSpan } from './tokens';

type CueName = keyof typeof cueTable;

interface CueList {
  /** Folded, with the words joined by spaces. */
  phrases: Set<string>;
  words: Set<string>;
}

const MAX_CUE_LENGTH = 4;
const LIST_SEPARATOR = /[,&+/;\n•|]/;

const CUE_LISTS = Object.fromEntries(
  Object.entries(cueTable).map(([name, phrases]) => {
    const wordLists = phrases.map(listWords);
    return [
      name,
      { phrases: new Set(wordLists.map((words) => words.join(' '))), words: new Set(wordLists.flat()) },
    ];
  }),
) as Record<CueName, CueList>;

export function listCues(name: CueName): string[] {
  return [...CUE_LISTS[name].phrases];
}

export function isCueWord(name: CueName, word: string): boolean {
  return CUE_LISTS[name].phrases.has(word);
}

/** Returns the start of the longest cue that directly precedes `tokens[index]` in its clause, or else `index`. */
export function skipCueBackward(name: CueName, tokens: Token[], index: number): number {
  const { phrases, words } = CUE_LISTS[name];
  let cueStart = index;
  let phrase = '';
  for (let start = index - 1; start >= index - MAX_CUE_LENGTH; start -= 1) {
    const word = tokens[start]?.word ?? '';
    if (!words.has(word) || startsClause(tokens, start + 1)) break;
    phrase = phrase ? `${word} ${phrase}` : word;
    if (phrases.has(phrase)) cueStart = start;
  }
  return cueStart;
}

/** Returns the end of the longest cue that starts at `tokens[index]`, or else `index`. */
export function findCueEnd(name: CueName, tokens: Token[], index: number): number {
  const { phrases, words } = CUE_LISTS[name];
  let cueEnd = index;
  let phrase = '';
  for (let last = index; last < index + MAX_CUE_LENGTH; last += 1) {
    const word = tokens[last]?.word ?? '';
    if (!words.has(word) || (phrase && startsClause(tokens, last))) break;
    phrase = phrase ? `${phrase} ${word}` : word;
    if (phrases.has(phrase)) cueEnd = last + 1;
  }
  return cueEnd;
}

/** Like `findCueEnd`, for a cue that must share its clause with the word before it. */
export function skipCueForward(name: CueName, tokens: Token[], index: number): number {
  return startsClause(tokens, index) ? index : findCueEnd(name, tokens, index);
}

export function followsCue(name: CueName, tokens: Token[], index: number): boolean {
  return skipCueBackward(name, tokens, index) < index;
}

export function precedesCue(name: CueName, tokens: Token[], endIndex: number): boolean {
  return skipCueForward(name, tokens, endIndex) > endIndex;
}

export function findCueSpans(name: CueName, tokens: Token[]): TokenSpan[] {
  const spans: TokenSpan[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    const endIndex = findCueEnd(name, tokens, startIndex);
    if (endIndex > Math.max(startIndex, spans.at(-1)?.endIndex ?? 0)) spans.push({ startIndex, endIndex });
  }
  return spans;
}

/** Whether a comma, a conjunction or the like comes directly before `tokens[index]`. */
export function startsListItem(tokens: Token[], index: number): boolean {
  return LIST_SEPARATOR.test(tokens[index]?.separator ?? '') || followsCue('conjunction', tokens, index);
}

/** Whether the two spans are items of one list, with at most `maxGap` words between them. */
export function areListed(tokens: Token[], first: TokenSpan, second: TokenSpan, maxGap: number): boolean {
  const [left, right] = first.startIndex < second.startIndex ? [first, second] : [second, first];
  if (right.startIndex - left.endIndex > maxGap) return false;
  for (let index = left.endIndex; index <= right.startIndex; index += 1) {
    if (startsListItem(tokens, index)) return true;
  }
  return false;
}

/** Returns `anchors` and those of `spans` that a list joins to them, item by item, in the order of `spans`. */
export function expandLists<Span extends TokenSpan>(
  tokens: Token[],
  anchors: Span[],
  spans: Span[],
  maxGap: number,
): Span[] {
  const items = new Set(anchors);
  for (const item of items) {
    for (const span of spans) if (areListed(tokens, item, span, maxGap)) items.add(span);
  }
  return spans.filter((span) => items.has(span));
}
