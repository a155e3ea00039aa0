import { findBudgets } from '@crewfolk/backend/search/understanding/budget';
import { MAX_RATE } from '@crewfolk/contract/rates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['editor under 5000', null, 5000, 'INR'],
  ['Under 5K', null, 5000, 'INR'],
  ['Budget around ₹18,000', null, 18_000, 'INR'],
  ['Rs.1,50,000/-', null, 150_000, 'INR'],
  ['budget - 1.2 lakh max', null, 120_000, 'INR'],
  ['५००० तक', null, 5000, 'INR'],
  ['Rs 35-40k', 35_000, 40_000, 'INR'],
  ['between 500 and 2k', 500, 2000, 'INR'],
  ['over $200', 200, null, 'USD'],
  ['10k se upar', 10_000, null, 'INR'],
])('"%s" is from %s to %s %s', (text, rateMin, rateMax, currency) => {
  expect(findBudgets(text)).toMatchObject([{ value: { rateMin, rateMax, currency } }]);
});

test.each(['4k drone', 'dancer under 18', '35mm', '14 feb 2027', 'within 10 km'])(
  '"%s" has no budget',
  (text) => {
    expect(findBudgets(text)).toEqual([]);
  },
);

test('any budget is an ordered range of whole amounts that a listing can have', () => {
  const fragment = fc.oneof(
    fc.nat().map(String),
    fc.constantFrom(' ', '-', '.', ',', 'k', 'cr', '₹', 'under', 'over', 'to'),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const ranges = findBudgets(fragments.join('')).map(({ value }) => [
        value.rateMin ?? 0,
        value.rateMax ?? MAX_RATE,
      ]);
      expect(
        ranges.filter(([min, max]) => !(Number.isInteger(min + max) && min <= max && max <= MAX_RATE)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
