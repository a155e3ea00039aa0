// Finds amounts of money, such as "under 5k", "₹18,000" and "budget 35-40k".
import { DEFAULT_CURRENCY } from '@crewfolk/contract/currencies';
import { MAX_RATE, type RateRange } from '@crewfolk/contract/rates';
import { normalizeDigits } from '@crewfolk/contract/text';
import amountWords from '../data/amounts.json';
import type { Located } from '../text/tokens';

const { budgetWords, approximationWords, rangeWords, otherUnits } = amountWords;
const { maximumPrefixes, minimumPrefixes, maximumSuffixes, minimumSuffixes } = amountWords;
const MULTIPLIERS = new Map(Object.entries(amountWords.multipliers));
const CURRENCIES = new Map(Object.entries(amountWords.currencies));

// "Under 18" is not about money.
const MIN_AMOUNT_WITHOUT_CURRENCY = 100;

/** A pattern for any of `phrases`, longest first, that does not start or end inside a word. */
function buildAlternation(phrases: Iterable<string>): string {
  const sortedPhrases = [...phrases].sort((first, second) => second.length - first.length);
  const words = sortedPhrases.filter((phrase) => /\p{L}/u.test(phrase));
  const symbols = sortedPhrases.filter((phrase) => !words.includes(phrase));
  // The words share one pair of lookarounds, because each \p{L} is slow to compile.
  const patterns = [
    String.raw`(?<!\p{L})(?:${words.join('|')})(?!\p{L})`,
    ...symbols.map((symbol) => symbol.replace(/[$+/]/g, '\\$&')),
  ];
  return `(?:${patterns.join('|')})`;
}

const CURRENCY = buildAlternation(CURRENCIES.keys());
const LEAD_IN = buildAlternation([...budgetWords, ...approximationWords]);

function buildAmountPattern(name: string): string {
  const start = String.raw`(?<![\p{L}\d])|(?<=${CURRENCY})`;
  const digits = String.raw`(?<${name}>\d+(?:,\d{2,3})*(?:\.\d+)?)`;
  const multiplier = `(?<${name}Multiplier>${buildAlternation(MULTIPLIERS.keys())})`;
  return String.raw`(?:${CURRENCY}\.? ?)?(?:${start})${digits}(?: ?${multiplier})?(?: ?${CURRENCY})?(?![\p{L}\d])`;
}

const AMOUNT_PATTERN = new RegExp(
  [
    `(?<leadIn>(?:${LEAD_IN}[ :=*-]{0,4}){0,3})`,
    `(?:(?<prefix>${buildAlternation([...maximumPrefixes, ...minimumPrefixes])})[ :*]{0,3})?`,
    buildAmountPattern('first'),
    `(?: ?${buildAlternation(rangeWords)} ?${buildAmountPattern('second')})?`,
    // In "min 5k max 20k" the second cue belongs to the amount after it.
    String.raw`(?: ?(?<suffix>${buildAlternation([...maximumSuffixes, ...minimumSuffixes])})(?![ :]*(?:\d|${CURRENCY})))?`,
  ].join(''),
  'giu',
);
const CURRENCY_PATTERN = new RegExp(CURRENCY, 'u');
const BUDGET_WORD_PATTERN = new RegExp(buildAlternation(budgetWords), 'iu');
const OTHER_UNIT_PATTERN = new RegExp(`^ ?${buildAlternation(otherUnits)}`, 'iu');

function parseAmount(digits: string, multiplier = ''): number {
  const amount = Number(digits.replaceAll(',', '')) * (MULTIPLIERS.get(multiplier.toLowerCase()) ?? 1);
  return Math.min(Math.round(amount), MAX_RATE);
}

function parseRange({ 0: source, groups = {} }: RegExpExecArray): RateRange | null {
  const { leadIn = '', prefix, suffix, first = '', firstMultiplier, second, secondMultiplier } = groups;
  const currency = CURRENCIES.get(CURRENCY_PATTERN.exec(source.toLowerCase())?.[0] ?? '');
  const limit = (prefix ?? suffix ?? '').toLowerCase();
  const amount = second ? parseAmount(second, secondMultiplier) : parseAmount(first, firstMultiplier);

  // "4k" alone may be a video format, and an amount that is not round may be a year.
  const hasWeakCue =
    Boolean(leadIn || suffix || secondMultiplier) && amount % MIN_AMOUNT_WITHOUT_CURRENCY === 0;
  const hasCue = Boolean(prefix) || BUDGET_WORD_PATTERN.test(source) || hasWeakCue;
  if (!currency && !(hasCue && amount >= MIN_AMOUNT_WITHOUT_CURRENCY)) return null;

  const range = { rateMin: null, rateMax: amount, currency: currency ?? DEFAULT_CURRENCY };
  const isMinimum = (prefix ? minimumPrefixes : minimumSuffixes).includes(limit);
  if (!second) return isMinimum ? { ...range, rateMin: amount, rateMax: null } : range;
  // The "k" of "35-40k" applies to both ends, but not that of "500-2k".
  const rateMin = [parseAmount(first, firstMultiplier ?? secondMultiplier), parseAmount(first)].find(
    (minimum) => minimum <= amount,
  );
  return { ...range, rateMin: rateMin ?? null };
}

/** Takes each end from the first range that has it, so "min 5k max 20k" is one range. */
function mergeRanges(first: RateRange, second: RateRange): RateRange {
  const merged = {
    ...first,
    rateMin: first.rateMin ?? second.rateMin,
    rateMax: first.rateMax ?? second.rateMax,
  };
  return (merged.rateMin ?? 0) <= (merged.rateMax ?? MAX_RATE) ? merged : first;
}

/** Returns each mention of money, all with the one budget that they add up to. */
export function findBudgets(prose: string): Located<RateRange>[] {
  if (!/\p{Nd}/u.test(prose)) return [];
  const text = prose.replace(/\p{Nd}/gu, (digit) => normalizeDigits(digit).padEnd(digit.length));
  const mentions = [...text.matchAll(AMOUNT_PATTERN)].flatMap((match) => {
    const end = match.index + match[0].length;
    const value = OTHER_UNIT_PATTERN.test(text.slice(end)) ? null : parseRange(match);
    return value ? { value, start: match.index, end } : [];
  });
  const ranges = mentions.map(({ value }) => value);
  return mentions.map((mention) => ({ ...mention, value: ranges.reduce(mergeRanges) }));
}
