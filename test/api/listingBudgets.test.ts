import { listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeAll, expect, test } from 'vitest';
import { createListing, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
  await createListing(user, { title: 'Reel editor', rateMin: 2000, rateMax: 4000 });
  await createListing(user, { title: 'Film editor', rateMin: 15_000, rateMax: 40_000 });
});

test.each([
  ['editor under 5000', ['Reel editor']],
  ['under 5k', ['Reel editor']],
  ['editor above 20k', ['Film editor']],
  ['editor under $5000', []],
])('"%s" finds %j', async (q, titles) => {
  expect(await listTitles(user, listingRoutes.search, { q })).toEqual(titles);
});

test('an amount becomes a chip', async () => {
  const { chips } = await user.call(listingRoutes.search, { q: 'editor under 5k' });
  expect(chips).toContainEqual({ label: 'Up to ₹5,000', remainingQuery: 'editor' });
});

test('an edited rate shows in the next search', async () => {
  const listing = await createListing(user, { title: 'Cellist', rateMin: 900, currency: 'EUR' });
  await user.call(listingRoutes.update, { ...listing, rateMin: 100, currency: 'GBP' });
  expect(await listTitles(user, listingRoutes.list, { budgetMax: 200, currency: 'GBP' })).toEqual([
    'Cellist',
  ]);
});
