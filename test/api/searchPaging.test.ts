import { parseQuery } from '@crewfolk/backend/search/analyser/queries';
import { planPeopleSearch } from '@crewfolk/backend/search/peopleSteps';
import { blockRoutes } from '@crewfolk/contract/connections';
import { searchRoutes } from '@crewfolk/contract/search';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { loadCommunity } from '../../bench/search/community';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let viewer;
let hiddenIds;

beforeAll(async () => {
  await loadCommunity(server.context.db, { profileCount: 3000, hasFollowers: false });
  // Spreads a third of the users over every popularity; the rest fill the bands that split by id.
  await server.queryRows(
    `UPDATE users SET follower_count = 2 ^ (abs(hashtext(handle)) % 17) WHERE id > 'aaaaaaaa-0000-0000-0000-000000000000'`,
  );
  viewer = await server.createUser({ bio: 'Drummer', city: 'Pune' });
  const blockedUsers = await server.queryRows(
    `SELECT id FROM users WHERE city = 'Pune' ORDER BY handle LIMIT 25`,
  );
  for (const { id } of blockedUsers) await viewer.call(blockRoutes.block, { id });
  hiddenIds = [viewer.id, ...blockedUsers.map(({ id }) => id)];
});

/** Ranks every profile by its first matching step, with no index, band, cursor or limit. */
async function scanAllProfiles({ q = '', ...filters }) {
  const { steps, fallbackIndex } = planPeopleSearch(await parseQuery(server.context.db, q), filters);
  const rows = await server.queryRows(
    `SELECT u.id FROM users u JOIN user_search s ON s.user_id = u.id
     CROSS JOIN LATERAL (
       SELECT min(step_index) AS step_index FROM unnest($1::tsquery[]) WITH ORDINALITY AS step(query, step_index)
       WHERE s.terms @@ query) first_match
     WHERE step_index IS NOT NULL AND u.id <> ALL($2)
     ORDER BY step_index, get_popularity(u.follower_count) DESC, u.id`,
    [steps.slice(0, fallbackIndex).map(({ query }) => query), hiddenIds],
  );
  return rows.map(({ id }) => id);
}

test('the generated profiles fill every band', async () => {
  const emptyPartitions = await server.queryRows(
    `SELECT inhrelid FROM pg_inherits WHERE inhparent = 'user_search'::regclass EXCEPT SELECT tableoid FROM user_search`,
  );
  expect(emptyPartitions).toEqual([]);
});

test('the vocabulary counts each profile once after changes of band', async () => {
  const expectedCounts = await server.queryRows(
    `SELECT term COLLATE "C", count(*) AS document_count FROM user_search, unnest(tsvector_to_array(terms)) AS term
     WHERE is_vocabulary_term(term) GROUP BY 1 ORDER BY 1`,
  );
  expect(await server.queryRows('SELECT * FROM search_vocabulary ORDER BY term')).toEqual(expectedCounts);
});

test.each([
  { q: 'photographer' },
  { q: 'drummer in pune for music videos' },
  { q: 'fashion stylist' },
  { q: '#portrait delhi' },
  { q: 'coffee jazz mountains' },
  { q: 'pri' },
  { q: 'travel', discipline: 'musician' },
  { instagram: true },
])('paging through %j equals a brute-force scan', async (input) => {
  const expectedIds = await scanAllProfiles(input);
  const people = await viewer.listAll(searchRoutes.searchPeople, input);
  expect(expectedIds.length).toBeGreaterThan(40);
  expect(people.map(({ id }) => id)).toEqual(expectedIds);
});

test('the one profile that matches three common words comes first without followers', async () => {
  const newcomer = await server.createUser({ bio: 'Chai, culture, festivals and podcasts' });
  const { items, next } = await viewer.call(searchRoutes.searchPeople, { q: 'chai culture podcasts' });
  expect(items[0]).toMatchObject({ id: newcomer.id, followerCount: 0 });
  expect(next).not.toBeNull();
});

test('a malformed cursor is refused', async () => {
  await expect(
    viewer.call(searchRoutes.searchPeople, { q: 'drummer', cursor: '1.2.3' }),
  ).rejects.toMatchObject({ status: 422 });
});

test('any text gives results, no results or a 4xx', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...`' " \\ & | ! ( ) :* <-> % _ # @ - , \0 \u0301 \u200d ﷺ İ`.split(' ')),
    fc.constantFrom(
      ...'drummer dop fotografer in pune and not a the hague k-pop 写真家 player designer'.split(' '),
    ),
    fc.constantFrom('instagram.com/', 'instagram.com/p/', 'instagram.com/share/', 'https://'),
    fc.constantFrom('a', '語', 'ﷺ', '#a ', '@a ', 'dj, ', 'goa ').map((text) => text.repeat(240)),
  );
  const queryText = fc
    .tuple(fc.array(fragment), fc.constantFrom('', ' '))
    .map(([fragments, separator]) => fragments.join(separator));

  await fc.assert(
    fc.asyncProperty(queryText, fc.option(fragment, { nil: undefined, freq: 2 }), async (q, city) => {
      const status = await viewer.call(searchRoutes.searchPeople, { q, city }).then(
        () => 200,
        (error) => error.status,
      );
      expect(status).toBeLessThan(500);
    }),
    { seed: 5, numRuns: 500 },
  );
});
