const NEGATOR = String.raw`\b(?:no|not|never|except|(?:do|does|wo)n['’]?t)`;
// These end a negation, or turn it around: "not just weddings".
const SCOPE_END = String.raw`(?:just|only|your|but|and|so|i)\b`;
const NEGATED_PHRASE = new RegExp(String.raw`${NEGATOR}(?: (?!${SCOPE_END})[\p{L}'’-]+){1,4}`, 'giu');

/** Replaces phrases such as "no weddings" and "not a DJ" with spaces, so offsets stay valid. */
export function blankNegatedPhrases(text: string): string {
  return text.replace(NEGATED_PHRASE, (phrase) => ' '.repeat(phrase.length));
}
