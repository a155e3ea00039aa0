import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUniqueName, getDobForAge } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const STORE_URL = 'https://store.example.test/crewfolk';
const server = setUpServer({ env: { APP_STORE_URL: STORE_URL, APPLE_APP_IDS: 'TEAM123456.app.crewfolk' } });
let user;

beforeEach(async () => {
  user = await server.createUser({
    displayName: 'Mitali Rane',
    city: 'Mulund, Mumbai',
    bio: '"><script>alert(1)</script>',
  });
  await user.call(profileRoutes.updateMe, { isPublic: true });
});

async function fetchPage(handle) {
  const response = await fetch(`${server.url}/@${handle}`);
  return { status: response.status, html: (await response.text()).replaceAll(handle, 'HANDLE') };
}

describe('a public page', () => {
  test.each([
    ['an Open Graph title', /property="og:title" content="Mitali Rane/],
    ['a link into the app', 'crewfolk:///@HANDLE'],
    ['the store link', STORE_URL],
    ['the city', 'Mumbai'],
  ])('has %s', async (_name, content) => {
    expect((await fetchPage(user.handle)).html).toMatch(content);
  });

  test.each(['<script', 'Mulund'])('has no "%s"', async (content) => {
    expect((await fetchPage(user.handle)).html).not.toMatch(content);
  });

  test('opens with the handle in capitals', async () => {
    expect((await fetchPage(user.handle.toUpperCase())).status).toBe(200);
  });

  test.each([
    ['it is turned off', () => user.call(profileRoutes.updateMe, { isPublic: false })],
    ['deletion is requested', () => user.call(accountRoutes.requestDeletion)],
    ['its user is suspended', () => server.queryRows('SELECT suspend_account($1)', [user.handle])],
  ])("equals an unknown handle's once %s", async (_name, hideProfile) => {
    await hideProfile();
    expect(await fetchPage(user.handle)).toEqual(await fetchPage(createUniqueName()));
  });
});

test('a page is off to begin with', async () => {
  expect((await fetchPage((await server.createUser()).handle)).status).toBe(404);
});

test('a minor cannot turn their page on', async () => {
  const minor = await server.createUser({ dob: getDobForAge(15) });
  await expect(minor.call(profileRoutes.updateMe, { isPublic: true })).rejects.toMatchObject({ status: 422 });
});

test('a link leads a blocked user to nobody', async () => {
  const blocked = await server.createUser();
  await user.call(blockRoutes.block, { id: blocked.id });
  await expect(blocked.call(profileRoutes.resolveHandle, { handle: user.handle })).rejects.toMatchObject({
    status: 404,
  });
});

describe('a handle that was given up', () => {
  beforeEach(() => user.call(profileRoutes.updateMe, { handle: createUniqueName() }));

  test('is refused to others', async () => {
    await expect(server.createUser({ handle: user.handle })).rejects.toMatchObject({
      fields: { handle: expect.any(String) },
    });
  });

  test('can be taken back', async () => {
    expect(await user.call(profileRoutes.updateMe, { handle: user.handle })).toMatchObject({
      handle: user.handle,
    });
  });

  test('is free after 30 days', async () => {
    await server.queryRows(`UPDATE reserved_handles SET expires_at = expires_at - interval '30 days'`);
    expect(await server.createUser({ handle: user.handle })).toMatchObject({ handle: user.handle });
  });
});

test("Apple's association file gives the app the profile links", async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ['TEAM123456.app.crewfolk'], components: [{ '/': '/@*' }] },
  ]);
});
