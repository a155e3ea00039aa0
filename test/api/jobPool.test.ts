import { createJobPool } from '@crewfolk/backend/core/jobPool';
import { createLogger } from '@crewfolk/backend/core/logger';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../support/database';

test("a second release of a job pool's connection is ignored", async () => {
  const storage = await createStorage();
  const pool = createJobPool(storage.env.DATABASE_URL, createLogger('silent'));
  onTestFinished(() => pool.end().then(storage.destroy));

  const release = await new Promise((resolve) => pool.connect((_error, _client, done) => resolve(done)));
  release();

  expect(release).not.toThrow();
  expect(pool.idleCount).toBe(1);
});
