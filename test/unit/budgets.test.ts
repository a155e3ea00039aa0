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
  ['14 feb 2027 under 20k', null, 20_000, 'INR'],
  ['not above 5k', null, 5000, 'INR'],
  ['not less than 10k', 10_000, null, 'INR'],
  ['min 5k max 20k', 5000, 20_000, 'INR'],
  ['5k budget', null, 5000, 'INR'],
  ['around 5k', null, 5000, 'INR'],
  ['5000 mein', null, 5000, 'INR'],
  ['between 5000 and 10000', 5000, 10_000, 'INR'],
  ['over $200', 200, null, 'USD'],
  ['10k se upar', 10_000, null, 'INR'],
])('"%s" is from %s to %s %s', (text, rateMin, rateMax, currency) => {
  expect(findBudgets(text)[0].value).toEqual({ rateMin, rateMax, currency });
});

test.each([
  '4k drone',
  'dancer under 18',
  '35mm',
  '14 feb 2027',
  'within 100 km',
  'up to 200 guests',
  '10k+ followers',
  'for 2027',
])('"%s" has no budget', (text) => {
  expect(findBudgets(text)).toEqual([]);
});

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
