import { loadSession } from '@crewfolk/backend/core/sessions';
import { PostingCache } from '@crewfolk/backend/search/postings/cache';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setUpServer } from '../support/testServer';

const CACHE_BYTE_COUNT = 2 ** 20;

const server = setUpServer();
/** Stands for the cache of another server: nothing but the database tells it of a change. */
let cache;
let asha;
let kabir;

async function createNumberedUser(hashtags) {
  const user = await server.createUser({ hashtags });
  const [row] = await server.queryRows('SELECT profile_number FROM users WHERE id = $1', [user.id]);
  return Object.assign(user, { profileNumber: row.profile_number });
}

function readList(term, source = cache) {
  return source.readLists([term], (lists) => lists.get(term).toArray());
}

async function readCachedList(term) {
  const { postingChangeId } = await loadSession(server.context.db, asha.token);
  return cache.readCachedLists(postingChangeId, (lists) => lists.get(term)?.toArray());
}

/** Changes the user's terms in a transaction, and returns its connection without committing. */
async function beginEdit({ profileNumber }, terms) {
  const tx = await server.context.db.connect();
  onTestFinished(() => tx.release(true));
  await tx.query('BEGIN');
  await tx.query(
    'UPDATE profile_terms SET terms = terms || array_to_tsvector($2) WHERE profile_number = $1',
    [profileNumber, terms],
  );
  return tx;
}

beforeEach(async () => {
  await server.queryRows('DELETE FROM accounts');
  asha = await createNumberedUser(['jazz']);
  kabir = await createNumberedUser(['folk']);
  cache = new PostingCache(server.context.db, CACHE_BYTE_COUNT);
  await readList('#jazz');
});

afterEach(() => cache.dispose());

test('a cached list gains a profile at the next read', async () => {
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  expect(await readList('#jazz')).toEqual([asha.profileNumber, kabir.profileNumber]);
});

test('a cached list loses a profile at the next read', async () => {
  await asha.call(profileRoutes.updateMe, { hashtags: [] });
  expect(await readList('#jazz')).toEqual([]);
});

test('a read without a query returns a current list', async () => {
  expect(await readCachedList('#jazz')).toEqual([asha.profileNumber]);
});

test('a read without a query returns null after a change', async () => {
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  expect(await readCachedList('#jazz')).toBeNull();
});

test('a read without a query returns null for a list that is not cached', async () => {
  expect(await readCachedList('#folk')).toBeNull();
});

test('several changes to one profile apply in order', async () => {
  for (const hashtags of [['jazz'], [], ['jazz'], []]) await kabir.call(profileRoutes.updateMe, { hashtags });
  expect(await readList('#jazz')).toEqual([asha.profileNumber]);
});

test('a backlog longer than one response is applied whole', async () => {
  await server.queryRows(
    'INSERT INTO posting_changes (profile_number) SELECT 0 FROM generate_series(1, 250)',
  );
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  expect(await readList('#jazz')).toEqual([asha.profileNumber, kabir.profileNumber]);
});

test('a list stays current while only others are read', async () => {
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  await readList('#folk');
  expect(await readList('#jazz')).toHaveLength(2);
});

test('a cached list is not loaded again', async () => {
  await server.queryRows(`DELETE FROM posting_chunks WHERE term = '#jazz'`);
  await kabir.call(profileRoutes.updateMe, { bio: 'Drummer' });
  expect(await readList('#jazz')).toEqual([asha.profileNumber]);
});

test('an edit that began first and committed last is not missed', async () => {
  const tx = await beginEdit(asha, ['n:late']);
  await kabir.call(profileRoutes.updateMe, { displayName: 'Late' });
  await readList('n:late');
  await tx.query('COMMIT');
  expect(await readList('n:late')).toEqual([asha.profileNumber, kabir.profileNumber]);
});

test('an edit that is rolled back never shows', async () => {
  const tx = await beginEdit(kabir, ['#jazz']);
  await tx.query('SET CONSTRAINTS ALL IMMEDIATE');
  await readList('#jazz');
  await tx.query('ROLLBACK');
  expect(await readList('#jazz')).toEqual([asha.profileNumber]);
});

test('lists are reloaded when the log no longer holds the last applied change', async () => {
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  await kabir.call(profileRoutes.updateMe, { bio: 'Drummer' });
  await server.queryRows(
    'DELETE FROM posting_changes WHERE sequence_number < (SELECT max(sequence_number) FROM posting_changes)',
  );
  expect(await readList('#jazz')).toEqual([asha.profileNumber, kabir.profileNumber]);
});

test('a read does not share a refresh that began before it', async () => {
  let laterRead;
  const query = vi.fn((statement) => server.context.db.query(statement));
  const slowCache = new PostingCache({ query }, CACHE_BYTE_COUNT);
  query.mockImplementationOnce(async (statement) => {
    const result = await server.context.db.query(statement);
    await asha.call(profileRoutes.updateMe, { hashtags: [] });
    laterRead = readList('#jazz', slowCache);
    return result;
  });
  await readList('#jazz', slowCache);
  expect(await laterRead).toEqual([]);
});

test('concurrent reads share one query', async () => {
  const query = vi.fn((statement) => server.context.db.query(statement));
  const observedCache = new PostingCache({ query }, CACHE_BYTE_COUNT);
  await Promise.all(['#jazz', '#folk'].map((term) => readList(term, observedCache)));
  expect(query).toHaveBeenCalledOnce();
});

test('a read succeeds after one that failed', async () => {
  const query = vi.fn((statement) => server.context.db.query(statement));
  const failingCache = new PostingCache({ query }, CACHE_BYTE_COUNT);
  query.mockRejectedValueOnce(new Error('connection lost'));
  await expect(readList('#jazz', failingCache)).rejects.toThrow('connection lost');
  expect(await readList('#jazz', failingCache)).toEqual([asha.profileNumber]);
});

test('a read of more lists than the cache holds returns them whole', async () => {
  const terms = ['#jazz', ...Array.from({ length: 10_000 }, (_value, index) => `#absent${index}`)];
  await kabir.call(profileRoutes.updateMe, { hashtags: ['jazz'] });
  const profileNumbers = await cache.readLists(terms, (lists) => lists.get('#jazz').toArray());
  expect(profileNumbers).toEqual([asha.profileNumber, kabir.profileNumber]);
});
