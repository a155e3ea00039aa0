import { rankProfiles, START_RANK } from '@crewfolk/backend/search/postings/ranking';
import { buildTerm, matchAll, matchAny, matchExcept } from '@crewfolk/backend/search/terms';
import fc from 'fast-check';
import { RoaringBitmap32 } from 'roaring-wasm';
import { expect, test } from 'vitest';
import { Random } from '../../bench/support/random';

// Enough profiles for the common terms to be evaluated level by level. The numbers span two bitmap containers.
const FIRST_PROFILE_NUMBER = 40_000;
const PROFILE_COUNT = 36_000;
const TERM_FREQUENCIES = { all: 1, dense: 0.6, common: 0.3, occasional: 0.05, rare: 0.002, absent: 0 };

const random = new Random(1);
const profiles = Array.from({ length: PROFILE_COUNT }, (_value, index) => {
  const popularity = Math.floor(Math.log2(random.nextHeavyTailed(1, 1.1) + 1));
  const terms = Object.keys(TERM_FREQUENCIES).filter((term) => random.nextBoolean(TERM_FREQUENCIES[term]));
  return {
    profileNumber: FIRST_PROFILE_NUMBER + index,
    popularity,
    terms: [...terms, buildTerm('popularity', String(popularity))],
  };
});

const lists = new Map();
for (const { profileNumber, terms } of profiles) {
  for (const term of terms) lists.set(term, (lists.get(term) ?? new RoaringBitmap32()).add(profileNumber));
}
const cache = { readCachedLists: () => null, readLists: async (_terms, reader) => reader(lists) };

const anyTerm = fc.constantFrom(...Object.keys(TERM_FREQUENCIES));
// The same object in several steps is evaluated once.
const SHARED_QUERIES = [matchAll(['dense', 'occasional']), matchAny(['common', 'rare'])];

const { query: anyQuery } = fc.letrec((tie) => ({
  operands: fc.array(tie('query'), { minLength: 2, maxLength: 3 }),
  query: fc.oneof(
    { maxDepth: 2 },
    anyTerm,
    tie('operands').map(matchAll),
    tie('operands').map(matchAny),
    fc.array(anyTerm, { minLength: 7, maxLength: 9 }).map(matchAny),
    fc.constantFrom(...SHARED_QUERIES),
    tie('operands').map((operands) => matchExcept(...operands)),
  ),
}));

function matchesQuery(terms, query) {
  if (typeof query === 'string') return terms.includes(query);
  const results = query.operands.map((operand) => matchesQuery(terms, operand));
  if (query.operator === '&!') return results[0] && !results[1];
  return query.operator === '&' ? results.every(Boolean) : results.some(Boolean);
}

function scanAllProfiles(steps) {
  return profiles
    .map(({ terms, popularity, profileNumber }) => ({
      stepIndex: steps.findIndex((step) => matchesQuery(terms, step)),
      popularity,
      profileNumber,
    }))
    .filter(({ stepIndex }) => stepIndex >= 0)
    .sort((first, second) => first.stepIndex - second.stepIndex || second.popularity - first.popularity);
}

test('any page of any steps equals that part of a brute-force scan', async () => {
  const anySteps = fc.array(anyQuery, { minLength: 1, maxLength: 4 });
  const anyOffset = fc.oneof(fc.nat(60), fc.nat(PROFILE_COUNT));
  await fc.assert(
    fc.asyncProperty(
      anySteps,
      anyOffset,
      fc.integer({ min: 1, max: 50 }),
      async (steps, maxOffset, limit) => {
        const expectedRanks = scanAllProfiles(steps);
        const offset = Math.min(maxOffset, expectedRanks.length);
        const after = expectedRanks[offset - 1] ?? START_RANK;
        expect(await rankProfiles(cache, 'change', [{ steps, after, limit }])).toEqual([
          expectedRanks.slice(offset, offset + limit),
        ]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
