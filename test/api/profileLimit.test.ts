import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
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

  test('cannot list new followers', async () => {
    await other.call(followRoutes.follow, { id: viewer.id });
    await expect(viewer.call(followRoutes.listFollowers)).rejects.toMatchObject(REFUSAL);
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
