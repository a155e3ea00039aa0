// A phonetic key for names, under which their usual spellings and scripts meet: Laxmi, Lakshmi and लक्ष्मी.
import transliterateText from 'any-ascii';

const SOUND_RULES: [pattern: RegExp, replacement: string][] = [
  [/[^a-z]/g, ''],
  [/x/g, 'ks'],
  [/qu?|ck|ch?(?=[lr])/g, 'k'],
  [/ph/g, 'f'],
  [/z/g, 'j'],
  [/ow(?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  // Aspiration is written at will: Kartik, Karthik.
  [/(?<=.)h/g, ''],
  // The nasal sign of Indic scripts is transliterated as "m" whatever follows it.
  [/m(?=[cdgjkst]|$)/g, 'n'],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  // Indic scripts leave "a" unwritten, so शर्मा is transliterated as "srma".
  [/(?<=.)a/g, ''],
  [/(.)\1+/g, '$1'],
];

// Tamil script does not mark voicing, and Bengali has one letter for "b" and "v".
const CONSONANT_RULES: [pattern: RegExp, replacement: string][] = [
  [/^[aiu]+/, 'a'],
  [/[iu]/g, ''],
  [/g/g, 'k'],
  [/[cj]/g, 's'],
  [/d/g, 't'],
  [/[bfv]/g, 'p'],
  [/m/g, 'n'],
  [/(.)\1+/g, '$1'],
];

function applyRules(text: string, rules: [RegExp, string][]): string {
  return rules.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), text);
}

export function getPhoneticKey(word: string): string {
  return applyRules(transliterateText(word).toLowerCase(), SOUND_RULES);
}

/** Reduces a phonetic key to its consonant classes, in which Mohammed and Muhammad meet too. */
export function getConsonantKey(phoneticKey: string): string {
  return applyRules(phoneticKey, CONSONANT_RULES);
}
