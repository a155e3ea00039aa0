import { eventRoutes } from '@crewfolk/contract/events';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEvent, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let host;

beforeEach(async () => {
  await server.queryRows('DELETE FROM events');
  host = await server.createUser();
});

describe('the discipline filter', () => {
  const listMusicEvents = () => listTitles(host, eventRoutes.list, { discipline: 'musician' });

  test('lists an event under a discipline that its host picked', async () => {
    await createEvent(host, { title: 'Monsoon festival', disciplines: ['musician'] });
    expect(await listMusicEvents()).toEqual(['Monsoon festival']);
  });

  test('ignores the crafts that the text names', async () => {
    await createEvent(host, { title: 'Tax talk by a drummer', venue: 'Piano Man Jazz Club' });
    expect(await listMusicEvents()).toEqual([]);
  });

  test('follows an edit', async () => {
    const event = await createEvent(host, { disciplines: ['musician'] });
    await host.call(eventRoutes.update, { ...event, disciplines: [] });
    expect(await listMusicEvents()).toEqual([]);
  });
});

describe("a city's time zone", () => {
  const getTimeZone = async (input) => (await host.call(eventRoutes.getCityTimeZone, input)).match?.timeZone;

  test.each([
    [' london ', 'Europe/London'],
    ['London, Ontario', 'America/Toronto'],
    ['München', 'Europe/Berlin'],
    ['Bandra West', 'Asia/Kolkata'],
    ['Goa', 'Asia/Kolkata'],
    ['Velas, Maharashtra', 'Asia/Kolkata'],
    ['Ziro, India', 'Asia/Kolkata'],
  ])('of %j is %s', async (city, timeZone) => {
    expect(await getTimeZone({ city })).toBe(timeZone);
  });

  test.each(['Online', 'United States', 'London / Pune'])('of %j is unknown', async (city) => {
    expect(await getTimeZone({ city })).toBeUndefined();
  });

  test.each([
    ['Mumbai', 'Asia/Dubai'],
    ['London', 'Europe/London'],
  ])('of %s is %s for a Pune event that its host set to Dubai time', async (city, timeZone) => {
    const { id } = await createEvent(host, { timeZone: 'Asia/Dubai' });
    expect(await getTimeZone({ city, eventId: id })).toBe(timeZone);
  });
});

describe('the time zone label', () => {
  test.each([
    ['Pune', 'Asia/Calcutta', 'Pune time'],
    ['Bandra West', 'Asia/Kolkata', 'Mumbai time'],
    ['Goa', 'Asia/Kolkata', 'Goa time'],
    ['Velas, Maharashtra', 'Asia/Kolkata', 'Velas time'],
    ['London', 'Asia/Kolkata', 'Kolkata time'],
    ['Online', 'UTC', 'UTC'],
  ])('for %j in %s is %j', async (city, timeZone, timeZoneLabel) => {
    expect(await createEvent(host, { city, timeZone })).toMatchObject({ timeZoneLabel });
  });

  test.each(['list', 'search', 'listHosted'])('is in the items of %s', async (routeName) => {
    await createEvent(host);
    expect(await host.listAll(eventRoutes[routeName], { q: 'jam' })).toMatchObject([
      { timeZoneLabel: 'Pune time' },
    ]);
  });
});
