import { encodeCursor } from '@crewfolk/backend/core/pagination';
import { encryptCursor } from '@crewfolk/backend/search/cursorEncryption';
import { planPeopleSearch } from '@crewfolk/backend/search/plan/people';
import { formatTsquery } from '@crewfolk/backend/search/terms';
import { parseQuery } from '@crewfolk/backend/search/understanding/query';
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
  // Spreads a third of the users over 17 popularity levels.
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

/** Ranks every profile by its first matching step in PostgreSQL, with no posting list, cursor or limit. */
async function scanAllProfiles({ q = '', ...filters }) {
  const query = await parseQuery(server.context.db, q, 'Pune');
  const { steps, fallbackIndex } = planPeopleSearch({ query, filters, examples: [], similarHandleTerms: [] });
  const rows = await server.queryRows(
    `SELECT u.id FROM users u JOIN profile_terms s USING (profile_number)
     CROSS JOIN LATERAL (
       SELECT min(step_index) AS step_index FROM unnest($1::tsquery[]) WITH ORDINALITY AS step(query, step_index)
       WHERE s.terms @@ query) first_match
     WHERE step_index IS NOT NULL AND u.id <> ALL($2)
     ORDER BY step_index, get_popularity(u.follower_count) DESC, u.profile_number`,
    [steps.slice(0, fallbackIndex).map(({ query }) => formatTsquery(query)), hiddenIds],
  );
  return rows.map(({ id }) => id);
}

test.each([
  { q: 'photographer' },
  { q: 'drummer in pune for music videos' },
  { q: 'fashion stylist' },
  { q: '#portrait delhi' },
  { q: 'coffee jazz mountains' },
  { q: 'singer not in mumbai or delhi' },
  { q: 'dop near me' },
  { q: 'wedding photographer in andheri' },
  { q: 'dancer in kerala' },
  { q: 'not in pune', discipline: 'writer' },
  { q: 'pri' },
  { q: '@pri' },
  { q: 'travel', discipline: 'musician' },
  { instagram: true },
])('paging through %j equals a brute-force scan', async (input) => {
  const expectedIds = await scanAllProfiles(input);
  const people = await viewer.listAll(searchRoutes.searchPeople, input);
  expect(expectedIds.length).toBeGreaterThan(40);
  expect(people.map(({ id }) => id)).toEqual(expectedIds);
});

test('the one profile that matches three common words comes first without followers', async () => {
  const newcomer = await server.createUser({ bio: 'Coffee, culture, festivals and podcasts' });
  const { items, next } = await viewer.call(searchRoutes.searchPeople, { q: 'coffee culture podcasts' });
  expect(items[0]).toMatchObject({ id: newcomer.id, followerCount: 0 });
  expect(next).not.toBeNull();
});

test('a page is full although more than a page of the best results is blocked', async () => {
  const blocker = await server.createUser();
  const people = await blocker.listAll(searchRoutes.searchPeople, { q: 'dancer' });
  for (const { id } of people.slice(0, 30)) await blocker.call(blockRoutes.block, { id });
  const { items } = await blocker.call(searchRoutes.searchPeople, { q: 'dancer' });
  expect(items).toEqual(people.slice(30, 50));
});

test('a smaller first page and its cursor give the same people as a full page', async () => {
  const search = (input) => viewer.call(searchRoutes.searchPeople, { q: 'photographer', ...input });
  const firstPage = await search({ limit: 8 });
  const secondPage = await search({ cursor: firstPage.next });
  expect([...firstPage.items, ...secondPage.items.slice(0, 12)]).toEqual((await search()).items);
});

test('a limit above the page size gives one page', async () => {
  const { items } = await viewer.call(searchRoutes.searchPeople, { q: 'photographer', limit: 500 });
  expect(items).toHaveLength(20);
});

test('a cursor beyond every result gives an empty page', async () => {
  const page = await viewer.call(searchRoutes.searchPeople, {
    instagram: true,
    cursor: encryptCursor(server.context.config, encodeCursor(999, 0, 9999999999)),
  });
  expect(page).toMatchObject({ items: [], next: null });
});

test('a cursor does not show its profile number', async () => {
  const { next } = await viewer.call(searchRoutes.searchPeople, { q: 'drummer', limit: 1 });
  expect(Buffer.from(next, 'base64url').toString('latin1')).not.toMatch(/\d\|\d+\|\d/);
});

test.each(['1.2.x', '.', encodeCursor(0, 0, 1)])(
  'the malformed or unencrypted cursor %j is refused',
  async (cursor) => {
    await expect(viewer.call(searchRoutes.searchPeople, { q: 'drummer', cursor })).rejects.toMatchObject({
      status: 422,
    });
  },
);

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
