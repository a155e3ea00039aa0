import { blockRoutes } from '@crewfolk/contract/connections';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeEach, expect, test } from 'vitest';
import { createListing, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let poster;
let viewer;
let listing;

beforeEach(async () => {
  [poster, viewer] = await server.createUsers(2);
  listing = await createListing(poster, { title: 'First' });
});

const listPosterTitles = () => listTitles(viewer, listingRoutes.listByPoster, { id: poster.id });

test("lists only that user's listings, newest first", async () => {
  await createListing(poster, { title: 'Second' });
  await createListing(viewer);
  expect(await listPosterTitles()).toEqual(['Second', 'First']);
});

test('omits a closed listing', async () => {
  await poster.call(listingRoutes.close, { id: listing.id });
  expect(await listPosterTitles()).toEqual([]);
});

test('is not found across a block', async () => {
  await poster.call(blockRoutes.block, { id: viewer.id });
  await expect(listPosterTitles()).rejects.toMatchObject({ status: 404 });
});
