import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { shortlistRoutes } from '@crewfolk/contract/shortlists';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { PROFILES_PER_DAY: '20' } });

const REFUSAL = {
  status: 429,
  message: expect.stringMatching(
    /^You have looked at a lot of profiles today\. Try again in (24 hours|1 day)\.$/,
  ),
};

const searchDancers = (viewer, cursor) => viewer.call(searchRoutes.searchPeople, { q: 'dancer', cursor });

beforeAll(() => server.createUsers(25, { disciplines: ['dancer'] }));

describe("a viewer who has been shown the day's limit of strangers", () => {
  let viewer;
  let other;
  let firstPage;

  beforeEach(async () => {
    [viewer, other] = await server.createUsers(2);
    firstPage = await searchDancers(viewer);
  });

  test('cannot page further', async () => {
    await expect(searchDancers(viewer, firstPage.next)).rejects.toMatchObject(REFUSAL);
  });

  test('cannot open another profile', async () => {
    await expect(viewer.call(profileRoutes.getProfile, { id: other.id })).rejects.toMatchObject(REFUSAL);
  });

  test.each([
    ['followers', followRoutes.follow, followRoutes.listFollowers],
    ['received requests', connectionRoutes.request, connectionRoutes.listReceived],
  ])('can list their %s', async (_name, addRoute, listRoute) => {
    await other.call(addRoute, { id: viewer.id });
    expect((await viewer.call(listRoute)).items).toMatchObject([{ id: other.id }]);
  });

  test.each([
    ['follows', followRoutes.follow, followRoutes.listFollowing],
    ['sent requests', connectionRoutes.request, connectionRoutes.listSent],
    ['blocks', blockRoutes.block, blockRoutes.listBlocked],
  ])('can list their %s', async (_name, addRoute, listRoute) => {
    await viewer.call(addRoute, { id: other.id });
    expect((await viewer.call(listRoute)).items).toMatchObject([{ id: other.id }]);
  });

  test('can open a shortlist', async () => {
    const { id } = await viewer.call(shortlistRoutes.create, { name: 'Crew' });
    await viewer.call(shortlistRoutes.addPerson, { id, userId: other.id });
    expect((await viewer.call(shortlistRoutes.listPeople, { id })).items).toMatchObject([{ id: other.id }]);
  });

  test('can open the profile of someone who sent them a request', async () => {
    await other.call(connectionRoutes.request, { id: viewer.id });
    expect(await viewer.call(profileRoutes.getProfile, { id: other.id })).toMatchObject({ id: other.id });
  });

  test("gets Search's start screen without its suggested strangers", async () => {
    await server.createUser({ city: 'Pune' });
    await viewer.call(profileRoutes.updateMe, { city: 'Pune' });
    expect(await viewer.call(searchRoutes.getStart)).toMatchObject({ items: [] });
  });

  test('can see the same people again', async () => {
    expect((await searchDancers(viewer)).items).toHaveLength(20);
  });

  test('can open their own profile', async () => {
    expect(await viewer.call(profileRoutes.getProfile, { id: viewer.id })).toMatchObject({ id: viewer.id });
  });

  test('can list their connections', async () => {
    await connectUsers(other, viewer);
    expect((await viewer.call(connectionRoutes.listConnected)).items).toMatchObject([{ id: other.id }]);
  });

  test('does not limit another viewer', async () => {
    expect((await searchDancers(other)).items).toHaveLength(20);
  });
});
