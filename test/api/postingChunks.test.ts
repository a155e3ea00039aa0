import { followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

// Enough for a term to fill several chunks.
const PROFILE_COUNT = 1500;

const server = setUpServer();

/** Returns the postings that are missing, repeated or left over, judged by the profiles' own rows. */
function listWrongPostings() {
  return server.queryRows(`
    WITH expected AS (
      SELECT unnest(tsvector_to_array(terms) || list_popularity_terms(is_active, follower_count)) COLLATE "C", profile_number
      FROM users LEFT JOIN profile_terms USING (profile_number)
    ), actual AS (SELECT term, unnest(profile_numbers) FROM posting_chunks)
    (TABLE expected EXCEPT ALL TABLE actual) UNION ALL (TABLE actual EXCEPT ALL TABLE expected)`);
}

/** Gives every profile the terms of the SQL expression `terms`, in a scattered order. */
function setTerms(terms) {
  return server.queryRows(`
    INSERT INTO profile_terms SELECT profile_number, array_to_tsvector(${terms}) FROM users ORDER BY hashint4(profile_number)
    ON CONFLICT (profile_number) DO UPDATE SET terms = excluded.terms`);
}

beforeAll(async () => {
  await server.queryRows(`
    WITH account AS (
      INSERT INTO accounts (address) SELECT 'user' || n FROM generate_series(1, ${PROFILE_COUNT}) n RETURNING *)
    INSERT INTO users (auth_id, handle, display_name, dob, disciplines)
    SELECT id, address, address, '2000-01-01', '{artist}' FROM account`);
  await setTerms(`ARRAY['#all', '#' || profile_number % 3]`);
});

test('a chunk is split when it outgrows the maximum length', async () => {
  const chunks = await server.queryRows(
    `SELECT cardinality(profile_numbers) AS length FROM posting_chunks WHERE term = '#all'`,
  );
  expect(chunks.length).toBeGreaterThan(3);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(400);
});

describe('the posting lists match the profiles', () => {
  test('after terms move between profiles', async () => {
    await setTerms(`ARRAY['#all', '#' || profile_number % 2]`);
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after the first chunks of a list are emptied and refilled', async () => {
    await setTerms(`ARRAY[CASE WHEN profile_number > 1000 THEN '#all' ELSE '#other' END]`);
    await setTerms(`ARRAY['#all']`);
    await setTerms(`ARRAY['#other']`);
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after changes of popularity', async () => {
    await server.queryRows('UPDATE users SET follower_count = profile_number % 5');
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after suspensions', async () => {
    await server.queryRows('UPDATE users SET suspended_at = now() WHERE profile_number % 7 = 0');
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after users are changed and deleted in one transaction', async () => {
    await server.queryRows(`
      UPDATE users SET follower_count = 1000 WHERE profile_number % 50 = 0;
      DELETE FROM users WHERE profile_number % 50 = 0`);
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after a bulk build and further edits', async () => {
    await server.queryRows('TRUNCATE posting_chunks; SELECT build_posting_chunks()');
    await setTerms(`ARRAY[CASE WHEN profile_number % 2 = 0 THEN '#all' ELSE '#other' END]`);
    expect(await listWrongPostings()).toEqual([]);
  });

  test('after concurrent edits and follows', async () => {
    const users = await server.createUsers(6);
    await Promise.all(
      users.flatMap((user, index) => [
        user.call(profileRoutes.updateMe, { bio: `Drummer ${index}`, hashtags: ['all'] }),
        ...users.filter((other) => other !== user).map(({ id }) => user.call(followRoutes.follow, { id })),
      ]),
    );
    expect(await listWrongPostings()).toEqual([]);
  });
});

test('the change log drops entries that are 10,000 changes old', async () => {
  await server.queryRows(
    `SELECT setval('posting_changes_sequence_number_seq', max(sequence_number) + 9998) FROM posting_changes`,
  );
  await server.queryRows('UPDATE users SET follower_count = 1e6 WHERE profile_number = 1');
  expect(await server.queryRows('SELECT FROM posting_changes')).toHaveLength(2);
});
