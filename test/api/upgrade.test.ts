import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { readFixture } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const RELEASED_MIGRATION_COUNT = 13;

async function loadReleasedDatabase(databaseUrl) {
  await migrateDatabase(databaseUrl, createLogger('silent'), RELEASED_MIGRATION_COUNT);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFixture('release-1.0.0.sql').toString()).finally(() => client.end());
}

describe('a database of release 1.0.0', () => {
  const server = setUpServer({ prepareDatabase: loadReleasedDatabase });
  let viewer;

  const findHandles = async (q) =>
    (await viewer.listAll(searchRoutes.searchPeople, { q })).map(({ handle }) => handle);

  beforeAll(async () => {
    viewer = await server.createUser();
  });

  test('ranks its active profiles by followers', async () => {
    expect(await findHandles('drummer in pune')).toEqual(['kabir', 'asha.rao']);
  });

  test('numbers its profiles in the order in which they joined', async () => {
    const users = await server.queryRows('SELECT handle FROM users ORDER BY profile_number');
    expect(users.map(({ handle }) => handle)).toEqual(['asha.rao', 'kabir', 'spammer', viewer.handle]);
  });

  test.each(['#ढोल', 'asha r', 'ahsa', '@asha.r', '@beats_b', 'instagram.com/p/CxAsha12345'])(
    'finds a profile by "%s"',
    async (query) => {
      expect(await findHandles(query)).toEqual(['asha.rao']);
    },
  );

  test('is re-indexed in the background', async () => {
    await expect.poll(() => findHandles('aasha raao')).toEqual(['asha.rao']);
    await expect
      .poll(() => server.queryRows('SELECT FROM profile_terms WHERE analyser_version = 0'))
      .toEqual([]);
  });

  test('no longer finds a word that a migrated profile removes', async () => {
    const owner = await server.createSession('userc1130dfc3f@example.test');
    expect(await findHandles('jazz')).toEqual(['kabir']);
    await owner.call(profileRoutes.updateMe, { bio: 'Drummer' });
    expect(await findHandles('jazz')).toEqual([]);
  });
});
