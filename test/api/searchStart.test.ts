import { blockRoutes, followRoutes } from '@crewfolk/contract/connections';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { pastePosts } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const getStart = (user) => user.call(searchRoutes.getStart);

test('the first member is offered nobody and no example', async () => {
  expect(await getStart(await server.createUser())).toMatchObject({ items: [], examples: [] });
});

describe('with members', () => {
  let viewer;
  let neighbour;

  beforeAll(async () => {
    viewer = await server.createUser({ city: 'Thane' });
    neighbour = await server.createUser({
      city: 'Mulund',
      disciplines: ['filmmaker'],
      bio: 'DOP for music videos',
    });
    await server.createUser({ city: 'Kolkata' });
    await pastePosts(neighbour, ['notFound_1', 'notFound_2', 'notFound_3', 'notFound_4']);
    await viewer.call(followRoutes.follow, { id: neighbour.id });
  });

  test('only those nearby are suggested', async () => {
    expect(await getStart(viewer)).toMatchObject({ nearbyCity: 'Thane', items: [{ id: neighbour.id }] });
  });

  test('a card names the craft and counts plain tiles as work', async () => {
    expect((await getStart(viewer)).items[0]).toMatchObject({
      craft: { label: 'Cinematographer' },
      samples: Array(3).fill({ type: 'post', imageUrl: null }),
      sampleCount: 4,
    });
  });

  test('an example finds the member that it came from', async () => {
    const [q] = (await getStart(viewer)).examples;
    expect((await viewer.call(searchRoutes.searchPeople, { q })).items[0].id).toBe(neighbour.id);
  });

  test('new work comes from followed people', async () => {
    expect((await getStart(viewer)).newWork).toMatchObject([{ person: { id: neighbour.id } }]);
  });

  test('a block removes the member from every part', async () => {
    await neighbour.call(blockRoutes.block, { id: viewer.id });
    expect(JSON.stringify(await getStart(viewer))).not.toContain(neighbour.id);
  });
});

describe('a post that several followed people list', () => {
  let viewer;
  let crew;

  const listNewWorkOwnerIds = async () => (await getStart(viewer)).newWork.map(({ person }) => person.id);

  beforeEach(async () => {
    [viewer, ...crew] = await server.createUsers(4);
    for (const member of crew) {
      await pastePosts(member, ['notFound_shared']);
      await viewer.call(followRoutes.follow, { id: member.id });
    }
  });

  test('is new work once, under whoever listed it first', async () => {
    expect(await listNewWorkOwnerIds()).toEqual([crew[0].id]);
  });

  test('passes to the next member when the first is suspended', async () => {
    await server.queryRows('SELECT suspend_account($1)', [crew[0].handle]);
    expect(await listNewWorkOwnerIds()).toEqual([crew[1].id]);
  });

  test('follows newer work', async () => {
    await pastePosts(crew[2], ['notFound_solo']);
    expect(await listNewWorkOwnerIds()).toEqual([crew[2].id, crew[0].id]);
  });
});
