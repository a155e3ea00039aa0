import { once } from 'node:events';
import { createServer } from 'node:net';
import { createPublicInternetAgent, requestAllowedUrl } from '@crewfolk/backend/instagram/httpClient';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { createShortcodes, listOwnSamples, pastePosts } from '../support/samples';
import { startServerProcess } from '../support/serverProcess';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const countReadyPreviews = async (user) =>
  (await listOwnSamples(user)).filter((sample) => sample.imageUrl).length;

test('30 links saved while Instagram is stalled get their previews after a restart', async () => {
  const user = await server.createUser();
  const shortcodes = createShortcodes('stalled_restart', 30);
  const results = await pastePosts(user, shortcodes);
  expect(results.map((result) => result.sample.preview.status)).toEqual(Array(30).fill('pending'));
  await expect.poll(() => server.instagram.requests.length).toBeGreaterThan(0);

  for (const shortcode of shortcodes) server.instagram.scenarios.set(shortcode, 'post');
  await server.restart();

  await expect.poll(() => countReadyPreviews(user)).toBe(30);
});

test('a preview that a killed server was fetching still arrives', async () => {
  const user = await server.createUser();
  const { port } = server.running;
  await server.running.stop();
  const doomedServer = await startServerProcess(server.storage.env);
  const userOnDoomedServer = Object.assign(new ApiClient(doomedServer.url, user.token), { id: user.id });
  // The second post's preview shows that the worker has already claimed the first.
  await pastePosts(userOnDoomedServer, ['stalled_kill']);
  await pastePosts(userOnDoomedServer, ['Second']);
  await expect.poll(() => countReadyPreviews(userOnDoomedServer)).toBe(1);

  await doomedServer.stop('SIGKILL');
  server.instagram.scenarios.set('stalled_kill', 'post');
  await server.start({ env: { PORT: String(port) } });

  await expect.poll(() => countReadyPreviews(user), { timeout: 40_000, interval: 500 }).toBe(2);
});

test('the production agent refuses an allowed host that resolves to a private address', async () => {
  let connectionCount = 0;
  const listener = createServer((socket) => {
    connectionCount += 1;
    socket.destroy();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  const lookup = (_host, _options, callback) =>
    setImmediate(callback, null, [{ address: '127.0.0.1', family: 4 }]);
  const agent = createPublicInternetAgent({ lookup, port: listener.address().port });

  const request = requestAllowedUrl(new URL('https://www.instagram.com/p/Abc/'), {
    agent,
    signal: AbortSignal.timeout(5000),
  });

  await expect(request).rejects.toThrow(/private IP address/);
  expect(connectionCount).toBe(0);
});
