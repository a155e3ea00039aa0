import { MAX_RATE, type RateRange } from '@crewfolk/contract/rates';

function getRateBucket(amount: number): number {
  return Math.floor(Math.log2(amount + 1));
}

/**
 * Returns one search flag for each power of two that the range touches. Ranges that overlap share a flag,
 * so the index narrows a budget filter before the exact comparison.
 */
export function listRateFlags({ rateMin, rateMax, currency }: RateRange): string[] {
  const firstBucket = getRateBucket(rateMin ?? 0);
  const bucketCount = getRateBucket(rateMax ?? MAX_RATE) - firstBucket + 1;
  return Array.from({ length: bucketCount }, (_value, offset) => `${currency}${firstBucket + offset}`);
}
