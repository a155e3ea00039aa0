import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, expect, test } from 'vitest';
import { createEvent, createListing, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

// More than the command's batch size.
const CREATOR_COUNT = 101;

const server = setUpServer();
let viewer;

beforeAll(async () => {
  viewer = await server.createUser();
  const [creator] = await server.createUsers(CREATOR_COUNT, { hashtags: ['klezmer'] });
  await createListing(creator, { title: 'Klezmer gig' });
  await createEvent(creator, { title: 'Klezmer night' });
  for (const table of ['profile_terms', 'listing_search', 'event_search'])
    await server.queryRows(`UPDATE ${table} SET terms = array_to_tsvector('{#outdated}')`);

  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'backend/src/reindex.ts'], {
    env: { ...process.env, DATABASE_URL: server.storage.env.DATABASE_URL },
  });
});

test('the command rewrites every profile', async () => {
  expect(await viewer.listAll(searchRoutes.searchPeople, { q: '#klezmer' })).toHaveLength(CREATOR_COUNT);
});

test('the command rewrites listings', async () => {
  expect(await listTitles(viewer, listingRoutes.search, { q: 'klezmer' })).toEqual(['Klezmer gig']);
});

test('the command rewrites events', async () => {
  expect(await listTitles(viewer, eventRoutes.search, { q: 'klezmer' })).toEqual(['Klezmer night']);
});

test('the command removes outdated terms from the vocabulary', async () => {
  expect((await viewer.call(searchRoutes.suggestHashtags, { prefix: '' })).items).toEqual(['klezmer']);
});
