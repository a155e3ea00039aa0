import { exportWebApp, serveWebApp } from '../../../bench/support/webApp';
import { createStorage } from '../../support/database';
import { startServerProcess } from '../../support/serverProcess';

/** Serves one web export and one dev server, with the demo data, to all tests. */
export default async function setUpBrowserTests() {
  const webServer = await serveWebApp();
  process.env.APP_URL = webServer.url;

  const storage = await createStorage();
  process.env.API_DATABASE_URL = storage.env.DATABASE_URL;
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
