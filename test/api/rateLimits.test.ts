import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { searchRoutes } from '@crewfolk/contract/search';
import { supportRoutes } from '@crewfolk/contract/support';
import { describe, expect, test } from 'vitest';
import { createEvent, createListing } from '../support/catalog';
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

describe.each([
  ['a listing', createListing, listingRoutes.update],
  ['an event', createEvent, eventRoutes.update],
])('beyond the limit on catalog writes, %s', (_name, createItem, updateRoute) => {
  test('cannot be posted', async () => {
    await expect(createItem(await createLimitedUser('catalogWrites'))).rejects.toMatchObject({ status: 429 });
  });

  test('cannot be edited', async () => {
    const user = await server.createUser();
    const item = await createItem(user);
    await exhaustLimit('catalogWrites', user);
    await expect(user.call(updateRoute, item)).rejects.toMatchObject({ status: 429 });
  });
});
