import { calculateAge, formatPlainDate, plainDateSchema } from '@crewfolk/contract/dates';
import { hashtagListSchema, normalizeHashtag } from '@crewfolk/contract/hashtags';
import { buildNullableTextSchema, buildTextSchema } from '@crewfolk/contract/schemas';
import { format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('plain dates', () => {
  test.each([
    '2004-03-15',
    ' 2004/3/15 ',
    '15.03.2004',
    '3/15/2004',
    '15th March 2004',
    'mar 15, 2004',
    '१५/०३/२००४',
  ])('%j is 15 March 2004', (text) => {
    expect(plainDateSchema.validate(text)).toEqual({ value: '2004-03-15' });
  });

  test('an ambiguous day and month are rejected with the cause', () => {
    expect(plainDateSchema.validate('03/04/2004').error.message).toMatch(/either way/);
  });

  test.each(['2014-02-30', '15/03/04', '2004-13-01', 'yesterday'])('%j is rejected', (text) => {
    expect(plainDateSchema.validate(text).error.message).toMatch(/real date/);
  });

  test('every date survives each unambiguous spelling', () => {
    const date = fc.date({ min: new Date(1920, 0), max: new Date(2090, 0), noInvalidDate: true });
    const spelling = fc.constantFrom('yyyy-MM-dd', 'd MMM yyyy', 'MMMM do, yyyy', 'dd-MMM-yyyy');
    fc.assert(
      fc.property(date, spelling, (value, pattern) => {
        expect(plainDateSchema.validate(format(value, pattern))).toEqual({ value: formatPlainDate(value) });
      }),
      { seed: 3 },
    );
  });

  test('a 29 February birthday falls on 1 March in other years', () => {
    expect([calculateAge('2012-02-29', '2025-02-28'), calculateAge('2012-02-29', '2025-03-01')]).toEqual([
      12, 13,
    ]);
  });
});

describe('hashtags', () => {
  test.each([
    ['#StreetDance', 'streetdance'],
    ['＃İstanbul', 'istanbul'],
    ['#𝐝𝐚𝐧𝐜𝐞', 'dance'],
    ['cafe\u0301', 'café'],
    ['#कथक', 'कथक'],
  ])('%s normalizes to %s', (text, expected) => {
    expect(normalizeHashtag(text)).toBe(expected);
  });

  test('a pasted list is split and deduplicated', () => {
    expect(hashtagListSchema.validate(['#Dance, #hiphop#kathak', 'DANCE']).value).toEqual([
      'dance',
      'hiphop',
      'kathak',
    ]);
  });

  test('a rejection names the invalid hashtag without evaluating it', () => {
    expect(hashtagListSchema.validate(['{1+1}']).error.message).toContain("#{1+1} can't be a hashtag");
  });
});

describe('text', () => {
  const schema = buildTextSchema('Name', { maxLength: 3 });

  test('an emoji counts as one character', () => {
    expect(schema.validate('💃💃💃').error).toBeUndefined();
  });

  test.each(['a\0', '\ud800', '\u200b', 'abcd'])('%j is rejected', (text) => {
    expect(schema.validate(text).error).toBeDefined();
  });

  test.each(['', '  ', null])('optional text %j becomes null', (text) => {
    expect(buildNullableTextSchema('City', { maxLength: 3 }).validate(text)).toEqual({ value: null });
  });
});
