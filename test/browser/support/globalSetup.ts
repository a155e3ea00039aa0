import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { createStorage } from '../../support/database';
import { startServerProcess } from '../../support/serverProcess';

const EXPORT_DIRECTORY = resolve('dev/dist');

async function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT) return;
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], { cwd: 'dev', env });
}

/** Serves one web export and one dev server, with the demo data, to all tests. */
export default async function setUpBrowserTests() {
  const webServer = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${webServer.address().port}`;

  const storage = await createStorage();
  const results = await Promise.allSettled([
    startServerProcess({ ...storage.env, DEV_SEED: '1', CORS_ORIGINS: process.env.APP_URL }),
    exportWebApp(),
  ]);
  const apiServer = results[0].value;
  process.env.API_URL = apiServer?.url;

  async function tearDown() {
    webServer.close();
    await apiServer?.stop();
    await storage.destroy();
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return tearDown;
  await tearDown();
  throw failure.reason;
}
