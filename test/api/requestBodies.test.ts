import { once } from 'node:events';
import { request } from 'node:http';
import { BODY_TIMEOUT_MS, MAX_LARGE_BODIES_PER_ADDRESS } from '@crewfolk/backend/core/requestBodies';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { UPLOAD_TIMEOUT_MS } from '@crewfolk/contract/route';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPdf } from '../support/chat';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const FORM_BODY = `--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${createPdf()}\r\n--x--\r\n`;
const FORM_HEADERS = {
  'Content-Type': 'multipart/form-data; boundary=x',
  'Content-Length': FORM_BODY.length,
};

/** Sends only the headers of a POST, and resolves once the server has them. */
async function startRequest(path, headers) {
  const outgoing = request(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue', ...headers },
  });
  const status = new Promise((resolve) =>
    outgoing.on('response', (response) => resolve(response.resume().statusCode)),
  );
  outgoing.on('error', () => {});
  onTestFinished(() => void outgoing.destroy());
  await once(outgoing, 'continue');
  return { outgoing, status };
}

/** Like `startRequest`, and then fires the server's timer for the body. */
async function startOverdueRequest(path, headers) {
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  const started = await startRequest(path, headers);
  const [fireTimer] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === BODY_TIMEOUT_MS);
  setTimeoutSpy.mockRestore();
  fireTimer();
  return started;
}

describe('after the body timeout', () => {
  test('a JSON request gets 408', async () => {
    const { status } = await startOverdueRequest('/auth/code/request', { 'Content-Length': 100 });
    expect(await status).toBe(408);
  });

  test('an upload still succeeds', async () => {
    const { token } = await server.createUser();
    const { outgoing, status } = await startOverdueRequest('/media', {
      ...FORM_HEADERS,
      Authorization: `Bearer ${token}`,
    });
    outgoing.end(FORM_BODY);
    expect(await status).toBe(200);
  });

  test('an upload without a session loses its connection', async () => {
    const { outgoing } = await startOverdueRequest('/media', FORM_HEADERS);
    await expect.poll(() => outgoing.socket.destroyed).toBe(true);
  });
});

test("aborted uploads do not hold up the account's next one", async () => {
  const user = await server.createUser();
  for (let count = 0; count < 10; count += 1) {
    const { outgoing } = await startRequest('/media', {
      ...FORM_HEADERS,
      Authorization: `Bearer ${user.token}`,
    });
    outgoing.destroy();
  }
  expect(await user.uploadFile(createPdf())).toMatchObject({ mime: 'application/pdf' });
});

test("Node's request timeout is longer than the app allows an upload", () => {
  expect(server.context.io.httpServer.requestTimeout).toBeGreaterThan(UPLOAD_TIMEOUT_MS);
});

describe('while an address has too many large bodies in flight', () => {
  const LARGE_BODY_HEADERS = { 'Content-Length': 200_000 };
  const startLargeRequest = () => startRequest('/auth/code/request', LARGE_BODY_HEADERS);
  const startLargeRequests = () =>
    Promise.all(Array.from({ length: MAX_LARGE_BODIES_PER_ADDRESS }, startLargeRequest));

  test('another is refused before it is read', async () => {
    await startLargeRequests();
    expect(await (await startLargeRequest()).status).toBe(429);
  });

  test('an ordinary body is accepted', async () => {
    const user = await server.createUser();
    await startLargeRequests();
    expect(await user.call(profileRoutes.updateMe, { bio: 'Drummer' })).toMatchObject({ bio: 'Drummer' });
  });
});
