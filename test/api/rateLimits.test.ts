import { MESSAGE_LIMIT } from '@crewfolk/backend/chat/send';
import { searchRoutes } from '@crewfolk/contract/search';
import { supportRoutes } from '@crewfolk/contract/support';
import { expect, test } from 'vitest';
import { createPdf, sendChatMessage } from '../support/chat';
import { runJob } from '../support/retention';
import { pastePosts } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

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
])('beyond the limit on %s, the refusal says when to try again', async (name, sendRequest) => {
  const user = await server.createUser();
  // The first request creates the limiter, which can then be found by its name.
  await Promise.allSettled([sendRequest(user)]);
  await server.exhaustRateLimit({ name }, user.id);

  await expect(sendRequest(user)).rejects.toMatchObject({
    status: 429,
    message: expect.stringMatching(/Try again in (60 minutes|1 hour)/),
  });
});

test('beyond the limit on messages, a send is refused', async () => {
  const user = await server.createUser();
  await server.exhaustRateLimit(MESSAGE_LIMIT, user.id);
  const thread = await user.call(supportRoutes.openThread);
  expect(await sendChatMessage(user, thread.id)).toMatchObject({ error: { code: 'rate_limited' } });
});

test('the cleanup job deletes only expired counters', async () => {
  await server.queryRows(
    `INSERT INTO rate_limits (key, points, expire) VALUES ('test:expired', 1, $1), ('test:current', 1, $2)`,
    [Date.now() - 1000, Date.now() + 3_600_000],
  );
  await runJob(server, 'delete_expired_rate_limits');
  expect(await server.queryRows(`SELECT key FROM rate_limits WHERE key LIKE 'test:%'`)).toEqual([
    { key: 'test:current' },
  ]);
});
