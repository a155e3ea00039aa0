import { accountRoutes } from '@crewfolk/contract/account';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import pg from 'pg';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createEvent, createListing } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let viewer;
let author;

const HASHTAG_WRITERS = {
  profile: (user, hashtag) => user.call(profileRoutes.updateMe, { hashtags: [hashtag] }),
  listing: (user, hashtag) => createListing(user, { hashtags: [hashtag] }),
  event: (user, hashtag) => createEvent(user, { description: `#${hashtag}` }),
};

const listSuggestions = async () => (await viewer.call(searchRoutes.suggestHashtags, { prefix: '' })).items;
const writeEverywhere = (user, hashtag) =>
  Promise.all(Object.values(HASHTAG_WRITERS).map((writeHashtag) => writeHashtag(user, hashtag)));

async function readCount(term) {
  const [row] = await server.queryRows('SELECT document_count FROM search_vocabulary WHERE term = $1', [
    term,
  ]);
  return row?.document_count ?? 0;
}

beforeEach(async () => {
  await server.queryRows('DELETE FROM accounts');
  [viewer, author] = await server.createUsers(2);
});

describe.each(Object.entries(HASHTAG_WRITERS))('the hashtag of a %s', (_name, writeHashtag) => {
  const suspendAuthor = () => server.queryRows('SELECT suspend_account($1)', [author.handle]);

  beforeEach(async () => {
    await writeHashtag(author, 'klezmer');
  });

  test('is suggested', async () => {
    expect(await listSuggestions()).toEqual(['klezmer']);
  });

  test('is not suggested after a suspension', async () => {
    await suspendAuthor();
    expect(await listSuggestions()).toEqual([]);
  });

  test('is suggested again after a restore', async () => {
    await suspendAuthor();
    await server.queryRows('SELECT restore_account($1)', [author.handle]);
    expect(await listSuggestions()).toEqual(['klezmer']);
  });

  test('is not suggested after a deletion request', async () => {
    await author.call(accountRoutes.requestDeletion);
    expect(await listSuggestions()).toEqual([]);
  });
});

test("two users' hashtag outranks one that a single user repeats", async () => {
  await writeEverywhere(author, 'advert');
  for (const user of await server.createUsers(2)) await HASHTAG_WRITERS.listing(user, 'klezmer');
  expect(await listSuggestions()).toEqual(['klezmer', 'advert']);
});

test("a hashtag counts until the user's last use of it goes", async () => {
  const [, listing, event] = await writeEverywhere(author, 'klezmer');
  await author.call(profileRoutes.updateMe, { hashtags: [] });
  await author.call(listingRoutes.close, { id: listing.id });
  expect(await readCount('#klezmer')).toBe(1);
  await author.call(eventRoutes.cancel, { id: event.id });
  expect(await readCount('#klezmer')).toBe(0);
});

test('concurrent writers leave exact counts', async () => {
  const users = await server.createUsers(8);
  await Promise.all(users.map((user) => writeEverywhere(user, 'klezmer')));
  expect([await readCount('#klezmer'), await readCount('w:klezmer')]).toEqual([8, 24]);
});

describe('a transaction left open in psql', () => {
  async function openTransaction(sql, values) {
    const client = new pg.Client(server.storage.env.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query('BEGIN');
    await client.query(sql, values);
    return client;
  }

  test.each(['listing', 'event'])(
    'after remove_%s blocks no other writer of the same words',
    async (type) => {
      const { id } = await HASHTAG_WRITERS[type](author, 'klezmer');
      await openTransaction(`SELECT remove_${type}($1)`, [id]);
      await writeEverywhere(viewer, 'klezmer');
      expect(await readCount('w:klezmer')).toBe(4);
    },
  );

  test('counts the writes that committed before it', async () => {
    const { id } = await HASHTAG_WRITERS.listing(author, 'klezmer');
    const client = await openTransaction('SELECT remove_listing($1)', [id]);
    await HASHTAG_WRITERS.profile(author, 'klezmer');
    await client.query('COMMIT');
    expect([await readCount('#klezmer'), await readCount('w:klezmer')]).toEqual([1, 1]);
  });
});
