export interface RateRange {
  /** Whole units of `currency`. Either end may be absent. */
  rateMin: number | null;
  rateMax: number | null;
  /** An ISO 4217 code. */
  currency: string;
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
