import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROFILE_INDEX } from '@crewfolk/backend/search/indexing/profiles';
import { ANALYSER_VERSION, createReindexJob } from '@crewfolk/backend/search/indexing/reindex';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createEvent, createListing, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

// More than a batch.
const CREATOR_COUNT = 25;

const server = setUpServer();
let viewer;

const countResults = async (q) => (await viewer.listAll(searchRoutes.searchPeople, { q })).length;

function runCommand() {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'backend/src/reindex.ts'], {
    env: { ...process.env, DATABASE_URL: server.storage.env.DATABASE_URL },
  });
}

beforeAll(async () => {
  viewer = await server.createUser();
  const [creator] = await server.createUsers(CREATOR_COUNT, { hashtags: ['klezmer'] });
  await createListing(creator, { title: 'Klezmer gig' });
  await createEvent(creator, { title: 'Klezmer night' });
});

describe.each([
  ['the command', ANALYSER_VERSION, runCommand],
  ['a server with a newer analyser', ANALYSER_VERSION - 1, () => server.restart()],
])('%s', (_name, storedVersion, reindexRows) => {
  beforeAll(async () => {
    for (const table of ['profile_terms', 'listing_search', 'event_search']) {
      await server.queryRows(
        `UPDATE ${table} SET terms = array_to_tsvector('{#outdated}'), analyser_version = $1`,
        [storedVersion],
      );
    }
    await reindexRows();
  });

  test('rewrites every profile', async () => {
    await expect.poll(() => countResults('#klezmer')).toBe(CREATOR_COUNT);
  });

  test('rewrites listings', async () => {
    await expect
      .poll(() => listTitles(viewer, listingRoutes.search, { q: 'klezmer' }))
      .toEqual(['Klezmer gig']);
  });

  test('rewrites events', async () => {
    await expect
      .poll(() => listTitles(viewer, eventRoutes.search, { q: 'klezmer' }))
      .toEqual(['Klezmer night']);
  });

  test('removes outdated terms from the vocabulary', async () => {
    await expect
      .poll(() => viewer.call(searchRoutes.suggestHashtags, { prefix: '' }))
      .toEqual({ items: ['klezmer'] });
  });
});

test('concurrent jobs rewrite each profile once', async () => {
  await server.queryRows('UPDATE profile_terms SET analyser_version = 0');
  const indexRow = vi.fn(PROFILE_INDEX.indexRow);
  const job = createReindexJob({ ...PROFILE_INDEX, indexRow });
  await Promise.all([1, 2, 3].map(() => job.run(server.context, {}, new AbortController().signal)));
  const ids = indexRow.mock.calls.map(([, id]) => id);
  expect(ids).toEqual([...new Set(ids)]);
});

test('the command repairs missing and surplus postings', async () => {
  await server.queryRows(`UPDATE posting_chunks SET term = '#stray' WHERE term = '#klezmer'`);
  await server.restart();
  expect([await countResults('#klezmer'), await countResults('#stray')]).toEqual([0, CREATOR_COUNT]);
  await runCommand();
  expect([await countResults('#klezmer'), await countResults('#stray')]).toEqual([CREATOR_COUNT, 0]);
});

test("the command repairs the vocabulary's counts", async () => {
  const readVocabulary = () => server.queryRows('SELECT * FROM search_vocabulary ORDER BY term');
  const vocabulary = await readVocabulary();
  await server.queryRows(`
    UPDATE search_vocabulary SET document_count = 99;
    UPDATE search_vocabulary SET term = 'w:stray' WHERE term = 'w:klezmer';
    UPDATE counted_hashtags SET term = '#stray' WHERE profile_number % 2 = 0`);
  await runCommand();
  expect(await readVocabulary()).toEqual(vocabulary);
});
