export interface Mention {
  /** Lower case, without the "@". */
  handle: string;
  /** UTF-16 offsets of "@handle"; `end` is exclusive. */
  start: number;
  end: number;
}

// A letter before the "@" makes it an e-mail address, and two dots end a handle.
const MENTION_PATTERN = /(?<!\w)@\.?\w+(?:\.\w+)*/g;

export function locateMentions(text: string): Mention[] {
  return Array.from(text.matchAll(MENTION_PATTERN), ({ 0: match, index }) => ({
    handle: match.slice(1).toLowerCase(),
    start: index,
    end: index + match.length,
  }));
}
