import type Joi from 'joi';
import { buildWholeNumberSchema } from './numbers';
import { reportInvalid } from './validation';

export const MAX_RATE = 1_000_000_000;

export interface RateRange {
  /** Whole units of `currency`. Either end may be absent. */
  rateMin: number | null;
  rateMax: number | null;
  /** An ISO 4217 code. */
  currency: string;
}

export const rateMinSchema = buildWholeNumberSchema('The minimum', { min: 0, max: MAX_RATE }).default(null);

/** `minFieldName` is the sibling field that holds the minimum. It must be declared before this one. */
export function buildRateMaxSchema(minFieldName: string): Joi.Schema {
  return buildWholeNumberSchema('The maximum', { min: 0, max: MAX_RATE })
    .default(null)
    .custom((maximum: number, helpers) => {
      const [siblings] = helpers.state.ancestors as [Record<string, unknown>];
      const minimum = siblings[minFieldName];
      return typeof minimum === 'number' && maximum < minimum
        ? reportInvalid(helpers, "The maximum can't be lower than the minimum.")
        : maximum;
    });
}

function formatAmount(amount: number, currency: string): string {
  // Rupees are grouped in lakhs.
  return amount.toLocaleString(currency === 'INR' ? 'en-IN' : 'en', {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}

/** For example "₹5,000 – ₹8,000" or "From $200". */
export function formatRateRange({ rateMin, rateMax, currency }: RateRange): string {
  const minimum = rateMin === null ? null : formatAmount(rateMin, currency);
  const maximum = rateMax === null ? null : formatAmount(rateMax, currency);
  if (minimum === null) return maximum === null ? 'Rate on request' : `Up to ${maximum}`;
  if (maximum === null) return `From ${minimum}`;
  return minimum === maximum ? minimum : `${minimum} – ${maximum}`;
}
