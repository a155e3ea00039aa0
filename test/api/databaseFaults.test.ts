import { enqueueJob } from '@crewfolk/backend/core/jobs';
import { MODULES } from '@crewfolk/backend/modules';
import { healthRoutes } from '@crewfolk/contract/health';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { test as baseTest, vi } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { sendChatMessage } from '../support/chat';
import { startDatabaseProxy } from '../support/databaseProxy';
import { TestServer } from '../support/testServer';

// Recovery waits for the server's real timeouts, so these tests run concurrently.
const RECOVERY = { timeout: 90_000, interval: 250 };
vi.setConfig({ testTimeout: 180_000 });

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured parameter.
  async deployment({}, provideFixture) {
    const server = await new TestServer().createResources();
    const proxy = await startDatabaseProxy(server.storage.env.DATABASE_URL);
    const runProbeJob = vi.fn();
    await server.start({
      env: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '3' },
      modules: [...MODULES, { routes: [], jobs: [{ name: 'probe', run: runProbeJob }] }],
    });
    await provideFixture({ server, proxy, runProbeJob });
    proxy.resetConnections();
    await server.destroy();
    proxy.stop();
  },
});

const getHealth = (server) => server.anonymous.call(healthRoutes.getHealth);

const listProbeJobs = (server) =>
  server.queryRows(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'probe'`);

test.concurrent(
  'live delivery resumes after the LISTEN connection is dropped silently',
  async ({ deployment, expect }) => {
    const { server, proxy } = deployment;
    const [sender, recipient] = await server.createUsers(2);
    const threadId = await connectUsers(sender, recipient);
    const socket = await recipient.connectSocket();

    proxy.dropConnectionsSilently(({ isEventListener }) => isEventListener);
    await expect.poll(() => socket.getEvents('sync:required'), RECOVERY).not.toEqual([]);
    const { id } = await sendChatMessage(sender, threadId);

    await expect.poll(() => socket.getEvents('message:new')).toMatchObject([{ id }]);
  },
);

test.concurrent(
  'requests and jobs resume after every connection is dropped silently',
  async ({ deployment, expect }) => {
    const { server, proxy, runProbeJob } = deployment;
    const user = await server.createUser();

    proxy.dropConnectionsSilently();
    await vi.waitFor(() => user.call(profileRoutes.updateMe, { bio: 'Drummer' }), RECOVERY);
    await vi.waitFor(() => enqueueJob(server.context.db, 'probe', {}), RECOVERY);

    await expect.poll(() => runProbeJob, RECOVERY).toHaveBeenCalled();
  },
);

test.concurrent.for([
  ['succeeds', () => undefined],
  ['fails', () => Promise.reject(new Error('job failed'))],
])(
  'a job that %s while PostgreSQL restarts does not stay locked',
  async ([, finishJob], { deployment, expect }) => {
    const { server, proxy, runProbeJob } = deployment;
    runProbeJob.mockImplementationOnce(() => {
      proxy.refuseConnections();
      return finishJob();
    });

    // Delayed, so that this statement gets its response before the connections close.
    await enqueueJob(server.context.db, 'probe', {}, { delayMs: 200 });
    await vi.waitUntil(() => server.logLines.some((line) => line.includes('job runner failed')), RECOVERY);
    proxy.resetConnections();

    await expect.poll(() => listProbeJobs(server), RECOVERY).toEqual([]);
  },
);

test.concurrent(
  '/health answers 503 while PostgreSQL is frozen, and 200 afterwards',
  async ({ deployment, expect }) => {
    const { server, proxy } = deployment;

    proxy.freezeConnections();
    await expect(getHealth(server)).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('database'),
    });
    await expect.poll(() => getHealth(server).catch(({ message }) => message), RECOVERY).toContain('events');
    proxy.resetConnections();

    await expect.poll(() => getHealth(server), RECOVERY).toEqual({ status: 'ok' });
  },
);
