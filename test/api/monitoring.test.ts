import { rm, writeFile } from 'node:fs/promises';
import { enqueueJob } from '@crewfolk/backend/core/jobs';
import { MODULES } from '@crewfolk/backend/modules';
import { authRoutes } from '@crewfolk/contract/auth';
import { healthRoutes } from '@crewfolk/contract/health';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { describe, expect, onTestFinished, test } from 'vitest';
import { pastePosts } from '../support/samples';
import { setUpServer } from '../support/testServer';

const failingGauge = {
  name: 'test_failing',
  help: 'Fails.',
  read: () => Promise.reject(new Error('failed')),
};

const server = setUpServer({
  env: { METRICS_PORT: '0', SMS_DAILY_LIMIT: '100' },
  modules: [...MODULES, { routes: [], gauges: [failingGauge] }],
});

const scrapeMetrics = async () =>
  (await fetch(`http://127.0.0.1:${server.running.metricsPort}/metrics`)).text();

test('/health answers 503 while the media directory cannot be written', async () => {
  const { mediaDirectory } = server.context.config;
  // A file in its place, because permissions do not bind root.
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
  onTestFinished(() => rm(mediaDirectory));

  await expect(server.anonymous.call(healthRoutes.getHealth)).rejects.toMatchObject({
    status: 503,
    message: 'These checks failed: media.',
  });
});

describe('metrics', () => {
  test('are not served on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('count requests by route pattern', async () => {
    const user = await server.createUser();
    await user.call(profileRoutes.getProfile, { id: user.id });
    expect(await scrapeMetrics()).toContain(
      'crewfolk_http_request_duration_seconds_count{method="GET",route="/users/:id",status="200"} 1\n',
    );
  });

  test('show the pool', async () => {
    expect(await scrapeMetrics()).toMatch(/^crewfolk_pool_connections [1-9]/m);
  });

  test('count sockets', async () => {
    await (await server.createUser()).connectSocket();
    expect(await scrapeMetrics()).toContain('crewfolk_authenticated_sockets 1\n');
  });

  test('show the job backlog', async () => {
    await enqueueJob(server.context.db, 'job_without_a_runner', {});
    await expect.poll(scrapeMetrics).toContain('crewfolk_due_jobs 1\n');
  });

  test('show the remaining SMS allowance', async () => {
    await server.anonymous.call(authRoutes.requestCode, { phone: '+919876543210' });
    expect(await scrapeMetrics()).toContain('crewfolk_sms_remaining 99\n');
  });

  test('count preview outcomes', async () => {
    await pastePosts(await server.createUser(), ['Metrics']);
    await expect.poll(scrapeMetrics).toContain('crewfolk_preview_fetches_total{outcome="post"} 1\n');
  });

  test('show a gauge that cannot be read as NaN', async () => {
    expect(await scrapeMetrics()).toMatch(/^test_failing nan$/im);
  });
});
