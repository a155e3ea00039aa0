import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import { ANALYSER_VERSION } from '@crewfolk/backend/search/indexing/reindex';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { searchRoutes } from '@crewfolk/contract/search';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { listTitles } from '../support/catalog';
import { readFixture } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const SQL_BY_MIGRATION_COUNT = [
  [13, readFixture('release-1.0.0.sql').toString()],
  [2, `${readFixture('release-1.1.0-catalog.sql')}${readFixture('release-1.1.0-bookings.sql')}`],
  // Otherwise the re-index job would rewrite the rows, and hide a wrong migration.
  [
    Infinity,
    `UPDATE listing_search SET analyser_version = ${ANALYSER_VERSION};
     UPDATE event_search SET analyser_version = ${ANALYSER_VERSION}`,
  ],
];

async function upgradeDatabase(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  for (const [migrationCount, sql] of SQL_BY_MIGRATION_COUNT) {
    await migrateDatabase(databaseUrl, createLogger('silent'), migrationCount);
    await pool.query(sql);
  }
  await pool.end();
}

describe('the listings and events of release 1.1.0', () => {
  const server = setUpServer({ prepareDatabase: upgradeDatabase });
  let viewer;

  beforeAll(async () => {
    viewer = await server.createUser();
  });

  test.each([
    [{}, ['Cellist', 'Drum lessons', 'Drummer for a jingle']],
    [{ kind: 'gig' }, ['Cellist', 'Drummer for a jingle']],
    [{ remote: true }, ['Drum lessons']],
    [{ currency: 'INR', budgetMax: 3000 }, ['Drummer for a jingle']],
    [{ currency: 'USD', budgetMin: 50 }, ['Drum lessons']],
    [{ currency: 'USD', budgetMin: 51 }, []],
  ])('are filtered by %j', async (filters, titles) => {
    expect(await listTitles(viewer, listingRoutes.list, filters)).toEqual(titles);
  });

  test.each([
    ['Drum lessons', listingRoutes.search],
    ['Rooftop jam', eventRoutes.search],
  ])('are searched: %s', async (title, route) => {
    expect(await listTitles(viewer, route, { q: '#funk' })).toEqual([title]);
  });

  test('have their hashtags counted by active user', async () => {
    const { items } = await viewer.call(searchRoutes.suggestHashtags, { prefix: '' });
    expect(items).toEqual(['funk', 'advert', 'ढोल']);
  });

  test('keep the disciplines that they were indexed under', async () => {
    expect(await viewer.listAll(eventRoutes.list)).toMatchObject([
      { title: 'Rooftop jam', disciplines: [] },
      { title: 'Dancers and drummers', disciplines: ['dancer', 'musician'] },
    ]);
  });

  test('keep the seats of active attendees only', async () => {
    const sql = `SELECT handle, status FROM bookings JOIN users u ON u.id = user_id ORDER BY handle`;
    expect(await server.queryRows(sql)).toEqual([
      { handle: 'kabir', status: 'booked' },
      { handle: 'spammer', status: 'cancelled' },
    ]);
  });

  test("give an enquiry the title of its notification, or else the listing's", async () => {
    const sql = 'SELECT listing_title, listing_kind, note FROM enquiries ORDER BY listing_id';
    expect(await server.queryRows(sql)).toEqual([
      { listing_title: 'Drummer for a film', listing_kind: 'gig', note: 'Free on Friday' },
      { listing_title: 'Drum lessons', listing_kind: 'service', note: null },
    ]);
  });

  test('have hosts whose suspended followers are not counted', async () => {
    const sql = `SELECT follower_count FROM users WHERE handle = 'asha.rao'`;
    await expect.poll(() => server.queryRows(sql)).toEqual([{ follower_count: 0 }]);
  });

  test('leave no job that nothing runs', async () => {
    const sql = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'advance_catalog_bands'`;
    expect(await server.queryRows(sql)).toEqual([]);
  });
});
