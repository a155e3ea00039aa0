import { MIN_ORDERED_SCAN_MATCH_COUNT } from '@crewfolk/backend/catalog/query';
import { EVENT_INDEX } from '@crewfolk/backend/events/eventIndex';
import { LISTING_INDEX } from '@crewfolk/backend/marketplace/listingIndex';
import { reindexAllRows } from '@crewfolk/backend/search/indexing/reindex';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildEventTimes, createEvent, createListing, listTitles } from '../support/catalog';
import { runJob } from '../support/retention';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeEach(async () => {
  await server.queryRows('DELETE FROM accounts');
  user = await server.createUser();
});

const searchListings = (q, filters) => listTitles(user, listingRoutes.search, { q, ...filters });

describe('listings', () => {
  const PUNE_DRUMMER = 'Looking for a drummer';
  const MUMBAI_DRUMMER = 'Need two drummers';
  const PUNE_MAKEUP = 'Bridal makeup';

  beforeEach(async () => {
    await createListing(user, { title: PUNE_DRUMMER, city: 'Pune', hashtags: ['funk'] });
    await createListing(user, {
      title: MUMBAI_DRUMMER,
      city: 'Bombay',
      description: 'A #Funky rooftop shoot',
    });
    await createListing(user, { title: PUNE_MAKEUP, city: 'Pune', disciplines: ['makeup_artist'] });
  });

  test('craft outranks city, and near misses follow', async () => {
    expect(await user.listAll(listingRoutes.search, { q: 'drumer in poona' })).toMatchObject([
      { title: PUNE_DRUMMER, isNearMiss: false },
      { title: MUMBAI_DRUMMER, isNearMiss: true },
      { title: PUNE_MAKEUP, isNearMiss: true },
    ]);
  });

  test('the query is returned as chips', async () => {
    const { chips } = await user.call(listingRoutes.search, { q: 'drumer in poona' });
    expect(chips.map(({ label }) => label)).toEqual(['Drummer', 'Pune']);
  });

  test.each([
    ['#funk', {}, [PUNE_DRUMMER]],
    ['#funky', {}, [MUMBAI_DRUMMER]],
    ['roftop', {}, [MUMBAI_DRUMMER]],
    ['MUA', {}, [PUNE_MAKEUP]],
    ['drummer and mua', { city: 'Pune' }, [PUNE_DRUMMER, PUNE_MAKEUP]],
    ['drummer', { city: 'Mumbai' }, [MUMBAI_DRUMMER]],
    ['', { discipline: 'makeup_artist' }, [PUNE_MAKEUP]],
    ['   ', {}, []],
    [`'&|!():*\\`, { city: `'\\` }, []],
  ])('%j with the filters %j finds %j', async (q, filters, expectedTitles) => {
    expect(await searchListings(q, filters)).toEqual(expectedTitles);
  });

  test('an edit shows in the next search', async () => {
    const listing = await createListing(user);
    await user.call(listingRoutes.update, { ...listing, title: 'Cellist for a jingle' });
    expect(await searchListings('jingle')).toEqual(['Cellist for a jingle']);
  });

  test.each(['x', '0.x', '99999.x'])('the cursor %j is rejected', async (cursor) => {
    await expect(user.call(listingRoutes.list, { cursor })).rejects.toMatchObject({ status: 422 });
  });
});

describe('events', () => {
  beforeEach(async () => {
    await createEvent(user, {
      title: 'Kathak workshop',
      disciplines: ['dancer'],
      description: 'All levels #Classical',
      venue: 'Lalit Hall',
    });
    await createEvent(user, { title: 'Poetry night #openmic', city: 'Delhi' });
  });

  test.each([
    [{ q: '#classical' }, 'Kathak workshop'],
    [{ q: '#openmic' }, 'Poetry night #openmic'],
    [{ q: 'lalit' }, 'Kathak workshop'],
    [{ q: 'dancer' }, 'Kathak workshop'],
    [{ discipline: 'dancer' }, 'Kathak workshop'],
    [{ city: 'Delhi' }, 'Poetry night #openmic'],
  ])('%j finds %j', async (input, expectedTitle) => {
    expect(await listTitles(user, eventRoutes.search, input)).toEqual([expectedTitle]);
  });

  test('an event that has started is not listed', async () => {
    await server.queryRows('UPDATE events SET starts_at = now()');
    expect(await user.listAll(eventRoutes.list)).toEqual([]);
  });

  test('a job drops the entries of events that have started', async () => {
    await server.queryRows(`UPDATE event_search SET sort_at = now() - interval '2h'`);
    await runJob(server, 'unindex_started_events');
    expect(await server.queryRows('SELECT FROM event_search')).toEqual([]);
  });

  test('re-indexing rebuilds the entries', async () => {
    await server.queryRows('DELETE FROM event_search');
    await reindexAllRows(server.context.db, EVENT_INDEX);
    expect(await user.listAll(eventRoutes.list)).toHaveLength(2);
  });
});

describe('ranking', () => {
  async function createListings(fieldsByTitle) {
    for (const [title, fields] of Object.entries(fieldsByTitle))
      await createListing(user, { title, ...fields });
  }

  test.each(['drummer', 'rooftop', '#funk'])('%j starts from the city of the searcher', async (q) => {
    const cities = ['Bandra', 'Thane', 'Delhi', 'Lagos'];
    for (const city of cities) await createListing(user, { title: 'Rooftop drummer #funk', city });
    const searcher = await server.createUser({ city: 'Mumbai' });
    expect((await searcher.listAll(listingRoutes.search, { q })).map(({ city }) => city)).toEqual(cities);
  });

  test("several crafts in the searcher's city outrank any of them elsewhere", async () => {
    await createListings({
      'Drummer A': { city: 'Pune' },
      Cellist: { city: 'Pune' },
      'Drummer B': { city: 'Delhi' },
    });
    const searcher = await server.createUser({ city: 'Pune' });
    expect(await listTitles(searcher, listingRoutes.search, { q: 'drummer and cellist' })).toEqual([
      'Drummer A',
      'Cellist',
      'Drummer B',
    ]);
  });

  test('all keywords outrank some, and some outrank none', async () => {
    await createListings({ 'Jazz wedding drummer': {}, 'Jazz drummer': {}, Drummer: {} });
    expect(await searchListings('jazz wedding drummer')).toEqual([
      'Jazz wedding drummer',
      'Jazz drummer',
      'Drummer',
    ]);
  });

  test('a keyword in another city outranks the city alone', async () => {
    await createListings({
      'Klezmer A': { city: 'Pune' },
      'Klezmer B': { city: 'Lagos' },
      Jingle: { city: 'Pune' },
    });
    expect(await user.listAll(listingRoutes.search, { q: 'klezmer in pune' })).toMatchObject([
      { title: 'Klezmer A', isNearMiss: false },
      { title: 'Klezmer B', isNearMiss: true },
      { title: 'Jingle', isNearMiss: true },
    ]);
  });

  test('a place that the query rules out comes last', async () => {
    await createListings({ 'Drummer A': { city: 'Delhi' }, 'Drummer B': { city: 'Pune' } });
    expect(await searchListings('drummer not in pune')).toEqual(['Drummer A', 'Drummer B']);
  });
});

describe('paging', () => {
  const DISTANCES_HOURS = Array.from({ length: 45 }, (_value, index) => 0.5 * 1.25 ** index);
  const TITLES = DISTANCES_HOURS.map((_hours, index) => `Drummer ${index}`);

  test('listings are ordered by step, then newest first', async () => {
    for (const [index, ageHours] of DISTANCES_HOURS.entries()) {
      const { id } = await createListing(await server.createUser(), {
        title: TITLES[index],
        city: index % 2 ? 'Pune' : 'Delhi',
      });
      await server.queryRows(`UPDATE listings SET created_at = now() - $2 * interval '1h' WHERE id = $1`, [
        id,
        ageHours,
      ]);
    }
    await reindexAllRows(server.context.db, LISTING_INDEX);
    expect(await searchListings('drummer in Pune')).toEqual([
      ...TITLES.filter((_title, index) => index % 2 === 1),
      ...TITLES.filter((_title, index) => index % 2 === 0),
    ]);
  });

  test('pages stay in order from the ordered scan of many matches to the sort of few', async () => {
    const rowCount = MIN_ORDERED_SCAN_MATCH_COUNT + 50;
    await server.queryRows(
      `INSERT INTO listings (poster_id, kind, title, currency, created_at)
       SELECT $1, 'gig', index, 'INR', now() - index * interval '1h' FROM generate_series(0, $2 - 1) AS index`,
      [user.id, rowCount],
    );
    await reindexAllRows(server.context.db, LISTING_INDEX);
    expect(await searchListings('gig')).toEqual(
      Array.from({ length: rowCount }, (_value, index) => `${index}`),
    );
  });

  test('hidden listings take no room on a page', async () => {
    await createListing(user, { title: 'Visible' });
    for (const poster of await server.createUsers(25)) await createListing(poster);
    await server.queryRows('SELECT suspend_account(handle) FROM users WHERE id <> $1', [user.id]);
    expect(await user.call(listingRoutes.list, {})).toMatchObject({
      items: [{ title: 'Visible' }],
      next: null,
    });
  });

  test('events are ordered soonest first', async () => {
    for (const [index, delayHours] of [...DISTANCES_HOURS.entries()].reverse())
      await createEvent(await server.createUser(), { title: TITLES[index], ...buildEventTimes(delayHours) });
    expect(await listTitles(user, eventRoutes.list)).toEqual(TITLES);
  });
});
