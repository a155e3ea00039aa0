// Search flags that narrow a budget filter before the exact comparison. Amounts fall into buckets by powers
// of three. A listing has many flags so that a budget needs only two: GIN is slow on a long list of alternatives.
import type { Budget } from '@crewfolk/contract/marketplace';
import { MAX_RATE, type RateRange } from '@crewfolk/contract/rates';

function getBucket(amount: number): number {
  return Math.floor(Math.log(amount + 1) / Math.log(3));
}

const BUCKETS = Array.from({ length: getBucket(MAX_RATE) + 1 }, (_value, bucket) => bucket);

const buildAtMostFlag = (currency: string, bucket: number): string => `${currency}<${bucket}`;
const buildAtLeastFlag = (currency: string, bucket: number): string => `${currency}>${bucket}`;

/** The flags of every budget that the listing's range could overlap. A listing with no rate has none. */
export function listRateFlags({ rateMin, rateMax, currency }: RateRange): string[] {
  if (rateMin === null && rateMax === null) return [];
  return [
    ...BUCKETS.slice(getBucket(rateMin ?? 0)).map((bucket) => buildAtMostFlag(currency, bucket)),
    ...BUCKETS.slice(0, getBucket(rateMax ?? MAX_RATE) + 1).map((bucket) =>
      buildAtLeastFlag(currency, bucket),
    ),
  ];
}

/** The flags that a listing must all have to overlap the budget. */
export function listBudgetFlags({ budgetMin = null, budgetMax = null, currency }: Budget): string[] {
  const flags: string[] = [];
  if (currency && budgetMin !== null) flags.push(buildAtLeastFlag(currency, getBucket(budgetMin)));
  if (currency && budgetMax !== null) flags.push(buildAtMostFlag(currency, getBucket(budgetMax)));
  return flags;
}
