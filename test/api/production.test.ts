import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { promisify } from 'node:util';
import { ENVIRONMENT_VALIDATORS } from '@crewfolk/backend/core/config';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { readListeningPort } from '../../bench/support/serverProcess';
import rootPackage from '../../package.json';
import { createStorage } from '../support/database';

const BUNDLE_PATH = 'backend/dist/main.js';
const runNode = (args, options) => promisify(execFile)(process.execPath, args, options);
let env;

beforeAll(async () => {
  await runNode(['build.js'], { cwd: 'backend' });
});

beforeEach(async () => {
  const storage = await createStorage();
  const secrets = {
    SECRET_KEY: 's'.repeat(32),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@crewfolk.test',
  };
  env = { ...process.env, ...storage.env, ...secrets, HOST: '127.0.0.1', PORT: '0' };
  // Runs after the test's own cleanup, which kills its servers.
  onTestFinished(storage.destroy);
});

async function startProductionServer() {
  const child = spawn(process.execPath, [BUNDLE_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => child.kill('SIGKILL'));
  return { child, url: `http://127.0.0.1:${await readListeningPort(child.stdout)}` };
}

const getStatus = (url) =>
  fetch(url).then(
    (response) => response.status,
    () => 'refused',
  );

test('without its settings, the server exits and names each of them', async () => {
  await expect(runNode([BUNDLE_PATH], { env: {} })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL.*SECRET_KEY.*MEDIA_DIR.*SMTP_URL.*MAIL_FROM/s),
  });
});

test('servers that start together on an empty database all become healthy', async () => {
  const servers = await Promise.all([startProductionServer(), startProductionServer()]);
  expect(await Promise.all(servers.map(({ url }) => getStatus(`${url}/health`)))).toEqual([200, 200]);
});

test('no dev route is served', async () => {
  const { url } = await startProductionServer();
  expect([await getStatus(`${url}/dev/status`), await getStatus(`${url}/dev/codes`)]).toEqual([404, 404]);
});

test('SIGTERM lets a request in flight finish before the process exits', async () => {
  const { child, url } = await startProductionServer();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const inFlight = request(`${url}/auth/code/verify`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await expect.poll(() => getStatus(`${url}/health`)).toBe('refused');
  const [response] = await once(
    inFlight.end(JSON.stringify({ email: 'a@example.test', code: '123456' })),
    'response',
  );

  expect([response.resume().statusCode, await exit]).toEqual([422, [0, null]]);
});

test('SIGTERM to the start script reaches the server', async () => {
  // npm runs a script in a shell, and forwards signals to that shell only.
  const shell = spawn(rootPackage.scripts.start, { env, shell: true, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => shell.kill('SIGKILL'));
  const url = `http://127.0.0.1:${await readListeningPort(shell.stdout)}`;
  await expect.poll(() => getStatus(`${url}/health`)).toBe(200);

  shell.kill('SIGTERM');

  expect([await once(shell, 'exit'), await getStatus(`${url}/health`)]).toEqual([[0, null], 'refused']);
});

test('.env.example names every setting', async () => {
  const example = await readFile('.env.example', 'utf8');
  expect(Object.keys(ENVIRONMENT_VALIDATORS).filter((name) => !example.includes(`${name}=`))).toEqual([]);
});
