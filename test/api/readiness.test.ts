import { MODULES } from '@crewfolk/backend/modules';
import { searchModule } from '@crewfolk/backend/search/module';
import { healthRoutes } from '@crewfolk/contract/health';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/testServer';

// The last test starts the search module, so the preload is pending until then.
const server = setUpServer({ modules: MODULES.filter((module) => module !== searchModule) });

const getHealth = (input) => server.anonymous.call(healthRoutes.getHealth, input);

test('a server is healthy before its search cache is preloaded', async () => {
  expect(await getHealth({})).toEqual({ status: 'ok' });
});

test('a server is not ready before its search cache is preloaded', async () => {
  await expect(getHealth({ ready: true })).rejects.toMatchObject({
    status: 503,
    message: 'These checks failed: search.',
  });
});

test('a server is ready after its search cache is preloaded', async () => {
  onTestFinished(searchModule.start(server.context));
  await expect.poll(() => getHealth({ ready: true })).toEqual({ status: 'ok' });
});
