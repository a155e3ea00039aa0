import { formatRateRange, MAX_RATE, rateMinSchema } from '@crewfolk/contract/rates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['5,000', 5000],
  ['1,50,000', 150_000],
  [' 5000 ', 5000],
  ['5\u202f000', 5000],
  ['5,000.00', 5000],
  ['5000/-', 5000],
  ['1.500.000', 1_500_000],
  ['५०००', 5000],
  ['0', 0],
  [5000, 5000],
  [' ', null],
  ['', null],
  [null, null],
])('%j is read as %j', (typed, expected) => {
  expect(rateMinSchema.validate(typed)).toEqual({ value: expected });
});

test.each([
  ['5.000', /more than one way/],
  ['5,00', /more than one way/],
  ['5000 8000', /more than one way/],
  ['5,000 800', /more than one way/],
  ['50 10,000', /more than one way/],
  ['49.99', /whole number/],
  ['-5', /negative/],
  ['5000-8000', /one number/],
  ['$500', /without words or symbols/],
  ['5k', /without words or symbols/],
  ['1,000,000,001', /up to 1,000,000,000/],
  ['9'.repeat(400), /up to 1,000,000,000/],
])('%j is rejected with the cause', (typed, expectedMessage) => {
  expect(rateMinSchema.validate(typed).error.message).toMatch(expectedMessage);
});

test('every amount survives each unambiguous grouping', () => {
  const locale = fc.constantFrom('en-US', 'en-IN', 'fr-FR', 'de-CH', 'mr-IN');
  const property = fc.property(fc.nat(MAX_RATE), locale, (amount, name) => {
    expect(rateMinSchema.validate(amount.toLocaleString(name))).toEqual({ value: amount });
  });
  fc.assert(property, { seed: 8 });
});

test('an amount with a fraction is never accepted', () => {
  const property = fc.property(
    fc.nat(99_999),
    fc.constantFrom('.', ','),
    fc.integer({ min: 1, max: 99 }),
    (whole, separator, fraction) => {
      expect(rateMinSchema.validate(`${whole}${separator}${fraction}`).error).toBeDefined();
    },
  );
  fc.assert(property, { seed: 8 });
});

test.each([
  [5000, 150_000, 'INR', '₹5,000 – ₹1,50,000'],
  [200, null, 'USD', 'From $200'],
  [null, 300, 'EUR', 'Up to €300'],
  [0, 0, 'GBP', '£0'],
  [null, null, 'INR', 'Rate on request'],
])('%j to %j %s is shown as %j', (rateMin, rateMax, currency, expected) => {
  expect(formatRateRange({ rateMin, rateMax, currency })).toBe(expected);
});
