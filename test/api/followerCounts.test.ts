import { FOLLOW_BATCH_SIZE } from '@crewfolk/backend/account/followCounts';
import { accountRoutes } from '@crewfolk/contract/account';
import { followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let followee;
let follower;
let otherFollower;

beforeEach(async () => {
  [followee, follower, otherFollower] = await server.createUsers(3);
  for (const user of [follower, otherFollower]) await user.call(followRoutes.follow, { id: followee.id });
});

async function getFollowerCount({ id } = followee) {
  return (await otherFollower.call(profileRoutes.getProfile, { id })).followerCount;
}

const requestDeletion = () => follower.call(accountRoutes.requestDeletion);

test.each([
  ['awaits their purge', requestDeletion],
  ['is suspended', () => server.queryRows('SELECT suspend_account($1)', [follower.handle])],
])('a follower who %s is not counted', async (_state, hideFollower) => {
  await hideFollower();
  await expect.poll(() => getFollowerCount()).toBe(1);
});

test('a follower who keeps their account is counted again', async () => {
  await requestDeletion();
  await expect.poll(() => getFollowerCount()).toBe(1);
  await (await server.createSession(follower.email)).call(accountRoutes.cancelDeletion);
  await expect.poll(() => getFollowerCount()).toBe(2);
});

test('the purge does not subtract the follower a second time', async () => {
  await requestDeletion();
  await expect.poll(() => getFollowerCount()).toBe(1);
  await server.queryRows('DELETE FROM users WHERE id = $1', [follower.id]);
  expect(await getFollowerCount()).toBe(1);
});

test('the recount covers more follows than one batch holds', async () => {
  const followees = await server.createUsers(FOLLOW_BATCH_SIZE + 1);
  for (const { id } of followees) await follower.call(followRoutes.follow, { id });
  await requestDeletion();
  await expect.poll(() => Promise.all(followees.map(getFollowerCount))).toEqual(followees.map(() => 0));
});
