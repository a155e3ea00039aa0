import { authRoutes } from '@crewfolk/contract/auth';
import { pushRoutes } from '@crewfolk/contract/push';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

const registerToken = (client, token) => client.call(pushRoutes.registerToken, { token, platform: 'ios' });

async function listTokens({ id }) {
  const rows = await server.queryRows('SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY token', [
    id,
  ]);
  return rows.map(({ token }) => token);
}

beforeEach(async () => {
  user = await server.createUser();
  await registerToken(user, 'phone');
});

test("a new token replaces the session's earlier one", async () => {
  await registerToken(user, 'rotated');
  expect(await listTokens(user)).toEqual(['rotated']);
});

test('each session has its own token', async () => {
  await registerToken(await server.createSession(user.email), 'tablet');
  expect(await listTokens(user)).toEqual(['phone', 'tablet']);
});

test('a token moves to the user who registered it last', async () => {
  const nextUser = await server.createUser();
  await registerToken(nextUser, 'phone');
  expect([await listTokens(user), await listTokens(nextUser)]).toEqual([[], ['phone']]);
});

test('signing out removes the token', async () => {
  await user.call(authRoutes.signOut);
  expect(await listTokens(user)).toEqual([]);
});

test.each(['', 'a\0b', 'x'.repeat(5000)])('invalid token number %# gets 422', async (token) => {
  await expect(registerToken(user, token)).rejects.toMatchObject({ status: 422 });
});
