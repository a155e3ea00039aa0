import { searchRoutes } from '@crewfolk/contract/search';
import { supportRoutes } from '@crewfolk/contract/support';
import { expect, test } from 'vitest';
import { createPdf, sendChatMessage } from '../support/chat';
import { pastePosts } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

function exhaustLimit(limiterName, user) {
  const limiter = server.context.rateLimiters[limiterName];
  return limiter.penalty(user.id, limiter.points);
}

async function createLimitedUser(limiterName) {
  const user = await server.createUser();
  await exhaustLimit(limiterName, user);
  return user;
}

test.each([
  ['searches', (user) => user.call(searchRoutes.searchPeople, { q: 'drummer' })],
  ['uploads', (user) => user.uploadFile(createPdf())],
  ['previews', (user) => pastePosts(user, ['Limited'])],
  [
    'reports',
    (user) =>
      user.call(supportRoutes.createReport, {
        targetType: 'user',
        targetId: crypto.randomUUID(),
        reason: 'spam',
      }),
  ],
])('beyond the limit on %s, the refusal says when to try again', async (limiterName, sendRequest) => {
  await expect(sendRequest(await createLimitedUser(limiterName))).rejects.toMatchObject({
    status: 429,
    message: expect.stringMatching(/Try again in (60 minutes|1 hour)/),
  });
});

test('beyond the limit on messages, a send is refused', async () => {
  const user = await createLimitedUser('messages');
  const thread = await user.call(supportRoutes.openThread);
  expect(await sendChatMessage(user, thread.id)).toMatchObject({ error: { code: 'rate_limited' } });
});
