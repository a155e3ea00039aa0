import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDobForAge } from '../support/apiClient';
import { createEvent, createListing, listTitles } from '../support/catalog';
import { setUpSearchCommunity } from '../support/search';

const community = setUpSearchCommunity();
const { server, createCreators, findHandles, searchPeople } = community;
const setHomeCity = (city) => community.viewer.call(profileRoutes.updateMe, { city });

describe('rings', () => {
  const CITIES = {
    andheri: 'Andheri West',
    mulund: 'Mulund',
    thane: 'Thane',
    pune: 'Poona',
    delhi: 'Delhi | Jaipur',
    lagos: 'Lagos',
  };

  beforeEach(async () => {
    const profiles = Object.entries(CITIES).map(([handle, city]) => [handle, { city }]);
    await createCreators(Object.fromEntries(profiles), { bio: 'DOP' });
  });

  test('each has a heading', async () => {
    const { items } = await searchPeople('dop in andheri');
    expect(items.map(({ handle, section }) => [handle, section?.title])).toEqual([
      ['andheri', undefined],
      ['mulund', 'Elsewhere in Mumbai'],
      ['thane', 'Within 60 km of Mumbai'],
      ['pune', 'Within 250 km of Mumbai'],
      ['delhi', 'Elsewhere in India'],
      ['lagos', 'Cinematographers elsewhere'],
    ]);
  });

  test.each([
    ['dop in jaipur', 'delhi'],
    ['dop ncr', 'delhi'],
    ['dop in rajasthan', 'delhi'],
    ['dop in nigeria', 'lagos'],
  ])('"%s" starts with %s', async (query, handle) => {
    expect((await searchPeople(query)).items[0]).toMatchObject({ handle, section: null });
  });

  test.each(['dop', 'dop near me', 'mere aas paas dop', 'local dop'])(
    '"%s" ranks around the searcher',
    async (query) => {
      await setHomeCity('Thane');
      expect(await findHandles(query)).toEqual(['thane', 'mulund', 'andheri', 'pune', 'delhi', 'lagos']);
    },
  );

  test('a word that qualifies the craft outranks nearness', async () => {
    await setHomeCity('Thane');
    await server.createUser({ handle: 'berlin', bio: 'Wedding DOP', city: 'Berlin' });
    expect((await findHandles('dop for a wedding')).slice(0, 2)).toEqual(['berlin', 'thane']);
  });

  test('another word does not outrank nearness', async () => {
    await setHomeCity('Thane');
    await server.createUser({ handle: 'berlin', bio: 'DOP, like my cousin', city: 'Berlin' });
    expect((await findHandles('dop for my cousin'))[0]).toBe('thane');
  });

  test('one craft of a crew can be "near me"', async () => {
    await setHomeCity('Lagos');
    expect((await searchPeople('dop near me and editor in Mumbai')).items[0]).toMatchObject({
      handle: 'lagos',
      section: { moreQuery: 'dop near me' },
    });
  });

  test("a word of a member's address does not displace a city", async () => {
    await server.createUser({ city: 'Sector 62, Noida' });
    expect((await findHandles('dop in sector 9 thane'))[0]).toBe('thane');
  });

  test('"near me" without a city offers to add one', async () => {
    expect((await searchPeople('dop near me')).action).toEqual({ type: 'addCity' });
  });

  test('a negated place alone lists everyone, and its people last', async () => {
    expect((await findHandles('not in Mumbai')).slice(3)).toEqual(['thane', 'mulund', 'andheri']);
  });

  test("the City filter takes in the city's neighbourhoods", async () => {
    expect(await findHandles('dop', { city: 'Bombay' })).toEqual(['mulund', 'andheri']);
  });

  test.each(['andheri', 'mulund'])(
    'the City filter lists the neighbourhood of a searcher in %s first',
    async (home) => {
      await setHomeCity(home);
      expect((await findHandles('dop', { city: 'Mumbai' }))[0]).toBe(home);
    },
  );

  test('the City filter lists its people to a searcher elsewhere', async () => {
    await setHomeCity('Delhi');
    expect((await findHandles('dop', { city: 'Mumbai' })).sort()).toEqual(['andheri', 'mulund']);
  });
});

describe.each([
  ['listings', listingRoutes.search, createListing],
  ['events', eventRoutes.search, createEvent],
])('%s', (_name, route, createRecord) => {
  beforeEach(async () => {
    const user = await server.createUser();
    for (const city of ['Bandra', 'Thane', 'Delhi'])
      await createRecord(user, { title: `Drummer ${city[0]}`, city });
  });

  test('come in rings', async () => {
    expect(await listTitles(community.viewer, route, { q: 'drummer in mumbai' })).toEqual([
      'Drummer B',
      'Drummer T',
      'Drummer D',
    ]);
  });

  test("are filtered by a city's neighbourhoods too", async () => {
    expect(await listTitles(community.viewer, route, { city: 'Mumbai' })).toEqual(['Drummer B']);
  });
});

describe('city suggestions', () => {
  const suggestCities = async (prefix) =>
    (await community.viewer.call(searchRoutes.suggestCities, { prefix })).items;

  test("start with the searcher's city and its neighbours", async () => {
    await setHomeCity('Thane West');
    expect((await suggestCities('')).slice(0, 3)).toEqual(['Thane', 'Mumbai', 'Kalyan']);
  });

  test('give the city of a neighbourhood', async () => {
    expect(await suggestCities('koraman')).toEqual(['Bengaluru']);
  });

  test('tell namesakes apart', async () => {
    expect(await suggestCities('hyderab')).toEqual(['Hyderabad', 'Hyderabad, Pakistan']);
  });
});

describe('a known neighbourhood', () => {
  test('of an adult stays as written', async () => {
    expect(await setHomeCity('Andheri West 🌊')).toMatchObject({ city: 'Andheri West 🌊' });
  });

  test('is stored as its city when a minor joins', async () => {
    const minor = await server.createUser({ dob: getDobForAge(15), city: 'Andheri West' });
    expect(await minor.call(profileRoutes.getMe, {})).toMatchObject({ city: 'Mumbai' });
  });

  test('is stored as its city when a minor edits their profile', async () => {
    const minor = await server.createUser({ dob: getDobForAge(15) });
    expect(await minor.call(profileRoutes.updateMe, { city: 'Kothrud, Pune / Delhi' })).toMatchObject({
      city: 'Pune | Delhi',
    });
  });
});
