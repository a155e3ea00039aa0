// Finds amounts of money, such as "under 5k", "₹18,000" and "budget 35-40k".
import { DEFAULT_CURRENCY } from '@crewfolk/contract/currencies';
import { MAX_RATE, type RateRange } from '@crewfolk/contract/rates';
import { normalizeDigits } from '@crewfolk/contract/text';
import amountWords from '../data/amounts.json';
import type { Located } from '../text/tokens';

const { budgetWords, approximationWords, maximumWords, minimumWords, rangeWords } = amountWords;
const MULTIPLIERS = new Map(Object.entries(amountWords.multipliers));
const CURRENCIES = new Map(Object.entries(amountWords.currencies));

// "Under 18" and "within 10 km" are not about money.
const MIN_AMOUNT_WITHOUT_CURRENCY = 100;

/** A pattern for any of `phrases`, longest first, that does not start or end inside a word. */
function buildAlternation(phrases: Iterable<string>): string {
  const patterns = [...phrases]
    .sort((first, second) => second.length - first.length)
    .map((phrase) =>
      /\p{L}/u.test(phrase) ? `(?<!\\p{L})${phrase}(?!\\p{L})` : phrase.replace(/[$+/]/g, '\\$&'),
    );
  return `(?:${patterns.join('|')})`;
}

const CURRENCY = buildAlternation(CURRENCIES.keys());
const LIMIT = buildAlternation([...maximumWords, ...minimumWords]);
const LEAD_IN = buildAlternation([...budgetWords, ...approximationWords]);

function buildAmountPattern(name: string): string {
  const start = String.raw`(?<![\p{L}\d])|(?<=${CURRENCY})`;
  const digits = String.raw`(?<${name}>\d+(?:,\d{2,3})*(?:\.\d+)?)`;
  const multiplier = `(?<${name}Multiplier>${buildAlternation(MULTIPLIERS.keys())})`;
  return String.raw`(?:${CURRENCY}\.? ?)?(?:${start})${digits}(?: ?${multiplier})?(?: ?${CURRENCY})?(?![\p{L}\d])`;
}

const BUDGET_PATTERN = new RegExp(
  [
    `(?:(?:${LEAD_IN}|${LIMIT})[ :=*-]{0,4}){0,3}`,
    buildAmountPattern('first'),
    `(?: ?${buildAlternation(rangeWords)} ?${buildAmountPattern('second')})?`,
    `(?: ?${LIMIT})?`,
  ].join(''),
  'giu',
);
const CURRENCY_PATTERN = new RegExp(CURRENCY, 'u');
const LIMIT_PATTERN = new RegExp(LIMIT, 'u');
const BUDGET_WORD_PATTERN = new RegExp(buildAlternation(budgetWords), 'u');

function parseAmount(digits: string, multiplier = ''): number {
  const amount = Number(digits.replaceAll(',', '')) * (MULTIPLIERS.get(multiplier.toLowerCase()) ?? 1);
  return Math.min(Math.round(amount), MAX_RATE);
}

function parseBudget({ 0: source, groups = {} }: RegExpExecArray): RateRange | null {
  const { first = '', firstMultiplier, second, secondMultiplier } = groups;
  const phrase = source.toLowerCase();
  const currency = CURRENCIES.get(CURRENCY_PATTERN.exec(phrase)?.[0] ?? '');
  const limitWord = LIMIT_PATTERN.exec(phrase)?.[0];
  const amount = second ? parseAmount(second, secondMultiplier) : parseAmount(first, firstMultiplier);

  // "4k" alone may be a video format.
  const hasCue = Boolean(limitWord ?? secondMultiplier) || BUDGET_WORD_PATTERN.test(phrase);
  if (!currency && !(hasCue && amount >= MIN_AMOUNT_WITHOUT_CURRENCY)) return null;

  const range = { rateMin: null, rateMax: amount, currency: currency ?? DEFAULT_CURRENCY };
  if (!second)
    return minimumWords.includes(limitWord ?? '') ? { ...range, rateMin: amount, rateMax: null } : range;
  // The "k" of "35-40k" applies to both ends, but not that of "500-2k".
  const rateMin = [parseAmount(first, firstMultiplier ?? secondMultiplier), parseAmount(first)].find(
    (minimum) => minimum <= amount,
  );
  return { ...range, rateMin: rateMin ?? null };
}

export function findBudgets(prose: string): Located<RateRange>[] {
  if (!/\p{Nd}/u.test(prose)) return [];
  const text = prose.replace(/\p{Nd}/gu, (digit) => normalizeDigits(digit).padEnd(digit.length));
  return [...text.matchAll(BUDGET_PATTERN)].flatMap((match) => {
    const value = parseBudget(match);
    return value ? { value, start: match.index, end: match.index + match[0].length } : [];
  });
}
